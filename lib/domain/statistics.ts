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
  /** What shares and bars go by. The same as the counts, unless the readings have weights. */
  rangeWeights: Record<GlucoseRange, number>;
}

export interface GlucoseStatistics extends ValueStatistics {
  daysWithReadings: number;
}

/** Values are whole mg/dL, so one tally per value replaces all further work per reading. */
function tallyOf(mgdl: number[], weight?: number[]): Uint32Array {
  const tally = new Uint32Array(VALID_MGDL.max + 1);
  if (weight) for (let index = 0; index < mgdl.length; index++) tally[mgdl[index]!]! += weight[index]!;
  else for (let index = 0; index < mgdl.length; index++) tally[mgdl[index]!]!++;
  return tally;
}

/** Null when there are no values. `weight` gives each value's weight as a whole number. */
export function valueStatistics(
  mgdl: number[],
  unit: GlucoseUnit,
  weight?: number[],
): ValueStatistics | null {
  const count = mgdl.length;
  if (count === 0) return null;

  const counts = tallyOf(mgdl);
  const weights = weight ? tallyOf(mgdl, weight) : counts;
  const ranges = rangesByMgdl(unit);
  const rangeCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  const rangeWeights = { ...rangeCounts };
  let [minMgdl, maxMgdl, total, sum, squares] = [0, 0, 0, 0, 0];
  for (let value = 0; value < weights.length; value++) {
    const times = weights[value]!;
    if (times === 0) continue;
    minMgdl ||= value;
    maxMgdl = value;
    total += times;
    sum += value * times;
    squares += value * value * times;
    rangeCounts[ranges[value]!] += counts[value]!;
    rangeWeights[ranges[value]!] += times;
  }
  const meanMgdl = sum / total;
  const degreesOfFreedom = total - total / count;
  const sdMgdl = count > 1 ? Math.sqrt(Math.max(0, squares - sum * meanMgdl) / degreesOfFreedom) : null;
  const cvPercent = sdMgdl === null ? null : (sdMgdl / meanMgdl) * 100;
  return { count, meanMgdl, sdMgdl, cvPercent, minMgdl, maxMgdl, rangeCounts, rangeWeights };
}

/** Null when there are no readings. */
export function glucoseStatistics(
  series: ReadingSeries & { weight?: number[] },
  unit: GlucoseUnit,
  daysWithReadings = dayRuns(series).size,
): GlucoseStatistics | null {
  const statistics = valueStatistics(series.mgdl, unit, series.weight);
  return statistics && { ...statistics, daysWithReadings };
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

export function rangeShares({ rangeWeights }: ValueStatistics): Record<GlucoseRange, Share> {
  const total = Object.values(rangeWeights).reduce((sum, weight) => sum + weight);
  const shares = GLUCOSE_RANGES.map((range) => [range, shareOf(rangeWeights[range], total)]);
  return Object.fromEntries(shares);
}
