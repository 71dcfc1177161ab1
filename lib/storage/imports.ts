import type { RowChange, StoredRow } from '../domain/sameEntry';
import type { Sql } from './database';
import { readRows, saveRows } from './storedRows';

export interface ImportRecord {
  id: string;
  atMs: number;
  /** Entries and diary notes. */
  added: number;
  isWhole: 0 | 1;
}

/** A condition: the id starts with the import's id, ?1, and a dot. */
const ofImport = (id = 'id'): string => `${id} > ?1 || '.' AND ${id} < ?1 || '/'`;

/** Newest first. */
export function allImports(sql: Sql): Promise<ImportRecord[]> {
  return sql.all('SELECT id, at_ms AS atMs, added, is_whole AS isWhole FROM imports ORDER BY rowid DESC');
}

/** From here on, a kill leaves the import to be taken back at the next start. */
export async function markUnfinished(sql: Sql, id: string, nowMs: number): Promise<void> {
  await sql.run('INSERT INTO imports (id, at_ms) VALUES (?, ?)', [id, nowMs]);
}

/** Finishes an import, and drops the insulins that it did not use. The one before it can no longer be undone. */
export async function markWhole(sql: Sql, id: string, added: number): Promise<void> {
  await dropUnusedInsulins(sql, id);
  await sql.run('DELETE FROM imports WHERE is_whole = 1');
  await sql.run('UPDATE imports SET is_whole = 1, added = ? WHERE id = ?', [added, id]);
}

/** Saves what an import changes in existing rows, and records how they were, for an undo. */
export async function saveChanges(sql: Sql, id: string, changes: RowChange[]): Promise<void> {
  if (changes.length === 0) return;
  const [before, after] = [changes.map((one) => one.before), changes.map((one) => one.after)];
  const record = "INSERT OR IGNORE INTO import_changes SELECT ?, value ->> 'id', value FROM json_each(?)";
  await sql.run(record, [id, JSON.stringify(before)]);
  await saveRows(sql, after);
}

async function revertChanges(sql: Sql, id: string, limit: number): Promise<number> {
  const changes = await sql.all<{ entryId: string; before: string }>(
    `DELETE FROM import_changes WHERE rowid IN (SELECT rowid FROM import_changes WHERE import_id = ? LIMIT ${limit})
     RETURNING entry_id AS entryId, before`,
    [id],
  );
  const rows = await readRows(sql, { ids: changes.map(({ entryId }) => entryId) });
  const byId = new Map(rows.map((row) => [row.id, row]));
  const reverted = changes.flatMap(({ entryId, before }): StoredRow[] => {
    // A row that is missing is a diary note which the import joined to its entry.
    const now = byId.get(entryId);
    const row = { ...now, ...JSON.parse(before) };
    const isUnedited = now ? now.state === 'live' && now.updatedAt === row.updatedAt : row.id !== undefined;
    return isUnedited ? [{ ...row, former: (now ?? row).former }] : [];
  });
  await saveRows(sql, reverted);
  return changes.length;
}

/** Takes back up to `limit` of each kind of change, except where edited since. Resolves to 0 when none is left. */
export async function takeBackSome(sql: Sql, id: string, limit: number): Promise<number> {
  let count = await revertChanges(sql, id, limit);
  for (const table of ['entries', 'diary_notes']) {
    const unedited = `${table} WHERE ${ofImport()} AND (updated_at = created_at OR deleted_at IS NOT NULL)`;
    count += await sql.run(`DELETE FROM ${table} WHERE seq IN (SELECT seq FROM ${unedited} LIMIT ${limit})`, [
      id,
    ]);
  }
  return count;
}

/** Drops unused insulins that this import made or, with no id, that any import made. */
export async function dropUnusedInsulins(sql: Sql, importId = '*'): Promise<void> {
  await sql.run(
    `DELETE FROM medications WHERE id GLOB ? AND edited_at = 0
       AND NOT EXISTS (SELECT 1 FROM entries WHERE medication_id = medications.id)
       AND NOT EXISTS (SELECT 1 FROM reminders WHERE medication_id = medications.id)`,
    [`${importId}.*`],
  );
}

/** Forgets an import, and which of its rows the user deleted. Resolves to how many of its rows remain. */
export async function forgetImport(sql: Sql, id: string): Promise<number> {
  await dropUnusedInsulins(sql, id);
  await sql.run('DELETE FROM imports WHERE id = ?', [id]);
  const kept = `SELECT id FROM entries WHERE ${ofImport()} UNION ALL SELECT id FROM diary_notes WHERE ${ofImport()}`;
  const deleted = `${ofImport('entry_id')} AND entry_id NOT IN (${kept})`;
  await sql.run(`DELETE FROM former_values WHERE ${deleted}`, [id]);
  return (await sql.all<{ count: number }>(`SELECT count(*) AS count FROM (${kept})`, [id]))[0]!.count;
}

/** Starts an undo, which the next start finishes after a kill. */
export async function markUndone(sql: Sql, id: string): Promise<void> {
  await sql.run('UPDATE imports SET is_whole = 0 WHERE id = ?', [id]);
  await sql.run('INSERT OR IGNORE INTO undone_imports VALUES (?)', [id]);
}

export async function undoneImports(sql: Sql): Promise<string[]> {
  return (await sql.all<{ id: string }>('SELECT id FROM undone_imports')).map(({ id }) => id);
}

/** What the user answered the last time that a file had this header. */
export async function rememberedAnswers(sql: Sql, header: string): Promise<unknown> {
  const query = 'SELECT answers FROM import_answers WHERE header = ?';
  const [row] = await sql.all<{ answers: string }>(query, [header]);
  return row && JSON.parse(row.answers);
}

export async function rememberAnswers(sql: Sql, header: string, answers: object): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO import_answers VALUES (?, ?)', [header, JSON.stringify(answers)]);
}
