import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { memoize } from '@/lib/domain/memoize';
import { FONTS } from '@/lib/platform/fonts';
import { type Tone, TONES } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

const glyphStyle = memoize(
  (fontSize: number) => StyleSheet.create({ glyph: { fontFamily: FONTS.icons, fontSize } }).glyph,
);

/** Decoration only: the control around it has the accessible name. Its font is loaded before any screen shows. */
export function Icon({ name, tone = 'accent', size = 24 }: Props): ReactElement {
  return (
    <NativeText aria-hidden allowFontScaling={false} className={TONES[tone]} style={glyphStyle(size)}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
}
