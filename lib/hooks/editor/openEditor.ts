import { blankDraft, draftOf, draftOfNote } from '../../domain/editor/draft';
import { type EditorState, isOpen, type ReminderRequest } from '../../domain/editor/reducer';
import { draftForDay } from '../../domain/editor/time';
import type { Day } from '../../domain/time';
import { diaryNoteById } from '../../storage/diaryNotes';
import { dosesAt } from '../../storage/doses';
import { entryById } from '../../storage/entries';
import { useDiary, useFormat } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { dispatch, useEditor } from './store';

export type EditorRequest =
  | { entryId: string }
  | { noteId: string }
  | { day: Day; minuteOfDay?: number }
  | { newNote: string }
  | Partial<ReminderRequest>;

export function useIsEditorOpen(): boolean {
  return useEditor(isOpen);
}

/** What the last Save stored: a new object each time. */
export function useLastSaved(): EditorState['lastSaved'] {
  return useEditor(({ lastSaved }) => lastSaved);
}

/** Opens an entry, or a new one. A draft that is already open is never dropped without a question. */
export function useOpenEditor(): (request?: EditorRequest) => void {
  const { db, clock } = useDiary();
  const format = useFormat();

  async function openEntry(id: string): Promise<void> {
    const entry = await db.read((sql) => entryById(sql, id));
    if (!entry) return;
    const doses = entry.medicationId === null ? [] : await db.read((sql) => dosesAt(sql, entry.atMs));
    const draft = draftOf(entry, doses, format);
    const dose = draft.isSecondOpened ? 'secondInsulin' : 'insulin';
    const field = entry.glucoseMgdl !== null ? 'glucose' : entry.carbsGrams !== null ? 'carbs' : dose;
    dispatch({ type: 'openStored', draft, field });
  }

  async function openNote(id: string): Promise<void> {
    const note = await db.read((sql) => diaryNoteById(sql, id));
    if (note) dispatch({ type: 'openStored', draft: draftOfNote(note, format), field: 'note' });
  }

  function sayWhy(error: unknown): void {
    showNotice({ text: `${translator.t('common.notLoaded')}. ${format.failure(error)}`, isFailure: true });
  }

  return (request = {}) => {
    const draft = blankDraft(format);
    if ('entryId' in request) openEntry(request.entryId).catch(sayWhy);
    else if ('noteId' in request) openNote(request.noteId).catch(sayWhy);
    else if ('day' in request)
      dispatch({ type: 'openNew', draft: draftForDay(draft, request.day, request.minuteOfDay, clock) });
    else if ('newNote' in request)
      dispatch({ type: 'openNew', draft: { ...draft, note: request.newNote, presetNote: request.newNote } });
    else if (request.startAt)
      dispatch({ type: 'reminder', draft, request: { ...request, startAt: request.startAt } });
    else dispatch({ type: 'openNew', draft });
  };
}
