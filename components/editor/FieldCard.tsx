import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Scrolls a card to the top of the editor, which matters on a small phone or with large text. */
export const RevealContext = createContext<(card: View) => void>(() => {});

export function FieldCard({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactElement {
  const reveal = use(RevealContext);
  const card = useRef<View>(null);
  useEffect(() => {
    if (isActive && card.current) reveal(card.current);
  }, [isActive, reveal]);

  return (
    <View
      ref={card}
      className={`gap-0.5 rounded-lg border-2 bg-card px-2 py-1 shadow-card ${isActive ? 'border-accent' : 'border-card'}`}
    >
      {children}
    </View>
  );
}
