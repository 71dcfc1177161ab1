import { quantileSorted } from 'd3-array';
import { VALID_MGDL } from '../glucose';
import { dayRuns, type ReadingSeries } from '../readings';
import type { Day } from '../time';

/** In mg/dL. Percentiles interpolate linearly, as R's type 7 does. */
export interface Spread {
  count: number;
  min: number;
  p5: number;
  p25: number;
  median: number;
  p75: number;
  p95: number;
  max: number;
}

export interface HourSpread extends Spread {
  hour: number;
}

export interface DaySpread extends Spread {
  day: Day;
}

const FEW_VALUES = 16;

/** Sorting many values by comparison is slow without a JIT, and whole mg/dL can be sorted by counting. */
function ascending(values: number[]): number[] {
  if (values.length <= FEW_VALUES) return [...values].sort((a, b) => a - b);
  const tally = new Uint32Array(VALID_MGDL.max + 1);
  for (let index = 0; index < values.length; index++) tally[values[index]!]!++;
  const sorted = values.slice();
  for (let value = VALID_MGDL.min, start = 0; start < values.length; value++) {
    if (tally[value]) sorted.fill(value, start, (start += tally[value]!));
  }
  return sorted;
}

function spreadOf(values: number[]): Spread {
  const sorted = ascending(values);
  const at = (share: number): number => quantileSorted(sorted, share)!;
  return {
    count: values.length,
    min: at(0),
    p5: at(0.05),
    p25: at(0.25),
    median: at(0.5),
    p75: at(0.75),
    p95: at(0.95),
    max: at(1),
  };
}

/** By each reading's own wall clock, leaving out the hours that have none. */
export function hourSpreads(byHour: number[][]): HourSpread[] {
  return byHour.flatMap((values, hour) => (values.length > 0 ? { hour, ...spreadOf(values) } : []));
}

/** Oldest first, leaving out the days that have no readings. */
export function daySpreads(series: ReadingSeries): DaySpread[] {
  return Array.from(dayRuns(series), ([day, runs]) => {
    const values = ([] as number[]).concat(...runs.map(({ start, end }) => series.mgdl.slice(start, end)));
    return { day, ...spreadOf(values) };
  }).sort((a, b) => a.day - b.day);
}
