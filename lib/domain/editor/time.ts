import { type Clock, type Day, DAY_MS, dayOf, MINUTE_MS, minuteOfDay, type Moment } from '../time';
import { momentIn, momentNow, momentOfWallTime } from '../zone';
import { type Draft, storedOf, type TypedTime } from './draft';

export interface Phone extends Clock {
  uses24Hours(): boolean;
}

const NOON = 12 * 60;
const TIME = /^(\d{1,2})(?::?(\d\d))?$/;
const NO_TIME_YET: TypedTime = { text: '', half: null, problem: 'timeMissing' };

/** A picked time is on the phone's clock, except for an entry logged abroad, which keeps its own. */
export function withWallTime(draft: Draft, wallMs: number, clock: Clock): Draft {
  const zone = clock.timeZone();
  const stored = storedOf(draft);
  const { offsetMin } = draft.moment ?? momentNow(clock);
  const atMs = wallMs - offsetMin * MINUTE_MS;
  const wasAbroad = stored && momentIn(zone, stored.atMs).offsetMin !== stored.offsetMin;
  // In the hour that autumn repeats, a correction stays on its own side of the clock change.
  const keepsOffset = wasAbroad || momentIn(zone, atMs).offsetMin === offsetMin;
  return { ...draft, moment: keepsOffset ? { atMs, offsetMin } : momentOfWallTime(zone, wallMs) };
}

const wallMsAt = (day: Day, minute: number): number => day * DAY_MS + minute * MINUTE_MS;
const momentOf = (draft: Draft, clock: Clock): Moment => draft.moment ?? momentNow(clock);

/** Moves the draft to another day, at the same time of day. */
export function withDay(draft: Draft, day: Day, clock: Clock): Draft {
  return withWallTime(draft, wallMsAt(day, minuteOfDay(momentOf(draft, clock))), clock);
}

/** A new entry for a day. Unless it is given a time that has passed, it cannot be saved until one is typed. */
export function draftForDay(blank: Draft, day: Day, minute: number | undefined, clock: Clock): Draft {
  const moment = momentOfWallTime(clock.timeZone(), wallMsAt(day, minute ?? NOON));
  const hasTime = minute !== undefined && moment.atMs <= clock.nowMs();
  return { ...blank, moment, presetAtMs: moment.atMs, typedTime: hasTime ? null : NO_TIME_YET };
}

/**
 * Follows "0730", "730", "7:30" or "7" as it is typed. Once no more digits could belong to it, the time is finished
 * and `typedTime` is null again. A 12-hour clock never guesses AM or PM.
 */
export function withTypedTime(draft: Draft, text: string, half: TypedTime['half'], phone: Phone): Draft {
  const [, hours, minutes] = TIME.exec(text) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes ?? 0)];
  const unfinished = (problem: TypedTime['problem']): Draft => ({
    ...draft,
    typedTime: { text, half, problem },
  });
  if (!(hour < 24 && minute < 60)) return unfinished(text === '' ? 'timeMissing' : 'notATime');
  const hasHalves = !phone.uses24Hours() && hour >= 1 && hour <= 12;
  if (hasHalves && half === null) return unfinished('halfMissing');

  const hourOfDay = hasHalves ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour;
  const wallMs = wallMsAt(dayOf(momentOf(draft, phone)), hourOfDay * 60 + minute);
  const isWhole = minutes !== undefined && (text.length > 3 || Number(text.slice(0, 2)) > 23);
  return withWallTime(isWhole ? { ...draft, typedTime: null } : unfinished(null), wallMs, phone);
}

/** Applies AM or PM to the time that is being typed, or else to the time that is set. */
export function withHalf(draft: Draft, half: 'AM' | 'PM', phone: Phone): Draft {
  if (draft.typedTime) return withTypedTime(draft, draft.typedTime.text, half, phone);
  const moment = momentOf(draft, phone);
  const minute = (minuteOfDay(moment) % NOON) + (half === 'PM' ? NOON : 0);
  return minute === minuteOfDay(moment) ? draft : withWallTime(draft, wallMsAt(dayOf(moment), minute), phone);
}
