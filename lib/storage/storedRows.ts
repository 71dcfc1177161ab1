import type { EntrySource } from '../domain/entry';
import type { Medication } from '../domain/medication';
import { type FormerValue, hasNumbers, isBare, isEmpty, type StoredRow } from '../domain/sameEntry';
import type { Day } from '../domain/time';
import type { Sql } from './database';
import { noteCells } from './entries';

// Entries and diary notes with their history, as the rules in domain/sameEntry read and return them.

/** SQLite's JSON keeps 15 digits of a number, and `quote` keeps them all. */
export const exactJson = (column: string): string => `iif(${column} IS NULL, NULL, json(quote(${column})))`;

const SHARED_CELLS = 'row.id, at_ms, offset_min, created_at, updated_at';
const ENTRY_CELLS = `iif(
  is_bare AND NOT is_duplicate,
  json_array(${SHARED_CELLS}, source, glucose_mgdl, external_id),
  json_array(${SHARED_CELLS}, source, glucose_mgdl, external_id, note, context, ${exactJson('carbs_g')},
    ${exactJson('insulin_units')}, medication_id, is_duplicate)
)`;
const NOTE_CELLS = `json_array(${SHARED_CELLS}, iif(instr(row.id, '.'), 'csv', 'manual'), NULL, NULL, note)`;

const liveRows = (condition: string, entryCells = ENTRY_CELLS): string => `
  SELECT '[' || coalesce(group_concat(cells), '') || ']' AS found FROM (
    SELECT ${entryCells} AS cells FROM json_each(?1) AS wanted CROSS JOIN entries AS row
    WHERE deleted_at IS NULL AND ${condition}
    UNION ALL
    SELECT ${NOTE_CELLS} FROM json_each(?1) AS wanted CROSS JOIN diary_notes AS row
    WHERE deleted_at IS NULL AND ${condition}
  )`;

const ROWS_ON_DAYS = liveRows('local_day = value AND row.id NOT GLOB (?2 ->> 0)');
const ROWS_BY_ID = liveRows('row.id = value');

/** Of the ids ?1, and of every id that has one on the days ?2. */
const FORMER_VALUES = `
  SELECT json_group_array(json_array(entry_id, source, at_ms, offset_min, part, ${exactJson('amount')}, medication_id))
    AS found
  FROM former_values WHERE EXISTS (SELECT 1 FROM former_values) AND entry_id IN (
    SELECT value FROM json_each(?1) UNION ALL SELECT entry_id FROM json_each(?2) CROSS JOIN former_values ON local_day = value
  )`;

async function readJson(sql: Sql, query: string, ...params: unknown[]): Promise<string> {
  const texts = params.map((param) => JSON.stringify(param));
  return (await sql.all<{ found: string }>(query, texts))[0]!.found;
}

/** Cells that a row lacks are empty. */
function rowOf(cells: never[]): StoredRow {
  const row: StoredRow = {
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
    state: 'live',
    former: [],
  };
  if (!cells[13]) return row;
  const { atMs, offsetMin, glucoseMgdl } = row;
  const former = [{ atMs, offsetMin, part: 'reading' as const, amount: glucoseMgdl!, medicationId: null }];
  return { ...row, state: 'hidden', glucoseMgdl: null, former };
}

type FormerCells = [string, EntrySource, number, number, FormerValue['part'], number, string];

/**
 * The rows with these ids, and those that have or once had a value on these days, less what `exceptImport` added.
 * A deleted row has the time of one of its former values, the same one in every read.
 */
export async function readRows(
  sql: Sql,
  { days = [], ids = [], exceptImport = '' }: { days?: Day[]; ids?: string[]; exceptImport?: string },
): Promise<StoredRow[]> {
  if (days.length + ids.length === 0) return [];
  const liveRowsOf = async (query: string, ...params: unknown[]): Promise<StoredRow[]> =>
    JSON.parse(await readJson(sql, query, ...params)).map(rowOf);
  const rows = await liveRowsOf(ROWS_ON_DAYS, days, [`${exceptImport}.*`]);
  // A sensor's reading that was never edited has no former values on other days.
  const withHistory = rows.filter((row) => row.updatedAt > row.createdAt || !isBare(row)).map(({ id }) => id);
  const former: FormerCells[] = JSON.parse(await readJson(sql, FORMER_VALUES, ids.concat(withHistory), days));
  if (former.length + ids.length === 0) return rows;

  const byId = new Map(rows.map((row) => [row.id, row]));
  const missing = [...new Set(ids.concat(former.map(([id]) => id)))].filter((id) => !byId.has(id));
  for (const row of await liveRowsOf(ROWS_BY_ID, missing)) byId.set(row.id, row);
  for (const [id, source, atMs, offsetMin, part, amount, medicationId] of former) {
    if (!byId.has(id))
      byId.set(id, { ...rowOf([id, atMs, offsetMin, 0, 0, source] as never[]), state: 'deleted' });
    byId.get(id)!.former.push({ atMs, offsetMin, part, amount, medicationId: medicationId || null });
  }
  return [...byId.values()];
}

/** Equal for two diaries only if they have the same rows on these days. It is far quicker than reading them. */
export const fingerprint = (sql: Sql, days: Day[]): Promise<string> =>
  readJson(sql, liveRows('local_day = value', `iif(is_bare, row.id || updated_at, ${ENTRY_CELLS})`), days);

/** Few enough that a Save behind them waits a fraction of a second. */
export const ROWS_PER_WRITE = 3000;
/** Bounds what is read from the diary at once, however few rows arrive on those days. */
const DAYS_PER_READ = 30;

