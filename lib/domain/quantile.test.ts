import { expect, test } from 'vitest';
import { median, quantile } from './quantile';

test('values are ordered as numbers, and left as they were', () => {
  const values = [100, 9, 20, 60];
  expect([median(values), quantile(values, 0.25), quantile(values, 1)]).toEqual([40, 17.25, 100]);
  expect(values).toEqual([100, 9, 20, 60]);
});

test('no values have no median', () => {
  expect(median([])).toBeUndefined();
});
