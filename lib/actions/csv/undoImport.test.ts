import { expect, test } from 'vitest';
import { entryById, updateEntry } from '@/lib/storage/entries';
import { fakeHealthStore } from '@/tests/fakes/healthStore';
import { csvOf, exportText, importText, readText } from '@/tests/support/csv';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { switchHealth } from '../health/access';
import { importReadings } from '../health/importReadings';
import { keepDraft, saveEntries } from '../saveEntries';
import { importCsv } from './importCsv';
import { takeBackUnfinishedImports, undoImport } from './undoImport';

const AT = '2024-01-31T08:30:00+01:00';
const READINGS = 10_000;
const LONG_FILE = csvOf(
  '2001-01-01T08:00:00Z,,,,4,Humalog,rapid,',
  '2001-01-01T09:00:00Z,,note,,,,,Fever',
  '2001-01-02T08:00:00Z,55,night,,,,,After a #run',
  ...Array.from({ length: READINGS }, (_, index) => `${new Date(1e12 + index * 3e5).toISOString()},120`),
);

/** Holds a reading that the long file has a note and a context for. */
async function usedDiary() {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt('2001-01-02T08:00:00Z', { glucoseMgdl: 55 })], 'health');
  return diary;
}

const TABLES = ['entries', 'diary_notes', 'medications', 'former_values', 'imports', 'import_changes'];
const contentOf = ({ sql }) => Promise.all(TABLES.map((table) => sql.all(`SELECT * FROM ${table}`)));
const countOf = async (sql) => (await sql.all('SELECT count(*) AS count FROM entries'))[0].count;

test('a Save and a draft go in while the import is still under way, and a cancel leaves them', async () => {
  const diary = await openTestDiary();
  const stages = [];
  let saving;
  const importing = importCsv(diary, await readText(diary, LONG_FILE), (progress) => {
    saving ??= keepDraft(diary, null)
      .then(() => saveEntries(diary, [valuesAt(NOW, { glucoseMgdl: 123 })], null))
      .then(() => stages.push('saved'));
    if (progress < 1) return;
    stages.push('last write');
    throw new Error('Cancelled');
  });
  await expect(importing).rejects.toThrow('Cancelled');
  expect(stages).toEqual(['saved', 'last write']);
  expect(await diary.sql.all('SELECT glucose_mgdl FROM entries')).toEqual([{ glucose_mgdl: 123 }]);
});

test('another long job sees all of an import or none, and screens hear of it once', async () => {
  const diary = await openTestDiary();
  const heard = [];
  diary.db.onChange((topics) => topics.includes('entries') && heard.push(topics));
  let seen;
  await importCsv(diary, await readText(diary, LONG_FILE), () => {
    seen ??= diary.db.longJob(() => diary.db.read(countOf));
  });
  expect([await seen, heard.length]).toEqual([READINGS + 2, 1]);
});

test('a kill after any write of an import or of its undo leaves, at the next start, the diary as it was', async () => {
  const diary = await usedDiary();
  const before = await contentOf(diary);
  const files = [];
  const keepFile = () => files.push(diary.sql.bytes());
  await importCsv(diary, await readText(diary, LONG_FILE), keepFile);
  await undoImport(diary, keepFile);
  expect(files.length).toBeGreaterThan(8);
  for (const file of files) {
    const restarted = await openTestDiary({ file });
    await takeBackUnfinishedImports(restarted.db);
    expect(await contentOf(restarted)).toEqual(before);
  }
});

test('a disk that fills up midway leaves the diary as it was', async () => {
  const diary = await usedDiary();
  const before = await contentOf(diary);
  const [{ page_count: pages }] = await diary.sql.all('PRAGMA page_count');
  await diary.sql.exec(`PRAGMA max_page_count = ${pages + 60}`);
  const progress = [];
  const read = await readText(diary, LONG_FILE);
  await expect(importCsv(diary, read, (done) => progress.push(done))).rejects.toThrow(/full/);
  expect(progress.length).toBeGreaterThan(0);
  expect(await contentOf(diary)).toEqual(before);
});

test('Undo takes back entries, notes, insulins and what was filled in, also after a restart', async () => {
  const diary = await usedDiary();
  const before = await contentOf(diary);
  await importText(diary, LONG_FILE);
  const restarted = await openTestDiary({ file: diary.sql.bytes() });
  await takeBackUnfinishedImports(restarted.db);
  expect(await countOf(restarted.sql)).toBe(READINGS + 2);
  expect(await undoImport(restarted)).toBe(0);
  expect(await contentOf(restarted)).toEqual(before);
});

test('Undo leaves what was edited since, with its insulin', async () => {
  const diary = await usedDiary();
  await importText(diary, LONG_FILE);
  for (const { id } of await diary.sql.all('SELECT id FROM entries WHERE NOT is_bare')) {
    await updateEntry(
      diary.sql,
      id,
      { ...(await entryById(diary.sql, id)), note: 'Edited' },
      diary.clock.now,
    );
  }
  expect(await undoImport(diary)).toBe(1);
  expect((await exportText(diary)).split('\r\n').slice(1, -1)).toEqual([
    '2001-01-01T08:00:00+00:00,,,,4,Humalog,rapid,Edited',
    '2001-01-02T08:00:00+00:00,55,night,,,,,Edited',
  ]);
});

test('only the last import that added something can be undone', async () => {
  const diary = await openTestDiary();
  for (const glucose of [100, 200, 200]) await importText(diary, csvOf(`${AT},${glucose}`));
  const cancel = () => expect.unreachable();
  await expect(importCsv(diary, await readText(diary, csvOf(`${AT},300`)), cancel)).rejects.toThrow();
  await undoImport(diary);
  await undoImport(diary);
  expect(await diary.sql.all('SELECT glucose_mgdl FROM entries')).toEqual([{ glucose_mgdl: 100 }]);
});

test('readings that the health store also has come from there once their file is undone', async () => {
  const [diary, store] = [await openTestDiary(), fakeHealthStore()];
  await switchHealth(diary, store, 'read', true);
  store.sensorWrites('2026-12-20T08:00:07+01:00', 110);
  store.sensorWrites('2027-01-06T08:00:07+01:00', 120);
  await importText(diary, csvOf('2026-12-20T08:00:00+01:00,110'));
  await importReadings(diary, store);
  expect(await countOf(diary.sql)).toBe(2);
  await undoImport(diary);
  await importReadings(diary, store);
  expect(await countOf(diary.sql)).toBe(2);
});
