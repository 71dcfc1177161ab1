import type { EntrySource } from '../domain/entry';
import type { Medication } from '../domain/medication';
import { type FormerValue, hasNumbers, type StoredRow } from '../domain/sameEntry';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import { noteCells } from './entries';

// Entries and diary notes with their history, as the rules in domain/sameEntry.ts read and return them.

/** SQLite's JSON keeps 15 digits of a number, and `quote` keeps them all. */
const exact = (column: string): string => `iif(${column} IS NULL, NULL, json(quote(${column})))`;

const SHARED_CELLS = 'id, at_ms, offset_min, created_at, updated_at';
const ENTRY_CELLS = `iif(
  is_bare AND NOT is_duplicate,
  json_array(${SHARED_CELLS}, source, glucose_mgdl, external_id),
  json_array(${SHARED_CELLS}, source, glucose_mgdl, external_id, note, context, ${exact('carbs_g')},
    ${exact('insulin_units')}, medication_id, is_duplicate)
)`;
const NOTE_CELLS = `json_array(${SHARED_CELLS}, iif(instr(id, '.'), 'csv', 'manual'), NULL, NULL, note)`;

/** Takes days as ?1 and ids as ?2. Ids that start with ?3 are left out. */
const ROWS = `
  WITH days (day) AS MATERIALIZED (SELECT value FROM json_each(?1)),
    ids (wanted) AS MATERIALIZED (
      SELECT value FROM json_each(?2) UNION SELECT entry_id FROM days CROSS JOIN former_values ON local_day = day
    ),
    live (id, cells) AS MATERIALIZED (
      ${[
        ['entries', ENTRY_CELLS, 'entries_by_day'],
        ['diary_notes', NOTE_CELLS, 'diary_notes_by_day'],
      ]
        .map(
          ([table, cells, index]) => `
      SELECT id, ${cells} FROM days CROSS JOIN ${table} INDEXED BY ${index}
      WHERE deleted_at IS NULL AND local_day = day AND id NOT GLOB ?3
      UNION ALL
      SELECT id, ${cells} FROM ids CROSS JOIN ${table} ON id = wanted WHERE deleted_at IS NULL AND +local_day NOT IN days`,
        )
        .join(' UNION ALL ')}
    )
  SELECT (SELECT '[' || coalesce(group_concat(cells), '') || ']' FROM live) AS live, (
    SELECT json_group_array(json_array(entry_id, source, at_ms, offset_min, part, ${exact('amount')}, medication_id))
    FROM (SELECT wanted FROM ids UNION ALL SELECT id FROM live WHERE id NOT IN ids)
      CROSS JOIN former_values ON entry_id = wanted
  ) AS former`;

/** Cells that a row lacks are empty. */
function rowOf(cells: never[]): StoredRow {
  return {
    id: cells[0]!,
    atMs: cells[1]!,
    offsetMin: cells[2]!,
    createdAt: cells[3]!,
    updatedAt: cells[4]!,
    source: cells[5]!,
    glucoseMgdl: cells[6] ?? null,
    externalId: cells[7] ?? null,
    note: cells[8] ?? '',
    context: cells[9] ?? null,
    carbsGrams: cells[10] ?? null,
    insulinUnits: cells[11] ?? null,
    medicationId: cells[12] ?? null,
    state: cells[13] ? 'hidden' : 'live',
    former: [],
  };
}

type FormerCells = [string, EntrySource, number, number, FormerValue['part'], number, string];

interface Selection {
  /** Rows that have, or once had, a value on these days. */
  days?: Day[];
  ids?: string[];
  /** Leaves out what this import has added so far. */
  exceptImport?: string;
}

/** A deleted row has the time of one of its former values, the same one in every read. */
export async function readRows(
  sql: Sql,
  { days = [], ids = [], exceptImport }: Selection,
): Promise<StoredRow[]> {
  if (days.length + ids.length === 0) return [];
  const [found] = await sql.all<{ live: string; former: string }>(ROWS, [
    JSON.stringify(days),
    JSON.stringify(ids),
    exceptImport ? `${exceptImport}.*` : '',
  ]);
  const rows = (JSON.parse(found!.live) as never[][]).map(rowOf);
  for (const row of rows) {
    if (row.state !== 'hidden') continue;
    const { atMs, offsetMin, glucoseMgdl } = row;
    row.former = [{ atMs, offsetMin, part: 'reading', amount: glucoseMgdl!, medicationId: null }];
    row.glucoseMgdl = null;
  }

  const former = JSON.parse(found!.former) as FormerCells[];
  const byId = new Map(former.length > 0 ? rows.map((row) => [row.id, row]) : []);
  for (const [id, source, atMs, offsetMin, part, amount, medicationId] of former) {
    if (!byId.has(id)) {
      rows.push({ ...rowOf([id, atMs, offsetMin, 0, 0, source] as never[]), state: 'deleted' });
      byId.set(id, rows.at(-1)!);
    }
    byId.get(id)!.former.push({ atMs, offsetMin, part, amount, medicationId: medicationId || null });
  }
  return rows;
}

/** Few enough that a Save behind them waits a fraction of a second. */
export const ROWS_PER_WRITE = 3000;
/** Bounds what is read from the diary at once, however few rows arrive on those days. */
const DAYS_PER_READ = 30;

