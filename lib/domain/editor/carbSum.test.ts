import { expect, test } from 'vitest';
import { resolved, typedDraft } from '@/tests/support/editor';
import { sumText, withCarbKey, withSumText } from './carbSum';
import { valueOf } from './draft';

const BU = { carbUnit: 'bu' };
const pressed = (keys, draft = typedDraft()) => Array.from(keys).reduce(withCarbKey, draft);
const shown = (draft) => [sumText(draft), valueOf(draft, 'carbs')];

test.each([
  ['65+13+18', '65 + 13 + 18', 96],
  ['65+', '65 + ', 65],
  ['+65++13', '65 + 13', 78],
  ['65+1<<<', '6', 6],
  ['.1+.2', '0.1 + 0.2', 0.3],
])('the keys %s show %j, which is %d g', (keys, text, grams) => {
  expect(shown(pressed(keys))).toEqual([text, grams]);
});

test.each([
  ['65+13+18', {}, 96],
  [' 7,5 +2.5 ', {}, 10],
  ['2+1.5', BU, 42],
  ['65++13', {}, 'notANumber'],
  ['65 13', {}, 'notANumber'],
  ['65-13', {}, 'notANumber'],
  ['400+101', {}, 'carbsOutOfRange'],
])('the pasted text %j in %j saves as %s', (text, units, outcome) => {
  const { entries, problems } = resolved(withSumText(typedDraft({ units }), text));
  expect(problems.carbs ?? entries[0].carbsGrams).toBe(outcome);
});

test('a hardware Backspace gets past a +', () => {
  expect(sumText(withSumText(pressed('65+'), '65 +'))).toBe('65');
});
