import { type Context, FUTURE_ALLOWANCE_MS } from '../domain/entry';
import {
  type FollowUp,
  isTimed,
  type Prompt,
  type Records,
  type Reminder,
  WEEKDAYS,
} from '../domain/reminders/reminder';
import { DAY_MS } from '../domain/time';
import type { Sql } from './database';
import { loggedEntries } from './logged';
import { allMedications } from './medications';

const bitOf = (weekday: number): number => 1 << (weekday - 1);

interface ReminderRow extends Pick<Reminder, 'id' | 'type' | 'context'> {
  minutes: number;
  days: number;
  medicationId: string | null;
  enabled: number;
}

/** By time of day, then the post-meal checks. */
export async function allReminders(sql: Sql): Promise<Reminder[]> {
  const rows = await sql.all<ReminderRow>(
    `SELECT id, type, coalesce(minute_of_day, offset_minutes) AS minutes, weekdays AS days, context,
       medication_id AS medicationId, enabled
     FROM reminders ORDER BY type = 'postMeal', minutes, id`,
  );
  return rows.map(({ id, type, minutes, days, context, medicationId, enabled }) => {
    const basics = {
      id,
      context,
      weekdays: WEEKDAYS.filter((day) => days & bitOf(day)),
      enabled: enabled === 1,
    };
    return type === 'postMeal'
      ? { ...basics, type, offsetMinutes: minutes }
      : { ...basics, type, minuteOfDay: minutes, medicationId };
  });
}

/** An insulin that has been deleted in the meantime is left out. */
export async function putReminder(sql: Sql, reminder: Reminder): Promise<void> {
  const { id, type, weekdays, context, enabled } = reminder;
  const days = weekdays.reduce((bits, day) => bits | bitOf(day), 0);
  const timing = isTimed(reminder)
    ? [reminder.minuteOfDay, null, reminder.medicationId]
    : [null, reminder.offsetMinutes, null];
  await sql.run(
    `REPLACE INTO reminders (id, type, weekdays, context, enabled, minute_of_day, offset_minutes, medication_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, (SELECT id FROM medications WHERE id = ?))`,
    [id, type, days, context, Number(enabled), ...timing],
  );
}

export async function removeReminder(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM reminders WHERE id = ?', [id]);
}

type FollowUpRow = Omit<FollowUp, 'prompt'> & Omit<Prompt, 'context'> & { context: Context | null };

export async function allFollowUps(sql: Sql): Promise<FollowUp[]> {
  const rows = await sql.all<FollowUpRow>(
    'SELECT source_id AS sourceId, kind, context, since_ms AS sinceMs, due_ms AS dueMs FROM follow_ups',
  );
  return rows.map(({ kind, sourceId, context, ...times }) => ({
    prompt: { kind, sourceId, ...(context && { context }) },
    ...times,
  }));
}

/** Replaces the follow-up of the same source, and a recheck replaces any other recheck. */
export async function putFollowUp(sql: Sql, { prompt, sinceMs, dueMs }: FollowUp): Promise<void> {
  await sql.run(
    'REPLACE INTO follow_ups (source_id, kind, context, since_ms, due_ms) VALUES (?, ?, ?, ?, ?)',
    [prompt.sourceId, prompt.kind, prompt.context ?? null, sinceMs, dueMs],
  );
}

export async function removeFollowUp(sql: Sql, sourceId: string): Promise<void> {
  await sql.run('DELETE FROM follow_ups WHERE source_id = ?', [sourceId]);
}

/** Resolves to true the first time only. */
export async function recordEvent(sql: Sql, name: string, nowMs: number): Promise<boolean> {
  return (
    (await sql.run('INSERT OR IGNORE INTO reminder_events (name, at_ms) VALUES (?, ?)', [name, nowMs])) > 0
  );
}

export async function forgetEvents(sql: Sql, prefix: string, beforeMs: number): Promise<void> {
  await sql.run("DELETE FROM reminder_events WHERE name LIKE ? || '%' AND at_ms < ?", [prefix, beforeMs]);
}

export async function reminderRecords(sql: Sql, nowMs: number): Promise<Records> {
  const [reminders, followUps, medications, entries] = await Promise.all([
    allReminders(sql),
    allFollowUps(sql),
    allMedications(sql),
    loggedEntries(sql, { fromMs: nowMs - DAY_MS, toMs: nowMs + FUTURE_ALLOWANCE_MS }),
  ]);
  return { reminders, followUps, medications, entries };
}
