import type { ReactElement } from 'react';
import { type FigureName, type RangeRow, rangeText } from '@/lib/domain/charts/figures';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import { type Source, SOURCES } from '@/lib/domain/sources';
import { useWording } from '@/lib/hooks/core/contexts';
import { showSources } from '@/lib/hooks/core/navigation';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SOURCE_IDS: Record<FigureName, Source['id']> = {
  inRange: 'ranges',
  mean: 'ranges',
  ea1c: 'ea1c',
  cv: 'variability',
  lows: 'ranges',
  readings: 'cgm',
};

interface Props {
  name: FigureName;
  /** Listed with their limits under the share in range. */
  ranges?: RangeRow[];
  onClose(): void;
}

export function Explanation({ name, ranges = [], onClose }: Props): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { title, year } = SOURCES.find(({ id }) => id === SOURCE_IDS[name])!;
  const limits = {
    low: format.glucoseWithUnit(RANGE_LIMITS_MGDL.low),
    high: format.glucoseWithUnit(RANGE_LIMITS_MGDL.high),
  };

  function openSources(): void {
    onClose();
    showSources();
  }

  return (
    <Sheet title={t(`charts.figure.${name}.title`)} onClose={onClose}>
      <Text>{t(`charts.figure.${name}.meaning`, limits)}</Text>
      {name === 'inRange' &&
        ranges.map((row) => (
          <Text key={row.range} size="small" tone={row.range}>
            {rangeText(wording, row)}
          </Text>
        ))}
      <Text size="small" tone="muted">
        {t('charts.wasMeaning')}
      </Text>
      <Text size="small" tone="muted">
        {t('charts.source', { title, year })}
      </Text>
      <Button look="outline" label={t('common.sources')} onPress={openSources} />
    </Sheet>
  );
}
