import { createContext, type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls just enough to show a card, or its top where it is too tall. */
export const RevealContext = createContext<(card: View | null) => void>(() => {});

/** On a small phone, with large text or under the system's keyboard, keeps the active card in view. */
export function CardScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const cards = useRef<View>(null);
  const view = useRef({ top: 0, height: Infinity, card: null as View | null });

  function reveal(card: View | null): void {
    view.current.card = card;
    if (!cards.current) return;
    card?.measureLayout(cards.current, (_x, cardTop, _width, cardHeight) => {
      const { top, height } = view.current;
      const y = Math.min(cardTop, Math.max(top, cardTop + cardHeight - height));
      if (y !== top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        reveal(view.current.card);
      }}
    >
      <View ref={cards} collapsable={false} className="gap-1 px-2 pb-1">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
