import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { blankDraft, type Draft, type EditorField } from '../../domain/editor/draft';
import { type EditorEvent, type EditorState, INITIAL_STATE, reduceEditor } from '../../domain/editor/reducer';
import type { Phone } from '../../domain/editor/time';
import { createFormatter, type Wording } from '../../domain/format';
import { useWording } from '../core/contexts';
import { deviceClock, useDevice } from '../core/device';

const phone: Phone = { ...deviceClock, uses24Hours: () => useDevice.getState().uses24Hours };

/** Outside React, so that folding and rotating never reset it. */
const store = createStore<EditorState>(() => INITIAL_STATE);

export const { getState: editorState, subscribe: onEditorChange } = store;

/** The only way to change the editor. */
export function dispatch(event: EditorEvent): void {
  store.setState((state) => reduceEditor(state, event, phone), true);
}

/** An `edit` event whose changes follow from the draft as it is at that moment. */
export function editDraft(field: EditorField, change: (draft: Draft) => Partial<Draft>): void {
  dispatch({ type: 'edit', field, changes: change(editorState().draft) });
}

/** For when the diary that the editor was working on has been replaced. */
export function resetEditor(): void {
  // A form that stays on screen reports its suggestion only when that changes.
  store.setState(({ suggestion }) => ({ ...INITIAL_STATE, suggestion }), true);
}

export function useEditor<Part>(select: (state: EditorState) => Part): Part {
  return useSyncExternalStore(onEditorChange, () => select(editorState()));
}

export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useSyncExternalStore(onEditorChange, () => select(editorState().draft));
}

/** Words numbers in the units that the draft is typed in. */
export function useDraftWording(): Wording {
  const { t, format } = useWording();
  const units = useDraft((draft) => draft.units);
  return {
    t,
    format: shallow(units, blankDraft(format).units)
      ? format
      : createFormatter(t, format, units, format.targets),
  };
}
