import { type ReactElement, useState } from 'react';
import { useEditor } from '@/lib/hooks/editor/session';
import { Page } from '../ui/Screen';
import { CarbsCard } from './CarbsCard';
import { CardScroller } from './CardScroller';
import { EditorFoot } from './EditorFoot';
import { EditorHeader } from './EditorHeader';
import { GlucoseCard } from './GlucoseCard';
import { InsulinCard } from './InsulinCard';
import { NoteCard } from './NoteCard';
import { TimeCard } from './TimeCard';

/** One form for adding and editing. The cards scroll where they must; the keypad and Save never do. */
export function Editor({ isAboveTabs = false }: { isAboveTabs?: boolean }): ReactElement | null {
  const hasDraft = useEditor(({ draft }) => draft !== null);
  const hasTimeProblem = useEditor(({ problems }) => problems.time !== undefined);
  const [isPickingTime, setIsPickingTime] = useState(false);
  if (hasTimeProblem && !isPickingTime) setIsPickingTime(true);
  if (!hasDraft) return null;

  return (
    <Page>
      <EditorHeader isPickingTime={isPickingTime} onPickTime={() => setIsPickingTime(!isPickingTime)} />
      <CardScroller>
        {isPickingTime && <TimeCard onDone={() => setIsPickingTime(false)} />}
        <GlucoseCard />
        <CarbsCard />
        <InsulinCard />
        <NoteCard />
      </CardScroller>
      <EditorFoot isAboveTabs={isAboveTabs} />
    </Page>
  );
}
