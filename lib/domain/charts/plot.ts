import { GLUCOSE_RANGES, type GlucoseRange, RANGE_LIMITS_MGDL } from '../glucose';

/** Where the data is drawn, in points. Marks are centred on its edges, so leave room around it. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type Scale = (value: number) => number;

/** A horizontal strip across a box. */
export interface Strip {
  top: number;
  height: number;
}

/** Every mark of one range. Stroke it with round caps: the stroke's width is the dots' diameter. */
export interface RangeMarks {
  range: GlucoseRange;
  path: string;
}

/** A tenth of a point is finer than any screen, and keeps paths short. */
export function tenth(value: number): number {
  return Math.round(value * 10) / 10;
}

export function across({ left, width }: Box, from: number, to: number): Scale {
  return (value) => tenth(left + ((value - from) / (to - from)) * width);
}

export function upwards({ top, height }: Box, from: number, to: number): Scale {
  return (value) => tenth(top + ((to - value) / (to - from)) * height);
}

/** Holds the whole in-range band and every reading, so nothing is ever clipped. */
export function glucoseScale(box: Box, minMgdl: number, maxMgdl: number): Scale {
  return upwards(box, Math.min(minMgdl, RANGE_LIMITS_MGDL.low), Math.max(maxMgdl, RANGE_LIMITS_MGDL.high));
}

export function inRangeStrip(y: Scale): Strip {
  const top = y(RANGE_LIMITS_MGDL.high);
  return { top, height: tenth(y(RANGE_LIMITS_MGDL.low) - top) };
}

/** A stroke too short to see, whose round caps make a dot. Some renderers skip one of no length. */
export function dot(x: number, y: number): string {
  return `M${x} ${y}h.01`;
}

export function ring(x: number, y: number, radius: number): string {
  const half = (dx: number): string => `a${radius} ${radius} 0 1 0 ${dx} 0`;
  return `M${tenth(x - radius)} ${y}${half(2 * radius)}${half(-2 * radius)}`;
}

/** Lows come last, so that they are drawn on top. */
export function marksByRange(paths: Partial<Record<GlucoseRange, string>>): RangeMarks[] {
  return GLUCOSE_RANGES.flatMap((range) => (paths[range] ? { range, path: paths[range] } : [])).reverse();
}
