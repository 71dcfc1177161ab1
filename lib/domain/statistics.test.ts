import { expect, test } from 'vitest';
import { glucoseStatistics, rangeShares } from './statistics';

const seriesOf = (mgdl) => ({
  mgdl,
  atMs: mgdl.map((_, index) => index * 3_600_000),
  offsetMin: mgdl.map(() => 0),
});

test('SD is the sample SD, and one reading has none', () => {
  expect(glucoseStatistics(seriesOf([100, 200, 300]), 'mgdl')).toMatchObject({ sdMgdl: 100, cvPercent: 50 });
  expect(glucoseStatistics(seriesOf([100]), 'mgdl')).toMatchObject({ sdMgdl: null, cvPercent: null });
});

test('readings are counted in the range that their number on screen is in', () => {
  const counts = (unit) => glucoseStatistics(seriesOf([181, 251]), unit).rangeCounts;
  expect(counts('mgdl')).toMatchObject({ inRange: 0, high: 1, veryHigh: 1 });
  expect(counts('mmol')).toMatchObject({ inRange: 1, high: 1, veryHigh: 0 });
});

test('each share is rounded by itself', () => {
  const shares = rangeShares(glucoseStatistics(seriesOf([60, 100, 200]), 'mgdl'));
  expect(Object.values(shares).map(({ percent }) => percent)).toEqual([0, 33, 33, 33, 0]);
});
