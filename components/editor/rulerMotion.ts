import { useEffect, useEffectEvent, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { onEditorChange } from '@/lib/hooks/editor/store';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';

export const STEP_WIDTH = 9;
const SNAP_MS = 90;

/** The ruler's position in steps, dragged, flung and snapped on the UI thread. It shows `step` at other times. */
export function useRulerMotion(
  step: number,
  first: number,
  last: number,
  onStep: (step: number) => void,
): { position: SharedValue<number>; drag: PanGesture } {
  const position = useSharedValue(step);
  const isDragged = useSharedValue(false);
  // Reanimated's own default reads the setting only once, at the start.
  const reduceMotion = useIsMotionReduced() ? ReduceMotion.Always : ReduceMotion.Never;
  const isReporting = useRef(false);

  function report(reached: number): void {
    // A step can still be on its way from the UI thread when a key stops the ruler.
    if (!isDragged.get()) return;
    isReporting.current = true;
    onStep(reached);
    isReporting.current = false;
  }

  // Whatever else changes the form stops a ruler that is still gliding.
  const stop = useEffectEvent(() => {
    if (isReporting.current || !isDragged.get()) return;
    isDragged.set(false);
    position.set(step);
  });
  useEffect(() => onEditorChange(() => stop()), []);
  useEffect(() => {
    if (!isDragged.get()) position.set(step);
  }, [step, position, isDragged]);

  useAnimatedReaction(
    () => (isDragged.get() ? Math.round(position.get()) : null),
    (reached, before) => {
      if (reached !== null && reached !== before) scheduleOnRN(report, reached);
    },
  );

  const drag = Gesture.Pan()
    .withTestId('ruler')
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(() => {
      position.set(Math.round(position.get()));
    })
    .onChange(({ changeX }) => {
      isDragged.set(true);
      position.set(Math.min(Math.max(position.get() - changeX / STEP_WIDTH, first), last));
    })
    .onEnd(({ velocityX }) => {
      const snap = (hasStopped?: boolean): void => {
        'worklet';
        if (hasStopped)
          position.set(withTiming(Math.round(position.get()), { duration: SNAP_MS, reduceMotion }));
      };
      const velocity = -velocityX / STEP_WIDTH;
      position.set(withDecay({ velocity, deceleration: 0.99, reduceMotion, clamp: [first, last] }, snap));
    });

  return { position, drag };
}
