import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { isOpen } from '@/lib/domain/editor/reducer';
import { isOnlyNote } from '@/lib/domain/editor/resolve';
import type { Wording } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { showChartsSince } from '@/lib/hooks/charts/period';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { dispatch, editorState, useDraft, useDraftWording, useEditor } from '@/lib/hooks/editor/store';
import { Button } from '../ui/Button';
import { Problem } from '../ui/Problem';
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

/** What stands in the way of Save and belongs to no one field. */
function SaveProblem({ t }: Wording): ReactElement | null {
  const problem = useEditor(
    ({ failure, problems }) => failure ?? (problems.entry && t('editor.problem.empty')),
  );
  const isNoteOffered = useEditor(({ problems, draft }) => problems.entry !== undefined && isOnlyNote(draft));
  if (!problem) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1 border-t border-divider bg-card px-2 py-1">
      <View className="min-w-[130px] flex-1">
        <Problem text={problem} />
      </View>
      {isNoteOffered && (
        <Button
          look="quiet"
          maxScale={1.3}
          label={t('editor.note.keep')}
          onPress={() => dispatch({ type: 'keepAsNote' })}
          className="border border-edge"
        />
      )}
    </View>
  );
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

/** One form for adding and editing. The cards scroll where they must; the keypad and Save never do. */
export function Editor({ isAboveTabs = false }: { isAboveTabs?: boolean }): ReactElement {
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
      <View className={`w-full flex-1 self-center ${isSideways ? 'max-w-[840px]' : 'max-w-[600px]'}`}>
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
            <SaveProblem {...wording} />
          </View>
          <Keypad {...wording} isSideways={isSideways} isAboveTabs={isAboveTabs} keyHeight={keyHeight} />
        </View>
      </View>
    </Page>
  );
}
