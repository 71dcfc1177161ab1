import { purgeDeletedNotes, setNoteDeletedAt } from '../storage/diaryNotes';
import { purgeDeleted, setDeletedAt } from '../storage/entries';
import type { Diary } from './diary';

// Each of these takes the id of an entry or of a diary note.

export const PURGE_AFTER_MS = 10_000;

function markDeleted({ db }: Diary, id: string, deletedAt: number | null): Promise<void> {
  return db.write(['entries'], async (sql) => {
    if (!(await setDeletedAt(sql, id, deletedAt))) await setNoteDeletedAt(sql, id, deletedAt);
  });
}

export function deleteEntry(diary: Diary, id: string): Promise<void> {
  return markDeleted(diary, id, diary.clock.nowMs());
}

export function restoreEntry(diary: Diary, id: string): Promise<void> {
  return markDeleted(diary, id, null);
}

/** With no id, purges all that an earlier run left behind. No screen changes, but the health store follows. */
export function purgeEntries({ db }: Diary, id: string | null = null): Promise<void> {
  return db.write(['health'], async (sql) => {
    await purgeDeleted(sql, id);
    await purgeDeletedNotes(sql, id);
  });
}
