import { expect, test } from 'vitest';
import { targetsFor } from '../targets';
import { missesText, readingsOfRow, targetRowParam } from './targetReadings';
import { reading, testCanvas } from '@/tests/support/charts';
import { at, meal, plain, recordsOf } from '@/tests/support/periodRecords';

test('a target’s row lists the period’s readings of its context and meal, newest first', async () => {
  const after = (time, mgdl) => reading(time, mgdl, { context: 'afterMeal' });
  const records = await recordsOf(
    {
      entries: [
        after(at(3, '09:00'), 99),
        after(at(4, '09:00'), 180),
        reading(at(4, '09:30'), 100, { context: 'beforeMeal' }),
        meal(at(4, '10:00'), 20, '', { context: 'afterMeal' }),
        after(at(5, '11:59'), 65),
        after(at(5, '12:00'), 140),
      ],
    },
    { days: 'weekdays' },
  );
  const rowOf = (mealtime) => readingsOfRow(records, { context: 'afterMeal', mealtime });
  expect(rowOf('breakfast').map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([65, 180]);
  const ada = testCanvas({ targets: targetsFor({ targetSet: 'ada' }, {}) });
  expect(plain(missesText(ada, rowOf(null), 'afterMeal'))).toBe('1 over · 1 under · 1 within');
  expect(missesText(ada, rowOf(null), 'night')).toBe('');
});

test('a link keeps a meal only for a context that has meals', () => {
  const links = [
    { context: 'afterMeal', meal: 'lunch' },
    { context: 'night', meal: 'lunch' },
    { context: 'x' },
  ];
  expect(links.map(targetRowParam)).toEqual([
    { context: 'afterMeal', mealtime: 'lunch' },
    { context: 'night', mealtime: null },
    { context: 'fasting', mealtime: null },
  ]);
});
