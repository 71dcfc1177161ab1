import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ResultItem } from '@/lib/domain/search/search';
import type { Day } from '@/lib/domain/time';
import { showDiaryDay, showTimeline } from '@/lib/hooks/core/navigation';
import { CardSlice } from '../diary/CardSlice';
import { DayHeader } from '../diary/DayHeader';
import { EntryRow } from '../diary/EntryRow';
import { useRowTools } from '../diary/rowTools';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { MealTrace } from './MealTrace';

const DAY_LINKS = [
  { name: 'openDay', show: showDiaryDay },
  { name: 'openTimeline', show: showTimeline },
] as const;

function ResultDay({ day }: { day: Day }): ReactElement {
  const { t, format } = useRowTools();
  const links = DAY_LINKS.map(({ name, show }) => ({ label: t(`search.${name}`), show }));
  const date = format.date(day, 'dayMonthYear');
  return (
    <DayHeader day={day}>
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

export function Result({ item, terms }: { item: ResultItem; terms: string[] }): ReactElement {
  const { t, format, remove } = useRowTools();
  if (item.kind === 'day') return <ResultDay day={item.day} />;
  const { entry, kind, isFirst, isLast } = item;
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <EntryRow entry={entry} terms={terms} hidesDose={kind === 'meal'}>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('search.deleteAt', { time: format.time(entry) })}
          onPress={() => void remove(entry)}
          className="mt-1 mr-1 -ml-3"
        />
      </EntryRow>
      {kind === 'meal' && <MealTrace mealMs={entry.atMs} />}
    </CardSlice>
  );
}
