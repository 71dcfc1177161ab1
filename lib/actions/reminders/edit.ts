import type { Medication } from '../../domain/medication';
import { type ReminderChoice, remindersFor } from '../../domain/reminders/insulins';
import { subjectOf } from '../../domain/reminders/quiet';
import { isTimed, type Reminder } from '../../domain/reminders/reminder';
import { fitTogether } from '../../domain/reminders/requestLimit';
import type { Sql } from '../../storage/database';
import { allMedications } from '../../storage/medications';
import {
  allReminders,
  FIRST_OFFER_EVENT,
  putReminder,
  recordEvent,
  removeFollowUp,
  removeReminder,
} from '../../storage/reminders';
import type { Diary } from '../diary';

type Refusal = 'noDays' | 'exists' | 'tooMany';

const minutesOf = (reminder: Reminder): number =>
  isTimed(reminder) ? reminder.minuteOfDay : reminder.offsetMinutes;

/** Equal for two reminders that ring at the same time of day, for the same thing. */
function signatureOf(reminder: Reminder, medications: Medication[]): string {
  return [reminder.type, minutesOf(reminder), subjectOf(reminder, medications)].join();
}

/** The reminder's days on which no duplicate of it is on. */
function freeDays(reminder: Reminder, existing: Reminder[], medications: Medication[]): number[] {
  const signature = signatureOf(reminder, medications);
  const duplicates = existing.filter(
    (other) => other.id !== reminder.id && other.enabled && signatureOf(other, medications) === signature,
  );
  return reminder.weekdays.filter((day) => !duplicates.some(({ weekdays }) => weekdays.includes(day)));
}

/** Adds or changes a reminder, or brings back a deleted one. Resolves to the reason if it is refused. */
export function saveReminder({ db }: Diary, reminder: Reminder): Promise<Refusal | null> {
  return db.write(['reminders'], async (sql) => {
    const { id, weekdays, enabled } = reminder;
    if (weekdays.length === 0) return 'noDays';
    const [existing, medications] = await Promise.all([allReminders(sql), allMedications(sql)]);
    if (enabled && freeDays(reminder, existing, medications).length < weekdays.length) return 'exists';
    if (enabled && !fitTogether([...existing.filter((other) => other.id !== id), reminder])) return 'tooMany';
    await putReminder(sql, reminder);

    // A snooze belongs to the reminder as it was when it rang.
    const before = existing.find((other) => other.id === id);
    const settingsOf = (of: Reminder): string =>
      [signatureOf(of, medications), of.weekdays, of.context, of.enabled].join();
    if (before && settingsOf(before) !== settingsOf(reminder)) await removeFollowUp(sql, id);
    return null;
  });
}

export function deleteReminder({ db, clock }: Diary, id: string): Promise<void> {
  return db.write(['reminders'], async (sql) => {
    await removeReminder(sql, id);
    // Someone who has had a reminder is not offered a first one.
    await recordEvent(sql, FIRST_OFFER_EVENT, clock.nowMs());
  });
}

export async function declineFirstReminder({ db, clock }: Diary): Promise<void> {
  await db.write(['reminders'], (sql) => recordEvent(sql, FIRST_OFFER_EVENT, clock.nowMs()));
}

/** Deletes or moves an insulin's reminders. A moved one gives up the days on which it would be a duplicate. */
export async function releaseReminders(sql: Sql, insulinId: string, choice: ReminderChoice): Promise<void> {
  const [existing, medications] = await Promise.all([allReminders(sql), allMedications(sql)]);
  for (const reminder of remindersFor(insulinId, existing)) {
    await removeReminder(sql, reminder.id);
    await removeFollowUp(sql, reminder.id);
    if (choice === 'delete') continue;
    const moved = { ...reminder, medicationId: choice.moveTo };
    const weekdays = freeDays(moved, existing, medications);
    if (weekdays.length > 0) await putReminder(sql, { ...moved, weekdays });
  }
}
