import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { isOpen } from '@/lib/domain/editor/reducer';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useHints } from '@/lib/hooks/editor/hints';
import { dispatch, editorState, useEditor } from '@/lib/hooks/editor/store';
import { haptics } from '@/lib/platform/haptics';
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
  const { meals, lastMgdl, suggestion } = useHints();
  const medications = useMedications();
  const hasTimeCard = useEditor(({ fieldBeforeTime }) => fieldBeforeTime !== null);
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', onAndroidBack).remove;
  }, []);

  function save(): void {
    dispatch({ type: 'save', suggestion, medications });
    if (Object.keys(editorState().problems).length > 0) haptics.refused();
  }

  return (
    <Page>
      <View className={`w-full flex-1 self-center ${isSideways ? 'max-w-[840px]' : 'max-w-[600px]'}`}>
        <EditorHeader />
        <View className={isSideways ? 'flex-1 flex-row' : 'flex-1'}>
          <CardScroller>
            {hasTimeCard && <TimeCard />}
            <GlucoseCard lastMgdl={lastMgdl} suggestion={suggestion} />
            <CarbsCard meals={meals} />
            <InsulinCard />
            <NoteCard />
          </CardScroller>
          <Keypad isSideways={isSideways} isAboveTabs={isAboveTabs} keyHeight={keyHeight} onSave={save} />
        </View>
      </View>
    </Page>
  );
}
