import { least } from 'd3-array';
import { DAY_MS, HOUR_MS, type InstantSpan, MINUTE_MS, type Moment } from '../time';
import type { PeriodSpan } from './period';

/**
 * The instants of a one-day period. A calendar day starts at its first entry's offset and ends at its last's,
 * so a day with a clock change is 23 or 25 hours long.
 */
export function instantsOf(span: PeriodSpan, moments: Moment[]): InstantSpan {
  if ('fromMs' in span) return span;
  return {
    fromMs: span.firstDay * DAY_MS - moments[0]!.offsetMin * MINUTE_MS,
    toMs: (span.lastDay + 1) * DAY_MS - moments.at(-1)!.offsetMin * MINUTE_MS,
  };
}

/** When the wall clock showed these hours, going by the offset of the nearest entry. */
export function wallHoursWithin({ fromMs, toMs }: InstantSpan, hours: number[], moments: Moment[]): Moment[] {
  const offsetAt = (atMs: number): number =>
    least(moments, (moment) => Math.abs(moment.atMs - atMs))!.offsetMin;
  const found: Moment[] = [];
  for (const offsetMin of new Set(moments.map((moment) => moment.offsetMin))) {
    const offsetMs = offsetMin * MINUTE_MS;
    for (let hour = Math.ceil((fromMs + offsetMs) / HOUR_MS); hour * HOUR_MS - offsetMs < toMs; hour++) {
      const atMs = hour * HOUR_MS - offsetMs;
      if (hours.includes(hour % 24) && offsetAt(atMs) === offsetMin) found.push({ atMs, offsetMin });
    }
  }
  return found;
}
