import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { Column } from '../ui/Screen';

const CARD_PADDING = 18;

interface Props {
  /** The pane returns to its top when this changes. */
  subject: unknown;
  head?: ReactNode;
  /** Given the width inside a card. */
  children(width: number): ReactNode;
}

/** A scrolling column that is measured while the diary is being read, so each chart is drawn only once. */
export function Pane({ subject, head, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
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
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
      >
        {head}
        {width > 0 && children(Math.floor(width) - 2 * CARD_PADDING)}
      </View>
    </Column>
  );
}
