import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/lib/hooks/core/contexts';
import type { Live } from '@/lib/hooks/core/live';
import { Button } from './Button';
import { Card } from './Card';
import { Problem } from './Problem';
import { Text } from './Text';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')} className="items-center p-4">
      <Text tone="muted">{t('common.loading')}…</Text>
    </View>
  );
}

export function LoadFailed({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('common.notLoaded')}>
      <Problem text={useFormat().failure(error)} />
      <Button look="outline" label={t('common.tryAgain')} onPress={onRetry} />
    </Card>
  );
}

interface Props<Data> {
  query: Live<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's loading and failed states, so that a failed query never looks like an empty diary. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.isError) return <LoadFailed error={query.error} onRetry={() => void query.refetch()} />;
  return query.isPending ? <Loading /> : children(query.data);
}
