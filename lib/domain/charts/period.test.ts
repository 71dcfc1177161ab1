import { expect, test } from 'vitest';
import { dayNumber } from '@/tests/support/charts';
import { valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { periodOfDays, periodSince, spanBefore, spanOf, stepped, withFirstDay } from './period';
import { periodName } from './wording';

const TODAY = 1000;

test.each([
  ['back from 24 h is yesterday, whole', 1, null, -1, 999],
  ['on from yesterday is the last 24 hours', 1, 999, 1, null],
  ['on from the whole of today is the last 24 hours', 1, 1000, 1, null],
  ['back from 30 d ends the day before it starts', 30, null, -1, 970],
  ['on from long ago moves by the length', 30, 900, 1, 930],
  ['on never passes today', 30, 990, 1, null],
])('a step %s', (_, length, lastDay, direction, wanted) => {
  expect(stepped({ length, lastDay }, direction, TODAY)).toEqual({ length, lastDay: wanted });
});

const nameAt = (time, period) => periodName(testFormat(), spanOf(period, valuesAt(time)));

test('"since" keeps its start as the days go by, and a step back is the span just before', () => {
  const period = { ...periodSince(dayNumber('2024-01-15'), dayNumber('2024-02-20')), days: 'weekends' };
  expect(nameAt('2024-02-20T12:00:00+00:00', period)).toBe('15 Jan – 20 Feb 2024, weekends');
  const later = '2024-02-22T00:00:00+00:00';
  expect(nameAt(later, period)).toBe('15 Jan – 22 Feb 2024, weekends');
  const before = '7 Dec 2023 – 14 Jan 2024, weekends';
  expect(nameAt(later, stepped(period, -1, dayNumber('2024-02-22')))).toBe(before);
  expect(periodName(testFormat(), spanBefore(spanOf(period, valuesAt(later))))).toBe(before);
});

test('no period is longer than 366 days', () => {
  expect(periodSince(100, TODAY)).toEqual({ length: 366, lastDay: 465 });
  expect(periodOfDays({ firstDay: 100, lastDay: 900 }, TODAY)).toEqual({ length: 366, lastDay: 900 });
  const period = periodSince(dayNumber('2024-01-01'), dayNumber('2024-01-02'));
  expect(nameAt('2025-06-01T12:00:00+00:00', period)).toBe('1 Jun 2024 – 1 Jun 2025');
});

test.each([
  ['keeps To', 880, 920, { length: 41, lastDay: 920 }],
  ['keeps an end of today moving', 990, TODAY, { length: 11, lastDay: null, since: 990 }],
  ['past To runs to today', 950, 920, { length: 51, lastDay: null, since: 950 }],
  ['to over 366 days before To takes 366 days', 100, 920, { length: 366, lastDay: 465 }],
])('changing From %s', (_, firstDay, lastDay, period) => {
  expect(withFirstDay({ firstDay: 900, lastDay }, firstDay, TODAY)).toEqual(period);
});

test('today alone is a calendar day, which no filter hides', () => {
  const period = { ...periodSince(dayNumber('2027-01-06'), dayNumber('2027-01-06')), days: 'weekends' };
  expect(nameAt('2027-01-06T12:00:00+01:00', period)).toBe('Wed 6 Jan 2027');
});
