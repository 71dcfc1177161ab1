import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { spokenGlucose } from '@/lib/domain/review/logged';
import { mealExtremes } from '@/lib/domain/review/meals';
import { mealSpan } from '@/lib/domain/search/search';
import { useMealReadings } from '@/lib/hooks/search/search';
import { useRowTools } from '../diary/RowsArea';
import { CARD_INSETS, SmallTrace } from '../diary/SmallTrace';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

const BOX = 'min-h-[74px] justify-center gap-0.5 px-3 pb-[9px]';

/** The readings from just before a meal to five hours after. */
export function MealTrace({ mealMs, onPress }: { mealMs: number; onPress(): void }): ReactElement {
  const { t, format, width } = useRowTools();
  const { data: series, isError } = useMealReadings(mealMs);
  // The box keeps its height while it loads, so the results beneath hold still.
  if (!series) return <View className={BOX}>{isError && <Problem text={t('common.notLoaded')} />}</View>;
  const extremes = mealExtremes(series, mealMs);
  if (!extremes) {
    return (
      <Text size="small" tone="muted" className="px-3 pb-[9px]">
        {t('search.meal.none')}
      </Text>
    );
  }

  const figures = (['highest', 'lowest'] as const).map((name) => ({
    label: t(`search.meal.${name}`),
    mgdl: extremes[name],
  }));
  const spoken = figures.map(({ label, mgdl }) => `${label} ${spokenGlucose(format, mgdl)}`);
  return (
    <Pressable
      role="button"
      testID="meal-trace"
      aria-label={joinWords([t('search.meal.title'), ...spoken, t('search.meal.compare')], '. ')}
      onPress={() => onPress()}
      className={`${BOX} active:opacity-60`}
    >
      <SmallTrace
        series={series}
        span={mealSpan(mealMs)}
        markedMs={mealMs}
        width={width - CARD_INSETS}
        height={44}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {figures.map(({ label, mgdl }) => (
          <Text key={label} size="small" tone="muted">
            {label}{' '}
            <Text size="small" bold tone={format.range(mgdl)}>
              {format.glucose(mgdl)}
            </Text>
          </Text>
        ))}
        <Text size="small" tone="muted" className="grow text-right">
          {t('search.meal.end')}
        </Text>
      </View>
    </Pressable>
  );
}
