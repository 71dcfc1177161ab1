import { expect, test } from 'vitest';
import { listedItems, timelineChart } from './timeline';
import { stopTapped, stopText, stopUnder } from './touch';
import { everyMinutes, MEDICATIONS, reading, testCanvas } from '@/tests/support/charts';
import { ZONE } from '@/tests/support/diary';
import { at, dayRecordsOf, dose, meal, plain } from '@/tests/support/periodRecords';

const timelineOf = async (rows, date = '2027-01-05') =>
  timelineChart(await dayRecordsOf(rows, date), MEDICATIONS, testCanvas(), ZONE);
const texts = (chart) => chart.stops.map((stop) => plain(stopText(chart, stop)));

test.each([
  ['2026-03-29', '+01:00', '+02:00', 5],
  ['2026-10-25', '+02:00', '+01:00', 7],
])('it keeps true time over the clock change of %s', async (date, before, after, hoursToSix) => {
  const times = [`00:00:00${before}`, `06:00:00${after}`, `12:00:00${after}`];
  const chart = await timelineOf({ entries: times.map((time) => reading(`${date}T${time}`, 100)) }, date);
  const [midnight, six, noon] = chart.stops.map(({ x }) => x);
  expect((six - midnight) / (noon - six)).toBeCloseTo(hoursToSix / 6, 2);
  expect(chart.labels.find(({ text }) => text === '06:00').x).toBe(six);
});

test('it has a lane for each kind logged, and tells apart two insulins of one moment', async () => {
  const chart = await timelineOf({
    entries: [
      meal(at(5, '12:00'), 70, '#pizza', { glucoseMgdl: 196 }),
      dose(at(5, '22:00'), 'rapid', 0.5),
      dose(at(5, '22:00'), 'basal', 14),
    ],
  });
  expect(chart.labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Carbs', '70', 'Rapid', '0.5', 'Basal', '14', 'Notes']),
  );
  expect(texts(chart)).toEqual([
    '12:00 · 196 High · 70 g · #pizza',
    '22:00 · Fiasp 0.5 units',
    '22:00 · Tresiba 14 units',
  ]);
  for (const stop of chart.stops) {
    const finger = { x: stop.x + 2, y: stop.markYs[0] + 3 };
    expect([stopTapped(chart.stops, finger), stopUnder(chart.stops, finger)]).toEqual([stop, stop]);
  }
  expect(stopTapped(chart.stops, { x: 60, y: 20 })).toBeUndefined();
});

test('a diary note is marked and opens, even on a day with nothing else', async () => {
  const chart = await timelineOf({ notes: [[at(5, '14:00'), 'Fever']] });
  expect(texts(chart)).toEqual(['14:00 · Diary note · Fever']);
  expect(chart.stops[0].opens).toEqual({ noteId: `${at(5, '14:00')} Fever` });
  expect(chart.summary).toBe('Timeline');
  expect(await timelineOf({})).toBeNull();
});

test('a foreign time has its offset, and a flight keeps every mark on the chart', async () => {
  const times = ['2027-01-05T20:00:00+09:00', '2027-01-05T09:00:00-10:00'];
  const chart = await timelineOf({ entries: times.map((time) => reading(time, 100)) });
  expect(texts(chart)).toEqual(['20:00 UTC+9 · 100 In range', '09:00 UTC−10 · 100 In range']);
  expect(chart.stops.every(({ x }) => x > 0 && x < chart.width)).toBe(true);
});

test('a low from the night before is continued, not counted', async () => {
  const imported = everyMinutes(5, at(4, '21:00'), [
    ...new Array(34).fill(100),
    60,
    55,
    50,
    60,
    ...new Array(30).fill(100),
  ]);
  const records = await dayRecordsOf({ imported }, '2027-01-05');
  expect([records.lows.length, records.continuedLows.length]).toEqual([0, 1]);
  expect((await timelineOf({ imported })).summary).toMatch(/Lows: 0$/);
});

test('the list under it has a meter’s imported readings, but not a sensor’s', async () => {
  const listed = async (imported) =>
    listedItems(await dayRecordsOf({ imported, entries: [meal(at(5, '08:00'), 45)] }, '2027-01-05')).length;
  expect(await listed(everyMinutes(300, at(5, '07:00'), [100, 110, 120]))).toBe(4);
  expect(await listed(everyMinutes(5, at(5, '07:00'), new Array(30).fill(100)))).toBe(1);
});
