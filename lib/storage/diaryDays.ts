import type { DiaryDay } from '../domain/diary/day';
import { type Entry, SENSOR_DAY_READINGS } from '../domain/entry';
import { type Day, dayOf, type DaySpan } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { dailyTotals } from './logged';

export const ENTRIES_BY_DAY = 'entries INDEXED BY entries_by_day WHERE deleted_at IS NULL';

/** The folding rule, as an aggregate over one day's entries. */
export const IS_SENSOR_DAY = `sum(is_bare) > ${SENSOR_DAY_READINGS}`;

interface DayRow {
  day: Day;
  meanMgdl: number | null;
  /** JSON: a `ReadingSeries`, and the `seq` of each entry that keeps its row. */
  sensor: string | null;
  ownRows: string;
}

const bareColumn = (column: string): string => `json_group_array(${column}) FILTER (WHERE is_bare)`;

/** The days that have entries, oldest first, with their sensor readings folded. */
export async function diaryDays(sql: Sql, span: DaySpan): Promise<DiaryDay[]> {
  const [rows, totals] = await Promise.all([
    sql.all<DayRow>(
      `SELECT local_day AS day, avg(glucose_mgdl) AS meanMgdl,
         iif(${IS_SENSOR_DAY}, json_object('atMs', ${bareColumn('at_ms')},
           'offsetMin', ${bareColumn('offset_min')}, 'mgdl', ${bareColumn('glucose_mgdl')}), NULL) AS sensor,
         iif(${IS_SENSOR_DAY}, json_group_array(seq) FILTER (WHERE NOT is_bare), json_group_array(seq))
           AS ownRows
       FROM ${ENTRIES_BY_DAY} AND local_day BETWEEN ? AND ? GROUP BY local_day ORDER BY local_day`,
      [span.firstDay, span.lastDay],
    ),
    dailyTotals(sql, span),
  ]);
  const entries = await sql.all<Entry>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq IN (SELECT value FROM json_each(?)) ORDER BY at_ms, seq`,
    [JSON.stringify(rows.flatMap(({ ownRows }) => JSON.parse(ownRows)))],
  );

  const days = new Map<Day, DiaryDay>();
  for (const { day, meanMgdl, sensor } of rows) {
    const gaps = { carbsGrams: null, rapidUnits: null, basalUnits: null };
    days.set(day, {
      day,
      meanMgdl,
      ...gaps,
      entries: [],
      sensor: sensor === null ? null : JSON.parse(sensor),
    });
  }
  for (const total of totals) Object.assign(days.get(total.day)!, total);
  for (const entry of entries) days.get(dayOf(entry))!.entries.push(entry);
  return [...days.values()];
}

/** What a day's sensor row holds, oldest first. */
export function sensorEntries(sql: Sql, day: Day): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM ${ENTRIES_BY_DAY} AND local_day = ? AND is_bare ORDER BY at_ms, seq`,
    [day],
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

/** Each day costs one look into the index, however full it is. */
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
