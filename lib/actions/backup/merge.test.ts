import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_TIME, DAY_MS, MINUTE_MS } from '@/lib/domain/time';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { entryById, updateEntry } from '@/lib/storage/entries';
import { allMedications, putMedication } from '@/lib/storage/medications';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { openDiaryDatabase } from '@/lib/storage/open';
import { readingSeries } from '@/lib/storage/readings';
import { backupOf, openFormat1Diary, openUsedDiary, restoreBytes } from '@/tests/support/backup';
import { exportText, importText } from '@/tests/support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { undoImport } from '../csv/undoImport';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { changeSettings } from '../settings';

const NOW_MS = Date.parse(NOW);
const DOSE = valuesAt(NOW, { insulinUnits: 4, medicationId: RAPID.id });

const openOldPhone = () => openTestDiary({ medications: [RAPID, BASAL] });

async function openNewPhone() {
  let lastId = 0;
  const phone = { ...(await openTestDiary()), newId: () => `new-${++lastId}` };
  phone.clock.now += DAY_MS;
  return phone;
}

const edit = async (diary, id, changes) =>
  updateEntry(diary.sql, id, { ...(await entryById(diary.sql, id)), ...changes }, diary.clock.now);

const sortedLines = async (diary) => (await exportText(diary)).split('\r\n').sort();

const sensor = (count, { second = 0, hasIds = true } = {}) =>
  Array.from({ length: count }, (_, index) => ({
    ...valuesAt(NOW_MS - (index + 1) * 5 * MINUTE_MS + second * 1000, { glucoseMgdl: 110 }),
    ...(hasIds && { externalId: `store-${index}` }),
  }));

test('Undo import after a restore takes back only what the backup lacks', async () => {
  const [old, phone] = [await openUsedDiary(60), await openNewPhone()];
  await addEntries(old, sensor(30), 'health');
  const file = await exportText(old);
  await importText(phone, `${file}2020-01-01T08:00:00Z,99,,,,,,\r\n`);
  expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0, updated: 0 });
  expect(await undoImport(phone)).toBe(0);
  expect(await exportText(phone)).toBe(file);
  expect(await phone.sql.all('SELECT * FROM former_values')).toEqual([]);
});

test('of two equal doses, the one that was deleted comes back', async () => {
  const diary = await openOldPhone();
  const [first] = await addEntries(diary, [DOSE, DOSE]);
  const backup = await backupOf(diary);
  await deleteEntry(diary, first);
  await purgeEntries(diary);
  expect(await restoreBytes(diary, backup)).toMatchObject({ added: 1 });
});

test.each([
  ['the same ids', true],
  ['other ids', false],
])(
  'readings that the health store brought with %s get their notes, doses and corrections',
  async (_, hasIds) => {
    const [old, phone] = [await openOldPhone(), await openNewPhone()];
    const ids = await addEntries(old, sensor(30), 'health');
    await edit(old, ids[0], { note: 'Shaky #low' });
    await edit(old, ids[1], { carbsGrams: 45, insulinUnits: 4, medicationId: RAPID.id });
    if (hasIds) await edit(old, ids[2], { glucoseMgdl: 180 });
    await addEntries(phone, sensor(30, { hasIds }), 'health');
    await changeSettings(phone, { healthWrite: true });

    for (let run = 0; run < 2; run++) {
      expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0 });
      expect(await exportText(phone)).toBe(await exportText(old));
    }
    expect(await phone.sql.all('SELECT * FROM health_samples')).toEqual([]);
  },
);

test('a duplicate keeps what only it has, and notes that were typed on both phones are both kept', async () => {
  const [old, phone] = [await openOldPhone(), await openNewPhone()];
  const [noted, edited] = await addEntries(old, sensor(2, { hasIds: false }), 'csv');
  for (const id of [noted, edited]) await edit(old, id, { note: 'Old phone' });
  const [one, other] = sensor(2, { hasIds: false });
  const ids = await addEntries(phone, [{ ...one, carbsGrams: 15 }, other], 'csv');
  await edit(phone, ids[1], { note: 'New phone' });
  await restoreBytes(phone, await backupOf(old));
  expect(await phone.sql.all('SELECT carbs_g AS grams, note FROM entries ORDER BY seq')).toEqual([
    { grams: 15, note: '' },
    { grams: null, note: 'New phone\nOld phone' },
    { grams: null, note: 'Old phone' },
  ]);
});

test('two typed notes that are too long for one entry are reported', async () => {
  const [old, phone] = [await openOldPhone(), await openNewPhone()];
  await addEntries(old, [valuesAt(NOW, { carbsGrams: 40, note: 'a'.repeat(300) })]);
  await addEntries(phone, [valuesAt(NOW, { carbsGrams: 40, note: 'b'.repeat(300) })]);
  expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0, notesTooLong: 1 });
});

test('an older backup brings its hidden copies to an empty diary, still hidden', async () => {
  const [first, phone] = [await openFormat1Diary(), await openNewPhone()];
  await addEntries(first, sensor(30, { hasIds: false }), 'csv');
  await addEntries(first, sensor(30, { second: 3 }), 'health');
  await restoreBytes(
    phone,
    await backupOf({ ...first, db: await openDiaryDatabase(first.sql, MIGRATIONS.slice(0, 2)) }),
  );
  expect(await phone.sql.all('SELECT count(*) AS stored, sum(is_duplicate) AS hidden FROM entries')).toEqual([
    { stored: 60, hidden: 30 },
  ]);
});

