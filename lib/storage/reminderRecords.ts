import { isAhead } from '../domain/diary/latest';
import type { DiaryNote, EntryOrNote } from '../domain/diaryNote';
import { type Entry, FUTURE_ALLOWANCE_MS } from '../domain/entry';
import { isIdle } from '../domain/reminders/plan';
import {
  FOLLOW_UP_MS,
  type FollowUp,
  type HandReading,
  NO_RECORDS,
  type RecentEntry,
  type Records,
  type ReminderType,
  type Situation,
} from '../domain/reminders/reminder';
import { type Clock, DAY_MS, MINUTE_MS } from '../domain/time';
import type { Sql } from './database';
import { NOTE_COLUMNS } from './diaryNotes';
import { ENTRY_COLUMNS } from './entries';
import { TREATS_LOW } from './habits';
import { allMedications } from './medications';
import {
  allFollowUps,
  allReminders,
  EATING_EVENT,
  eventTimes,
  forgetEvents,
  recordEvent,
  removeFollowUp,
} from './reminders';

const HAND_READINGS = { days: 7, most: 24 };

/** The event that marks an entry or note as seen ahead of the clock. Changing its time removes the mark. */
const aheadEvent = ({ id, atMs }: EntryOrNote): string => `ahead ${id} ${atMs}`;
const wasNeverAhead = (table: string): string =>
  `NOT EXISTS (SELECT 1 FROM reminder_events WHERE name = 'ahead ' || ${table}.id || ' ' || ${table}.at_ms)`;

/** A user may time an entry a few minutes ahead, but only a wrong clock saves one in the future. */
function isMisdated(row: Pick<Entry, 'atMs' | 'createdAt'>, nowMs: number): boolean {
  return isAhead(row, nowMs) || Math.min(row.atMs, row.createdAt) > nowMs + MINUTE_MS;
}

/** Without sensor readings. */
async function entriesSince(sql: Sql, sinceMs: number): Promise<RecentEntry[]> {
  const rows = await sql.all<Entry & { treatsLow: number }>(
    `SELECT ${ENTRY_COLUMNS}, carbs_g > 0 AND (${TREATS_LOW}) AS treatsLow FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms >= ? AND ${wasNeverAhead('entries')} ORDER BY at_ms, seq`,
    [sinceMs],
  );
  return rows.map((row) => ({ ...row, treatsLow: row.treatsLow === 1 }));
}

function notesSince(sql: Sql, sinceMs: number): Promise<DiaryNote[]> {
  return sql.all(
    `SELECT ${NOTE_COLUMNS} FROM diary_notes
     WHERE deleted_at IS NULL AND at_ms >= ? AND ${wasNeverAhead('diary_notes')} ORDER BY at_ms, seq`,
    [sinceMs],
  );
}

/** The newest readings that were logged by hand in the last week, oldest first. */
export async function recentHandReadings(sql: Sql, nowMs: number): Promise<HandReading[]> {
  const rows = await sql.all<HandReading & { createdAt: number }>(
    `SELECT id, at_ms AS atMs, offset_min AS offsetMin, glucose_mgdl AS glucoseMgdl, context, source,
       created_at AS createdAt
     FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms >= ? AND source = 'manual' AND glucose_mgdl IS NOT NULL
       AND ${wasNeverAhead('entries')}
     ORDER BY at_ms DESC, seq DESC LIMIT ${HAND_READINGS.most}`,
    [nowMs - HAND_READINGS.days * DAY_MS],
  );
  return rows.filter((row) => !isMisdated(row, nowMs)).reverse();
}

/** What was saved while the clock was ahead. */
interface Misdated {
  rows: EntryOrNote[];
  followUps: FollowUp[];
  eatingTimes: number[];
}

/** Returns the sound items, and then the misdated ones. */
function split<Item>(items: Item[], isWrong: (item: Item) => boolean): [Item[], Item[]] {
  return [items.filter((item) => !isWrong(item)), items.filter(isWrong)];
}

/** Reads only what the reminders that are on can depend on. `misdated` is null if the clock has been right. */
export async function reminderRecords(
  sql: Sql,
  nowMs: number,
): Promise<Records & { misdated: Misdated | null }> {
  const [reminders, storedFollowUps] = await Promise.all([allReminders(sql), allFollowUps(sql)]);
  if (isIdle({ reminders, followUps: storedFollowUps, nowMs }))
    return { ...NO_RECORDS, reminders, misdated: null };

  const isOn = (wanted: ReminderType): boolean =>
    reminders.some(({ type, enabled }) => enabled && type === wanted);
  const sinceMs = nowMs - DAY_MS;
  const [medications, storedEntries, storedNotes, storedEatingTimes] = await Promise.all([
    isOn('basal') ? allMedications(sql) : [],
    entriesSince(sql, sinceMs),
    isOn('note') ? notesSince(sql, sinceMs) : [],
    isOn('postMeal') ? eventTimes(sql, EATING_EVENT, sinceMs) : [],
  ]);
  const [entries, entriesAhead] = split(storedEntries, (entry) => isMisdated(entry, nowMs));
  const [notes, notesAhead] = split(storedNotes, (note) => isMisdated(note, nowMs));
  const [eatingTimes, eatingAhead] = split(storedEatingTimes, (atMs) => atMs > nowMs + MINUTE_MS);
  const [followUps, followUpsAhead] = split(
    storedFollowUps,
    ({ dueMs }) => dueMs > nowMs + FOLLOW_UP_MS + FUTURE_ALLOWANCE_MS,
  );
  const misdated = {
    rows: [...entriesAhead, ...notesAhead],
    followUps: followUpsAhead,
    eatingTimes: eatingAhead,
  };
  const hasMisdated = Object.values(misdated).some(({ length }) => length > 0);
  return {
    reminders,
    followUps,
    medications,
    entries,
    notes,
    eatingTimes,
    misdated: hasMisdated ? misdated : null,
  };
}

export async function readSituation(sql: Sql, clock: Clock): Promise<Situation> {
  const nowMs = clock.nowMs();
  return { ...(await reminderRecords(sql, nowMs)), nowMs, timeZone: clock.timeZone() };
}

/** Makes sure that misdated records silence nothing and start no ring when the clock reaches them. */
export async function setAsideMisdated(sql: Sql, { rows, followUps, eatingTimes }: Misdated): Promise<void> {
  for (const row of rows) await recordEvent(sql, aheadEvent(row), row.atMs);
  for (const { prompt } of followUps) await removeFollowUp(sql, prompt.sourceId);
  if (eatingTimes.length > 0) await forgetEvents(sql, EATING_EVENT, { fromMs: eatingTimes[0] });
}
