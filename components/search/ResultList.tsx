import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Found, markedTerms, type ResultItem, resultItems } from '@/lib/domain/search/search';
import { afterPaint } from '@/lib/platform/afterPaint';
import { DRAW_DISTANCE, FEW_FIRST_PASSES } from '../diary/listTuning';
import { Result } from './Result';

/** About what fits above a phone's keyboard. They are drawn in one pass, and the rest follow them. */
const LEADING_ITEMS = 4;

/** A new search starts from its top, not from a result that it shares with the last one. */
const NO_ANCHOR = { disabled: true };

interface Listing {
  searchKey: string;
  items: ResultItem[];
  terms: string[];
  entryCount: number;
}

function listingOf(found: Found): Listing {
  return {
    searchKey: JSON.stringify(found.search),
    items: resultItems(found),
    terms: markedTerms(found.search),
    entryCount: found.entries.length,
  };
}

/** The leading items reach the list's header this way, so that new ones do not make the list measure itself. */
const LeadingContext = createContext<ReactNode>(null);
const Leading = (): ReactNode => use(LeadingContext);

/** What to take the rest from. Taking the last search's rows down at once would cost more than the new ones. */
function useTrailing(listing: Listing | null): Listing | null {
  // Not `useDeferredValue`: FlashList takes in new data as it renders, and breaks if that render is dropped.
  const [earlier, setEarlier] = useState(listing);
  useEffect(() => afterPaint(() => setEarlier(listing)), [listing]);
  if (!listing || listing.items.length <= LEADING_ITEMS) return null;
  return earlier?.searchKey === listing.searchKey ? listing : earlier;
}

interface Props {
  found: Found | null;
  onEndReached(entryCount: number): void;
  /** Shown while there are no results. */
  children: ReactElement;
}

interface ListProps extends Pick<Props, 'onEndReached'> {
  ref: Ref<FlashListRef<ResultItem>>;
  trailing: Listing | null;
}

function List({ ref, trailing, onEndReached }: ListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { items = [], terms = [], entryCount = 0 } = trailing ?? {};
  return (
    <FlashList
      ref={ref}
      testID="results"
      ListHeaderComponent={Leading}
      data={items.slice(LEADING_ITEMS)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <Result item={item} terms={terms} />}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FEW_FIRST_PASSES}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => onEndReached(entryCount)}
      onEndReachedThreshold={1}
    />
  );
}

/** It is mounted before the first key, which then has only rows to draw. */
export function ResultList({ found, onEndReached, children }: Props): ReactElement {
  const list = useRef<FlashListRef<ResultItem>>(null);
  const listing = found?.count ? listingOf(found) : null;
  const trailing = useTrailing(listing);
  useEffect(() => list.current?.scrollToTop(), [listing?.searchKey]);
  const leading = listing?.items
    .slice(0, LEADING_ITEMS)
    .map((item, index) => <Result key={index} item={item} terms={listing.terms} />);

  return (
    <LeadingContext value={leading ?? children}>
      <List ref={list} trailing={trailing} onEndReached={onEndReached} />
    </LeadingContext>
  );
}
