import type { ComponentType } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BoxProps, LettersProps, TouchableProps } from './elements.types';

/** A child that is `absolute` needs `relative` here. */
export const Box: ComponentType<BoxProps> = View;
/** Bare text, for Text and Icon. */
export const Letters: ComponentType<LettersProps> = Text;
/** With no `role`, it is a shortcut for fingers only: a keyboard and a screen reader need another way. */
export const Touchable: ComponentType<TouchableProps> = Pressable;
