import { expect, test } from 'vitest';
import { usualTargetSetIn, usualUnitsIn } from './region';

test.each([
  ['US', 'mgdl', 'g', 'ada'],
  ['GB', 'mmol', 'g', 'ada'],
  ['KZ', 'mmol', 'bu', 'ada'],
  ['RU', 'mmol', 'bu', 'ru'],
  [null, 'mgdl', 'g', 'ada'],
])('region %s starts with %s, %s and %s', (region, glucoseUnit, carbUnit, targetSet) => {
  expect(usualUnitsIn(region)).toEqual({ glucoseUnit, carbUnit });
  expect(usualTargetSetIn(region)).toBe(targetSet);
});