/** Splits days, each with its number of rows, into runs that can be compared and stored in one go. */
export function inBatches(days: { day: Day; count: number }[]): Day[][] {
  const batches: Day[][] = [];
  let rows = Infinity;
  for (const { day, count } of days) {
    if ((rows += count) > ROWS_PER_WRITE || batches.at(-1)!.length === DAYS_PER_READ) {
      batches.push([]);
      rows = count;
    }
    batches.at(-1)!.push(day);
  }
  return batches;
}

/** Leaves out those whose name and kind were lost to damage: a dose of one could be any insulin's. */
export function namedInsulins(sql: Sql): Promise<Pick<Medication, 'id' | 'name' | 'kind'>[]> {
  return sql.all('SELECT id, name, kind FROM medications WHERE edited_at >= 0');
}

/** A row on one of these days may be the same as a row on the next, or in another zone. */
export const withNeighbours = (days: Iterable<Day>): Day[] => [
  ...new Set([...new Set(days)].flatMap((day) => [day - 1, day, day + 1])),
];

/** How many entries, diary notes and former values each day has, oldest first. */
export function rowsPerDay(sql: Sql): Promise<{ day: Day; count: number }[]> {
  const perDay = (rows: string): string => `SELECT local_day, count(*) AS count FROM ${rows} GROUP BY 1`;
  return sql.all(
    `SELECT local_day AS day, sum(count) AS count FROM (
       ${perDay('entries WHERE deleted_at IS NULL')} UNION ALL ${perDay('diary_notes WHERE deleted_at IS NULL')}
       UNION ALL ${perDay('former_values')}
     ) GROUP BY 1 ORDER BY 1`,
  );
}

const NOTE_COLUMNS = [...SHARED_CELLS.split(', '), 'note', 'note_folded', 'note_tags'];
const ENTRY_COLUMNS = [
  ...NOTE_COLUMNS,
  ...['source', 'glucose_mgdl', 'external_id', 'context', 'carbs_g', 'insulin_units', 'medication_id'],
];

function cellsOf(row: StoredRow): unknown[] {
  const { id, atMs, offsetMin, createdAt, updatedAt, source, glucoseMgdl, externalId, context } = row;
  const amounts = [row.carbsGrams, row.insulinUnits, row.medicationId];
  return [
    id,
    atMs,
    offsetMin,
    createdAt,
    updatedAt,
    ...noteCells(row.note),
    source,
    glucoseMgdl,
    externalId,
    context,
    ...amounts,
  ];
}

async function upsert(sql: Sql, table: string, columns: string[], rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const cells = columns.map((column, index) => {
    const cell = `cells ->> ${index}`;
    if (column !== 'external_id') return cell;
    return `(SELECT wanted FROM (SELECT ${cell} AS wanted) WHERE NOT EXISTS (SELECT 1 FROM entries WHERE external_id = wanted))`;
  });
  const updated = columns.filter((column) => column !== 'id' && column !== 'external_id');
  await sql.run(
    `WITH incoming (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
     INSERT INTO ${table} (${columns.join()}) SELECT ${cells.join()} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET deleted_at = NULL, ${table === 'entries' ? 'is_duplicate = 0,' : ''}
       ${updated.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows.map(cellsOf))],
  );
}

/** Stores each row and its former values under its id. A row with no values is removed. Nothing is sent to the health store anew. */
export async function saveRows(sql: Sql, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const idsOf = (some: StoredRow[]): string[] => [JSON.stringify(some.map(({ id }) => id))];
  const LISTED = 'IN (SELECT value FROM json_each(?))';
  const rest = rows.filter((row) => !hasNumbers(row));
  await withoutHealthQueue(sql, async () => {
    for (const table of ['entries', 'diary_notes'])
      await sql.run(`DELETE FROM ${table} WHERE id ${LISTED}`, idsOf(rest.filter(({ note }) => note === '')));
    await upsert(sql, 'entries', ENTRY_COLUMNS, rows.filter(hasNumbers));
    await upsert(
      sql,
      'diary_notes',
      NOTE_COLUMNS,
      rest.filter(({ note }) => note !== ''),
    );
  });

  await sql.run(`DELETE FROM former_values WHERE entry_id ${LISTED}`, idsOf(rows));
  const former = rows.flatMap(({ id, source, former }) =>
    former.map((one) => [id, source, one.atMs, one.offsetMin, one.part, one.amount, one.medicationId ?? '']),
  );
  await sql.run(
    `INSERT OR IGNORE INTO former_values
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 FROM json_each(?)`,
    [JSON.stringify(former)],
  );
}

/** A reading that cannot take its new id, because a hidden or a deleted row has it, keeps the old one. */
export async function renameEntries(sql: Sql, ids: [id: string, newId: string][]): Promise<void> {
  await sql.run(
    'UPDATE OR IGNORE entries SET id = value ->> 1 FROM json_each(?) WHERE entries.id = value ->> 0',
    [JSON.stringify(ids)],
  );
}

/** For rows that were sent to the health store when they were logged, if at all. Use it inside a write. */
export async function withoutHealthQueue<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  const wasOn = await sql.run('UPDATE settings SET health_write = 0 WHERE health_write = 1');
  const result = await work();
  if (wasOn) await sql.run('UPDATE settings SET health_write = 1');
  return result;
}
