// React Native has one responder, and a browser sends no click while two fingers are down, so Pressables lose
// keys typed with two thumbs. These keys are plain views, and one surface around them follows the raw touches.
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type GestureResponderEvent,
  type NativeTouchEvent,
  Platform,
  View,
  type ViewProps,
} from 'react-native';
import {
  acceptPress,
  acceptTap,
  type Area,
  areaOf,
  contains,
  type Control,
  type ControlTraits,
  type Point,
  useControl,
} from './doubleTap';

/** A touch in the gap between two keys goes to the nearer one. */
export const KEY_GAP = 6;
/** A finger that slides this far off its key types nothing. */
const SLIDE_OFF = 20;

interface MountedKey {
  control: Control;
  press(): void;
}

interface KeyTouch extends Point {
  identifier: NativeTouchEvent['identifier'];
  key: MountedKey;
  area: Area;
}

/** Set on the view itself, since state would add a React render to every touch. */
function showPressed({ control: { view } }: MountedKey, isPressed: boolean): void {
  const opacity = isPressed ? 0.6 : 1;
  if (Platform.OS === 'web') (view as HTMLElement | null)?.style.setProperty('opacity', String(opacity));
  else view?.setNativeProps({ style: { opacity } });
}

const pointOf = ({ pageX, pageY }: NativeTouchEvent): Point => ({ x: pageX, y: pageY });

/** Keys are found by position, because Android sends every finger to the view that the first one touched. */
function keyTouchAt(keys: Set<MountedKey>, touch: NativeTouchEvent): KeyTouch | null {
  const point = pointOf(touch);
  for (const key of keys) {
    const area = areaOf(key.control.view);
    // A hidden key has no width.
    if (area && area.right > area.left && contains(area, point, KEY_GAP / 2))
      return { ...point, identifier: touch.identifier, key, area };
  }
  return null;
}

/** A key types when its finger lifts or when the next key goes down, so keys type in the order they went down. */
function followTouches(keys: Set<MountedKey>): ViewProps {
  let pending: KeyTouch | null = null;
  let lastStart = '';

  function release(): void {
    if (pending) showPressed(pending.key, false);
    pending = null;
  }

  function typePending({ timeStamp }: GestureResponderEvent): void {
    if (!pending) return;
    const { x, y, area, key } = pending;
    release();
    if (acceptTap({ x, y, timeStamp, control: key.control, area })) key.press();
  }

  const pendingAmong = (touches: NativeTouchEvent[]): NativeTouchEvent | undefined =>
    Array.from(touches).find(({ identifier }) => identifier === pending?.identifier);

  return {
    onTouchStart(event) {
      const touches = Array.from(event.nativeEvent.changedTouches);
      // When fingers land together, iOS and browsers send the same event once for each view that was touched.
      const start = [event.timeStamp, ...touches.map(({ identifier }) => identifier)].join();
      if (start === lastStart) return;
      lastStart = start;
      // The end of a touch never arrives if its view was unmounted. That key must not type now.
      if (!pendingAmong(event.nativeEvent.touches) || pendingAmong(touches)) release();
      for (const touch of touches) {
        const next = keyTouchAt(keys, touch);
        if (!next) continue;
        typePending(event);
        pending = next;
        showPressed(next.key, true);
      }
    },
    onTouchMove(event) {
      const touch = pendingAmong(event.nativeEvent.changedTouches);
      if (touch && !contains(pending!.area, pointOf(touch), SLIDE_OFF)) release();
    },
    onTouchEnd(event) {
      lastStart = '';
      if (!pendingAmong(event.nativeEvent.changedTouches)) return;
      // A browser would follow the touch with a click, and type the key twice.
      event.preventDefault();
      typePending(event);
    },
    onTouchCancel(event) {
      lastStart = '';
      if (pendingAmong(event.nativeEvent.changedTouches)) release();
    },
  };
}

const KeysContext = createContext<Set<MountedKey> | null>(null);

/** Goes around the whole form, since on Android a key's touch arrives wherever another finger already rests. */
export function KeySurface(props: { className: string; children: ReactNode }): ReactElement {
  const [keys] = useState(() => new Set<MountedKey>());
  const [handlers] = useState(() => followTouches(keys));
  return (
    <KeysContext value={keys}>
      <View {...props} {...handlers} collapsable={false} />
    </KeysContext>
  );
}

interface KeyProps extends Pick<ControlTraits, 'repeats' | 'isTyped'> {
  label: string;
  onPress(): void;
  className: string;
  children: ReactNode;
}

/** A key inside a KeySurface. For a screen reader, a keyboard or a mouse it is an ordinary button. */
export function Key({ label, onPress, repeats, isTyped, className, children }: KeyProps): ReactElement {
  const keys = use(KeysContext)!;
  const view = useRef<View>(null);
  const control = useControl(view, label, { repeats, isTyped });
  const press = useEffectEvent(onPress);
  useLayoutEffect(() => {
    const key = { control: control.current!, press: () => press() };
    keys.add(key);
    return () => void keys.delete(key);
  }, [keys, control, label]);

  function activate(event?: GestureResponderEvent): void {
    if (acceptPress(control.current!, event)) onPress();
  }

  return (
    <View
      ref={view}
      accessible
      focusable
      role="button"
      aria-label={label}
      // Android and browsers report a press without a touch as a click, and iOS as an accessibility tap.
      {...{ onClick: activate }}
      onAccessibilityTap={() => activate()}
      className={`items-center justify-center rounded-sm web:cursor-pointer web:select-none ${className}`}
    >
      {children}
    </View>
  );
}
