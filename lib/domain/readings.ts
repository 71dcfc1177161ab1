import type { Moment } from './time';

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
