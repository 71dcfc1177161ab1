import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { joinWords } from '@/lib/domain/diary/words';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import { showLogbook, showLows, showMeals } from '@/lib/hooks/review/navigation';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface Props {
  lowCount: number;
  /** "was 4". */
  lowsBefore: string | undefined;
  canvas: Canvas;
}

export function ReviewTiles({ lowCount, lowsBefore, canvas: { t, format } }: Props): ReactElement {
  const lows = t(lowCount > 0 ? 'charts.tiles.lowCount' : 'charts.tiles.noLows', {
    lows: format.count(lowCount),
    low: format.glucose(RANGE_LIMITS_MGDL.low),
  });
  const tiles = [
    { name: t('charts.tiles.lows'), lines: [lows, lowsBefore ?? null], show: showLows },
    { name: t('charts.tiles.meals'), lines: [t('charts.tiles.mealsHelp')], show: showMeals },
    { name: t('charts.tiles.logbook'), lines: [t('charts.tiles.logbookHelp')], show: showLogbook },
  ];
  return (
    <View className="flex-row flex-wrap gap-1">
      {tiles.map(({ name, lines, show }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={joinWords([name, ...lines], ', ')}
          onPress={() => show()}
          className="min-h-control max-w-full grow rounded-md bg-card px-2 py-1.5 shadow-card active:opacity-60"
        >
          <Text bold tone="accent">{`${name}\u00a0›`}</Text>
          <Text size="small" tone="muted">
            {joinWords(lines, '\n')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
