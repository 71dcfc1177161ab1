import type { Entry } from '../entry';
import type { Medication } from '../medication';
import { HOUR_MS, MINUTE_MS } from '../time';
import { isTimed, type Prompt, promptOf, type Reminder, type Situation } from './reminder';
import { occurrenceAfter } from './triggers';

const CHECK_QUIET_MS = 20 * MINUTE_MS;
const BASAL_QUIET_MS = 3 * HOUR_MS;

/** Android may deliver a notification this long after its time. */
export const LATE_MS = HOUR_MS;

export function basalInsulins(medications: Medication[]): Medication[] {
  return medications.filter(({ kind, archived }) => kind === 'basal' && !archived);
}

/** The only basal insulin, or the chosen one among several. With neither, the reminder always rings. */
export function insulinOf(chosenId: string | null, medications: Medication[]): Medication | undefined {
  const insulins = basalInsulins(medications);
  return insulins.length === 1 ? insulins[0] : insulins.find(({ id }) => id === chosenId);
}

export const isHandReading = ({ source, glucoseMgdl }: Entry): boolean =>
  source === 'manual' && glucoseMgdl !== null;

/** Where the quiet window of a ring begins. */
export function quietFrom(kind: Prompt['kind'], dueMs: number, { reminders, timeZone }: Situation): number {
  if (kind !== 'basal') return dueMs - CHECK_QUIET_MS;
  let previousMs = dueMs - 2 * BASAL_QUIET_MS;
  for (const other of reminders) {
    if (other.type !== 'basal' || !other.enabled) continue;
    const { atMs } = occurrenceAfter(other, previousMs, timeZone);
    if (atMs < dueMs) previousMs = atMs;
  }
  return Math.ceil((previousMs + dueMs) / 2);
}

/** The first entry from `sinceMs` on that holds what the prompt asks for. */
export function answerTo(prompt: Prompt, sinceMs: number, situation: Situation): Entry | undefined {
  const entries = situation.entries.filter(({ id, atMs }) => atMs >= sinceMs && id !== prompt.sourceId);
  if (prompt.kind !== 'basal') return entries.find(isHandReading);
  const reminder = situation.reminders.filter(isTimed).find(({ id }) => id === prompt.sourceId);
  const insulin = reminder && insulinOf(reminder.medicationId, situation.medications);
  return insulin && entries.find(({ medicationId }) => medicationId === insulin.id);
}

/** The entry that keeps this reminder from ringing at `dueMs`. */
export function silencerOf(reminder: Reminder, dueMs: number, situation: Situation): Entry | undefined {
  const answer = answerTo(promptOf(reminder), quietFrom(reminder.type, dueMs, situation), situation);
  return answer && answer.atMs <= dueMs + LATE_MS ? answer : undefined;
}
