import type { CsvCells } from '../../domain/csv/ownFormat';
import type { Sql } from '../database';

const ISO_TIME = `strftime('%Y-%m-%dT%H:%M:%S', at_ms / 1000 + offset_min * 60, 'unixepoch')
  || iif(at_ms % 1000, printf('.%03d', at_ms % 1000), '')
  || printf('%s%02d:%02d', iif(offset_min < 0, '-', '+'), abs(offset_min) / 60, abs(offset_min) % 60)`;

const PAGE_ROWS = 4000;

/** Above every entry's `seq`, so that both tables' rows have places in one order. */
const NOTE_PLACE = 2 ** 40;

export type CsvKey = [day: number, atMs: number, place: number];
export type CsvPage = { rows: CsvCells[]; last: CsvKey | null };

/** The next entries and diary notes as rows of the CSV file, oldest first. `last` is null at the end. */
export async function csvRowsAfter(sql: Sql, after: CsvKey): Promise<CsvPage> {
  const [page] = await sql.all<{ rows: string; last: string | null }>(
    `WITH page AS MATERIALIZED (
       SELECT local_day, at_ms, seq AS place, json_array(
         ${ISO_TIME}, glucose_mgdl, context, carbs_g, insulin_units, name, kind, note
       ) AS cells
       FROM entries INDEXED BY entries_by_day LEFT JOIN medications ON medications.id = medication_id
       WHERE deleted_at IS NULL AND NOT is_duplicate AND (local_day, at_ms, seq) > (?1, ?2, ?3)
       UNION ALL
       SELECT local_day, at_ms, seq + ${NOTE_PLACE}, json_array(${ISO_TIME}, NULL, 'note', NULL, NULL, NULL, NULL, note)
       FROM diary_notes WHERE deleted_at IS NULL AND (local_day, at_ms, seq) > (?1, ?2, ?3 - ${NOTE_PLACE})
       ORDER BY 1, 2, 3 LIMIT ${PAGE_ROWS}
     )
     SELECT (SELECT '[' || coalesce(group_concat(cells), '') || ']' FROM page) AS rows,
       (SELECT json_array(local_day, at_ms, place) FROM page LIMIT 1 OFFSET ${PAGE_ROWS - 1}) AS last`,
    after,
  );
  return { rows: JSON.parse(page!.rows), last: JSON.parse(page!.last ?? 'null') };
}
