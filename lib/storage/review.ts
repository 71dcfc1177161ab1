import { greatest } from 'd3-array';
import { LAB_RESULT_TAG } from '../domain/charts/labResult';
import { allowsDay, type PeriodSpan, spanBefore } from '../domain/charts/period';
import { type Review, reviewOf } from '../domain/charts/review';
import type { DiaryNoteValues } from '../domain/diaryNote';
import { type Entry, FUTURE_ALLOWANCE_MS } from '../domain/entry';
import type { GlucoseUnit } from '../domain/glucose';
import { ALL_TIME, type Day, DAY_MS, dayOf } from '../domain/time';
import type { Sql } from './database';
import { diaryNotesIn } from './diaryNotes';
import { ENTRY_COLUMNS } from './entries';
import { dailyTotals } from './logged';
import { periodReadings } from './readings';
import { IN_SPAN, spanParams } from './span';

/** A row for each entry, sensor readings included, so use it only for about a day. */
export function everyEntry(sql: Sql, span: PeriodSpan): Promise<Entry[]> {
  // iOS binds every number as REAL, which would divide into fractions of a day.
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries
     WHERE local_day BETWEEN CAST(?1 AS INTEGER) / 86400000 - 1 AND CAST(?2 AS INTEGER) / 86400000 + 1
       AND ${IN_SPAN} AND NOT (is_duplicate AND is_bare) ORDER BY at_ms, seq`,
    spanParams(span),
  );
}

/** The last day with an entry that is not ahead of the clock. */
export async function latestDay(sql: Sql, nowMs: number): Promise<Day | null> {
  const [row] = await sql.all<{ day: Day }>(
    `SELECT local_day AS day FROM entries INDEXED BY entries_by_day
     WHERE deleted_at IS NULL AND local_day <= ? AND at_ms <= ? ORDER BY local_day DESC LIMIT 1`,
    [Math.floor(nowMs / DAY_MS) + 1, nowMs + FUTURE_ALLOWANCE_MS],
  );
  return row?.day ?? null;
}

/** The newest note with the tag for a lab result, on an entry or by itself, that is not ahead of the clock. */
async function latestLabResult(sql: Sql, nowMs: number): Promise<DiaryNoteValues | null> {
  const latestIn = (table: string): string => `SELECT * FROM (
    SELECT at_ms AS atMs, offset_min AS offsetMin, note FROM ${table}
    WHERE deleted_at IS NULL AND instr(note_tags, ' ${LAB_RESULT_TAG} ') AND at_ms <= ?1
    ORDER BY at_ms DESC, seq DESC LIMIT 1)`;
  const results = await sql.all<DiaryNoteValues>(
    `${latestIn('diary_notes INDEXED BY lab_results_in_notes')}
     UNION ALL ${latestIn('entries INDEXED BY lab_results_in_entries')}`,
    [nowMs + FUTURE_ALLOWANCE_MS],
  );
  return greatest(results, ({ atMs }) => atMs) ?? null;
}

export async function readReview(
  sql: Sql,
  span: PeriodSpan,
  unit: GlucoseUnit,
  nowMs = ALL_TIME.toMs,
): Promise<Review> {
  const earlierSpan = spanBefore(span);
  const [current, before, totals, notes, labResult] = await Promise.all([
    periodReadings(sql, span),
    periodReadings(sql, earlierSpan),
    dailyTotals(sql, span),
    diaryNotesIn(sql, span),
    latestLabResult(sql, nowMs),
  ]);
  const allowedNotes = notes.filter((note) => allowsDay(span, dayOf(note)));
  return reviewOf(
    { span, current, before: { ...before, span: earlierSpan }, totals, notes: allowedNotes, labResult },
    unit,
  );
}
