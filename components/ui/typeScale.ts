import { StyleSheet, type TextStyle } from 'react-native';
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

function sizeStyle(size: TextSize, maxScale?: number): TextStyle {
  const { fontSize, lineHeight } = TYPE_SCALE[size];
  return { fontSize: textLength(fontSize, maxScale), lineHeight: textLength(lineHeight, maxScale) };
}

const SIZES = StyleSheet.create(
  Object.fromEntries((Object.keys(TYPE_SCALE) as TextSize[]).map((size) => [size, sizeStyle(size)])),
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
  /** Stops growing here. Only for text that is large already, or sits in a bar that must not scroll. */
  maxScale?: number;
}

/** For Text and TextInput, which must also pass `maxScale` as `maxFontSizeMultiplier`. */
export function typeStyle({ size = 'body', bold, figures, maxScale }: Type): (TextStyle | null)[] {
  return [
    maxScale ? sizeStyle(size, maxScale) : SIZES[size]!,
    bold ? FACES.bold : FACES.regular,
    figures ? FACES.figures : null,
  ];
}
