import { type ContextHistory, HABIT, type LoggedContext, TREATS_LOW_MS } from '../domain/editor/context';
import type { UsualMeal } from '../domain/editor/usualMeals';
import { RANGE_LIMITS_MGDL } from '../domain/glucose';
import { lineKey } from '../domain/note';
import { DAY_MS, HOUR_MS, minuteOfDay, type Moment } from '../domain/time';
import type { Sql } from './database';

// Habits are read from the newest rows only, so a longer diary costs no more.
const RECENT_ENTRIES = 2000;
const RECENT_NOTES = 300;
const MOST_CHIPS = 6;
const SAME_HOUR_MINUTES = 120;

/**
 * Whether the carbs in a row of `entries` treat a low: they came with one or soon after one, and not with a
 * before-meal reading that shows it to be over.
 */
export const TREATS_LOW = `(
  (entries.context IS NOT 'beforeMeal' OR coalesce(entries.glucose_mgdl, 0) < ${RANGE_LIMITS_MGDL.low})
  AND EXISTS (
    SELECT 1 FROM entries AS low INDEXED BY lows_by_time
    WHERE low.deleted_at IS NULL AND low.glucose_mgdl < ${RANGE_LIMITS_MGDL.low}
      AND low.at_ms BETWEEN entries.at_ms - ${TREATS_LOW_MS} AND entries.at_ms
  )
)`;

/** Every entry but the sensor's readings, from an index that has the columns that habits need. */
const LOGGED = 'entries INDEXED BY logged_for_search WHERE deleted_at IS NULL AND is_bare = 0';

/** How far a row's time of day is from the minute of the day in ?1, across midnight too. */
const MINUTES_APART = '720 - abs(abs((at_ms / 60000 + offset_min) % 1440 - ?1) - 720)';
const MOST_AT_THIS_HOUR = `sum(${MINUTES_APART} <= ${SAME_HOUR_MINUTES}) DESC,`;

const firstLineOf = (text: string): string =>
  `trim(substr(${text}, 1, instr(${text} || char(10), char(10)) - 1), char(32, 9, 13))`;
const laterLinesOf = (text: string): string => `substr(${text}, instr(${text} || char(10), char(10)) + 1)`;
const hasWordStarting = (folded: string): string => `instr(' ' || ${folded}, ' ' || ?1) > 0`;

/** Pairs of carbs and a note's first line. With `max`, SQLite takes `seq` from the newest, whose spelling is shown. */
function mealsQuery(condition: string, leastTimes: number, firstOrder = ''): string {
  return `SELECT (SELECT ${firstLineOf('note')} FROM entries WHERE seq = recent.seq) AS note,
      carbs_g AS carbsGrams, max(at_ms) AS lastMs
    FROM (
      SELECT seq, note_folded, carbs_g, at_ms, offset_min, iif(carbs_g IS NULL, 0, ${condition}) AS fits
      FROM ${LOGGED} ORDER BY at_ms DESC LIMIT ${RECENT_ENTRIES}
    ) AS recent
    WHERE fits GROUP BY ${firstLineOf('note_folded')}, carbs_g
    -- A tablet logged beside carbs is no meal: its chip would log the tablet and silence its reminder.
    HAVING count(*) >= ${leastTimes} AND note NOT IN (SELECT note FROM reminders WHERE type = 'note')
    ORDER BY ${firstOrder} count(*) DESC, lastMs DESC LIMIT ${MOST_CHIPS}`;
}

/** Meals logged at least twice, with those usual near this minute of the day first. */
export function usualMeals(sql: Sql, minute: number): Promise<UsualMeal[]> {
  return sql.all(mealsQuery("note_folded <> ''", 2, MOST_AT_THIS_HOUR), [minute]);
}

/** What was logged with earlier lows, even once and with no note. */
export function lowTreatments(sql: Sql): Promise<UsualMeal[]> {
  return sql.all(mealsQuery(`carbs_g > 0 AND ${TREATS_LOW}`, 1));
}

/** Meals whose name has a word that starts with this text. */
export function mealsNamed(sql: Sql, text: string): Promise<UsualMeal[]> {
  return sql.all(mealsQuery(hasWordStarting(firstLineOf('note_folded')), 1), [lineKey(text)]);
}

