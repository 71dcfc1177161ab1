import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Destination } from '@/lib/domain/charts/drawing';
import type { Review } from '@/lib/domain/charts/review';
import { timelineChart } from '@/lib/domain/charts/timeline';
import { useMedications } from '@/lib/hooks/core/contexts';
import { showDiaryDay } from '@/lib/hooks/core/navigation';
import { Button } from '../ui/Button';
import { useCanvas } from './canvas';
import { ChartCard } from './ChartCard';

export interface ChartProps {
  review: Review;
  /** Inside a card's padding. */
  width: number;
  onOpen(destination: Destination): void;
}

export function Timeline({ review, width, onOpen }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const chart = timelineChart(review, useMedications(), useCanvas(width));
  const { span } = review;
  return (
    <ChartCard testID="timeline" chart={chart} onOpen={onOpen}>
      {'firstDay' in span && (
        <Button
          look="quiet"
          label={t('charts.timeline.inDiary')}
          onPress={() => showDiaryDay(span.firstDay)}
        />
      )}
    </ChartCard>
  );
}
