import { describe, expect, test } from 'vitest';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { formatIn } from '@/tests/support/editor';
import { hasPublicData } from '@/tests/support/publicData';
import { entryScans } from '@/tests/support/queryPlans';
import { noteAt } from '@/tests/support/reminders';
import { saveReminder } from '../actions/reminders/edit';
import { doseWithParts } from '../domain/doses';
import { suggestedContext } from '../domain/editor/context';
import { DAY_MS, MINUTE_MS } from '../domain/time';
import { putDiaryNote, setNoteDeletedAt } from './diaryNotes';
import { dosesAt, dosesOf, newestDoses } from './doses';
import { entryById, purgeDeleted, setDeletedAt, updateEntry } from './entries';
import {
  contextHistory,
  lowTreatments,
  mealsNamed,
  notesNamed,
  recentTaggedNotes,
  usualMeals,
  usualNotes,
} from './habits';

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

test('a reminder’s text that was logged beside carbs is no meal', async () => {
  const diary = await openTestDiary();
  await saveReminder(diary, noteAt('08:00', 'Metformin 500'));
  await addEntries(
    diary,
    [1, 2].flatMap((day) => [meal(day, '08:00', 'Metformin 500', 45), meal(day, '12:00', 'Soup', 30)]),
  );
  expect(await usualMeals(diary.sql, 8 * 60)).toMatchObject([{ note: 'Soup' }]);
});

test('0 g is no meal, and neither is the entry being edited', async () => {
  const diary = await openTestDiary();
  const entries = [meal(6, '07:00', '', 0), meal(6, '08:00', '', 20), meal(6, '09:00', '', 20)];
  const ids = await addEntries(diary, entries);
  expect((await contextHistory(diary.sql, valuesAt(NOW), ids[2])).carbs).toEqual([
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
  const treatsLow = async (day) =>
    (await contextHistory(diary.sql, meal(day, '12:30'), null)).carbs.map((carbs) => carbs.treatsLow);
  expect([await treatsLow(3), await treatsLow(4)]).toEqual([[true, false], [false]]);
});

test.each([
  [70, 'beforeMeal', false],
  [69, 'beforeMeal', true],
  [90, 'other', true],
  [null, 'beforeMeal', true],
])('20 minutes after a low, carbs with %s (%s) treat it: %s', async (glucoseMgdl, context, treatsLow) => {
  const diary = await openTestDiary();
  await addEntries(diary, [
    { ...meal(6, '11:40', '', null), glucoseMgdl: 60 },
    { ...meal(6, '12:00', '', 60), glucoseMgdl, context },
  ]);
  expect((await contextHistory(diary.sql, valuesAt(NOW), null)).carbs).toMatchObject([{ treatsLow }]);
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

describe('usual notes', () => {
  async function diaryWith(notes, entries = []) {
    const diary = await openTestDiary();
    for (const [index, note] of notes.entries()) await putDiaryNote(diary.sql, `note ${index}`, note, 0);
    await addEntries(diary, entries);
    return diary.sql;
  }

  test('are lines logged twice, in diary notes or entries, with those of this hour first', async () => {
    const sql = await diaryWith(
      [
        meal(1, '07:30', 'metformin 500 \r\nVitamin D'),
        ...[1, 2, 3, 4].map((day) => meal(day, '21:00', 'Statin')),
        meal(2, '12:00', 'Fever'),
        meal(3, '12:00', 'Fever'),
      ],
      [
        { ...meal(2, '07:30', 'Metformin 500', null), glucoseMgdl: 110 },
        ...[3, 4].map((day) => meal(day, '07:30', 'Porridge\nMetformin 500', 45)),
        meal(5, '07:30', 'Porridge', 45),
      ],
    );
    await setNoteDeletedAt(sql, 'note 6', 1);
    await setNoteDeletedAt(sql, 'note 4', 1);
    expect([await usualNotes(sql, 8 * 60), await usualNotes(sql, 20 * 60)]).toEqual([
      ['Metformin 500', 'Statin'],
      ['Statin', 'Metformin 500'],
    ]);
    expect(await usualMeals(sql, 0)).toMatchObject([{ note: 'Porridge', carbsGrams: 45 }]);
    expect(await mealsNamed(sql, 'met')).toEqual([]);
  });

  test('come from the newest notes, and typing finds older ones', async () => {
    const older = (days, note) => valuesAt(Date.parse(NOW) - days * DAY_MS, { note });
    const tablets = Array.from({ length: 300 }, (_, day) => older(day, 'Tablet'));
    const sql = await diaryWith([older(400, 'Укол B12'), older(350, 'Укол B12'), ...tablets]);
    expect(await usualNotes(sql, 0)).toEqual(['Tablet']);
    const found = await Promise.all(['УК', 'b1', '12', '%'].map((text) => notesNamed(sql, text)));
    expect(found).toEqual([['Укол B12'], ['Укол B12'], [], []]);
  });
});

describe('replaying a diary', () => {
  /** The share of readings whose own context is the one suggested from the entries before them. */
  async function shareRight({ sql }) {
    const readings = await sql.all(
      `SELECT id, at_ms AS atMs, offset_min AS offsetMin, context FROM entries
       WHERE glucose_mgdl IS NOT NULL AND context IS NOT NULL`,
    );
    const noReminders = { isRecheckDue: false, isPostMealDue: false, eatingTimes: [], reminderContext: null };
    let right = 0;
    for (const reading of readings) {
      const around = { ...reading, atMs: reading.atMs + 30 * MINUTE_MS };
      const history = await contextHistory(sql, around, reading.id);
      if (suggestedContext(reading, { ...history, ...noReminders }) === reading.context) right++;
    }
    return right / readings.length;
  }

  test('learns a test after lunch and after dinner in three days', async () => {
    const diary = await openTestDiary();
    const day = { '07:00': 'fasting', '08:40': 'afterMeal', '14:00': 'afterMeal', '20:00': 'afterMeal' };
    const readings = [1, 2, 3, 4, 5].flatMap((date) =>
      Object.entries(day).map(([time, context]) => ({
        ...meal(date, time, '', null),
        glucoseMgdl: 120,
        context,
      })),
    );
    await addEntries(diary, readings, 'csv');
    expect(await shareRight(diary)).toBe((20 - 2 * 3) / 20);
  });

  test.skipIf(!hasPublicData).each([
    ['meter-diary-meals.csv', 0.8],
    ['meter-diary.csv', 0.99],
  ])('%s is right for at least %d of its readings', async (file, least) => {
    const diary = await openTestDiary();
    await importPublicDiary(diary, file);
    expect(await shareRight(diary)).toBeGreaterThanOrEqual(least);
  });
});

test('two parts at one instant are the newest dose together', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  const dose = (time, insulinUnits) => valuesAt(time, { insulinUnits, medicationId: 'rapid' });
  await addEntries(diary, [dose('2027-01-06T12:28:00+01:00', 4), dose(NOW, 70), dose(NOW, 50)]);
  const [{ units, parts }] = await newestDoses(diary.sql);
  const words = [parts, [4]].map((some) => doseWithParts(some, formatIn()).replaceAll('\u00a0', ' '));
  expect([units, ...words]).toEqual([120, '120 units (70 + 50)', '4 units']);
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
      contextHistory(watched, valuesAt(NOW), null),
      usualNotes(watched, 0),
      notesNamed(watched, 'me'),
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
