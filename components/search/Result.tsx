import type { ReactElement } from 'react';
import { View } from 'react-native';
import { entryWords } from '@/lib/domain/diary/words';
import { isDiaryNote } from '@/lib/domain/diaryNote';
import type { Low } from '@/lib/domain/lows';
import { spokenGlucose } from '@/lib/domain/review/logged';
import { lowTimes } from '@/lib/domain/review/lows';
import type { Meal } from '@/lib/domain/review/meals';
import { isMeal, type ResultItem } from '@/lib/domain/search/search';
import type { Day } from '@/lib/domain/time';
import { showDiaryDay } from '@/lib/hooks/diary/navigation';
import { showLowTimeline, showTimeline } from '@/lib/hooks/review/navigation';
import { CardRow, DayName, type Place } from '../diary/DayList';
import { EntryRow } from '../diary/EntryRow';
import { useRowTools } from '../diary/RowsArea';
import { Status } from '../review/RowHead';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { MealTrace } from './MealTrace';

const DAY_LINKS = [
  { name: 'search.openDay', show: showDiaryDay },
  { name: 'diary.timeline', show: showTimeline },
] as const;

function ResultDay({ day, isStuck }: { day: Day; isStuck: boolean }): ReactElement {
  const { t, format, today } = useRowTools();
  const date = format.date(day, 'dayMonthYear');
  return (
    <View
      aria-hidden={isStuck}
      testID={isStuck ? 'stuck-day' : 'day'}
      className="flex-row flex-wrap items-center justify-between gap-x-2 bg-page px-3"
    >
      <DayName>{format.dayName(day, today)}</DayName>
      <View className="flex-row gap-2">
        {DAY_LINKS.map(({ name, show }) => (
          <Pressable
            key={name}
            role="button"
            aria-label={`${t(name)}, ${date}`}
            tabIndex={isStuck ? -1 : undefined}
            onPress={() => show(day)}
            className="min-h-tap min-w-tap items-center justify-center active:opacity-60"
          >
            <Text size="small" bold tone="accent" maxScale={1.5}>
              {t(name)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

function LowResult({ low, ...place }: Place & { low: Low }): ReactElement {
  const tools = useRowTools();
  const { t, format, timeZone } = tools;
  const { mgdl } = low.lowest;
  const times = lowTimes(tools, low, timeZone);
  return (
    <CardRow {...place}>
      <Pressable
        role="button"
        testID="found-low"
        aria-label={`${times}, ${t('review.lows.lowest', { glucose: spokenGlucose(format, mgdl) })}`}
        accessibilityHint={t('review.opensTimeline')}
        onPress={() => showLowTimeline(low)}
        className="min-h-control flex-row flex-wrap content-center items-baseline gap-x-1 px-3 py-[9px] active:opacity-60"
      >
        <Caption figures className="max-w-full">
          {times}
        </Caption>
        <View className="ml-auto max-w-full flex-row flex-wrap items-baseline gap-x-1">
          <Status mgdl={mgdl} />
          <Text size="lead" bold figures tone={format.range(mgdl)}>
            {format.glucose(mgdl)}
          </Text>
        </View>
      </Pressable>
    </CardRow>
  );
}

interface Props {
  item: ResultItem;
  terms: string[];
  isStuck: boolean;
  onCompare(meal: Meal): void;
}

export function Result({ item, terms, isStuck, onCompare }: Props): ReactElement {
  const tools = useRowTools();
  const { t, format, remove } = tools;
  if (item.kind === 'day') return <ResultDay day={item.day} isStuck={isStuck} />;
  if (item.kind === 'low') return <LowResult low={item.low} isFirst={item.isFirst} isLast={item.isLast} />;
  const { entry, kind, doses, hidesDose, isFirst, isLast } = item;
  return (
    <EntryRow entry={entry} isFirst={isFirst} isLast={isLast} terms={terms} hidesDose={hidesDose}>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t(isDiaryNote(entry) ? 'search.deleteNoteAt' : 'search.deleteAt', {
          time: format.time(entry),
        })}
        onPress={() => void remove(entry)}
        className="absolute top-1 right-1"
      />
      {doses.map((dose) => (
        <Text key={dose.id} testID="meal-dose" size="small" className="px-3 pb-[9px]">
          {t('search.doseAt', { dose: entryWords(dose, tools).insulin, time: format.time(dose) })}
        </Text>
      ))}
      {kind === 'meal' && isMeal(entry) && <MealTrace entry={entry} onPress={onCompare} />}
    </EntryRow>
  );
}
