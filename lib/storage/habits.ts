import type { UsualMeal } from '../domain/editor/shortcuts';
import type { InstantSpan } from '../domain/time';
import type { Sql } from './database';

// Habits are read from the newest entries only, so a longer diary costs no more.
const RECENT_ENTRIES = 2000;
const RECENT_TAGGED_NOTES = 300;
const MOST_MEALS = 8;
const SAME_HOUR_MINUTES = 120;

/** Pairs of note and carbs logged at least twice, those usual near this minute of the day first. */
export function usualMeals(sql: Sql, minuteOfDay: number): Promise<UsualMeal[]> {
  return sql.all<UsualMeal>(
    `SELECT note, carbsGrams FROM (
       SELECT note, carbs_g AS carbsGrams, max(at_ms) AS lastMs, count(*) AS times,
         sum(min(apart, 1440 - apart) <= ${SAME_HOUR_MINUTES}) AS timesAtThisHour
       FROM (
         SELECT note, note_folded, carbs_g, at_ms, abs((at_ms / 60000 + offset_min) % 1440 - ?) AS apart
         FROM entries INDEXED BY logged_by_time WHERE deleted_at IS NULL AND is_bare = 0
         ORDER BY at_ms DESC LIMIT ${RECENT_ENTRIES}
       )
       WHERE note <> '' AND carbs_g IS NOT NULL GROUP BY note_folded, carbs_g HAVING times >= 2
     ) ORDER BY timesAtThisHour DESC, times DESC, lastMs DESC LIMIT ${MOST_MEALS}`,
    [minuteOfDay],
  );
}

/** When more than 0 g of carbs were logged, leaving out the entry being edited. */
export async function mealTimes(sql: Sql, span: InstantSpan, exceptId: string | null): Promise<number[]> {
  const rows = await sql.all<{ atMs: number }>(
    `SELECT at_ms AS atMs FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms BETWEEN ? AND ? AND carbs_g > 0 AND id IS NOT ?`,
    [span.fromMs, span.toMs, exceptId],
  );
  return rows.map(({ atMs }) => atMs);
}

/** Newest first. */
export async function recentTaggedNotes(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ note: string }>(
    `SELECT note FROM entries INDEXED BY tagged_by_time WHERE deleted_at IS NULL AND note_tags <> ''
     ORDER BY at_ms DESC LIMIT ${RECENT_TAGGED_NOTES}`,
  );
  return rows.map(({ note }) => note);
}
