import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { dot } from './plot';
import { traceOf } from './trace';

const FRAME = {
  span: { fromMs: 0, toMs: DAY_MS },
  box: { left: 0, top: 0, width: 240, height: 100 },
  unit: 'mgdl',
};
const seriesOf = (atMs, mgdl) => ({ atMs, mgdl, offsetMin: atMs.map(() => 0) });
const everyFiveMinutes = (mgdl) =>
  seriesOf(
    mgdl.map((_, index) => index * 5 * MINUTE_MS),
    mgdl,
  );

test('readings sit at their true times, and the line skips the night', () => {
  const hours = [1, 2, 12, 18].map((hour) => hour * HOUR_MS);
  const trace = traceOf(seriesOf(hours, [60, 110, 260, 160]), FRAME);
  expect(trace.line).toBe('M10 100L20 75M120 0L180 50');
  expect(trace.band).toEqual({ top: 40, height: 55 });
  expect(trace.marks).toEqual([
    { range: 'veryHigh', path: dot(120, 0) },
    { range: 'inRange', path: dot(20, 75) + dot(180, 50) },
    { range: 'low', path: dot(10, 100) },
  ]);
});

test('an hour without sensor readings is a gap', () => {
  const series = everyFiveMinutes(Array(100).fill(120));
  series.atMs = series.atMs.map((time, index) => (index < 50 ? time : time + HOUR_MS));
  expect(traceOf(series, FRAME).line.match(/M/g)).toHaveLength(2);
});

test('no readings leave only the band', () => {
  expect(traceOf(seriesOf([], []), FRAME)).toMatchObject({ line: '', marks: [], band: { height: 100 } });
});

test('thinning keeps every low and the peak', () => {
  const day = fc.array(fc.integer({ min: 20, max: 600 }), { minLength: 200, maxLength: 288 });
  fc.assert(
    fc.property(day, (mgdl) => {
      const series = everyFiveMinutes(mgdl);
      const { x, y, marks } = traceOf(series, { ...FRAME, box: { ...FRAME.box, width: 60 } });
      const drawn = marks.map(({ path }) => path).join('');
      const peak = mgdl.indexOf(Math.max(...mgdl));
      for (const [index, value] of mgdl.entries()) {
        if (value < 70 || index === peak) expect(drawn).toContain(dot(x(series.atMs[index]), y(value)));
      }
      expect(drawn.match(/M/g).length).toBeLessThan(mgdl.filter((value) => value < 70).length + 45);
    }),
  );
});

test('a finger stick among a sensor’s readings is marked apart', () => {
  const series = everyFiveMinutes([...Array(36).fill(110), 60]);
  const marksOf = (isSensor) => traceOf({ ...series, isSensor }, FRAME).meterMarks;
  expect(marksOf([...Array(36).fill(1), 0])).toEqual([{ range: 'low', path: dot(30, 100) }]);
  expect(marksOf(Array(37).fill(1))).toEqual([]);
});
