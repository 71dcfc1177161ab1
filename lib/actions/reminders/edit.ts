import type { Reminder } from '../../domain/reminders/reminder';
import { fitTogether } from '../../domain/reminders/room';
import type { Sql } from '../../storage/database';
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

/** Adds a backup's reminders that the diary lacks. Resolves to whether any of them is on. */
export async function restoreReminders(sql: Sql, restored: Reminder[]): Promise<boolean> {
  const held = await allReminders(sql);
  const missing = restored.filter(({ id }) => !held.some((other) => other.id === id));
  for (const reminder of missing) await putReminder(sql, reminder);
  return missing.some(({ enabled }) => enabled);
}
