import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type CSSStyle,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';
import { moveReaderFocus } from '@/lib/platform/screenReader';
import { IconButton } from './Button';
import { screenChanged } from './doubleTap';
import { Pressable } from './Pressable';
import { Text, type TextInstance } from './Text';

const SLIDE_MS = 200;
/** A drag closes the sheet if it would have gone this far down a moment after the finger lifts. */
const CLOSING_DRAG = { distance: 100, seconds: 0.1 };
/** A sheet that scrolls is dragged by its handle and title alone. */
const DRAG_AREA = { top: 0, height: 64 };

export interface SheetProps {
  title: string;
  /** The user wants to close it. It stays open for as long as it is rendered. */
  onClose(): void;
  children: ReactNode;
}

interface Props extends SheetProps {
  isOpen: boolean;
  isFront: boolean;
  /** Set to this sheet's view while it is in front. */
  frontView: RefObject<View | null>;
  /** It is no longer open, and has slid out of sight. */
  onGone(): void;
}

/** Android's Back, or a browser's Escape. Returns a function that removes the listener. */
function onBackKey(listener: () => void): () => void {
  if (Platform.OS === 'web') {
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && listener());
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

interface Hidden {
  opacity?: number;
  transform?: { translateY: number }[];
}

/** Keyframes that only pass through `hidden`, so an open sheet is in place even if they never run. */
function slide(isOpen: boolean, hidden: Hidden): CSSStyle<Hidden> {
  return {
    animationName: isOpen ? { from: hidden } : { to: hidden },
    animationDuration: SLIDE_MS,
    animationTimingFunction: isOpen ? 'ease-out' : 'ease-in',
    animationFillMode: isOpen ? 'none' : 'forwards',
  };
}

/** The card itself. Layout alone sizes it: as tall as its content, or as the room above the keyboard. */
function Panel({ onClose, children }: Omit<SheetProps, 'title'>): ReactElement {
  const [heights, setHeights] = useState({ content: Infinity, shown: 0 });
  const fits = heights.content <= heights.shown + 1;
  const dragged = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .withTestId('sheet')
    .hitSlop(fits ? 0 : DRAG_AREA)
    .activeOffsetY(10)
    .failOffsetY(-10)
    .failOffsetX([-20, 20])
    .onUpdate(({ translationY }) => dragged.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      const closes = wasReleased && translationY + velocityY * CLOSING_DRAG.seconds > CLOSING_DRAG.distance;
      if (closes) scheduleOnRN(onClose);
      // It returns even after `onClose`, which may leave it open to ask about unsaved changes.
      dragged.set(withDelay(closes ? 2 * SLIDE_MS : 0, withTiming(0, { duration: SLIDE_MS })));
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.shrinking, following]}>
        <View className="shrink rounded-t-lg bg-card">
          <View className="mt-1 mb-0.5 h-[4px] w-6 self-center rounded-full bg-divider" />
          <ScrollView
            testID="sheet-content"
            className="grow-0"
            scrollEnabled={!fits}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((last) => ({ ...last, shown: layout.height }))
            }
            onContentSizeChange={(_width, content) => {
              screenChanged();
              setHeights((last) => ({ ...last, content }));
            }}
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

export function SlidingSheet(props: Props): ReactElement {
  const { title, onClose, isOpen, isFront, frontView, onGone, children } = props;
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  // Fixed when it opens, or a rotation would change the keyframes and play them again.
  const [distance] = useState(window.height);
  const isMotionReduced = useIsMotionReduced();
  const heading = useRef<TextInstance>(null);
  const close = useEffectEvent(onClose);
  // A screen reader refuses to focus what is still off the screen.
  const afterSlide = useEffectEvent(() => (isOpen ? isFront && moveReaderFocus(heading.current) : onGone()));

  useEffect(() => {
    const timer = setTimeout(() => afterSlide(), isMotionReduced && !isOpen ? 0 : SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMotionReduced]);

  useEffect(() => {
    if (!isFront) return;
    if (Platform.OS === 'web' && !document.activeElement?.closest('[role=dialog]'))
      frontView.current?.focus();
    return onBackKey(() => close());
  }, [isFront, frontView]);

  return (
    <View
      ref={isFront ? frontView : undefined}
      role={isFront ? 'dialog' : undefined}
      aria-label={isFront ? title : undefined}
      aria-modal={isFront || undefined}
      aria-hidden={!isFront}
      tabIndex={-1}
      testID={isOpen ? undefined : 'closing-sheet'}
      onAccessibilityEscape={onClose}
      pointerEvents={isOpen ? 'auto' : 'none'}
      className="absolute inset-0 justify-end overflow-hidden web:overflow-clip web:outline-none"
      style={{ paddingTop: top + 12, paddingLeft: left, paddingRight: right }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && slide(isOpen, { opacity: 0 })]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <Animated.View
        pointerEvents="box-none"
        style={[styles.column, !isMotionReduced && slide(isOpen, { transform: [{ translateY: distance }] })]}
      >
        <Panel onClose={onClose}>
          <View className="gap-2 px-3" style={{ paddingBottom: bottom + 18 }}>
            <View className="flex-row items-center gap-1">
              <Text ref={heading} heading={2} size="lead" bold maxScale={1.5} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </Panel>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  shrinking: { flexShrink: 1 },
});
