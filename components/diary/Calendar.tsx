import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { monthInYear, monthOf, monthsAround, weeksOf, yearOf } from '@/lib/domain/diary/calendar';
import { joinWords } from '@/lib/domain/diary/words';
import type { Day, DaySpan } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useToday } from '@/lib/hooks/core/now';
import { useCalendarDays } from '@/lib/hooks/diary/pages';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

interface Props {
  /** A day of the month to open on. */
  startDay: Day;
  /** Shown as chosen. */
  marked?: DaySpan | null;
  /** Future days without entries are always disabled. */
  isDisabled?(day: Day): boolean;
  onChoose(day: Day): void;
}

interface DaysProps extends Omit<Props, 'startDay'> {
  month: DaySpan;
  daysWithEntries: Day[];
}

function Days({ month, daysWithEntries, marked, isDisabled, onChoose }: DaysProps): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const firstWeekday = useDevice((device) => device.firstWeekday);
  const weeks = weeksOf(month, firstWeekday);

  function cell(day: Day): ReactElement {
    if (day < month.firstDay || day > month.lastDay) return <View key={day} className="h-[48px] flex-1" />;
    const hasEntries = daysWithEntries.includes(day);
    const disabled = (day > today && !hasEntries) || isDisabled?.(day);
    const isMarked = !!marked && marked.firstDay <= day && day <= marked.lastDay;
    const isEnd = day === marked?.firstDay || day === marked?.lastDay;
    const ring = day === today ? 'rounded-sm border border-edge' : '';
    const look = isEnd ? 'rounded-sm bg-accent' : `${ring} ${isMarked ? 'bg-well' : ''}`;
    const states = [hasEntries && t('diary.calendar.hasEntries'), isMarked && t('diary.calendar.chosen')];
    return (
      <Pressable
        key={day}
        role="button"
        aria-label={joinWords([format.date(day, 'full'), ...states], ', ')}
        disabled={disabled}
        onPress={() => onChoose(day)}
        className={`h-[48px] flex-1 items-center justify-center active:opacity-60 ${look} ${disabled ? 'opacity-40' : ''}`}
      >
        <Text
          figures
          bold={hasEntries}
          tone={isEnd ? 'onAccent' : hasEntries ? 'ink' : 'muted'}
          maxScale={1.6}
        >
          {day - month.firstDay + 1}
        </Text>
        <View className={`size-[5px] rounded-full ${hasEntries ? (isEnd ? 'bg-card' : 'bg-accent') : ''}`} />
      </Pressable>
    );
  }

  return (
    <>
      <View aria-hidden className="h-[32px] flex-row items-center">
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
    </>
  );
}

/** A month's calendar, for a sheet. Tapping the month or the year opens a list of others. */
export function MonthCalendar({ startDay, ...daysProps }: Props): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const [month, setMonth] = useState(() => monthOf(startDay));
  const [openList, setOpenList] = useState<'month' | 'year' | null>(null);
  const { data: { days = [], years = [] } = {}, isError } = useCalendarDays(month);
  const lastDay = Math.max(today, years.at(-1)?.lastDay ?? today);
  const hasThisYear = years.some(({ firstDay }) => yearOf(firstDay) === yearOf(today));

  const names = {
    month: ({ firstDay }: DaySpan) => format.date(firstDay, 'monthYear').replace(/\s*\d+/, ''),
    year: ({ firstDay }: DaySpan) => String(yearOf(firstDay)),
  };
  const choices = {
    month: monthsAround(month.firstDay),
    year: [...years, ...(hasThisYear ? [] : [monthOf(today)])]
      .sort((a, b) => b.firstDay - a.firstDay)
      .map((logged) => monthInYear(month, logged)),
  };

  function show(chosen: DaySpan): void {
    setMonth(chosen);
    setOpenList(null);
  }

  return (
    // Wider than a sheet's padding, so that a day is 44 pt across on the smallest phone.
    <View className="-mx-2">
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          label={t('diary.calendar.previousMonth')}
          disabled={month.firstDay <= 0}
          onPress={() => show(monthOf(month.firstDay, -1))}
        />
        <View aria-live="polite" className="flex-1 flex-row justify-center gap-1">
          {(['month', 'year'] as const).map((list) => (
            <Pressable
              key={list}
              role="button"
              aria-label={t(`diary.calendar.${list}`, { name: names[list](month) })}
              aria-expanded={openList === list}
              onPress={() => setOpenList(openList === list ? null : list)}
              className="min-h-tap flex-row items-center gap-0.5 px-0.5 active:opacity-60"
            >
              <Text bold maxScale={1.2} className="capitalize">
                {names[list](month)}
              </Text>
              <Icon name={openList === list ? 'caret-up' : 'caret-down'} size={12} />
            </Pressable>
          ))}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('diary.calendar.nextMonth')}
          disabled={month.lastDay >= lastDay}
          onPress={() => show(monthOf(month.firstDay, 1))}
        />
      </View>
      {openList ? (
        // As tall as the days, so that the sheet does not move under the finger.
        <View className="min-h-[320px] flex-row flex-wrap content-start pt-2">
          {choices[openList].map((choice) => {
            const name = names[openList](choice);
            const isShown = name === names[openList](month);
            return (
              <Pressable
                key={name}
                role="button"
                aria-label={name}
                disabled={choice.firstDay > lastDay}
                onPress={() => show(choice)}
                className={`h-control w-1/3 items-center justify-center rounded-sm active:opacity-60 ${isShown ? 'bg-well' : ''} ${choice.firstDay > lastDay ? 'opacity-40' : ''}`}
              >
                <Text bold={isShown} figures maxScale={1.1} className="capitalize">
                  {name}
                </Text>
              </Pressable>
            );
          })}
        </View>
      ) : (
        <Days {...daysProps} month={month} daysWithEntries={days} />
      )}
      {isError && <Problem text={t('common.notLoaded')} />}
    </View>
  );
}
