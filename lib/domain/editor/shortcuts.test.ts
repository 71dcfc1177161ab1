import { expect, test } from 'vitest';
import { formatIn, resolved, typedDraft } from '@/tests/support/editor';
import { tagsToOffer, withMeal, withTag } from './shortcuts';

const MEALS = [
  { note: 'Soup', carbsGrams: 40 },
  { note: 'Pasta', carbsGrams: 70 },
];

test('a meal fills its exact carbs and its note, keeps the user’s words and never fills a dose', () => {
  const units = { carbUnit: 'bu' };
  const choose = (draft, meal) => withMeal(draft, meal, MEALS, formatIn(units));
  const draft = choose(choose(typedDraft({ units, note: 'felt shaky' }), MEALS[1]), MEALS[0]);
  expect(resolved(draft).entries).toMatchObject([
    { carbsGrams: 40, note: 'Soup\nfelt shaky', insulinUnits: null, medicationId: null },
  ]);
});

test('tags are offered by use, narrowed by what is typed, and not twice', () => {
  const past = ['#Café', '#run #pizza', '#pizza', '#cafe #pizza #party'];
  expect(tagsToOffer('', past)).toEqual(['#pizza', '#Café', '#party', '#run']);
  expect(tagsToOffer('out #P', past)).toEqual(['#pizza', '#party']);
  expect(tagsToOffer('#pizza #cafe ', past)).toEqual(['#party', '#run']);
});

test('a chosen tag completes the one being typed, or follows the note', () => {
  expect(['', 'out', 'out #pi'].map((note) => withTag(note, '#pizza'))).toEqual([
    '#pizza ',
    'out #pizza ',
    'out #pizza ',
  ]);
});
