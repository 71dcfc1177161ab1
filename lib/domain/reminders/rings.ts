import type { Context } from '../entry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { followUpDue, isFollowUpOf } from './followUps';
import { insulinOf } from './insulins';
import { mealTimes, postMealId, postMealTimes } from './meals';
import { answerTo, CHECK_QUIET_MS, LATE_MS, quietFrom } from './quiet';
import {
  FOLLOW_UP_MS,
  type FollowUp,
  isTimed,
  promptOf,
  type Ring,
  type Situation,
  sourceOf,
} from './reminder';
import { occurrenceAfter } from './triggers';

const CONTEXT_LASTS_MS = 2 * HOUR_MS;
/** A notification's own time can be a little off. */
const TOLERANCE_MS = MINUTE_MS;

/** A ring's context fits for two hours, or until the next meal. */
function contextFits(ringMs: number, atMs: number, { entries }: Situation): boolean {
  const hasEaten = mealTimes(entries).some((mealMs) => mealMs > ringMs && mealMs <= atMs);
  return atMs - ringMs <= CONTEXT_LASTS_MS && !hasEaten;
}

/** The context that its reminder has now, unless the ring is too old for it. */
function contextOf({ prompt, atMs }: Ring, situation: Situation): Context | undefined {
  const fits = prompt.context && contextFits(atMs, situation.nowMs, situation);
  return fits ? (sourceOf(prompt, situation) ?? prompt).context : undefined;
}

function followUpOf({ requestId }: Ring, { followUps }: Situation): FollowUp | undefined {
  return followUps.find(({ prompt }) => isFollowUpOf(prompt, requestId));
}

/** From when an entry answers the ring. Being delivered late, or snoozed, does not change that. */
function askedSince(ring: Ring, situation: Situation): number {
  const { requestId, prompt, atMs } = ring;
  const followUp = followUpOf(ring, situation);
  if (followUp) return followUp.sinceMs;
  const reminder = sourceOf(prompt, situation);
  if (!reminder) return atMs - CHECK_QUIET_MS;
  const dueMs = isTimed(reminder)
    ? occurrenceAfter(reminder, atMs - LATE_MS, situation.timeZone).atMs
    : postMealTimes(reminder, situation).find((ms) => postMealId(reminder, ms) === requestId);
  return quietFrom(reminder, dueMs && dueMs < atMs + TOLERANCE_MS ? dueMs : atMs, situation);
}

export function snoozeOf(ring: Ring, situation: Situation): FollowUp {
  const { kind, sourceId } = ring.prompt;
  const context = contextOf(ring, situation);
  return {
    prompt: { kind, sourceId, ...(context && { context }) },
    sinceMs: askedSince(ring, situation),
    dueMs: situation.nowMs + FOLLOW_UP_MS,
  };
}

/** Whether a ring has nothing left to ask, so that it can leave the banner and the tray. */
export function isSettled(ring: Ring, situation: Situation): boolean {
  // It rang while the clock was ahead.
  if (ring.atMs > situation.nowMs + TOLERANCE_MS) return true;
  if (ring.prompt.kind === 'test') return false;
  if (ring.prompt.kind !== 'recheck') return followUpDue(snoozeOf(ring, situation), situation) === null;
  const recheck = followUpOf(ring, situation);
  const dueMs = recheck ? followUpDue(recheck, situation) : null;
  return dueMs === null || dueMs > ring.atMs + TOLERANCE_MS;
}

export interface RingAnswer {
  startAt: 'glucose' | 'insulin';
  context?: Context;
  medicationId?: string;
}

/** How one new entry opens to answer these rings. The newest check gives its context. */
export function answerOf(oldestFirst: Ring[], situation: Situation): RingAnswer {
  const checks = oldestFirst.filter(({ prompt }) => prompt.kind !== 'basal').reverse();
  const basals = oldestFirst.filter(({ prompt }) => prompt.kind === 'basal').reverse();
  const context = [...checks, ...basals].map((ring) => contextOf(ring, situation)).find(Boolean);
  const insulin = basals[0] && insulinOf(sourceOf(basals[0].prompt, situation), situation.medications);
  return {
    startAt: checks.length > 0 ? 'glucose' : 'insulin',
    ...(context && { context }),
    ...(insulin && { medicationId: insulin.id }),
  };
}

/** Whether a post-meal check had rung shortly before `atMs`, and has had no reading. */
export function awaitsPostMealReading(atMs: number, situation: Situation): boolean {
  return situation.reminders.some((reminder) => {
    if (!reminder.enabled || isTimed(reminder)) return false;
    return postMealTimes(reminder, situation).some((dueMs) => {
      const sinceMs = quietFrom(reminder, dueMs, situation);
      // The editor's time is the start of the current minute.
      if (dueMs >= atMs + MINUTE_MS || answerTo(promptOf(reminder), sinceMs, situation)) return false;
      const snooze = situation.followUps.find((followUp) => followUp.sinceMs === sinceMs);
      return contextFits(snooze?.prompt.context ? snooze.dueMs : dueMs, atMs, situation);
    });
  });
}
