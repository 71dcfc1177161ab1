import { blankDraft, draftOf } from '../../domain/editor/draft';
import { type EditorState, isOpen, type ReminderRequest } from '../../domain/editor/reducer';
import type { Day } from '../../domain/time';
import { dosesAt } from '../../storage/doses';
import { entryById } from '../../storage/entries';
import { useDiary, useFormat } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { dispatch, useEditor } from './store';

export type EditorRequest =
  { entryId: string } | { noteId: string } | { day: Day; minuteOfDay?: number } | Partial<ReminderRequest>;

export function useIsEditorOpen(): boolean {
  return useEditor(isOpen);
}

/** What the last Save stored: a new object each time. */
export function useLastSaved(): EditorState['lastSaved'] {
  return useEditor(({ lastSaved }) => lastSaved);
}

/** Opens an entry, or a new one. A draft that is already open is never dropped without a question. */
export function useOpenEditor(): (request?: EditorRequest) => void {
  const { db } = useDiary();
  const format = useFormat();

  async function openEntry(id: string): Promise<void> {
    const entry = await db.read((sql) => entryById(sql, id));
    if (!entry) return;
    const doses = entry.medicationId === null ? [] : await db.read((sql) => dosesAt(sql, entry.atMs));
    const draft = draftOf(entry, doses, format);
    const dose = draft.secondOriginal?.id === id ? 'secondInsulin' : 'insulin';
    const field = entry.glucoseMgdl !== null ? 'glucose' : entry.carbsGrams !== null ? 'carbs' : dose;
    dispatch({ type: 'openStored', draft, field });
  }

  function sayWhy(error: unknown): void {
    showNotice({ text: `${translator.t('common.notLoaded')}. ${format.failure(error)}`, isFailure: true });
  }

  return (request = {}) => {
    const draft = blankDraft(format);
    if ('entryId' in request) openEntry(request.entryId).catch(sayWhy);
    else if ('day' in request || 'noteId' in request || !(request.startAt ?? request.context))
      dispatch({ type: 'openNew', draft });
    else dispatch({ type: 'reminder', draft, request: { startAt: 'glucose', ...request } });
  };
}
