import { range } from 'd3-array';
import { FUTURE_ALLOWANCE_MS } from '../entry';
import {
  type Day,
  DAY_MS,
  dayOf,
  type DaySpan,
  type InstantSpan,
  MINUTE_MS,
  type Moment,
  weekdayOf,
} from '../time';

export const MAX_PERIOD_DAYS = 366;

export const DAY_FILTERS = ['all', 'weekdays', 'weekends'] as const;
export type DayFilter = (typeof DAY_FILTERS)[number];

/** What the user chose. `spanOf` turns it into dates. */
export interface Period {
  /** In days. One day that ends now is the last 24 hours. */
  length: number;
  /** Null for a period that ends now, and moves on with the clock. */
  lastDay: Day | null;
  /** A fixed first day for a period that ends now. The period then grows by a day each midnight. */
  since?: Day;
  days?: DayFilter;
}

export interface PeriodDays extends DaySpan {
  days?: DayFilter;
  /**
   * The end of today on the phone, for a span that ends today. The span then takes in the entries before
   * this instant that a zone further east has dated tomorrow.
   */
  untilMs?: number;
}

export type PeriodSpan = PeriodDays | InstantSpan;

/** `minuteMs` is the start of the current minute. The span ends a little later, as an entry may be timed ahead. */
export function last24Hours(minuteMs: number): InstantSpan {
  return { fromMs: minuteMs - DAY_MS, toMs: minuteMs + MINUTE_MS + FUTURE_ALLOWANCE_MS };
}

export function todaySpan(now: Moment): PeriodDays {
  const today = dayOf(now);
  return { firstDay: today, lastDay: today, untilMs: (today + 1) * DAY_MS - now.offsetMin * MINUTE_MS - 1 };
}

function isLast24Hours({ length, lastDay, since }: Period): boolean {
  return length === 1 && lastDay === null && since === undefined;
}

export function lengthOf({ length, since }: Period, today: Day): number {
  return since === undefined ? length : Math.min(Math.max(today - since + 1, 1), MAX_PERIOD_DAYS);
}

export function datesOf(period: Period, today: Day): DaySpan {
  const lastDay = period.lastDay ?? today;
  return { firstDay: lastDay - lengthOf(period, today) + 1, lastDay };
}

/** `now` is the start of the current minute. Only the last 24 hours change within a day. */
export function spanOf(period: Period, now: Moment): PeriodSpan {
  if (isLast24Hours(period)) return last24Hours(now.atMs);
  const today = dayOf(now);
  const dates = datesOf(period, today);
  const { days = 'all' } = period;
  return {
    ...(dates.lastDay === today && todaySpan(now)),
    ...dates,
    ...(dayCount(dates) > 1 && days !== 'all' && { days }),
  };
}

export function spanBefore(span: PeriodSpan): PeriodSpan {
  if ('fromMs' in span) return { fromMs: span.fromMs - DAY_MS, toMs: span.fromMs - 1 };
  return { firstDay: span.firstDay - dayCount(span), lastDay: span.firstDay - 1, days: span.days };
}

export function dayCount({ firstDay, lastDay }: DaySpan): number {
  return lastDay - firstDay + 1;
}

/** Whether the span's choice of weekdays or weekends lets this day in. */
export function allowsDay(span: PeriodSpan, day: Day): boolean {
  if ('fromMs' in span || !span.days || span.days === 'all') return true;
  return weekdayOf(day) >= 6 === (span.days === 'weekends');
}

export function includesMoment(span: PeriodSpan, moment: Moment): boolean {
  if ('fromMs' in span) return moment.atMs >= span.fromMs && moment.atMs <= span.toMs;
  const day = dayOf(moment);
  const isBeforeEnd = span.untilMs === undefined ? day <= span.lastDay : moment.atMs <= span.untilMs;
  return day >= span.firstDay && isBeforeEnd && allowsDay(span, day);
}

/** Oldest first, without those that the filter leaves out. */
export function daysOf(span: PeriodDays): Day[] {
  return range(span.firstDay, span.lastDay + 1).filter((day) => allowsDay(span, day));
}

/** False for today, which is not over, and for both days that the last 24 hours touch. */
export function isWholeDay(span: PeriodSpan, day: Day): boolean {
  return !('fromMs' in span) && (span.untilMs === undefined || day < span.lastDay);
}

export function isSeveralDays(span: PeriodSpan): span is PeriodDays {
  return 'firstDay' in span && span.lastDay > span.firstDay;
}

export function periodEndingOn(length: number, day: Day, today: Day): Period {
  return { length, lastDay: day >= today ? null : day };
}

/** These dates, or their last 366. If they reach today, the period grows with each new day. */
export function periodOfDays({ firstDay, lastDay }: DaySpan, today: Day): Period {
  const length = Math.min(Math.max(Math.min(lastDay, today) - firstDay + 1, 1), MAX_PERIOD_DAYS);
  return lastDay >= today ? { length, lastDay: null, since: today - length + 1 } : { length, lastDay };
}

/** From that day to today, or its first 366 days if it is longer ago. */
export function periodSince(day: Day, today: Day): Period {
  return periodOfDays({ firstDay: day, lastDay: day + MAX_PERIOD_DAYS - 1 }, today);
}

/** Moves the start and keeps the end, unless the end would then come first or lie over 366 days on. */
export function withFirstDay({ lastDay }: DaySpan, firstDay: Day, today: Day): Period {
  const canKeepEnd = firstDay <= lastDay && lastDay - firstDay < MAX_PERIOD_DAYS;
  return canKeepEnd ? periodOfDays({ firstDay, lastDay }, today) : periodSince(firstDay, today);
}

/** The period before (-1) or after (1). None lies beyond the one that ends now. */
export function stepped(period: Period, direction: -1 | 1, today: Day): Period {
  const length = lengthOf(period, today);
  return {
    ...periodEndingOn(length, (period.lastDay ?? today) + direction * length, today),
    days: period.days,
  };
}
