import type { ReactElement } from 'react';
import { type Period, periodEndingOn } from '@/lib/domain/charts/period';
import type { PeriodLength } from '@/lib/domain/settings';
import type { Day } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useToday } from '@/lib/hooks/core/now';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  length: PeriodLength;
  latestDay: Day | null;
  onShow(period: Period): void;
}

export function EmptyPeriod({ length, latestDay, onShow }: Props): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const openEditor = useOpenEditor();
  return (
    <Card testID="statistics" title={t('charts.notEnough')}>
      {latestDay === null ? (
        <>
          <Text tone="muted">{t('charts.empty.diary')}</Text>
          <Button label={t('charts.empty.log')} onPress={() => openEditor()} />
        </>
      ) : (
        <>
          <Text tone="muted">
            {t('charts.empty.period', { date: format.date(latestDay, 'dayMonthYear') })}
          </Text>
          <Button
            label={t('charts.empty.showLatest')}
            onPress={() => onShow(periodEndingOn(length, latestDay, today))}
          />
        </>
      )}
    </Card>
  );
}
