import type { Addition } from '../domain/csv/duplicates';
import type { DiaryNoteValues } from '../domain/diaryNote';
import type { Sql } from './database';
import { noteCells } from './entries';

export interface ImportRecord {
  id: string;
  atMs: number;
  /** Entries and diary notes. */
  added: number;
  isWhole: 0 | 1;
}

/** Ids that start with the import's own, ?1, and a dot. */
const OF_IMPORT = "id > ?1 || '.' AND id < ?1 || '/'";

/** Newest first. */
export function allImports(sql: Sql): Promise<ImportRecord[]> {
  return sql.all('SELECT id, at_ms AS atMs, added, is_whole AS isWhole FROM imports ORDER BY rowid DESC');
}

/** From here on, a kill leaves the import to be taken back at the next start. */
export async function markUnfinished(sql: Sql, id: string, nowMs: number): Promise<void> {
  await sql.run('INSERT INTO imports (id, at_ms) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET is_whole = 0', [
    id,
    nowMs,
  ]);
}

/** It takes the place of the import before it, which can no longer be undone. */
export async function markWhole(sql: Sql, id: string, added: number): Promise<void> {
  await sql.run('DELETE FROM imports WHERE is_whole = 1');
  await sql.run('UPDATE imports SET is_whole = 1, added = ? WHERE id = ?', [added, id]);
}

export async function insertDiaryNotes(
  sql: Sql,
  notes: (DiaryNoteValues & { id: string })[],
  nowMs: number,
): Promise<void> {
  // To SQLite a text that starts with a NUL is empty.
  const rows = notes.map(({ id, atMs, offsetMin, note }) => [
    id,
    atMs,
    offsetMin,
    ...noteCells(note.replace(/^\0/, '\ufffd')),
  ]);
  await sql.run(
    `INSERT INTO diary_notes (id, at_ms, offset_min, note, note_folded, note_tags, created_at, updated_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, ?2, ?2 FROM json_each(?1)`,
    [JSON.stringify(rows), nowMs],
  );
}

/** Gives an entry the note and the context that it lacks, and records that for an undo. */
export async function fillInEntry(
  sql: Sql,
  importId: string,
  { seq, context, note }: Addition,
  nowMs: number,
): Promise<void> {
  await sql.run(
    `INSERT INTO import_changes
     SELECT ?1, id, context IS NOT NULL, note <> '', updated_at, max(?3, updated_at + 1) FROM entries WHERE seq = ?2
     ON CONFLICT DO UPDATE SET updated_after = excluded.updated_after`,
    [importId, seq, nowMs],
  );
  await sql.run(
    `UPDATE entries SET context = coalesce(context, ?2), updated_at = max(?3, updated_at + 1),
       note = iif(note = '', ?4, note), note_folded = iif(note = '', ?5, note_folded),
       note_tags = iif(note = '', ?6, note_tags)
     WHERE seq = ?1`,
    [seq, context, nowMs, ...noteCells(note)],
  );
}

/** Takes back up to `limit` of each kind of change, except where edited since. Resolves to 0 when none is left. */
export async function takeBackSome(sql: Sql, id: string, limit: number): Promise<number> {
  const changes = `SELECT rowid FROM import_changes WHERE import_id = ?1 ORDER BY entry_id LIMIT ${limit}`;
  await sql.run(
    `UPDATE entries SET context = iif(had_context, context, NULL), note = iif(had_note, note, ''),
       note_folded = iif(had_note, note_folded, ''), note_tags = iif(had_note, note_tags, ''),
       updated_at = updated_before
     FROM import_changes
     WHERE import_changes.rowid IN (${changes}) AND entries.id = entry_id AND updated_at = updated_after`,
    [id],
  );
  let count = await sql.run(`DELETE FROM import_changes WHERE rowid IN (${changes})`, [id]);
  for (const table of ['entries', 'diary_notes']) {
    count += await sql.run(
      `DELETE FROM ${table} WHERE seq IN (
         SELECT seq FROM ${table} WHERE ${OF_IMPORT} AND updated_at = created_at LIMIT ${limit}
       )`,
      [id],
    );
  }
  return count;
}

/** Also drops the insulins that it added, unless they have been put to use. Resolves to how many rows it leaves. */
export async function forgetImport(sql: Sql, id: string): Promise<number> {
  await sql.run(
    `DELETE FROM medications WHERE ${OF_IMPORT}
       AND NOT EXISTS (SELECT 1 FROM entries WHERE medication_id = medications.id)
       AND NOT EXISTS (SELECT 1 FROM reminders WHERE medication_id = medications.id)`,
    [id],
  );
  await sql.run('DELETE FROM imports WHERE id = ?', [id]);
  const [row] = await sql.all<{ kept: number }>(
    `SELECT (SELECT count(*) FROM entries WHERE ${OF_IMPORT} AND deleted_at IS NULL)
       + (SELECT count(*) FROM diary_notes WHERE ${OF_IMPORT} AND deleted_at IS NULL) AS kept`,
    [id],
  );
  return row!.kept;
}

/** What the user answered the last time that a file had this header. */
export async function rememberedAnswers(sql: Sql, header: string): Promise<unknown> {
  const [row] = await sql.all<{ answers: string }>('SELECT answers FROM import_answers WHERE header = ?', [
    header,
  ]);
  return row && JSON.parse(row.answers);
}

export async function rememberAnswers(sql: Sql, header: string, answers: object): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO import_answers VALUES (?, ?)', [header, JSON.stringify(answers)]);
}
