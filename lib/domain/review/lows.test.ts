import { expect, test } from 'vitest';
import { stopText } from '../charts/touch';
import { leadUpLines, leadUpLineText, momentParam, notesWithLow, overnightStart } from './leadUp';
import { durationsText, lowsByHourChart, lowTimes, lowWindow, sortedLows } from './lows';
import { smallTrace } from './smallTrace';
import { daysInSlot, slotDayWords, slotParam, slotWindow } from './timeSlot';
import { dayNumber, everyMinutes, MEDICATIONS, reading, testCanvas } from '@/tests/support/charts';
import { BASAL, ZONE } from '@/tests/support/diary';
import { at, dose, meal, plain, recordsOf } from '@/tests/support/periodRecords';

const canvas = testCanvas();
const steady = (count, mgdl = 120) => new Array(count).fill(mgdl);
const marks = ({ shapes }, ink) => shapes.find((shape) => shape.ink === ink)?.path.match(/M/g).length ?? 0;
/** From 23:30 on Friday the 1st to 00:30 on Saturday, lowest after midnight. */
const overMidnight = everyMinutes(15, at(1, '00:00'), [...steady(94), 65, 60, 58, 50, 62, ...steady(93)]);

test('a low over midnight is one row, in the hour and on the day of its start', async () => {
  const { lows } = await recordsOf({ imported: overMidnight });
  expect(lows.map((low) => [low.day, plain(lowTimes(canvas, low, ZONE))])).toEqual([
    [dayNumber('2027-01-01'), '23:30–00:30 · 1 h'],
  ]);
  const chart = lowsByHourChart(lows, canvas);
  expect(chart.stops.map((stop) => stopText(chart, stop))).toEqual(['23:00–00:00 · Lows 1']);
  expect((await recordsOf({ imported: overMidnight }, { days: 'weekends' })).lows).toEqual([]);
});

test('a finger stick has no duration, and a foreign time has its offset', async () => {
  const { lows } = await recordsOf({
    entries: [reading(at(3, '17:45'), 65), reading('2027-01-04T08:00:00+09:00', 50)],
  });
  expect(lows.map((low) => lowTimes(canvas, low, ZONE))).toEqual(['17:45', '08:00 UTC+9']);
});

test('what came before a low is every dose by name, carbs and notes of the 12 hours, newest first', async () => {
  const medications = [...MEDICATIONS, { ...BASAL, id: 'mix', name: 'NovoMix' }];
  const records = await recordsOf(
    {
      medications,
      entries: [
        meal(at(3, '15:09'), 40),
        dose(at(3, '15:10'), 'basal', 60),
        dose(at(3, '15:10'), 'basal', 60),
        reading(at(3, '20:00'), 140),
        meal(at(3, '21:00'), 0),
        dose(at(3, '23:10'), 'mix', 36),
        dose(at(4, '01:49'), 'rapid', 12),
        meal(at(4, '02:12'), 70, 'Pizza', { insulinUnits: 10, medicationId: 'rapid' }),
        reading(at(4, '03:10'), 56, { carbsGrams: 15, note: 'Sweating' }),
      ],
      notes: [[at(3, '17:45'), 'Legs, 1 h #gym']],
    },
    { days: 'weekdays' },
  );
  const [low] = records.lows;
  const lines = leadUpLines(canvas, low, records.loggedAround, medications);
  expect(lines.map((line) => plain(leadUpLineText(canvas, line)))).toEqual([
    '02:12 70 g · Fiasp 10 units · Pizza',
    '01:49 Fiasp 12 units',
    '23:10 NovoMix 36 units',
    '17:45 Legs, 1 h #gym',
    '15:10 Tresiba 120 units (60 + 60)',
  ]);
  expect(notesWithLow(low, records.loggedAround)).toBe('Sweating');
});

