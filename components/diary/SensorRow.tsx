import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinWords, sensorWords } from '@/lib/domain/diary/words';
import type { ReadingSeries } from '@/lib/domain/readings';
import { HOUR_MS } from '@/lib/domain/time';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useRowTools } from './RowsArea';
import { SmallTrace } from './SmallTrace';

const TRACE_HEIGHT = 36;

interface Props {
  series: ReadingSeries;
  isOpen: boolean;
  onPress(): void;
}

/** A day's sensor readings as one row. */
export function SensorRow({ series, isOpen, onPress }: Props): ReactElement {
  const tools = useRowTools();
  const { count, span, lows } = sensorWords(series, tools);
  const { atMs } = series;
  const isStacked = tools.spareWidth < 0;
  const size = { width: isStacked ? tools.width - 84 : tools.width / 4, height: TRACE_HEIGHT };
  return (
    <Pressable
      role="button"
      testID="sensor-day"
      aria-label={joinWords([count, span, lows], ', ')}
      aria-expanded={isOpen}
      onPress={onPress}
      className="min-h-control flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-[9px] pr-2 pl-3 active:opacity-60"
    >
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        <Text>{count}</Text>
        <Text size="small" tone="muted" figures>
          {span}
        </Text>
        {lows ? (
          <Text size="small" bold tone="low">
            {lows}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-1">
        <SmallTrace
          series={series}
          span={{ fromMs: atMs[0]!, toMs: Math.max(atMs.at(-1)!, atMs[0]! + HOUR_MS) }}
          {...size}
        />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={20} />
      </View>
    </Pressable>
  );
}
