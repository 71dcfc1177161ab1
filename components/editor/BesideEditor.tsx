import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { startDraft } from '@/lib/domain/editor/draft';
import { useFormat } from '@/lib/hooks/contexts';
import { offerRoom, showEditor } from '@/lib/hooks/editor/placement';
import { beginSession, useEditor } from '@/lib/hooks/editor/session';
import { useIsWide } from '../ui/layout';
import { Editor } from './Editor';

function EditorColumn(): ReactElement {
  const format = useFormat();
  const isInFront = useIsFocused();
  const isIdle = useEditor(({ status }) => status === 'closed' || status === 'resting');
  const isClosed = useEditor(({ status }) => status === 'closed');
  useLayoutEffect(() => {
    if (isInFront && isIdle) beginSession(startDraft(null, format), { status: 'resting' });
  }, [isInFront, isIdle, isClosed, format]);
  return <View className="flex-1 border-l border-divider bg-page">{isInFront && <Editor isColumn />}</View>;
}

/** On a wide screen, sets the editor beside its children. Folding moves an open draft to the front. */
export function BesideEditor({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  useFocusEffect(
    useCallback(() => {
      const withdraw = offerRoom(isWide ? 'column' : 'folded');
      if (useEditor.getState().status === 'open') showEditor();
      return withdraw;
    }, [isWide]),
  );
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {isWide && <EditorColumn />}
    </View>
  );
}
