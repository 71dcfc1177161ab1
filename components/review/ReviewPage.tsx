import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Period } from '@/lib/domain/charts/period';
import type { PeriodRecords } from '@/lib/domain/review/records';
import { usePeriod } from '@/lib/hooks/charts/period';
import type { Live } from '@/lib/hooks/core/live';
import { goBack } from '@/lib/hooks/core/navigation';
import { useTextScale } from '@/lib/platform/textScale';
import { PeriodBar } from '../charts/PeriodBar';
import { Card } from '../ui/Card';
import { useIsWide } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Column, Header, Page } from '../ui/Screen';
import { Text } from '../ui/Text';

/** The page's margins and a card's padding. */
export const CARD_INSETS = 60;
const MAX_SUMMARY_WIDTH = 480;

/** New rows start at the top, even if one of them was in the previous list. */
const NO_ANCHOR = { disabled: true };

export interface Columns {
  isWide: boolean;
  summaryWidth: number;
  listWidth: number;
}

/** Worked out rather than measured, so that charts are drawn in the first pass. */
export function useColumns(summaryShare = 0.5): Columns {
  const { left, right } = useSafeAreaInsets();
  const width = Math.floor(useWindowDimensions().width - left - right);
  const isWide = useIsWide();
  if (!isWide) return { isWide, summaryWidth: width, listWidth: width };
  const summaryWidth = Math.floor(Math.min(width * summaryShare, MAX_SUMMARY_WIDTH));
  return { isWide, summaryWidth, listWidth: width - summaryWidth };
}

/** Whether text is so large for this width that what stands side by side must be stacked. */
export function useIsCramped(width: number): boolean {
  return width / useTextScale() < 280;
}

interface PageProps<Data> {
  title: string;
  /** Chooses the dates. */
  bar: ReactNode;
  query: Live<Data>;
  children(data: Data): ReactNode;
}

/** A screen pushed over Charts. Its title and dates stay in view. */
export function ReviewPage<Data>({ title, bar, query, children }: PageProps<Data>): ReactElement {
  const { data, isSuccess } = query;
  // The query object changes whenever another screen covers this one, and that must not render the list again.
  const body = useMemo(() => (isSuccess ? children(data!) : null), [isSuccess, children, data]);
  return (
    <Page>
      <Header title={title} onBack={goBack} />
      <View className="w-full max-w-[520px] self-center px-2 pb-1">{bar}</View>
      {body ?? (
        <Column>
          <Loaded query={query}>{children}</Loaded>
        </Column>
      )}
    </Page>
  );
}

/** A review screen that shares the period of Charts. */
export function PeriodPage<Data extends PeriodRecords>(props: Omit<PageProps<Data>, 'bar'>): ReactElement {
  return <ReviewPage {...props} bar={<PeriodBar shown={props.query.data?.span} />} />;
}

interface Props<Item> {
  items: Item[];
  keyOf(item: Item, index: number): string;
  row(item: Item, index: number): ReactElement;
  columns: Columns;
  /** Above the rows, or in a column beside them. */
  summary: ReactNode;
  /** For a screen with dates of its own. */
  ownPeriod?: Period;
  /** The current filters. In two columns, a change scrolls the list to its top. */
  filter?: unknown;
  /** About how many rows fill the first screen. They are drawn in one pass. */
  firstRows: number;
  /** Fixed above and below the scrolling rows. */
  above?: ReactNode;
  below?: ReactNode;
}

/** A summary and a list of which only the rows in view are drawn. */
export function SummaryAndList<Item>(props: Props<Item>): ReactElement {
  const { columns, summary, ownPeriod, filter, firstRows, above, below, items, keyOf, row } = props;
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<Item | null>>(null);
  // The summary is an item because FlashList ignores a header's height, and would draw rows that are out of sight.
  const leading = !columns.isWide && summary ? 1 : 0;
  // In one column the filters scroll with the rows, and must stay under the finger.
  const subject = JSON.stringify([usePeriod(), ownPeriod, columns.isWide && filter]);
  const shownSubject = useRef(subject);
  useEffect(() => {
    if (shownSubject.current !== subject) list.current?.scrollToTop();
    shownSubject.current = subject;
  }, [subject]);

  return (
    <View className="flex-1 flex-row">
      {columns.isWide && (
        <View style={{ width: columns.summaryWidth }}>
          <Column>{summary}</Column>
        </View>
      )}
      <View
        className={columns.isWide ? 'flex-1 pt-0.5' : 'flex-1'}
        style={below ? { paddingBottom: bottom } : null}
      >
        {above}
        <FlashList
          ref={list}
          testID="rows"
          data={leading > 0 ? [null, ...items] : items}
          getItemType={(item) => (item === null ? 'summary' : 'row')}
          keyExtractor={(item, index) => (item === null ? 'summary' : keyOf(item, index - leading))}
          renderItem={({ item, index }) =>
            item === null ? (
              <View className="gap-2 px-2 pt-0.5 pb-2">{summary}</View>
            ) : (
              row(item, index - leading)
            )
          }
          maintainVisibleContentPosition={NO_ANCHOR}
          drawDistance={100}
          overrideProps={{ initialDrawBatchSize: leading + firstRows }}
          contentContainerStyle={{ paddingBottom: below ? 0 : bottom + 24 }}
        />
        {below}
      </View>
    </View>
  );
}

interface EmptyProps {
  title: string;
  help: string;
}

export function NothingToShow({ title, help }: EmptyProps): ReactElement {
  return (
    <Column>
      <Card title={title}>
        <Text tone="muted">{help}</Text>
      </Card>
    </Column>
  );
}

/** For a row that is a card of its own. */
export const ROW_CARD = 'mx-2 mb-2 gap-0.5 rounded-lg bg-card px-3 py-2 active:opacity-70';

/** For rows that together form one card. */
export function sliceClass(index: number, count: number): string {
  const top = index === 0 ? 'rounded-t-lg' : 'border-t border-divider';
  return `mx-2 min-h-control bg-card px-3 py-1.5 active:opacity-70 ${top} ${index === count - 1 ? 'rounded-b-lg' : ''}`;
}
