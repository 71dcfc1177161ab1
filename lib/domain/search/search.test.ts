import { expect, test } from 'vitest';
import { RAPID, valuesAt } from '@/tests/support/diary';
import { todaySpan } from '../charts/period';
import { BLANK_SEARCH, firstFoundMeal, resultItems } from './search';

test('after a flight west, each day has one header', () => {
  const entries = [
    ['honolulu', '2027-01-06T21:00:00-10:00'],
    ['tokyo tomorrow', '2027-01-07T08:00:00+09:00'],
    ['tokyo', '2027-01-06T20:00:00+09:00'],
  ].map(([id, time]) => valuesAt(time, { id, source: 'manual' }));
  const listedAt = (now) =>
    resultItems({ search: BLANK_SEARCH, entries, mealDoses: [] }, todaySpan(valuesAt(now))).map(
      ({ entry }) => entry?.id ?? 'day',
    );
  expect(listedAt('2027-01-06T22:00:00-10:00')).toEqual(['day', 'honolulu', 'tokyo tomorrow', 'tokyo']);
  expect(listedAt('2027-01-09T22:00:00-10:00')).toEqual([
    'day',
    'tokyo tomorrow',
    'day',
    'honolulu',
    'tokyo',
  ]);
});

const logged = (time, values) => valuesAt(`2027-01-05T${time}:00+01:00`, { source: 'manual', ...values });
const foundBy = (search, entries) => ({ search: { ...BLANK_SEARCH, ...search }, entries, mealDoses: [] });
const DOSE = { insulinUnits: 4, medicationId: RAPID.id };

test.each([
  [{ text: 'pizza' }, 'meal'],
  [{ text: 'long walk' }, 'meal'],
  [{ hasCarbs: true, span: { firstDay: 1, lastDay: 9 } }, 'meal'],
  [{ span: { firstDay: 1, lastDay: 9 } }, 'entry'],
  [{ text: 'fiasp pizza' }, 'entry'],
  [{ text: 'pizza', hasInsulin: true }, 'entry'],
])('%j shows a meal as "%s": with what followed it, or with its dose', (search, kind) => {
  const meal = logged('19:00', { carbsGrams: 90, note: 'Pizza, then a long walk', ...DOSE });
  expect(resultItems(foundBy(search, [meal]))[1]).toMatchObject({ kind, hidesDose: kind === 'meal' });
});

test('a dose in an entry of its own is left out too, next to its meal’s outcome', () => {
  const entries = [logged('22:00', DOSE), logged('19:10', DOSE), logged('19:00', { carbsGrams: 90 })];
  const hidden = (search) =>
    resultItems(foundBy(search, entries))
      .slice(1)
      .map(({ hidesDose }) => hidesDose);
  expect(hidden({ hasNote: true })).toEqual([false, true, true]);
  expect(hidden({ hasInsulin: true })).toEqual([false, false, false]);
});

test('an after-meal reading found by its note leads to Meals, and a meal found by its insulin does not', () => {
  const entries = [
    logged('21:00', { carbsGrams: 20, ...DOSE }),
    logged('14:00', { glucoseMgdl: 150, context: 'afterMeal', note: 'Rice' }),
  ];
  expect(firstFoundMeal(foundBy({ text: 'rice' }, entries))).toBe(entries[1]);
  expect(firstFoundMeal(foundBy({ text: 'fiasp' }, entries))).toBeUndefined();
});
