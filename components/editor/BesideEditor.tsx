import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { blankDraft } from '@/lib/domain/editor/draft';
import { useFormat } from '@/lib/hooks/core/contexts';
import { dispatch, useEditor } from '@/lib/hooks/editor/store';
import { useNoticeMargin } from '../ui/NoticeHost';
import { Editor } from './Editor';
import { useEditorLayout } from './layout';

interface ColumnProps {
  isAboveTabs?: boolean;
}

/** With no entry open, the column shows a blank form that is ready for keys. */
function EditorColumn(props: ColumnProps): ReactElement {
  const widthPercent = useEditorLayout().isSideways ? 62 : 50;
  useNoticeMargin(widthPercent);
  const format = useFormat();
  const isInFront = useIsFocused();
  const isClosed = useEditor(({ step }) => step.status === 'closed');
  useLayoutEffect(() => {
    if (isInFront) dispatch({ type: 'idle', draft: blankDraft(format) });
  }, [isInFront, isClosed, format]);
  return (
    <View className="border-l border-divider bg-page" style={{ width: `${widthPercent}%` }}>
      {isInFront && <Editor isColumn {...props} />}
    </View>
  );
}

/** On a wide screen, sets the editor beside its children. EditorHost lists the screens that do this. */
export function BesideEditor({ children, isAboveTabs }: ColumnProps & { children: ReactNode }): ReactElement {
  const { hasColumn } = useEditorLayout();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {hasColumn && <EditorColumn isAboveTabs={isAboveTabs} />}
    </View>
  );
}
