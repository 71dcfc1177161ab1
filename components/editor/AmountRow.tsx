import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import type { AmountField, EditorField } from '@/lib/domain/editor/draft';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { useTextScale } from '@/lib/platform/textScale';
import { Input } from '../ui/Input';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { TYPE_SCALE } from '../ui/typeScale';
import { FieldProblem } from './FieldCard';

/** Inter's bold tabular digit, in ems. */
const DIGIT_WIDTH = 0.66;

/** Gives the active field the caret, so that a hardware keyboard types where the keypad does. */
export function useFieldFocus(field: EditorField): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const caret = useEditor(({ activeField, step }) => {
    if (activeField === field) return step.status === 'editing' ? 'here' : null;
    // Beside the Diary the form outlives a Save. A caret left in Insulin would take the next reading as a dose.
    return step.status === 'idle' ? 'elsewhere' : null;
  });
  useEffect(() => {
    if (caret === 'elsewhere') input.current?.blur();
    if (caret !== 'here') return;
    // Android leaves the note's keyboard up when focus moves to a field that has none.
    if (field !== 'note' && Keyboard.isVisible()) Keyboard.dismiss();
    input.current?.focus();
  }, [caret, field]);
  return input;
}

interface InputProps {
  field: AmountField;
  label: string;
  unit: string;
  tone?: Tone;
}

/** A real text field that the app's keypad, a hardware keyboard and paste all write to. */
function AmountInput({ field, label, unit, tone }: InputProps): ReactElement {
  const text = useDraft((draft) => draft[field].text);
  const input = useFieldFocus(field);
  const digitWidth = TYPE_SCALE.headline.fontSize * useTextScale() * DIGIT_WIDTH;
  const digits = Math.max((text.length + text.replace(/[.,]/g, '').length) / 2, 1);

  return (
    <Input
      ref={input}
      label={label}
      accessibilityHint={unit}
      value={text}
      placeholder="–"
      size="headline"
      bold
      figures
      tone={tone}
      inputMode="none"
      autoCorrect={false}
      submitBehavior="submit"
      onFocus={() => dispatch({ type: 'focus', field })}
      onChangeText={(typed) =>
        dispatch({ type: 'edit', field, changes: { [field]: { text: typed, exact: null } } })
      }
      onSubmitEditing={() => dispatch({ type: 'next' })}
      className="min-h-tap max-w-full p-0 web:outline-none"
      style={{ width: digits * digitWidth + 4 }}
    />
  );
}

/** A labelled amount, with `children` at the row's end and its problem beneath. */
export function AmountRow({
  field,
  label,
  unit,
  tone,
  children,
}: InputProps & { children?: ReactNode }): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => dispatch({ type: 'focus', field })}
          className="max-w-full grow flex-row flex-wrap items-center gap-x-1"
        >
          <Text aria-hidden bold className="min-w-[74px]">
            {label}
          </Text>
          <AmountInput field={field} label={label} unit={unit} tone={tone} />
          <Text size="small" tone="muted">
            {unit}
          </Text>
        </Pressable>
        {children}
      </View>
      <FieldProblem place={field} />
    </>
  );
}
