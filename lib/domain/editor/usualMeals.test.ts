import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatIn, resolved, typedDraft } from '@/tests/support/editor';
import { sumText, withCarbKey, withCarbUnit } from './carbSum';
import { valueOf } from './draft';
import { offeredMeals, withFoundMeal, withMealToggled } from './usualMeals';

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

const stored = (note, carbsGrams) =>
  typedDraft({ original: { glucoseMgdl: null, insulinUnits: null, carbsGrams, note } });

test.each([
  ['no carbs', typedDraft(), 65],
  ['typed carbs', pressed('50'), 50],
  ['a typed sum', pressed('30+20'), 50],
  ['a corrected portion', pressed('20', toggled(typedDraft(), SALAD)), 20],
  ['stored carbs', stored('', 50), 50],
  ['an open +', pressed('50+'), 115],
  ['another chip', toggled(typedDraft(), SALAD), 78],
])('completing a meal’s name after %s', (_, draft, grams) => {
  const completed = withFoundMeal({ ...draft, note: 'pas' }, PASTA, formatIn());
  expect([completed.note, valueOf(completed, 'carbs')]).toEqual(['Pasta', grams]);
});

describe('a stored entry', () => {
  const BIG_PASTA = { note: 'Pasta', carbsGrams: 70 };
  const usual = [PASTA, BIG_PASTA, SALAD, APPLE];
  const chosen = (draft) =>
    offeredMeals(draft, usual, formatIn()).flatMap(({ isChosen, carbsGrams }) =>
      isChosen ? carbsGrams : [],
    );

  test.each([
    ['Pasta, Salad', 78, [65, 13], [SALAD], 'Pasta', 65],
    ['pasta, salad\nMetformin', 78, [65, 13], [PASTA], 'salad\nMetformin', 13],
    ['Pasta, Salad', 78, [65, 13], [PASTA, SALAD], '', null],
    ['Pasta, Salad', 78, [65, 13], [SALAD, SALAD], 'Pasta, Salad', 78],
    ['Toast, Apple, green', 38, [18], [APPLE], 'Toast', 20],
    ['felt shaky, Salad', 13, [13], [SALAD], 'felt shaky', null],
    ['Pasta', 70, [70], [BIG_PASTA], '', null],
    ['Pasta', 80, [], [SALAD], 'Pasta, Salad', 93],
  ])('of %j and %i g shows its meals as chosen (%#)', (note, grams, before, taps, noteAfter, gramsAfter) => {
    const draft = stored(note, grams);
    const after = taps.reduce((so, meal) => withMealToggled(so, meal, formatIn(), usual), draft);
    expect([chosen(draft), after.note, valueOf(after, 'carbs')]).toEqual([before, noteAfter, gramsAfter]);
  });
});
