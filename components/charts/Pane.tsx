import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsWide } from '../ui/layout';
import { Column } from '../ui/Screen';

const PAGE_MARGIN = 12;
const CARD_PADDING = 18;

interface Props {
  /** The pane returns to its top when this changes. */
  subject: unknown;
  head?: ReactNode;
  /** Given the width inside a card. */
  children(width: number): ReactNode;
}

/** The width of a pane that is alone on a screen in front, which spares its charts the wait to be measured. */
function useLikelyWidth(): number {
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  return useIsFocused() && !isWide ? width - 2 * PAGE_MARGIN : 0;
}

/** A scrolling column that draws its charts once it knows their width. */
export function Pane({ subject, head, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [measured, setMeasured] = useState(0);
  const likely = useLikelyWidth();
  const width = measured || likely;
  const shownSubject = useRef(subject);
  useEffect(() => {
    // Not at the start too, where it would force a browser to lay out the page early.
    if (shownSubject.current !== subject) scroller.current?.scrollTo({ y: 0, animated: false });
    shownSubject.current = subject;
  }, [subject]);
  return (
    <Column ref={scroller}>
      <View
        testID="pane"
        className="gap-2"
        onLayout={({ nativeEvent: { layout } }) => setMeasured(layout.width)}
      >
        {head}
        {width > 0 && children(Math.floor(width) - 2 * CARD_PADDING)}
      </View>
    </Column>
  );
}
