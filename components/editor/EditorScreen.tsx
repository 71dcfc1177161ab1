import { useFocusEffect, useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { startDraft } from '@/lib/domain/editor/draft';
import { useFormat } from '@/lib/hooks/contexts';
import { askToCloseEditor } from '@/lib/hooks/editor/closeEditor';
import { coverScreen, hasColumnWhenUnfolded } from '@/lib/hooks/editor/placement';
import { beginSession, useEditor } from '@/lib/hooks/editor/session';
import { goBack } from '@/lib/hooks/navigation';
import { useIsWide } from '../ui/layout';
import { Editor } from './Editor';

/** The editor over another screen. It leaves when the draft closes, or moves to its column on unfolding. */
export function EditorScreen(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const movesToColumn = useIsWide() && hasColumnWhenUnfolded();
  useFocusEffect(coverScreen);

  const beginIfReachedByLink = useEffectEvent(() => {
    if (useEditor.getState().status !== 'open') beginSession(startDraft(null, format));
  });
  useLayoutEffect(() => beginIfReachedByLink(), []);

  useEffect(() => {
    if (movesToColumn) return goBack();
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
  }, [navigation, movesToColumn]);

  return (
    <View className="w-full max-w-[600px] flex-1 self-center">
      <Editor />
    </View>
  );
}
