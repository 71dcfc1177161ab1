import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { isReminderDue } from '@/lib/domain/backup/state';
import { failureCause } from '@/lib/domain/failure';
import { DAY_MS, HOUR_MS } from '@/lib/domain/time';
import { queuedDatabase } from '@/lib/storage/database';
import { countEntriesSince, readBackupState } from '@/lib/storage/backup/state';
import { updateEntry } from '@/lib/storage/entries';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { formatOf } from '@/lib/storage/open';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { backupOf, contentsOf, openUsedDiary, restoreBytes } from '@/tests/support/backup';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { csvOf, exportText, importText } from '@/tests/support/csv';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { checkDiary, keepDailyCopy, openWithCopy, removeLeftovers } from './copies';
import {
  backUpTo,
  countChanges,
  FolderGoneError,
  keepFolderCurrent,
  putOffReminder,
  stopDailyBackups,
} from './folder';

const NOW_MS = Date.parse(NOW);
const released = () => openMemorySqlite(gunzipSync(readFileSync('tests/fixtures/diary-v1.db.gz')));
const log = (diary, values = { glucoseMgdl: 100 }) => addEntries(diary, [valuesAt(diary.clock.now, values)]);
const hoursOf = (files) => [...files.own.keys()].map((name) => (name.split('-')[1] - NOW_MS) / HOUR_MS);

test('the phone keeps two copies, a day apart, also when its clock is put back', async () => {
  const [diary, files] = [await openUsedDiary(10), fakeBackupFiles()];
  const kept = [];
  for (const hours of [0, 23, 24, 30, 50, -240]) {
    diary.clock.now = NOW_MS + hours * HOUR_MS;
    await keepDailyCopy(diary, files);
    kept.push(hoursOf(files));
  }
  expect(kept).toEqual([[0], [0], [0, 24], [0, 24], [24, 50], [24, -240]]);
  expect(await restoreBytes(await openTestDiary(), [...files.own.values()][0])).toMatchObject({ added: 11 });
});

test.each([
  ['space is short', ({ files }) => void (files.space = 1e6)],
  [
    'the disk fills meanwhile',
    ({ files }) => Object.assign(files, { space: 500, freeBytes: async () => 1e12 }),
  ],
  [
    'the new one does not read back',
    ({ files }) => void (files.sha256 = async () => new Float64Array(4).map(Math.random).buffer),
  ],
  ['the diary is suddenly empty', async (setting) => void (setting.diary = await openTestDiary())],
])('the copies stay as they are when %s', async (_, spoil) => {
  const setting = { diary: await openUsedDiary(10), files: fakeBackupFiles() };
  for (const day of [0, 1, 2]) {
    if (day === 2) await spoil(setting);
    setting.diary.clock.now = NOW_MS + day * DAY_MS;
    await keepDailyCopy(setting.diary, setting.files).catch(() => {});
  }
  expect(hoursOf(setting.files)).toEqual([0, 24]);
});

test('a clock that is a year ahead for a day deletes no older copy, and its own copy goes later', async () => {
  const [diary, files] = [await openUsedDiary(10), fakeBackupFiles()];
  files.own.set(`kept-${NOW_MS - HOUR_MS}`, '');
  const kept = [];
  for (const days of [0, 1, 367, 3]) {
    diary.clock.now = NOW_MS + days * DAY_MS;
    await keepDailyCopy(diary, files);
    kept.push(hoursOf(files));
  }
  expect(kept.slice(2)).toEqual([
    [-1, 0, 24, 367 * 24],
    [-1, 24, 72],
  ]);
});

test('an emptied diary’s copies outlast a clock that is a year ahead, and go after 30 days', async () => {
  const [diary, files] = [await openTestDiary(), fakeBackupFiles()];
  await keepDailyCopy(await openUsedDiary(10), files);
  const counts = [];
  for (const days of [365, 30, 31]) {
    diary.clock.now = NOW_MS + days * DAY_MS;
    await keepDailyCopy(diary, files);
    counts.push(files.own.size);
  }
  expect(counts).toEqual([1, 1, 0]);
});

