import { setTimeout as pause } from 'node:timers/promises';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { CSV_HEADER } from '@/tests/support/csv';
import { fillDiary } from '@/tests/support/generatedDiary';
import { seededRandom } from '@/tests/support/random';
import { button, diaryBytes, field, installDiary, tab } from './support/app';
import { readDiaryFile } from './support/diaryFile';
import { saveAndClose } from './support/editor';
import { launchOnDisk } from './support/phoneProfile';
import { expect, test } from './support/test';

const KILLS = Number(process.env.KILLS ?? 9);
const ENTRIES_BEFORE = 300;
/** Enough to overflow SQLite's cache, so that the file itself is half written. */
const IMPORTED_ROWS = 30_000;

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
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import CSV').tap()]);
    const rows = Array.from(
      { length: IMPORTED_ROWS },
      (_, row) => `${new Date(1.5e12 + row * 3e5).toISOString()},${80 + (row % 200)},,,,,,`,
    );
    const file = {
      name: 'sensor.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from([CSV_HEADER, ...rows].join('\n')),
    };
    const confirmation = page.getByTestId('csv-report').waitFor();
    return { start: () => chooser.setFiles(file), confirmation, adds: IMPORTED_ROWS, lastsMs: 1200 };
  },
};

async function browserProcessId(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  return (await session.send('SystemInfo.getProcessInfo')).processInfo.find(({ type }) => type === 'browser')
    .id;
}

for (let kill = 0; kill < KILLS; kill++) {
  const [name, ready] = Object.entries(STEPS)[kill % 3];

  test(`kill ${kill + 1}, during a ${name}, leaves it whole or not begun`, async () => {
    const profile = test.info().outputPath('profile');
    let page = await launchOnDisk(profile);
    const fill = (diary) => fillDiary(diary, { count: ENTRIES_BEFORE });
    await installDiary(page, await diaryBytes({ now: new Date().toISOString(), fill }));
    await page.goto('/');
    await typeEntry(page, 'confirmed');
    await saveAndClose(page);

    const processId = await browserProcessId(page);
    const { start, confirmation, adds, lastsMs } = await ready(page);
    let isConfirmed = false;
    confirmation.then(() => (isConfirmed = true)).catch(() => {});
    await start();
    await pause(seededRandom(kill + 1)() ** 2 * lastsMs);
    const allowed = isConfirmed ? [adds] : [0, adds];
    const closed = page.context().waitForEvent('close');
    // The whole process group, with no chance to flush anything.
    process.kill(-processId, 'SIGKILL');
    await closed;

    page = await launchOnDisk(profile);
    await page.goto('/');
    await page.getByTestId('hero').waitFor({ state: 'attached' });
    const sql = await openMemorySqlite(await readDiaryFile(page));
    await page.context().close();
    const [found] = await sql.all(
      `SELECT count(*) - ${ENTRIES_BEFORE + 1} AS added, sum(note = 'confirmed') AS confirmed,
         sum(note = 'under way') + (SELECT count(*) FROM editor_draft) AS copies,
         (SELECT group_concat(integrity_check) FROM pragma_integrity_check) AS integrity
       FROM entries WHERE deleted_at IS NULL`,
    );
    test.info().annotations.push({ type: 'outcome', description: found.added === 0 ? 'not begun' : 'whole' });
    expect(found).toMatchObject({ confirmed: 1, integrity: 'ok' });
    expect(allowed).toContain(found.added);
    // A draft left beside its own saved entry would invite a second dose.
    expect(found.copies).toBeLessThanOrEqual(1);
  });
}
