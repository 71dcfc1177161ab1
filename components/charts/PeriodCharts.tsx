import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dailyBarsChart } from '@/lib/domain/charts/dailyBars';
import type { Destination } from '@/lib/domain/charts/drawing';
import type { Review } from '@/lib/domain/charts/review';
import { timelineChart } from '@/lib/domain/charts/timeline';
import { trendChart } from '@/lib/domain/charts/trend';
import { typicalDayChart } from '@/lib/domain/charts/typicalDay';
import { useMedications } from '@/lib/hooks/core/contexts';
import { showDiaryDay } from '@/lib/hooks/core/navigation';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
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

export function TypicalDay({ review, width, onOpen }: ChartProps): ReactElement {
  return <ChartCard testID="typical-day" chart={typicalDayChart(review, useCanvas(width))} onOpen={onOpen} />;
}

export function Trend({ review, width, onOpen }: ChartProps): ReactElement {
  return <ChartCard testID="trend" chart={trendChart(review, useCanvas(width))} onOpen={onOpen} />;
}

export function DailyBars({ review, width, onOpen }: ChartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChartCard testID="daily-bars" chart={dailyBarsChart(review, useCanvas(width))} onOpen={onOpen}>
      <Text size="small" tone="muted">
        {t('charts.daily.loggedDays')}
      </Text>
    </ChartCard>
  );
}
