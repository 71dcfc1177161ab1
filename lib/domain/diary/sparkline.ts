import { last24Hours } from '../charts/period';
import { type ReadingSeries, seriesWithin } from '../readings';
import type { InstantSpan } from '../time';

/** The last 24 hours, stretched to hold a reading from this very minute or from a clock slightly ahead. */
export function lastDayOf(
  recent: ReadingSeries,
  nowMs: number,
): { series: ReadingSeries; span: InstantSpan } {
  const span = last24Hours(nowMs);
  const series = seriesWithin(recent, span);
  return { series, span: { ...span, toMs: Math.max(nowMs, series.atMs.at(-1) ?? 0) } };
}
