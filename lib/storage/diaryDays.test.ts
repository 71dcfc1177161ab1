import { expect, test } from 'vitest';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { deleteEntry } from '../actions/deleteEntry';
import { lowestOfEachLow } from '../domain/diary/day';
import { dayOf, MINUTE_MS } from '../domain/time';
import { daysWithEntries, diaryDays, sensorEntries, yearsWithEntries } from './diaryDays';
import { putDiaryNote } from './diaryNotes';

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
  expect([day.entries.length, day.sensor?.mgdl.length]).toEqual([ownRows, folded]);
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
  expect(day.sensor.atMs).toEqual(steady(30).map(({ atMs }) => atMs));
  expect(await sensorEntries(diary.sql, DAY)).toMatchObject(steady(30));
});

test('a deleted reading leaves the fold at once, and can undo it', async () => {
  const diary = await openTestDiary();
  const [id] = await addEntries(diary, steady(25), 'csv');
  await deleteEntry(diary, id);
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([{ sensor: null, entries: { length: 24 } }]);
});

test('each low is shown by its lowest reading', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, everyFiveMinutes([69, 52, 60, 70, 65, ...Array(20).fill(90), 66, 48]), 'csv');
  const [{ sensor }] = await diaryDays(diary.sql, SPAN);
  expect(lowestOfEachLow(sensor).map(({ mgdl }) => mgdl)).toEqual([52, 65, 48]);
});

test('an entry stays on the day where it was logged, though a later one falls on the day before', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [
    valuesAt('2027-01-05T07:00:00+13:00', { glucoseMgdl: 101 }),
    valuesAt('2027-01-04T20:00:00-10:00', { glucoseMgdl: 102 }),
  ]);
  expect(await diaryDays(diary.sql, SPAN)).toMatchObject([
    { day: DAY - 1, meanMgdl: 102 },
    { day: DAY, meanMgdl: 101 },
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
