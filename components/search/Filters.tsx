import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysName } from '@/lib/domain/charts/wording';
import { CONTEXTS } from '@/lib/domain/entry';
import type { Formatter } from '@/lib/domain/format';
import { NO_FILTERS, type SearchFilters } from '@/lib/domain/search/search';
import { dayOf, type Span } from '@/lib/domain/time';
import { momentIn } from '@/lib/domain/zone';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useOfferedTags } from '@/lib/hooks/editor/hints';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

function spanName(span: Span, format: Formatter, timeZone: string): string {
  if ('firstDay' in span) return daysName(format, span);
  return [span.fromMs, span.toMs]
    .map((atMs) => momentIn(timeZone, atMs))
    .map((moment) => `${format.date(dayOf(moment), 'dayMonth')} ${format.time(moment)}`)
    .join(' – ');
}

interface Props {
  filters: SearchFilters;
  onChange(change: Partial<SearchFilters>): void;
}

export function Filters({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useDevice((device) => device.timeZone);
  const usualTags = useOfferedTags('');
  // The chosen tag keeps its chip after its last entry is deleted, or it could never be taken off.
  const tags =
    filters.tag === null || usualTags.includes(filters.tag) ? usualTags : [filters.tag, ...usualTags];

  function chip<Name extends keyof SearchFilters>(
    label: string,
    name: Name,
    value: SearchFilters[Name],
  ): ReactElement {
    const isOn = filters[name] === value;
    return (
      <Chip
        key={label}
        role="checkbox"
        label={label}
        selected={isOn}
        onPress={() => onChange({ [name]: isOn ? NO_FILTERS[name] : value })}
      />
    );
  }

  return (
    <View role="group" aria-label={t('search.filters')} className="gap-0.5 px-2 pb-0.5">
      <ChipRow>
        {filters.span && chip(spanName(filters.span, format, timeZone), 'span', filters.span)}
        {(['lows', 'highs'] as const).map((level) => chip(t(`search.filter.${level}`), 'level', level))}
        {(['hasCarbs', 'hasInsulin', 'hasNote'] as const).map((name) =>
          chip(t(`search.filter.${name}`), name, true),
        )}
        {CONTEXTS.map((context) => chip(format.contextName(context), 'context', context))}
      </ChipRow>
      {tags.length > 0 && <ChipRow>{tags.map((tag) => chip(tag, 'tag', tag))}</ChipRow>}
    </View>
  );
}
