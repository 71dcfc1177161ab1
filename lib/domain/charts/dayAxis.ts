import { least, range } from 'd3-array';
import { DAY_MS, HOUR_MS, type InstantSpan, MINUTE_MS, type Moment, type Span } from '../time';

/**
 * The instants of a one-day period. A calendar day starts at its first entry's offset and ends at its last's,
 * so a day with a clock change is 23 or 25 hours long.
 */
export function instantsOf(span: Span, moments: Moment[]): InstantSpan {
  if ('fromMs' in span) return span;
  const [first, last] = [moments[0]!, moments.at(-1)!];
  // After a flight, a date can hold instants that neither its first offset nor its last accounts for.
  return {
    fromMs: Math.min(span.firstDay * DAY_MS - first.offsetMin * MINUTE_MS, first.atMs),
    toMs: Math.max((span.lastDay + 1) * DAY_MS - last.offsetMin * MINUTE_MS, last.atMs),
  };
}

/** When the wall clock showed each labelled hour, going by the offset of the nearest entry. */
export function hourTicks(
  span: InstantSpan,
  labels: Map<number, string>,
  moments: Moment[],
): { atMs: number; text: string }[] {
  const offsetAt = (atMs: number): number =>
    least(moments, (moment) => Math.abs(moment.atMs - atMs))!.offsetMin;
  return [...new Set(moments.map(({ offsetMin }) => offsetMin))].flatMap((offsetMin) => {
    const offsetMs = offsetMin * MINUTE_MS;
    return range(Math.ceil((span.fromMs + offsetMs) / HOUR_MS), (span.toMs + offsetMs) / HOUR_MS).flatMap(
      (hour) => {
        const [atMs, text] = [hour * HOUR_MS - offsetMs, labels.get(hour % 24)];
        return text && offsetAt(atMs) === offsetMin ? { atMs, text } : [];
      },
    );
  });
}
