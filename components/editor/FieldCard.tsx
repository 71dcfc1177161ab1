import { type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { RevealContext } from './CardScroller';

export function FieldCard({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactElement {
  const reveal = use(RevealContext);
  const card = useRef<View>(null);
  useEffect(() => {
    if (isActive) reveal(card.current);
  }, [isActive, reveal]);

  return (
    <View
      ref={card}
      onLayout={() => isActive && reveal(card.current)}
      className={`gap-0.5 rounded-lg border-2 bg-card px-2 py-1 shadow-card ${isActive ? 'border-accent' : 'border-card'}`}
    >
      {children}
    </View>
  );
}
