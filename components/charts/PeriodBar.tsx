import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stepped } from '@/lib/domain/charts/period';
import { periodName } from '@/lib/domain/charts/wording';
import { setPeriod, usePeriod, usePeriodSpan } from '@/lib/hooks/charts/period';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

export function PeriodBar(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const period = usePeriod();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('charts.period.earlier')}
        onPress={() => setPeriod(stepped(period, -1, today))}
      />
      <Text testID="period-name" aria-live="polite" bold maxScale={1.5} className="flex-1 py-1 text-center">
        {periodName(wording, usePeriodSpan())}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('charts.period.later')}
        disabled={period.lastDay === null}
        onPress={() => setPeriod(stepped(period, 1, today))}
      />
    </View>
  );
}
