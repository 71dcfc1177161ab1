import type { Diary } from '../lib/actions/diary';
import { DAY_FILTERS, type PeriodDays } from '../lib/domain/charts/period';
import { byTimeOfDay } from '../lib/domain/charts/review';
import type { ImportReport } from '../lib/domain/csv/report';
import { glucoseStatistics } from '../lib/domain/statistics';
import { ALL_TIME, type Day, DAY_MS, isoDate, type Moment, wallMsOf } from '../lib/domain/time';
import { dailyTotals } from '../lib/storage/logged';
import { periodReadings } from '../lib/storage/readings';
import { createTranslator } from '../locales';

function dayOption(name: string, text: string | undefined): Day {
  const day = Date.parse(text ?? '') / DAY_MS;
  if (!Number.isInteger(day) || isoDate(day) !== text)
    throw new Error(`--${name} needs a date such as 2027-01-31`);
  return day;
}

/** The period that --from, --to and --days ask for, if any. */
export function periodOption(options: { from?: string; to?: string; days?: string }): PeriodDays | undefined {
  if ((options.from ?? options.to ?? options.days) === undefined) return undefined;
  const [firstDay, lastDay] = [dayOption('from', options.from), dayOption('to', options.to)];
  if (lastDay < firstDay) throw new Error('--to is before --from');
  const days = DAY_FILTERS.find((filter) => filter === (options.days ?? 'all'));
  if (!days) throw new Error('--days is weekdays or weekends');
  return { firstDay, lastDay, days };
}

function timestamp(moment: Moment): string {
  const offset = new Date(Math.abs(moment.offsetMin) * 60_000).toISOString().slice(11, 16);
  return `${new Date(wallMsOf(moment)).toISOString().slice(0, 19)}${moment.offsetMin < 0 ? '-' : '+'}${offset}`;
}

/** What `npm run inspect` prints, worked out by the queries and rules behind Charts, with every reading pooled. */
export async function diaryFigures(
  { db }: Diary,
  { imported, skipped }: ImportReport,
  period?: PeriodDays,
): Promise<object> {
  const { t } = createTranslator('en');
  const { series, lows } = await db.read((sql) => periodReadings(sql, period ?? ALL_TIME));
  const statistics = glucoseStatistics(series, 'mgdl');
  const { veryLow = 0, low = 0, inRange = 0, high = 0, veryHigh = 0 } = statistics?.rangeCounts ?? {};
  const days = await db.read((sql) => dailyTotals(sql, period ?? ALL_TIME));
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
    low_episodes: lows.length,
    total_carbs_g: total('carbsGrams'),
    total_rapid_units: total('rapidUnits'),
    total_basal_units: total('basalUnits'),
    distinct_local_dates_with_reading: statistics?.daysWithReadings ?? 0,
    ...(period && {
      parts_of_day: Object.fromEntries(
        byTimeOfDay(series, lows, 'mgdl').parts.map(({ part, statistics: own, lowCount }) => [
          part,
          { reading_count: own?.count ?? 0, mean_mgdl: own?.meanMgdl ?? null, low_episodes: lowCount },
        ]),
      ),
      lows: lows.map(({ start, end, lowest }) => ({
        start: timestamp(start),
        end: timestamp(end),
        lowest_mgdl: lowest.mgdl,
      })),
    }),
  };
}
