import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { monthOf, weeksOf } from '@/lib/domain/diary/calendar';
import { joinWords } from '@/lib/domain/diary/words';
import type { Day } from '@/lib/domain/time';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDaysWithEntries } from '@/lib/hooks/diary/stretch';
import { useToday } from '@/lib/hooks/core/now';
import { Button, IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const STEPS = [
  { name: 'previousYear', icon: 'play-back-outline', months: -12 },
  { name: 'previousMonth', icon: 'chevron-back', months: -1 },
  { name: 'nextMonth', icon: 'chevron-forward', months: 1 },
  { name: 'nextYear', icon: 'play-forward-outline', months: 12 },
] as const;

interface Props {
  /** A day of the month to open on. */
  startDay: Day;
  onChoose(day: Day): void;
  onClose(): void;
}

export function Calendar({ startDay, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(() => monthOf(startDay));
  const { data: daysWithEntries, isError } = useDaysWithEntries(month);
  const weeks = weeksOf(month);

  const steps = STEPS.map(({ name, icon, months }) => (
    <IconButton
      key={name}
      icon={icon}
      label={t(`diary.calendar.${name}`)}
      disabled={months > 0 ? month.lastDay >= today : month.firstDay <= 0}
      onPress={() =>
        setMonth(monthOf(Math.max(0, Math.min(today, monthOf(month.firstDay, months).firstDay))))
      }
    />
  ));

  function cell(day: Day): ReactElement {
    if (day < month.firstDay || day > month.lastDay) return <View key={day} className="h-[48px] flex-1" />;
    const hasEntries = daysWithEntries?.includes(day) ?? false;
    // An entry from further east can be dated tomorrow.
    const isAhead = day > today && !hasEntries;
    return (
      <Pressable
        key={day}
        role="button"
        aria-label={joinWords([format.date(day, 'full'), hasEntries && t('diary.calendar.hasEntries')], ', ')}
        disabled={isAhead}
        onPress={() => onChoose(day)}
        className={`h-[48px] flex-1 items-center justify-center rounded-sm active:opacity-60 ${day === today ? 'bg-well' : ''} ${isAhead ? 'opacity-40' : ''}`}
      >
        <Text figures bold={hasEntries} tone={hasEntries ? 'ink' : 'muted'} maxScale={1.6}>
          {day - month.firstDay + 1}
        </Text>
        <View className={`size-[5px] rounded-full ${hasEntries ? 'bg-accent' : ''}`} />
      </Pressable>
    );
  }

  return (
    <Sheet title={t('diary.calendar.title')} onClose={onClose}>
      {/* Wider than the sheet's padding, so that a day is 44 pt across on the smallest phone. */}
      <View className="-mx-2">
        <View className="flex-row items-center">
          {steps.slice(0, 2)}
          <Text bold aria-live="polite" maxScale={1.3} className="flex-1 text-center capitalize">
            {format.date(month.firstDay, 'monthYear')}
          </Text>
          {steps.slice(2)}
        </View>
        <View aria-hidden className="flex-row py-1">
          {weeks[0]!.map((day) => (
            <Text key={day} size="small" tone="muted" maxScale={1.3} className="flex-1 text-center">
              {format.date(day, 'weekday')}
            </Text>
          ))}
        </View>
        {weeks.map((week, index) => (
          <View key={index} className="flex-row">
            {week.map(cell)}
          </View>
        ))}
      </View>
      {isError && <Problem text={t('common.notLoaded')} />}
      <Button look="outline" label={t('common.today')} onPress={() => onChoose(today)} />
    </Sheet>
  );
}
