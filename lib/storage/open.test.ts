import { expect, test } from 'vitest';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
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
