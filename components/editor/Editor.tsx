import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { isOpen } from '@/lib/domain/editor/reducer';
import { dispatch, editorState, useDraftWording, useEditor } from '@/lib/hooks/editor/store';
import { Page } from '../ui/Screen';
import { CarbsCard } from './CarbsCard';
import { EditorHeader } from './EditorHeader';
import { CardScroller } from './FieldCard';
import { GlucoseCard } from './GlucoseCard';
import { InsulinCard } from './InsulinCard';
import { Keypad } from './Keypad';
import { useEditorLayout } from './layout';
import { NoteCard } from './NoteCard';
import { TimeCard } from './TimeCard';

/** Android's Back closes an open entry, in its column too, and never past an unsaved change. */
function onAndroidBack(): boolean {
  const wasOpen = isOpen(editorState());
  if (wasOpen) dispatch({ type: 'close' });
  return wasOpen;
}

/** One form for adding and editing. The cards scroll where they must; the keypad and Save never do. */
export function Editor({ isAboveTabs = false }: { isAboveTabs?: boolean }): ReactElement {
  const { isSideways, keyHeight } = useEditorLayout();
  const wording = useDraftWording();
  const hasTimeCard = useEditor(({ fieldBeforeTime }) => fieldBeforeTime !== null);
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', onAndroidBack).remove;
  }, []);

  return (
    <Page>
      <View className={`w-full flex-1 self-center ${isSideways ? 'max-w-[840px]' : 'max-w-[600px]'}`}>
        <EditorHeader {...wording} />
        <View className={isSideways ? 'flex-1 flex-row' : 'flex-1'}>
          <CardScroller>
            {hasTimeCard && <TimeCard {...wording} />}
            <GlucoseCard {...wording} />
            <CarbsCard {...wording} />
            <InsulinCard {...wording} />
            <NoteCard {...wording} />
          </CardScroller>
          <Keypad {...wording} isSideways={isSideways} isAboveTabs={isAboveTabs} keyHeight={keyHeight} />
        </View>
      </View>
    </Page>
  );
}
