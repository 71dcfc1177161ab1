import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { BLANK } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import type { MealsSummary } from '@/lib/domain/review/mealOutcomes';
import { mealsChart } from '@/lib/domain/review/mealsChart';
import { mealCount, medianNames, summaryRemarks } from '@/lib/domain/review/mealWords';
import { ChartCard } from '../charts/ChartCard';
import { SourceSwitch } from '../charts/SourceSwitch';
import { Card } from '../ui/Card';
import { Caption, Text } from '../ui/Text';

function Medians({ summary, canvas }: { summary: MealsSummary; canvas: Canvas }): ReactElement {
  const { t, format } = canvas;
  const names = medianNames(canvas, summary.source);
  return (
    <View testID="meal-medians" className="flex-row flex-wrap gap-x-2 gap-y-1 border-t border-divider pt-2">
      {summary.medians.map(({ mgdl, count, was }, index) => {
        const median =
          mgdl === null
            ? t('review.meals.noMedian')
            : `${t('charts.median')} ${format.glucoseWithUnit(mgdl)}`;
        const earlier = was !== null && t('charts.was', { value: format.glucose(was) });
        const meals = mealCount(canvas, count);
        // A meter's before and after may come from different numbers of meals.
        const details = joinWords(
          [earlier, summary.source === 'meter' && count < summary.counted.length && meals],
          '\n',
        );
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={joinWords([`${names[index]}: ${median}`, meals, earlier], ', ')}
            className="max-w-full grow"
          >
            <Caption>{names[index]}</Caption>
            <Text size="lead" bold figures tone={mgdl === null ? 'muted' : format.range(mgdl)}>
              {mgdl === null ? BLANK : format.glucose(mgdl)}
            </Text>
            {details !== '' && <Caption>{details}</Caption>}
          </View>
        );
      })}
    </View>
  );
}

interface Props {
  /** Null if none of the chosen meals was followed by a reading. */
  summary: MealsSummary | null;
  /** Names the dates of "was". */
  wasNote: string;
  canvas: Canvas;
}

/** The chosen meals on one scale, over their medians. */
export function MealsCard({ summary, wasNote, canvas }: Props): ReactElement {
  const { t } = canvas;
  if (!summary) {
    return (
      <Card title={t('review.meals.noneDrawn')}>
        <Text tone="muted">{t('review.meals.noneDrawnHelp')}</Text>
      </Card>
    );
  }
  const { medians, hasBothSources, source } = summary;
  const hasWas = medians.some(({ was }) => was !== null);
  const remarks = joinWords([hasWas && wasNote, ...summaryRemarks(canvas, summary)], '\n');
  return (
    <>
      {hasBothSources && <SourceSwitch source={source} />}
      <ChartCard testID="meals-chart" chart={mealsChart(summary, canvas)}>
        {medians.some(({ mgdl }) => mgdl !== null) && <Medians summary={summary} canvas={canvas} />}
        {remarks !== '' && <Caption>{remarks}</Caption>}
      </ChartCard>
    </>
  );
}
