import { expect, test } from 'vitest';
import { glucoseStatistics, rangeShares } from './statistics';

const seriesOf = (mgdl, minutes = mgdl.map((_, index) => index * 60)) => ({
  mgdl,
  atMs: minutes.map((minute) => minute * 60_000),
  offsetMin: mgdl.map(() => 0),
});

test('SD is the sample SD, and one reading has none', () => {
  expect(glucoseStatistics(seriesOf([100, 200, 300]), 'mgdl')).toMatchObject({ sdMgdl: 100, cvPercent: 50 });
  expect(glucoseStatistics(seriesOf([100]), 'mgdl')).toMatchObject({ sdMgdl: null, cvPercent: null });
});

test.each([
  ['15 min apart are one', [60, 60], [0, 15], 1],
  ['16 min apart are two', [60, 60], [0, 16], 2],
  ['chained over an hour are one', [60, 55, 50, 65, 69], [0, 15, 30, 45, 60], 1],
  ['with a 70 between are two', [60, 70, 60], [0, 5, 10], 2],
])('lows %s', (_, mgdl, minutes, lows) => {
  expect(glucoseStatistics(seriesOf(mgdl, minutes), 'mgdl').lowEpisodes).toBe(lows);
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
