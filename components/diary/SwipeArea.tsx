import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue, withTiming } from 'react-native-reanimated';
import type { Entry } from '@/lib/domain/entry';
import { haptics } from '@/lib/platform/haptics';
import { type RowTools, useRowTools } from './rowTools';

/** Letting go this far out deletes or edits. */
const COMMIT_DISTANCE = 96;
const SLIDE_MS = 140;

interface Swipe {
  offset: SharedValue<number>;
  /** Each touch names the entry under it on its way down. It never claims the touch. */
  touch(entry: Entry | null): false;
}

export const SwipeContext = createContext<(Swipe & { swipedId: string | null }) | null>(null);

function createSwipe(
  setSwipedId: (id: string | null) => void,
): Swipe & { gestureFor(tools: RowTools): PanGesture } {
  const offset = makeMutable(0);
  let touched: Entry | null = null;
  let swiped: Entry | null = null;
  const commits = (distance: number): boolean => Math.abs(distance) >= COMMIT_DISTANCE;

  function finish(entry: Entry, distance: number, { width, edit, remove }: RowTools): void {
    const deletes = commits(distance) && distance < 0;
    offset.set(withTiming(deletes ? -width : 0, { duration: SLIDE_MS }));
    if (commits(distance) && !deletes) edit(entry);
    const removal = deletes ? remove(entry) : null;
    // A deleted row stays covered until the list has had time to drop it.
    void Promise.resolve(removal).then(() =>
      setTimeout(() => swiped || setSwipedId(null), deletes ? 3 * SLIDE_MS : SLIDE_MS),
    );
  }

  return {
    offset,
    touch(entry) {
      touched = entry;
      return false;
    },
    gestureFor: (tools) =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-16, 16])
        .failOffsetY([-12, 12])
        .onStart(() => {
          swiped = touched;
          offset.set(0);
          setSwipedId(swiped?.id ?? null);
        })
        .onChange(({ translationX, changeX }) => {
          if (swiped && commits(translationX) !== commits(translationX - changeX)) haptics.tick();
          offset.set(translationX);
        })
        .onEnd(({ translationX }, wasReleased) => {
          if (swiped) finish(swiped, wasReleased ? translationX : 0, tools);
          swiped = null;
        }),
  };
}

/** One gesture serves every row inside, so a row carries no swipe machinery until it is swiped. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const tools = useRowTools();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const [{ offset, touch, gestureFor }] = useState(() => createSwipe(setSwipedId));
  return (
    <SwipeContext value={{ swipedId, offset, touch }}>
      <GestureDetector gesture={gestureFor(tools)} touchAction="pan-y">
        <View collapsable={false} className="flex-1" onStartShouldSetResponderCapture={() => touch(null)}>
          {children}
        </View>
      </GestureDetector>
    </SwipeContext>
  );
}
