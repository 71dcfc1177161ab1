import type { ReactElement } from 'react';
import type { AmountField } from '@/lib/domain/editor/draft';
import { fieldAfter } from '@/lib/domain/editor/keypad';
import { activateField, editAmount, useDraft, useEditor } from '@/lib/hooks/editor/session';
import { useTextScale } from '@/lib/platform/textScale';
import { Input } from '../ui/Input';
import type { Tone } from '../ui/tones';
import { TYPE_SCALE } from '../ui/typeScale';
import { useFieldFocus } from './fieldFocus';

/** Inter's bold tabular digit, in ems. */
const DIGIT_WIDTH = 0.66;

function widthInDigits(text: string): number {
  const marks = text.length - text.replace(/[.,]/g, '').length;
  return Math.max(text.length - marks / 2, 1);
}

export interface AmountProps {
  field: AmountField;
  label: string;
  unit: string;
  tone?: Tone;
}

/** A real text field that the app's keypad, a hardware keyboard and paste all write to. */
export function AmountInput({ field, label, unit, tone }: AmountProps): ReactElement {
  const text = useDraft((draft) => draft[field].text);
  const input = useFieldFocus(field);
  const digitWidth = TYPE_SCALE.headline.fontSize * useTextScale() * DIGIT_WIDTH;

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
      onFocus={() => activateField(field)}
      onChangeText={(typed) => editAmount(field, () => ({ text: typed, exact: null }))}
      onSubmitEditing={() => activateField(fieldAfter(field, useEditor.getState().draft!))}
      className="min-h-tap max-w-full p-0 web:outline-none"
      style={{ width: widthInDigits(text) * digitWidth + 4 }}
    />
  );
}
