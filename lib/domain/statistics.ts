import { GLUCOSE_RANGES, type GlucoseRange, type GlucoseUnit, rangeOf, VALID_MGDL } from './glucose';
import { memoize } from './memoize';
import { dayRuns, type ReadingSeries } from './readings';

const rangesByMgdl = memoize((unit: GlucoseUnit) =>
  Array.from({ length: VALID_MGDL.max + 1 }, (_, mgdl) => rangeOf(mgdl, unit)),
);

export interface ValueStatistics {
  count: number;
  meanMgdl: number;
  /** The sample SD; null for a single reading. */
  sdMgdl: number | null;
  cvPercent: number | null;
  minMgdl: number;
  maxMgdl: number;
  rangeCounts: Record<GlucoseRange, number>;
}

export interface GlucoseStatistics extends ValueStatistics {
  daysWithReadings: number;
}

/** Null when there are no values. */
export function valueStatistics(mgdl: number[], unit: GlucoseUnit): ValueStatistics | null {
  const count = mgdl.length;
  if (count === 0) return null;

  // Values are whole mg/dL, so one tally per value replaces all further work per reading.
  const tally = new Uint32Array(VALID_MGDL.max + 1);
  for (let index = 0; index < count; index++) tally[mgdl[index]!]!++;

  const ranges = rangesByMgdl(unit);
  const rangeCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  let [minMgdl, maxMgdl, sum, squares] = [0, 0, 0, 0];
  for (let value = 0; value < tally.length; value++) {
    const times = tally[value]!;
    if (times === 0) continue;
    minMgdl ||= value;
    maxMgdl = value;
    sum += value * times;
    squares += value * value * times;
    rangeCounts[ranges[value]!] += times;
  }
  const meanMgdl = sum / count;
  const sdMgdl = count > 1 ? Math.sqrt(Math.max(0, squares - sum * meanMgdl) / (count - 1)) : null;
  const cvPercent = sdMgdl === null ? null : (sdMgdl / meanMgdl) * 100;
  return { count, meanMgdl, sdMgdl, cvPercent, minMgdl, maxMgdl, rangeCounts };
}

/** Null when there are no readings. */
export function glucoseStatistics(series: ReadingSeries, unit: GlucoseUnit): GlucoseStatistics | null {
  const statistics = valueStatistics(series.mgdl, unit);
  return statistics && { ...statistics, daysWithReadings: dayRuns(series).size };
}

export interface Share {
  count: number;
  total: number;
  /** Whole, and rounded by itself so that it can be checked by hand. */
  percent: number;
}

export function shareOf(count: number, total: number): Share {
  return { count, total, percent: Math.round((count * 100) / total) };
}

export function rangeShares({ rangeCounts, count }: ValueStatistics): Record<GlucoseRange, Share> {
  const shares = GLUCOSE_RANGES.map((range) => [range, shareOf(rangeCounts[range], count)]);
  return Object.fromEntries(shares);
}
