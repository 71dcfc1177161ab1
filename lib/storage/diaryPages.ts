import type { PeriodDays } from '../domain/charts/period';
import type { DiaryPage } from '../domain/diary/items';
import { type PageRequest, STEP_ROWS } from '../domain/diary/paging';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import {
  diaryDays,
  ENTRIES_BY_DAY,
  IS_SENSOR_DAY,
  MOST_DAYS_EAST,
  nearestDay,
  sensorEntries,
} from './diaryDays';

const BEYOND_EVERY_DAY = 10_000_000;

interface Walk {
  /** The last day that was included, or the start if there was none. */
  day: Day;
  rows: number;
  hasMore: number;
}

/** Goes through the days before or after `start` that have something logged, until they fill `rows` list rows. */
async function walk(sql: Sql, side: 'before' | 'after', start: Day, rows: number): Promise<Walk> {
  const [last] = await sql.all<Walk>(
    `WITH RECURSIVE walk (day, filled, next) AS (
       SELECT ?1, 0, ${nearestDay(side, '?1')}
       UNION ALL
       SELECT next, filled + (
         SELECT 1 + count(*) - iif(${IS_SENSOR_DAY}, sum(is_bare) - 1, 0)
         FROM ${ENTRIES_BY_DAY} AND local_day = next
       ) + (SELECT count(*) FROM diary_notes WHERE deleted_at IS NULL AND local_day = next), ${nearestDay(side, 'next')}
       FROM walk WHERE filled < ?2 AND next IS NOT NULL
     )
     SELECT day, max(filled) AS "rows", next IS NOT NULL AS hasMore FROM walk`,
    [start, rows],
  );
  return last!;
}

/** The cost depends only on the page's own days, not on the diary's length. */
export async function readDiaryPage(
  sql: Sql,
  { topDay, rows }: PageRequest,
  openDays: Day[],
  today: PeriodDays,
): Promise<DiaryPage> {
  const lastDay = topDay ?? BEYOND_EVERY_DAY;
  const [older, newer] = await Promise.all([
    walk(sql, 'before', lastDay + 1, rows),
    topDay === null ? null : walk(sql, 'after', topDay, STEP_ROWS),
  ]);
  // Tomorrow's entries may be listed under today, so a page never ends between the two.
  const isTomorrow = older.day > today.lastDay && older.day <= today.lastDay + MOST_DAYS_EAST;
  const days = await diaryDays(sql, { firstDay: isTomorrow ? today.lastDay : older.day, lastDay }, today);
  const open = days.filter(({ day, sensor }) => sensor && openDays.includes(day));
  return {
    topDay,
    days,
    hasOlder: older.hasMore === 1,
    above: newer && { topDay: newer.hasMore ? newer.day : null, rows: newer.rows },
    opened: await Promise.all(
      open.map(async ({ day }) => ({ day, entries: await sensorEntries(sql, day, today) })),
    ),
  };
}
