import type { Context } from '../domain/entry';
import {
  type FollowUp,
  isTimed,
  type Prompt,
  type Reminder,
  type Ring,
  WEEKDAYS,
} from '../domain/reminders/reminder';
import type { InstantSpan } from '../domain/time';
import type { Sql } from './database';

const bitOf = (weekday: number): number => 1 << (weekday - 1);

interface ReminderRow extends Pick<Reminder, 'id' | 'type'> {
  minutes: number;
  days: number;
  context: Context;
  medicationId: string | null;
  text: string;
  enabled: number;
}

/** By time of day, then the post-meal checks. */
export async function allReminders(sql: Sql): Promise<Reminder[]> {
  const rows = await sql.all<ReminderRow>(
    `SELECT id, type, coalesce(minute_of_day, offset_minutes) AS minutes, weekdays AS days, context,
       medication_id AS medicationId, note AS text, enabled
     FROM reminders ORDER BY type = 'postMeal', minutes, id`,
  );
  return rows.map(({ id, type, minutes, days, context, medicationId, text, enabled }) => {
    const basics = { id, weekdays: WEEKDAYS.filter((day) => days & bitOf(day)), enabled: enabled === 1 };
    if (type === 'note') return { ...basics, type, minuteOfDay: minutes, text };
    if (type === 'postMeal') return { ...basics, type, offsetMinutes: minutes, context };
    return { ...basics, type, minuteOfDay: minutes, context, medicationId };
  });
}

/** If its insulin no longer exists, the reminder is stored without one. */
export async function putReminder(sql: Sql, reminder: Reminder): Promise<void> {
  const { id, type, weekdays, context = null, enabled } = reminder;
  const days = weekdays.reduce((bits, day) => bits | bitOf(day), 0);
  const timing = isTimed(reminder) ? [reminder.minuteOfDay, null] : [null, reminder.offsetMinutes];
  const text = reminder.type === 'note' ? reminder.text : null;
  const medicationId = reminder.type === 'basal' ? reminder.medicationId : null;
  await sql.run(
    `REPLACE INTO reminders (id, type, weekdays, context, enabled, minute_of_day, offset_minutes, note, medication_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, (SELECT id FROM medications WHERE id = ?))`,
    [id, type, days, context, Number(enabled), ...timing, text, medicationId],
  );
}

export async function removeReminder(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM reminders WHERE id = ?', [id]);
}

type PromptRow = Omit<Prompt, 'context'> & { context: Context | null };

async function rowsWithPrompt<Row extends { prompt: Prompt }>(
  sql: Sql,
  table: string,
  columns: string,
): Promise<Row[]> {
  const rows = await sql.all<PromptRow>(
    `SELECT source_id AS sourceId, kind, context, ${columns} FROM ${table}`,
  );
  return rows.map(
    ({ kind, sourceId, context, ...rest }) =>
      ({ prompt: { kind, sourceId, ...(context && { context }) }, ...rest }) as Row,
  );
}

export function allFollowUps(sql: Sql): Promise<FollowUp[]> {
  return rowsWithPrompt(sql, 'follow_ups', 'since_ms AS sinceMs, due_ms AS dueMs');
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

export async function removeRecheck(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM follow_ups WHERE kind = 'recheck'");
}

export function unansweredRings(sql: Sql): Promise<Ring[]> {
  return rowsWithPrompt(sql, 'unanswered_rings', 'request_id AS requestId, at_ms AS atMs');
}

export async function setUnansweredRings(sql: Sql, rings: Ring[]): Promise<void> {
  await sql.run('DELETE FROM unanswered_rings');
  for (const { prompt, requestId, atMs } of rings) {
    await sql.run(
      'REPLACE INTO unanswered_rings (source_id, kind, context, request_id, at_ms) VALUES (?, ?, ?, ?, ?)',
      [prompt.sourceId, prompt.kind, prompt.context ?? null, requestId, atMs],
    );
  }
}

/** Resolves to true the first time only. */
export async function recordEvent(sql: Sql, name: string, nowMs: number): Promise<boolean> {
  return (
    (await sql.run('INSERT OR IGNORE INTO reminder_events (name, at_ms) VALUES (?, ?)', [name, nowMs])) > 0
  );
}

/** The times of the events whose name starts with `prefix`, oldest first. */
export async function eventTimes(sql: Sql, prefix: string, sinceMs = 0): Promise<number[]> {
  const rows = await sql.all<{ atMs: number }>(
    'SELECT at_ms AS atMs FROM reminder_events WHERE name GLOB ? AND at_ms >= ? ORDER BY at_ms',
    [`${prefix}*`, sinceMs],
  );
  return rows.map(({ atMs }) => atMs);
}

/** Deletes the events whose name starts with `prefix`, and whose time is in the span. */
export async function forgetEvents(
  sql: Sql,
  prefix: string,
  { fromMs = 0, toMs = Number.MAX_SAFE_INTEGER }: Partial<InstantSpan>,
): Promise<void> {
  await sql.run('DELETE FROM reminder_events WHERE name GLOB ? AND at_ms BETWEEN ? AND ?', [
    `${prefix}*`,
    fromMs,
    toMs,
  ]);
}

/** The prefix of the event that a tap on "Eating now" leaves. */
export const EATING_EVENT = 'eating ';
export const FIRST_OFFER_EVENT = 'first reminder offered';
