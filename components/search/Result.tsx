import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ResultItem } from '@/lib/domain/search/search';
import type { Day } from '@/lib/domain/time';
import { showTimeline } from '@/lib/hooks/core/navigation';
import { showDiaryDay } from '@/lib/hooks/diary/navigation';
import { DayHeader } from '../diary/DayList';
import { EntryRow } from '../diary/EntryRow';
import { useRowTools } from '../diary/RowsArea';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MealTrace } from './MealTrace';

const DAY_LINKS = [
  { name: 'openDay', show: showDiaryDay },
  { name: 'openTimeline', show: showTimeline },
] as const;

function ResultDay({ day, isStuck }: { day: Day; isStuck: boolean }): ReactElement {
  const { t, format } = useRowTools();
  const links = DAY_LINKS.map(({ name, show }) => ({ label: t(`search.${name}`), show }));
  const date = format.date(day, 'dayMonthYear');
  return (
    <DayHeader day={day} isStuck={isStuck}>
      <View className="-my-0.5 flex-row gap-2">
        {links.map(({ label, show }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={`${label}, ${date}`}
            onPress={() => show(day)}
            className="min-h-tap min-w-tap items-center justify-center active:opacity-60"
          >
            <Text size="small" bold tone="accent" maxScale={1.5}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </DayHeader>
  );
}

export function Result({
  item,
  terms,
  isStuck,
}: {
  item: ResultItem;
  terms: string[];
  isStuck: boolean;
}): ReactElement {
  const { t, format, remove } = useRowTools();
  if (item.kind === 'day') return <ResultDay day={item.day} isStuck={isStuck} />;
  const { entry, kind, isFirst, isLast } = item;
  return (
    <EntryRow entry={entry} isFirst={isFirst} isLast={isLast} terms={terms} hidesDose={kind === 'meal'}>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('search.deleteAt', { time: format.time(entry) })}
        onPress={() => void remove(entry)}
        className="absolute top-1 right-1"
      />
      {kind === 'meal' && <MealTrace mealMs={entry.atMs} />}
    </EntryRow>
  );
}
