import { expect, test } from 'vitest';
import { importedRows } from '@/tests/support/csv';

const NAMES = {
  3: 'Blodsukker (mmol/L)',
  11: 'Kulhydrater (BE, faktor 12)',
  14: 'Intensitet (1: a, 2: b, 3: c)',
  18: 'Sted',
};

/** Rows are given as cells by their place. */
function fileOf(...rows) {
  const line = (cells, other) =>
    Array.from({ length: 28 }, (_, place) => `"${cells[place] ?? other(place)}"`).join();
  return [line(NAMES, (place) => `Felt ${place}`), ...rows.map((cells) => line(cells, () => ''))].join('\n');
}
const WHEN = { 0: '24. jan. 2024', 1: '08.30.00' };
const row = (cells) => `2024-01-24T08:30:00+01:00,${cells}`;

test('one row gives its reading, meal, both insulins and notes, and never its place', async () => {
  const values = { 2: 'Tired,Before the meal', 3: '5,5', 4: 9, 5: 17, 7: '0,1', 8: '2,2', 11: '1,5' };
  expect(await importedRows(fileOf({ ...WHEN, ...values, 12: 'Soup', 17: 'Late', 18: 'Home' }))).toEqual({
    rows: [row('99,beforeMeal,18,2.3,Rapid insulin,rapid,"Soup; Late"'), row(',,,17,Basal insulin,basal,')],
    details: ['Columns not read: Sted'],
  });
});

test('pen and pump give the dose only where meal and correction are empty', async () => {
  expect((await importedRows(fileOf({ ...WHEN, 4: 3, 6: 1 }))).rows).toEqual([
    row(',,,4,Rapid insulin,rapid,'),
  ]);
});

test.each([
  ['GMT-05:00', '-05:00'],
  ['Asia/Tokyo', '+09:00'],
  ['Nowhere', '+01:00'],
])('the zone %s gives the offset %s', async (zone, offset) => {
  const { rows } = await importedRows(fileOf({ ...WHEN, 3: 5.5, 25: zone }));
  expect(rows).toEqual([`2024-01-24T08:30:00${offset},99,,,,,,`]);
});
