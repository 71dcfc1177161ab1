import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { datesOf, periodOfDays } from '@/lib/domain/charts/period';
import { daysName } from '@/lib/domain/charts/wording';
import { monthOf } from '@/lib/domain/diary/calendar';
import { CONTEXTS } from '@/lib/domain/entry';
import { NO_FILTERS, type SearchFilters } from '@/lib/domain/search/search';
import type { DaySpan } from '@/lib/domain/time';
import { useWording } from '@/lib/hooks/core/contexts';
import { useTodaySpan } from '@/lib/hooks/diary/pages';
import { PeriodSheet } from '../charts/PeriodSheet';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface Option {
  label: string;
  name: keyof SearchFilters;
  value: SearchFilters[keyof SearchFilters];
}

interface Props {
  filters: SearchFilters;
  tags: string[];
  onChange(change: Partial<SearchFilters>): void;
}

/** The filters on offer scroll sideways. Those that are on move to a row that wraps, so that none is out of sight. */
export function Filters({ filters, tags, onChange }: Props): ReactElement {
  const { t, format } = useWording();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const todaySpan = useTodaySpan();
  const today = todaySpan.lastDay;
  const usualSpans = {
    week: { firstDay: today - 6, lastDay: today },
    days30: { firstDay: today - 29, lastDay: today },
    thisMonth: { ...monthOf(today), lastDay: today },
    lastMonth: monthOf(today, -1),
  };

  function chooseDays({ firstDay, lastDay }: DaySpan): void {
    onChange({ span: lastDay === today ? { ...todaySpan, firstDay } : { firstDay, lastDay } });
    setIsChoosingPeriod(false);
  }

  const option = (name: Option['name'], value: Option['value'], label: string): Option => ({
    name,
    value,
    label,
  });
  const isOn = ({ name, value }: Option): boolean => filters[name] === value;

  const options = [
    ...(['lows', 'highs'] as const).map((level) => option('level', level, t(`search.filter.${level}`))),
    ...(['hasCarbs', 'hasInsulin', 'hasNote'] as const).map((name) =>
      option(name, true, t(`search.filter.${name}`)),
    ),
    ...CONTEXTS.map((context) => option('context', context, format.contextName(context))),
  ];
  const offeredTags = tags.filter((tag) => tag !== filters.tag).map((tag) => option('tag', tag, tag));
  const chosen = [
    ...(filters.span ? [option('span', filters.span, daysName(format, filters.span))] : []),
    ...options.filter(isOn),
    ...(filters.tag ? [option('tag', filters.tag, filters.tag)] : []),
  ];

  const chip = (one: Option): ReactElement => (
    <Chip
      key={one.label}
      role="checkbox"
      label={one.label}
      selected={isOn(one)}
      onPress={() => onChange({ [one.name]: isOn(one) ? NO_FILTERS[one.name] : one.value })}
    />
  );

  return (
    <View role="group" aria-label={t('search.filters')} className="gap-0.5 px-2 pb-0.5">
      <ChipRow>
        <Chip
          icon="calendar-outline"
          label={t('search.period.title')}
          onPress={() => setIsChoosingPeriod(true)}
        />
        {options.filter((one) => !isOn(one)).map(chip)}
      </ChipRow>
      {offeredTags.length > 0 && <ChipRow>{offeredTags.map(chip)}</ChipRow>}
      {chosen.length > 0 && <View className="flex-row flex-wrap gap-1 pb-0.5">{chosen.map(chip)}</View>}
      {isChoosingPeriod && (
        <PeriodSheet
          period={periodOfDays(filters.span ?? usualSpans.days30, today)}
          hasDayFilter={false}
          onChoose={(period) => chooseDays(datesOf(period, today))}
          onClose={() => setIsChoosingPeriod(false)}
        >
          <ChipRow>
            {(['week', 'days30', 'thisMonth', 'lastMonth'] as const).map((name) => (
              <Chip
                key={name}
                label={t(`search.period.${name}`)}
                onPress={() => chooseDays(usualSpans[name])}
              />
            ))}
          </ChipRow>
        </PeriodSheet>
      )}
    </View>
  );
}
