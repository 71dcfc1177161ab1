import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { MINUTE_MS } from '../time';
import { answerTo, isHandReading, LATE_MS, quietFrom } from './quiet';
import { FOLLOW_UP_MS, type FollowUp, isTimed, type Prompt, type Ring, type Situation } from './reminder';
import { occurrenceAfter } from './triggers';

/** A low is current for this long. */
export const CURRENT_LOW_MS = 30 * MINUTE_MS;

export const followUpId = ({ sourceId }: Prompt): string => `${sourceId}/follow-up`;

/** The newest reading logged by hand, if it is low. */
export function newestLow(oldestFirst: Entry[]): Entry | undefined {
  const reading = oldestFirst.filter(isHandReading).at(-1);
  return reading && isLow(reading.glucoseMgdl!) ? reading : undefined;
}

export function recheckOf(low: Entry, nowMs: number): FollowUp {
  return {
    prompt: { kind: 'recheck', sourceId: low.id },
    sinceMs: low.atMs + 1,
    dueMs: nowMs + FOLLOW_UP_MS,
  };
}

/** A ring, however late or often snoozed, asks for what it asked for at first. */
function askedSince({ requestId, prompt, atMs }: Ring, situation: Situation): number {
  const followUp = situation.followUps.find((other) => followUpId(other.prompt) === requestId);
  if (followUp) return followUp.sinceMs;
  const reminder = situation.reminders.filter(isTimed).find(({ id }) => id === prompt.sourceId);
  const dueMs = reminder ? occurrenceAfter(reminder, atMs - LATE_MS, situation.timeZone).atMs : atMs;
  // A notification's own time can be a moment early.
  return quietFrom(prompt.kind, dueMs < atMs + MINUTE_MS ? dueMs : atMs, situation);
}

export function snoozeOf(ring: Ring, situation: Situation): FollowUp {
  return { prompt: ring.prompt, sinceMs: askedSince(ring, situation), dueMs: situation.nowMs + FOLLOW_UP_MS };
}

/** False once what it asks for is logged, or its reminder is off or gone. */
export function isStillWanted({ prompt, sinceMs }: FollowUp, situation: Situation): boolean {
  const isOn =
    prompt.kind === 'recheck' ||
    situation.reminders.some(
      ({ id, type, enabled }) => id === prompt.sourceId && type === prompt.kind && enabled,
    );
  return isOn && !answerTo(prompt, sinceMs, situation);
}

/** A ring is settled when snoozing it would bring nothing back. */
export function isSettled(ring: Ring, situation: Situation): boolean {
  return !isStillWanted(snoozeOf(ring, situation), situation);
}
