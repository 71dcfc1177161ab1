import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { PAGE_BYTES } from '@/lib/domain/backup/sqliteFile';
import { failureCause } from '@/lib/domain/failure';
import { DAY_MS } from '@/lib/domain/time';
import { renewDraftTable } from '@/lib/storage/backup/damage';
import { queuedDatabase } from '@/lib/storage/database';
import { readDraft, writeDraft } from '@/lib/storage/draft';
import { openDiaryDatabase } from '@/lib/storage/open';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { contentsOf, openUsedDiary } from '@/tests/support/backup';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { csvOf, exportText, importText } from '@/tests/support/csv';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { checkBackup } from './backupFile';
import { checkSmallDiary, keepDailyCopy } from './copies';
import { backupFromDamagedCopy, repairDiary, salvageToCsv } from './repair';
import { finishRestore } from './restore';

const NOW_MS = Date.parse(NOW);
const zeroed = (file, page) => Buffer.from(file).fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);

/** As the app finds it: `opened` is false if it does not start. `copies` are the phone's files. */
async function damagedDiary(file, { copies = [], log } = {}) {
  const sql = await openMemorySqlite(Buffer.from(file));
  const files = fakeBackupFiles({ diary: () => file, log });
  for (const [name, bytes] of copies) files.own.set(name, bytes);
  const db = await openDiaryDatabase(sql).catch(() => null);
  const clock = { nowMs: () => NOW_MS + 2 * DAY_MS, timeZone: () => 'UTC' };
  return { sql, db: db ?? queuedDatabase(sql), opened: db !== null, clock, files, unknownInsulin: 'Unknown' };
}

async function repaired(damaged, source) {
  const saved = await repairDiary(damaged, source);
  expect(damaged.files.diary).toBeNull();
  const next = await openTestDiary();
  await finishRestore(next.db, damaged.files);
  return { saved, next, contents: await contentsOf(next) };
}

async function salvagedCsv(damaged) {
  let text = '';
  const saved = await salvageToCsv(damaged, {
    create: async () => ({ append: async (more) => (text += more) }),
  });
  return { ...saved, text };
}

/** How many entries lie on the page, by its own header. */
function entriesOn(file, page, ids) {
  const bytes = Buffer.from(file).subarray((page - 1) * PAGE_BYTES, page * PAGE_BYTES);
  const holdsEntries = bytes[0] === 13 && bytes.includes('manual') && bytes.includes(ids);
  return holdsEntries ? bytes.readUInt16BE(3) : 0;
}

test('whichever page is zeroed, it is noticed, no copy is replaced, and only that page’s entries are lost', async () => {
  const count = process.env.EXHAUSTIVE ? 500 : 150;
  const diary = await openUsedDiary(count);
  const withCopy = fakeBackupFiles();
  await keepDailyCopy(diary, withCopy);
  const [file, whole] = [diary.sql.bytes(), await contentsOf(diary)];
  const [{ free }] = await diary.sql.all('SELECT freelist_count AS free FROM pragma_freelist_count');
  const unnoticed = [];
  let lostInAll = 0;

  for (let page = 1; page <= file.length / PAGE_BYTES; page++) {
    const [broken, lost] = [zeroed(file, page), page === 1 ? 0 : entriesOn(file, page, 'id-')];
    lostInAll += lost;
    const damaged = await damagedDiary(broken, { copies: withCopy.own });
    if ((await checkSmallDiary(damaged.db).catch(failureCause)) !== 'damaged') {
      unnoticed.push(page);
      continue;
    }
    // The short run repairs the header, the settings, the targets, each page of entries and every fifth of the others.
    if (!process.env.EXHAUSTIVE && page > 3 && page % 5 !== 1 && lost === 0) continue;
    await expect(keepDailyCopy(damaged, damaged.files)).rejects.toThrow();
    expect(damaged.files.own).toEqual(withCopy.own);

    const exported = await salvagedCsv(damaged);
    expect(exported.entries, `page ${page}`).toBe(count - lost);
    expect([lost, ...(lost ? [] : [null])], `page ${page}`).toContain(exported.lost);

    const { contents } = await repaired(damaged, 'latestCopy');
    const byId = (rows) => rows.toSorted((one, other) => one.id.localeCompare(other.id));
    const sorted = ({ entries, medications, ...rest }) => ({
      ...rest,
      entries: byId(entries),
      medications: byId(medications),
    });
    expect(sorted(contents), `page ${page}`).toEqual(sorted(whole));
    expect(damaged.files.own.get(`damaged-${damaged.clock.nowMs()}`).equals(broken)).toBe(true);
  }
  expect(lostInAll).toBe(count);
  expect(unnoticed.length, 'only pages that hold nothing').toBeLessThanOrEqual(free);
});

test.each([
  ['a bad header', (file) => Buffer.from(file).fill(7, 0, 2000), null],
  ['a missing last page', (file) => file.slice(0, -PAGE_BYTES), 0],
  ['half a last page', (file) => file.slice(0, -PAGE_BYTES / 2), 0],
])('a file with %s gives every entry', async (_, spoil, lost) => {
  const diary = await openUsedDiary(20);
  const damaged = await damagedDiary(spoil(diary.sql.bytes()));
  expect(await salvagedCsv(damaged)).toMatchObject({
    entries: 20,
    notes: 1,
    lost,
    text: await exportText(diary),
  });
  expect(await damaged.files.list()).toEqual([]);
  expect((await repaired(damaged, 'readable')).contents.entries).toEqual((await contentsOf(diary)).entries);
});

