import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../ui/layout';
import { Column } from '../ui/Screen';

const PAGE_MARGIN = 12;
const CARD_PADDING = 18;

interface Props {
  head?: ReactNode;
  /** Given the width inside a card. */
  children(width: number): ReactNode;
}

/** A scrolling column that draws its charts once it knows their width. */
export function Pane({ head, children }: Props): ReactElement {
  const [measured, setMeasured] = useState(0);
  // A pane that is alone fills the window, so its charts need not wait to be measured.
  const filling = useWindowDimensions().width - 2 * PAGE_MARGIN;
  const isWide = useIsWide();
  const width = measured || (isWide ? 0 : filling);
  return (
    <Column>
      <View
        testID="pane"
        className="gap-2"
        // A screen under another can report a width of 0. Ignoring that keeps its charts and its scroll position.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
      >
        {head}
        {width > 0 && children(Math.floor(width) - 2 * CARD_PADDING)}
      </View>
    </Column>
  );
}
