import type { Reminder } from '../../domain/reminders/reminder';
import { fitTogether } from '../../domain/reminders/room';
import { allReminders, putReminder, removeReminder } from '../../storage/reminders';
import type { Diary } from '../diary';

export type Refusal = 'noDays' | 'noRoom';

/** Adds, changes or restores a reminder. Resolves to the reason if it is refused. */
export function saveReminder({ db }: Diary, reminder: Reminder): Promise<Refusal | null> {
  return db.write(['reminders'], async (sql) => {
    if (reminder.weekdays.length === 0) return 'noDays';
    const others = (await allReminders(sql)).filter(({ id }) => id !== reminder.id);
    if (!fitTogether([...others, reminder])) return 'noRoom';
    await putReminder(sql, reminder);
    return null;
  });
}

export function deleteReminder({ db }: Diary, id: string): Promise<void> {
  return db.write(['reminders'], (sql) => removeReminder(sql, id));
}
