import type { Entry } from '../domain/entry';
import type { ReadingSeries } from '../domain/readings';
import type { Span } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { IN_SPAN, spanParams } from './span';

/** Three JSON arrays in one row cross from SQLite many times faster than a row per reading. */
export async function readingSeries(sql: Sql, span: Span): Promise<ReadingSeries> {
  const [row] = await sql.all<Record<keyof ReadingSeries, string>>(
    `SELECT json_group_array(at_ms) AS atMs, json_group_array(offset_min) AS offsetMin,
       json_group_array(glucose_mgdl) AS mgdl
     FROM (
       SELECT at_ms, offset_min, glucose_mgdl FROM entries INDEXED BY readings_by_time
       WHERE glucose_mgdl IS NOT NULL AND ${IN_SPAN} ORDER BY at_ms, seq
     )`,
    spanParams(span),
  );
  return { atMs: JSON.parse(row!.atMs), offsetMin: JSON.parse(row!.offsetMin), mgdl: JSON.parse(row!.mgdl) };
}

export type ReadingEntry = Entry & { glucoseMgdl: number };

/** Newest first. */
export function newestReadings(sql: Sql, count: number): Promise<ReadingEntry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries INDEXED BY readings_by_time
     WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL ORDER BY at_ms DESC, seq DESC LIMIT ?`,
    [count],
  );
}
