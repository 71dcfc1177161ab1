import { StyleSheet, type TextStyle } from 'react-native';
import { FONTS } from '@/lib/platform/fonts';
import { useUnappliedTextScale } from '@/lib/platform/textScale';

/** Nothing is smaller than `small`. */
export const TYPE_SCALE = StyleSheet.create({
  small: { fontSize: 14, lineHeight: 18 },
  body: { fontSize: 17, lineHeight: 22 },
  lead: { fontSize: 20, lineHeight: 25 },
  title: { fontSize: 24, lineHeight: 30 },
  headline: { fontSize: 30, lineHeight: 36 },
  figure: { fontSize: 36, lineHeight: 42 },
  giant: { fontSize: 52, lineHeight: 58 },
});
export type TextSize = keyof typeof TYPE_SCALE;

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
export function useTypeStyle({
  size = 'body',
  bold,
  figures,
  maxScale = Infinity,
}: Type): (TextStyle | null)[] {
  const scale = Math.min(useUnappliedTextScale(), maxScale);
  const { fontSize, lineHeight } = TYPE_SCALE[size];
  return [
    scale === 1 ? TYPE_SCALE[size] : { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    bold ? FACES.bold : FACES.regular,
    figures ? FACES.figures : null,
  ];
}
