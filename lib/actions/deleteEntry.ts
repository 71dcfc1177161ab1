import { purgeDeletedNotes, setNoteDeletedAt } from '../storage/diaryNotes';
import { purgeDeleted, setDeletedAt } from '../storage/entries';
import type { Diary } from './diary';

// An id here is an entry's or a diary note's.

export const PURGE_AFTER_MS = 10_000;

function markDeleted({ db }: Diary, ids: string[], deletedAt: number | null): Promise<void> {
  return db.write(['entries'], async (sql) => {
    for (const id of ids) {
      if (!(await setDeletedAt(sql, id, deletedAt))) await setNoteDeletedAt(sql, id, deletedAt);
    }
  });
}

export function deleteEntry(diary: Diary, ...ids: string[]): Promise<void> {
  return markDeleted(diary, ids, diary.clock.nowMs());
}

export function restoreEntry(diary: Diary, ...ids: string[]): Promise<void> {
  return markDeleted(diary, ids, null);
}

/** With no id, purges all that an earlier run left behind. No screen changes, but the health store follows. */
export function purgeEntries({ db }: Diary, id: string | null = null): Promise<void> {
  return db.write(['health'], async (sql) => {
    await purgeDeleted(sql, id);
    await purgeDeletedNotes(sql, id);
  });
}
