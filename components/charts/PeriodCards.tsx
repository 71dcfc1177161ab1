import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dailyBarsChart } from '@/lib/domain/charts/dailyBars';
import type { Destination } from '@/lib/domain/charts/drawing';
import { keyFigures } from '@/lib/domain/charts/figures';
import { isSeveralDays } from '@/lib/domain/charts/period';
import type { Review } from '@/lib/domain/charts/review';
import { trendChart } from '@/lib/domain/charts/trend';
import { typicalDayChart } from '@/lib/domain/charts/typicalDay';
import { showDays, showTimeline } from '@/lib/hooks/review/navigation';
import { PrintReport } from '../report/PrintReport';
import { Timeline } from '../review/Timeline';
import { useCanvas } from './canvas';
import { ChartCard } from './ChartCard';
import { ContextAverages } from './ContextAverages';
import { ReviewTiles } from './ReviewTiles';
import { Statistics } from './Statistics';
import { TimeOfDay } from './TimeOfDay';

export type Side = 'figures' | 'charts' | 'both';

interface Props {
  review: Review;
  /** Inside a card's padding. */
  width: number;
  /** Which column this is, or both in one. */
  side: Side;
}

function open(destination: Destination): void {
  if ('day' in destination) showTimeline(destination.day);
  else if ('hour' in destination) showDays(destination);
}

export function PeriodCards({ review, width, side }: Props): ReactElement {
  const canvas = useCanvas(width);
  const [hasFigures, hasCharts] = [side !== 'charts', side !== 'figures'];
  const figures = hasFigures ? keyFigures(review, canvas) : null;
  return (
    <>
      {hasCharts && !isSeveralDays(review.span) && <Timeline span={review.span} width={width} />}
      {hasFigures && (
        <View testID="statistics" className="gap-2">
          <Statistics review={review} figures={figures} canvas={canvas} />
          <ReviewTiles
            lowCount={review.lows.length}
            lowsBefore={figures?.figures.lows.before}
            canvas={canvas}
          />
        </View>
      )}
      {figures && <TimeOfDay review={review} canvas={canvas} />}
      {hasCharts && <ChartCard testID="typical-day" chart={typicalDayChart(review, canvas)} onOpen={open} />}
      {hasCharts && <ChartCard testID="trend" chart={trendChart(review, canvas)} onOpen={open} />}
      {hasFigures && <ContextAverages review={review} wording={canvas} />}
      {hasCharts && <ChartCard testID="daily-bars" chart={dailyBarsChart(review, canvas)} onOpen={open} />}
      {hasCharts && <PrintReport />}
    </>
  );
}
