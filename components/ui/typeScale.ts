import { StyleSheet, type TextStyle } from 'react-native';
import { memoize } from '@/lib/domain/memoize';
import { FONTS } from '@/lib/platform/fonts';
import { textLength } from '@/lib/platform/textScale';

/** Nothing is smaller than `small`. */
export const TYPE_SCALE = {
  small: { fontSize: 14, lineHeight: 18 },
  body: { fontSize: 17, lineHeight: 22 },
  lead: { fontSize: 20, lineHeight: 25 },
  title: { fontSize: 24, lineHeight: 30 },
  headline: { fontSize: 30, lineHeight: 36 },
  figure: { fontSize: 36, lineHeight: 42 },
  giant: { fontSize: 52, lineHeight: 58 },
};
export type TextSize = keyof typeof TYPE_SCALE;

/** A registered style is far cheaper to apply than a new object. */
const sizeStyle = memoize((size: TextSize) =>
  memoize((maxScale: number | undefined): TextStyle => {
    const { fontSize, lineHeight } = TYPE_SCALE[size];
    return StyleSheet.create({
      sized: { fontSize: textLength(fontSize, maxScale), lineHeight: textLength(lineHeight, maxScale) },
    }).sized;
  }),
);

const FACES = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  bold: { fontFamily: FONTS.bold },
  figures: { fontVariant: ['tabular-nums'] },
});

export interface Type {
  size?: TextSize;
  bold?: boolean;
  /** Digits of equal width, for numbers that line up or change in place. */
  figures?: boolean;
  /** The largest text scale that applies. Only for text that is large already, or sits in a bar that must not scroll. */
  maxScale?: number;
}

/** For Text and TextInput, which must also pass `maxScale` as `maxFontSizeMultiplier`. */
export function typeStyle({ size = 'body', bold, figures, maxScale }: Type): (TextStyle | null)[] {
  return [sizeStyle(size)(maxScale), bold ? FACES.bold : FACES.regular, figures ? FACES.figures : null];
}
