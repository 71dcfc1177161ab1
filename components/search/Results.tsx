import { type ReactElement, useState } from 'react';
import { type Found, isBlank, MOST_COUNTED, type Search } from '@/lib/domain/search/search';
import { useFound } from '@/lib/hooks/search';
import { useRowTools } from '../diary/rowTools';
import { Card } from '../ui/Card';
import { Box } from '../ui/elements';
import { LoadFailed, Loading } from '../ui/Loaded';
import { Column } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ResultList } from './ResultList';

const FIRST_LIMIT = 25;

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
    <Box className="w-full max-w-[720px] self-center px-2 pt-0.5">
      <Card
        key={String(hasLooked)}
        role={hasLooked ? 'status' : undefined}
        title={t(hasLooked ? 'search.none' : 'search.hintTitle')}
      >
        <Text tone="muted">{t(hasLooked ? 'search.noneHelp' : 'search.hint')}</Text>
      </Card>
    </Box>
  );
}

export function Results({ search }: { search: Search }): ReactElement {
  const searchKey = JSON.stringify(search);
  const [extent, setExtent] = useState({ searchKey, limit: FIRST_LIMIT });
  const limit = extent.searchKey === searchKey ? extent.limit : FIRST_LIMIT;
  const { data: found, error, refetch } = useFound(search, limit);

  function extend(): void {
    if (!found || found.count <= found.entries.length) return;
    setExtent({ searchKey: JSON.stringify(found.search), limit: found.entries.length * 2 });
  }

  if (error) {
    return (
      <Column>
        <LoadFailed error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (found === undefined && !isBlank(search)) return <Loading />;
  return (
    <>
      {found && found.count > 0 && <Count found={found} />}
      <ResultList found={found ?? null} onEndReached={extend}>
        <NoResults hasLooked={Boolean(found)} />
      </ResultList>
    </>
  );
}
