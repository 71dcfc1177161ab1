import { maxIndex } from 'd3-array';
import { dayRuns, type ReadingSeries, type Run, type SourcedSeries } from '../readings';
import { MINUTE_MS } from '../time';
import type { PeriodReadings } from './periodReadings';
import { SENSOR_GAP_MS } from './sensor';

const INTERVALS_MIN = [1, 5, 15];

/**
 * The interval, in minutes, that covers most of a day's time. Going by time and not by count keeps a 15-minute
 * sensor at 15 however often it is scanned in between. Null if no two readings are close enough to tell.
 */
function usualInterval({ atMs }: ReadingSeries, runs: Run[]): number | null {
  const [fiveFrom, fifteenFrom, gapFrom] = [2.5 * MINUTE_MS, 9 * MINUTE_MS, SENSOR_GAP_MS];
  const halfMs = (atMs[runs.at(-1)!.end - 1]! - atMs[runs[0]!.start]!) / 2;
  const coveredMs = [0, 0, 0];
  for (const { start, end } of runs) {
    for (let index = start + 1; index < end; index++) {
      const waitMs = atMs[index]! - atMs[index - 1]!;
      if (waitMs > gapFrom) continue;
      const kind = waitMs < fiveFrom ? 0 : waitMs < fifteenFrom ? 1 : 2;
      if ((coveredMs[kind]! += waitMs) > halfMs) return INTERVALS_MIN[kind]!;
    }
  }
  return coveredMs.some(Boolean) ? INTERVALS_MIN[maxIndex(coveredMs)]! : null;
}

/**
 * Gives each reading its day's interval as a weight, if the period's sensor days differ in theirs. Otherwise a week of
 * a 5-minute sensor would count for three of a 15-minute one. A meter day's readings get the shortest interval.
 */
export function weighted(
  series: SourcedSeries,
  { around, aroundRuns, dayKinds }: PeriodReadings,
): SourcedSeries {
  const days = [...dayKinds].map(([day, kind]) => ({
    day,
    kind,
    interval: kind === 'meter' ? null : usualInterval(around, aroundRuns.get(day)!),
  }));
  const intervals = new Set(days.flatMap(({ kind, interval }) => (kind === 'sensor' && interval) || []));
  if (intervals.size < 2) return series;

  const weight = new Array<number>(series.mgdl.length).fill(Math.min(...intervals));
  const runs = dayRuns(series);
  for (const { day, interval } of days) {
    if (interval) for (const { start, end } of runs.get(day) ?? []) weight.fill(interval, start, end);
  }
  return { ...series, weight };
}
