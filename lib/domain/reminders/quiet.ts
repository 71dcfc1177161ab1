import type { EntryOrNote } from '../diaryNote';
import type { Entry } from '../entry';
import type { Medication } from '../medication';
import { hasLine, lineKey } from '../note';
import { HOUR_MS, MINUTE_MS } from '../time';
import { insulinOf } from './insulins';
import { isCheck, isTimed, type Prompt, promptOf, type Reminder, type Situation, sourceOf } from './reminder';
import { occurrenceAfter } from './triggers';

export const CHECK_QUIET_MS = 20 * MINUTE_MS;
/** For basal and note reminders. */
const DOSE_QUIET_MS = 3 * HOUR_MS;

/** Android may deliver a notification this long after its time. */
export const LATE_MS = HOUR_MS;

export const isHandReading = ({ source, glucoseMgdl }: Pick<Entry, 'source' | 'glucoseMgdl'>): boolean =>
  source === 'manual' && glucoseMgdl !== null;

/** Equal for two reminders of the same insulin, or of the same text. A check has none. */
export function subjectOf(reminder: Reminder, medications: Medication[]): string | undefined {
  return reminder.type === 'note' ? `note ${lineKey(reminder.text)}` : insulinOf(reminder, medications)?.id;
}

/** From when logging what a reminder asks for keeps its ring at `dueMs` quiet. */
export function quietFrom(reminder: Reminder, dueMs: number, situation: Situation): number {
  if (isCheck(promptOf(reminder))) return dueMs - CHECK_QUIET_MS;
  const { reminders, medications, timeZone } = situation;
  const subject = subjectOf(reminder, medications);
  // The window reaches at most halfway back to the previous reminder for the same insulin or text.
  let previousMs = dueMs - 2 * DOSE_QUIET_MS;
  for (const other of reminders.filter(isTimed)) {
    if (!subject || !other.enabled || subjectOf(other, medications) !== subject) continue;
    const { atMs } = occurrenceAfter(other, previousMs, timeZone);
    if (atMs < dueMs) previousMs = atMs;
  }
  return Math.ceil((previousMs + dueMs) / 2);
}

/** The first entry or diary note from `sinceMs` on that has what the prompt asks for. */
export function answerTo(prompt: Prompt, sinceMs: number, situation: Situation): EntryOrNote | undefined {
  const entries = situation.entries.filter(({ id, atMs }) => atMs >= sinceMs && id !== prompt.sourceId);
  if (isCheck(prompt)) return entries.find(isHandReading);
  const reminder = sourceOf(prompt, situation);
  if (reminder?.type === 'note') {
    return [...entries, ...situation.notes.filter(({ atMs }) => atMs >= sinceMs)]
      .sort((one, other) => one.atMs - other.atMs)
      .find(({ note }) => hasLine(note, reminder.text));
  }
  const insulin = insulinOf(reminder, situation.medications);
  return insulin && entries.find(({ medicationId }) => medicationId === insulin.id);
}

/** The entry or diary note that keeps this reminder from ringing at `dueMs`. */
export function silencerOf(reminder: Reminder, dueMs: number, situation: Situation): EntryOrNote | undefined {
  const answer = answerTo(promptOf(reminder), quietFrom(reminder, dueMs, situation), situation);
  return answer && answer.atMs <= dueMs + LATE_MS ? answer : undefined;
}
