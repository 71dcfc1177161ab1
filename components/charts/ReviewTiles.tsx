import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { lowsAWeek } from '@/lib/domain/charts/figures';
import type { Review } from '@/lib/domain/charts/review';
import { joinWords } from '@/lib/domain/diary/words';
import { RANGE_LIMITS_MGDL } from '@/lib/domain/glucose';
import { showLogbook, showLows, showMeals } from '@/lib/hooks/review/navigation';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';

/** In ems. These two tiles wrap their text, so that all three fit in one row on most phones. */
const LOWS_MAX_EMS = 11.1;
const MEALS_EMS = 5.7;
/** With less width than this, in ems, the tiles take more rows anyway. */
const ONE_ROW_EMS = 21;

export function ReviewTiles({ review, canvas }: { review: Review; canvas: Canvas }): ReactElement {
  const { t, format, width, fontSize } = canvas;
  const lowCount = review.lows.length;
  const rate = lowsAWeek(review, canvas)?.text ?? null;
  const isOneRow = width / fontSize >= ONE_ROW_EMS;
  const lows = t(lowCount > 0 ? 'charts.tiles.lowCount' : 'charts.tiles.noLows', {
    lows: format.count(lowCount),
    low: format.glucose(RANGE_LIMITS_MGDL.low),
  });
  const tiles = [
    {
      name: t('charts.tiles.lows'),
      lines: [lows, rate, !!review.other && t('charts.sources.both')],
      show: showLows,
      style: { maxWidth: LOWS_MAX_EMS * fontSize },
    },
    {
      name: t('charts.tiles.meals'),
      lines: [t('charts.tiles.mealsHelp')],
      show: showMeals,
      style: lowCount > 0 || rate ? { flexBasis: MEALS_EMS * fontSize } : null,
    },
    { name: t('charts.tiles.logbook'), lines: [t('charts.tiles.logbookHelp')], show: showLogbook },
  ];
  return (
    <View className="flex-row flex-wrap gap-1">
      {tiles.map(({ name, lines, show, style }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={joinWords([name, ...lines], ', ')}
          onPress={() => show()}
          className="min-h-control max-w-full grow rounded-md bg-card px-1.5 py-1 shadow-card active:opacity-60"
          style={isOneRow && style}
        >
          <Text bold tone="accent">{`${name}\u00a0›`}</Text>
          <Caption>
            {/* "was 6.1" stays on one line. */}
            {joinWords(lines, '\n').replace(/(, \S+) /, '$1\u00a0')}
          </Caption>
        </Pressable>
      ))}
    </View>
  );
}
