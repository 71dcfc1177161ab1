import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Entry } from '@/lib/domain/entry';
import { haptics } from '@/lib/platform/haptics';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';
import { type RowTools, useRowTools } from './rowTools';

/** Letting go this far out deletes or edits. */
const COMMIT_DISTANCE = 96;
const SLIDE_MS = 140;

interface Swipe {
  offset: Animated.Value;
  /** Each touch names the entry under it on its way down. It never claims the touch. */
  touch(entry: Entry | null): false;
}

export const SwipeContext = createContext<(Swipe & { swipedId: string | null }) | null>(null);

interface Drag extends Swipe {
  start(): void;
  move(event: { translationX: number; changeX: number }): void;
  end(distance: number, tools: RowTools, slideMs: number): void;
}

// Kept apart from the gesture's own callbacks, which the worklet compiler gives copies of outer variables.
function createDrag(setSwipedId: (id: string | null) => void): Drag {
  const offset = new Animated.Value(0);
  let touched: Entry | null = null;
  let dragged: Entry | null = null;
  const commits = (distance: number): boolean => Math.abs(distance) >= COMMIT_DISTANCE;
  const uncoverAfter = (ms: number): unknown => setTimeout(() => dragged || setSwipedId(null), ms);

  return {
    offset,
    touch(entry) {
      touched = entry;
      return false;
    },
    start() {
      dragged = touched;
      offset.setValue(0);
      setSwipedId(dragged?.id ?? null);
    },
    move({ translationX, changeX }) {
      if (dragged && commits(translationX) !== commits(translationX - changeX)) haptics.tick();
      offset.setValue(translationX);
    },
    end(distance, { width, edit, remove }, duration) {
      const entry = dragged;
      dragged = null;
      if (!entry) return;
      const deletes = commits(distance) && distance < 0;
      const useNativeDriver = Platform.OS !== 'web';
      Animated.timing(offset, { toValue: deletes ? -width : 0, duration, useNativeDriver }).start();
      // A deleted row stays covered until the list has had time to drop it.
      if (deletes) return void remove(entry).then(() => uncoverAfter(3 * SLIDE_MS));
      if (commits(distance)) edit(entry);
      uncoverAfter(SLIDE_MS);
    },
  };
}

/** One gesture serves every row inside, so a row carries no swipe machinery until it is swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const tools = useRowTools();
  const slideMs = useIsMotionReduced() ? 0 : SLIDE_MS;
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [{ offset, touch, start, move, end }] = useState(() => createDrag(setSwipedId));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onStart(start)
    .onChange(move)
    .onEnd(({ translationX }, wasReleased) => end(wasReleased ? translationX : 0, tools, slideMs));
  return (
    <SwipeContext value={{ swipedId, offset, touch }}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} className="flex-1" onStartShouldSetResponderCapture={() => touch(null)}>
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}
