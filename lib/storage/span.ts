import type { PeriodSpan } from '../domain/charts/period';
import { instantsAround } from '../domain/time';

/**
 * A condition on `entries` that the indexes by time can serve. It takes `spanParams` as ?1 to ?4, and
 * leaves the choice of weekdays or weekends to `allowsDay`.
 * It computes the day, and does not read `local_day`, so that `readings_by_time` can answer without the table.
 */
export const IN_SPAN = `deleted_at IS NULL AND at_ms BETWEEN ?1 AND ?2
  AND (at_ms + offset_min * 60000) / 86400000 BETWEEN ?3 AND ?4`;

export function spanParams(span: PeriodSpan): number[] {
  if ('fromMs' in span) return [span.fromMs, span.toMs, 0, Number.MAX_SAFE_INTEGER];
  const { fromMs, toMs } = instantsAround(span);
  const { firstDay, lastDay, untilMs } = span;
  return untilMs === undefined
    ? [fromMs, toMs, firstDay, lastDay]
    : [fromMs, untilMs, firstDay, Number.MAX_SAFE_INTEGER];
}
