import { expect, test } from 'vitest';
import { RAPID, valuesAt } from '@/tests/support/diary';
import { todaySpan } from '../charts/period';
import { mealExtremes } from '../review/meals';
import { MINUTE_MS } from '../time';
import { BLANK_SEARCH, mealChoiceOf, resultItems, showsOutcomes } from './search';

const seriesOf = (minutes, mgdl) => ({ atMs: minutes.map((minute) => minute * MINUTE_MS), mgdl });

test('a low that came before the meal is in none of its figures', () => {
  expect(mealExtremes(seriesOf([-20, 60, 120], [50, 140, 160]), 0)).toEqual({ highest: 160, lowest: 140 });
  expect(mealExtremes(seriesOf([-20, 0], [50, 90]), 0)).toBeNull();
});

test('after a flight west, each day has one header', () => {
  const entries = [
    ['honolulu', '2027-01-06T21:00:00-10:00'],
    ['tokyo tomorrow', '2027-01-07T08:00:00+09:00'],
    ['tokyo', '2027-01-06T20:00:00+09:00'],
  ].map(([id, time]) => valuesAt(time, { id, source: 'manual' }));
  const listedAt = (now) =>
    resultItems({ entries, mealDoses: [] }, todaySpan(valuesAt(now))).map(({ entry }) => entry?.id ?? 'day');
  expect(listedAt('2027-01-06T22:00:00-10:00')).toEqual(['day', 'honolulu', 'tokyo tomorrow', 'tokyo']);
  expect(listedAt('2027-01-09T22:00:00-10:00')).toEqual([
    'day',
    'tokyo tomorrow',
    'day',
    'honolulu',
    'tokyo',
  ]);
});

test.each([
  [{ text: 'lasagne ' }, 'Dinner', { text: 'lasagne' }],
  [{ text: '#Pizza' }, 'Dinner', { tag: '#Pizza' }],
  [{ tag: '#pizza' }, 'Dinner', { tag: '#pizza' }],
  [{ tag: '#pizza', text: 'late' }, 'Dinner', { text: 'late #pizza' }],
  [{ hasCarbs: true }, 'Dinner', { note: 'Dinner' }],
  [{ hasCarbs: true }, '', { part: 'evening' }],
])('%j leads from a meal noted "%s" to the meals %j', (search, note, choice) => {
  expect(
    mealChoiceOf({ ...BLANK_SEARCH, ...search }, valuesAt('2027-01-06T19:00:00+01:00', { note })),
  ).toEqual(choice);
});

test.each([
  [{ text: 'pizza' }, true],
  [{ hasCarbs: true, span: { firstDay: 1, lastDay: 9 } }, true],
  [{ span: { firstDay: 1, lastDay: 9 } }, false],
  [{ text: 'fiasp' }, false],
  [{ text: 'pizza', hasInsulin: true }, false],
])('%j shows what followed meals, in place of doses: %s', (search, expected) => {
  expect(showsOutcomes({ ...BLANK_SEARCH, ...search }, [RAPID])).toBe(expected);
});

test('a dose in an entry of its own is left out too, next to its meal’s outcome', () => {
  const dose = { insulinUnits: 4, medicationId: RAPID.id };
  const entries = [
    ['22:00', dose],
    ['19:10', dose],
    ['19:00', { carbsGrams: 90 }],
  ].map(([time, values]) => valuesAt(`2027-01-05T${time}:00+01:00`, { source: 'manual', ...values }));
  const hidden = (showsOutcomes) =>
    resultItems({ entries, mealDoses: [], showsOutcomes })
      .slice(1)
      .map(({ hidesDose }) => hidesDose);
  expect(hidden(true)).toEqual([false, true, true]);
  expect(hidden(false)).toEqual([false, false, false]);
});
