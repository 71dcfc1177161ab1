import { expect, test } from 'vitest';
import { valuesAt } from '@/tests/support/diary';
import { ADA } from '@/tests/support/charts';
import { testFormat } from '@/tests/support/format';
import { isolate } from './format';
import { shareOf } from './statistics';
import { dayOf, MINUTE_MS } from './time';

const { format: english } = testFormat();
const { format: russian } = testFormat({ language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' });
const spaced = (texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

test('a dose is spelled out, unrounded, with a leading zero and no trailing one', () => {
  expect(spaced([4, 0.5, 1, 2.35, 1.1 + 2.2].map(english.dose))).toEqual([
    '4 units',
    '0.5 units',
    '1 unit',
    '2.35 units',
    '3.3 units',
  ]);
  expect(spaced([1, 2, 5, 21, 0.5].map(russian.dose))).toEqual([
    '1 единица',
    '2 единицы',
    '5 единиц',
    '21 единица',
    '0,5 единицы',
  ]);
});

test('a number is never parted from its unit', () => {
  expect([russian.glucoseWithUnit(150), russian.carbsWithUnit(36), english.carbsWithUnit(7.5)]).toEqual([
    '8,3\u00a0ммоль/л',
    '3,0\u00a0ХЕ',
    '7.5\u00a0g',
  ]);
});

test('times follow the 12 or 24-hour setting', () => {
  const minutes = [0, 12 * 60, 21 * 60 + 5];
  expect(minutes.map(english.timeOfDay)).toEqual(['00:00', '12:00', '21:05']);
  expect(spaced(minutes.map(testFormat({ uses24Hours: false }).format.timeOfDay))).toEqual([
    '12:00 AM',
    '12:00 PM',
    '9:05 PM',
  ]);
});

test('an entry keeps the day and time at which it was logged', () => {
  const inAuckland = valuesAt('2026-06-10T07:00:00+12:00');
  expect([english.date(dayOf(inAuckland), 'full'), english.time(inAuckland)]).toEqual([
    'Wed 10 Jun 2026',
    '07:00',
  ]);
  expect(russian.date(dayOf(inAuckland), 'dayMonth')).toBe('10 июн.');
});

test('ages', () => {
  const now = Date.parse('2027-01-06T12:00:00Z');
  expect([-3, 0, 12, 60, 288, 2880].map((minutes) => english.age(now - minutes * MINUTE_MS, now))).toEqual([
    'just now',
    'just now',
    '12 min ago',
    '1 h ago',
    '4 h 48 min ago',
    '2 days ago',
  ]);
});

test.each([
  [287, 288, '>99%'],
  [1, 288, '<1%'],
  [1, 3, '33%'],
  [0, 3, '0%'],
  [3, 3, '100%'],
])('%i of %i is %s', (count, total, shown) => {
  expect(english.share(shareOf(count, total))).toBe(shown);
});

test('text beside a number cannot turn the number round', () => {
  expect(['Fiasp', 'Левемир', 'Fi\u202easp', 'a\u2069نوفو'].map(isolate)).toEqual([
    'Fiasp',
    'Левемир',
    'Fiasp',
    '\u200e\u2068aنوفو\u2069',
  ]);
});

test.each([
  [162, 'fasting', 'mgdl', 'Over target', 'Over target, in range 70–180'],
  [79, 'fasting', 'mgdl', 'Under target', 'Under target, in range 70–180'],
  [79, 'fasting', 'mmol', 'In range', 'In range'],
  [130, 'beforeMeal', 'mgdl', 'In range', 'In range'],
  [180, 'afterMeal', 'mgdl', 'Over target', 'Over target, in range 70–180'],
  [181, 'afterMeal', 'mgdl', 'High', 'High'],
  [181, 'afterMeal', 'mmol', 'Over target', 'Over target, in range 3.9–10.0'],
  [69, 'fasting', 'mgdl', 'Low', 'Low'],
  [162, 'night', 'mgdl', 'In range', 'In range'],
  [162, null, 'mgdl', 'In range', 'In range'],
])('%i %s in %s reads "%s"', (mgdl, context, glucoseUnit, shown, spoken) => {
  const { format } = testFormat({ glucoseUnit, targets: ADA });
  expect([format.status(mgdl, context), format.spokenStatus(mgdl, context)]).toEqual([shown, spoken]);
});

test('a context’s target is named only where it has one', () => {
  const { format } = testFormat({ targets: ADA });
  expect(['fasting', 'afterMeal', 'night', null].map(format.yourTarget)).toEqual([
    'Your target, 80–130',
    'Your target, under 180',
    null,
    null,
  ]);
});
