import type { Draft } from '../domain/editor/draft';
import type { Sql } from './database';

export interface KeptDraft {
  draft: Draft;
  changedAtMs: number;
}

export async function readDraft(sql: Sql): Promise<KeptDraft | null> {
  const [row] = await sql.all<{ draft: string; changedAtMs: number }>(
    'SELECT draft, changed_at AS changedAtMs FROM editor_draft',
  );
  return row ? { draft: JSON.parse(row.draft), changedAtMs: row.changedAtMs } : null;
}

export async function writeDraft(sql: Sql, kept: KeptDraft | null): Promise<void> {
  if (!kept) return sql.exec('DELETE FROM editor_draft');
  await sql.run('REPLACE INTO editor_draft (id, draft, changed_at) VALUES (1, ?, ?)', [
    JSON.stringify(kept.draft),
    kept.changedAtMs,
  ]);
}
