import type { PressableProps, TextProps, ViewProps } from 'react-native';

type Shared = 'children' | 'className' | 'role' | 'testID' | 'aria-hidden' | 'aria-label' | 'aria-live';

/** For a view that is measured, or that carries a gesture, use React Native's own. */
export type BoxProps = Pick<
  ViewProps,
  Shared | 'style' | 'accessible' | 'tabIndex' | 'aria-valuemin' | 'aria-valuemax' | 'aria-valuenow'
>;

export interface LettersProps extends Pick<
  TextProps,
  Shared | 'style' | 'numberOfLines' | 'maxFontSizeMultiplier' | 'allowFontScaling'
> {
  'aria-level'?: number;
}

export interface TouchableProps
  extends
    BoxProps,
    Pick<ViewProps, 'aria-checked' | 'aria-expanded' | 'aria-selected'>,
    Pick<PressableProps, 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'> {
  onPress?(): void;
  disabled?: boolean;
}
