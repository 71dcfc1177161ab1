import type { PeriodDays } from '../domain/charts/period';
import { type DiaryDay, listedDay, type SensorFold } from '../domain/diary/day';
import { type Entry, SENSOR_DAY_READINGS } from '../domain/entry';
import { lowsContinuedOn } from '../domain/lows';
import { seriesWithin } from '../domain/readings';
import type { Day, DaySpan, InstantSpan } from '../domain/time';
import type { Sql } from './database';
import { diaryNotesIn } from './diaryNotes';
import { ENTRY_COLUMNS } from './entries';
import { periodReadings } from './readings';

const IS_LISTED = 'deleted_at IS NULL AND NOT is_duplicate';
export const ENTRIES_BY_DAY = `entries INDEXED BY entries_by_day WHERE ${IS_LISTED}`;

/** An aggregate over one day's entries: true if they have enough plain imported readings to fold into a sensor row. */
export const IS_SENSOR_DAY = `sum(is_bare) > ${SENSOR_DAY_READINGS}`;

/** No two zones' dates are further apart than this. */
export const MOST_DAYS_EAST = 2;

/** `listedDay` in SQL, and the condition that it lies in a span. They take `listedParams` as ?1 to ?5. */
const LISTED_DAY = 'iif(at_ms <= ?5, min(local_day, ?4), local_day)';
const IS_LISTED_IN_SPAN = `local_day BETWEEN ?1 AND ?3 AND ${LISTED_DAY} BETWEEN ?1 AND ?2`;

function datesOf({ firstDay, lastDay }: DaySpan, today?: PeriodDays): DaySpan {
  const includesToday = today && firstDay <= today.lastDay && today.lastDay <= lastDay;
  return { firstDay, lastDay: includesToday ? Math.max(lastDay, today.lastDay + MOST_DAYS_EAST) : lastDay };
}

function listedParams(span: DaySpan, today?: PeriodDays): number[] {
  return [
    span.firstDay,
    span.lastDay,
    datesOf(span, today).lastDay,
    today?.lastDay ?? 0,
    today?.untilMs ?? 0,
  ];
}

interface DayRow extends Omit<DiaryDay, 'entries' | 'notes' | 'sensor'>, InstantSpan {
  /** How many readings fold into the sensor row. `fromMs` and `toMs` are the first and last of them. */
  folded: number;
  /** JSON: the `seq` of each entry that keeps its row. */
  ownRows: string;
}

async function sensorFolds(sql: Sql, rows: DayRow[], today?: PeriodDays): Promise<Map<Day, SensorFold>> {
  if (rows.length === 0) return new Map();
  const span = datesOf({ firstDay: rows[0]!.day, lastDay: rows.at(-1)!.day }, today);
  const { series, lows, continuedLows } = await periodReadings(sql, span);
  const { atMs, offsetMin, mgdl } = series;
  return new Map(
    rows.map((row) => [
      row.day,
      {
        ...seriesWithin({ atMs, offsetMin, mgdl }, row),
        count: row.folded,
        lows: lows.filter(({ start }) => listedDay(start, today) === row.day),
        continuedLows: lowsContinuedOn([...continuedLows, ...lows], row.day),
      },
    ]),
  );
}

