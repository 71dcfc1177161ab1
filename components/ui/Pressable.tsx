import type { ReactElement } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';

export function Pressable(props: PressableProps): ReactElement {
  return <NativePressable {...props} />;
}
