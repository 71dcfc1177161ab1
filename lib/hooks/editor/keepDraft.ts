import { useEffect } from 'react';
import type { Diary } from '../../actions/diary';
import { keepDraft } from '../../actions/saveEntries';
import { isWriting, unsavedDraft } from '../../domain/editor/reducer';
import { onLeavingApp } from '../../platform/foreground';
import type { Database } from '../../storage/database';
import { readDraft } from '../../storage/draft';
import { useDiary } from '../core/contexts';
import { useNow } from '../core/now';
import { dispatch, editorState, onEditorChange, resetEditor } from './store';

/** Fast typing makes one write, not one a key. */
const PAUSE_MS = 200;

/** Keeps the stored draft equal to the one in the editor. Returns how to stop. */
function mirrorDraft(diary: Diary): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stored = unsavedDraft(editorState());

  function write(): void {
    const state = editorState();
    const draft = unsavedDraft(state);
    // Queued behind a Save, a write would bring back the draft that the Save has just cleared.
    if (draft === stored || isWriting(state)) return;
    stored = draft;
    // The form itself is unharmed, and Save will name the cause if it lasts.
    keepDraft(diary, draft && { draft, changedAtMs: state.changedAtMs }).catch(() => {});
  }

  const stops = [
    () => clearTimeout(timer),
    onLeavingApp(write),
    useNow.subscribe(() => dispatch({ type: 'tick' })),
    onEditorChange((state, before) => {
      clearTimeout(timer);
      if (state.lastSaved !== before.lastSaved) stored = null;
      if (unsavedDraft(state)) timer = setTimeout(write, PAUSE_MS);
      else write();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useDraftKeeping(): void {
  const diary = useDiary();
  useEffect(() => mirrorDraft(diary), [diary]);
}

/** Starts the editor afresh, on what was being typed when the app last stopped. */
export async function restoreDraft(db: Database): Promise<void> {
  resetEditor();
  const kept = await db.read(readDraft);
  if (kept) dispatch({ type: 'restore', ...kept });
}
