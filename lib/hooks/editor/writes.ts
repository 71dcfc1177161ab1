import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { purgeEntries } from '../../actions/deleteEntry';
import { findSlips, saveDiaryNote, saveEntries, undoEdit, undoNoteEdit } from '../../actions/saveEntries';
import { type DiaryNoteValues, type EntryOrNote, isDiaryNote } from '../../domain/diaryNote';
import { describeChanges } from '../../domain/editor/changes';
import { type Draft, isChanged, openedRow, originalsOf } from '../../domain/editor/draft';
import { type EditorEvent, type EditorState, isOpen } from '../../domain/editor/reducer';
import type { EntryValues } from '../../domain/entry';
import { dayAndTime } from '../../domain/format';
import { type Day, dayOf, MINUTE_MS, type Moment } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import { haptics } from '../../platform/haptics';
import { announce } from '../../platform/screenReader';
import { diaryNoteById } from '../../storage/diaryNotes';
import { entryById } from '../../storage/entries';
import { attempt } from '../core/attempt';
import { useDiary, useMedications, useWording } from '../core/contexts';
import { dismissNotice, showNotice } from '../core/notices';
import { useDeleteEntry } from '../diary/deleteEntry';
import { useOpenEditor } from './openEditor';
import { dispatch, editorState, onEditorChange } from './store';

/** The time card's shortcuts go this far back. An earlier entry is probably one of several being caught up on. */
const JUST_NOW_MS = 65 * MINUTE_MS;

function storedRows(draft: Draft): EntryOrNote[] {
  return draft.originalNote ? [draft.originalNote] : originalsOf(draft);
}

/** Carries out the editor's steps (checking, saving, deleting), and tells it how each ended. */
export function useEditorWrites(): void {
  const wording = useWording();
  const { t, format } = wording;
  const diary = useDiary();
  const medications = useMedications();
  const queries = useQueryClient();
  const deleteEntry = useDeleteEntry();
  const openEditor = useOpenEditor();
  const today = (): Day => dayOf(momentNow(diary.clock));

  /** Says what an edit changed. `onEnd` is called with whether it was undone. */
  function offerUndo(
    change: Parameters<typeof describeChanges>[0],
    undo: () => Promise<void>,
    onEnd?: (isUndone: boolean) => void,
  ): void {
    showNotice({
      text: describeChanges(change, medications, today(), wording),
      action: { label: t('common.undo'), run: () => void attempt(undo(), 'notRestored').then(onEnd) },
      onLapse: () => onEnd?.(false),
    });
  }

  /** Says where an entry for another time went, since it may be out of sight, and offers to add the next. */
  function offerAnother(moment: Moment): void {
    const text = t('editor.savedAt', { when: dayAndTime(format, moment, today()) });
    const day = dayOf(moment);
    const isJustNow = day === today() && diary.clock.nowMs() - moment.atMs <= JUST_NOW_MS;
    if (isJustNow) return showNotice({ text });
    const label = t('editor.addAnother', { day: format.date(day, 'weekdayDayMonth') });
    const notice = { text, isLong: true, action: { label, run: () => openEditor({ day }) } };
    showNotice(notice);
    // The notice would cover the next entry's form, and may name another day.
    const stop = onEditorChange((state, before) => {
      if (!isOpen(state) || isOpen(before)) return;
      stop();
      dismissNotice(notice);
    });
  }

  async function save(draft: Draft, entries: EntryValues[]): Promise<EditorEvent> {
    const originals = originalsOf(draft);
    const ids = await saveEntries(diary, entries, ...originals);
    haptics.saved();
    // Waits for the Diary's query, so that the editor never closes onto the previous reading.
    await queries.refetchQueries({ queryKey: ['summary'], type: 'active' }, { cancelRefetch: false });

    /** Purges a second dose that the edit or its Undo removed. If this fails, the next start purges it. */
    function purgeRemoved(isUndone: boolean): void {
      const id = isUndone ? ids[originals.length] : originals[ids.length]?.id;
      if (id) purgeEntries(diary, id).catch(() => {});
    }
    if (draft.original) offerUndo([originals, entries], () => undoEdit(diary, originals, ids), purgeRemoved);
    else if (draft.moment) offerAnother(draft.moment);
    else announce(t('editor.saved'));
    const { atMs, offsetMin } = entries[0]!;
    return { type: 'done', saved: { id: ids[0]!, atMs, offsetMin, isNew: !draft.original } };
  }

  async function saveNote({ originalNote }: Draft, note: DiaryNoteValues): Promise<EditorEvent> {
    const id = originalNote?.id ?? diary.newId();
    await saveDiaryNote(diary, id, note);
    haptics.saved();
    if (originalNote) offerUndo([[originalNote], [note]], () => undoNoteEdit(diary, originalNote));
    else showNotice({ text: t('editor.note.saved', { when: dayAndTime(format, note, today()) }) });
    return { type: 'done', saved: { id, atMs: note.atMs, offsetMin: note.offsetMin, isNew: !originalNote } };
  }

  async function carryOut({ step, draft }: EditorState): Promise<EditorEvent | null> {
    if (step.status === 'saving') return save(draft, step.entries);
    if (step.status === 'savingNote') return saveNote(draft, step.note);
    if (step.status === 'checking')
      return {
        type: 'checked',
        slips: await findSlips(diary, step.entries, originalsOf(draft), medications),
      };
    if (step.status !== 'deleting') return null;
    // A delete that fails says why itself.
    return (await deleteEntry(openedRow(draft)!)) ? { type: 'done' } : { type: 'fail', failure: null };
  }

  const onChange = useEffectEvent((state: EditorState, before: EditorState) => {
    if (state.step === before.step) return;
    carryOut(state).then(
      (event) => event && dispatch(event),
      (error: unknown) => {
        haptics.refused();
        dispatch({ type: 'fail', failure: t('common.notSaved', { cause: format.failure(error) }) });
      },
    );
  });
  useEffect(() => onEditorChange((state, before) => onChange(state, before)), []);
}

/** Closes the editor, or asks, if the open entry is deleted from the list beside it or changed by an Undo. */
export function useStoredEntryWatch(): void {
  const diary = useDiary();
  useEffect(() => {
    let lastNoticed: EntryOrNote | undefined;
    async function compare(original: EntryOrNote): Promise<void> {
      const stored = await diary.db.read<EntryOrNote | null>((sql) =>
        (isDiaryNote(original) ? diaryNoteById : entryById)(sql, original.id),
      );
      const { draft } = editorState();
      if (stored?.updatedAt === original.updatedAt || original === lastNoticed) return;
      if (!storedRows(draft).includes(original)) return;
      lastNoticed = original;
      dispatch(isChanged(draft) ? { type: 'question', question: { kind: 'outdated' } } : { type: 'close' });
    }
    return diary.db.onChange((topics) => {
      const { step, draft } = editorState();
      if (step.status !== 'editing' || !topics.includes('entries')) return;
      for (const original of storedRows(draft)) compare(original).catch(() => {});
    });
  }, [diary]);
}
