import { expect, test } from 'vitest';
import { rangeOf, toMgdl } from './glucose';

const ON_AND_AROUND_EACH_LIMIT = ['veryLow', 'low', 'low', 'inRange', 'inRange', 'high', 'high', 'veryHigh'];

test.each([
  ['mgdl', [53, 54, 69, 70, 180, 181, 250, 251]],
  ['mmol', [2.9, 3.0, 3.8, 3.9, 10.0, 10.1, 13.9, 14.0]],
])('the five ranges in %s', (unit, values) => {
  expect(values.map((value) => rangeOf(toMgdl(value, unit), unit))).toEqual(ON_AND_AROUND_EACH_LIMIT);
});

test('only 181 and 251 change range with the unit', () => {
  const stored = Array.from({ length: 581 }, (_, index) => 20 + index);
  expect(stored.filter((mgdl) => rangeOf(mgdl, 'mgdl') !== rangeOf(mgdl, 'mmol'))).toEqual([181, 251]);
});
