import { isAhead } from '../domain/diary/latest';
import { type Context, type Entry, FUTURE_ALLOWANCE_MS } from '../domain/entry';
import {
  FOLLOW_UP_MS,
  type FollowUp,
  isTimed,
  type Prompt,
  type RecentEntry,
  type Records,
  type Reminder,
  type Situation,
  WEEKDAYS,
} from '../domain/reminders/reminder';
import { type Clock, DAY_MS, MINUTE_MS } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { TREATS_LOW } from './habits';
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

export async function removeRecheck(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM follow_ups WHERE kind = 'recheck'");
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

/** An entry that was once seen ahead of the clock is remembered by this event, until its time is changed. */
const AHEAD_EVENT = "'ahead ' || entries.id || ' ' || entries.at_ms";

/** The last day's entries, oldest first and without sensor readings. Those ahead of the clock are set apart. */
export async function recentEntries(
  sql: Sql,
  nowMs: number,
): Promise<{ entries: RecentEntry[]; ahead: Entry[] }> {
  const rows = await sql.all<Entry & { treatsLow: number }>(
    `SELECT ${ENTRY_COLUMNS}, carbs_g > 0 AND (${TREATS_LOW}) AS treatsLow FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms >= ?
       AND NOT EXISTS (SELECT 1 FROM reminder_events WHERE name = ${AHEAD_EVENT})
     ORDER BY at_ms, seq`,
    [nowMs - DAY_MS],
  );
  // A user may time an entry a few minutes ahead, but only a wrong clock saves one in the future.
  const isMisdated = (entry: Entry): boolean =>
    isAhead(entry, nowMs) || Math.min(entry.atMs, entry.createdAt) > nowMs + MINUTE_MS;
  return {
    entries: rows
      .filter((row) => !isMisdated(row))
      .map((row) => ({ ...row, treatsLow: row.treatsLow === 1 })),
    ahead: rows.filter(isMisdated),
  };
}

/** What was saved while the clock was ahead. */
interface Misdated {
  entries: Entry[];
  followUps: FollowUp[];
}

export async function reminderRecords(sql: Sql, nowMs: number): Promise<Records & { misdated: Misdated }> {
  const [reminders, followUps, medications, { entries, ahead }] = await Promise.all([
    allReminders(sql),
    allFollowUps(sql),
    allMedications(sql),
    recentEntries(sql, nowMs),
  ]);
  const isMisdated = ({ dueMs }: FollowUp): boolean => dueMs > nowMs + FOLLOW_UP_MS + FUTURE_ALLOWANCE_MS;
  return {
    reminders,
    followUps: followUps.filter((followUp) => !isMisdated(followUp)),
    medications,
    entries,
    misdated: { entries: ahead, followUps: followUps.filter(isMisdated) },
  };
}

export async function readSituation(sql: Sql, clock: Clock): Promise<Situation> {
  const nowMs = clock.nowMs();
  return { ...(await reminderRecords(sql, nowMs)), nowMs, timeZone: clock.timeZone() };
}

/** So that, when the clock catches up with them, the entries silence nothing and the follow-ups do not ring. */
export async function setAsideMisdated(sql: Sql, { entries, followUps }: Misdated): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO reminder_events (name, at_ms)
     SELECT ${AHEAD_EVENT}, at_ms FROM entries WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(entries.map(({ id }) => id))],
  );
  for (const { prompt } of followUps) await removeFollowUp(sql, prompt.sourceId);
}
