import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { BLANK } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import { spokenGlucose } from '@/lib/domain/review/logged';
import {
  checkpointMedians,
  CHECKPOINTS,
  type MealOutcome,
  mealsToDraw,
  pairMedians,
} from '@/lib/domain/review/meals';
import { checkpointName, mealsChart } from '@/lib/domain/review/mealsChart';
import { mealCount } from '@/lib/domain/review/mealWords';
import { useChosenSource } from '@/lib/hooks/charts/period';
import { ChartCard } from '../charts/ChartCard';
import { SourceSwitch } from '../charts/SourceSwitch';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The chosen meals on one scale, over their medians. */
export function MealsSummary({
  outcomes,
  canvas,
}: {
  outcomes: MealOutcome[];
  canvas: Canvas;
}): ReactElement {
  const { t, format } = canvas;
  const { drawn, source } = mealsToDraw(outcomes, useChosenSource());
  if (drawn.length === 0) {
    return (
      <Card title={t('review.meals.noneDrawn')}>
        <Text tone="muted">{t('review.meals.noneDrawnHelp')}</Text>
      </Card>
    );
  }

  const medians = checkpointMedians(drawn);
  const hasMedians = medians.some(({ mgdl }) => mgdl !== null);
  const { before, after } = pairMedians(drawn);
  const withoutReadings = outcomes.filter(({ hasReadings }) => !hasReadings).length;
  const remarks = [
    before.mgdl !== null &&
      t('review.meals.pairs', {
        before: format.glucose(before.mgdl),
        after: format.glucose(after.mgdl!),
        meals: mealCount(canvas, before.count),
      }),
    medians.some(({ mgdl }) => mgdl === null) && t('review.meals.medianNeeds'),
    withoutReadings > 0 && t('review.meals.notDrawn', { meals: mealCount(canvas, withoutReadings) }),
  ];

  return (
    <>
      {source && <SourceSwitch source={source} />}
      <ChartCard testID="meals-chart" chart={mealsChart(drawn, canvas)}>
        {hasMedians && (
          <View
            testID="meal-medians"
            className="flex-row flex-wrap gap-x-2 gap-y-1 border-t border-divider pt-2"
          >
            {medians.map(({ mgdl, count }, index) => {
              const name = checkpointName(canvas, CHECKPOINTS[index]!.hours);
              const spoken =
                mgdl === null
                  ? t('review.meals.noMedian')
                  : `${t('charts.median')} ${spokenGlucose(format, mgdl)}`;
              return (
                <View
                  key={name}
                  accessible
                  role="group"
                  aria-label={`${name}: ${spoken}, ${mealCount(canvas, count)}`}
                  className="grow"
                >
                  <Text size="small" tone="muted">
                    {name}
                  </Text>
                  <Text size="lead" bold figures tone={mgdl === null ? 'muted' : format.range(mgdl)}>
                    {mgdl === null ? BLANK : format.glucose(mgdl)}
                  </Text>
                </View>
              );
            })}
          </View>
        )}
        {remarks.some(Boolean) && (
          <Text size="small" tone="muted">
            {joinWords(remarks, '\n')}
          </Text>
        )}
      </ChartCard>
    </>
  );
}
