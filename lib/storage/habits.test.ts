import { expect, test } from 'vitest';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { dosesOf, newestDoses } from './doses';
import { entryById, purgeDeleted, setDeletedAt, updateEntry } from './entries';
import { mealTimes, recentTaggedNotes, usualMeals } from './habits';
import { newestReadings } from './readings';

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
  expect(await mealTimes(diary.sql, { fromMs: 0, toMs: Date.parse(NOW) }, ids[2])).toEqual([entries[1].atMs]);
});

test('nothing that the editor reads or writes scans the entries', async () => {
  const { sql } = await openTestDiary({ medications: [RAPID] });
  const span = { fromMs: 0, toMs: 1 };
  const scans = await entryScans(sql, (watched) =>
    Promise.all([
      usualMeals(watched, 0),
      mealTimes(watched, span, null),
      recentTaggedNotes(watched),
      newestReadings(watched, 1),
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
