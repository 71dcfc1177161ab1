import type { Stretch } from '../domain/diary/items';
import { type Reach, STEP_ROWS } from '../domain/diary/reach';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import { diaryDays, ENTRIES_BY_DAY, IS_SENSOR_DAY, sensorEntries } from './diaryDays';

const BEYOND_EVERY_DAY = 10_000_000;

interface Walk {
  /** The last day that was taken in, or the start if there was none. */
  day: Day;
  rows: number;
  hasMore: number;
}

/** Steps from one day with entries to the next, leaving out `start`, until those passed fill `rows`. */
async function walk(sql: Sql, towards: 'older' | 'newer', start: Day, rows: number): Promise<Walk> {
  const [nearest, beyond] = towards === 'older' ? ['max', '<'] : ['min', '>'];
  const dayAfter = (day: string): string =>
    `(SELECT ${nearest}(local_day) FROM ${ENTRIES_BY_DAY} AND local_day ${beyond} ${day})`;
  const [last] = await sql.all<Walk>(
    `WITH RECURSIVE walk (day, filled, next) AS (
       SELECT ?1, 0, ${dayAfter('?1')}
       UNION ALL
       SELECT next, filled + (
         SELECT 1 + count(*) - iif(${IS_SENSOR_DAY}, sum(is_bare) - 1, 0)
         FROM ${ENTRIES_BY_DAY} AND local_day = next
       ), ${dayAfter('next')}
       FROM walk WHERE filled < ?2 AND next IS NOT NULL
     )
     SELECT day, max(filled) AS "rows", next IS NOT NULL AS hasMore FROM walk`,
    [start, rows],
  );
  return last!;
}

/** Costs what its own days hold, wherever they lie in however long a diary. */
export async function readStretch(sql: Sql, { topDay, rows }: Reach, openDays: Day[]): Promise<Stretch> {
  const lastDay = topDay ?? BEYOND_EVERY_DAY;
  const [older, newer] = await Promise.all([
    walk(sql, 'older', lastDay + 1, rows),
    topDay === null ? null : walk(sql, 'newer', topDay, STEP_ROWS),
  ]);
  const days = await diaryDays(sql, { firstDay: older.day, lastDay });
  const open = days.filter(({ day, sensor }) => sensor && openDays.includes(day));
  return {
    topDay,
    days,
    hasOlder: older.hasMore === 1,
    above: newer && { topDay: newer.hasMore ? newer.day : null, rows: newer.rows },
    opened: await Promise.all(open.map(async ({ day }) => ({ day, entries: await sensorEntries(sql, day) }))),
  };
}
