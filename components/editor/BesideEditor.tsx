import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { offerRoom } from '@/lib/hooks/editor/placement';
import { useRestingDraft } from '@/lib/hooks/editor/restingDraft';
import { useEditor } from '@/lib/hooks/editor/session';
import { useIsWide } from '../ui/layout';
import { Editor } from './Editor';

function EditorColumn(): ReactElement {
  useRestingDraft(useEditor(({ status }) => status === 'closed'));
  return <Editor isColumn />;
}

/** On a wide screen, sets the editor beside its children. Folding moves an open draft to the front. */
export function BesideEditor({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  useFocusEffect(useCallback(() => offerRoom(isWide ? 'column' : 'folded'), [isWide]));
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {isWide && (
        <View className="flex-1 border-l border-divider bg-page">
          <WhileInFront>
            <EditorColumn />
          </WhileInFront>
        </View>
      )}
    </View>
  );
}

function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}