test('a reading that 1.0.0 stored twice counts once beside the health store’s', async () => {
  const first = await openFormat1Diary();
  await addEntries(first, sensor(30, { hasIds: false }), 'csv');
  await addEntries(first, sensor(30, { second: 3 }), 'health');
  const [old, phone] = [await openTestDiary({ file: first.sql.bytes() }), await openNewPhone()];
  await addEntries(phone, sensor(20, { second: 3 }), 'health');
  await restoreBytes(phone, await backupOf(old));
  expect((await readingSeries(phone.sql, ALL_TIME)).mgdl).toHaveLength(30);
});

test.each([
  ['its amount was corrected', (old, id) => edit(old, id, { insulinUnits: 5 })],
  ['its time was corrected', (old, id) => edit(old, id, { atMs: NOW_MS - 90 * MINUTE_MS })],
  ['its insulin was renamed', (old) => putMedication(old.sql, { ...RAPID, name: 'Fiasp pen' })],
  ['it got a note', (old, id) => edit(old, id, { note: 'Pizza' })],
])('a dose that an older CSV file brought is not doubled after %s', async (_, change) => {
  const [old, phone] = [await openOldPhone(), await openNewPhone()];
  const [id] = await addEntries(old, [DOSE, DOSE]);
  await putDiaryNote(old.sql, 'fever', valuesAt(NOW, { note: 'Fever' }), NOW_MS);
  await importText(phone, await exportText(old));
  await change(old, id);
  for (let run = 0; run < 2; run++) {
    expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0 });
    expect(await sortedLines(phone)).toEqual(await sortedLines(old));
  }
});

test('an archived insulin that a CSV file brought first is archived again, unless it has been used here', async () => {
  const old = await openTestDiary({ medications: [RAPID, BASAL].map((one) => ({ ...one, archived: true })) });
  await addEntries(old, [DOSE, { ...DOSE, medicationId: BASAL.id }]);
  const phone = await openNewPhone();
  await importText(phone, await exportText(old));
  const [rapid] = await allMedications(phone.sql);
  await addEntries(phone, [{ ...DOSE, insulinUnits: 9, medicationId: rapid.id }]);
  await restoreBytes(phone, await backupOf(old));
  expect(await allMedications(phone.sql)).toMatchObject([{ archived: false }, { archived: true }]);
});

test('a phone that took the CSV file first ends up with the diary as the old phone went on to edit it', async () => {
  const words = fc.constantFrom('', 'Pizza', 'Run');
  const change = fc.record(
    {
      glucoseMgdl: fc.integer({ min: 300, max: 600 }),
      carbsGrams: fc.constantFrom(null, 60),
      context: fc.constantFrom(null, 'night'),
      note: words,
    },
    { requiredKeys: [] },
  );
  const entry = fc.record({
    values: fc.constantFrom({}, { carbsGrams: 30, context: 'fasting' }, DOSE),
    note: words,
    source: fc.constantFrom('manual', 'csv', 'health'),
    changes: fc.array(change, { maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { minLength: 1, maxLength: 8 }), words, async (entries, noteEnding) => {
      const [old, phone] = [await openOldPhone(), await openNewPhone()];
      const ids = [];
      for (const [index, { values, note, source }] of entries.entries()) {
        const atMs = NOW_MS - index * 5 * MINUTE_MS - 12_345;
        ids.push(
          ...(await addEntries(old, [{ ...valuesAt(NOW), ...values, atMs, glucoseMgdl: 100, note }], source)),
        );
      }
      await putDiaryNote(old.sql, 'fever', valuesAt(NOW, { note: 'Fever' }), NOW_MS);
      await importText(phone, await exportText(old));

      old.clock.now = phone.clock.now + DAY_MS;
      for (const [index, { changes }] of entries.entries())
        for (const changed of changes) await edit(old, ids[index], changed);
      await putDiaryNote(old.sql, 'fever', valuesAt(NOW, { note: `Fever${noteEnding}` }), old.clock.now);
      for (const finish of [async () => {}, undoImport]) {
        await restoreBytes(phone, await backupOf(old));
        await finish(phone);
        expect(await sortedLines(phone)).toEqual(await sortedLines(old));
      }
    }),
    { numRuns: process.env.EXHAUSTIVE ? 200 : 15 },
  );
});

test('days that the diary lacks come whole, and a dose that was moved to one of them is not doubled', async () => {
  const [old, phone] = [await openOldPhone(), await openNewPhone()];
  const daysAgo = (days, values) => valuesAt(NOW_MS - days * DAY_MS, values);
  const [moved] = await addEntries(old, [DOSE]);
  await importText(phone, await exportText(old));
  await changeSettings(phone, { healthWrite: true });
  await edit(old, moved, { atMs: NOW_MS - 10 * DAY_MS });
  await addEntries(old, [daysAgo(20, { insulinUnits: 6, medicationId: RAPID.id, note: 'Pizza #out' })]);
  await putDiaryNote(old.sql, 'fever', daysAgo(30, { note: 'Fever' }), NOW_MS);

  const backup = await backupOf(old);
  for (const added of [2, 0]) {
    expect(await restoreBytes(phone, backup)).toMatchObject({ added });
    expect(await exportText(phone)).toBe(await exportText(old));
  }
  expect(await phone.sql.all('SELECT * FROM health_samples')).toEqual([]);
});

test('a row with the same id and time of edit still gets the context that an import gave it elsewhere', async () => {
  const [old, phone] = [await openOldPhone(), await openNewPhone()];
  await addEntries(old, sensor(3, { hasIds: false }), 'health');
  await restoreBytes(phone, await backupOf(old));
  await old.sql.run("UPDATE entries SET context = 'fasting' WHERE seq = 2");
  expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0, updated: 1 });
  expect(await exportText(phone)).toBe(await exportText(old));
});
