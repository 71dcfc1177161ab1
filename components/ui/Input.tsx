import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { usePalette } from './palette';
import { Problem } from './Problem';
import { Text } from './Text';
import type { Tone } from './tones';
import { type Type, typeStyle } from './typeScale';

interface InputProps extends TextInputProps, Type {
  label: string;
  tone?: Tone;
  ref?: Ref<TextInput>;
}

/** iOS does not centre a field's text in its line height. */
const ONE_LINE = { lineHeight: undefined };

/** A bare text field in the app's type. Its label is for a screen reader. */
export function Input(props: InputProps): ReactElement {
  const { label, size, bold, figures, maxScale, tone = 'ink', style, ...rest } = props;
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      // Health data must stay out of the autofill store.
      autoComplete="off"
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={maxScale}
      {...rest}
      style={[typeStyle(props), { color: palette[tone] }, !rest.multiline && ONE_LINE, style]}
    />
  );
}

/** A boxed field with its label above and its error beneath. */
export function LabelledInput({ problem, ...props }: InputProps & { problem?: string | null }): ReactElement {
  return (
    <View className="gap-1">
      <Text bold>{props.label}</Text>
      <Input
        {...props}
        className={`min-h-control rounded-md border px-3 ${problem ? 'border-low' : 'border-edge'}`}
      />
      {problem ? <Problem text={problem} /> : null}
    </View>
  );
}
