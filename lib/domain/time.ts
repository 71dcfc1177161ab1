export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant and the UTC offset where it was logged. Its day and hour never depend on the phone's zone. */
export interface Moment {
  atMs: number;
  offsetMin: number;
}

/** A calendar date, counted in days from 1 January 1970. */
export type Day = number;

/** Both ends are included. */
export interface DaySpan {
  firstDay: Day;
  lastDay: Day;
}

/** Both ends are included. */
export interface InstantSpan {
  fromMs: number;
  toMs: number;
}

/** Whole local days, or a stretch between two instants. */
export type Span = DaySpan | InstantSpan;

export const ALL_TIME: InstantSpan = { fromMs: 0, toMs: Number.MAX_SAFE_INTEGER };

export interface Clock {
  nowMs(): number;
  /** The phone's IANA zone, such as Europe/Berlin. */
  timeZone(): string;
}

/** The local date and time, as the UTC milliseconds of that same date and time. */
export function wallMsOf({ atMs, offsetMin }: Moment): number {
  return atMs + offsetMin * MINUTE_MS;
}

export function dayOf(moment: Moment): Day {
  return Math.floor(wallMsOf(moment) / DAY_MS);
}

export function minuteOfDay(moment: Moment): number {
  return Math.floor((wallMsOf(moment) % DAY_MS) / MINUTE_MS);
}

/** As in 2027-01-31. */
export function isoDate(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return ((day + 3) % 7) + 1;
}

export function startOfMinute(atMs: number): number {
  return atMs - (atMs % MINUTE_MS);
}

/** Every instant that falls on one of these days in some zone. */
export function instantsAround({ firstDay, lastDay }: DaySpan): InstantSpan {
  return { fromMs: (firstDay - 1) * DAY_MS, toMs: (lastDay + 2) * DAY_MS };
}
