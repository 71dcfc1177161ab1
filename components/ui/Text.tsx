import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Tone, TONES } from './tones';
import { type Type, typeStyle } from './typeScale';

export type TextInstance = NativeText;

interface Props extends TextProps, Type {
  /** A glucose range is a tone too. */
  tone?: Tone;
  /** Makes it a heading of this level. */
  heading?: 1 | 2;
  ref?: Ref<TextInstance>;
}

/** All text goes through here. `className` is for layout, not for size or colour. */
export function Text(props: Props): ReactElement {
  const { size, bold, figures, maxScale, tone = 'ink', heading, className = '', style, ...rest } = props;
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      maxFontSizeMultiplier={maxScale}
      className={`${TONES[tone]} ${className}`}
      style={[...typeStyle(props), style]}
    />
  );
}

/** Small, muted text that explains what it stands beside. */
export function Caption(props: Omit<Props, 'size' | 'tone'>): ReactElement {
  return <Text {...props} size="small" tone="muted" />;
}