test('the timeline of a low before noon starts on the day before', async () => {
  const { lows } = await recordsOf({
    entries: ['03:10', '11:59', '12:30'].map((time) => reading(at(4, time), 60)),
  });
  const starts = lows.map(overnightStart);
  expect(starts.map((from) => from && canvas.format.time(from))).toEqual(['15:00', '23:00', null]);
  expect(momentParam({ atMs: String(starts[0].atMs), offsetMin: '60' })).toEqual(starts[0]);
  expect([{}, { atMs: '1e99', offsetMin: '0' }].map(momentParam)).toEqual([null, null]);
});

test('lows sort by newest, lowest or longest, and a single reading is in no duration', async () => {
  const low = (date, ...values) => everyMinutes(10, at(date, '08:00'), values);
  const { lows } = await recordsOf({
    entries: [low(1, 60, 62, 61, 65, 66), low(2, 50), low(3, 65, 66), low(4, 55, 60, 68), low(5, 60)].flat(),
  });
  const dates = (order) => sortedLows(lows, order).map(({ day }) => day - dayNumber('2026-12-31'));
  expect(['newest', 'lowest', 'longest'].map(dates)).toEqual([
    [5, 4, 3, 2, 1],
    [2, 4, 5, 1, 3],
    [1, 4, 3, 5, 2],
  ]);
  expect([lows, lows.slice(1), lows.slice(4)].map((some) => plain(durationsText(canvas, some)))).toEqual([
    'Usually 20 min, longest 40 min',
    'Longest 20 min',
    '',
  ]);
});

test('a trace runs from 4 h before to 2 h after, into days that the period leaves out', async () => {
  const records = await recordsOf(
    {
      entries: [
        reading(at(1, '20:59'), 300),
        reading(at(1, '21:00'), 200, { carbsGrams: 60, insulinUnits: 8, medicationId: 'rapid' }),
        reading(at(2, '01:00'), 60),
        reading(at(2, '03:00'), 110),
        meal(at(2, '03:01'), 20),
      ],
    },
    { days: 'weekends' },
  );
  const trace = smallTrace(records, lowWindow(records.lows[0]), MEDICATIONS, canvas);
  expect(trace.labels.map(({ text }) => text)).toEqual(['21:00', '03:00']);
  const inks = ['veryHigh', 'high', 'low', 'inRange', 'carbs', 'rapid', 'basal'];
  expect(inks.map((ink) => marks(trace, ink))).toEqual([0, 1, 1, 1, 1, 1, 0]);
});

test('the days behind a part of the day hold its readings, amounts and lows', async () => {
  const records = await recordsOf({
    imported: overMidnight,
    entries: [
      reading(at(4, '03:00'), 90),
      reading(at(4, '05:30'), 150, { context: 'fasting' }),
      reading(at(4, '10:59'), 60, { carbsGrams: 15 }),
      meal(at(4, '11:00'), 50),
    ],
  });
  const rows = (slot) =>
    daysInSlot(records.series, slot).map((day) => {
      const words = slotDayWords(canvas, records, slot, day, MEDICATIONS, ZONE);
      const texts = [words.details, words.lows, ...words.amounts.map(({ text }) => text)];
      return [Math.round(words.mgdl), ...texts.filter(Boolean).map(plain)];
    });
  expect(rows({ part: 'morning' })[0]).toEqual([105, '2 readings, 60–150', '1 low', 'Carbs 15 g']);
  expect(rows({ part: 'night' })).toEqual([
    [90, '03:00'],
    [112, '24 readings, 50–120', 'low continued'],
    [120, '24 readings, 120'],
  ]);
  expect(rows({ hour: 23 })).toEqual([
    [120, '4 readings, 120'],
    [91, '4 readings, 60–120', '1 low'],
  ]);

  const slot = { part: 'morning' };
  const { from, to } = slotWindow(records.series, slot, daysInSlot(records.series, slot)[0]);
  expect([from, to].map(canvas.format.time)).toEqual(['04:00', '12:00']);
});

test('a link with a wrong hour or part opens the morning', () => {
  expect([{ hour: '0' }, { hour: '24' }, { part: 'night' }, { part: 'x' }, {}].map(slotParam)).toEqual([
    { hour: 0 },
    { part: 'morning' },
    { part: 'night' },
    { part: 'morning' },
    { part: 'morning' },
  ]);
});