/** The days that have entries or diary notes, oldest first, with their sensor readings folded. */
export async function diaryDays(sql: Sql, span: DaySpan, today?: PeriodDays): Promise<DiaryDay[]> {
  const [rows, notes] = await Promise.all([
    sql.all<DayRow>(
      `SELECT ${LISTED_DAY} AS day, iif(count(glucose_mgdl) > 1, avg(glucose_mgdl), NULL) AS meanMgdl,
         sum(carbs_g) AS carbsGrams,
         sum(insulin_units) FILTER (WHERE kind = 'rapid') AS rapidUnits,
         sum(insulin_units) FILTER (WHERE kind = 'basal') AS basalUnits,
         iif(${IS_SENSOR_DAY}, sum(is_bare), 0) AS folded,
         min(at_ms) FILTER (WHERE is_bare) AS fromMs, max(at_ms) FILTER (WHERE is_bare) AS toMs,
         iif(${IS_SENSOR_DAY}, json_group_array(seq) FILTER (WHERE NOT is_bare), json_group_array(seq))
           AS ownRows
       FROM entries INDEXED BY entries_by_day LEFT JOIN medications ON medications.id = medication_id
       WHERE ${IS_LISTED} AND ${IS_LISTED_IN_SPAN} GROUP BY day ORDER BY day`,
      listedParams(span, today),
    ),
    diaryNotesIn(sql, datesOf(span, today)),
  ]);
  const [entries, folds] = await Promise.all([
    sql.all<Entry>(
      `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq IN (SELECT value FROM json_each(?)) ORDER BY at_ms, seq`,
      [JSON.stringify(rows.flatMap(({ ownRows }) => JSON.parse(ownRows)))],
    ),
    sensorFolds(
      sql,
      rows.filter(({ folded }) => folded > 0),
      today,
    ),
  ]);

  const days = new Map<Day, DiaryDay>();
  function dayAt(day: Day): DiaryDay {
    const gaps = { meanMgdl: null, carbsGrams: null, rapidUnits: null, basalUnits: null };
    if (!days.has(day))
      days.set(day, { day, ...gaps, entries: [], notes: [], sensor: folds.get(day) ?? null });
    return days.get(day)!;
  }
  for (const { folded, fromMs, toMs, ownRows, ...totals } of rows) Object.assign(dayAt(totals.day), totals);
  for (const entry of entries) dayAt(listedDay(entry, today)).entries.push(entry);
  for (const note of notes) dayAt(listedDay(note, today)).notes.push(note);
  return [...days.values()]
    .filter(({ day }) => day >= span.firstDay && day <= span.lastDay)
    .sort((a, b) => a.day - b.day);
}

/** The readings that are folded into a day's sensor row, oldest first. */
export function sensorEntries(sql: Sql, day: Day, today?: PeriodDays): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM ${ENTRIES_BY_DAY} AND ${IS_LISTED_IN_SPAN} AND is_bare ORDER BY at_ms, seq`,
    listedParams({ firstDay: day, lastDay: day }, today),
  );
}

/** SQL for the nearest day before or after `day` that has an entry or a diary note, or NULL. */
export function nearestDay(side: 'before' | 'after', day: string): string {
  const [nearest, beyond] = side === 'before' ? ['max', '<'] : ['min', '>'];
  const [inEntries, inNotes] = [ENTRIES_BY_DAY, 'diary_notes WHERE deleted_at IS NULL'].map(
    (rows) => `SELECT ${nearest}(local_day) AS found FROM ${rows} AND local_day ${beyond} ${day}`,
  );
  return `(SELECT ${nearest}(found) FROM (${inEntries} UNION ALL ${inNotes}))`;
}

/** Costs one index look-up for each day, however many entries the day has. */
export async function daysWithEntries(sql: Sql, { firstDay, lastDay }: DaySpan): Promise<Day[]> {
  const rows = await sql.all<{ day: Day }>(
    `WITH RECURSIVE days (day) AS (
       SELECT ${nearestDay('after', '?1 - 1')}
       UNION ALL SELECT ${nearestDay('after', 'day')} FROM days WHERE day < ?2
     )
     SELECT day FROM days WHERE day <= ?2`,
    [firstDay, lastDay],
  );
  return rows.map(({ day }) => day);
}

/** The first and last day with entries in each year that has any, oldest first. */
export function yearsWithEntries(sql: Sql): Promise<DaySpan[]> {
  const newYear = "unixepoch(firstDay * 86400, 'unixepoch', 'start of year', '+1 year') / 86400";
  return sql.all(
    `WITH RECURSIVE years (firstDay) AS (
       SELECT ${nearestDay('after', '-1')}
       UNION ALL SELECT ${nearestDay('after', `${newYear} - 1`)} FROM years WHERE firstDay IS NOT NULL
     )
     SELECT firstDay, ${nearestDay('before', newYear)} AS lastDay FROM years WHERE firstDay IS NOT NULL`,
  );
}
