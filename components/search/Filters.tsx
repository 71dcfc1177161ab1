import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { daysName } from '@/lib/domain/charts/wording';
import { CONTEXTS } from '@/lib/domain/entry';
import { NO_FILTERS, type SearchFilters } from '@/lib/domain/search/search';
import { useWording } from '@/lib/hooks/core/contexts';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { PeriodSheet } from './PeriodSheet';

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
          span={filters.span}
          onChoose={(span) => {
            onChange({ span });
            setIsChoosingPeriod(false);
          }}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </View>
  );
}
