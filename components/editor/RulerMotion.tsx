import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { onEditorChange } from '@/lib/hooks/editor/store';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';

export const STEP_WIDTH = 9;
const SNAP_MS = 90;

const TRACK = { position: 'absolute', left: '50%' } as const;

interface SlidingProps {
  position: SharedValue<number>;
  isDragged: SharedValue<boolean>;
  onReach(step: number): void;
  children: ReactNode;
}

function Sliding({ position, isDragged, onReach, children }: SlidingProps): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * STEP_WIDTH }] }));
  useAnimatedReaction(
    () => (isDragged.get() ? Math.round(position.get()) : null),
    (reached, before) => {
      if (reached !== null && reached !== before) scheduleOnRN(onReach, reached);
    },
  );
  return <Animated.View style={[TRACK, slide]}>{children}</Animated.View>;
}

interface Props {
  /** The step under the needle, whenever the ruler is not being dragged. */
  step: number;
  first: number;
  last: number;
  onStep(step: number): void;
  /** Drawn over the scale, and does not move with it. */
  cover: ReactNode;
  children: ReactNode;
}

/** Drags, flings and snaps its children on the UI thread. The animated view is mounted at the first touch. */
export function RulerMotion({ step, first, last, onStep, cover, children }: Props): ReactElement {
  const [wasTouched, setWasTouched] = useState(false);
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

  // Any other change to the form stops a ruler that is still gliding.
  const stop = useEffectEvent(() => {
    if (isReporting.current || !isDragged.get()) return;
    isDragged.set(false);
    position.set(step);
  });
  useEffect(() => onEditorChange(() => stop()), []);
  useEffect(() => {
    if (!isDragged.get()) position.set(step);
  }, [step, position, isDragged]);

  const drag = Gesture.Pan()
    .withTestId('ruler')
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onBegin(() => {
      scheduleOnRN(setWasTouched, true);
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

  return (
    <>
      {wasTouched ? (
        <Sliding position={position} isDragged={isDragged} onReach={report}>
          {children}
        </Sliding>
      ) : (
        <View style={[TRACK, { transform: [{ translateX: -step * STEP_WIDTH }] }]}>{children}</View>
      )}
      {/* A layer of its own, so that a new value does not set the gesture up again. */}
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} className="absolute inset-0">
          {cover}
        </View>
      </GestureDetector>
    </>
  );
}
