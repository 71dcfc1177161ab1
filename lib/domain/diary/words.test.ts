import { expect, test } from 'vitest';
import { NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { DAY_MS, MINUTE_MS } from '../time';
import { ageWords, changeWords, entryWords, foreignOffset } from './words';

const NOW_MS = Date.parse(NOW);
const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  [0, '', 'down', 'down 12.1 since the previous reading'],
  [5, 'in 5 min', 'down', 'down 12.1 in 5 min'],
  [20, 'in 20 min', 'down', 'down 12.1 in 20 min'],
  [21, 'in 21 min', null, 'down 12.1 in 21 min'],
  [105, 'in 1 h 45 min', null, 'down 12.1 in 1 h 45 min'],
  [667, 'in 11 h', null, 'down 12.1 in 11 h'],
])('a fall over %i minutes says "%s", with the arrow %s', (minutes, time, arrow, spoken) => {
  const readings = [
    valuesAt(NOW_MS, { glucoseMgdl: 56 }),
    valuesAt(NOW_MS - minutes * MINUTE_MS, { glucoseMgdl: 274 }),
  ];
  const words = changeWords(readings, testFormat({ glucoseUnit: 'mmol' }));
  expect([words.amount, plain(words.time), words.arrow, plain(words.spoken)]).toEqual([
    '−12.1',
    time,
    arrow,
    spoken,
  ]);
});

test.each([
  [13, '13 days ago'],
  [14, '23 Dec 2026'],
  [13207, '9 Nov 1990'],
])('a reading %i days old says "%s"', (days, words) => {
  expect(plain(ageWords(valuesAt(NOW_MS - days * DAY_MS), NOW_MS, testFormat().format))).toBe(words);
});

test.each([
  ['2027-01-05T08:00:00+01:00', ''],
  ['2026-07-05T08:00:00+02:00', ''],
  ['2026-07-05T08:00:00+01:00', 'UTC+1'],
  ['2027-01-05T08:00:00+00:00', 'UTC'],
  ['2027-01-05T08:00:00+05:45', 'UTC+5:45'],
  ['2027-01-05T08:00:00-03:30', 'UTC−3:30'],
])('in Berlin, %s is marked "%s"', (time, mark) => {
  expect(foreignOffset(valuesAt(time), 'Europe/Berlin')).toBe(mark);
});

test.each([
  ['Fiasp\u202e', 'Fiasp 12.5 units'],
  ['لانتوس', '\u200e\u2068لانتوس\u2069 12.5 units'],
])('the name %j cannot reorder its dose', (name, insulin) => {
  const entry = valuesAt(NOW, { insulinUnits: 12.5, medicationId: RAPID.id });
  expect(plain(entryWords(entry, { ...testFormat(), medications: [{ ...RAPID, name }] }).insulin)).toBe(
    insulin,
  );
});
