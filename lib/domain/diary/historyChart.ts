import {
  across,
  type Box,
  dot,
  marksByRange,
  type RangeMarks,
  type Strip,
  tenth,
  upwards,
} from '../charts/plot';
import type { Formatter } from '../format';
import { type GlucoseRange, RANGE_LIMITS_MGDL } from '../glucose';
import { DAY_MS } from '../time';
import { type ContextHistory, HISTORY_DAYS } from './summary';

export interface HistoryChart {
  /** The context's target, or 70–180 if it has none. */
  band: Strip;
  /** Filled dots, in their range's colour. */
  marks: RangeMarks[];
  /** The dots of readings that are in range but miss the target. They are drawn as rings. */
  misses: string;
}

export function historyChart(
  { context, readings }: ContextHistory,
  nowMs: number,
  box: Box,
  format: Formatter,
): HistoryChart {
  const { lowMgdl = RANGE_LIMITS_MGDL.low, highMgdl = RANGE_LIMITS_MGDL.high } =
    format.targets[context] ?? {};
  const values = readings.map(({ mgdl }) => mgdl);
  const y = upwards(box, Math.min(lowMgdl, ...values), Math.max(highMgdl, ...values));
  const fromMs = Math.min(nowMs - (HISTORY_DAYS - 1) * DAY_MS, readings[0]!.atMs);
  const x = across(box, fromMs, Math.max(nowMs, readings.at(-1)!.atMs));

  const paths: Partial<Record<GlucoseRange, string>> = {};
  let misses = '';
  for (const { atMs, mgdl } of readings) {
    const range = format.range(mgdl);
    if (format.targetMiss(mgdl, context)) misses += dot(x(atMs), y(mgdl));
    else paths[range] = (paths[range] ?? '') + dot(x(atMs), y(mgdl));
  }
  return {
    band: { top: y(highMgdl), height: tenth(y(lowMgdl) - y(highMgdl)) },
    marks: marksByRange(paths),
    misses,
  };
}
