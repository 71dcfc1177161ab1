import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FigureName } from '@/lib/domain/charts/figures';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import { type Source, SOURCES } from '@/lib/domain/sources';
import { useFormat } from '@/lib/hooks/core/contexts';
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

export function Explanation({ name, onClose }: { name: FigureName; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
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
