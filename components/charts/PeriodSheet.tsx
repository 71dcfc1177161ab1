import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  DAY_FILTERS,
  type DayFilter,
  datesOf,
  MAX_PERIOD_DAYS,
  type Period,
  periodOfDays,
  withFirstDay,
} from '@/lib/domain/charts/period';
import type { Day } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { MonthCalendar } from '../diary/Calendar';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';

const ENDS = ['from', 'to'] as const;
const LAST_YEAR: Period = { length: 365, lastDay: null };
/** One day cannot be filtered, so choosing weekdays or weekends widens it to this many. */
const FILTERED_DAYS = 30;

interface Props {
  period: Period;
  /** Called just before `onClose`. */
  onChoose(period: Period): void;
  onClose(): void;
  /** False leaves out the choice of weekdays or weekends. */
  hasDayFilter?: boolean;
  /** Shown above the dates. */
  children?: ReactNode;
}

/** The first tap on the calendar sets From, and a second one To. */
export function PeriodSheet({
  period,
  onChoose,
  onClose,
  hasDayFilter = true,
  children,
}: Props): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const [draft, setDraft] = useState(period);
  const [picking, setPicking] = useState<(typeof ENDS)[number]>('from');
  const dates = datesOf(draft, today);
  const { firstDay, lastDay } = dates;
  const lastAllowed = picking === 'to' ? Math.min(today, firstDay + MAX_PERIOD_DAYS - 1) : today;

  function pick(day: Day): void {
    const isEnd = picking === 'to' && day >= firstDay;
    const picked = isEnd ? periodOfDays({ firstDay, lastDay: day }, today) : withFirstDay(dates, day, today);
    setDraft({ ...picked, days: draft.days });
    setPicking(isEnd ? 'from' : 'to');
  }

  function filter(days: DayFilter): void {
    const isOneDay = firstDay === lastDay && days !== 'all';
    setDraft(isOneDay ? { length: FILTERED_DAYS, lastDay: draft.lastDay, days } : { ...draft, days });
  }

  function show(chosen: Period): void {
    onChoose({ ...chosen, days: draft.days });
    onClose();
  }

  return (
    <Sheet title={t('charts.period.choose')} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={t('charts.period.label')} className="flex-row flex-wrap gap-1">
        {ENDS.map((end) => {
          const [name, date] = [
            t(`charts.period.${end}`),
            format.date(end === 'from' ? firstDay : lastDay, 'dayMonthYear'),
          ];
          return (
            <Pressable
              key={end}
              role="radio"
              aria-label={`${name} ${date}`}
              aria-checked={end === picking}
              onPress={() => setPicking(end)}
              className={`min-h-tap min-w-[45%] grow rounded-sm border-2 px-2 py-0.5 active:opacity-60 ${end === picking ? 'border-accent bg-well' : 'border-divider'}`}
            >
              <Text
                size="small"
                bold={end === picking}
                tone={end === picking ? 'accent' : 'muted'}
                maxScale={1.5}
              >
                {name}
              </Text>
              <Text bold maxScale={1.5}>
                {date}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <MonthCalendar
        startDay={lastDay}
        marked={dates}
        isDisabled={(day) => day > lastAllowed}
        onChoose={pick}
      />
      {hasDayFilter && (
        <Segments
          label={t('charts.period.daysLabel')}
          size="small"
          options={DAY_FILTERS.map((value) => ({ value, label: t(`charts.period.filter.${value}`) }))}
          value={draft.days ?? 'all'}
          onChange={filter}
        />
      )}
      {lastAllowed < today && <Caption>{t('charts.period.limit')}</Caption>}
      <View className="flex-row flex-wrap gap-1">
        <Button
          look="outline"
          label={t('charts.period.lastYear')}
          onPress={() => show(LAST_YEAR)}
          className="grow px-2"
        />
        <Button label={t('charts.period.show')} onPress={() => show(draft)} className="grow" />
      </View>
    </Sheet>
  );
}
