import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { purgeEntries } from '../../actions/deleteEntry';
import { findSlips, saveEntries, undoEdit } from '../../actions/saveEntries';
import { describeChanges } from '../../domain/editor/changes';
import { type Draft, isChanged, originalsOf } from '../../domain/editor/draft';
import type { EditorEvent, EditorState } from '../../domain/editor/reducer';
import type { Entry, EntryValues } from '../../domain/entry';
import { dayAndTime } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentNow } from '../../domain/zone';
import { haptics } from '../../platform/haptics';
import { announce } from '../../platform/screenReader';
import { entryById } from '../../storage/entries';
import { attempt } from '../core/attempt';
import { useDiary, useMedications, useWording } from '../core/contexts';
import { showNotice } from '../core/notices';
import { useDeleteEntry } from '../diary/deleteEntry';
import { dispatch, editorState, onEditorChange } from './store';

/** Carries out the editor's steps (checking, saving, deleting), and tells it how each ended. */
export function useEditorWrites(): void {
  const wording = useWording();
  const { t, format } = wording;
  const diary = useDiary();
  const medications = useMedications();
  const queries = useQueryClient();
  const deleteEntry = useDeleteEntry();

  function offerUndo(text: string, originals: Entry[], ids: string[]): void {
    // A second dose that the edit removed, or that Undo did. If this fails, the next start purges it.
    const purge = (id?: string): void => void (id && purgeEntries(diary, id).catch(() => {}));
    const undo = (): void =>
      void attempt(undoEdit(diary, originals, ids), 'notRestored').then(() => purge(ids[originals.length]));
    showNotice({
      text,
      action: { label: t('common.undo'), run: undo },
      onLapse: () => purge(originals[ids.length]?.id),
    });
  }

  async function save(draft: Draft, entries: EntryValues[]): Promise<EditorEvent> {
    const originals = originalsOf(draft);
    const ids = await saveEntries(diary, entries, ...originals);
    haptics.saved();
    // Waits for the Diary's own reading, so that the editor never closes on the one before.
    await queries.refetchQueries({ queryKey: ['summary'], type: 'active' }, { cancelRefetch: false });
    const today = dayOf(momentNow(diary.clock));
    const { atMs, offsetMin } = entries[0]!;
    if (draft.original)
      offerUndo(describeChanges([originals, entries], medications, today, wording), originals, ids);
    else if (draft.moment)
      showNotice({ text: t('editor.savedAt', { when: dayAndTime(format, draft.moment, today) }) });
    else announce(t('editor.saved'));
    return { type: 'done', saved: { id: ids[0]!, atMs, offsetMin, isNew: !draft.original } };
  }

  async function carryOut({ step, draft }: EditorState): Promise<EditorEvent | null> {
    if (step.status === 'saving') return save(draft, step.entries);
    if (step.status === 'checking')
      return {
        type: 'checked',
        slips: await findSlips(diary, step.entries, originalsOf(draft), medications),
      };
    if (step.status !== 'deleting') return null;
    // A delete that fails says why itself.
    return (await deleteEntry(...originalsOf(draft))) ? { type: 'done' } : { type: 'fail', failure: null };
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

  // The open entry can be deleted from the list beside it, or changed by an Undo.
  useEffect(() => {
    let lastNoticed: Entry | undefined;
    async function compare(original: Entry): Promise<void> {
      const stored = await diary.db.read((sql) => entryById(sql, original.id));
      const { draft } = editorState();
      if (stored?.updatedAt === original.updatedAt || original === lastNoticed) return;
      if (!originalsOf(draft).includes(original)) return;
      lastNoticed = original;
      dispatch(isChanged(draft) ? { type: 'question', question: { kind: 'outdated' } } : { type: 'close' });
    }
    return diary.db.onChange((topics) => {
      const { step, draft } = editorState();
      if (step.status !== 'editing' || !topics.includes('entries')) return;
      for (const original of originalsOf(draft)) compare(original).catch(() => {});
    });
  }, [diary]);
}
