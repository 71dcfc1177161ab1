import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { type ListItem, listItems } from '@/lib/domain/diary/items';
import { firstReach, nextReach, type Reach } from '@/lib/domain/diary/reach';
import type { Day } from '@/lib/domain/time';
import { useStretch } from '@/lib/hooks/diary/stretch';
import type { Visit } from '@/lib/hooks/diary/visit';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { DiaryItem } from './DiaryItem';
import { FirstItems } from './FirstItems';
import { Hero } from './Hero';
import { DRAW_DISTANCE, FEW_FIRST_PASSES } from './listTuning';

/** The last row scrolls clear of the floating button. */
const CONTENT = { paddingBottom: 96 };

/** New items are painted, and the list has found its place among them, before more are read. */
const SETTLE_MS = 120;

const keyOf = ({ key }: ListItem): string => key;
const kindOf = ({ kind }: ListItem): string => kind;

function startOf(visit: Visit): { visit: Visit; reach: Reach; openDays: Day[] } {
  return { visit, reach: firstReach(visit.day), openDays: [] };
}

interface Props {
  visit: Visit;
  isSummaryPending: boolean;
  /** Reports the day at the top of the screen, or null while the hero is there. */
  onWander(day: Day | null): void;
}

export function DiaryList({ visit, isSummaryPending, onWander }: Props): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [wanted, setWanted] = useState(startOf(visit));
  if (wanted.visit !== visit) setWanted(startOf(visit));
  const { reach, openDays } = wanted;
  const { data: stretch, isPlaceholderData, error, refetch } = useStretch(reach, openDays);
  // The old place stays on screen until the new one is read, and the list is then mounted afresh at its top.
  const [shown, setShown] = useState(visit);
  if (shown !== wanted.visit && !isPlaceholderData) setShown(wanted.visit);
  const items = stretch ? listItems(stretch, shown.day) : [];
  const isArriving = useDeferredValue(shown) !== shown;
  // At the start the rows on screen are drawn first, and those just beyond a moment later.
  const drawDistance = useDeferredValue(Boolean(stretch) && !isSummaryPending, false) ? DRAW_DISTANCE : 0;

  function toggleSensor(day: Day): void {
    setWanted(({ openDays: open, ...rest }) => ({
      ...rest,
      openDays: open.includes(day) ? open.filter((other) => other !== day) : [...open, day],
    }));
  }

  function follow(): void {
    const visible = list.current?.getWindowSize().height ? list.current.computeVisibleIndices() : null;
    const first = visible && items[visible.startIndex];
    if (!stretch || !first || isPlaceholderData) return;

    onWander(first.kind === 'summary' ? null : first.day);
    const next = nextReach(stretch, items, visible);
    const isNew = next && (next.topDay !== reach.topDay || next.rows !== reach.rows);
    if (isNew) setWanted((before) => (before === wanted ? { ...before, reach: next } : before));
  }
  useEffect(() => {
    const timer = setTimeout(follow, SETTLE_MS);
    return () => clearTimeout(timer);
  });

  if (error) {
    return (
      <Column>
        <Hero />
        <LoadFailed error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (!stretch || isSummaryPending) return <Loading />;
  if (isArriving) return <FirstItems items={items} />;
  return (
    <FlashList
      key={shown.number}
      ref={list}
      testID="diary-list"
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, target }) => (
        <DiaryItem item={item} isStuck={target === 'StickyHeader'} onToggleSensor={toggleSensor} />
      )}
      stickyHeaderIndices={items.flatMap(({ kind }, index) => (kind === 'day' ? index : []))}
      drawDistance={drawDistance}
      overrideProps={FEW_FIRST_PASSES}
      contentContainerStyle={CONTENT}
      onScroll={follow}
    />
  );
}
