import { deleteEntry, PURGE_AFTER_MS, purgeEntries, restoreEntry } from '../../actions/deleteEntry';
import type { Diary } from '../../actions/diary';
import { type EntryOrNote, isDiaryNote } from '../../domain/diaryNote';
import { haptics } from '../../platform/haptics';
import { attempt } from '../core/attempt';
import { useDiary, useFormat } from '../core/contexts';
import { translator } from '../core/device';
import { dismissNotice, type Notice, showNotice } from '../core/notices';

/** The latest Undo for each deleted id. A second delete of the same row replaces the first one's Undo and purge. */
const undoNotices = new Map<string, Notice>();

function offerUndo(diary: Diary, ids: string[], text: string, purgeAtMs: number): void {
  async function undo(): Promise<void> {
    const isRestored = await attempt(restoreEntry(diary, ...ids), 'notRestored');
    if (!isRestored) offerUndo(diary, ids, translator.t('common.notRestored', { cause: text }), purgeAtMs);
  }
  function purge(): void {
    for (const id of ids.filter((one) => undoNotices.get(one) === notice)) {
      undoNotices.delete(id);
      // If this fails, the entry stays hidden and the next start tries again.
      purgeEntries(diary, id).catch(() => {});
    }
  }
  const notice: Notice = {
    text,
    action: { label: translator.t('common.undo'), run: undo },
    onLapse: () => setTimeout(purge, purgeAtMs - diary.clock.nowMs()),
  };
  for (const id of ids) {
    const earlier = undoNotices.get(id);
    undoNotices.set(id, notice);
    if (earlier) dismissNotice(earlier);
  }
  showNotice(notice);
}

/** Deletes entries or diary notes, with one Undo. The purge waits until Undo has gone. Resolves to whether it worked. */
export function useDeleteEntry(): (...rows: EntryOrNote[]) => Promise<boolean> {
  const diary = useDiary();
  const format = useFormat();
  return async (...rows) => {
    const [entry, ids] = [rows[0]!, rows.map(({ id }) => id)];
    if (!(await attempt(deleteEntry(diary, ...ids), 'notDeleted'))) return false;
    haptics.deleted();
    const text = translator.t(isDiaryNote(entry) ? 'diary.noteDeleted' : 'common.entryDeleted', {
      time: format.time(entry),
    });
    offerUndo(diary, ids, text, diary.clock.nowMs() + PURGE_AFTER_MS);
    return true;
  };
}
