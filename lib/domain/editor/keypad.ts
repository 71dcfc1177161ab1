import type { Amount, Draft, EditorField } from './draft';

/** Longer than any valid value, so the cap never turns a wrong number into an acceptable one. */
const MOST_CHARACTERS = 7;

/** A digit or the decimal mark. It replaces a value that was not typed, as a calculator does. */
export function withKey({ text, exact }: Amount, key: string): Amount {
  const typed = exact === null ? text : '';
  const needsZero = typed === '' && !/\d/.test(key);
  return { text: typed.length >= MOST_CHARACTERS ? typed : `${needsZero ? '0' : typed}${key}`, exact: null };
}

export function withBackspace({ text }: Amount): Amount {
  return { text: text.slice(0, -1), exact: null };
}

export function fieldAfter(field: EditorField, { hasSecondInsulin }: Draft): EditorField {
  if (field === 'glucose') return 'carbs';
  if (field === 'carbs') return 'insulin';
  return field === 'insulin' && hasSecondInsulin ? 'secondInsulin' : 'note';
}
