import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../ui/layout';
import { RowToolsContext, useNewRowTools } from './rowTools';
import { SwipeArea } from './SwipeArea';

/** Holds a list of entry rows: it measures their width, and gives them their tools and their swipe. */
export function RowsArea({ children }: { children: ReactNode }): ReactElement {
  // A good first guess spares the rows a second render.
  const guess = useWindowDimensions().width / (useIsWide() ? 2 : 1);
  const [width, setWidth] = useState(guess);
  return (
    <RowToolsContext value={useNewRowTools(width)}>
      <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
        <SwipeArea>{children}</SwipeArea>
      </View>
    </RowToolsContext>
  );
}
