import { GLUCOSE_RANGES, type GlucoseRange, type GlucoseUnit, isLow, rangeOf, VALID_MGDL } from './glucose';
import type { ReadingSeries } from './readings';
import { DAY_MS, MINUTE_MS } from './time';

const LOW_CONTINUES_MS = 15 * MINUTE_MS;

export interface GlucoseStatistics {
  count: number;
  meanMgdl: number;
  /** The sample SD; null for a single reading. */
  sdMgdl: number | null;
  cvPercent: number | null;
  minMgdl: number;
  maxMgdl: number;
  rangeCounts: Record<GlucoseRange, number>;
  lowEpisodes: number;
  daysWithReadings: number;
}

/** The index of each low's first reading. A low goes on while readings stay low, at most 15 min apart. */
export function lowEpisodeStarts({ atMs, mgdl }: ReadingSeries): number[] {
  const starts: number[] = [];
  for (let index = 0; index < mgdl.length; index++) {
    if (!isLow(mgdl[index]!)) continue;
    const continues =
      index > 0 && isLow(mgdl[index - 1]!) && atMs[index]! - atMs[index - 1]! <= LOW_CONTINUES_MS;
    if (!continues) starts.push(index);
  }
  return starts;
}

/** Null when there are no readings. */
export function glucoseStatistics(series: ReadingSeries, unit: GlucoseUnit): GlucoseStatistics | null {
  const { atMs, offsetMin, mgdl } = series;
  const count = mgdl.length;
  if (count === 0) return null;

  // Values are whole mg/dL, so one tally per value replaces all further work per reading.
  const tally = new Uint32Array(VALID_MGDL.max + 1);
  const days = new Set<number>();
  let lastDay = -1;
  for (let index = 0; index < count; index++) {
    tally[mgdl[index]!]!++;
    const day = Math.floor((atMs[index]! + offsetMin[index]! * MINUTE_MS) / DAY_MS);
    if (day !== lastDay) days.add((lastDay = day));
  }

  const values = Array.from(tally.keys()).filter((value) => tally[value]! > 0);
  const sumOf = (term: (value: number) => number): number =>
    values.reduce((sum, value) => sum + term(value) * tally[value]!, 0);
  const rangeCounts = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  for (const value of values) rangeCounts[rangeOf(value, unit)] += tally[value]!;
  const meanMgdl = sumOf((value) => value) / count;
  const sdMgdl = count > 1 ? Math.sqrt(sumOf((value) => (value - meanMgdl) ** 2) / (count - 1)) : null;

  return {
    count,
    meanMgdl,
    sdMgdl,
    cvPercent: sdMgdl === null ? null : (sdMgdl / meanMgdl) * 100,
    minMgdl: values[0]!,
    maxMgdl: values.at(-1)!,
    rangeCounts,
    lowEpisodes: lowEpisodeStarts(series).length,
    daysWithReadings: days.size,
  };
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

export function rangeShares({ rangeCounts, count }: GlucoseStatistics): Record<GlucoseRange, Share> {
  const shares = GLUCOSE_RANGES.map((range) => [range, shareOf(rangeCounts[range], count)]);
  return Object.fromEntries(shares);
}
