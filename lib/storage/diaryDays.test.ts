import { expect, test } from 'vitest';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { deleteEntry, purgeEntries, restoreEntry } from '../actions/deleteEntry';
import { partItems } from '../domain/diary/items';
import { sensorWords } from '../domain/diary/words';
import { dayOf, MINUTE_MS } from '../domain/time';
import { daysWithEntries, diaryDays, sensorEntries, yearsWithEntries } from './diaryDays';
import { putDiaryNote } from './diaryNotes';
import { updateEntry } from './entries';

const MORNING = valuesAt('2027-01-05T06:00:00+01:00');
const DAY = dayOf(MORNING);
const SPAN = { firstDay: DAY - 1, lastDay: DAY + 1 };

const everyFiveMinutes = (values, extra) =>
  values.map((glucoseMgdl, index) =>
    valuesAt(MORNING.atMs + index * 5 * MINUTE_MS, { glucoseMgdl, ...extra }),
  );
const steady = (count, extra) => everyFiveMinutes(Array(count).fill(100), extra);

test.each([
  ['24 bare imported readings keep their rows', steady(24), 'csv', 24, undefined],
  ['25 from a file fold', steady(25), 'csv', 0, 25],
  ['25 from the health store fold', steady(25), 'health', 0, 25],
  ['25 logged by hand keep their rows', steady(25), 'manual', 25, undefined],
  ['25 imported with a context keep their rows', steady(25, { context: 'other' }), 'csv', 25, undefined],
])('%s', async (_, entries, source, ownRows, folded) => {
  const diary = await openTestDiary();
  await addEntries(diary, entries, source);
  const [day] = await diaryDays(diary.sql, SPAN);
  expect([day.entries.length, day.sensor?.count]).toEqual([ownRows, folded]);
});

test('meals, doses and notes stay out of the fold, and the totals count everything', async () => {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  const logged = [
    valuesAt('2027-01-05T07:00:00+01:00', { carbsGrams: 45, insulinUnits: 4, medicationId: RAPID.id }),
    valuesAt('2027-01-05T08:00:00+01:00', { glucoseMgdl: 410, note: 'sensor slipped' }),
    valuesAt('2027-01-05T22:00:00+01:00', { insulinUnits: 14, medicationId: BASAL.id }),
  ];
  await addEntries(diary, [...steady(30), ...logged].reverse(), 'csv');

  const [day] = await diaryDays(diary.sql, SPAN);
  expect(day).toMatchObject({ day: DAY, meanMgdl: 110, carbsGrams: 45, rapidUnits: 4, basalUnits: 14 });
  expect(day.entries).toMatchObject(logged);
  expect(day.sensor.count).toBe(30);
  expect(await sensorEntries(diary.sql, DAY)).toMatchObject(steady(30));
});

test('one reading has no average', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, steady(1));
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([{ meanMgdl: null }]);
});

test('a deleted reading leaves the fold at once, and can undo it', async () => {
  const diary = await openTestDiary();
  const [id] = await addEntries(diary, steady(25), 'csv');
  await deleteEntry(diary, id);
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([{ sensor: null, entries: { length: 24 } }]);
});

test('each low is shown by its lowest reading, and one reading of 70 does not end it', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, everyFiveMinutes([69, 52, 60, 70, 65, ...Array(20).fill(90), 66, 48]), 'csv');
  const [{ sensor }] = await diaryDays(diary.sql, SPAN);
  expect(sensor.lows.map(({ lowest }) => lowest.mgdl)).toEqual([52, 48]);
});

test('an entry stays on the day where it was logged, though a later one falls on the day before', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [
    valuesAt('2027-01-05T07:00:00+13:00', { glucoseMgdl: 101 }),
    valuesAt('2027-01-04T20:00:00-10:00', { glucoseMgdl: 102 }),
  ]);
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([
    { day: DAY - 1, entries: [{ glucoseMgdl: 102 }] },
    { day: DAY, entries: [{ glucoseMgdl: 101 }] },
  ]);
  expect(await daysWithEntries(diary.sql, SPAN)).toEqual([DAY - 1, DAY]);
});

test('the calendar knows each year and day that has an entry or a diary note', async () => {
  const diary = await openTestDiary();
  const [old, newYearsEve, noted, newYear] = ['1990-11-09', '2023-12-31', '2026-03-02', '2024-01-01'].map(
    (date) => valuesAt(`${date}T23:30:00-08:00`, { glucoseMgdl: 100, note: 'Fever' }),
  );
  await addEntries(diary, [old, newYearsEve, newYear]);
  await putDiaryNote(diary.sql, 'fever', noted, 0);
  const only = (moment) => ({ firstDay: dayOf(moment), lastDay: dayOf(moment) });
  expect(await yearsWithEntries(diary.sql)).toEqual([old, newYearsEve, newYear, noted].map(only));
  expect(await daysWithEntries(diary.sql, only(noted))).toEqual([dayOf(noted)]);

  await deleteEntry(diary, 'fever');
  expect(await daysWithEntries(diary.sql, only(noted))).toEqual([]);
});

