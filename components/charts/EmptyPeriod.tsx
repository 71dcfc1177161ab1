import type { ReactElement } from 'react';
import { lengthOf, periodEndingOn } from '@/lib/domain/charts/period';
import { setPeriod, usePeriod } from '@/lib/hooks/charts/period';
import { useLatestDay } from '@/lib/hooks/charts/review';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';

export function EmptyPeriod(): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const length = lengthOf(usePeriod(), today);
  const openEditor = useOpenEditor();
  return (
    <Card testID="statistics" title={t('charts.notEnough')}>
      <Loaded query={useLatestDay()}>
        {(latestDay) =>
          latestDay === null ? (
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
                onPress={() => setPeriod(periodEndingOn(length, latestDay, today))}
              />
            </>
          )
        }
      </Loaded>
    </Card>
  );
}
