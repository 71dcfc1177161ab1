import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Found, markedTerms, type ResultItem, resultItems } from '@/lib/domain/search/search';
import { DRAW_DISTANCE, FEW_FIRST_PASSES } from '../diary/listTuning';
import { Result } from './Result';

/** About what fits above a phone's keyboard. They are drawn in one pass, and the rest follow them. */
const LEADING_ITEMS = 4;

/** A new search starts from its top, not from a result that it shares with the last one. */
const NO_ANCHOR = { disabled: true };

const keyOf = (found: Found | null): string => JSON.stringify(found?.search ?? null);

function Leading({ found }: { found: Found }): ReactNode {
  const terms = markedTerms(found.search);
  return resultItems(found)
    .slice(0, LEADING_ITEMS)
    .map((item, index) => <Result key={index} item={item} terms={terms} />);
}

/** What to take the rest from. Taking the last search's rows down at once would cost more than the new ones. */
function useTrailing(found: Found | null): Found | null {
  const earlier = useDeferredValue(found);
  if (!found || resultItems(found).length <= LEADING_ITEMS) return null;
  return keyOf(earlier) === keyOf(found) ? found : earlier;
}

interface Props {
  found: Found | null;
  onEndReached(): void;
  /** Shown while there are no results. */
  children: ReactElement;
}

/** It is mounted before the first key, which then has only rows to draw. */
export function ResultList({ found, onEndReached, children }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ResultItem>>(null);
  const searchKey = keyOf(found);
  useEffect(() => list.current?.scrollToTop(), [searchKey]);
  const trailing = useTrailing(found);
  const terms = trailing ? markedTerms(trailing.search) : [];

  return (
    <FlashList
      ref={list}
      testID="results"
      ListHeaderComponent={found?.count ? <Leading found={found} /> : children}
      data={trailing ? resultItems(trailing).slice(LEADING_ITEMS) : []}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <Result item={item} terms={terms} />}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FEW_FIRST_PASSES}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
