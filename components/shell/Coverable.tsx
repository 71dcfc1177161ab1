import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { Platform, View } from 'react-native';

/** A browser would let the Tab key wander into a screen that another one covers. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  // Deferred, because the browser restyles the whole screen for it.
  const isCovered = !useDeferredValue(useIsFocused());
  return (
    <View className="flex-1" {...(Platform.OS === 'web' && { inert: isCovered })}>
      {children}
    </View>
  );
}
