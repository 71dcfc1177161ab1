import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a day's card. */
export function CardSlice({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <View
      className={`mx-2 overflow-hidden bg-card ${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'mb-1 rounded-b-lg' : ''}`}
    >
      {children}
      {!isLast && <View className="absolute inset-x-3 bottom-0 h-px bg-divider" />}
    </View>
  );
}
