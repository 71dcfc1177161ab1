import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Type, useTypeStyle } from './typeScale';

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  page: 'text-page',
  carbs: 'text-carbs',
  rapid: 'text-rapid',
  basal: 'text-basal',
  veryLow: 'text-very-low',
  low: 'text-low',
  inRange: 'text-in-range',
  high: 'text-high',
  veryHigh: 'text-very-high',
};
export type Tone = keyof typeof TONES;

interface Props extends TextProps, Type {
  /** A glucose range is a tone too. */
  tone?: Tone;
  /** Makes it a heading of this level. */
  heading?: 1 | 2;
}

/** All text goes through here. `className` is for layout, not for size or colour. */
export function Text(props: Props): ReactElement {
  const { size, bold, figures, maxScale, tone = 'ink', heading, className = '', style, ...rest } = props;
  const typeStyle = useTypeStyle({ size, bold, figures, maxScale });
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      maxFontSizeMultiplier={maxScale}
      className={`${TONES[tone]} ${className}`}
      style={[typeStyle, style]}
    />
  );
}
