import { least, maxIndex, sum } from 'd3-array';
import { dayRuns, type ReadingSeries, type Run, type SourcedSeries } from '../readings';
import { MINUTE_MS } from '../time';
import type { PeriodReadings } from './periodReadings';
import { SENSOR_GAP_MS } from './sensor';

const INTERVALS_MIN = [1, 5, 15];

/**
 * The interval nearest to a day's most common wait between readings, in minutes. Unlike an average, that wait survives
 * both lost readings and extra scans. Null if no two readings are close enough to tell.
 */
function usualInterval({ atMs }: ReadingSeries, runs: Run[]): number | null {
  const [minuteMs, longestMs] = [MINUTE_MS, SENSOR_GAP_MS];
  const half = sum(runs, ({ start, end }) => end - start) / 2;
  const waits = new Array<number>(longestMs / minuteMs + 1).fill(0);
  for (const { start, end } of runs) {
    for (let index = start + 1; index < end; index++) {
      const waitMs = atMs[index]! - atMs[index - 1]!;
      // Stops early once more than half of the readings share one wait, since no other can overtake it.
      if (waitMs >= minuteMs / 2 && waitMs <= longestMs && ++waits[(waitMs / minuteMs + 0.5) | 0]! > half)
        break;
    }
  }
  const usual = maxIndex(waits);
  return usual > 0 ? least(INTERVALS_MIN, (interval) => Math.abs(interval - usual))! : null;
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