test('with any one 4 KB block zeroed, either the damage is noticed or the backup restores whole', async () => {
  const diary = await openUsedDiary(process.env.EXHAUSTIVE ? 1500 : 250);
  const [file, backup, csv] = [
    Buffer.from(diary.sql.bytes()),
    await backupOf(diary),
    await exportText(diary),
  ];
  const restored = await openTestDiary();
  await restoreBytes(restored, backup);
  expect(await contentsOf(restored)).toEqual(await contentsOf(diary));

  let noticed = 0;
  for (let start = 0; start < file.length; start += 4096) {
    if (!file.subarray(start, start + 4096).some(Boolean)) continue;
    const sql = await openMemorySqlite(Buffer.from(file).fill(0, start, start + 4096));
    const damaged = { ...diary, db: queuedDatabase(sql) };
    const made = await backupOf(damaged).catch(failureCause);
    // A long diary's check is another one, and must miss nothing that matters either.
    const inSteps = await checkDiary(damaged.db, 0).catch(failureCause);
    if (made === 'damaged') {
      noticed++;
      expect([start, inSteps]).toEqual([start, 'damaged']);
      await expect(exportText(damaged)).rejects.toThrow();
      await expect(keepDailyCopy(damaged, fakeBackupFiles())).rejects.toThrow();
    } else {
      expect([start, backup.equals(made), await exportText(damaged)]).toEqual([start, true, csv]);
    }
  }
  expect(noticed).toBeGreaterThan(40);
});

test('a copy that is asked for during an import holds all of it', async () => {
  const [diary, files] = [await openUsedDiary(1), fakeBackupFiles()];
  const rows = Array.from(
    { length: 9000 },
    (_, row) => `${new Date(1.5e12 + row * 3e5).toISOString()},100,,,,,,`,
  );
  const importing = importText(diary, csvOf(...rows));
  while ((await diary.db.read((sql) => countEntriesSince(sql, null))) < 2);
  await Promise.all([keepDailyCopy(diary, files), importing]);
  expect(await restoreBytes(await openTestDiary(), [...files.own.values()][0])).toMatchObject({
    added: 9002,
  });
});

test('what a kill left half written is deleted, and nothing else', async () => {
  const files = fakeBackupFiles();
  const wanted = ['daily-1', 'kept-2', 'damaged-3', 'damaged-3-log', 'restoring-0'];
  for (const name of [...wanted, 'unfinished', 'damaged-4-log', 'daily-5.crswap']) files.own.set(name, '');
  await removeLeftovers((await openTestDiary()).db, files);
  expect(await files.list()).toEqual(wanted);
});

test('a migration goes ahead when there is no room for its copy, which otherwise lasts 30 days', async () => {
  const [full, roomy] = [Object.assign(fakeBackupFiles(), { space: 0 }), fakeBackupFiles()];
  const sql = await released();
  await openWithCopy(sql, full, NOW_MS, () => {});
  expect([await formatOf(sql), await full.list()]).toEqual([MIGRATIONS.length, []]);

  const db = await openWithCopy(await released(), roomy, NOW_MS, () => {});
  const kept = [];
  for (const days of [1, 2, 3, 30, 31]) {
    await keepDailyCopy({ db, clock: { nowMs: () => NOW_MS + days * DAY_MS } }, roomy);
    kept.push(roomy.own.has(`kept-${NOW_MS}`));
  }
  expect(kept).toEqual([true, true, true, true, false]);
});

test('deleted and replaced notes are gone from the file, and from the copies two days later', async () => {
  const [diary, files] = [await openUsedDiary(2000), fakeBackupFiles()];
  const notes = Array.from({ length: 400 }, (_, index) => `secret ${index} ${'x'.repeat(index)}`);
  const ids = await addEntries(
    diary,
    notes.map((note, index) =>
      valuesAt(NOW_MS - ((index * 7919) % 400) * HOUR_MS, { glucoseMgdl: 99, note }),
    ),
  );
  await keepDailyCopy(diary, files);
  for (const [index, id] of ids.entries()) {
    if (index % 2) await updateEntry(diary.sql, id, valuesAt(NOW, { glucoseMgdl: 99 }), NOW_MS);
    else await deleteEntry(diary, id).then(() => purgeEntries(diary));
  }
  expect(
    Buffer.from(diary.sql.bytes())
      .toString('latin1')
      .match(/secret \d+/g),
  ).toBeNull();

  const copiesHoldIt = [];
  for (const day of [1, 2]) {
    diary.clock.now = NOW_MS + day * DAY_MS;
    await keepDailyCopy(diary, files);
    copiesHoldIt.push([...files.own.values()].some((copy) => copy.includes('secret')));
  }
  expect(copiesHoldIt).toEqual([true, false]);
});

