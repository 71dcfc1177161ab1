import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatIn, resolved, typedDraft } from '@/tests/support/editor';
import { sumText, withCarbKey, withCarbUnit, withFoundMeal, withMealToggled, withSumText } from './carbSum';
import { valueOf } from './draft';

const BU = { carbUnit: 'bu' };
const [PASTA, SALAD, APPLE] = [
  ['Pasta', 65],
  ['Salad', 13],
  ['Apple, green', 18],
].map(([note, carbsGrams]) => ({ note, carbsGrams }));
const pressed = (keys, draft = typedDraft()) => Array.from(keys).reduce(withCarbKey, draft);
const toggled = (draft, ...meals) =>
  meals.reduce((so, meal) => withMealToggled(so, meal, formatIn(so.units)), draft);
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

test('meals add their exact grams and join their notes, in bread units too, and never fill a dose', () => {
  const draft = toggled(typedDraft({ units: BU, note: 'felt shaky' }), PASTA, SALAD, APPLE);
  expect(shown(draft)).toEqual(['5.4 + 1.1 + 1.5', 96]);
  expect(shown(withCarbUnit(draft, 'g', formatIn))).toEqual(['65 + 13 + 18', 96]);
  expect(resolved(draft).entries).toMatchObject([
    { note: 'felt shaky, Pasta, Salad, Apple, green', insulinUnits: null },
  ]);
});

test('a digit corrects only the last meal’s amount, and + adds to it', () => {
  const draft = toggled(typedDraft(), PASTA, SALAD);
  expect([shown(pressed('20', draft)), shown(pressed('+5', draft))]).toEqual([
    ['65 + 20', 85],
    ['65 + 13 + 5', 83],
  ]);
});

test('in any order of taps the sum is of the meals that are on, and what was typed comes back', () => {
  const typedNotes = fc.constantFrom('', 'felt shaky', 'Pasta', 'two\nlines', 'Salad with egg');
  fc.assert(
    fc.property(
      typedNotes,
      fc.constantFrom('', '7', '65'),
      fc.array(fc.constantFrom(PASTA, SALAD, APPLE)),
      (note, carbs, taps) => {
        const draft = toggled(typedDraft({ note, carbs }), ...taps);
        const on = [PASTA, SALAD, APPLE].filter((meal) => taps.filter((tap) => tap === meal).length % 2);
        expect(valueOf(draft, 'carbs') ?? 0).toBe(
          on.reduce((sum, meal) => sum + meal.carbsGrams, Number(carbs)),
        );
        const cleared = toggled(draft, ...on);
        expect([cleared.note, sumText(cleared)]).toEqual([note, carbs]);
      },
    ),
  );
});

test('a meal found by typing completes its own name, and nothing else', () => {
  const noteAfter = (note) => withFoundMeal(typedDraft({ note }), PASTA, formatIn()).note;
  expect(['pas', 'Salad, PA', 'late'].map(noteAfter)).toEqual(['Pasta', 'Salad, Pasta', 'late, Pasta']);
});
