import { usePathname } from 'expo-router';
import { type KeyboardEvent, type ReactElement, useLayoutEffect, useRef } from 'react';
import { Platform, Pressable as NativePressable, type PressableProps, View } from 'react-native';
import {
  acceptTap,
  type Control,
  controlAppeared,
  controlGone,
  screenChanged,
  useTapShield,
} from './doubleTap';

/** react-native-web presses only buttons by Space, and a keyboard's user expects it of choices too. */
const PRESSED_BY_SPACE = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** React Native's, behind the guard against double taps. A control whose meaning changes must change its label. */
export function Pressable({ onPress, ...props }: PressableProps): ReactElement {
  const view = useRef<View>(null);
  const control = useRef<Control>(null);
  const { role, 'aria-label': label } = props;
  useLayoutEffect(() => {
    const appeared = controlAppeared(view.current, role === 'tab');
    control.current = appeared;
    return () => controlGone(appeared);
  }, [role, label]);

  return (
    <NativePressable
      {...props}
      {...(role !== 'button' && PRESSED_BY_SPACE)}
      ref={view}
      onPress={onPress && ((event) => acceptTap(control.current!, event) && onPress(event))}
    />
  );
}

/** Goes over everything else, once. */
export function TapShield(): ReactElement | null {
  const area = useTapShield((shield) => shield.area);
  const pathname = usePathname();
  useLayoutEffect(() => screenChanged(), [pathname]);
  if (!area) return null;
  const { left, top, right, bottom } = area;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      // In a browser, the touch would still take the caret out of its field.
      onTouchEnd={(event) => event.preventDefault()}
      className="absolute"
      style={{ left, top, width: right - left, height: bottom - top }}
    />
  );
}
