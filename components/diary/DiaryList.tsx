import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ListItem, listItems } from '@/lib/domain/diary/items';
import { firstPage, nextPage } from '@/lib/domain/diary/paging';
import type { Day } from '@/lib/domain/time';
import { useLastDoses } from '@/lib/hooks/diary/lastDoses';
import { useDiaryPage } from '@/lib/hooks/diary/pages';
import { useSummary } from '@/lib/hooks/diary/summary';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { DayList } from './DayList';
import { DiaryItem, DiaryTop } from './DiaryItem';

/** The last row scrolls clear of the floating button. */
const CONTENT = { paddingBottom: 96 };

/** After new items arrive, the list corrects its scroll position. Until then it misreports what is on screen. */
const SETTLE_MS = 120;

interface Props {
  /** The day to open on, or null for the top. */
  startDay: Day | null;
  /** Reports the day at the top of the screen, or null while the hero is there. */
  onDayChange(day: Day | null): void;
}

export function DiaryList({ startDay, onDayChange }: Props): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const [request, setRequest] = useState(() => firstPage(startDay));
  const [openDays, setOpenDays] = useState<Day[]>([]);
  // The list waits for its top, which would otherwise be measured twice and push the rows down.
  const isTopLoading = [useSummary(), useLastDoses()].some(
    ({ isPending, isFetched }) => isPending && !isFetched,
  );
  const { data: page, isPlaceholderData, error, refetch } = useDiaryPage(request, openDays);
  const items = page ? listItems(page, startDay) : [];

  function toggleSensor(day: Day): void {
    setOpenDays((open) => (open.includes(day) ? open.filter((other) => other !== day) : [...open, day]));
  }

  function followScroll(): void {
    const visible = list.current?.getWindowSize().height ? list.current.computeVisibleIndices() : null;
    const first = visible && items[visible.startIndex];
    if (!page || !first || isPlaceholderData) return;

    onDayChange(first.kind === 'summary' ? null : first.day);
    const next = nextPage(page, items, visible);
    if (next && (next.topDay !== request.topDay || next.rows !== request.rows)) setRequest(next);
  }
  useEffect(() => {
    const timer = setTimeout(followScroll, SETTLE_MS);
    return () => clearTimeout(timer);
  });

  if (error) {
    return (
      <Column>
        <LoadFailed error={error} onRetry={() => void refetch()} />
        <DiaryTop />
      </Column>
    );
  }
  if (!page || isTopLoading) return <Loading />;
  return (
    <DayList
      ref={list}
      testID="diary-list"
      data={items}
      renderItem={({ item, target }) => (
        <DiaryItem item={item} isStuck={target === 'StickyHeader'} onToggleSensor={toggleSensor} />
      )}
      contentContainerStyle={CONTENT}
      onScroll={followScroll}
    />
  );
}
