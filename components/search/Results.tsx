import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StoreApi } from 'zustand';
import { type Found, MOST_COUNTED, type Search } from '@/lib/domain/search/search';
import { useFound } from '@/lib/hooks/search/search';
import { useRowTools } from '../diary/rowTools';
import { Card } from '../ui/Card';
import { LoadFailed, Loading } from '../ui/Loaded';
import { COLUMN, Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ResultList } from './ResultList';

function Count({ found }: { found: Found }): ReactElement {
  const { t, format } = useRowTools();
  const count = Math.min(found.count, MOST_COUNTED);
  const shown = format.count(count) + (found.count > count ? '+' : '');
  return (
    <Text role="status" aria-live="polite" testID="result-count" bold maxScale={1.5} className="px-3 pt-1">
      {t('search.count', { count, shown })}
    </Text>
  );
}

function NoResults({ hasLooked }: { hasLooked: boolean }): ReactElement {
  const { t } = useRowTools();
  return (
    <View className={COLUMN}>
      <Card
        key={String(hasLooked)}
        role={hasLooked ? 'status' : undefined}
        title={t(hasLooked ? 'search.none' : 'search.hintTitle')}
      >
        <Text tone="muted">{t(hasLooked ? 'search.noneHelp' : 'search.hint')}</Text>
      </Card>
    </View>
  );
}

export function Results({ store }: { store: StoreApi<Search> }): ReactElement {
  const { results, extend } = useFound(store);
  const { data: found, error, refetch } = results;
  if (error) {
    return (
      <Column>
        <LoadFailed error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (found === undefined) return <Loading />;
  return (
    <>
      {found && found.count > 0 && <Count found={found} />}
      <ResultList found={found ?? null} onEndReached={extend}>
        <NoResults hasLooked={Boolean(found)} />
      </ResultList>
    </>
  );
}