test('a damaged file of format 1 is saved and migrated', async () => {
  const file = gunzipSync(readFileSync('tests/fixtures/diary-v1.db.gz'));
  const { contents } = await repaired(await damagedDiary(Buffer.from(file).fill(0, 0, 100)), 'readable');
  const { medications, ...rest } = await contentsOf(await openTestDiary({ file }));
  // With no header the rows go into today's tables, so no migration dates an insulin's last edit.
  expect(contents).toEqual({ ...rest, medications: medications.map((one) => ({ ...one, edited_at: 0 })) });
});

test('saves that are only in the write-ahead log are read, as far as they were committed', async () => {
  const diary = await openUsedDiary(20);
  const frames = [];
  const versions = [Buffer.from(diary.sql.bytes())];
  for (const [note, salt, isCommitted] of [
    ['kept', 5, 1],
    ['torn', 5, 0],
    ['stale', 4, 1],
  ]) {
    await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 100, note })]);
    const file = Buffer.from(diary.sql.bytes());
    for (let page = 2; page <= file.length / PAGE_BYTES; page++) {
      const header = Buffer.alloc(24).fill(salt, 8, 16);
      header.writeUInt32BE(page);
      header.writeUInt32BE(page === file.length / PAGE_BYTES ? isCommitted * page : 0, 4);
      frames.push(header, file.subarray((page - 1) * PAGE_BYTES, page * PAGE_BYTES));
    }
  }
  const log = Buffer.concat([Buffer.alloc(32).fill(5, 16, 24), ...frames]);
  const { text } = await salvagedCsv(await damagedDiary(zeroed(versions[0], 1), { log }));
  expect(text.match(/kept|torn|stale/g)).toEqual(['kept']);
});

test('doses outlive the loss of their insulins, under names that say so', async () => {
  const diary = await openUsedDiary(20);
  const [{ page }] = await diary.sql.all(
    "SELECT rootpage AS page FROM sqlite_schema WHERE name = 'medications'",
  );
  const { saved, contents } = await repaired(await damagedDiary(zeroed(diary.sql.bytes(), page)), 'readable');
  expect(saved).toMatchObject({ entries: 20, lost: 0, unknownInsulins: 2 });
  expect(contents.medications.map(({ name }) => name)).toEqual(['Unknown 1', 'Unknown 2']);
  expect(contents.reminders).toMatchObject([{ type: 'basal' }]);
});

test('half an import is not saved', async () => {
  const diary = await openUsedDiary(20);
  await importText(diary, csvOf('2024-01-31T08:30:00+01:00,101,,,,,,'));
  await diary.sql.exec('UPDATE imports SET is_whole = 0');
  expect((await repaired(await damagedDiary(zeroed(diary.sql.bytes(), 1)), 'readable')).saved.entries).toBe(
    20,
  );
});

test('starting again keeps the file and the last copy, and the file can be saved from later', async () => {
  const diary = await openUsedDiary(20);
  const withCopy = fakeBackupFiles();
  await keepDailyCopy(diary, withCopy);
  const damaged = await damagedDiary(zeroed(diary.sql.bytes(), 1), { copies: withCopy.own });
  const { next, contents } = await repaired(damaged, 'nothing');
  expect(contents.entries).toEqual([]);

  await addEntries(next, [valuesAt(NOW, { glucoseMgdl: 100 })]);
  for (const day of [3, 4, 5]) {
    next.clock.now = NOW_MS + day * DAY_MS;
    await keepDailyCopy(next, damaged.files);
  }
  expect(await damaged.files.list()).toContain(`kept-${NOW_MS}`);
  const file = await backupFromDamagedCopy(
    damaged,
    { kind: 'damaged', atMs: damaged.clock.nowMs() },
    () => {},
  );
  expect(await checkBackup(damaged.files, file)).toMatchObject({ entries: 20, notes: 1 });
});

test('a repair that runs out of space leaves the diary where it is', async () => {
  const damaged = await damagedDiary(zeroed((await openUsedDiary(20)).sql.bytes(), 1));
  damaged.files.space = 100;
  expect(await repairDiary(damaged, 'readable').catch(failureCause)).toBe('storageFull');
  expect(damaged.files.diary).not.toBeNull();
});

test('a damaged draft table is made anew, and then the diary is sound', async () => {
  const diary = await openUsedDiary(20);
  const [{ page }] = await diary.sql.all(
    "SELECT rootpage AS page FROM sqlite_schema WHERE name = 'editor_draft'",
  );
  const { db } = await damagedDiary(zeroed(diary.sql.bytes(), page));
  expect(await db.read(readDraft).catch(failureCause)).toBe('damaged');
  await db.write([], renewDraftTable);
  await db.write([], (sql) => writeDraft(sql, null));
  expect(await db.read(readDraft)).toBeNull();
  await checkSmallDiary(db);
});
