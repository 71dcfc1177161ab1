import { sumText, withCarbKey, withSumText } from './carbSum';
import { BACKSPACE, type Draft, type EditorField, PLUS, withKey } from './draft';
import { type Phone, withTypedTime } from './time';

/** What a field's text box holds. A finished time is not in it, so that the next key starts a new one. */
export function textIn(draft: Draft, field: EditorField): string {
  if (field === 'time') return draft.typedTime?.text ?? '';
  if (field === 'carbs') return sumText(draft);
  return field === 'note' ? draft.note : draft[field].text;
}

/** From a hardware keyboard, the system's keyboard or paste. */
export function withTextIn(draft: Draft, field: EditorField, text: string, phone: Phone): Draft {
  if (field === 'carbs') return withSumText(draft, text);
  if (field !== 'time') return { ...draft, [field]: field === 'note' ? text : { text, exact: null } };
  const [, digits = text, letter] = /^([\d:.,\s]*)([ap])\.?m?\.?$/i.exec(text) ?? [];
  const half = letter ? (/a/i.test(letter) ? 'AM' : 'PM') : (draft.typedTime?.half ?? null);
  return withTypedTime(draft, digits.trim().replace(/[.,]/, ':'), half, phone);
}

/** From the app's keypad. */
export function withKeyIn(draft: Draft, field: EditorField, key: string, phone: Phone): Draft {
  if (field === 'note') return draft;
  if (field === 'carbs') return withCarbKey(draft, key);
  if (field !== 'time') return { ...draft, [field]: withKey(draft[field], key) };
  const text = textIn(draft, field);
  return withTextIn(
    draft,
    field,
    key === BACKSPACE ? text.slice(0, -1) : text + key.replace(PLUS, ''),
    phone,
  );
}
