import { expect, test } from 'vitest';
import { periodReadings } from '@/lib/storage/readings';
import { dayNumber, everyMinutes, reading } from '@/tests/support/charts';
import { addEntries, openTestDiary } from '@/tests/support/diary';
import { lowsContinuedOn } from './lows';

const at = (date, time) => `2027-01-0${date}T${time}+01:00`;
const days = (first, last = first) => ({
  firstDay: dayNumber(`2027-01-0${first}`),
  lastDay: dayNumber(`2027-01-0${last}`),
});

async function diaryOf({ typed = [], imported = [] }) {
  const diary = await openTestDiary();
  await addEntries(diary, typed);
  await addEntries(diary, imported, 'csv');
  return (span) => periodReadings(diary.sql, span);
}

test.each([
  ['15 min apart are one', [60, 60], 15, 1],
  ['16 min apart are two', [60, 60], 16, 2],
  ['chained over an hour are one', [60, 55, 50, 65, 69], 15, 1],
  ['hovering at the limit are one', [68, 70, 68, 70, 68, 70, 68], 5, 1],
  ['with 20 min of 70s between are two', [60, 70, 70, 70, 60], 5, 2],
])('typed lows %s', async (_, values, minutes, count) => {
  const read = await diaryOf({ typed: everyMinutes(minutes, at(4, '08:00:00'), values) });
  expect((await read(days(4))).lows).toHaveLength(count);
});

test.each([
  ['08:16:00', [16]],
  ['08:30:00', [30]],
  ['08:31:00', [0, 0]],
])('58 at 08:00 and a recheck of 65 at %s are lows of %j min', async (time, minutes) => {
  const typed = [reading(at(4, '08:00:00'), 58), reading(at(4, time), 65, { context: 'other' })];
  const { lows } = await (await diaryOf({ typed }))(days(4));
  expect(lows.map(({ start, end }) => (end.atMs - start.atMs) / 60_000)).toEqual(minutes);
});

const threeHourLow = [
  ...Array(20).fill(110),
  ...Array(6).fill(62),
  51,
  ...Array(5).fill(62),
  ...Array(20).fill(110),
];

test.each([
  [15 + 2 / 60, 1],
  [20, 1],
  [21, 12],
])('a long low on a sensor that reads every %d min counts as %i', async (minutes, count) => {
  const read = await diaryOf({ imported: everyMinutes(minutes, at(4, '00:00:00'), threeHourLow) });
  expect((await read(days(4))).lows).toHaveLength(count);
});

test('a note on one of a sensor’s readings does not split its low', async () => {
  const imported = everyMinutes(16, at(4, '00:00:00'), threeHourLow);
  imported[26].note = 'shaky';
  const { lows } = await (await diaryOf({ imported }))(days(4));
  expect(lows).toMatchObject([
    { start: { atMs: imported[20].atMs }, end: { atMs: imported[31].atMs }, lowest: { mgdl: 51 } },
  ]);
});

test('a sensor’s first hours already have its limit of 20 min', async () => {
  const read = await diaryOf({ imported: everyMinutes(17, at(4, '22:00:00'), [100, 60, 60, 60, 100]) });
  expect((await read(days(4))).lows).toHaveLength(1);
});

test('a low over midnight belongs, whole, to the day, the part and the period in which it starts', async () => {
  // From Sunday 3 January into Monday.
  const read = await diaryOf({ typed: everyMinutes(10, at(3, '23:45:00'), [65, 60, 48, 66, 90]) });
  const low = { day: dayNumber('2027-01-03'), part: 'bedtime', lowest: { mgdl: 48 }, end: { mgdl: 66 } };
  expect(await read(days(3))).toMatchObject({ lows: [low], continuedLows: [] });
  expect(await read(days(4))).toMatchObject({ lows: [], continuedLows: [low] });
  expect((await read({ ...days(1, 6), days: 'weekdays' })).lows).toEqual([]);
  expect(
    (await read({ fromMs: Date.parse(at(3, '23:50:00')), toMs: Date.parse(at(4, '23:50:00')) })).lows,
  ).toEqual([]);

  const { lows } = await read(days(3, 4));
  expect([3, 4, 5].map((date) => lowsContinuedOn(lows, days(date).firstDay).length)).toEqual([0, 1, 0]);
});

test.each([
  ['05:59:00', null, 'night'],
  ['05:30:00', 'fasting', 'morning'],
  ['06:00:00', null, 'morning'],
  ['10:59:00', null, 'morning'],
  ['11:00:00', 'fasting', 'morning'],
  ['12:00:00', 'fasting', 'midday'],
  ['16:00:00', null, 'evening'],
  ['20:59:00', 'bedtime', 'evening'],
  ['21:00:00', null, 'bedtime'],
])('a low at %s with the context %s is in the %s', async (time, context, part) => {
  const read = await diaryOf({ typed: [reading(at(4, time), 60, { context })] });
  expect((await read(days(4))).lows).toMatchObject([{ part }]);
});
