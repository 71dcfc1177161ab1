import { bisectLeft, bisectRight } from 'd3-array';
import type { Context } from './entry';
import { type Day, DAY_MS, type InstantSpan, MINUTE_MS, type Moment } from './time';

export interface Reading extends Moment {
  mgdl: number;
}

/** Readings in time order, as parallel columns: 90 days of sensor data cost no object per reading. */
export interface ReadingSeries {
  atMs: number[];
  offsetMin: number[];
  mgdl: number[];
}

export interface SourcedSeries extends ReadingSeries {
  context: (Context | null)[];
  /** 1 or 0. */
  isSensor: number[];
  /** What each reading counts for in a statistic. Absent where all count the same. */
  weight?: number[];
}

/** Indexes into a series, from `start` up to but without `end`. */
export interface Run {
  start: number;
  end: number;
}

export function readingAt(series: ReadingSeries, index: number): Reading {
  return { atMs: series.atMs[index]!, offsetMin: series.offsetMin[index]!, mgdl: series.mgdl[index]! };
}

/** Every column, cut down to these runs. */
export function seriesOfRuns<Series extends ReadingSeries>(series: Series, runs: Run[]): Series {
  const ordered = [...runs].sort((a, b) => a.start - b.start);
  const columns = Object.entries(series).map(([name, column]: [string, unknown[]]) => [
    name,
    ([] as unknown[]).concat(...ordered.map(({ start, end }) => column.slice(start, end))),
  ]);
  return Object.fromEntries(columns);
}

export function seriesWithin<Series extends ReadingSeries>(series: Series, span: InstantSpan): Series {
  const run = { start: bisectLeft(series.atMs, span.fromMs), end: bisectRight(series.atMs, span.toMs) };
  return seriesOfRuns(series, [run]);
}

/** Only a sensor's readings, or only the others. */
export function seriesFrom(series: SourcedSeries, source: 'sensor' | 'meter'): SourcedSeries {
  const { isSensor } = series;
  const wanted = source === 'sensor' ? 1 : 0;
  const runs: Run[] = [];
  for (let start = isSensor.indexOf(wanted); start >= 0;) {
    const end = isSensor.indexOf(1 - wanted, start);
    runs.push({ start, end: end < 0 ? isSensor.length : end });
    start = end < 0 ? -1 : isSensor.indexOf(wanted, end);
  }
  return seriesOfRuns(series, runs);
}

/** Where each local day's readings lie. A flight west can bring a date back, so a day may have several runs. */
export function dayRuns({ atMs, offsetMin }: ReadingSeries): Map<Day, Run[]> {
  const days = new Map<Day, Run[]>();
  for (let start = 0, end = 0; start < atMs.length; start = end) {
    const offset = offsetMin[start]!;
    const day = Math.floor((atMs[start]! + offset * MINUTE_MS) / DAY_MS);
    const midnightMs = (day + 1) * DAY_MS - offset * MINUTE_MS;
    while (offsetMin[end] === offset && atMs[end]! < midnightMs) end++;
    days.set(day, [...(days.get(day) ?? []), { start, end }]);
  }
  return days;
}

/** Each reading's minute of the day, on its own wall clock. */
export function minutesOfDay({ atMs, offsetMin }: ReadingSeries): Uint16Array {
  // Metro turns each use of an import into a call, which a loop over every reading would feel.
  const [minuteMs, dayMinutes] = [MINUTE_MS, DAY_MS / MINUTE_MS];
  const minutes = new Uint16Array(atMs.length);
  for (let index = 0; index < atMs.length; index++) {
    minutes[index] = (atMs[index]! / minuteMs + offsetMin[index]!) % dayMinutes;
  }
  return minutes;
}
