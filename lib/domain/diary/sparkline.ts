import { FUTURE_ALLOWANCE_MS } from '../entry';
import type { ReadingSeries } from '../readings';
import { DAY_MS, type InstantSpan, MINUTE_MS } from '../time';

/** The last 24 hours, stretched to hold a reading from this very minute or from a clock slightly ahead. */
export function lastDayOf(
  recent: ReadingSeries,
  nowMs: number,
): { series: ReadingSeries; span: InstantSpan } {
  const fromMs = nowMs - DAY_MS;
  const countBefore = (limitMs: number): number => recent.atMs.filter((atMs) => atMs < limitMs).length;
  const [start, end] = [countBefore(fromMs), countBefore(nowMs + MINUTE_MS + FUTURE_ALLOWANCE_MS)];
  const cut = (column: number[]): number[] => column.slice(start, end);
  const series = { atMs: cut(recent.atMs), offsetMin: cut(recent.offsetMin), mgdl: cut(recent.mgdl) };
  return { series, span: { fromMs, toMs: Math.max(nowMs, series.atMs.at(-1) ?? 0) } };
}
