import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { remembering } from '@/lib/domain/remembering';
import { FONTS } from '@/lib/platform/fonts';
import { Letters } from './elements';
import { type Tone, TONES } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

const glyphStyle = remembering(
  (fontSize: number) => StyleSheet.create({ glyph: { fontFamily: FONTS.icons, fontSize } }).glyph,
);

/** Decoration only: the control around it carries the name. Its font is loaded before any screen shows. */
export function Icon({ name, tone = 'accent', size = 24 }: Props): ReactElement {
  return (
    <Letters aria-hidden allowFontScaling={false} className={TONES[tone]} style={glyphStyle(size)}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Letters>
  );
}
