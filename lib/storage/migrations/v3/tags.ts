import type { Sql } from '../../database';
import { noteCells } from '../../entries';

/** Format 2 stored #low-carb as #low, and missed the second tag of #sport#morning. */
export async function readTagsAgain(sql: Sql): Promise<void> {
  for (const table of ['entries', 'diary_notes']) {
    // A deleted row is purged before anything reads it, and leaving it out lets SQLite use the index of tags.
    const isTagged = "deleted_at IS NULL AND note_tags <> ''";
    const rows = await sql.all<{ seq: number; note: string; tags: string }>(
      `SELECT seq, note, note_tags AS tags FROM ${table} WHERE ${isTagged}`,
    );
    for (const { seq, note, tags } of rows) {
      const found = noteCells(note)[2]!;
      if (found !== tags) await sql.run(`UPDATE ${table} SET note_tags = ? WHERE seq = ?`, [found, seq]);
    }
  }
}
