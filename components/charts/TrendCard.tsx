import { type ReactElement, useState } from 'react';
import type { Canvas, Destination } from '@/lib/domain/charts/drawing';
import type { Review } from '@/lib/domain/charts/review';
import { trendChart, trendContexts } from '@/lib/domain/charts/trend';
import type { Context } from '@/lib/domain/entry';
import { Segments } from '../ui/Segments';
import { ChartCard } from './ChartCard';

interface Props {
  review: Review;
  canvas: Canvas;
  onOpen(destination: Destination): void;
}

export function TrendCard({ review, canvas, onOpen }: Props): ReactElement {
  const { t, format } = canvas;
  const [chosen, setChosen] = useState<Context | 'all'>('all');
  const contexts = trendContexts(review);
  const context = contexts.find((offered) => offered === chosen);
  const options = [
    { value: 'all' as const, label: t('charts.trend.all') },
    ...contexts.map((value) => ({ value, label: format.contextName(value) })),
  ];
  return (
    <ChartCard
      testID="trend"
      chart={trendChart(review, canvas, context)}
      onOpen={onOpen}
      controls={
        contexts.length > 0 && (
          <Segments<Context | 'all'>
            label={t('charts.trend.readings')}
            size="small"
            options={options}
            value={context ?? 'all'}
            onChange={setChosen}
          />
        )
      }
    />
  );
}
