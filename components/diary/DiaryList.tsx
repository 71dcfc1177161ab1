import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { listedDay } from '@/lib/domain/diary/day';
import { type ListItem, listItems } from '@/lib/domain/diary/items';
import { firstPage, nextPage } from '@/lib/domain/diary/paging';
import type { Day } from '@/lib/domain/time';
import { useLastDoses, useLastLines } from '@/lib/hooks/diary/lastLogged';
import { useDiaryPage, useIsReloading, useTodaySpan } from '@/lib/hooks/diary/pages';
import { type SavedRow, useOnSaved } from '@/lib/hooks/diary/saved';
import { useSummary } from '@/lib/hooks/diary/summary';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { DayList } from './DayList';
import { DiaryItem, DiaryTop } from './DiaryItem';

/** The floating button covers this much of the list's bottom, and a sticky header this much of its top. */
const COVERED = { foot: 80, top: 44 };
export const CLEAR_OF_BUTTON = { paddingBottom: COVERED.foot + 16 };

/** After new items arrive, the list corrects its scroll position. Until then it misreports what is on screen. */
const SETTLE_MS = 120;

function bringIntoView(list: FlashListRef<ListItem>, index: number): void {
  const { y, height } = list.getLayout(index)!;
  const offset = list.getAbsoluteLastScrollOffset();
  const clearHeight = list.getWindowSize().height - COVERED.foot;
  if (y >= offset + COVERED.top && y + height <= offset + clearHeight) return;
  if (index === 0 || y + height <= clearHeight) list.scrollToTop({ animated: false });
  else void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
}

export interface ListStart {
  /** The day to open on, or null for the top. */
  day: Day | null;
  /** A row to bring into view there. */
  saved?: SavedRow;
}

interface Props {
  /** The route of the screen that shows the list. */
  path: string;
  start: ListStart;
  /** Asks for a new list that opens elsewhere. */
  onJump(start: ListStart): void;
  /** Reports the day at the top of the screen, or null while the hero is there. */
  onDayChange(day: Day | null): void;
}

export function DiaryList({ path, start, onJump, onDayChange }: Props): ReactElement {
  const startDay = start.day;
  const rowToShow = useRef(start.saved);
  useOnSaved(path, (saved) => (rowToShow.current = saved));
  const list = useRef<FlashListRef<ListItem>>(null);
  const [request, setRequest] = useState(() => firstPage(startDay));
  const [openDays, setOpenDays] = useState<Day[]>([]);
  const todaySpan = useTodaySpan();
  const today = todaySpan.lastDay;
  const summary = useSummary();
  // Waiting for the cards at the top keeps the rows from jumping down when those load.
  const isTopLoading = [summary, useLastDoses(), useLastLines()].some(
    ({ isPending, isFetched }) => isPending && !isFetched,
  );
  const { data: page, isPlaceholderData, error, refetch } = useDiaryPage(request, openDays);
  const isReloading = useIsReloading();
  // A future day is never listed as empty, since its entries may be listed under today.
  const items = page ? listItems(page, startDay !== null && startDay > today ? null : startDay) : [];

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

  function showSaved(row: SavedRow): void {
    if (!list.current?.getWindowSize().height) return;
    // For the latest reading, show the hero and not the row: the hero says what to do after a very low one.
    const isHeroInView = items[list.current.computeVisibleIndices().startIndex]?.kind === 'summary';
    const isHero = row.id === summary.data?.latest[0]?.id && (row.isNew || isHeroInView);
    const day = isHero ? null : listedDay(row, todaySpan);
    const index = items.findIndex(({ key, kind }) => (isHero ? kind === 'summary' : key === row.id));
    if (index >= 0) bringIntoView(list.current, index);
    else if (request.topDay !== day && !items.some((item) => item.day === day)) {
      // Today is on the first page, unless entries ahead of the clock fill that page.
      onJump({ day: day === today && request.topDay !== null ? null : day, saved: row });
    }
    rowToShow.current = undefined;
  }

  useEffect(() => {
    const timer = setInterval(() => {
      if (rowToShow.current && isReloading()) return;
      clearInterval(timer);
      if (rowToShow.current) showSaved(rowToShow.current);
      else followScroll();
    }, SETTLE_MS);
    return () => clearInterval(timer);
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
      contentContainerStyle={CLEAR_OF_BUTTON}
      onScroll={followScroll}
    />
  );
}
