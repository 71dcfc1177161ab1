import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { PeriodDays } from '@/lib/domain/charts/period';
import { monthOf } from '@/lib/domain/diary/calendar';
import type { Day, DaySpan } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { MonthCalendar } from '../diary/Calendar';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  span: DaySpan | null;
  onChoose(span: PeriodDays): void;
  onClose(): void;
}

export function PeriodSheet({ span, onChoose, onClose }: Props): ReactElement {
  const { t, format } = useWording();
  const todaySpan = useTodaySpan();
  const today = todaySpan.lastDay;
  const [oneEnd, setOneEnd] = useState<Day | null>(null);
  const usualSpans = {
    week: { firstDay: today - 6, lastDay: today },
    days30: { firstDay: today - 29, lastDay: today },
    thisMonth: { ...monthOf(today), lastDay: today },
    lastMonth: monthOf(today, -1),
  };

  function choose({ firstDay, lastDay }: DaySpan): void {
    onChoose(lastDay === today ? { ...todaySpan, firstDay } : { firstDay, lastDay });
  }

  return (
    <Sheet title={t('search.period.title')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-1">
        {(['week', 'days30', 'thisMonth', 'lastMonth'] as const).map((name) => (
          <Chip key={name} label={t(`search.period.${name}`)} onPress={() => choose(usualSpans[name])} />
        ))}
      </View>
      <Text size="small" tone="muted" aria-live="polite">
        {oneEnd === null
          ? t('search.period.tapFirst')
          : t('search.period.tapLast', { date: format.date(oneEnd, 'dayMonth') })}
      </Text>
      <MonthCalendar
        startDay={span?.lastDay ?? today}
        marked={oneEnd === null ? span : { firstDay: oneEnd, lastDay: oneEnd }}
        onChoose={(day) =>
          oneEnd === null
            ? setOneEnd(day)
            : choose({ firstDay: Math.min(oneEnd, day), lastDay: Math.max(oneEnd, day) })
        }
      />
    </Sheet>
  );
}
