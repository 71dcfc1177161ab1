import { DAY_MS, dayOf, type Moment } from '../time';
import { momentIn, momentOfWallTime } from '../zone';
import { followUpId } from './followUps';
import { postMealTimes } from './meals';
import type { Plan } from './plan';
import { silencerOf } from './quiet';
import { isTimed, promptOf, type Reminder, type Situation } from './reminder';
import { occurrenceAfter, ringAfter } from './triggers';

export interface Outlook {
  /** Null while a post-meal check waits for a meal. */
  next: Moment | null;
  /** The next ring is a snooze. */
  isSnoozed: boolean;
  /** The entry that answers the coming ring, or today's. */
  logged: Moment | null;
  /** It is logged, but silencing the ring would take more requests than are left. */
  ringsAnyway: boolean;
}

/** The rings that an entry may have answered, the coming one first. */
function ringsInView(reminder: Reminder, situation: Situation): number[] {
  const { nowMs, timeZone } = situation;
  if (!isTimed(reminder)) return postMealTimes(reminder, situation).filter((dueMs) => dueMs > nowMs);
  const midnightMs = momentOfWallTime(timeZone, dayOf(momentIn(timeZone, nowMs)) * DAY_MS).atMs;
  return [nowMs, midnightMs - 1].map((afterMs) => occurrenceAfter(reminder, afterMs, timeZone).atMs);
}

/** Read from the plan itself, so a row cannot promise what is not scheduled. */
export function outlookOf(reminder: Reminder, plan: Plan, situation: Situation): Outlook {
  const { nowMs, timeZone } = situation;
  const rings = plan.requests
    .filter(({ prompt }) => prompt.sourceId === reminder.id)
    .map(({ id, trigger }) => ({ id, atMs: ringAfter(trigger, nowMs, timeZone) }));
  const [next] = rings.sort((one, other) => one.atMs - other.atMs);
  const answered = ringsInView(reminder, situation)
    .map((dueMs) => ({ dueMs, entry: silencerOf(reminder, dueMs, situation) }))
    .find(({ entry }) => entry);
  return {
    next: next ? momentIn(timeZone, next.atMs) : null,
    isSnoozed: next?.id === followUpId(promptOf(reminder)),
    logged: answered?.entry ?? null,
    ringsAnyway: answered !== undefined && answered.dueMs === next?.atMs,
  };
}

export function awaitsPostMealReading(atMs: number, situation: Situation): boolean {
  return situation.reminders.some(
    (reminder) =>
      reminder.enabled &&
      !isTimed(reminder) &&
      postMealTimes(reminder, situation).some(
        (dueMs) => dueMs <= atMs && atMs - dueMs <= 7_200_000 && !silencerOf(reminder, dueMs, situation),
      ),
  );
}
