import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { EditorField } from '@/lib/domain/editor/draft';
import { useIsEditorInView } from '@/lib/hooks/editor/passage';
import { useEditor } from '@/lib/hooks/editor/session';

/** Gives the active field the caret, so that a hardware keyboard types where the keypad does. */
export function useFieldFocus(field: EditorField): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const isActive = useEditor(({ activeField, status }) => activeField === field && status === 'open');
  const wantsFocus = useIsEditorInView() && isActive;
  useEffect(() => {
    if (!wantsFocus) return;
    // Android leaves the note's keyboard up when focus moves to a field that has none.
    if (field !== 'note' && Keyboard.isVisible()) Keyboard.dismiss();
    input.current?.focus();
  }, [wantsFocus, field]);

  // Beside the Diary the form outlives a Save. A caret left in Insulin would take the next reading as a dose.
  const isLeftBehind = useEditor(({ activeField, status }) => activeField !== field && status === 'resting');
  useEffect(() => {
    if (isLeftBehind) input.current?.blur();
  }, [isLeftBehind]);
  return input;
}
