import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A browser would go on painting a screen that another covers, and let the Tab key wander into it. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:[content-visibility:hidden]'}`}>{children}</View>
  );
}
