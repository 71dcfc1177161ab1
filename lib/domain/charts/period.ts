import { FUTURE_ALLOWANCE_MS } from '../entry';
import type { PeriodLength } from '../settings';
import {
  type Day,
  DAY_MS,
  dayOf,
  type DaySpan,
  type InstantSpan,
  MINUTE_MS,
  type Moment,
  type Span,
} from '../time';

export interface Period {
  length: PeriodLength;
  /** Null for the period that ends now, and moves on with the clock. */
  lastDay: Day | null;
}

/** From the start of the current minute. It runs on a little, since an entry may be timed ahead of the clock. */
export function last24Hours(minuteMs: number): InstantSpan {
  return { fromMs: minuteMs - DAY_MS, toMs: minuteMs + MINUTE_MS + FUTURE_ALLOWANCE_MS };
}

/** `now` is the start of the current minute. */
export function spanOf({ length, lastDay }: Period, now: Moment): Span {
  if (length === 1 && lastDay === null) return last24Hours(now.atMs);
  const last = lastDay ?? dayOf(now);
  return { firstDay: last - length + 1, lastDay: last };
}

export function spanBefore(span: Span): Span {
  if ('fromMs' in span) return { fromMs: span.fromMs - DAY_MS, toMs: span.fromMs - 1 };
  return { firstDay: span.firstDay - dayCount(span), lastDay: span.firstDay - 1 };
}

export function dayCount({ firstDay, lastDay }: DaySpan): number {
  return lastDay - firstDay + 1;
}

export function periodEndingOn(length: PeriodLength, day: Day, today: Day): Period {
  return { length, lastDay: day === today ? null : day };
}

/** The period before (-1) or after (1). None lies beyond the one that ends now. */
export function stepped({ length, lastDay }: Period, direction: -1 | 1, today: Day): Period {
  const day = (lastDay ?? today) + direction * length;
  return periodEndingOn(length, Math.min(day, today), today);
}

export function isSeveralDays(span: Span): span is DaySpan {
  return 'firstDay' in span && span.lastDay > span.firstDay;
}
