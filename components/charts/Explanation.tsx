import type { ReactElement } from 'react';
import { type FigureName, type RangeRow, rangeText } from '@/lib/domain/charts/figures';
import { LAB_RESULT_TAG, labResultText } from '@/lib/domain/charts/labResult';
import type { Review } from '@/lib/domain/charts/review';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import { type Source, SOURCES } from '@/lib/domain/sources';
import { useWording } from '@/lib/hooks/core/contexts';
import { showSources } from '@/lib/hooks/core/navigation';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Caption, Text } from '../ui/Text';

const SOURCE_IDS: Record<FigureName, Source['id']> = {
  inRange: 'ranges',
  mean: 'ranges',
  ea1c: 'ea1c',
  cv: 'variability',
  lows: 'ranges',
  readings: 'cgm',
};

const WEIGHTED_FIGURES: FigureName[] = ['inRange', 'mean', 'ea1c', 'cv'];

interface Props {
  name: FigureName;
  /** Listed with their limits under the share in range. */
  ranges?: RangeRow[];
  /** For the lab result, and to say whether readings are weighted. */
  review?: Review;
  /** Whether "17 of 28 within your targets" stands above the share in range. */
  hasHeadline?: boolean;
  onClose(): void;
}

export function Explanation({ name, ranges = [], review, hasHeadline, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const openEditor = useOpenEditor();
  const { title, year } = SOURCES.find(({ id }) => id === SOURCE_IDS[name])!;
  const limits = {
    low: format.glucoseWithUnit(RANGE_LIMITS_MGDL.low),
    high: format.glucoseWithUnit(RANGE_LIMITS_MGDL.high),
  };

  function openSources(): void {
    onClose();
    showSources();
  }

  function addLabResult(): void {
    onClose();
    openEditor({ newNote: `${LAB_RESULT_TAG} ` });
  }

  return (
    <Sheet title={t(`charts.figure.${name}.title`)} onClose={onClose}>
      {name === 'inRange' && hasHeadline && <Text>{t('charts.targets.meaning')}</Text>}
      <Text>{t(`charts.figure.${name}.meaning`, limits)}</Text>
      {name === 'inRange' &&
        ranges.map((row) => (
          <Text key={row.range} size="small" tone={row.range}>
            {rangeText(wording, row)}
          </Text>
        ))}
      {name === 'ea1c' && (
        <>
          {review?.labResult && <Text bold>{labResultText(wording, review.labResult)}</Text>}
          <Button label={t('charts.lab.add')} onPress={addLabResult} />
        </>
      )}
      {review?.series.weight && WEIGHTED_FIGURES.includes(name) && <Caption>{t('charts.weighted')}</Caption>}
      <Caption>{t('charts.wasMeaning')}</Caption>
      <Caption>{t('charts.source', { title, year })}</Caption>
      <Button look="outline" label={t('common.sources')} onPress={openSources} />
    </Sheet>
  );
}
