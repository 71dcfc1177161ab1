import { isSeveralDays, spanBefore } from '../domain/charts/period';
import type { ContextReadings, Review } from '../domain/charts/review';
import { spreadsOf } from '../domain/charts/spread';
import type { Context, Entry } from '../domain/entry';
import type { GlucoseUnit } from '../domain/glucose';
import { glucoseStatistics } from '../domain/statistics';
import type { Day, Span } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { dailyTotals } from './logged';
import { readingSeries } from './readings';
import { IN_SPAN, spanParams } from './span';

async function readingsByContext(sql: Sql, span: Span): Promise<ContextReadings> {
  const rows = await sql.all<{ context: Context; mgdl: string }>(
    `SELECT context, json_group_array(glucose_mgdl) AS mgdl FROM entries INDEXED BY logged_by_time
     WHERE is_bare = 0 AND ${IN_SPAN} AND context IS NOT NULL AND glucose_mgdl IS NOT NULL GROUP BY context`,
    spanParams(span),
  );
  return Object.fromEntries(rows.map(({ context, mgdl }) => [context, JSON.parse(mgdl)]));
}

/** Sensor readings too, a row each, so only for a day. No offset moves an instant by more than a date. */
function everyEntry(sql: Sql, span: Span): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries
     WHERE local_day BETWEEN ?1 / 86400000 - 1 AND ?2 / 86400000 + 1 AND ${IN_SPAN} ORDER BY at_ms, seq`,
    spanParams(span),
  );
}

async function latestDay(sql: Sql): Promise<Day | null> {
  const [row] = await sql.all<{ day: Day | null }>(
    'SELECT max(local_day) AS day FROM entries WHERE deleted_at IS NULL',
  );
  return row!.day;
}

export async function readReview(sql: Sql, span: Span, unit: GlucoseUnit): Promise<Review> {
  // Each series is summed up as it arrives, while SQLite works on the next query.
  const [glucose, previous, byContext, totals, entries, latest] = await Promise.all([
    readingSeries(sql, span).then((series) => ({
      series,
      statistics: glucoseStatistics(series, unit),
      ...spreadsOf(series),
    })),
    readingSeries(sql, spanBefore(span)).then((series) => glucoseStatistics(series, unit)),
    readingsByContext(sql, span),
    dailyTotals(sql, span),
    isSeveralDays(span) ? null : everyEntry(sql, span),
    latestDay(sql),
  ]);
  return { span, ...glucose, previous, byContext, totals, entries, latestDay: latest };
}
