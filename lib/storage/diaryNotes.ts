import type { DiaryNote, DiaryNoteValues } from '../domain/diaryNote';
import type { Span } from '../domain/time';
import type { Sql } from './database';
import { noteCells } from './entries';
import { IN_SPAN, spanParams } from './span';

export const NOTE_COLUMNS = `id, at_ms AS atMs, offset_min AS offsetMin, note, created_at AS createdAt,
  updated_at AS updatedAt`;

/** Oldest first. */
export function diaryNotesIn(sql: Sql, span: Span): Promise<DiaryNote[]> {
  return sql.all(
    `SELECT ${NOTE_COLUMNS} FROM diary_notes WHERE ${IN_SPAN} ORDER BY at_ms, seq`,
    spanParams(span),
  );
}

export async function diaryNoteById(sql: Sql, id: string): Promise<DiaryNote | null> {
  const [note] = await sql.all<DiaryNote>(
    `SELECT ${NOTE_COLUMNS} FROM diary_notes WHERE id = ? AND deleted_at IS NULL`,
    [id],
  );
  return note ?? null;
}

/** Adds the note, or replaces the one with this id and brings it back if it was deleted. */
export async function putDiaryNote(
  sql: Sql,
  id: string,
  values: DiaryNoteValues,
  nowMs: number,
): Promise<void> {
  await sql.run(
    `INSERT INTO diary_notes (id, at_ms, offset_min, note, note_folded, note_tags, created_at, updated_at)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?7)
     ON CONFLICT (id) DO UPDATE SET at_ms = ?2, offset_min = ?3, note = ?4, note_folded = ?5, note_tags = ?6,
       deleted_at = NULL, updated_at = max(?7, updated_at + 1)`,
    [id, values.atMs, values.offsetMin, ...noteCells(values.note), nowMs],
  );
}

/** Marks the note as deleted at that time, or restores it if the time is null. */
export async function setNoteDeletedAt(sql: Sql, id: string, deletedAt: number | null): Promise<void> {
  await sql.run('UPDATE diary_notes SET deleted_at = ? WHERE id = ?', [deletedAt, id]);
}

/** Removes one soft-deleted note for good, or all of them. */
export async function purgeDeletedNotes(sql: Sql, id: string | null): Promise<void> {
  await sql.run('DELETE FROM diary_notes WHERE deleted_at IS NOT NULL AND id = coalesce(?, id)', [id]);
}
