import { contextByClock } from '../editor/context';
import type { Context } from '../entry';
import type { Medication } from '../medication';
import { characterCount } from '../note';
import { tidyName } from '../profile/medicationForm';
import { basalInsulins } from './insulins';
import { isTimed, type Reminder, type ReminderType, WEEKDAYS } from './reminder';

/** The reminder form. Until the user chooses them, the time follows the type and the context follows the time. */
export interface ReminderDraft {
  id: string;
  type: ReminderType;
  weekdays: number[];
  offsetMinutes: number;
  medicationId: string | null;
  text: string;
  minuteOfDay?: number;
  context?: Context;
}

/** Short enough for several to share one note. */
export const REMINDER_TEXT_MAX = 80;

const USUAL_MINUTE = { scheduled: 8 * 60, basal: 22 * 60, note: 8 * 60 };

export function blankDraft(id: string): ReminderDraft {
  return { id, type: 'scheduled', weekdays: [...WEEKDAYS], offsetMinutes: 120, medicationId: null, text: '' };
}

export function draftOf(reminder: Reminder): ReminderDraft {
  const isChosen = isTimed(reminder) && reminder.context !== contextByClock(reminder.minuteOfDay);
  return { ...blankDraft(reminder.id), ...reminder, context: isChosen ? reminder.context : undefined };
}

/** The only basal insulin, or the one chosen among several. */
function chosenInsulin({ medicationId }: ReminderDraft, medications: Medication[]): string | null {
  const insulins = basalInsulins(medications);
  return insulins.find(({ id }) => insulins.length === 1 || id === medicationId)?.id ?? null;
}

/** Saving a reminder switches it on. */
export function reminderOf(draft: ReminderDraft, medications: Medication[]): Reminder {
  const { id, type, weekdays, offsetMinutes } = draft;
  const basics = { id, weekdays, enabled: true };
  if (type === 'postMeal') return { ...basics, type, offsetMinutes, context: 'afterMeal' };
  const minuteOfDay = draft.minuteOfDay ?? USUAL_MINUTE[type];
  if (type === 'note') return { ...basics, type, minuteOfDay, text: tidyName(draft.text) };
  return {
    ...basics,
    type,
    minuteOfDay,
    context: draft.context ?? contextByClock(minuteOfDay),
    medicationId: type === 'basal' ? chosenInsulin(draft, medications) : null,
  };
}

export type FormProblem = 'noInsulin' | 'noText' | 'textTooLong';

export function formProblem(reminder: Reminder, medications: Medication[]): FormProblem | null {
  if (reminder.type === 'basal')
    return reminder.medicationId === null && basalInsulins(medications).length > 0 ? 'noInsulin' : null;
  if (reminder.type !== 'note') return null;
  if (reminder.text === '') return 'noText';
  return characterCount(reminder.text) > REMINDER_TEXT_MAX ? 'textTooLong' : null;
}
