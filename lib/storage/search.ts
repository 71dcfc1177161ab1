import type { DiaryNote } from '../domain/diaryNote';
import { type Entry, SENSOR_DAY_READINGS } from '../domain/entry';
import { type GlucoseUnit, RANGE_LIMITS_MGDL, rangeOf } from '../domain/glucose';
import type { Medication } from '../domain/medication';
import { type ReadingSeries, seriesWithin } from '../domain/readings';
import { mealSpan } from '../domain/review/mealOutcomes';
import { AFTER_MEAL_MS, type Meal, mealsOf } from '../domain/review/meals';
import {
  allTerms,
  asksForLogged,
  asksForValues,
  type Found,
  isMeal,
  isTag,
  joinsMealDoses,
  MEAL_DOSE_MS,
  medicationsNamed,
  MOST_COUNTED,
  type Search,
} from '../domain/search/search';
import { ALL_TIME, type Day, HOUR_MS } from '../domain/time';
import type { SqlValue } from '../platform/sqlConnection';
import type { Sql } from './database';
import { ENTRIES_BY_DAY, nearestDay } from './diaryDays';
import { NOTE_COLUMNS } from './diaryNotes';
import { ENTRY_COLUMNS } from './entries';
import { loggedEntries } from './logged';
import { readingSeries } from './readings';
import { IN_SPAN, spanParams } from './span';

export interface SearchScope {
  medications: Medication[];
  /** 181 mg/dL is high, but shown as 10.0 mmol/L it is in range. */
  unit: GlucoseUnit;
  /** How many of the results to fetch. */
  limit: number;
}

/** Adds a parameter to a query, and gives its placeholder. */
type Bind = (value: SqlValue) => string;

function startQuery({ span }: Search): [SqlValue[], Bind] {
  const params: SqlValue[] = spanParams(span ?? ALL_TIME);
  return [params, (value) => `?${params.push(value)}`];
}

// `instr` has no wildcards, so % and _ are plain text.
function noteHas(term: string, bind: Bind): string {
  return isTag(term) ? `instr(note_tags, ${bind(` ${term} `)})` : `instr(note_folded, ${bind(term)})`;
}

/** An SQL condition on the alias `dose`: a rapid dose near that instant, in an entry with no carbs of its own. */
function isDoseNear(mealMs: string): string {
  return `dose.medication_id IN (SELECT id FROM medications WHERE kind = 'rapid') AND dose.carbs_g IS NULL
    AND dose.deleted_at IS NULL AND dose.at_ms BETWEEN ${mealMs} - ${MEAL_DOSE_MS} AND ${mealMs} + ${MEAL_DOSE_MS}`;
}

const HAS_DOSE_NEAR = `EXISTS (
  SELECT 1 FROM entries AS dose INDEXED BY doses_by_medication WHERE ${isDoseNear('entries.at_ms')}
)`;

/** A period by itself finds the Diary's rows: all but the readings that fold into a sensor row. */
const ROWS_IN_SPAN = `
  WITH RECURSIVE days (day) AS (
    SELECT ${nearestDay('after', '?3 - 1')} UNION ALL SELECT ${nearestDay('after', 'day')} FROM days WHERE day < ?4
  ), unfolded (day) AS MATERIALIZED (
    SELECT day FROM days WHERE NOT EXISTS (
      SELECT 1 FROM ${ENTRIES_BY_DAY} AND local_day = day AND is_bare LIMIT 1 OFFSET ${SENSOR_DAY_READINGS}
    )
  )
  SELECT seq, at_ms, offset_min, carbs_g, context FROM entries INDEXED BY logged_for_search WHERE is_bare = 0 AND ${IN_SPAN}
  UNION ALL
  SELECT seq, at_ms, offset_min, NULL, NULL FROM unfolded CROSS JOIN ${ENTRIES_BY_DAY}
    AND local_day = day AND is_bare AND ${IN_SPAN}`;

function matchingEntries(search: Search, { medications, unit }: SearchScope, bind: Bind): string {
  const { level, context, hasCarbs, hasInsulin, hasNote } = search;
  const isLogged = asksForLogged(search);
  if (!isLogged && level === null) return ROWS_IN_SPAN;

  const { low, high } = RANGE_LIMITS_MGDL;
  function hasTerm(term: string): string {
    const ids = medicationsNamed(medications, term).map(({ id }) => bind(id));
    return `(${noteHas(term, bind)} OR medication_id IN (${ids.join()}))`;
  }
  const conditions = [
    IN_SPAN,
    // Only a reading with nothing else logged can be a duplicate.
    isLogged ? 'is_bare = 0' : 'NOT is_duplicate',
    level === 'lows' && `glucose_mgdl < ${low}`,
    level === 'highs' && `glucose_mgdl > ${high}`,
    level === 'highs' && rangeOf(high + 1, unit) === 'inRange' && `glucose_mgdl > ${high + 1}`,
    context !== null && `context = ${bind(context)}`,
    hasCarbs && 'carbs_g IS NOT NULL',
    hasNote && "note_folded <> ''",
    ...allTerms(search).map(hasTerm),
    hasInsulin &&
      `(medication_id IS NOT NULL ${joinsMealDoses(search) ? `OR carbs_g > 0 AND ${HAS_DOSE_NEAR}` : ''})`,
  ];
  return `SELECT seq, at_ms, offset_min, carbs_g, context FROM entries INDEXED BY ${isLogged ? 'logged_for_search' : `${level}_by_time`}
    WHERE ${conditions.filter(Boolean).join(' AND ')}`;
}

