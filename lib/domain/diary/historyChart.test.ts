import { expect, test } from 'vitest';
import { testFormat } from '@/tests/support/format';
import { DAY_MS } from '../time';
import { historyChart } from './historyChart';

const BOX = { left: 0, top: 0, width: 130, height: 160 };
const readings = [60, 100, 150, 220].map((mgdl, day) => ({ atMs: day * DAY_MS, mgdl }));
const chartWith = (targets) =>
  historyChart({ context: 'fasting', readings }, 13 * DAY_MS, BOX, testFormat({ targets }).format);

test('a missed target is a ring, while lows and highs keep their colours', () => {
  expect(chartWith({ fasting: { lowMgdl: 80, highMgdl: 130 } })).toEqual({
    band: { top: 90, height: 50 },
    misses: 'M20 70h.01',
    marks: [
      { range: 'high', path: 'M30 0h.01' },
      { range: 'inRange', path: 'M10 120h.01' },
      { range: 'low', path: 'M0 160h.01' },
    ],
  });
});

test('a context with no target is drawn over 70–180', () => {
  expect(chartWith({})).toMatchObject({ band: { top: 40, height: 110 }, misses: '' });
});
