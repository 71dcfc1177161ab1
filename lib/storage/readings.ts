import type { PeriodSpan } from '../domain/charts/period';
import { type Entry, FUTURE_ALLOWANCE_MS } from '../domain/entry';
import { type PeriodReadings, readingsIn } from '../domain/charts/periodReadings';
import type { ReadingSeries } from '../domain/readings';
import type { StoredSeries } from '../domain/charts/sensor';
import { DAY_MS, type DaySpan } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { IN_SPAN, spanParams } from './span';

const READINGS = 'entries INDEXED BY readings_by_time WHERE glucose_mgdl IS NOT NULL AND NOT is_duplicate';

const SERIES_COLUMNS = { atMs: 'at_ms', offsetMin: 'offset_min', mgdl: 'glucose_mgdl' };

// The index alone answers for a sensor's readings (`is_bare`). Only the others are looked up in the table.
const STORED_COLUMNS = {
  ...SERIES_COLUMNS,
  context: 'iif(is_bare, NULL, context)',
  isImported: `iif(is_bare, 1, 2 * (source <> 'manual' AND coalesce(context, carbs_g, insulin_units) IS NULL))`,
};

/** JSON arrays in one row cross from SQLite many times faster than a row per reading. */
async function readColumns<Series>(
  sql: Sql,
  span: PeriodSpan,
  columns: Record<keyof Series, string>,
): Promise<Series> {
  const names = Object.keys(columns) as (keyof Series & string)[];
  const [row] = await sql.all<Record<string, string>>(
    `SELECT ${names.map((name) => `json_group_array(${name}) AS ${name}`).join()}
     FROM (
       SELECT ${names.map((name) => `${columns[name]} AS ${name}`).join()}
       FROM ${READINGS} AND ${IN_SPAN} ORDER BY at_ms, seq
     )`,
    spanParams(span),
  );
  return Object.fromEntries(names.map((name) => [name, JSON.parse(row![name]!)])) as Series;
}

/** For a trace. Lows, and figures that tell a sensor from a meter, come from `periodReadings`. */
export function readingSeries(sql: Sql, span: PeriodSpan): Promise<ReadingSeries> {
  return readColumns<ReadingSeries>(sql, span, SERIES_COLUMNS);
}

/** The days to read: whole ones, to tell a sensor from a meter, and one more on each side, to see lows whole. */
function daysAround(span: PeriodSpan): DaySpan {
  if ('fromMs' in span) {
    return { firstDay: Math.floor(span.fromMs / DAY_MS) - 1, lastDay: Math.floor(span.toMs / DAY_MS) + 2 };
  }
  return { firstDay: span.firstDay - 1, lastDay: span.lastDay + (span.untilMs === undefined ? 1 : 2) };
}

export async function periodReadings(sql: Sql, span: PeriodSpan): Promise<PeriodReadings> {
  const stored = await readColumns<StoredSeries>(sql, daysAround(span), STORED_COLUMNS);
  return readingsIn(span, stored);
}

export type ReadingEntry = Entry & { glucoseMgdl: number };

/** Newest first, without those that a wrong clock dated ahead of `nowMs`. */
export function newestReadings(sql: Sql, count: number, nowMs = Infinity): Promise<ReadingEntry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM ${READINGS} AND deleted_at IS NULL AND at_ms <= ?
     ORDER BY at_ms DESC, seq DESC LIMIT ?`,
    [Math.min(nowMs + FUTURE_ALLOWANCE_MS, Number.MAX_SAFE_INTEGER), count],
  );
}
