import { describe, expect, test } from 'vitest';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { typedDraft } from '@/tests/support/editor';
import { hasPublicData } from '@/tests/support/publicData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { readDraft } from '../storage/draft';
import { entryById } from '../storage/entries';
import { allMedications } from '../storage/medications';
import { deleteEntry, purgeEntries } from './deleteEntry';
import { findSlips, keepDraft, saveEntries, undoEdit } from './saveEntries';

const medications = [RAPID, BASAL];
const dose = (medicationId, insulinUnits, agoMs = 0) =>
  valuesAt(Date.parse(NOW) - agoMs, { medicationId, insulinUnits });
const live = ({ sql }) =>
  sql.all('SELECT insulin_units AS units FROM entries WHERE deleted_at IS NULL ORDER BY seq');

describe('slips', () => {
  async function slipsOf(entries, history = [], editsLast = false) {
    const diary = await openTestDiary({ medications });
    const ids = await addEntries(diary, history);
    const original = editsLast ? [await entryById(diary.sql, ids.at(-1))] : [];
    return (await findSlips(diary, entries, original, medications)).map(({ kind }) => kind);
  }
  const habit = (count, firstDay = 1) =>
    Array.from({ length: count }, (_, day) => dose('rapid', 5, (firstDay + day) * DAY_MS));
  const inParts = (agoMs) => [dose('basal', 60, agoMs), dose('basal', 60, agoMs)];
  const reading = (glucoseMgdl) => valuesAt(NOW, { glucoseMgdl });

  test.each([
    ['39', [reading(39)], [], ['glucoseLow']],
    ['40 and 400', [reading(40), reading(400)], [], []],
    ['401', [reading(401)], [], ['glucoseHigh']],
    ['rapid again in 15 min', [dose('rapid', 4)], [dose('rapid', 6, 15 * MINUTE_MS)], ['repeatedDose']],
    ['rapid again in 16 min', [dose('rapid', 4)], [dose('rapid', 6, 16 * MINUTE_MS)], []],
    ['basal again in 6 h', [dose('basal', 14)], [dose('basal', 14, 6 * HOUR_MS)], ['repeatedDose']],
    ['basal again in over 6 h', [dose('basal', 14)], [dose('basal', 14, 6 * HOUR_MS + 1)], []],
    [
      'basal filed just before a logged one',
      [dose('basal', 14, HOUR_MS)],
      [dose('basal', 14)],
      ['repeatedDose'],
    ],
    ['another insulin at once', [dose('basal', 14)], [dose('rapid', 6)], []],
    ['one dose in two parts', [dose('basal', 60), dose('basal', 60)], [], []],
    ['two parts, again', [dose('basal', 60), dose('basal', 60)], inParts(HOUR_MS), ['repeatedDose']],
    ['two parts that are large together', [dose('rapid', 6), dose('rapid', 6)], habit(20), ['largeDose']],
    [
      'a dose that is small beside earlier parts',
      [dose('basal', 70), dose('basal', 60)],
      inParts(DAY_MS),
      [],
    ],
    ['over twice the usual', [dose('rapid', 10.5)], habit(20), ['largeDose']],
    ['twice the usual', [dose('rapid', 10)], habit(20), []],
    ['40 after 13 small doses', [dose('rapid', 40)], habit(13), ['largeDose']],
    ['81 after one 18', [dose('basal', 81)], [dose('basal', 18, DAY_MS)], ['largeDose']],
    ['81 filed before one 18', [dose('basal', 81, DAY_MS)], [dose('basal', 18)], ['largeDose']],
    ['twice the largest of few', [dose('basal', 36)], [dose('basal', 18, DAY_MS)], []],
    ['10 more than the largest of few', [dose('rapid', 15)], habit(19), ['largeDose']],
    ['under 10 more', [dose('rapid', 14.5)], habit(19), []],
    ['a first rapid dose of 30', [dose('rapid', 30)], [], []],
    ['a first rapid dose over 30', [dose('rapid', 30.5)], [], ['largeFirstDose']],
    ['a first basal dose of 100', [dose('basal', 100)], [], []],
    ['a habit older than 90 days', [dose('rapid', 25)], habit(20, 91), []],
  ])('%s', async (_, entries, history, kinds) => {
    expect(await slipsOf(entries, history)).toEqual(kinds);
  });

  test('an edit is asked only about what it changes', async () => {
    const odd = { ...dose('rapid', 50), glucoseMgdl: 500 };
    const history = [...habit(20), dose('rapid', 5, MINUTE_MS), odd];
    expect(await slipsOf([{ ...odd, note: 'new' }], history, true)).toEqual([]);
    expect(await slipsOf([{ ...odd, insulinUnits: 51, glucoseMgdl: 501 }], history, true)).toEqual([
      'glucoseHigh',
      'largeDose',
    ]);
  });

  test.skipIf(!hasPublicData)(
    'the sensor diary’s 68 units filed as rapid would have been questioned',
    async () => {
      const diary = await openTestDiary();
      await importPublicDiary(diary, 't1d-sensor.csv');
      const known = await allMedications(diary.sql);
      const rapid = known.find(({ kind }) => kind === 'rapid');
      const [{ id }] = await diary.sql.all(
        'SELECT id FROM entries WHERE insulin_units = 68 AND medication_id = ?',
        [rapid.id],
      );
      const slip = await entryById(diary.sql, id);
      await deleteEntry(diary, id);
      expect(await findSlips(diary, [slip], [], known)).toContainEqual({
        kind: 'largeDose',
        name: rapid.name,
        parts: [68],
      });
    },
  );
});

