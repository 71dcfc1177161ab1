import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { offerRoom } from '@/lib/hooks/editor/placement';
import { useRestingDraft } from '@/lib/hooks/editor/restingDraft';
import { useEditor } from '@/lib/hooks/editor/session';
import { useIsWide } from '../ui/layout';
import { Editor } from './Editor';

interface ColumnProps {
  isAboveTabs?: boolean;
}

function StandingEditor(props: ColumnProps): ReactElement {
  useRestingDraft(useEditor(({ status }) => status === 'closed'));
  return <Editor {...props} />;
}

/** Only the screen in front holds the editor, but the others keep its room. */
function EditorColumn(props: ColumnProps): ReactElement {
  const isInFront = useIsFocused();
  return (
    <View className="flex-1 border-l border-divider bg-page">
      {isInFront && <StandingEditor {...props} />}
    </View>
  );
}

/** On a wide screen, sets the editor beside its children. Folding moves an open draft to the front. */
export function BesideEditor({ children, isAboveTabs }: ColumnProps & { children: ReactNode }): ReactElement {
  const isWide = useIsWide();
  useFocusEffect(useCallback(() => offerRoom(isWide ? 'column' : 'folded'), [isWide]));
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {isWide && <EditorColumn isAboveTabs={isAboveTabs} />}
    </View>
  );
}
