import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListItem } from '@/lib/domain/diary/items';
import { dayWords } from '@/lib/domain/diary/words';
import type { Day } from '@/lib/domain/time';
import { RecheckOffer } from '../reminders/RecheckOffer';
import { Text } from '../ui/Text';
import { CardSlice } from './CardSlice';
import { DayHeader } from './DayHeader';
import { EntryRow } from './EntryRow';
import { Hero } from './Hero';
import { useRowTools } from './rowTools';
import { SensorRow } from './SensorRow';
import { TodayStrip } from './TodayStrip';

function Summary(): ReactElement {
  return (
    <View className="gap-2 px-2 pt-0.5 pb-1">
      <Hero />
      <RecheckOffer />
      <TodayStrip />
    </View>
  );
}

interface Props {
  item: ListItem;
  isStuck?: boolean;
  onToggleSensor?(day: Day): void;
}

export function DiaryItem({ item, isStuck, onToggleSensor }: Props): ReactElement {
  const tools = useRowTools();
  switch (item.kind) {
    case 'summary':
      return <Summary />;
    case 'day':
      return (
        <DayHeader day={item.day} isCopy={isStuck}>
          <Text size="small" tone="muted" maxScale={1.5}>
            {item.totals && dayWords(item.totals, tools)}
          </Text>
        </DayHeader>
      );
    case 'entry':
      return (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          <EntryRow entry={item.entry} />
        </CardSlice>
      );
    case 'sensor':
      return (
        <CardSlice isFirst={item.isFirst} isLast={!item.isOpen}>
          <SensorRow series={item.series} isOpen={item.isOpen} onPress={() => onToggleSensor?.(item.day)} />
        </CardSlice>
      );
    case 'nothing':
      return (
        <CardSlice isFirst isLast>
          <Text tone="muted" className="p-3">
            {tools.t('diary.nothingThatDay')}
          </Text>
        </CardSlice>
      );
  }
}
