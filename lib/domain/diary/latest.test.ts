import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time';
import { deltaOf, isStale } from './latest';

const NOW_MS = 20_000 * DAY_MS;
const reading = (glucoseMgdl, agoMs = 0) => ({ glucoseMgdl, atMs: NOW_MS - agoMs });

test.each([
  [62, 150, 'mgdl', -88],
  [101, 100, 'mgdl', 1],
  [101, 100, 'mmol', 0],
  [102, 101, 'mmol', 0.1],
])('%i after %i in %s differs on screen by %f', (latest, previous, unit, delta) => {
  expect(deltaOf(reading(latest), reading(previous, MINUTE_MS), unit)).toBe(delta);
});

test('there is no delta without a previous reading within 24 hours', () => {
  expect(deltaOf(reading(120), undefined, 'mgdl')).toBeNull();
  expect(deltaOf(reading(120), reading(100, DAY_MS), 'mgdl')).toBe(20);
  expect(deltaOf(reading(120), reading(100, DAY_MS + 1), 'mgdl')).toBeNull();
});

test('a reading is stale once it is over 24 hours old', () => {
  expect([DAY_MS, DAY_MS + 1].map((agoMs) => isStale(reading(100, agoMs), NOW_MS))).toEqual([false, true]);
});
