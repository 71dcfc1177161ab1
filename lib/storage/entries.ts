import type { Entry, EntrySource, EntryValues } from '../domain/entry';
import { foldText } from '../domain/folding';
import { tagsIn } from '../domain/note';
import type { SqlValue } from '../platform/sqlConnection';
import type { Sql } from './database';

/** Selects a row of `entries` in the shape of an `Entry`. */
export const ENTRY_COLUMNS = `entries.id, at_ms AS atMs, offset_min AS offsetMin, glucose_mgdl AS glucoseMgdl,
  context, carbs_g AS carbsGrams, insulin_units AS insulinUnits, medication_id AS medicationId, note, source,
  created_at AS createdAt, updated_at AS updatedAt`;

const VALUE_COLUMNS = [
  'at_ms',
  'offset_min',
  'glucose_mgdl',
  'context',
  'carbs_g',
  'insulin_units',
  'medication_id',
  'note',
  'note_folded',
  'note_tags',
];

/** For the columns `note`, `note_folded` and `note_tags`. */
export function noteCells(note: string): string[] {
  const folded = note && foldText(note);
  const tags = tagsIn(folded).map(({ tag }) => tag);
  return [note, folded, tags.length > 0 ? ` ${tags.join(' ')} ` : ''];
}

function valueCells(values: EntryValues): SqlValue[] {
  const { atMs, offsetMin, glucoseMgdl, context, carbsGrams, insulinUnits, medicationId, note } = values;
  return [atMs, offsetMin, glucoseMgdl, context, carbsGrams, insulinUnits, medicationId, ...noteCells(note)];
}

export interface EntryToInsert extends EntryValues {
  id: string;
  externalId?: string;
}

const INSERTED_COLUMNS = ['id', 'external_id', ...VALUE_COLUMNS];

/** Most imported rows end at their glucose, and each cell that SQLite need not pick out of JSON is time saved. */
const READING_CELLS = INSERTED_COLUMNS.indexOf('glucose_mgdl') + 1;

const INSERTED_VALUES = INSERTED_COLUMNS.map((column, index) => {
  const cell = `cells ->> ${index}`;
  return index < READING_CELLS
    ? cell
    : `iif(isReading, ${column.startsWith('note') ? "''" : 'NULL'}, ${cell})`;
});

function insertedCells(entry: EntryToInsert): SqlValue[] {
  const { id, externalId = null, context, carbsGrams, insulinUnits, medicationId, note } = entry;
  const isReading = (context ?? carbsGrams ?? insulinUnits ?? medicationId ?? note) === '';
  if (isReading) return [id, externalId, entry.atMs, entry.offsetMin, entry.glucoseMgdl];
  return [id, externalId, ...valueCells(entry)];
}

/** One statement for any number of entries: crossing to SQLite costs far more than a row does. */
export async function insertEntries(
  sql: Sql,
  entries: EntryToInsert[],
  source: EntrySource,
  nowMs: number,
): Promise<void> {
  await sql.run(
    `WITH incoming (cells, isReading) AS MATERIALIZED (
       SELECT value, json_array_length(value) = ${READING_CELLS} FROM json_each(?1)
     )
     INSERT INTO entries (${INSERTED_COLUMNS.join()}, source, created_at, updated_at)
     SELECT ${INSERTED_VALUES.join()}, ?2, ?3, ?3 FROM incoming`,
    [JSON.stringify(entries.map(insertedCells)), source, nowMs],
  );
}

/** `updatedAt` always rises, even if the clock was set back. */
export async function updateEntry(sql: Sql, id: string, values: EntryValues, nowMs: number): Promise<void> {
  await sql.run(
    `UPDATE entries SET ${VALUE_COLUMNS.map((column) => `${column} = ?`).join()},
       updated_at = max(?, updated_at + 1)
     WHERE id = ? AND deleted_at IS NULL`,
    [...valueCells(values), nowMs, id],
  );
}

export async function entryById(sql: Sql, id: string): Promise<Entry | null> {
  const [entry] = await sql.all<Entry>(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ? AND deleted_at IS NULL`,
    [id],
  );
  return entry ?? null;
}

/** A time soft-deletes the entry, and null brings it back. Resolves to false if it has been purged. */
export async function setDeletedAt(sql: Sql, id: string, deletedAt: number | null): Promise<boolean> {
  return (await sql.run('UPDATE entries SET deleted_at = ? WHERE id = ?', [deletedAt, id])) > 0;
}

/** Removes one soft-deleted entry for good, or all of them. */
export async function purgeDeleted(sql: Sql, id: string | null): Promise<void> {
  await sql.run('DELETE FROM entries WHERE deleted_at IS NOT NULL AND id = coalesce(?, id)', [id]);
}
