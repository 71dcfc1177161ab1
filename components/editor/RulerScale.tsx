import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Formatter } from '@/lib/domain/format';
import {
  GLUCOSE_RANGES,
  glucoseOfSteps,
  glucoseSteps,
  RANGE_LIMITS_MGDL,
  VALID_MGDL,
} from '@/lib/domain/glucose';
import { usePalette } from '../ui/palette';
import { Text } from '../ui/Text';
import { STEP_WIDTH } from './rulerMotion';

/** Steps drawn on each side of the needle: more than the widest editor shows. */
const SIDE_STEPS = 50;
const LABEL_WIDTH = 10 * STEP_WIDTH;
const TICKS_HEIGHT = 22;

const tickLength = (step: number): number => (step % 10 === 0 ? 18 : step % 5 === 0 ? 13 : 8);
const TICKS = range(2 * SIDE_STEPS)
  .map((step) => `M${step * STEP_WIDTH} 4v${tickLength(step)}`)
  .join('');

interface Props {
  position: SharedValue<number>;
  /** The multiple of ten steps nearest the needle. */
  nearestTen: number;
  format: Formatter;
}

/** The ticks repeat every ten steps, so one short picture slides in place of a strip 5,000 points long. */
export function RulerScale({ position, nearestTen, format }: Props): ReactElement {
  const palette = usePalette();
  const stepOf = (mgdl: number): number => glucoseSteps(mgdl, format.glucoseUnit);
  const { veryLow, low, high, veryHigh } = RANGE_LIMITS_MGDL;
  const [first, last] = [stepOf(VALID_MGDL.min), stepOf(VALID_MGDL.max)];
  const edges = [first, stepOf(veryLow), stepOf(low), stepOf(high) + 1, stepOf(veryHigh) + 1, last + 1];
  const labelled = range(nearestTen - SIDE_STEPS, nearestTen + SIDE_STEPS + 1, 10).filter(
    (step) => step >= first && step <= last,
  );

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * STEP_WIDTH }] }));
  const repeat = useAnimatedStyle(() => ({
    transform: [{ translateX: -(SIDE_STEPS + (position.get() % 10)) * STEP_WIDTH }],
  }));

  return (
    <>
      <Animated.View style={[{ position: 'absolute', left: '50%' }, repeat]}>
        <Svg width={2 * SIDE_STEPS * STEP_WIDTH} height={TICKS_HEIGHT}>
          <Path d={TICKS} stroke={palette.edge} strokeWidth={1.5} />
        </Svg>
      </Animated.View>
      <Animated.View style={[{ position: 'absolute', left: '50%' }, slide]}>
        {GLUCOSE_RANGES.map((name, index) => (
          <View
            key={name}
            className="absolute h-[4px]"
            style={{
              left: (edges[index]! - 0.5) * STEP_WIDTH,
              width: (edges[index + 1]! - edges[index]!) * STEP_WIDTH,
              backgroundColor: palette.mark[name],
            }}
          />
        ))}
        {labelled.map((step) => (
          <Text
            key={step}
            size="small"
            tone="muted"
            maxScale={1.3}
            className="absolute text-center web:select-none"
            style={{ top: TICKS_HEIGHT + 2, left: step * STEP_WIDTH - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
          >
            {format.number(glucoseOfSteps(step, format.glucoseUnit))}
          </Text>
        ))}
      </Animated.View>
      {/* Fades the ends, where a cut label would read as another number: 120 as 20. */}
      <View className="absolute inset-y-0 left-0 w-1/8 bg-linear-to-r from-card from-20% to-card/0" />
      <View className="absolute inset-y-0 right-0 w-1/8 bg-linear-to-l from-card from-20% to-card/0" />
    </>
  );
}
