import { bisectLeft, bisectRight } from 'd3-array';
import type { InstantSpan, Moment } from './time';

export interface Reading extends Moment {
  mgdl: number;
}

/** Readings in time order, as parallel columns: 90 days of sensor data cost no object per reading. */
export interface ReadingSeries {
  atMs: number[];
  offsetMin: number[];
  mgdl: number[];
}

export function readingAt(series: ReadingSeries, index: number): Reading {
  return { atMs: series.atMs[index]!, offsetMin: series.offsetMin[index]!, mgdl: series.mgdl[index]! };
}

export function seriesWithin(series: ReadingSeries, { fromMs, toMs }: InstantSpan): ReadingSeries {
  const start = bisectLeft(series.atMs, fromMs);
  const end = bisectRight(series.atMs, toMs);
  const cut = (column: number[]): number[] => column.slice(start, end);
  return { atMs: cut(series.atMs), offsetMin: cut(series.offsetMin), mgdl: cut(series.mgdl) };
}
