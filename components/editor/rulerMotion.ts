import { useEffect, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';

export const STEP_WIDTH = 9;
const SNAP_MS = 90;

interface Options {
  /** The step to show, whenever the ruler did not choose it itself. */
  step: number;
  /** Changes with each edit of the field, which stops a ruler that is still gliding. */
  text: string;
  first: number;
  last: number;
  /** Returns the text that it put in the field. */
  onStep(step: number): string;
}

/** The ruler's position in steps, dragged, flung and snapped on the UI thread. */
export function useRulerMotion(options: Options): { position: SharedValue<number>; drag: PanGesture } {
  const { step, text, first, last, onStep } = options;
  const position = useSharedValue(step);
  const isInHand = useSharedValue(false);
  // Reanimated's own default reads the setting only once, at the start.
  const reduceMotion = useIsMotionReduced() ? ReduceMotion.Always : ReduceMotion.Never;
  const ownText = useRef<string | null>(null);

  function report(reached: number): void {
    ownText.current = onStep(reached);
  }

  useEffect(() => {
    if (text === ownText.current) return;
    ownText.current = null;
    isInHand.set(false);
    cancelAnimation(position);
    position.set(step);
  }, [step, text, position, isInHand]);

  useAnimatedReaction(
    () => (isInHand.get() ? Math.round(position.get()) : null),
    (reached, before) => {
      if (reached !== null && reached !== before) scheduleOnRN(report, reached);
    },
  );

  const drag = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(() => {
      position.set(Math.round(position.get()));
    })
    .onChange(({ changeX }) => {
      isInHand.set(true);
      position.set(clamp(position.get() - changeX / STEP_WIDTH, first, last));
    })
    .onEnd(({ velocityX }) => {
      const glide = {
        velocity: -velocityX / STEP_WIDTH,
        deceleration: 0.99,
        reduceMotion,
        clamp: [first, last] as [number, number],
      };
      position.set(
        withDecay(glide, (hasStopped) => {
          if (hasStopped)
            position.set(withTiming(Math.round(position.get()), { duration: SNAP_MS, reduceMotion }));
        }),
      );
    });

  return { position, drag };
}
