import { contextByTime } from '../editor/context';
import type { Context } from '../entry';
import type { Medication } from '../medication';
import { MINUTE_MS } from '../time';
import { insulinOf } from './insulins';
import { isTimed, type Reminder, type ReminderType, WEEKDAYS } from './reminder';

/** The form. A time or context that the user has not chosen follows the type. */
export interface ReminderDraft {
  id: string;
  type: ReminderType;
  weekdays: number[];
  offsetMinutes: number;
  medicationId: string | null;
  minuteOfDay?: number;
  context?: Context;
}

const USUAL_MINUTE = { check: 8 * 60, basal: 22 * 60 };

export function blankDraft(id: string): ReminderDraft {
  return { id, type: 'scheduled', weekdays: [...WEEKDAYS], offsetMinutes: 120, medicationId: null };
}

export function draftOf(reminder: Reminder): ReminderDraft {
  const draft = { ...blankDraft(reminder.id), ...reminder };
  return isTimed(reminder) ? draft : { ...draft, context: undefined };
}

/** Saving a reminder switches it on. */
export function reminderOf(draft: ReminderDraft, medications: Medication[]): Reminder {
  const { id, type, weekdays, offsetMinutes } = draft;
  if (type === 'postMeal') return { id, type, weekdays, offsetMinutes, context: 'afterMeal', enabled: true };
  const isBasal = type === 'basal';
  const minuteOfDay = draft.minuteOfDay ?? (isBasal ? USUAL_MINUTE.basal : USUAL_MINUTE.check);
  const context = draft.context ?? contextByTime({ atMs: minuteOfDay * MINUTE_MS, offsetMin: 0 }, []);
  const reminder = {
    id,
    type,
    weekdays,
    minuteOfDay,
    context,
    medicationId: draft.medicationId,
    enabled: true,
  };
  return { ...reminder, medicationId: insulinOf(reminder, medications)?.id ?? null };
}
