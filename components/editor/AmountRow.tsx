import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import { type EditorField, glucoseRange } from '@/lib/domain/editor/draft';
import { textIn } from '@/lib/domain/editor/typing';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { useTextScale } from '@/lib/platform/textScale';
import { Input } from '../ui/Input';
import { usePalette } from '../ui/palette';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { TYPE_SCALE } from '../ui/typeScale';
import { FieldProblem } from './FieldCard';

export const NO_TIME = '--:--';

/** Inter's bold tabular digit, in ems. */
const DIGIT_WIDTH = 0.66;
/** Past this many characters a sum is set smaller, so that a fourth food does not push the chips down. */
const LONG_SUM = 13;

/** Gives the active field the caret, so that a hardware keyboard types where the keypad does. */
export function useFieldFocus(field: EditorField): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  const caret = useEditor(({ activeField, step }) => {
    if (activeField === field) return step.status === 'editing' ? 'here' : null;
    // Beside the Diary the form stays after Save. A caret left in Insulin would take the next reading as a dose.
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

interface Props {
  field: Exclude<EditorField, 'note'>;
  label: string;
  /** For a screen reader, where the label alone would be ambiguous. */
  name?: string;
  unit: string;
  /** Shown while the field is empty. */
  placeholder?: string;
  /** The total of a sum, shown beneath it in place of the unit. */
  total?: string;
  /** Shown at the row's end. */
  children?: ReactNode;
}

/** Shows "…" over the start of a sum that is wider than its row. */
function ClippedStart({ width }: { width: number }): ReactElement {
  const [room, setRoom] = useState(Infinity);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 items-start"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      {width > room + 1 && (
        <Text bold maxScale={1.3} className="bg-card pr-0.5">
          …
        </Text>
      )}
    </View>
  );
}

/** A real text field that the app's keypad, a hardware keyboard and paste all write to. */
function AmountInput({ field, label, name = label, unit, placeholder, total }: Props): ReactElement {
  const text = useDraft((draft) => textIn(draft, field));
  const tone = useDraft((draft) => (field === 'glucose' ? glucoseRange(draft) : undefined));
  const input = useFieldFocus(field);
  const { ink, muted } = usePalette();
  const isLongSum = total !== undefined && text.length > LONG_SUM;
  const sumSize = isLongSum ? 'body' : 'lead';
  const [size, maxScale] = total ? ([sumSize, 1.3] as const) : (['headline', undefined] as const);
  const digitWidth = TYPE_SCALE[size].fontSize * Math.min(useTextScale(), maxScale ?? Infinity) * DIGIT_WIDTH;
  const shown = text || placeholder || '0';
  const digits = (shown.length + shown.replace(/[.,: ]/g, '').length) / 2;
  const width = digits * digitWidth + 4;

  return (
    <>
      <Input
        ref={input}
        label={name}
        accessibilityHint={total ?? unit}
        value={text}
        placeholder={placeholder ?? '–'}
        placeholderTextColor={placeholder && placeholder !== NO_TIME ? ink : muted}
        size={size}
        maxScale={maxScale}
        bold
        figures
        tone={tone}
        inputMode="none"
        autoCorrect={false}
        submitBehavior="submit"
        onFocus={() => dispatch({ type: 'focus', field })}
        onChangeText={(typed) => dispatch({ type: 'text', field, text: typed })}
        onSubmitEditing={() => dispatch({ type: 'next' })}
        // A sum that outgrows the row overflows at its start, so the digits being typed stay in view.
        className={`p-0 web:outline-none ${isLongSum ? 'self-end' : 'max-w-full'} ${total ? '' : 'min-h-tap'}`}
        style={{ width }}
      />
      {isLongSum && <ClippedStart width={width} />}
    </>
  );
}

/** A labelled value with its problem beneath. A tap anywhere on it sends the keys there. */
export function AmountRow({ children, ...props }: Props): ReactElement {
  const { field, label, unit, total } = props;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => dispatch({ type: 'focus', field })}
          className="min-h-tap max-w-full grow flex-row flex-wrap items-center gap-x-1"
        >
          <Text aria-hidden bold className="min-w-[74px]">
            {label}
          </Text>
          <View
            className={
              total ? 'max-w-full overflow-hidden' : 'max-w-full flex-row flex-wrap items-center gap-x-1'
            }
          >
            <AmountInput {...props} />
            <Text
              size="small"
              bold={Boolean(total)}
              tone={total ? 'accent' : 'muted'}
              aria-live={total ? 'polite' : undefined}
            >
              {total ?? unit}
            </Text>
          </View>
        </Pressable>
        {children}
      </View>
      <FieldProblem place={field} />
    </>
  );
}