/** Splits days, each with its number of rows, into runs that can be compared and stored in one go. */
export function inBatches(days: { day: Day; count: number }[]): { days: Day[]; count: number }[] {
  const batches: { days: Day[]; count: number }[] = [];
  for (const { day, count } of days) {
    const last = batches.at(-1);
    if (last && last.count + count <= ROWS_PER_WRITE && last.days.length < DAYS_PER_READ) {
      last.days.push(day);
      last.count += count;
    } else batches.push({ days: [day], count });
  }
  return batches;
}

/** Leaves out those whose name and kind were lost to damage: a dose of one could be any insulin's. */
export function namedInsulins(sql: Sql): Promise<Pick<Medication, 'id' | 'name' | 'kind'>[]> {
  return sql.all('SELECT id, name, kind FROM medications WHERE edited_at >= 0');
}

/** A row on one of these days may be the same as a row on the next, or in another zone. */
export const withNeighbours = (days: Day[]): Day[] => [
  ...new Set(days.flatMap((day) => [day - 1, day, day + 1])),
];

const SHARED_COLUMNS = ['id', 'at_ms', 'offset_min', 'created_at', 'updated_at'];
const TEXT_COLUMNS = ['note', 'note_folded', 'note_tags'];
const OTHER_COLUMNS = ['context', 'carbs_g', 'insulin_units', 'medication_id'];
const READING_COLUMNS = [...SHARED_COLUMNS, 'source', 'glucose_mgdl', 'external_id'];
const ENTRY_COLUMNS = [...READING_COLUMNS, ...TEXT_COLUMNS, ...OTHER_COLUMNS];
const NOTE_COLUMNS = [...SHARED_COLUMNS, ...TEXT_COLUMNS];

/** In the order of `ENTRY_COLUMNS`. A sensor's reading ends early. */
function cellsOf(row: StoredRow): unknown[] {
  const { id, atMs, offsetMin, createdAt, updatedAt, source, glucoseMgdl, externalId } = row;
  const cells = [id, atMs, offsetMin, createdAt, updatedAt, source, glucoseMgdl, externalId];
  if (isBare(row)) return cells;
  return [...cells, ...noteCells(row.note), row.context, row.carbsGrams, row.insulinUnits, row.medicationId];
}

function cellOf(column: string): string {
  const cell = `cells ->> ${ENTRY_COLUMNS.indexOf(column)}`;
  // A hidden copy may hold the health store's id already.
  if (column === 'external_id')
    return `iif(EXISTS (SELECT 1 FROM entries WHERE external_id = ${cell}), NULL, ${cell})`;
  return TEXT_COLUMNS.includes(column) ? `coalesce(${cell}, '')` : cell;
}

async function upsert(sql: Sql, table: string, columns: string[], rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const updated = columns.filter((column) => column !== 'id' && column !== 'external_id');
  await sql.run(
    `WITH incoming (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
     INSERT INTO ${table} (${columns.join()}) SELECT ${columns.map(cellOf).join()} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET deleted_at = NULL, ${table === 'entries' ? 'is_duplicate = 0,' : ''}
       ${updated.map((column) => `${column} = excluded.${column}`).join()}`,
    [JSON.stringify(rows.map(cellsOf))],
  );
}

/** Stores each row and its former values under its id. A row with no values is removed. */
export async function saveRows(sql: Sql, rows: StoredRow[]): Promise<void> {
  if (rows.length === 0) return;
  const idsOf = (some: StoredRow[]): string[] => [JSON.stringify(some.map(({ id }) => id))];
  const LISTED = 'IN (SELECT value FROM json_each(?))';
  const notes = rows.filter((row) => !hasNumbers(row) && !isEmpty(row));
  await withoutHealthQueue(sql, async () => {
    for (const table of ['entries', 'diary_notes'])
      await sql.run(`DELETE FROM ${table} WHERE id ${LISTED}`, idsOf(rows.filter(isEmpty)));
    await upsert(sql, 'entries', ENTRY_COLUMNS, rows.filter(hasNumbers));
    await upsert(sql, 'diary_notes', NOTE_COLUMNS, notes);
  });

  await sql.run(`DELETE FROM former_values WHERE entry_id ${LISTED}`, idsOf(rows));
  const former = rows.flatMap((row) =>
    row.former.map(({ atMs, offsetMin, part, amount, medicationId }) => {
      return [row.id, row.source, atMs, offsetMin, part, amount, medicationId ?? '', isEmpty(row)];
    }),
  );
  const cells = Array.from({ length: 8 }, (_, index) => `value ->> ${index}`).join();
  const insert = `INSERT OR IGNORE INTO former_values SELECT ${cells} FROM json_each(?)`;
  await sql.run(insert, [JSON.stringify(former)]);
}

/** For a salvaged diary, where the history of a row that was lost would make it look deleted. */
export async function forgetLostRows(sql: Sql): Promise<void> {
  await sql.run(
    `DELETE FROM former_values WHERE entry_id NOT IN (SELECT entry_id FROM former_values WHERE is_deleted)
       AND NOT EXISTS (SELECT 1 FROM entries WHERE id = entry_id)
       AND NOT EXISTS (SELECT 1 FROM diary_notes WHERE id = entry_id)`,
  );
}

/** For rows that were sent to the health store when they were logged, if at all. Use it inside a write. */
export async function withoutHealthQueue<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  const wasOn = await sql.run('UPDATE settings SET health_write = 0 WHERE health_write = 1');
  const result = await work();
  if (wasOn) await sql.run('UPDATE settings SET health_write = 1');
  return result;
}