type EntryRow = Entry & { count: number; firstDay: Day | null; lastDay: Day | null };

function entryRows(sql: Sql, search: Search, scope: SearchScope): Promise<EntryRow[]> {
  const [params, bind] = startQuery(search);
  const mealMs = "iif(carbs_g > 0 OR context = 'afterMeal', at_ms + offset_min * 60000, NULL)";
  // An entry just after midnight may belong to a meal of the evening before.
  const mealDays = `(min(${mealMs}) - ${AFTER_MEAL_MS}) / 86400000 AS firstDay, max(${mealMs}) / 86400000 AS lastDay`;
  return sql.all(
    `WITH found AS MATERIALIZED (
       ${matchingEntries(search, scope, bind)}
       ORDER BY at_ms DESC, seq DESC LIMIT ${bind(Math.max(scope.limit, MOST_COUNTED) + 1)}
     ), whole AS (SELECT count(*) AS count, ${mealDays} FROM found)
     SELECT ${ENTRY_COLUMNS}, whole.* FROM whole CROSS JOIN entries
     WHERE seq IN (SELECT seq FROM found LIMIT ${bind(scope.limit)}) ORDER BY at_ms DESC, seq DESC`,
    params,
  );
}

async function noteRows(sql: Sql, search: Search, limit: number): Promise<(DiaryNote & { count: number })[]> {
  if (asksForValues(search)) return [];
  const [params, bind] = startQuery(search);
  const conditions = [IN_SPAN, ...allTerms(search).map((term) => noteHas(term, bind))];
  return sql.all(
    `SELECT ${NOTE_COLUMNS}, count(*) OVER () AS count FROM diary_notes WHERE ${conditions.join(' AND ')}
     ORDER BY at_ms DESC, seq DESC LIMIT ${bind(limit)}`,
    params,
  );
}

function dosesNear(sql: Sql, meals: Entry[]): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq IN (
       SELECT dose.seq FROM json_each(?) AS meal CROSS JOIN entries AS dose INDEXED BY doses_by_medication
       WHERE ${isDoseNear('meal.value')}
     ) ORDER BY at_ms, seq`,
    [JSON.stringify(meals.map(({ atMs }) => atMs))],
  );
}

/** Entries and diary notes. The search must not be blank. */
export async function findEntries(sql: Sql, search: Search, scope: SearchScope): Promise<Found> {
  const [rows, notes] = await Promise.all([
    entryRows(sql, search, scope),
    noteRows(sql, search, scope.limit),
  ]);
  const { count = 0, firstDay = null, lastDay = null } = rows[0] ?? {};
  const entries = [
    ...rows.map(({ count, firstDay, lastDay, ...entry }) => entry),
    ...notes.map(({ count, ...note }) => note),
  ]
    .sort((a, b) => b.atMs - a.atMs)
    .slice(0, scope.limit);
  return {
    search,
    entries,
    count,
    noteCount: notes[0]?.count ?? 0,
    mealDays: firstDay === null || lastDay === null ? null : { firstDay, lastDay },
    mealDoses: joinsMealDoses(search) ? await dosesNear(sql, entries.filter(isMeal)) : [],
  };
}

/** Earlier carbs decide where a meal starts, through a chain of snacks at most this long. */
const EARLIER_CARBS_MS = 6 * HOUR_MS;

export interface FoundMeal {
  meal: Meal;
  series: ReadingSeries;
}

/** The meal that an entry with carbs belongs to, as Meals has it. Null if the entry has been deleted. */
export async function readMealOf(sql: Sql, { id, atMs }: Entry): Promise<FoundMeal | null> {
  const span = { fromMs: atMs - EARLIER_CARBS_MS, toMs: atMs + AFTER_MEAL_MS };
  const [entries, readings] = await Promise.all([loggedEntries(sql, span), readingSeries(sql, span)]);
  const meal = mealsOf(entries, readings).find(({ entryIds }) => entryIds.includes(id));
  return meal ? { meal, series: seriesWithin(readings, mealSpan(meal)) } : null;
}
