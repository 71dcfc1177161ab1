import { execFileSync } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { checkBackup } from '@/lib/actions/backup/backupFile';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { backupOf, openFormat1Diary } from '@/tests/support/backup';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { CSV_HEADER, importText } from '@/tests/support/csv';
import { addEntries, openTestDiary, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { seededRandom } from '@/tests/support/random';
import { ownFileBytes, ownFiles, pickerOf, restoreFile } from './support/backup';
import { button, diaryBytes, field, installDiary, tab } from './support/app';
import { readDiaryFile } from './support/diaryFile';
import { saveAndClose } from './support/editor';
import { launchOnDisk } from './support/phoneProfile';
import { expect, test } from './support/test';

const KILLS = Number(process.env.KILLS ?? 7);
/** Enough for many transactions, and to overflow SQLite's cache so that the file itself is half written. */
const MANY = 30_000;
const SENSOR_CSV = [
  CSV_HEADER,
  ...Array.from(
    { length: MANY },
    (_, row) => `${new Date(1.5e12 + row * 3e5).toISOString()},${80 + (row % 200)},,,,,,`,
  ),
].join('\n');

async function typeEntry(page, note) {
  await button(page, 'Add entry').tap();
  await field(page, 'Carbs').fill('12');
  await field(page, 'Note').fill(note);
}

/** Each readies its step, and gives what starts it, what confirms it and how many entries it adds. */
const STEPS = {
  async save(page) {
    await typeEntry(page, 'under way');
    const confirmation = field(page, 'Glucose').waitFor({ state: 'hidden' });
    return { start: () => button(page, 'Save').dispatchEvent('click'), confirmation, adds: 1, lastsMs: 80 };
  },
  async delete(page) {
    await page.getByTestId('hero').tap();
    await button(page, 'Delete').waitFor();
    const confirmation = button(page, 'Undo').waitFor();
    return {
      start: () => button(page, 'Delete').dispatchEvent('click'),
      confirmation,
      adds: -1,
      lastsMs: 80,
    };
  },
  async import(page) {
    await tab(page, 'Profile').tap();
    const picker = await pickerOf(page, 'Import CSV');
    const confirmation = page.getByTestId('csv-report').waitFor();
    const file = { name: 'sensor.csv', mimeType: 'text/csv', buffer: Buffer.from(SENSOR_CSV) };
    return { start: () => picker.setFiles(file), confirmation, adds: MANY, lastsMs: 1200 };
  },
  async 'import undo'(page) {
    const importing = await STEPS.import(page);
    await importing.start();
    await importing.confirmation;
    const confirmation = page.getByText('Import undone').waitFor();
    await button(page, 'Undo import').waitFor();
    const start = () => button(page, 'Undo import').dispatchEvent('click');
    return { start, confirmation, had: MANY, adds: -MANY, lastsMs: 800 };
  },
  async backup(page) {
    await tab(page, 'Profile').tap();
    const confirmation = page.getByText('entries backed up').waitFor();
    const start = () => button(page, 'Back up now').dispatchEvent('click');
    return { start, confirmation, adds: 0, lastsMs: 500 };
  },
  async restore(page) {
    const old = await openTestDiary();
    await importText(old, SENSOR_CSV);
    await tab(page, 'Profile').tap();
    await restoreFile(page, await backupOf(old));
    await button(page, 'Restore').waitFor();
    const confirmation = page.getByText('Backup restored').waitFor();
    return {
      start: () => button(page, 'Restore').dispatchEvent('click'),
      confirmation,
      adds: MANY,
      lastsMs: 1500,
    };
  },
  async migration(page) {
    const confirmation = page.getByTestId('hero').waitFor();
    const start = () => Promise.all([page.waitForEvent('worker'), page.goto('/', { waitUntil: 'commit' })]);
    return { start, confirmation, adds: 0, lastsMs: 2000 };
  },
};

/** Leaves the page on a diary whose newest entry the user has seen saved. Resolves to how many it has. */
async function prepare(page, step) {
  const now = new Date().toISOString();
  const count = step === 'backup' || step === 'migration' ? MANY : 300;
  const fill = (diary) => fillDiary(diary, { count, sensor: count === MANY });
  if (step === 'migration') {
    const confirmed = (diary) =>
      addEntries(diary, [valuesAt(Date.parse(now), { carbsGrams: 12, note: 'confirmed' })]);
    const old = await openFormat1Diary(now);
    await fill(old).then(() => confirmed(old));
    await installDiary(page, old.sql.bytes());
  } else {
    await installDiary(page, await diaryBytes({ now, fill }));
    await page.goto('/');
    await typeEntry(page, 'confirmed');
    await saveAndClose(page);
  }
  return count + 1;
}

/** Playwright starts each browser in a group of its own, which a launcher script may lead. */
async function browserProcessGroup(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  return Number(execFileSync('ps', ['-o', 'pgid=', '-p', String(id)]));
}

for (let kill = 0; kill < KILLS; kill++) {
  const [name, ready] = Object.entries(STEPS)[kill % Object.keys(STEPS).length];

  test(`kill ${kill + 1}, during one ${name}, leaves it whole or not begun`, async () => {
    const profile = test.info().outputPath('profile');
    let page = await launchOnDisk(profile);
    const before = await prepare(page, name);

    const group = await browserProcessGroup(page);
    const { start, confirmation, had = 0, adds, lastsMs } = await ready(page);
    let isConfirmed = false;
    confirmation.then(() => (isConfirmed = true)).catch(() => {});
    await start();
    await pause(seededRandom(kill + 1)() ** 2 * lastsMs);
    const allowed = isConfirmed ? [adds] : [0, adds];
    const closed = page.context().waitForEvent('close');
    // The whole process group, with no chance to flush anything.
    process.kill(-group, 'SIGKILL');
    await closed;

    page = await launchOnDisk(profile);
    await page.goto('/');
    await page.getByTestId('hero').waitFor({ state: 'attached' });
    // A restore is finished, and whatever else was half written is gone.
    const leftovers = async () => (await ownFiles(page)).filter((file) => !/^(daily|kept)-\d+$/.test(file));
    await expect.poll(leftovers, { timeout: 60_000 }).toEqual([]);
    for (const copy of (await ownFiles(page)).filter((file) => /^(daily|kept)-\d+$/.test(file))) {
      const { entries } = await checkBackup(fakeBackupFiles(), bytesAsFile(await ownFileBytes(page, copy)));
      expect([before - 1, before, before + had, before + had + adds]).toContain(entries);
    }
    const sql = await openMemorySqlite(await readDiaryFile(page));
    await page.context().close();
    const [found] = await sql.all(
      `SELECT count(*) - ${before + had} AS added, sum(note = 'confirmed') AS confirmed,
         sum(note = 'under way') + (SELECT count(*) FROM editor_draft) AS copies,
         (SELECT group_concat(integrity_check) FROM pragma_integrity_check) AS integrity,
         (SELECT user_version FROM pragma_user_version) AS format
       FROM entries WHERE deleted_at IS NULL`,
    );
    test.info().annotations.push({
      type: 'outcome',
      description: `${name}: ${isConfirmed ? 'confirmed' : 'cut short'}, ${found.added} added`,
    });
    expect(found).toMatchObject({ confirmed: 1, integrity: 'ok', format: MIGRATIONS.length });
    expect(allowed).toContain(found.added);
    // A draft left beside its own saved entry would invite a second dose.
    expect(found.copies).toBeLessThanOrEqual(1);
  });
}
