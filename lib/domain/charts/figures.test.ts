import { describe, expect, test } from 'vitest';
import { hoursAgo, reading, reviewOf } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { testFormat } from '@/tests/support/format';
import { hasPublicData } from '@/tests/support/publicData';
import { keyFigures, lowsAWeek } from './figures';

const wording = testFormat();
const daily = (values, daysAgo = 0) =>
  values.map((mgdl, index) => reading(hoursAgo((daysAgo + index) * 24), mgdl));
const figuresOf = async (entries, length) =>
  keyFigures(await reviewOf(entries, { length }), wording)?.figures;

test('two readings are not enough, and three are', async () => {
  expect(await figuresOf(daily([100, 200]))).toBeUndefined();
  expect(await figuresOf(daily([100, 200, 300]))).toMatchObject({
    mean: { value: '200' },
    ea1c: { value: '—', remark: 'needs 14 days' },
    cv: { value: '50%', remark: 'unstable', isFlagged: true },
    readings: { value: '3', remark: 'on 3 of 7\u00a0days' },
  });
});

test('eA1c needs readings on 14 different dates', async () => {
  const thirteen = [...daily(Array(13).fill(154)), reading(hoursAgo(1), 154)];
  expect((await figuresOf(thirteen, 30)).ea1c.remark).toBe('needs 14 days');
  expect((await figuresOf([...thirteen, ...daily([154], 29)], 30)).ea1c.value).toBe('7.0%');
});

test.each([
  [[64, 100, 136], '36%', false],
  [[191, 300, 409], '36.3%', true],
])('the CV of %j is %s', async (values, value, isFlagged) => {
  expect((await figuresOf(daily(values))).cv).toMatchObject({ value, isFlagged });
});

test('the previous period shows only where it has enough data', async () => {
  const now = daily(Array(7).fill(100));
  expect((await figuresOf([...now, ...daily([60, 100, 200], 7)])).mean.before).toBeUndefined();
  expect(await figuresOf([...now, ...daily([60, 100, 200, 120], 7)])).toMatchObject({
    mean: { before: 'was 120' },
    ea1c: { before: undefined },
    lows: { before: '0 a week, was 1.8' },
    readings: { before: undefined },
  });
});

test.each([
  ['mgdl', ['<54', '54–69', '70–180', '181–250', '>250']],
  ['mmol', ['<3.0', '3.0–3.8', '3.9–10.0', '10.1–13.9', '>13.9']],
])('the ranges give their limits in %s, and a rare one is not 0%%', async (glucoseUnit, limits) => {
  const entries = Array.from({ length: 400 }, (_, index) => reading(hoursAgo(index / 10), index ? 100 : 40));
  const { t, format } = testFormat({ glucoseUnit });
  const { ranges } = keyFigures(await reviewOf(entries), { t, format });
  expect(ranges.map((row) => row.limits)).toEqual(limits);
  expect(ranges.map(format.share)).toEqual(['<1%', '0%', '>99%', '0%', '0%']);
});

describe('lows a week', () => {
  const weekOf = async (entries, options) => lowsAWeek(await reviewOf(entries, options), wording);
  const withLows = (days, lows, daysAgo) => daily(Array(days).fill(100).fill(60, 0, lows), daysAgo);

  test('are over the days with readings, so that 37 days compare with 63', async () => {
    expect(await weekOf([...withLows(37, 10, 0), ...withLows(63, 12, 90)], { length: 90 })).toEqual({
      text: '1.9 a week, was 1.3',
      wasNote: '“Was” is 11 Jul – 8 Oct 2026',
    });
  });

  test('never round a low away', async () => {
    expect(await weekOf(withLows(200, 1, 0), { length: 200 })).toEqual({
      text: '<0.1 a week',
      wasNote: null,
    });
  });

  test.each([
    ['three days with nothing before them', withLows(3, 1, 0), 7],
    ['no lows in either span', withLows(14, 0, 0), 7],
    ['one day', [1, 2, 3, 25, 26, 27].map((hours) => reading(hoursAgo(hours), 60)), 1],
  ])('are left out for %s', async (_, entries, length) => {
    expect(await weekOf(entries, { length })).toBeNull();
  });

  test.skipIf(!hasPublicData)('of the sensor diary since 15 January 2024 are 8.9, and were 6.1', async () => {
    const fill = (diary) => importPublicDiary(diary, 't1d-sensor.csv');
    const review = await reviewOf([], { length: 366, last: '2025-01-14', fill });
    expect(keyFigures(review, wording).figures.lows).toMatchObject({
      value: '47',
      before: '8.9 a week, was 6.1',
    });
  });
});

test('the share in range names its limits', async () => {
  const review = await reviewOf(daily([100, 200, 300]), { unit: 'mmol' });
  expect(keyFigures(review, testFormat({ glucoseUnit: 'mmol' })).figures.inRange.label).toBe('In 3.9–10.0');
});
