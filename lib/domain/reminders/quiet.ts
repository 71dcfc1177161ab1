import type { Entry } from '../entry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { insulinOf } from './insulins';
import { isTimed, type Prompt, promptOf, type Reminder, type Situation, sourceOf } from './reminder';
import { occurrenceAfter } from './triggers';

export const CHECK_QUIET_MS = 20 * MINUTE_MS;
const BASAL_QUIET_MS = 3 * HOUR_MS;

/** Android may deliver a notification this long after its time. */
export const LATE_MS = HOUR_MS;

export const isHandReading = ({ source, glucoseMgdl }: Entry): boolean =>
  source === 'manual' && glucoseMgdl !== null;

/** Where the quiet window of a ring begins. */
export function quietFrom(reminder: Reminder, dueMs: number, situation: Situation): number {
  if (reminder.type !== 'basal') return dueMs - CHECK_QUIET_MS;
  const { reminders, medications, timeZone } = situation;
  const insulin = insulinOf(reminder, medications);
  // The window ends halfway back to the previous reminder for the same insulin.
  let previousMs = dueMs - 2 * BASAL_QUIET_MS;
  for (const other of reminders.filter(isTimed)) {
    if (!insulin || !other.enabled || insulinOf(other, medications) !== insulin) continue;
    const { atMs } = occurrenceAfter(other, previousMs, timeZone);
    if (atMs < dueMs) previousMs = atMs;
  }
  return Math.ceil((previousMs + dueMs) / 2);
}

/** The first entry from `sinceMs` on that holds what the prompt asks for. */
export function answerTo(prompt: Prompt, sinceMs: number, situation: Situation): Entry | undefined {
  const entries = situation.entries.filter(({ id, atMs }) => atMs >= sinceMs && id !== prompt.sourceId);
  if (prompt.kind !== 'basal') return entries.find(isHandReading);
  const insulin = insulinOf(sourceOf(prompt, situation), situation.medications);
  return insulin && entries.find(({ medicationId }) => medicationId === insulin.id);
}

/** The entry that keeps this reminder from ringing at `dueMs`. */
export function silencerOf(reminder: Reminder, dueMs: number, situation: Situation): Entry | undefined {
  const answer = answerTo(promptOf(reminder), quietFrom(reminder, dueMs, situation), situation);
  return answer && answer.atMs <= dueMs + LATE_MS ? answer : undefined;
}
