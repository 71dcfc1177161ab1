import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  markedTerms,
  MOST_COUNTED,
  type ResultItem,
  resultItems,
  type Search,
} from '@/lib/domain/search/search';
import { useFound } from '@/lib/hooks/search/search';
import { DayList } from '../diary/DayList';
import { useRowTools } from '../diary/RowsArea';
import { Card } from '../ui/Card';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Result } from './Result';

/** A new search starts from its top, not from a result that it shares with the last one. */
const NO_ANCHOR = { disabled: true };

export function Results({ search }: { search: Search }): ReactElement {
  const { t, format } = useRowTools();
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ResultItem>>(null);
  const { results, readMore } = useFound(search);
  const { data: found, error, refetch } = results;
  useEffect(() => list.current?.scrollToTop(), [found?.search]);

  if (found === undefined && !error) return <Loading />;
  if (error || !found?.count) {
    return (
      <Column>
        {error ? (
          <LoadFailed error={error} onRetry={() => void refetch()} />
        ) : (
          <Card role="status" title={t(found ? 'search.none' : 'search.hintTitle')}>
            <Text tone="muted">{t(found ? 'search.noneHelp' : 'search.hint')}</Text>
          </Card>
        )}
      </Column>
    );
  }

  const count = Math.min(found.count, MOST_COUNTED);
  const terms = markedTerms(found.search);
  return (
    <>
      <Text role="status" aria-live="polite" testID="result-count" bold maxScale={1.5} className="px-3 pt-1">
        {t('search.count', { count, shown: format.count(count) + (found.count > count ? '+' : '') })}
      </Text>
      <DayList
        ref={list}
        testID="results"
        data={resultItems(found)}
        renderItem={({ item, target }) => (
          <Result item={item} terms={terms} isStuck={target === 'StickyHeader'} />
        )}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={readMore}
        onEndReachedThreshold={1}
      />
    </>
  );
}
