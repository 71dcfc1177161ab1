import { expect, test } from 'vitest';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { openFormat1Diary } from '@/tests/support/backup';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { failureCause } from '../domain/failure';
import { MIGRATIONS } from './migrations';
import { openDiaryDatabase } from './open';

async function fileWithOneEntry() {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 100 })]);
  return diary.sql.bytes();
}

test('a migration that throws halfway rolls back, and the diary is whole', async () => {
  const sql = await openMemorySqlite(await fileWithOneEntry());
  await expect(
    openDiaryDatabase(sql, [...MIGRATIONS, 'DELETE FROM entries; SELECT no_such_column']),
  ).rejects.toThrow();
  expect(await sql.all('SELECT glucose_mgdl, user_version FROM entries, pragma_user_version')).toEqual([
    { glucose_mgdl: 100, user_version: MIGRATIONS.length },
  ]);
});

test('only the migrations that a file lacks are run, once', async () => {
  const sql = await openMemorySqlite(await fileWithOneEntry());
  const later = [...MIGRATIONS, 'UPDATE entries SET glucose_mgdl = glucose_mgdl + 1'];
  await openDiaryDatabase(sql, later);
  await openDiaryDatabase(sql, later);
  expect(await sql.all('SELECT glucose_mgdl FROM entries')).toEqual([{ glucose_mgdl: 101 }]);
});

test.each([
  ['newerVersion', (file) => file.fill(9, 63, 64)],
  ['damaged', (file) => file.fill(7, 0, 100)],
  ['damaged', (file) => file.slice(0, 5000)],
])('a file is refused as %s', async (cause, spoil) => {
  const file = spoil(await fileWithOneEntry());
  const sql = await openMemorySqlite(file);
  expect(await openDiaryDatabase(sql).catch(failureCause)).toBe(cause);
});

async function sensorDiaryOfFormat1() {
  const diary = await openFormat1Diary(NOW);
  await fillDiary(diary, { count: 30_000, sensor: true });
  return diary.sql;
}

test('a sensor diary of format 1 migrates whole', async () => {
  const sql = await sensorDiaryOfFormat1();
  const totals = () =>
    sql.all(`SELECT count(*), sum(seq * glucose_mgdl), sum(at_ms % 1000003), sum(carbs_g), sum(insulin_units),
      sum(length(id || note)) FROM entries`);
  const before = await totals();
  await openDiaryDatabase(sql);
  expect(await totals()).toEqual(before);
  expect(await sql.all('SELECT count(*) AS marked FROM entries WHERE is_duplicate')).toEqual([{ marked: 0 }]);
  expect(await sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test.each([
  ['its last statement fails', () => [MIGRATIONS[0], `${MIGRATIONS[1]}; SELECT no_such_column`]],
  ['a later one fails', () => [...MIGRATIONS, 'SELECT no_such_column']],
  ['the disk fills', (sql) => sql.exec('PRAGMA max_page_count = 1')],
])(
  'a file of format 1 stays as it was, byte for byte, if the migration stops because %s',
  async (_, spoil) => {
    const sql = await sensorDiaryOfFormat1();
    const before = Buffer.from(sql.bytes());
    await expect(openDiaryDatabase(sql, await spoil(sql))).rejects.toThrow();
    expect(Buffer.from(sql.bytes()).equals(before)).toBe(true);
  },
);
