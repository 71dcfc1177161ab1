import { usePathname } from 'expo-router';
import { type KeyboardEvent, type ReactElement, useLayoutEffect, useRef } from 'react';
import { Platform, Pressable as NativePressable, type PressableProps, View } from 'react-native';
import { acceptPress, type ControlTraits, screenChanged, useControl, useTapShield } from './doubleTap';

/** In react-native-web, Space presses only buttons. It should press radios, checkboxes and switches too. */
const PRESSED_BY_SPACE = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** React Native's Pressable, guarded against double taps. A control whose meaning changes must change its label. */
export function Pressable(props: PressableProps & Pick<ControlTraits, 'repeats'>): ReactElement {
  const { onPress, repeats, ...rest } = props;
  const view = useRef<View>(null);
  const control = useControl(view, props['aria-label'], { repeats, isTab: props.role === 'tab' });

  return (
    <NativePressable
      {...rest}
      {...(props.role !== 'button' && PRESSED_BY_SPACE)}
      ref={view}
      onPress={onPress && ((event) => acceptPress(control.current!, event) && onPress(event))}
    />
  );
}

/** Blocks the second half of a double tap where the first changed the screen. Render it once, above all else. */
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
