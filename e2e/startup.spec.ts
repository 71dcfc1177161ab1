import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { PAGE_BYTES } from '@/lib/domain/backup/sqliteFile';
import { fillDiary } from '@/tests/support/generatedDiary';
import { downloaded, ownFiles, withOldEntriesZeroed, withRootZeroed } from './support/backup';
import { button, diaryBytes, field, installDiary, openApp, tab } from './support/app';
import { readDiaryFile, replaceDiaryFile } from './support/diaryFile';
import { saveAndClose, storedEntries } from './support/editor';
import { expect, test } from './support/test';

const diaryOf = (count) =>
  diaryBytes({ now: new Date().toISOString(), fill: (diary) => fillDiary(diary, { count }) });
const badHeader = (file) => Buffer.from(file).fill(7, 0, 2000);
const rowCount = ({ bytes }) => bytes.toString().split('\r\n').length - 2;
const kinds = async (page) => (await ownFiles(page)).map((name) => name.split('-')[0]);

async function startOn(page, file) {
  await installDiary(page, file);
  await page.goto('/');
}

test('a file from a newer version is left untouched, with nothing offered that would replace it', async ({
  page,
}) => {
  const file = await diaryBytes({ fill: ({ sql }) => sql.exec('PRAGMA user_version = 99') });
  await startOn(page, file);
  await expect(page.getByRole('alert')).toContainText('newer version');
  await expect(page.getByRole('button')).toHaveText(['Try again']);
  expect(Buffer.compare(await readDiaryFile(page), file)).toBe(0);
});

for (const [fault, spoil] of Object.entries({
  'a bad header': badHeader,
  'a missing last page': (file) => file.slice(0, -PAGE_BYTES),
})) {
  test(`a file with ${fault} is untouched until what can be read is saved, and is then kept`, async ({
    page,
  }) => {
    const file = spoil(await diaryOf(4000));
    await startOn(page, file);
    await expect(page.getByRole('alert')).toContainText('file is damaged');
    await Promise.all([page.waitForEvent('load'), button(page, 'Try again').click()]);
    await expect(button(page, 'Restore the latest copy')).toBeDisabled();
    const rows = rowCount(await downloaded(page, 'Export CSV'));
    expect(rows).toBeGreaterThan(3800);
    expect(Buffer.compare(await readDiaryFile(page), file)).toBe(0);

    await page.goto('/');
    await button(page, 'Save what can be read').click();
    await expect(page.getByRole('dialog')).toContainText(`It holds ${rows.toLocaleString('en')} entries`);
    await button(page, 'Continue').click();
    await expect(page.getByTestId('entry').first()).toBeVisible();
    expect(await kinds(page)).toContain('damaged');
    expect(await storedEntries(page)).toHaveLength(rows);
  });
}

test('one old page zeroed is said, export counts what it lost, and the latest copy brings that back', async ({
  page,
}) => {
  const whole = await diaryOf(4000);
  const { file, lost } = withOldEntriesZeroed(whole);
  await startOn(page, whole);
  await expect.poll(() => kinds(page)).toEqual(['daily']);
  await replaceDiaryFile(page, file);
  await page.goto('/');
  await expect(page.getByTestId('backup-card')).toContainText('Part of your diary’s file is damaged');
  await button(page, 'Add entry').tap();
  await field(page, 'Glucose').fill('123');
  await saveAndClose(page);

  await tab(page, 'Profile').click();
  expect(rowCount(await downloaded(page, 'Export CSV'))).toBe(4001 - lost);
  await expect(page.getByTestId('csv-report')).toContainText(`${lost} entries could not be read`);

  await button(page, 'Repair the diary').click();
  await button(page, 'Restore the latest copy').click();
  await expect(page.getByRole('dialog')).toContainText('It holds 4,001 entries. No entry is missing.');
  await button(page, 'Continue').click();
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toContainText('123');
  await expect(page.getByText('file is damaged')).toHaveCount(0);
});

test('starting again asks, keeps the file, and can still be saved from', async ({ page }) => {
  await startOn(page, badHeader(await diaryOf(50)));
  await button(page, 'Start again').click();
  await button(page, 'Start empty').click();
  await button(page, 'I understand').click();
  await button(page, 'Copies on this phone').click();
  await page.getByRole('button', { name: /^Today/ }).click();
  await button(page, 'Save what can be read').click();
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored: 50 added')).toBeVisible();
});

test('with the draft’s page zeroed the app starts, and saves', async ({ page }) => {
  await startOn(page, await withRootZeroed(await diaryOf(50), 'editor_draft'));
  await button(page, 'Add entry').tap();
  await field(page, 'Glucose').fill('123');
  await saveAndClose(page);
  await expect.poll(() => kinds(page)).toEqual(['daily']);
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await storedEntries(page)).toHaveLength(51);
});

test('a diary of format 1 is copied before it is migrated', async ({ page }) => {
  await startOn(page, gunzipSync(readFileSync('tests/fixtures/diary-v1.db.gz')));
  await page.getByTestId('hero').waitFor({ state: 'attached' });
  expect(await kinds(page)).toContain('kept');
});

test('a first start that was cut short while SQLite made its files does not stop the next', async ({
  page,
}) => {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '<p></p>' }));
  await page.goto('/blank');
  await page.evaluate(async () => {
    const pool = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('the-only-one', { create: true });
  });
  await page.goto('/');
  await button(page, 'I understand').click();
  await expect(button(page, 'Start diary')).toBeVisible();
});

test('a reload at any moment of the very first start is followed by a start', async ({ browser }) => {
  for (let afterMs = 0; afterMs < 400; afterMs += process.env.EXHAUSTIVE ? 20 : 80) {
    const context = await browser.newContext();
    const page = await context.newPage();
    await Promise.all([page.waitForEvent('worker'), page.goto('/', { waitUntil: 'commit' })]);
    await page.waitForTimeout(afterMs);
    await page.reload();
    await expect(button(page, 'I understand'), `reloaded after ${afterMs} ms`).toBeVisible();
    await context.close();
  }
});

test('a second tab says why it waits, and opens when the first closes', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(tab(second, 'Diary')).toBeVisible();
});
