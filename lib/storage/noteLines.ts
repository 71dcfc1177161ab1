import { hasLine, lineKey } from '../domain/note';
import { DAY_MS, type Moment } from '../domain/time';
import type { Sql } from './database';

/** How far back `lastLoggedLine` looks, so that a line that was never logged costs no more in a long diary. */
export const LAST_LOGGED_DAYS = 90;
const PAGE = 20;

/** When a diary note or an entry's note last had this line, up to `untilMs`. */
export async function lastLoggedLine(sql: Sql, text: string, untilMs: number): Promise<Moment | null> {
  const columns = 'at_ms AS atMs, offset_min AS offsetMin, note_folded AS note';
  const mentionsText = 'deleted_at IS NULL AND at_ms BETWEEN ?1 AND ?2 AND instr(note_folded, ?3) > 0';
  for (let skipped = 0; ; skipped += PAGE) {
    const notes = await sql.all<Moment & { note: string }>(
      `SELECT ${columns} FROM entries INDEXED BY logged_for_search WHERE is_bare = 0 AND ${mentionsText}
       UNION ALL SELECT ${columns} FROM diary_notes WHERE ${mentionsText}
       ORDER BY atMs DESC LIMIT ${PAGE} OFFSET ${skipped}`,
      [untilMs - LAST_LOGGED_DAYS * DAY_MS, untilMs, lineKey(text)],
    );
    const last = notes.find(({ note }) => hasLine(note, text));
    if (last) return { atMs: last.atMs, offsetMin: last.offsetMin };
    if (notes.length < PAGE) return null;
  }
}
