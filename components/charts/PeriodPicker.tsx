import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stepped } from '@/lib/domain/charts/period';
import { daysName } from '@/lib/domain/charts/wording';
import type { Span } from '@/lib/domain/time';
import { PERIOD_LENGTHS } from '@/lib/domain/settings';
import type { PeriodChoice } from '@/lib/hooks/charts/period';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { IconButton } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

interface Props {
  choice: PeriodChoice;
  /** Of the figures on screen, so that they never stand under another period's name. */
  span: Span | undefined;
}

export function PeriodPicker({ choice, span }: Props): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const { period, step, show, chooseLength } = choice;
  const isCurrent = period.lastDay === null;
  const options = PERIOD_LENGTHS.map((value) => ({
    value,
    label: value === 1 ? t('charts.period.hours') : t('charts.period.days', { days: value }),
  }));
  return (
    <View className="-mb-2">
      <Segments
        label={t('charts.period.label')}
        options={options}
        value={period.length}
        onChange={chooseLength}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('charts.period.earlier')}
          onPress={() => step(stepped(period, -1, today))}
        />
        <Text testID="period-name" aria-live="polite" bold maxScale={1.5} className="flex-1 py-1 text-center">
          {span && ('fromMs' in span ? t('charts.period.last24') : daysName(format, span))}
        </Text>
        {!isCurrent && (
          <IconButton
            icon="today-outline"
            label={t('charts.period.current')}
            onPress={() => show({ ...period, lastDay: null })}
          />
        )}
        <IconButton
          icon="chevron-forward"
          label={t('charts.period.later')}
          disabled={isCurrent}
          onPress={() => step(stepped(period, 1, today))}
        />
      </View>
    </View>
  );
}
