import type { ReactElement } from 'react';
import { View } from 'react-native';
import { dailyBarsChart } from '@/lib/domain/charts/dailyBars';
import type { Destination } from '@/lib/domain/charts/drawing';
import { keyFigures } from '@/lib/domain/charts/figures';
import { isSeveralDays } from '@/lib/domain/charts/period';
import type { Review } from '@/lib/domain/charts/review';
import { targetFigures } from '@/lib/domain/charts/targetFigures';
import { typicalDayChart } from '@/lib/domain/charts/typicalDay';
import { useSettings } from '@/lib/hooks/core/contexts';
import { showDays, showTimeline } from '@/lib/hooks/review/navigation';
import { PrintReport } from '../report/ReportButtons';
import { Timeline } from '../review/Timeline';
import { useCanvas } from './canvas';
import { ChartCard } from './ChartCard';
import { ReviewTiles } from './ReviewTiles';
import { Statistics } from './Statistics';
import { TimeOfDay } from './TimeOfDay';
import { TrendCard } from './TrendCard';
import { YourTargets } from './YourTargets';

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
  const { targetSet } = useSettings();
  const targets = hasFigures ? targetFigures(review, canvas, targetSet) : null;
  const yourTargets = targets && <YourTargets figures={targets} canvas={canvas} />;
  // Among a sensor's readings, the few with a context say less than the charts do.
  const leadsWithTargets = review.source === 'meter';
  return (
    <>
      {hasCharts && !isSeveralDays(review.span) && <Timeline span={review.span} width={width} />}
      {hasFigures && (
        <View testID="statistics" className="gap-2">
          <Statistics
            review={review}
            figures={figures}
            headline={targets?.headline ?? null}
            canvas={canvas}
          />
          <ReviewTiles review={review} canvas={canvas} />
        </View>
      )}
      {leadsWithTargets && yourTargets}
      {figures && <TimeOfDay review={review} canvas={canvas} />}
      {hasCharts && <ChartCard testID="typical-day" chart={typicalDayChart(review, canvas)} onOpen={open} />}
      {hasCharts && <TrendCard review={review} canvas={canvas} onOpen={open} />}
      {!leadsWithTargets && yourTargets}
      {hasCharts && <ChartCard testID="daily-bars" chart={dailyBarsChart(review, canvas)} onOpen={open} />}
      {hasCharts && <PrintReport />}
    </>
  );
}
