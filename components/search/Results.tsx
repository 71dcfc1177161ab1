import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type Found,
  MOST_COUNTED,
  type ResultItem,
  resultItems,
  type Search,
  termsOf,
} from '@/lib/domain/search/search';
import { useFound } from '@/lib/hooks/search';
import { FEW_FIRST_PASSES, useDrawDistance } from '../diary/listTuning';
import { useRowTools } from '../diary/rowTools';
import { Card } from '../ui/Card';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Result } from './Result';

const FIRST_LIMIT = 25;

/** A new search starts from its top, not from a result that it shares with the last one. */
const NO_ANCHOR = { disabled: true };

interface Extent {
  searchKey: string;
  limit: number;
}

function ResultList({ found, onExtend }: { found: Found; onExtend(extent: Extent): void }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<ResultItem>>(null);
  const { text, tag } = found.search;
  const terms = termsOf(`${text} ${tag ?? ''}`);
  const searchKey = JSON.stringify(found.search);
  useEffect(() => list.current?.scrollToTop(), [searchKey]);
  const drawDistance = useDrawDistance(searchKey);
  const { length } = found.entries;
  return (
    <FlashList
      ref={list}
      testID="results"
      data={resultItems(found)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <Result item={item} terms={terms} />}
      maintainVisibleContentPosition={NO_ANCHOR}
      drawDistance={drawDistance}
      overrideProps={FEW_FIRST_PASSES}
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => found.count > length && onExtend({ searchKey, limit: length * 2 })}
      onEndReachedThreshold={1}
    />
  );
}

export function Results({ search }: { search: Search }): ReactElement {
  const { t, format } = useRowTools();
  const [extent, setExtent] = useState<Extent | null>(null);
  const limit = extent?.searchKey === JSON.stringify(search) ? extent.limit : FIRST_LIMIT;
  const { data: found, error, refetch } = useFound(search, limit);

  if (error) {
    return (
      <Column>
        <LoadFailed error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (!found) return <Loading />;
  if (found.count === 0) {
    return (
      <Column>
        <Card role="status" title={t('search.none')}>
          <Text tone="muted">{t('search.noneHelp')}</Text>
        </Card>
      </Column>
    );
  }

  const count = Math.min(found.count, MOST_COUNTED);
  const shown = format.count(count) + (found.count > count ? '+' : '');

  return (
    <>
      <Text role="status" aria-live="polite" testID="result-count" bold maxScale={1.5} className="px-3 pt-1">
        {t('search.count', { count, shown })}
      </Text>
      <ResultList found={found} onExtend={setExtent} />
    </>
  );
}
