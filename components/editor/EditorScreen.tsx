import { useFocusEffect, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { askToCloseEditor } from '@/lib/hooks/editor/closeEditor';
import { noteScreenInFront, noteScreenMounted, useIsEditorInView } from '@/lib/hooks/editor/passage';
import { hasColumnWhenUnfolded, holdDraftInFront } from '@/lib/hooks/editor/placement';
import { useRestingDraft } from '@/lib/hooks/editor/restingDraft';
import { useEditor } from '@/lib/hooks/editor/session';
import { goBack } from '@/lib/hooks/core/navigation';
import { useIsWide } from '../ui/layout';
import { Editor } from './Editor';

/** The editor over another screen. It leaves when the draft closes, or moves to its column on unfolding. */
export function EditorScreen(): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isInView = useIsEditorInView();
  useRestingDraft();
  useEffect(() => noteScreenMounted(), []);
  useFocusEffect(noteScreenInFront);
  useFocusEffect(holdDraftInFront);

  useFocusEffect(
    useCallback(() => {
      const isOver = useEditor.getState().status === 'closed';
      if (isOver || (isWide && hasColumnWhenUnfolded())) return goBack();
      const stopGuarding = navigation.addListener('beforeRemove', (leaving) => {
        if (useEditor.getState().status === 'closed') return;
        leaving.preventDefault();
        void askToCloseEditor();
      });
      const unsubscribe = useEditor.subscribe(({ status }, before) => {
        if (status === 'closed' && before.status !== 'closed') goBack();
      });
      return () => {
        stopGuarding();
        unsubscribe();
      };
    }, [navigation, isWide]),
  );

  return (
    <View className="w-full max-w-[600px] flex-1 self-center">{(isInView || !isWide) && <Editor />}</View>
  );
}
