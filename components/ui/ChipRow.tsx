import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Chips on one line that scrolls sideways, reaching into 12 points of padding on each side. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-2"
      contentContainerClassName="flex-row gap-1 px-2 pb-0.5"
    >
      {children}
    </ScrollView>
  );
}
