import type { Diary } from '../lib/actions/diary';
import { DAY_FILTERS, type PeriodDays } from '../lib/domain/charts/period';
import { byContextOf, byTimeOfDay } from '../lib/domain/charts/review';
import { countByTarget, type TargetCounts } from '../lib/domain/charts/targetFigures';
import { weighted } from '../lib/domain/charts/weights';
import type { ImportReport } from '../lib/domain/csv/report';
import type { SourcedSeries } from '../lib/domain/readings';
import { glucoseStatistics, rangeShares } from '../lib/domain/statistics';
import { targetsFor } from '../lib/domain/targets';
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

const MEAL_KEYS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner' };

/** The rows of Your targets that have a target, under keys such as fasting and afterLunch. */
function againstAdaTargets(series: SourcedSeries): object {
  const targets = targetsFor({ targetSet: 'ada', individualA1c: null }, {});
  const figuresOf = ({ count, meanMgdl, under, over }: TargetCounts): object => ({
    reading_count: count,
    mean_mgdl: Number(meanMgdl.toFixed(2)),
    under,
    over,
  });
  const rows = countByTarget(byContextOf(series), targets, 'mgdl').filter(({ target }) => target);
  return Object.fromEntries(
    rows.flatMap((row) =>
      row.meals.length === 0
        ? [[row.context, figuresOf(row)]]
        : row.meals.map((meal) => [row.context.replace('Meal', MEAL_KEYS[meal.mealtime]), figuresOf(meal)]),
    ),
  );
}

/** What `npm run inspect` prints, worked out by the queries and rules behind Charts, with every reading pooled. */
export async function diaryFigures(
  { db }: Diary,
  { imported, skipped }: ImportReport,
  period?: PeriodDays,
): Promise<object> {
  const { t } = createTranslator('en');
  const readings = await db.read((sql) => periodReadings(sql, period ?? ALL_TIME));
  const { series, lows } = readings;
  const withWeights = weighted(series, readings);
  const byInterval = withWeights.weight && glucoseStatistics(withWeights, 'mgdl');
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
    ...(byInterval && {
      weighted_by_interval: {
        mean_mgdl: byInterval.meanMgdl,
        cv_percent: byInterval.cvPercent,
        in_range_percent: rangeShares(byInterval).inRange.percent,
      },
    }),
    targets: againstAdaTargets(series),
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
