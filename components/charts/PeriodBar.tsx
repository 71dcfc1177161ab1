import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type PeriodSpan, stepped } from '@/lib/domain/charts/period';
import { periodName } from '@/lib/domain/charts/wording';
import { setPeriod, usePeriod, usePeriodSpan } from '@/lib/hooks/charts/period';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { PeriodSheet } from './PeriodSheet';

interface Props {
  /** The span of the figures on screen, so that they never stand under the next period's name. */
  shown?: PeriodSpan;
}

/** Steps through the shared period, and names it on a button that opens the picker. */
export function PeriodBar({ shown }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const period = usePeriod();
  const span = usePeriodSpan();
  const name = periodName(wording, shown ?? span);
  const [isPicking, setIsPicking] = useState(false);
  const isCurrent = period.lastDay === null;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('charts.period.earlier')}
        onPress={() => setPeriod(stepped(period, -1, today))}
      />
      <Pressable
        role="button"
        aria-label={`${name}. ${t('charts.period.choose')}`}
        aria-live="polite"
        onPress={() => setIsPicking(true)}
        className="mx-auto min-h-tap shrink flex-row items-center gap-0.5 rounded-lg border border-edge bg-card px-2 py-0.5 active:opacity-60"
      >
        <Text testID="period-name" size="small" bold maxScale={1.5} className="shrink text-center">
          {/* A long name breaks between its dates, not within one. */}
          {name.replace(/(?<![–,]) (?!–)/g, '\u00a0')}
        </Text>
        <Icon name="caret-down" size={12} tone="ink" />
      </Pressable>
      {!isCurrent && (
        <IconButton
          icon="today-outline"
          label={t('charts.period.current')}
          onPress={() => setPeriod({ ...period, lastDay: null })}
        />
      )}
      <IconButton
        icon="chevron-forward"
        label={t('charts.period.later')}
        disabled={isCurrent}
        onPress={() => setPeriod(stepped(period, 1, today))}
      />
      {isPicking && <PeriodSheet period={period} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
