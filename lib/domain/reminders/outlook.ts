import { type Day, DAY_MS, dayOf, MINUTE_MS, type Moment, weekdayOf } from '../time';
import { momentIn, momentOfWallTime } from '../zone';
import { isFollowUpOf } from './followUps';
import { postMealTimes } from './meals';
import type { Plan } from './plan';
import { silencerOf } from './quiet';
import { isTimed, promptOf, type Reminder, type Situation } from './reminder';
import { occurrenceAfter, ringAfter } from './triggers';

export interface Outlook {
  /** Null while a post-meal check waits for a meal. */
  next: Moment | null;
  /** For a post-meal check that a meal now would not start, the next day on which it can ring. */
  resumesOn: Day | null;
  /** The next ring is a snooze. */
  isSnoozed: boolean;
  /** The entry that answers the coming ring, or today's. */
  logged: Moment | null;
  /** It is logged, but silencing the ring would take more requests than are left. */
  ringsAnyway: boolean;
}

/** The coming ring and today's, either of which an entry may have answered. */
function answerableRings(reminder: Reminder, situation: Situation): number[] {
  const { nowMs, timeZone } = situation;
  if (!isTimed(reminder)) return postMealTimes(reminder, situation).filter((dueMs) => dueMs > nowMs);
  const midnightMs = momentOfWallTime(timeZone, dayOf(momentIn(timeZone, nowMs)) * DAY_MS).atMs;
  return [nowMs, midnightMs - 1].map((afterMs) => occurrenceAfter(reminder, afterMs, timeZone).atMs);
}

function resumesOn(reminder: Reminder, { nowMs, timeZone }: Situation): Day | null {
  if (isTimed(reminder)) return null;
  const dueDay = dayOf(momentIn(timeZone, nowMs + reminder.offsetMinutes * MINUTE_MS));
  const daysOff = Math.min(...reminder.weekdays.map((day) => (day - weekdayOf(dueDay) + 7) % 7));
  return daysOff > 0 ? dueDay + daysOff : null;
}

/** Read from the plan itself, so a row cannot promise what is not scheduled. */
export function outlookOf(reminder: Reminder, plan: Plan, situation: Situation): Outlook {
  const { nowMs, timeZone } = situation;
  const rings = plan.requests
    .filter(({ prompt }) => prompt.sourceId === reminder.id)
    .map(({ id, trigger }) => ({ id, atMs: ringAfter(trigger, nowMs, timeZone) }));
  const [next] = rings.sort((one, other) => one.atMs - other.atMs);
  const answered = answerableRings(reminder, situation)
    .map((dueMs) => ({ dueMs, entry: silencerOf(reminder, dueMs, situation) }))
    .find(({ entry }) => entry);
  return {
    resumesOn: resumesOn(reminder, situation),
    next: next ? momentIn(timeZone, next.atMs) : null,
    isSnoozed: next !== undefined && isFollowUpOf(promptOf(reminder), next.id),
    logged: answered?.entry ?? null,
    ringsAnyway: answered !== undefined && answered.dueMs === next?.atMs,
  };
}
