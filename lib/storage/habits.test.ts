import { expect, test } from 'vitest';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { putDiaryNote } from './diaryNotes';
import { dosesAt, dosesOf, newestDoses } from './doses';
import { entryById, purgeDeleted, setDeletedAt, updateEntry } from './entries';
import { loggedCarbs, lowTreatments, mealsNamed, recentTaggedNotes, usualMeals } from './habits';

const meal = (day, time, note, carbsGrams) =>
  valuesAt(`2027-01-0${day}T${time}:00+01:00`, { note, carbsGrams });

test('a meal is usual once logged twice, and those of this hour come first', async () => {
  const diary = await openTestDiary();
  const ids = await addEntries(diary, [
    ...[1, 2, 3].map((day) => meal(day, '07:30', 'Porridge', 45)),
    meal(1, '23:50', 'crackers', 15),
    meal(2, '23:40', 'Crackers', 15),
    meal(1, '12:00', 'Soup', 30),
    meal(2, '12:00', 'Soup', 40),
    ...[1, 2].map((day) => meal(day, '19:00', '', 60)),
    ...[1, 2].map((day) => meal(day, '19:00', 'Deleted', 60)),
  ]);
  await setDeletedAt(diary.sql, ids.at(-1), 1);
  const notesAt = async (minute) => (await usualMeals(diary.sql, minute)).map(({ note }) => note);
  expect([await notesAt(8 * 60), await notesAt(20)]).toEqual([
    ['Porridge', 'Crackers'],
    ['Crackers', 'Porridge'],
  ]);
});

test('0 g is no meal, and neither is the entry being edited', async () => {
  const diary = await openTestDiary();
  const entries = [meal(6, '07:00', '', 0), meal(6, '08:00', '', 20), meal(6, '09:00', '', 20)];
  const ids = await addEntries(diary, entries);
  expect(await loggedCarbs(diary.sql, { fromMs: 0, toMs: Date.parse(NOW) }, ids[2])).toEqual([
    { atMs: entries[1].atMs, treatsLow: false },
  ]);
});

test('carbs with a low, or up to 30 minutes after one, treat it, and the most used come first', async () => {
  const diary = await openTestDiary();
  const reading = (day, time, glucoseMgdl) => ({ ...meal(day, time, '', null), glucoseMgdl });
  await addEntries(diary, [
    { ...meal(1, '03:00', 'Juice', 15), glucoseMgdl: 69 },
    { ...meal(2, '03:00', 'Juice', 15), glucoseMgdl: 55 },
    reading(3, '03:00', 60),
    meal(3, '03:30', '', 10),
    meal(3, '03:31', 'Crisps', 20),
    { ...meal(4, '12:00', 'Lunch', 60), glucoseMgdl: 70 },
    reading(4, '12:05', 60),
  ]);
  expect(await lowTreatments(diary.sql)).toMatchObject([
    { note: 'Juice', carbsGrams: 15 },
    { note: '', carbsGrams: 10 },
  ]);
  const carbs = await loggedCarbs(diary.sql, { fromMs: 0, toMs: Date.parse(NOW) }, null);
  expect(carbs.map(({ treatsLow }) => treatsLow)).toEqual([true, true, true, false, false]);
});

test('a meal is found by the start of any word, in any case, and a % is only text', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [
    meal(1, '12:00', 'Lentil soup', 45),
    meal(2, '12:00', 'Борщ', 20),
    meal(3, '12:00', 'Miso', 5),
  ]);
  const found = async (text) => (await mealsNamed(diary.sql, text)).map(({ note }) => note);
  expect([await found('SO'), await found('бор'), await found('%')]).toEqual([['Lentil soup'], ['Борщ'], []]);
});

test('tags come from diary notes too', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [meal(1, '12:00', '#pizza', 80)]);
  await putDiaryNote(diary.sql, 'note', meal(2, '12:00', '#run', null), 0);
  expect(await recentTaggedNotes(diary.sql)).toEqual(['#run', '#pizza']);
});

test('a dose ahead of the clock is never the newest', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  const dose = (time, insulinUnits) => valuesAt(time, { insulinUnits, medicationId: 'rapid' });
  await addEntries(diary, [dose(NOW, 4), dose('2028-01-06T12:00:00+01:00', 8)]);
  expect(await newestDoses(diary.sql, Date.parse(NOW))).toMatchObject([{ units: 4 }]);
});

test('nothing that the editor reads or writes scans the entries', async () => {
  const { sql } = await openTestDiary({ medications: [RAPID] });
  const span = { fromMs: 0, toMs: 1 };
  const scans = await entryScans(sql, (watched) =>
    Promise.all([
      usualMeals(watched, 0),
      loggedCarbs(watched, span, null),
      lowTreatments(watched),
      mealsNamed(watched, 'so'),
      dosesAt(watched, 0),
      recentTaggedNotes(watched),
      newestDoses(watched),
      dosesOf(watched, RAPID.id, span),
      entryById(watched, 'a'),
      updateEntry(watched, 'a', meal(1, '07:00', '', 1), 0),
      setDeletedAt(watched, 'a', 1),
      purgeDeleted(watched, null),
    ]),
  );
  expect(scans).toEqual([]);
});
