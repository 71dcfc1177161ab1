import { purgeDeleted, setDeletedAt } from '../storage/entries';
import type { Diary } from './diary';

export const PURGE_AFTER_MS = 10_000;

export async function deleteEntry({ db, clock }: Diary, id: string): Promise<void> {
  await db.write(['entries'], (sql) => setDeletedAt(sql, id, clock.nowMs()));
}

export async function restoreEntry({ db }: Diary, id: string): Promise<void> {
  await db.write(['entries'], (sql) => setDeletedAt(sql, id, null));
}

/** With no id, purges all that an earlier run left behind. No screen changes, but the health store follows. */
export async function purgeEntries({ db }: Diary, id: string | null = null): Promise<void> {
  await db.write(['health'], (sql) => purgeDeleted(sql, id));
}
