import { expect, test } from 'vitest';
import { stepped } from './period';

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
