import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import { mealSpan } from '@/lib/domain/search/search';
import { useMealReadings } from '@/lib/hooks/search/search';
import { useRowTools } from '../diary/RowsArea';
import { SmallTrace } from '../diary/SmallTrace';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

const HEIGHT = 44;
/** The page's margins and the card's padding. */
const INSETS = 60;
const BOX = 'min-h-[74px] justify-center gap-0.5 px-3 pb-[9px]';

/** The readings from just before a meal to five hours after. */
export function MealTrace({ mealMs }: { mealMs: number }): ReactElement {
  const { t, format, width } = useRowTools();
  const { data: series, isError } = useMealReadings(mealMs);
  // The box keeps its height while it loads, so the results beneath hold still.
  if (!series) return <View className={BOX}>{isError && <Problem text={t('common.notLoaded')} />}</View>;
  if (!series.atMs.some((atMs) => atMs > mealMs)) {
    return (
      <Text size="small" tone="muted" className="px-3 pb-[9px]">
        {t('search.meal.none')}
      </Text>
    );
  }

  const extremes = [
    { label: t('search.meal.highest'), mgdl: Math.max(...series.mgdl) },
    { label: t('search.meal.lowest'), mgdl: Math.min(...series.mgdl) },
  ];
  const spoken = extremes.map(
    ({ label, mgdl }) => `${label} ${format.glucoseWithUnit(mgdl)}, ${format.rangeName(format.range(mgdl))}`,
  );
  return (
    <View
      accessible
      role="img"
      testID="meal-trace"
      aria-label={joinWords([t('search.meal.title'), ...spoken], '. ')}
      className={BOX}
    >
      <SmallTrace
        series={series}
        span={mealSpan(mealMs)}
        markedMs={mealMs}
        width={width - INSETS}
        height={HEIGHT}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {extremes.map(({ label, mgdl }) => (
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
    </View>
  );
}
