import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ListItem, listItems } from '@/lib/domain/diary/items';
import { FIRST_ROWS, nextReach, type Reach } from '@/lib/domain/diary/reach';
import type { Day } from '@/lib/domain/time';
import { useStretch } from '@/lib/hooks/diary/stretch';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { DiaryItem } from './DiaryItem';
import { Hero } from './Hero';

/** The last row scrolls clear of the floating button. */
const CONTENT = { paddingBottom: 96 };
const DRAW_DISTANCE = 200;
/** With this many items above the screen, the way back to today is offered. */
const AWAY_ITEMS = 12;

/** New items are painted, and the list has found its place among them, before more are read. */
const SETTLE_MS = 120;

const keyOf = ({ key }: ListItem): string => key;
const kindOf = ({ kind }: ListItem): string => kind;

interface Props {
  /** Where the list starts, or null for the top. To go elsewhere, mount it anew. */
  soughtDay: Day | null;
  isSummaryPending: boolean;
  /** Reports the day at the top of the screen once that is far from today, and null when it is near. */
  onWander(day: Day | null): void;
}

export function DiaryList({ soughtDay, isSummaryPending, onWander }: Props): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [reach, setReach] = useState<Reach>({ topDay: soughtDay, rows: FIRST_ROWS });
  const [openDay, setOpenDay] = useState<Day | null>(null);
  const { data: stretch, isPlaceholderData, error, refetch } = useStretch(reach, openDay);
  const items = stretch ? listItems(stretch, soughtDay) : [];

  function follow(): void {
    const visible = list.current?.computeVisibleIndices();
    const first = visible && items[visible.startIndex];
    if (!stretch || !first || isPlaceholderData) return;
    onWander(stretch.topDay !== null || visible.startIndex > AWAY_ITEMS ? first.day : null);
    const next = nextReach(stretch, items, visible);
    if (next && (next.topDay !== reach.topDay || next.rows !== reach.rows)) setReach(next);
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
  return (
    <FlashList
      ref={list}
      testID="diary-list"
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, target }) => (
        <DiaryItem item={item} isStuck={target === 'StickyHeader'} onOpenSensor={setOpenDay} />
      )}
      stickyHeaderIndices={items.flatMap(({ kind }, index) => (kind === 'day' ? index : []))}
      drawDistance={DRAW_DISTANCE}
      contentContainerStyle={CONTENT}
      onScroll={follow}
    />
  );
}
