import { type Day, DAY_MS, dayOf, MINUTE_MS, type Moment, weekdayOf } from '../time';
import { momentIn, momentOfWallTime } from '../zone';
import { isFollowUpOf } from './followUps';
import { activePostMealChecks, mealTimes, postMealTime, postMealTimes } from './meals';
import type { Plan } from './plan';
import { quietFrom, silencerOf } from './quiet';
import { isTimed, promptOf, type Reminder, type Situation } from './reminder';
import { occurrenceAfter, ringAfter } from './triggers';

/** What a reminder's row says about its rings. */
export interface Outlook {
  /** Null while a post-meal check waits for a meal. */
  next: Moment | null;
  /** For a post-meal check that a meal now would not start, the next day on which it can ring. */
  resumesOn: Day | null;
  /** The next ring is a snooze. */
  isSnoozed: boolean;
  /** When what it asks for was logged, for the coming ring or for today's. */
  logged: Moment | null;
  /** The answer is logged, but silencing the ring would take more requests than are left. */
  ringsAnyway: boolean;
}

/** The ring that has been answered already, and when: the coming ring, or else today's. */
function answeredRing(
  reminder: Reminder,
  situation: Situation,
): { dueMs: number; logged: Moment } | undefined {
  const { nowMs, timeZone } = situation;
  const comingTimes = isTimed(reminder)
    ? [occurrenceAfter(reminder, nowMs, timeZone).atMs]
    : postMealTimes(reminder, situation).filter((dueMs) => dueMs > nowMs);
  for (const dueMs of comingTimes) {
    const logged = silencerOf(reminder, dueMs, situation);
    if (logged) return { dueMs, logged };
  }
  // Close to the coming ring, the answer to the last one would be read as an answer to this one.
  if (!isTimed(reminder) || nowMs >= quietFrom(reminder, comingTimes[0]!, situation)) return undefined;
  const midnightMs = momentOfWallTime(timeZone, dayOf(momentIn(timeZone, nowMs)) * DAY_MS).atMs;
  const dueMs = occurrenceAfter(reminder, midnightMs - 1, timeZone).atMs;
  const logged = silencerOf(reminder, dueMs, situation);
  return logged && logged.atMs >= midnightMs ? { dueMs, logged } : undefined;
}

function resumesOn(reminder: Reminder, { nowMs, timeZone }: Situation): Day | null {
  if (isTimed(reminder)) return null;
  const dueDay = dayOf(momentIn(timeZone, nowMs + reminder.offsetMinutes * MINUTE_MS));
  const daysOff = Math.min(...reminder.weekdays.map((day) => (day - weekdayOf(dueDay) + 7) % 7));
  return daysOff > 0 ? dueDay + daysOff : null;
}

/** Reads the next ring from the plan, so that a row never promises one that is not scheduled. */
export function outlookOf(reminder: Reminder, plan: Plan, situation: Situation): Outlook {
  const { nowMs, timeZone } = situation;
  const rings = plan.requests
    .filter(({ prompt }) => prompt.sourceId === reminder.id)
    .map(({ id, trigger }) => ({ id, atMs: ringAfter(trigger, nowMs, timeZone) }));
  const [next] = rings.sort((one, other) => one.atMs - other.atMs);
  const answered = answeredRing(reminder, situation);
  return {
    resumesOn: resumesOn(reminder, situation),
    next: next ? momentIn(timeZone, next.atMs) : null,
    isSnoozed: next !== undefined && isFollowUpOf(promptOf(reminder), next.id),
    logged: answered?.logged ?? null,
    ringsAnyway: answered !== undefined && answered.dueMs === next?.atMs,
  };
}

export interface MealChecks {
  /** The checks that are still to ring for the latest meal, earliest first. */
  dueTimes: number[];
  mealMs: number;
  /** Whether "Eating now" was tapped for that meal. */
  isFromEatingNow: boolean;
}

/** Null if the latest meal has no check left to ring. */
export function latestMealChecks(situation: Situation): MealChecks | null {
  const { reminders, eatingTimes, nowMs, timeZone } = situation;
  const mealMs = mealTimes(situation).at(-1);
  if (mealMs === undefined) return null;
  const dueTimes = activePostMealChecks(reminders).flatMap((reminder) => {
    const dueMs = postMealTime(reminder, mealMs, timeZone);
    return dueMs !== null && dueMs > nowMs && !silencerOf(reminder, dueMs, situation) ? dueMs : [];
  });
  if (dueTimes.length === 0) return null;
  return { dueTimes, mealMs, isFromEatingNow: eatingTimes.some((atMs) => atMs >= mealMs) };
}
