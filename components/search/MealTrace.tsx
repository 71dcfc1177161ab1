import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { spokenGlucose } from '@/lib/domain/review/logged';
import { mealExtremes, mealSpan } from '@/lib/domain/review/mealOutcomes';
import type { Meal } from '@/lib/domain/review/meals';
import { useMealOf } from '@/lib/hooks/search/search';
import { useRowTools } from '../diary/RowsArea';
import { CARD_INSETS, SmallTrace } from '../diary/SmallTrace';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Caption, Text } from '../ui/Text';

const BOX = 'min-h-[74px] justify-center gap-0.5 px-3 pb-[9px]';

/** The readings around the meal that an entry belongs to, with the same figures as in Meals. */
export function MealTrace({ entry, onPress }: { entry: Entry; onPress(meal: Meal): void }): ReactElement {
  const { t, format, width } = useRowTools();
  const { data, isError } = useMealOf(entry);
  // The box keeps its height while it loads, so the results beneath do not move.
  if (!data) return <View className={BOX}>{isError && <Problem text={t('common.notLoaded')} />}</View>;
  const { meal, series } = data;
  const extremes = mealExtremes(meal, series);
  if (!extremes) {
    return <Caption className="px-3 pb-[9px]">{t('review.meals.noReadings')}</Caption>;
  }

  const figures = [
    ...(meal.start ? [{ label: t('search.meal.start'), mgdl: meal.start.mgdl }] : []),
    ...(['highest', 'lowest'] as const).map((name) => ({
      label: t(`search.meal.${name}`),
      mgdl: extremes[name],
    })),
  ];
  // "In range" is not said, because these figures are not judged against the user's targets.
  const spoken = figures.map(
    ({ label, mgdl }) =>
      `${label} ${format.range(mgdl) === 'inRange' ? format.glucoseWithUnit(mgdl) : spokenGlucose(format, mgdl)}`,
  );
  return (
    <Pressable
      role="button"
      testID="meal-trace"
      aria-label={joinWords([t('search.meal.title'), ...spoken, t('search.meal.compare')], '. ')}
      onPress={() => onPress(meal)}
      className={`${BOX} active:opacity-60`}
    >
      <SmallTrace
        series={series}
        span={mealSpan(meal)}
        markedMs={meal.atMs}
        width={width - CARD_INSETS}
        height={44}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {figures.map(({ label, mgdl }) => (
          <Text key={label} size="small" tone="muted">
            {label}{' '}
            <Text size="small" bold tone={format.range(mgdl)}>
              {format.glucose(mgdl)}
            </Text>
          </Text>
        ))}
        <Caption className="grow text-right">{t('review.meals.hoursAfter', { hours: 4 })}</Caption>
      </View>
    </Pressable>
  );
}