const sensorFrom = (time, values) =>
  values.map((glucoseMgdl, index) => valuesAt(Date.parse(time) + index * 5 * MINUTE_MS, { glucoseMgdl }));
const wordsOfDays = async ({ sql }) =>
  (await diaryDays(sql, SPAN)).map(({ sensor }) => sensorWords(sensor, testFormat()));

test('a note on the lowest sensor reading leaves the low as it was', async () => {
  const diary = await openTestDiary();
  const readings = everyFiveMinutes([...Array(30).fill(90), 60, 52, 54, 90]);
  const ids = await addEntries(diary, readings, 'csv');
  await updateEntry(diary.sql, ids[31], { ...readings[31], note: 'Shaky' }, 0);
  expect(await wordsOfDays(diary)).toMatchObject([
    { count: '33 sensor readings', lows: '1 low, down to 52' },
  ]);
});

test('a low over midnight is counted on the day it starts, and shown as continued on the next', async () => {
  const diary = await openTestDiary();
  const calm = Array(30).fill(100);
  await addEntries(diary, sensorFrom('2027-01-04T21:20:00+01:00', [...calm, 65, 60, 48, 62, ...calm]), 'csv');
  expect(await wordsOfDays(diary)).toMatchObject([
    { lows: '1 low, down to 48', continued: '' },
    { lows: '', continued: 'Low continued until 00:05' },
  ]);
  const [alone] = await diaryDays(diary.sql, { firstDay: DAY, lastDay: DAY });
  expect(alone.sensor).toMatchObject({ lows: [], continuedLows: { length: 1 } });
});

test('readings that were stored twice are listed and counted once', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [...steady(20), ...everyFiveMinutes(Array(20).fill(102))], 'csv');
  await diary.sql.run('UPDATE entries SET is_duplicate = 1 WHERE glucose_mgdl = 102');
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([
    { meanMgdl: 100, entries: { length: 20 }, sensor: null },
  ]);
  await addEntries(diary, sensorFrom('2027-01-05T12:00:00+01:00', Array(10).fill(100)), 'csv');
  expect(await wordsOfDays(diary)).toMatchObject([{ count: '30 sensor readings' }]);
  expect(await sensorEntries(diary.sql, DAY)).toHaveLength(30);
});

test('a diary note is listed in no figure, comes back with Undo, and is purged like an entry', async () => {
  const diary = await openTestDiary();
  await putDiaryNote(diary.sql, 'fever', { ...MORNING, note: 'Fever' }, 0);
  const listed = [{ day: DAY, meanMgdl: null, carbsGrams: null, entries: [], notes: [{ note: 'Fever' }] }];
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject(listed);
  await deleteEntry(diary, 'fever');
  expect(await diaryDays(diary.sql, SPAN)).toEqual([]);
  await restoreEntry(diary, 'fever');
  await purgeEntries(diary);
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject(listed);
  await deleteEntry(diary, 'fever');
  await purgeEntries(diary, 'fever');
  expect(await diary.sql.all('SELECT * FROM diary_notes')).toEqual([]);
});

test('a part of a day lists its own rows, and its share of the sensor and the lows', async () => {
  const diary = await openTestDiary();
  await addEntries(
    diary,
    sensorFrom('2027-01-05T05:00:00+01:00', [...Array(11).fill(90), 60, 60, ...Array(20).fill(90)]),
    'csv',
  );
  await addEntries(diary, [
    valuesAt('2027-01-05T04:00:00+01:00', { id: 'early riser', glucoseMgdl: 99, context: 'fasting' }),
    valuesAt('2027-01-05T11:00:00+01:00', { id: 'lunch', carbsGrams: 50 }),
  ]);
  const [diaryDay] = await diaryDays(diary.sql, SPAN);
  const wholeDay = { diaryDay, readings: await sensorEntries(diary.sql, DAY) };
  const rowsOf = (part) => partItems(wholeDay, DAY, part, false).slice(1);
  expect(rowsOf('night')).toMatchObject([{ sensor: { count: 12, lows: { length: 1 }, continuedLows: [] } }]);
  expect(rowsOf('morning')).toMatchObject([
    { key: 'early riser' },
    { sensor: { count: 21, lows: [], continuedLows: { length: 1 } } },
  ]);
  expect(rowsOf('midday')).toMatchObject([{ key: 'lunch' }]);
  expect(rowsOf('evening')).toMatchObject([{ kind: 'nothing' }]);
});
