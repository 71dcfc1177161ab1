import type { Medication } from '../../domain/medication';
import { type Handover, handoverOf, insulinOf } from '../../domain/reminders/insulins';
import { isTimed, type Reminder } from '../../domain/reminders/reminder';
import { fitTogether } from '../../domain/reminders/requestLimit';
import type { Sql } from '../../storage/database';
import { allMedications } from '../../storage/medications';
import { allReminders, putReminder, removeFollowUp, removeReminder } from '../../storage/reminders';
import type { Diary } from '../diary';

type Refusal = 'noDays' | 'exists' | 'tooMany';

const minutesOf = (reminder: Reminder): number =>
  isTimed(reminder) ? reminder.minuteOfDay : reminder.offsetMinutes;

/** All that decides when a reminder rings and for what, but for its days. */
function signatureOf(reminder: Reminder, medications: Medication[]): string {
  return [reminder.type, minutesOf(reminder), insulinOf(reminder, medications)?.id].join();
}

/** The reminder's days on which none of the others is the same reminder. */
function ownDays(reminder: Reminder, others: Reminder[], medications: Medication[]): number[] {
  const signature = signatureOf(reminder, medications);
  const twins = others.filter((other) => signatureOf(other, medications) === signature);
  return reminder.weekdays.filter((day) => !twins.some(({ weekdays }) => weekdays.includes(day)));
}

const isOn = ({ enabled }: Reminder): boolean => enabled;

/** Adds, changes or restores a reminder. Resolves to the reason if it is refused. */
export function saveReminder({ db }: Diary, reminder: Reminder): Promise<Refusal | null> {
  return db.write(['reminders'], async (sql) => {
    const { id, weekdays, enabled } = reminder;
    if (weekdays.length === 0) return 'noDays';
    const [held, medications] = await Promise.all([allReminders(sql), allMedications(sql)]);
    const others = held.filter((other) => other.id !== id && other.enabled);
    if (enabled && ownDays(reminder, others, medications).length < weekdays.length) return 'exists';
    if (enabled && !fitTogether([...others, reminder])) return 'tooMany';
    await putReminder(sql, reminder);

    // A snooze belongs to the reminder as it was when it rang.
    const before = held.find((other) => other.id === id);
    const settingsOf = (of: Reminder): string =>
      [signatureOf(of, medications), of.weekdays, of.context, of.enabled].join();
    if (before && settingsOf(before) !== settingsOf(reminder)) await removeFollowUp(sql, id);
    return null;
  });
}

export function deleteReminder({ db }: Diary, id: string): Promise<void> {
  return db.write(['reminders'], (sql) => removeReminder(sql, id));
}

/**
 * Adds a backup's reminders, for the days on which the diary lacks them. One that would not fit is added
 * switched off. Resolves to whether any reminder is on afterwards.
 */
export async function restoreReminders(sql: Sql, restored: Reminder[]): Promise<boolean> {
  const [held, medications] = await Promise.all([allReminders(sql), allMedications(sql)]);
  for (const reminder of restored) {
    const weekdays = ownDays(reminder, reminder.enabled ? held.filter(isOn) : held, medications);
    if (weekdays.length === 0 || held.some(({ id }) => id === reminder.id)) continue;
    const added = { ...reminder, weekdays };
    added.enabled &&= fitTogether([...held, added]);
    await putReminder(sql, added);
    held.push(added);
  }
  return held.some(isOn);
}

export async function readHandover(sql: Sql, insulinId: string): Promise<Handover> {
  return handoverOf(insulinId, await allReminders(sql), await allMedications(sql));
}

/** Call it before an insulin is deleted or stops being basal. */
export async function handOverReminders(sql: Sql, insulinId: string): Promise<Handover> {
  const handover = await readHandover(sql, insulinId);
  for (const reminder of handover.reminders) {
    await putReminder(sql, reminder);
    await removeFollowUp(sql, reminder.id);
  }
  return handover;
}
