import { SENSOR_DAY_READINGS } from '../entry';
import { type GlucoseRange, type GlucoseUnit, isLow, rangeOf } from '../glucose';
import type { ReadingSeries } from '../readings';
import { HOUR_MS, type InstantSpan, MINUTE_MS } from '../time';
import {
  across,
  type Box,
  dot,
  glucoseScale,
  inRangeStrip,
  marksByRange,
  type RangeMarks,
  type Scale,
  type Strip,
} from './plot';

/** The longest wait between two readings that the line still joins. */
const JOINED_MS = { meter: 6 * HOUR_MS, sensor: 45 * MINUTE_MS };
/** Sensor readings are thinned within columns of this many points. */
const COLUMN_WIDTH = 3;

export interface TraceFrame {
  /** The time axis, of about a day or less. The series must lie within it. */
  span: InstantSpan;
  box: Box;
  unit: GlucoseUnit;
  /** Without one, the scale fits the band and the readings. */
  y?: Scale;
  /** Whether the readings are a sensor's. Without it, their number decides. */
  isDense?: boolean;
}

export interface Trace {
  x: Scale;
  y: Scale;
  /** 70–180 mg/dL. */
  band: Strip;
  /** Straight segments, broken at each gap. Stroke it, with no fill. */
  line: string;
  marks: RangeMarks[];
  /** Sensor readings: thinned, and best drawn with smaller dots. */
  isDense: boolean;
  /** The finger sticks among them, which keep their large dots. Empty unless the series has `isSensor`. */
  meterMarks: RangeMarks[];
}

/** The indexes to draw: every low, the ends of each run, and each column's lowest and highest. */
function thinned({ atMs, mgdl }: ReadingSeries, x: Scale, startsRun: (index: number) => boolean): number[] {
  const columns = atMs.map((time) => Math.floor(x(time) / COLUMN_WIDTH));
  const kept: number[] = [];
  for (let start = 0, end = 0; start < mgdl.length; start = end) {
    let [lowest, highest] = [start, start];
    for (; columns[end] === columns[start]; end++) {
      if (mgdl[end]! < mgdl[lowest]!) lowest = end;
      if (mgdl[end]! > mgdl[highest]!) highest = end;
    }
    for (let index = start; index < end; index++) {
      const isExtreme = index === lowest || index === highest || isLow(mgdl[index]!);
      if (isExtreme || startsRun(index) || startsRun(index + 1)) kept.push(index);
    }
  }
  return kept;
}

/** Glucose on a true time axis. */
export function traceOf(series: ReadingSeries & { isSensor?: number[] }, frame: TraceFrame): Trace {
  const { atMs, mgdl, isSensor } = series;
  const { span, box, unit, y = glucoseScale(box, Math.min(...mgdl), Math.max(...mgdl)) } = frame;
  const x = across(box, span.fromMs, span.toMs);
  const isDense = frame.isDense ?? mgdl.length > SENSOR_DAY_READINGS;
  const joinedMs = JOINED_MS[isDense ? 'sensor' : 'meter'];
  const startsRun = (index: number): boolean =>
    index === 0 || index === atMs.length || atMs[index]! - atMs[index - 1]! > joinedMs;

  function draw(indexes: Iterable<number>): Pick<Trace, 'line' | 'marks'> {
    let line = '';
    const paths: Partial<Record<GlucoseRange, string>> = {};
    for (const index of indexes) {
      const [left, top] = [x(atMs[index]!), y(mgdl[index]!)];
      const range = rangeOf(mgdl[index]!, unit);
      line += `${startsRun(index) ? 'M' : 'L'}${left} ${top}`;
      paths[range] = (paths[range] ?? '') + dot(left, top);
    }
    return { line, marks: marksByRange(paths) };
  }

  const isMixed = isDense && isSensor?.includes(0) && isSensor.includes(1);
  return {
    x,
    y,
    band: inRangeStrip(y),
    ...draw(isDense ? thinned(series, x, startsRun) : mgdl.keys()),
    isDense,
    meterMarks: isMixed ? draw([...mgdl.keys()].filter((index) => !isSensor![index])).marks : [],
  };
}
