import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../ui/palette';

/** Along the ruler's width: how much of it the card's colour hides. */
const FADE = [
  { offset: 0, opacity: 1 },
  { offset: 0.04, opacity: 0.85 },
  { offset: 0.13, opacity: 0 },
  { offset: 0.87, opacity: 0 },
  { offset: 0.96, opacity: 0.85 },
  { offset: 1, opacity: 1 },
];

/** Fades the ruler's ends, where a cut label would read as another number: 120 as 20. */
export function RulerEdges(): ReactElement {
  const id = useId();
  const { card } = usePalette();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            {FADE.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={card} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
