import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SensorFold } from '@/lib/domain/diary/day';
import { joinWords, sensorWords } from '@/lib/domain/diary/words';
import { type Day, HOUR_MS } from '@/lib/domain/time';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { useRowTools } from './RowsArea';
import { CARD_INSETS, SmallTrace } from './SmallTrace';

interface Props {
  day: Day;
  sensor: SensorFold;
  isOpen: boolean;
  onToggle(): void;
}

/** A day's sensor readings as one row. A tap on its text lists them, and a tap on its trace opens the timeline. */
export function SensorRow({ day, sensor, isOpen, onToggle }: Props): ReactElement {
  const tools = useRowTools();
  const { t, format, width, spareWidth } = tools;
  const { count, span, lows, continued } = sensorWords(sensor, tools);
  const { atMs } = sensor;
  const isStacked = spareWidth < 0;
  return (
    <View className={isStacked ? '' : 'flex-row'}>
      <Pressable
        role="button"
        testID="sensor-day"
        aria-label={joinWords([count, span, lows, continued], ', ')}
        aria-expanded={isOpen}
        onPress={onToggle}
        className={`min-h-control flex-row items-center gap-1 py-[9px] pl-3 active:opacity-60 ${isStacked ? 'pr-3' : 'flex-1'}`}
      >
        <View className="flex-1">
          <Text>{count}</Text>
          <Caption figures>{span}</Caption>
          {lows || continued ? (
            <Text size="small" bold tone="low">
              {joinWords([lows, continued], '\n')}
            </Text>
          ) : null}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={20} />
      </Pressable>
      <Pressable
        role="button"
        testID="sensor-trace"
        aria-label={t('diary.timelineOf', { date: format.date(day, 'dayMonthYear') })}
        onPress={() => showTimeline(day)}
        className={`min-h-tap justify-center pr-3 active:opacity-60 ${isStacked ? 'pb-[9px] pl-3' : 'pl-2'}`}
      >
        <SmallTrace
          series={sensor}
          span={{ fromMs: atMs[0]!, toMs: Math.max(atMs.at(-1)!, atMs[0]! + HOUR_MS) }}
          width={isStacked ? width - CARD_INSETS : width / 4}
          height={36}
        />
      </Pressable>
    </View>
  );
}
