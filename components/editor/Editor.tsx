import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { isOpen } from '@/lib/domain/editor/reducer';
import type { Wording } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { showChartsSince } from '@/lib/hooks/charts/period';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { dispatch, editorState, useDraft, useDraftWording, useEditor } from '@/lib/hooks/editor/store';
import { Button } from '../ui/Button';
import { KeySurface } from '../ui/KeySurface';
import { NoticeSlot } from '../ui/NoticeHost';
import { Page } from '../ui/Screen';
import { CarbsCard } from './CarbsCard';
import { EditorHeader } from './EditorHeader';
import { CardScroller } from './FieldCard';
import { GlucoseCard } from './GlucoseCard';
import { InsulinCard } from './InsulinCard';
import { Keypad } from './Keypad';
import { useEditorLayout } from './layout';
import { NoteCard } from './NoteCard';
import { SaveBar } from './SaveBar';
import { TimeCard } from './TimeCard';

/** Android's Back acts as Close, also in the editor's column, so it asks about unsaved changes. */
function onAndroidBack(): boolean {
  const wasOpen = isOpen(editorState());
  if (wasOpen) dispatch({ type: 'close' });
  return wasOpen;
}

function ChartsSince({ t }: Wording): ReactElement {
  const day = dayOf(useDraftMoment());
  return (
    <Button
      look="outline"
      icon="analytics-outline"
      label={t('editor.note.chartsSince')}
      onPress={() => showChartsSince(day)}
    />
  );
}

interface Props {
  /** It is beside a list, and notices float over that list. */
  isColumn?: boolean;
  isAboveTabs?: boolean;
}

/** One form for adding and editing. The cards can scroll, and the keypad stays in place. */
export function Editor({ isColumn, isAboveTabs = false }: Props): ReactElement {
  const { isSideways, keyHeight } = useEditorLayout();
  const wording = useDraftWording();
  const isNote = useDraft((draft) => draft.originalNote !== null);
  const hasTimeCard = useEditor(({ fieldBeforeTime }) => fieldBeforeTime !== null);
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', onAndroidBack).remove;
  }, []);

  return (
    <Page>
      <KeySurface className={`w-full flex-1 self-center ${isSideways ? 'max-w-[840px]' : 'max-w-[600px]'}`}>
        <EditorHeader {...wording} />
        <View className={isSideways ? 'flex-1 flex-row' : 'flex-1'}>
          <View className="flex-1">
            <CardScroller>
              {hasTimeCard && <TimeCard {...wording} />}
              {!isNote && <GlucoseCard {...wording} />}
              {!isNote && <CarbsCard {...wording} />}
              {!isNote && <InsulinCard {...wording} />}
              <NoteCard {...wording} />
              {isNote && <ChartsSince {...wording} />}
            </CardScroller>
            {!isColumn && <NoticeSlot />}
            <SaveBar {...wording} />
          </View>
          <Keypad {...wording} isSideways={isSideways} isAboveTabs={isAboveTabs} keyHeight={keyHeight} />
        </View>
      </KeySurface>
    </Page>
  );
}
