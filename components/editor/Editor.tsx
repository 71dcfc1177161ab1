import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useEditor } from '@/lib/hooks/editor/session';
import { Page } from '../ui/Screen';
import { CarbsCard } from './CarbsCard';
import { EditorFoot } from './EditorFoot';
import { EditorHeader } from './EditorHeader';
import { RevealContext } from './FieldCard';
import { GlucoseCard } from './GlucoseCard';
import { InsulinCard } from './InsulinCard';
import { NoteCard } from './NoteCard';
import { TimeCard } from './TimeCard';

/** One form for adding and editing. The cards scroll where they must; the keypad and Save never do. */
export function Editor({ isColumn = false }: { isColumn?: boolean }): ReactElement | null {
  const hasDraft = useEditor(({ draft }) => draft !== null);
  const hasTimeProblem = useEditor(({ problems }) => problems.time !== undefined);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const cards = useRef<View>(null);
  if (!hasDraft) return null;

  function reveal(card: View): void {
    if (!cards.current) return;
    card.measureLayout(cards.current, (_, y) => scroller.current?.scrollTo({ y, animated: false }));
  }

  return (
    <Page>
      <EditorHeader isPickingTime={isPickingTime} onPickTime={() => setIsPickingTime(!isPickingTime)} />
      <ScrollView ref={scroller} className="flex-1" keyboardShouldPersistTaps="always">
        <View ref={cards} collapsable={false} className="gap-1 px-2 pb-2">
          <RevealContext value={reveal}>
            {(isPickingTime || hasTimeProblem) && <TimeCard onDone={() => setIsPickingTime(false)} />}
            <GlucoseCard />
            <CarbsCard />
            <InsulinCard />
            <NoteCard />
          </RevealContext>
        </View>
      </ScrollView>
      <EditorFoot isAboveTabs={isColumn} />
    </Page>
  );
}
