import type { Medication } from '../medication';
import type { EntryReminder, Reminder } from './reminder';

export function basalInsulins(medications: Medication[]): Medication[] {
  return medications.filter(({ kind, archived }) => kind === 'basal' && !archived);
}

/** The insulin that a basal reminder is stored with. Without one, no dose keeps the reminder quiet. */
export function insulinOf(reminder: Reminder | undefined, medications: Medication[]): Medication | undefined {
  if (reminder?.type !== 'basal') return undefined;
  return basalInsulins(medications).find(({ id }) => id === reminder.medicationId);
}

export function remindersFor(insulinId: string, reminders: Reminder[]): EntryReminder[] {
  return reminders.filter(
    (reminder): reminder is EntryReminder => reminder.type === 'basal' && reminder.medicationId === insulinId,
  );
}

/** What the user chose for the reminders of an insulin that goes. With a null id, they wait for the next insulin. */
export type ReminderChoice = 'delete' | { moveTo: string | null };
