import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type Period, type PeriodSpan, stepped } from '@/lib/domain/charts/period';
import { periodName } from '@/lib/domain/charts/wording';
import { setPeriod, usePeriod, usePeriodSpan } from '@/lib/hooks/charts/period';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useTextScale } from '@/lib/platform/textScale';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { PeriodSheet } from './PeriodSheet';

interface Props {
  /** The span of the figures on screen. The bar keeps its name until the next period's figures have loaded. */
  shown?: PeriodSpan;
  /** For a screen with dates of its own. Without these two, the bar moves the shared period. */
  period?: Period;
  onChange?(period: Period): void;
}

/** Steps through periods, and names the current one on a button that opens the picker. */
export function PeriodBar({ shown, period: ownPeriod, onChange = setPeriod }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const shared = usePeriod();
  const period = ownPeriod ?? shared;
  const span = usePeriodSpan(period);
  const name = periodName(wording, shown ?? span);
  const [isPicking, setIsPicking] = useState(false);
  const isCurrent = period.lastDay === null;
  const isLarge = useTextScale() > 1.15;
  const todayButton = !isCurrent && (
    <Pressable
      role="button"
      aria-label={`${t('common.today')}. ${t('charts.period.current')}`}
      onPress={() => onChange({ ...period, lastDay: null })}
      className="min-h-tap min-w-tap items-center justify-center pl-1 active:opacity-60"
    >
      <Text size="small" bold tone="accent" maxScale={1.5}>
        {t('common.today')}
      </Text>
    </Pressable>
  );
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('charts.period.earlier')}
          onPress={() => onChange(stepped(period, -1, today))}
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
        {!isLarge && todayButton}
        <IconButton
          icon="chevron-forward"
          label={t('charts.period.later')}
          disabled={isCurrent}
          onPress={() => onChange(stepped(period, 1, today))}
        />
      </View>
      {isLarge && todayButton}
      {isPicking && <PeriodSheet period={period} onChoose={onChange} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
