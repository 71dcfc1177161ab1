import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ListItem } from '@/lib/domain/diary/items';
import { dayWords } from '@/lib/domain/diary/words';
import type { Day } from '@/lib/domain/time';
import { useSummary } from '@/lib/hooks/diary/summary';
import { BackupCard } from '../backup/BackupCard';
import { RestoreBackupButton } from '../backup/RestoreButtons';
import { ImportCsvButton, ImportProgress } from '../csv/CsvTransfer';
import { EatingNow } from '../reminders/EatingNow';
import { FirstReminderOffer } from '../reminders/FirstReminderOffer';
import { RecheckOffer } from '../reminders/RecheckOffer';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';
import { CardRow, DayHeader } from './DayList';
import { EntryRow } from './EntryRow';
import { Hero } from './Hero';
import { useRowTools } from './RowsArea';
import { SensorRow } from './SensorRow';
import { TodayStrip } from './TodayStrip';

export function DiaryTop(): ReactElement {
  return (
    <>
      <ImportProgress />
      <Loaded query={useSummary()}>
        {({ latest, last24Hours, history, today, amounts }) => (
          <>
            <Hero latest={latest} last24Hours={last24Hours} history={history} />
            <RecheckOffer />
            <EatingNow />
            <TodayStrip today={today} amounts={amounts} />
          </>
        )}
      </Loaded>
      <FirstReminderOffer />
      <BackupCard />
    </>
  );
}

interface Props {
  item: ListItem;
  isStuck?: boolean;
  /** True if the list shows only one part of a day. */
  isPart?: boolean;
  onToggleSensor(day: Day): void;
}

export function DiaryItem({ item, isStuck, isPart, onToggleSensor }: Props): ReactElement {
  const tools = useRowTools();
  switch (item.kind) {
    case 'summary':
      return (
        <View className="gap-2 px-2 pt-0.5 pb-1">
          <DiaryTop />
        </View>
      );
    case 'day': {
      // Today's totals are in the card above, which leaves out entries that are ahead of the clock.
      const totals = item.day === tools.today ? null : item.totals;
      return <DayHeader day={item.day} isStuck={isStuck} totals={totals ? dayWords(totals, tools) : ''} />;
    }
    case 'emptyDiary':
      return (
        <View className="gap-2 px-2 pt-2">
          <Text tone="muted" className="text-center">
            {tools.t('diary.bringDiary')}
          </Text>
          <RestoreBackupButton />
          <ImportCsvButton />
        </View>
      );
    case 'entry':
      return <EntryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />;
    case 'sensor':
      return (
        <CardRow isFirst={item.isFirst} isLast={!item.isOpen}>
          <SensorRow
            day={item.day}
            sensor={item.sensor}
            isOpen={item.isOpen}
            onToggle={() => onToggleSensor(item.day)}
          />
        </CardRow>
      );
    case 'nothing':
      return (
        <CardRow isFirst isLast>
          <Text tone="muted" className="p-3">
            {tools.t(isPart ? 'diary.nothingThatPart' : 'diary.nothingThatDay')}
          </Text>
        </CardRow>
      );
  }
}
