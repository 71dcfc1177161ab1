import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termsOf } from '../search/search';
import { textParts } from './highlight';

const marked = (text, typed) =>
  textParts(text, termsOf(typed))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

test.each([
  ['Café au lait', 'cafe', '[Café] au lait'],
  ['Cafe\u0301!', 'café', '[Cafe\u0301]!'],
  ['Ёжик и ещё ёж', 'еж', '[Ёж]ик и ещё [ёж]'],
  ['Straße 5', 'strasse 5', '[Straße] [5]'],
  ['🍕 İstanbul 🍕', 'istanbul', '🍕 [İstanbul] 🍕'],
  ['김치 찌개', '찌개', '김치 [찌개]'],
  ['50% (a.b)', '% .', '50[%] (a[.]b)'],
  ['banana', 'ana', 'b[anana]'],
])('in "%s", "%s" lights up as %s', (text, typed, expected) => {
  expect(marked(text, typed)).toBe(expected);
});

test('a match inside a tag leaves the rest of it a tag', () => {
  expect(textParts('a #pizza', ['piz'])).toEqual([
    { text: 'a ', isTag: false, isMatch: false },
    { text: '#', isTag: true, isMatch: false },
    { text: 'piz', isTag: true, isMatch: true },
    { text: 'za', isTag: true, isMatch: false },
  ]);
});

test('the parts are always the whole text, and never split a character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'#aÉß ё🍕\n\u0301\ufe0f') });
  fc.assert(
    fc.property(text, text, (note, typed) => {
      const parts = textParts(note, termsOf(typed)).map(({ text }) => text);
      expect(parts.join('')).toBe(note);
      expect(parts.every((part) => part.isWellFormed())).toBe(true);
    }),
  );
});
