import { quantileSorted } from 'd3-array';
import { VALID_MGDL } from '../glucose';
import type { ReadingSeries } from '../readings';
import { type Day, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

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

/** Sorting by comparison is slow without a JIT, and whole mg/dL can be sorted by counting. */
function ascending(values: number[]): number[] {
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

/** By each reading's own wall clock, in order, leaving out the hours and days that have none. */
export function spreadsOf(series: ReadingSeries): { hours: HourSpread[]; days: DaySpread[] } {
  const { atMs, offsetMin, mgdl } = series;
  const byHour = Array.from({ length: 24 }, (): number[] => []);
  const byDay = new Map<Day, number[]>();
  for (let index = 0; index < mgdl.length; index++) {
    const wallMs = atMs[index]! + offsetMin[index]! * MINUTE_MS;
    const day = Math.floor(wallMs / DAY_MS);
    byHour[Math.floor((wallMs % DAY_MS) / HOUR_MS)]!.push(mgdl[index]!);
    (byDay.get(day) ?? byDay.set(day, []).get(day)!).push(mgdl[index]!);
  }
  return {
    hours: byHour.flatMap((values, hour) => (values.length > 0 ? { hour, ...spreadOf(values) } : [])),
    days: Array.from(byDay, ([day, values]) => ({ day, ...spreadOf(values) })).sort((a, b) => a.day - b.day),
  };
}
