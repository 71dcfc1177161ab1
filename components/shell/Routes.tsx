import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSettings } from '@/lib/hooks/contexts';
import { usePalette } from '../ui/palette';
import { coverable } from './Coverable';
import { CrashScreen } from './CrashScreen';

// On iOS a native modal would cover the snackbar and block dialogs, so a card slides up in its place.
// In a browser only a transparent modal leaves the Diary laid out beneath.
const EDITOR_OPTIONS = Platform.select({
  web: { presentation: 'transparentModal' } as const,
  default: { animation: 'slide_from_bottom', animationDuration: 200, gestureEnabled: false } as const,
});

export function Routes(): ReactElement {
  const { onboarded } = useSettings();
  const { page } = usePalette();
  return (
    <Stack
      screenLayout={coverable}
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
    >
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="entry" options={EDITOR_OPTIONS} />
        <Stack.Screen name="search" />
        <Stack.Screen name="sources" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
