import { expect, test } from 'vitest';
import { ADA, hoursAgo, meterDays, reading, reviewOf } from '@/tests/support/charts';
import { testFormat } from '@/tests/support/format';
import { under } from '../targets';
import { targetFigures } from './targetFigures';

const figuresOf = async (entries, { set = 'ada', ...options } = {}) =>
  targetFigures(await reviewOf(entries), testFormat({ targets: ADA, ...options }), set);
const texts = (rows) =>
  rows.flatMap((row) => [
    [row.name, row.targetName, row.mean, ...row.counts, ...row.before]
      .filter(Boolean)
      .join(' | ')
      .replaceAll('\u00a0', ' '),
    ...texts(row.meals ?? []),
  ]);
const inContexts = (values) => values.map(([context, mgdl]) => reading(hoursAgo(1), mgdl, { context }));

test('a mean within target does not hide that 6 of 7 breakfasts were over', async () => {
  const entries = meterDays(14, [
    ['07:00', 'fasting', (daysAgo) => (daysAgo < 2 ? 95 : 92)],
    ['11:30', 'afterMeal', (daysAgo) => (daysAgo === 0 || daysAgo > 10 ? 139 : 159)],
    ['14:00', 'afterMeal', (daysAgo) => (daysAgo === 7 ? 65 : 125)],
    ['22:00', 'afterMeal', () => 134],
  ]);
  const { headline, rows, leftOut } = await figuresOf(entries, {
    set: 'custom',
    targets: { fasting: under(95), afterMeal: under(140) },
  });
  expect(headline).toEqual({ value: '20 of 28', label: 'within your targets', before: 'was 23 of 28' });
  expect(texts(rows)).toEqual([
    'Fasting | under 95 | 93 | 2 of 7 over | was 0 of 7',
    'After meal | under 140 | 138 | 6 of 21 over | 0 under | was 4 of 21 | 1 under',
    'Breakfast | 156 | 6 of 7 over | was 4 of 7',
    'Lunch | 125 | 0 of 7 over | 0 under | was 0 of 7 | 1 under',
    'Dinner | 134 | 0 of 7 over | was 0 of 7',
  ]);
  expect(leftOut).toBeNull();
});

test('a context with no target gives its mean, and readings with no context are named', async () => {
  const entries = inContexts([
    ['bedtime', 89],
    ['night', 100],
    [null, 100],
  ]);
  const { rows, leftOut } = await figuresOf(entries);
  expect(texts(rows)).toEqual([
    'Bedtime | 90–150, app default | 89 | 0 of 1 over | 1 under',
    'Night | No guideline target | 100 | 1 reading',
  ]);
  expect(leftOut).toMatch(/1\sreading with no context/);
  expect((await figuresOf(entries, { set: 'custom', targets: {} })).rows[0].targetName).toBe('No target set');
  expect(await figuresOf(inContexts([[null, 100]]))).toBeNull();
});

test('the headline needs a target for half of the readings', async () => {
  const half = [
    ['fasting', 100],
    ['fasting', 162],
    ['other', 100],
    [null, 100],
  ];
  expect((await figuresOf(inContexts(half))).headline).toMatchObject({ value: '1 of 2', before: null });
  expect((await figuresOf(inContexts([...half, [null, 100]]))).headline).toBeNull();
});

test('"was" needs readings on half as many days', async () => {
  const wasAfter = async (days) =>
    (await figuresOf(meterDays(days, [['07:00', 'fasting', () => 150]]))).rows[0].before;
  expect([await wasAfter(10), await wasAfter(11)]).toEqual([[], ['was 4 of 4']]);
});

test('readings are judged in the unit on screen', async () => {
  const underIn = async (glucoseUnit) =>
    (await figuresOf(inContexts([['fasting', 79]]), { glucoseUnit })).rows[0].under;
  expect([await underIn('mgdl'), await underIn('mmol')]).toEqual([1, 0]);
});

test('two readings get no "was", since the figures that name its dates are not shown', async () => {
  const entries = [1, 2, 170, 171, 172].map((hours) => reading(hoursAgo(hours), 150, { context: 'fasting' }));
  expect((await figuresOf(entries)).rows[0]).toMatchObject({ counts: ['2 of 2 over'], before: [] });
});
