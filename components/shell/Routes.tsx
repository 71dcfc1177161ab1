import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';
import { useSettings } from '@/lib/hooks/core/contexts';
import { useIsMotionReduced } from '@/lib/platform/reducedMotion';
import { usePalette } from '../ui/palette';
import { CrashScreen } from './CrashScreen';
import { Stack } from './Stack';

/** From iOS 26 a sideways swipe anywhere goes back. These screens use it to edit a row or to read a chart. */
const WITH_SIDEWAYS_DRAG = ['search', 'entries', 'day', 'lows', 'meals'];

/** A native modal would cover the snackbar and block dialogs on iOS, so a card slides up in its place. */
function editorOptions(isMotionReduced: boolean): NativeStackNavigationOptions {
  return {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: 200,
    gestureEnabled: false,
  };
}

export function Routes(): ReactElement {
  const { onboarded } = useSettings();
  const { page } = usePalette();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="entry" options={editorOptions(isMotionReduced)} />
        {WITH_SIDEWAYS_DRAG.map((name) => (
          <Stack.Screen key={name} name={name} options={{ fullScreenGestureEnabled: false }} />
        ))}
        <Stack.Screen name="days" />
        <Stack.Screen name="import" />
        <Stack.Screen name="logbook" />
        <Stack.Screen name="readings" />
        <Stack.Screen name="sources" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
