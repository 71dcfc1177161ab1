import { expect, test } from 'vitest';
import { hoursAgo, reading, reviewOf } from '@/tests/support/charts';
import { testFormat } from '@/tests/support/format';
import { targetsFor } from '../targets';
import { contextAverages, meanWithArrow, targetName, withoutContextNote } from './contexts';
import { keyFigures } from './figures';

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
    lows: { before: 'was 1' },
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

test('contexts are averaged against their targets, and readings without one are named', async () => {
  const values = [
    ['fasting', 80],
    ['fasting', 200],
    ['afterMeal', 180],
    ['bedtime', 89],
    ['night', 100],
    [null, 100],
  ];
  const review = await reviewOf(values.map(([context, mgdl]) => reading(hoursAgo(1), mgdl, { context })));
  const rows = contextAverages(review, targetsFor({ targetSet: 'ada' }, {}), 'mgdl').map((average) => [
    meanWithArrow(average, wording),
    targetName(average, wording),
    average.against?.within.percent,
  ]);
  expect(rows).toEqual([
    ['140 ↑', '80–130', 50],
    ['180 ↑', 'under 180', 0],
    ['89 ↓', '90–150, app default', 0],
    ['100', 'No guideline target', undefined],
  ]);
  expect(withoutContextNote(review, wording)).toMatch(/1\sreading with no context/);
  const [untargeted] = contextAverages(review, {}, 'mgdl');
  expect(targetName(untargeted, wording, 'custom')).toBe('No target set');
});
