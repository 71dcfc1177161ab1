import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText } from './folding';

test.each([
  ['CAFÉ', 'cafe'],
  ['cafe\u0301', 'café'],
  ['Ёжик', 'ежик'],
  ['Straße', 'STRASSE'],
  ['İzmir', 'ızmır'],
  ['ΓΎΡΟΣ', 'γυροσ'],
  ['Smørrebrød, Łódź', 'smorrebrod, lodz'],
  ['Phở', 'pho'],
  ['שָׁלוֹם', 'שלום'],
  ['خُبْز', 'خبز'],
  ['Joe’s ❤️', "joe's ❤"],
])('"%s" matches "%s"', (one, other) => {
  expect(foldText(one)).toBe(foldText(other));
});

test('Indic vowel signs tell words apart', () => {
  expect(foldText('दाल')).not.toBe(foldText('दिल'));
});

test('folding twice changes nothing more', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => foldText(foldText(text)) === foldText(text)),
  );
});
