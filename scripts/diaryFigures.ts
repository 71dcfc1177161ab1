import type { Diary } from '../lib/actions/diary';
import type { ImportReport } from '../lib/domain/csv/report';
import { glucoseStatistics } from '../lib/domain/statistics';
import { ALL_TIME } from '../lib/domain/time';
import { dailyTotals } from '../lib/storage/logged';
import { readingSeries } from '../lib/storage/readings';
import { createTranslator } from '../locales';

/** What `npm run inspect` prints, worked out by the queries and rules behind the Charts tab. */
export async function diaryFigures({ db }: Diary, { imported, skipped }: ImportReport): Promise<object> {
  const { t } = createTranslator('en');
  const statistics = glucoseStatistics(await db.read((sql) => readingSeries(sql, ALL_TIME)), 'mgdl');
  const { veryLow = 0, low = 0, inRange = 0, high = 0, veryHigh = 0 } = statistics?.rangeCounts ?? {};
  const days = await db.read((sql) => dailyTotals(sql, ALL_TIME));
  const total = (key: 'carbsGrams' | 'rapidUnits' | 'basalUnits'): number =>
    Number(days.reduce((sum, day) => sum + (day[key] ?? 0), 0).toFixed(6));

  return {
    valid_rows: imported,
    invalid_rows: skipped.map(({ row }) => row),
    invalid_reasons: Object.fromEntries(skipped.map(({ row, reason }) => [row, t(`csv.skipped.${reason}`)])),
    reading_count: statistics?.count ?? 0,
    mean_mgdl: statistics?.meanMgdl ?? null,
    sample_sd_mgdl: statistics?.sdMgdl ?? null,
    cv_percent: statistics?.cvPercent ?? null,
    range_counts: { very_low: veryLow, low, in_range: inRange, high, very_high: veryHigh },
    low_episodes: statistics?.lowEpisodes ?? 0,
    total_carbs_g: total('carbsGrams'),
    total_rapid_units: total('rapidUnits'),
    total_basal_units: total('basalUnits'),
    distinct_local_dates_with_reading: statistics?.daysWithReadings ?? 0,
  };
}
