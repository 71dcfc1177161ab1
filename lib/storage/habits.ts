import type { UsualMeal } from '../domain/editor/carbSum';
import { type LoggedCarbs, TREATS_LOW_MS } from '../domain/editor/context';
import { foldText } from '../domain/folding';
import { RANGE_LIMITS_MGDL } from '../domain/glucose';
import type { InstantSpan } from '../domain/time';
import type { Sql } from './database';

// Habits are read from the newest entries only, so a longer diary costs no more.
const RECENT_ENTRIES = 2000;
const RECENT_TAGGED_NOTES = 300;
const MOST_MEALS = 6;
const SAME_HOUR_MINUTES = 120;

/** Whether a row of `entries` was logged with a low or soon after one, so that its carbs are no meal. */
export const TREATS_LOW = `EXISTS (
  SELECT 1 FROM entries AS low INDEXED BY readings_by_time
  WHERE low.deleted_at IS NULL AND low.glucose_mgdl < ${RANGE_LIMITS_MGDL.low}
    AND low.at_ms BETWEEN entries.at_ms - ${TREATS_LOW_MS} AND entries.at_ms
)`;

/** Pairs of note and carbs among the newest entries. With `max`, SQLite takes the note as it was last spelled. */
function mealsQuery(condition: string, leastTimes: number, firstOrder = ''): string {
  return `SELECT note, carbs_g AS carbsGrams, max(at_ms) AS lastMs FROM (
      SELECT note, note_folded, carbs_g, at_ms, offset_min, iif(carbs_g IS NULL, 0, ${condition}) AS fits
      FROM entries INDEXED BY logged_by_time WHERE deleted_at IS NULL AND is_bare = 0 ORDER BY at_ms DESC LIMIT ${RECENT_ENTRIES}
    )
    WHERE fits GROUP BY note_folded, carbs_g HAVING count(*) >= ${leastTimes}
    ORDER BY ${firstOrder} count(*) DESC, lastMs DESC LIMIT ${MOST_MEALS}`;
}

/** Those logged at least twice, and the ones usual near this minute of the day first. */
export function usualMeals(sql: Sql, minuteOfDay: number): Promise<UsualMeal[]> {
  const apart = 'abs((at_ms / 60000 + offset_min) % 1440 - ?1)';
  const timesAtThisHour = `sum(min(${apart}, 1440 - ${apart}) <= ${SAME_HOUR_MINUTES}) DESC,`;
  return sql.all(mealsQuery("note <> ''", 2, timesAtThisHour), [minuteOfDay]);
}

/** What was logged with earlier lows, even once and with no note. */
export function lowTreatments(sql: Sql): Promise<UsualMeal[]> {
  return sql.all(mealsQuery(`carbs_g > 0 AND ${TREATS_LOW}`, 1));
}

/** Any whose note has a word that starts with this text. */
export function mealsNamed(sql: Sql, text: string): Promise<UsualMeal[]> {
  return sql.all(mealsQuery("instr(' ' || note_folded, ' ' || ?) > 0", 1), [foldText(text)]);
}

/** When more than 0 g of carbs were logged, leaving out the entry being edited. */
export async function loggedCarbs(
  sql: Sql,
  span: InstantSpan,
  exceptId: string | null,
): Promise<LoggedCarbs[]> {
  const rows = await sql.all<{ atMs: number; treatsLow: number }>(
    `SELECT at_ms AS atMs, ${TREATS_LOW} AS treatsLow FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms BETWEEN ? AND ? AND carbs_g > 0 AND id IS NOT ?`,
    [span.fromMs, span.toMs, exceptId],
  );
  return rows.map(({ atMs, treatsLow }) => ({ atMs, treatsLow: treatsLow === 1 }));
}

/** Of entries and diary notes, newest first. */
export async function recentTaggedNotes(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ note: string }>(
    `SELECT note, at_ms FROM entries INDEXED BY tagged_by_time WHERE deleted_at IS NULL AND note_tags <> ''
     UNION ALL SELECT note, at_ms FROM diary_notes WHERE deleted_at IS NULL AND note_tags <> ''
     ORDER BY at_ms DESC LIMIT ${RECENT_TAGGED_NOTES}`,
  );
  return rows.map(({ note }) => note);
}
