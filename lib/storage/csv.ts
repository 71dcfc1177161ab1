import type { HeldValues } from '../domain/csv/duplicates';
import type { CsvCells } from '../domain/csv/lines';
import type { Sql } from './database';

/** Entries inserted from now on have a higher `seq`. It is 0 for an empty diary. */
export async function newestSeq(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM entries');
  return row?.seq ?? 0;
}

const heldIn = (atMs: string): string =>
  `deleted_at IS NULL AND ${atMs} BETWEEN value * 60000 AND value * 60000 + 59999 AND seq <= ?2`;

/**
 * What the diary held at `upToSeq` in these minutes, before edits too. Between them, the two indexes cover
 * every entry. An insulin that has been deleted since the edit is left out.
 */
export async function valuesHeldIn(sql: Sql, minutes: number[], upToSeq: number): Promise<HeldValues[]> {
  const values = 'at_ms, glucose_mgdl, carbs_g, insulin_units, medication_id';
  const [row] = await sql.all<{ held: string }>(
    `SELECT json_group_array(json_array(${values}, id, context, note)) AS held FROM (
       SELECT ${values}, entries.id, context, note FROM json_each(?1) CROSS JOIN entries INDEXED BY readings_by_time
       WHERE glucose_mgdl IS NOT NULL AND ${heldIn('at_ms')}
       UNION ALL
       SELECT ${values}, entries.id, context, note FROM json_each(?1) CROSS JOIN entries INDEXED BY logged_by_time
       WHERE glucose_mgdl IS NULL AND is_bare = 0 AND ${heldIn('at_ms')}
       UNION ALL
       SELECT was.at_ms, was.glucose_mgdl, was.carbs_g, was.insulin_units,
         (SELECT id FROM medications WHERE medications.id = was.medication_id), entries.id, context, note
       FROM json_each(?1) CROSS JOIN earlier_values AS was CROSS JOIN entries ON seq = entry_seq
       WHERE ${heldIn('was.at_ms')}
     )`,
    [JSON.stringify(minutes), upToSeq],
  );
  return JSON.parse(row!.held);
}

const ISO_TIME = `strftime('%Y-%m-%dT%H:%M:%S', at_ms / 1000 + offset_min * 60, 'unixepoch')
  || iif(at_ms % 1000, printf('.%03d', at_ms % 1000), '')
  || printf('%s%02d:%02d', iif(offset_min < 0, '-', '+'), abs(offset_min) / 60, abs(offset_min) % 60)`;

const PAGE_ROWS = 4000;

/** Every entry as a row of the CSV file, oldest first, a page at a time. */
export async function forEachCsvPage(sql: Sql, take: (rows: CsvCells[]) => Promise<void>): Promise<void> {
  let after = [0, 0, 0];
  for (;;) {
    const [page] = await sql.all<{ rows: string; last: string | null }>(
      `WITH page AS MATERIALIZED (
         SELECT local_day, at_ms, seq, json_array(
           ${ISO_TIME}, glucose_mgdl, context, carbs_g, insulin_units, name, kind, note
         ) AS cells
         FROM entries INDEXED BY entries_by_day LEFT JOIN medications ON medications.id = medication_id
         WHERE deleted_at IS NULL AND (local_day, at_ms, seq) > (?, ?, ?)
         ORDER BY local_day, at_ms, seq LIMIT ${PAGE_ROWS}
       )
       SELECT (SELECT '[' || coalesce(group_concat(cells), '') || ']' FROM page) AS rows,
         (SELECT json_array(local_day, at_ms, seq) FROM page LIMIT 1 OFFSET ${PAGE_ROWS - 1}) AS last`,
      after,
    );
    await take(JSON.parse(page!.rows));
    if (page!.last === null) return;
    after = JSON.parse(page!.last);
  }
}

export async function entryCount(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    'SELECT count(*) AS count FROM entries INDEXED BY entries_by_day WHERE deleted_at IS NULL',
  );
  return row!.count;
}
