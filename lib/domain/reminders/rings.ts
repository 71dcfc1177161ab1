import type { ReminderRequest } from '../editor/reducer';
import type { Context } from '../entry';
import { HOUR_MS, MINUTE_MS } from '../time';
import { followUpDue, isFollowUpOf } from './followUps';
import { basalInsulins, insulinOf } from './insulins';
import { activePostMealChecks, mealTimes, postMealId, postMealTimes } from './meals';
import { answerTo, CHECK_QUIET_MS, LATE_MS, quietFrom } from './quiet';
import {
  FOLLOW_UP_MS,
  type FollowUp,
  isCheck,
  isTimed,
  promptOf,
  type Ring,
  type Situation,
  sourceOf,
} from './reminder';
import { occurrenceAfter } from './triggers';

const CONTEXT_LASTS_MS = 2 * HOUR_MS;
/** The time that the system gives a notification can differ this much from the clock. */
const TOLERANCE_MS = MINUTE_MS;

/** A ring's context fits for two hours, or until the next meal. */
function contextFits(ringMs: number, atMs: number, situation: Situation): boolean {
  const hasEaten = mealTimes(situation).some((mealMs) => mealMs > ringMs && mealMs <= atMs);
  return atMs - ringMs <= CONTEXT_LASTS_MS && !hasEaten;
}

/** The context that a ring's reminder has now, unless the ring is too old for it. */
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
  // A ring in the future went off while the clock was wrong.
  if (ring.atMs > situation.nowMs + TOLERANCE_MS) return true;
  if (ring.prompt.kind === 'test') return false;
  if (ring.prompt.kind !== 'recheck') return followUpDue(snoozeOf(ring, situation), situation) === null;
  const recheck = followUpOf(ring, situation);
  const dueMs = recheck ? followUpDue(recheck, situation) : null;
  return dueMs === null || dueMs > ring.atMs + TOLERANCE_MS;
}

/** Whether a ring shows again once the editor closes. Any basal dose answers a reminder that has no insulin. */
export function isLeftUnanswered(ring: Ring, situation: Situation): boolean {
  const { entries, medications } = situation;
  if (isSettled(ring, situation)) return false;
  if (ring.prompt.kind !== 'basal' || insulinOf(sourceOf(ring.prompt, situation), medications)) return true;
  return !basalInsulins(medications).some(({ id }) =>
    entries.some(({ medicationId, createdAt }) => medicationId === id && createdAt >= ring.atMs),
  );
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

/** When a ring first went off, before any snooze. */
function firstRangAt(ring: Ring, situation: Situation): number {
  const [reminder, snooze] = [sourceOf(ring.prompt, situation), followUpOf(ring, situation)];
  if (!snooze || !reminder || !isTimed(reminder)) return ring.atMs;
  return Math.min(ring.atMs, occurrenceAfter(reminder, snooze.sinceMs, situation.timeZone).atMs);
}

/**
 * What the editor is asked for, so that one entry answers the rings that the user chose (oldest first) and the others
 * that are waiting. The chosen rings decide where the keys go, and the newest check gives its context.
 */
export function answerOf(chosen: Ring[], situation: Situation, others: Ring[] = []): ReminderRequest {
  const rangNear = (atMs: number, ring: Ring): boolean =>
    Math.abs(atMs - firstRangAt(ring, situation)) <= LATE_MS;
  // An insulin or tablet that rang hours before the newest ring may have been missed, so it gets an entry of its own.
  const newestMs = Math.max(...chosen.map((ring) => firstRangAt(ring, situation)));
  const newestFirst = [...others, ...chosen].reverse();
  const checks = newestFirst.filter(({ prompt }) => isCheck(prompt));
  const basals = newestFirst.filter((ring) => ring.prompt.kind === 'basal' && rangNear(newestMs, ring));
  const isChosen = (ring: Ring): boolean => chosen.includes(ring);
  const startAt = checks.some(isChosen) ? 'glucose' : basals.some(isChosen) ? 'insulin' : 'note';
  const context = [...checks, ...basals].map((ring) => contextOf(ring, situation)).find(Boolean);
  const insulin = basals[0] && insulinOf(sourceOf(basals[0].prompt, situation), situation.medications);
  // Saving a line logs a tablet. Unless the editor opens at the note, only a chosen ring of the last hour adds one.
  const noteRings =
    startAt === 'note'
      ? [...chosen, ...others].filter((ring) => rangNear(newestMs, ring))
      : chosen.filter((ring) => rangNear(situation.nowMs, ring));
  const notes = noteRings.flatMap(({ prompt }) => {
    const reminder = sourceOf(prompt, situation);
    return reminder?.type === 'note' ? reminder.text : [];
  });
  return {
    startAt,
    ...(context && { context }),
    ...(insulin && { medicationId: insulin.id }),
    ...(notes.length > 0 && { notes: [...new Set(notes)] }),
  };
}

/** Whether a reading at `atMs` would answer a post-meal check: one that has just rung, or that it would keep quiet. */
export function awaitsPostMealReading(atMs: number, situation: Situation): boolean {
  return activePostMealChecks(situation.reminders).some((reminder) =>
    postMealTimes(reminder, situation).some((dueMs) => {
      const sinceMs = quietFrom(reminder, dueMs, situation);
      // The editor's time is the start of the current minute.
      if (sinceMs >= atMs + MINUTE_MS || answerTo(promptOf(reminder), sinceMs, situation)) return false;
      const snooze = situation.followUps.find((followUp) => followUp.sinceMs === sinceMs);
      return contextFits(snooze?.prompt.context ? snooze.dueMs : dueMs, atMs, situation);
    }),
  );
}
