import { isLow } from '../glucose';
import { MINUTE_MS } from '../time';
import { postMealTimes } from './meals';
import { answerTo, CHECK_QUIET_MS, isHandReading, LATE_MS } from './quiet';
import {
  FOLLOW_UP_MS,
  type FollowUp,
  type HandReading,
  isTimed,
  type Prompt,
  type Situation,
  sourceOf,
} from './reminder';

/** A recheck is offered for this long after a low. */
const CURRENT_LOW_MS = 30 * MINUTE_MS;

const idPrefix = ({ sourceId }: Prompt): string => `${sourceId}/follow-up`;

/** The id includes the time, so a recheck that has moved is not confused with one that Android has yet to deliver. */
export const followUpId = (prompt: Prompt, dueMs: number): string => `${idPrefix(prompt)}/${dueMs}`;

export const isFollowUpOf = (prompt: Prompt, requestId: string): boolean =>
  requestId.startsWith(idPrefix(prompt));

export function recheckOf(low: HandReading, nowMs: number): FollowUp {
  return {
    prompt: { kind: 'recheck', sourceId: low.id },
    sinceMs: low.atMs + 1,
    dueMs: nowMs + FOLLOW_UP_MS,
  };
}

/** When a recheck rings: each further low moves it on. Null after a reading of 70 or more, or any an hour late. */
function recheckDue({ prompt, sinceMs, dueMs }: FollowUp, entries: HandReading[]): number | null {
  let movedMs = dueMs;
  for (const { id, atMs, glucoseMgdl } of entries.filter(isHandReading)) {
    if (atMs < sinceMs || id === prompt.sourceId) continue;
    if (!isLow(glucoseMgdl!) || atMs > movedMs + LATE_MS) return null;
    movedMs = Math.max(movedMs, atMs + FOLLOW_UP_MS);
  }
  return movedMs;
}

/** When a snooze or recheck rings or rang. Null once what it asks for is logged, or its reminder or meal is gone. */
export function followUpDue(followUp: FollowUp, situation: Situation): number | null {
  const { prompt, sinceMs, dueMs } = followUp;
  if (prompt.kind === 'recheck') return recheckDue(followUp, situation.entries);
  const reminder = sourceOf(prompt, situation);
  if (!reminder?.enabled || answerTo(prompt, sinceMs, situation)) return null;
  // A post-meal snooze ends if its meal moves. Its `sinceMs` is 20 minutes before that meal's check.
  const hasCause = isTimed(reminder) || postMealTimes(reminder, situation).includes(sinceMs + CHECK_QUIET_MS);
  return hasCause ? dueMs : null;
}

/** Whether a reading at `atMs` would answer the recheck, which it can until an hour after the ring. */
export function awaitsRecheck(atMs: number, { followUps, entries }: Situation): boolean {
  const recheck = followUps.find(({ prompt }) => prompt.kind === 'recheck');
  // The editor's time is the start of the current minute.
  if (!recheck || recheck.sinceMs > atMs + MINUTE_MS) return false;
  const dueMs = recheckDue(recheck, entries);
  return dueMs !== null && atMs <= dueMs + LATE_MS;
}

/** A recheck that is still to ring, or else the low for which one can be set. */
export function recheckStatus(
  recheck: FollowUp | undefined,
  entries: HandReading[],
  nowMs: number,
): { dueMs: number } | { low: HandReading } | null {
  const dueMs = recheck ? recheckDue(recheck, entries) : null;
  if (dueMs !== null && dueMs > nowMs) return { dueMs };
  const low = entries.filter(isHandReading).at(-1);
  return low && isLow(low.glucoseMgdl!) && nowMs < low.atMs + CURRENT_LOW_MS ? { low } : null;
}
