import type { CsvCells } from '../domain/csv/lines';
import type { EntryValues } from '../domain/entry';
import type { InsulinKind } from '../domain/medication';
import type { Sql } from './database';

/** Entries inserted from now on have a higher `seq`. It is 0 for an empty diary. */
export async function newestSeq(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM entries');
  return row?.seq ?? 0;
}

// To the second and to six places, because spreadsheets drop what is finer.
const SAME_ENTRY = `deleted_at IS NULL AND at_ms BETWEEN second AND second + 999 AND seq <= ?2
  AND glucose_mgdl IS glucose AND round(carbs_g, 6) IS round(carbs, 6)
  AND round(insulin_units, 6) IS round(units, 6)
  AND (medication_id IS medication OR anyOfKind = (SELECT kind FROM medications WHERE id = medication_id))`;

/**
 * The places in `entries` of those whose time and values the diary held at `upToSeq`. A dose matches one
 * of another medication only where `kindToMatch` gives its kind.
 */
export async function placesAlreadyHeld(
  sql: Sql,
  entries: EntryValues[],
  upToSeq: number,
  kindToMatch: (medicationId: string) => InsulinKind | null,
): Promise<Set<number>> {
  const rows = entries.map(({ atMs, glucoseMgdl, carbsGrams, insulinUnits, medicationId }) => [
    atMs - (atMs % 1000),
    glucoseMgdl,
    carbsGrams,
    insulinUnits,
    medicationId,
    medicationId && kindToMatch(medicationId),
  ]);
  const [row] = await sql.all<{ places: string }>(
    `WITH incoming (place, second, glucose, carbs, units, medication, anyOfKind) AS (
       SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
       FROM json_each(?1)
     )
     SELECT json_group_array(place) AS places FROM incoming WHERE CASE WHEN glucose IS NULL
       THEN EXISTS (SELECT 1 FROM entries INDEXED BY logged_by_time WHERE is_bare = 0 AND ${SAME_ENTRY})
       ELSE EXISTS (
         SELECT 1 FROM entries INDEXED BY readings_by_time WHERE glucose_mgdl IS NOT NULL AND ${SAME_ENTRY}
       )
     END`,
    [JSON.stringify(rows), upToSeq],
  );
  return new Set(JSON.parse(row!.places));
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