test('the update erases what format 1 left of a deleted note', async () => {
  const sql = await released();
  await sql.exec('PRAGMA secure_delete = OFF; DELETE FROM entries WHERE deleted_at IS NOT NULL');
  expect(Buffer.from(sql.bytes()).includes('By mistake')).toBe(true);
  await openWithCopy(sql, fakeBackupFiles(), NOW_MS, () => {});
  expect(Buffer.from(sql.bytes()).includes('By mistake')).toBe(false);
});

test('a backup that does not read back is not recorded, and not left in the folder', async () => {
  const [diary, files] = [await openUsedDiary(10), fakeBackupFiles({ keepsFolders: true })];
  files.spoil = (bytes) => bytes.subarray(0, -100);
  await expect(backUpTo(diary, files, 'picked')).rejects.toMatchObject({ reason: 'incomplete' });
  expect(await readBackupState(diary.sql)).toMatchObject({ lastBackupAt: null, folder: null });
  expect([files.folders.picked.size, files.own.size]).toEqual([0, 0]);
});

test('a kept folder gets a backup on each day with a change, holds seven, and keeps other files', async () => {
  const [diary, files] = [await openUsedDiary(10), fakeBackupFiles({ keepsFolders: true })];
  const theirs = ['glucose-diary-2020-01-01-080000.diarybackup', 'holiday.jpg'];
  for (const name of theirs) files.folders.picked.set(name, '');
  countChanges(diary);
  await backUpTo(diary, files, 'picked');
  for (let day = 1; day <= 10; day++) {
    diary.clock.now = NOW_MS + day * DAY_MS;
    await keepFolderCurrent(diary, files);
    if (day === 8) continue;
    await log(diary);
    diary.clock.now += HOUR_MS;
    await keepFolderCurrent(diary, files);
  }
  expect([...files.folders.picked.keys()]).toEqual([
    ...theirs,
    ...['09', '10', '11', '12', '13', '15', '16'].map(
      (day) => `glucose-diary-2027-01-${day}-132900.diarybackup`,
    ),
  ]);

  // A second change on one day waits for the next.
  await log(diary);
  await keepFolderCurrent(diary, files);
  expect((await readBackupState(diary.sql)).changesSinceBackup).toBe(1);
  diary.clock.now += DAY_MS;
  await keepFolderCurrent(diary, files);
  expect((await readBackupState(diary.sql)).changesSinceBackup).toBe(0);

  delete files.folders.picked;
  await expect(keepFolderCurrent(diary, files)).rejects.toBeInstanceOf(FolderGoneError);
  await stopDailyBackups(diary);
  await keepFolderCurrent(diary, files);
});

test('the reminder comes after a week, a week after Later, and two weeks after a backup', async () => {
  const diary = await openTestDiary();
  async function atRiskOn(day) {
    diary.clock.now = NOW_MS + day * DAY_MS;
    const state = await readBackupState(diary.sql);
    return isReminderDue(state, diary.clock.now) ? countEntriesSince(diary.sql, state.lastBackupAt) : 0;
  }
  expect(await atRiskOn(100)).toBe(0);
  await atRiskOn(0);
  await log(diary);
  await log(diary);
  expect([await atRiskOn(6.9), await atRiskOn(7)]).toEqual([0, 2]);
  await putOffReminder(diary);
  expect([await atRiskOn(13.9), await atRiskOn(14)]).toEqual([0, 2]);
  await backUpTo(diary, fakeBackupFiles(), 'picked');
  expect([await atRiskOn(40), await atRiskOn(15)]).toEqual([0, 0]);
  await log(diary);
  expect([await atRiskOn(27.9), await atRiskOn(28)]).toEqual([0, 1]);
  await backUpTo(diary, fakeBackupFiles({ keepsFolders: true }), 'picked');
  await atRiskOn(29);
  await log(diary);
  expect(await atRiskOn(100)).toBe(0);
});
