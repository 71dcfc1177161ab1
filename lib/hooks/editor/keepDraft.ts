import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { Diary } from '../../actions/diary';
import { keepDraft } from '../../actions/saveEntries';
import { type EditorState, isWriting, unsavedDraft } from '../../domain/editor/reducer';
import { onLeavingApp } from '../../platform/foreground';
import type { Database } from '../../storage/database';
import { readDraft } from '../../storage/draft';
import { useDiary } from '../core/contexts';
import { useNow } from '../core/now';
import { dispatch, editorState, onEditorChange, resetEditor } from './store';

/** How long after a change the draft is stored. Keys pressed meanwhile share that write, and do not postpone it. */
const WRITE_AFTER_MS = 300;

/** The parts of the editor that are stored, or null if it has nothing to lose. */
function storedParts(state: EditorState): unknown[] | null {
  return unsavedDraft(state) && [state.draft, state.activeField, state.fieldBeforeTime];
}

/** Keeps the stored draft equal to the one in the editor. Returns how to stop. */
function mirrorDraft(diary: Diary): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stored = storedParts(editorState());

  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    const state = editorState();
    const parts = storedParts(state);
    // Queued behind a Save, a write would bring back the draft that the Save has just cleared.
    if (shallow(parts, stored) || isWriting(state)) return;
    stored = parts;
    // A failure loses nothing on screen, and Save will name the cause if it lasts.
    keepDraft(diary, parts && state).catch(() => {});
  }

  const stops = [
    () => clearTimeout(timer),
    onLeavingApp(write),
    useNow.subscribe(() => dispatch({ type: 'tick' })),
    onEditorChange((state, before) => {
      if (state.lastSaved !== before.lastSaved) stored = null;
      if (unsavedDraft(state)) timer ??= setTimeout(write, WRITE_AFTER_MS);
      else write();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useDraftKeeping(): void {
  const diary = useDiary();
  useEffect(() => mirrorDraft(diary), [diary]);
}

/** Resets the editor, and reopens what was being typed when the app last stopped. */
export async function restoreDraft(db: Database): Promise<void> {
  resetEditor();
  const kept = await db.read(readDraft);
  if (kept) dispatch({ type: 'restore', ...kept });
}
