import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics } from '@/lib/platform/haptics';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Letting go this far out deletes or edits. */
const ACTION_DISTANCE = 96;
const SLIDE_MS = 140;

interface SwipeRow {
  setIsSwiped(isSwiped: boolean): void;
  edit(): void;
  remove(): Promise<boolean>;
}

interface Swipe {
  offset: SharedValue<number>;
  /** A row calls this when it is touched. It returns false, so that the row does not become the responder. */
  onTouch(row: SwipeRow | null): false;
}

export const SwipeContext = createContext<Swipe | null>(null);

/** The JavaScript thread's side of a swipe: tracks which row is swiped, then edits or deletes it. */
function trackRows(): Pick<Swipe, 'onTouch'> & { onStart(): void; onRest(distance: number): Promise<void> } {
  let touched: SwipeRow | null = null;
  let swiped: SwipeRow | null = null;
  return {
    onTouch(row) {
      touched = row;
      return false;
    },
    onStart() {
      swiped?.setIsSwiped(false);
      swiped = touched;
      swiped?.setIsSwiped(true);
    },
    async onRest(distance) {
      const row = swiped;
      swiped = null;
      if (distance >= ACTION_DISTANCE) row?.edit();
      // A deleted row stays aside until the list drops it.
      if (distance > -ACTION_DISTANCE || !(await row?.remove())) row?.setIsSwiped(false);
    },
  };
}

/** One gesture and one animated value serve the whole list, so a row costs nothing more until it is swiped. */
export function SwipeArea({ width, children }: { width: number; children: ReactNode }): ReactElement {
  const duration = useIsMotionReduced() ? 0 : SLIDE_MS;
  const offset = useSharedValue(0);
  const [{ onTouch, onStart, onRest }] = useState(trackRows);
  const { tick } = haptics;
  const pan = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onStart(() => {
      // This ends any slide that is still running, whose callback then finishes the previous swipe.
      offset.set(0);
      scheduleOnRN(onStart);
    })
    .onUpdate(({ translationX }) => {
      const wasFar = Math.abs(offset.get()) >= ACTION_DISTANCE;
      if (wasFar !== Math.abs(translationX) >= ACTION_DISTANCE) scheduleOnRN(tick);
      offset.set(translationX);
    })
    .onEnd(({ translationX }, wasReleased) => {
      const distance = wasReleased ? translationX : 0;
      const rest = distance <= -ACTION_DISTANCE ? -width : 0;
      offset.set(withTiming(rest, { duration }, () => scheduleOnRN(onRest, distance)));
    });
  return (
    <SwipeContext value={{ offset, onTouch }}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} className="flex-1" onStartShouldSetResponderCapture={() => onTouch(null)}>
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}

const ACTION = 'flex-1 flex-row items-center gap-1 px-3';

/** Lies over the row that is being swiped. Its children, a copy of the row, slide aside to show the action. */
export function SwipeCover({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { offset } = use(SwipeContext)!;
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const deleting = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));
  return (
    <View aria-hidden testID="swiped" className="pointer-events-none absolute inset-0">
      <View className={`${ACTION} bg-accent`}>
        <Icon name="pencil" tone="onAccent" size={20} />
        <Text bold tone="onAccent">
          {t('diary.edit')}
        </Text>
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, deleting]}>
        <View className={`${ACTION} justify-end bg-low`}>
          <Text bold tone="onAccent">
            {t('common.delete')}
          </Text>
          <Icon name="trash" tone="onAccent" size={20} />
        </View>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, sliding]}>{children}</Animated.View>
    </View>
  );
}
