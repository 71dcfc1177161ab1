import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** A browser would let the Tab key wander into a screen that another one covers. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused();
  return (
    <View className="flex-1" {...(Platform.OS === 'web' && { inert: isCovered })}>
      {children}
    </View>
  );
}