test.each([false, true])(
  'saving an edit of an entry deleted meanwhile (purged: %s) keeps it once',
  async (isPurged) => {
    const diary = await openTestDiary({ medications });
    const [id] = await addEntries(diary, [dose('rapid', 4)]);
    const original = await entryById(diary.sql, id);
    await deleteEntry(diary, id);
    if (isPurged) await purgeEntries(diary, id);
    await saveEntries(diary, [dose('rapid', 5)], original);
    expect(await live(diary)).toEqual([{ units: 5 }]);
  },
);

test.each([
  ['adds a second dose', [4], [5, 14]],
  ['removes the second dose', [4, 14], [5]],
  ['changes both', [4, 14], [5, 12]],
])('an edit that %s is undone whole', async (_, before, after) => {
  const diary = await openTestDiary({ medications });
  const doses = (units) => units.map((count, index) => dose(medications[index].id, count));
  const ids = await addEntries(diary, doses(before));
  const originals = await Promise.all(ids.map((id) => entryById(diary.sql, id)));
  const savedIds = await saveEntries(diary, doses(after), ...originals);
  expect(await live(diary)).toEqual(after.map((units) => ({ units })));
  await undoEdit(diary, originals, savedIds);
  expect(await live(diary)).toEqual(before.map((units) => ({ units })));
  expect(await entryById(diary.sql, ids[0])).toEqual({ ...originals[0], updatedAt: expect.any(Number) });
});

describe('the stored draft', () => {
  const draft = {
    ...typedDraft({ glucose: '142' }),
    addedCarbs: [{ text: '45', exact: 45, meal: { note: 'Soup', wroteNote: true } }],
    typedTime: { text: '73', half: 'PM', problem: 'notATime' },
  };

  test('reads back whole', async () => {
    const diary = await openTestDiary();
    const work = { draft, changedAtMs: 1, activeField: 'time', fieldBeforeTime: 'carbs' };
    await keepDraft(diary, work);
    expect(await readDraft(diary.sql)).toEqual(work);
  });

  test.each([
    [null, 'glucose'],
    [{ id: 'a', ...valuesAt(NOW), createdAt: 1, updatedAt: 1 }, 'note'],
  ])('that was stored without its field opens at the first one (%#)', async (originalNote, activeField) => {
    const { sql } = await openTestDiary();
    await sql.run('INSERT INTO editor_draft VALUES (1, ?, 1)', [JSON.stringify({ ...draft, originalNote })]);
    expect(await readDraft(sql)).toMatchObject({ activeField, fieldBeforeTime: null });
  });

  test.each([
    '{"glucose": ',
    'null',
    '[]',
    ...[
      { note: null },
      { medicationIds: null },
      { moment: { atMs: 1e18, offsetMin: 0 } },
      { original: {} },
    ].map((damage) => JSON.stringify({ ...draft, ...damage })),
  ])('is dropped where it is damaged (%#)', async (text) => {
    const { sql } = await openTestDiary();
    await sql.exec('PRAGMA ignore_check_constraints = ON');
    await sql.run('INSERT INTO editor_draft VALUES (1, ?, 1)', [text]);
    expect(await readDraft(sql)).toBeNull();
  });
});