/** Lines of diary notes and of entries' notes, logged at least twice. The first line beside carbs names a meal. */
async function repeatedLines(
  sql: Sql,
  { rows, condition = '1', firstOrder = '' }: { rows: number; condition?: string; firstOrder?: string },
  param: string | number,
): Promise<string[]> {
  const columns = 'note, note_folded, at_ms, offset_min';
  const lines = await sql.all<{ line: string }>(
    `WITH RECURSIVE note_lines (text, folded, at_ms, offset_min, isMeal) AS (
       SELECT * FROM (
         SELECT ${columns}, 0 FROM diary_notes WHERE deleted_at IS NULL ORDER BY at_ms DESC LIMIT ${rows}
       )
       UNION ALL SELECT ${columns}, carbs_g IS NOT NULL FROM (
         SELECT seq, note_folded <> '' AS hasNote FROM ${LOGGED} ORDER BY at_ms DESC LIMIT ${rows}
       ) CROSS JOIN entries USING (seq) WHERE hasNote
       UNION ALL SELECT ${laterLinesOf('text')}, ${laterLinesOf('folded')}, at_ms, offset_min, 0
       FROM note_lines WHERE instr(text, char(10))
     )
     SELECT ${firstLineOf('text')} AS line, ${firstLineOf('folded')} AS lineKey, max(at_ms) AS lastMs
     FROM note_lines WHERE NOT isMeal AND lineKey <> '' AND ${condition}
     GROUP BY lineKey HAVING count(*) >= 2
     ORDER BY ${firstOrder} count(*) DESC, lastMs DESC LIMIT ${MOST_CHIPS}`,
    [param],
  );
  return lines.map(({ line }) => line);
}

/** Those usual near this minute of the day come first. */
export function usualNotes(sql: Sql, minute: number): Promise<string[]> {
  return repeatedLines(sql, { rows: RECENT_NOTES, firstOrder: MOST_AT_THIS_HOUR }, minute);
}

/** Usual notes with a word that starts with this text, from further back than `usualNotes` looks. */
export function notesNamed(sql: Sql, text: string): Promise<string[]> {
  return repeatedLines(sql, { rows: RECENT_ENTRIES, condition: hasWordStarting('lineKey') }, lineKey(text));
}

/** All that the suggested context depends on, for any time within half an hour of `around`. */
export async function contextHistory(
  sql: Sql,
  around: Moment,
  editedId: string | null,
): Promise<ContextHistory> {
  const rows = await sql.all<LoggedContext & { isReading: number; isFood: number; treatsLow: number }>(
    `SELECT at_ms AS atMs, offset_min AS offsetMin, context,
       glucose_mgdl IS NOT NULL AND context IS NOT NULL
         AND (at_ms >= ?3 OR ${MINUTES_APART} <= ${HABIT.minutes + 30}) AS isReading,
       carbs_g > 0 AND at_ms >= ?3 AS isFood, iif(carbs_g > 0, ${TREATS_LOW}, 0) AS treatsLow
     FROM ${LOGGED} AND at_ms BETWEEN ?2 AND ?4 AND (isReading OR isFood) AND id IS NOT ?5
     ORDER BY at_ms, seq`,
    [
      minuteOfDay(around),
      around.atMs - (HABIT.days + 2) * DAY_MS,
      around.atMs - DAY_MS - HOUR_MS,
      around.atMs + HOUR_MS,
      editedId,
    ],
  );
  return {
    carbs: rows.flatMap(({ isFood, atMs, treatsLow }) =>
      isFood ? { atMs, treatsLow: treatsLow === 1 } : [],
    ),
    readings: rows.filter(({ isReading }) => isReading),
  };
}

export interface Habits {
  meals: UsualMeal[];
  notes: string[];
  history: ContextHistory;
}

/** What the editor shows as it opens. */
export async function readHabits(sql: Sql, around: Moment, editedId: string | null): Promise<Habits> {
  const minute = minuteOfDay(around);
  const [meals, notes, history] = await Promise.all([
    usualMeals(sql, minute),
    usualNotes(sql, minute),
    contextHistory(sql, around, editedId),
  ]);
  return { meals, notes, history };
}

/** Notes with tags among the newest entries and diary notes, newest first. */
export async function recentTaggedNotes(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ note: string }>(
    `SELECT note, at_ms FROM entries INDEXED BY tagged_by_time WHERE deleted_at IS NULL AND note_tags <> ''
     UNION ALL SELECT note, at_ms FROM (
       SELECT note, note_tags, at_ms FROM diary_notes WHERE deleted_at IS NULL
       ORDER BY at_ms DESC LIMIT ${RECENT_ENTRIES}
     ) WHERE note_tags <> ''
     ORDER BY at_ms DESC LIMIT ${RECENT_NOTES}`,
  );
  return rows.map(({ note }) => note);
}
