import { contextByTime } from '../editor/context';
import type { Context } from '../entry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { momentIn } from '../zone';
import { followUpDue, isFollowUpOf } from './followUps';
import { basalInsulins, insulinOf } from './insulins';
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

/** After its entry has closed. No dose settles a reminder that has no insulin, but any basal dose answers it. */
export function isLeftUnanswered(ring: Ring, situation: Situation): boolean {
  const { entries, medications } = situation;
  if (isSettled(ring, situation)) return false;
  if (ring.prompt.kind !== 'basal' || insulinOf(sourceOf(ring.prompt, situation), medications)) return true;
  return !basalInsulins(medications).some(({ id }) =>
    entries.some(({ medicationId, createdAt }) => medicationId === id && createdAt >= ring.atMs),
  );
}

export interface RingAnswer {
  startAt: 'glucose' | 'insulin';
  context?: Context;
  medicationId?: string;
}

/** The other notifications that rang about when the chosen ones did, and still ask for something. */
export function ringsBeside(chosen: Ring[], tray: Ring[], situation: Situation): Ring[] {
  return tray.filter(
    (ring) =>
      ring.prompt.kind !== 'test' &&
      chosen.some(({ atMs }) => Math.abs(atMs - ring.atMs) <= LATE_MS) &&
      !isSettled(ring, situation),
  );
}

/** By day the editor suggests "Before meal", which would start a post-meal check with no meal. */
function recheckContext({ entries, nowMs, timeZone }: Situation): Context | undefined {
  return contextByTime(momentIn(timeZone, nowMs), mealTimes(entries)) === 'beforeMeal' ? 'other' : undefined;
}

/**
 * How one new entry opens to answer the chosen rings, oldest first, and any others that wait. The chosen ones decide
 * where the keys go, and the newest check gives its context.
 */
export function answerOf(chosen: Ring[], situation: Situation, others: Ring[] = []): RingAnswer {
  const isCheck = ({ prompt }: Ring): boolean => prompt.kind !== 'basal';
  const rings = [...others, ...chosen].reverse();
  const [checks, basals] = [rings.filter(isCheck), rings.filter((ring) => !isCheck(ring))];
  const context =
    [...checks, ...basals].map((ring) => contextOf(ring, situation)).find(Boolean) ??
    (checks.some(({ prompt }) => prompt.kind === 'recheck') && recheckContext(situation));
  const insulin = basals[0] && insulinOf(sourceOf(basals[0].prompt, situation), situation.medications);
  return {
    startAt: chosen.some(isCheck) ? 'glucose' : 'insulin',
    ...(context && { context }),
    ...(insulin && { medicationId: insulin.id }),
  };
}

/** Whether a reading at `atMs` would answer a post-meal check: one that has just rung, or that it would keep quiet. */
export function awaitsPostMealReading(atMs: number, situation: Situation): boolean {
  return situation.reminders.some((reminder) => {
    if (!reminder.enabled || isTimed(reminder)) return false;
    return postMealTimes(reminder, situation).some((dueMs) => {
      const sinceMs = quietFrom(reminder, dueMs, situation);
      // The editor's time is the start of the current minute.
      if (sinceMs >= atMs + MINUTE_MS || answerTo(promptOf(reminder), sinceMs, situation)) return false;
      const snooze = situation.followUps.find((followUp) => followUp.sinceMs === sinceMs);
      return contextFits(snooze?.prompt.context ? snooze.dueMs : dueMs, atMs, situation);
    });
  });
}
