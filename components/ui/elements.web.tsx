// One element each. react-native-web's own take up to seven components apiece, most of a screen's cost.
'use no memo';

import './elements.css';
import type { CSSProperties, ReactElement, TouchEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps, LettersProps, TouchableProps } from './elements.types';
import { isTap, watchTouches } from './isTap.web';

watchTouches();

/** In a browser, StyleSheet is also the function that turns styles into CSS. */
const toCss = StyleSheet as unknown as (styles: unknown) => [classes: string, inline: CSSProperties | null];

function element(Tag: string, base: string, props: BoxProps): ReactElement {
  const { className = '', style, testID, accessible, ...rest } = props;
  const [classes, inline] = style ? toCss(style) : [''];
  const Element = Tag as 'div';
  return (
    <Element
      {...(rest as object)}
      data-testid={testID}
      className={`${base} ${classes} ${className}`}
      style={inline ?? undefined}
    />
  );
}

export function Box(props: BoxProps): ReactElement {
  return element('div', 'box', props);
}

export function Letters(props: LettersProps): ReactElement {
  const { numberOfLines, maxFontSizeMultiplier, allowFontScaling, ...rest } = props;
  const tag = props.role === 'heading' ? `h${props['aria-level']}` : 'span';
  if (!numberOfLines) return element(tag, 'letters', rest as BoxProps);
  const style = [rest.style, { WebkitLineClamp: numberOfLines }];
  return element(tag, 'letters clamped', { ...rest, style } as BoxProps);
}

export function Touchable(props: TouchableProps): ReactElement {
  const { onPress, accessibilityHint, accessibilityActions, onAccessibilityAction, ...rest } = props;
  // With any tabIndex, a dialog would give its first focus to its own backdrop.
  if (!props.role)
    return element('div', 'box touchable', { ...rest, tabIndex: undefined, onClick: onPress } as BoxProps);

  // As on a phone, a tap presses as the finger lifts. A click comes only once a mouse has been acted out.
  function onTouchEnd(event: TouchEvent): void {
    if (props.disabled || !event.cancelable || !isTap(event.changedTouches[0]!)) return;
    event.preventDefault();
    onPress?.();
  }
  return element('button', 'box touchable', { ...rest, onClick: onPress, onTouchEnd } as BoxProps);
}
