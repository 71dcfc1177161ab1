import { DAY_MS } from '@/lib/domain/time';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { backupOf, contentsOf, fillEverything, openUsedDiary } from '@/tests/support/backup';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { downloaded, ownFiles, restoreFile } from './support/backup';
import { button, diaryBytes, field, installDiary, openApp, tab } from './support/app';
import { readDiaryFile } from './support/diaryFile';
import { saveAndClose, storedEntries } from './support/editor';
import { expect, test } from './support/test';

const stored = async (page) => contentsOf({ sql: await openMemorySqlite(await readDiaryFile(page)) });

test('a diary moves whole to a new phone, from its set-up page', async ({ page, browser }) => {
  await openApp(page, { path: '/profile', fill: fillEverything });
  await expect(page.getByText('It is not encrypted')).toBeVisible();
  await expect(page.getByText('No backup yet')).toBeVisible();
  const { name, bytes } = await downloaded(page, 'Back up now');
  expect(name).toMatch(/^glucose-diary-2027-01-06-12\d{4}\.diarybackup$/);
  await expect(page.getByText(/^Last backup: Today, 12:\d\d$/)).toBeVisible();

  const phone = await (await browser.newContext()).newPage();
  await phone.goto('/');
  await button(phone, 'I understand').click();
  await restoreFile(phone, bytes);
  await expect(phone.getByText('Backup restored: 301 added')).toBeVisible();
  await expect(phone.getByTestId('hero')).toContainText('mmol/L');
  expect(await stored(phone)).toEqual(await stored(page));
});

test('the empty Diary restores without a question, and names what is wrong with a file', async ({ page }) => {
  const backup = await backupOf(await openUsedDiary(20));
  await openApp(page);
  await restoreFile(page, Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('not a Glucose Diary backup');
  await restoreFile(page, Buffer.from(backup.toString().replace(/\d+/, '99')));
  await expect(page.getByRole('alert')).toContainText('newer version');
  await restoreFile(page, backup);
  await expect(page.getByText('Backup restored: 21 added')).toBeVisible();
  await expect(page.getByTestId('entry').first()).toBeVisible();
});

test('a diary with entries is asked first, and keeps them', async ({ page }) => {
  const backup = await backupOf(await openUsedDiary(20));
  const fill = (diary) => addEntries({ ...diary, newId: () => 'own' }, [valuesAt(NOW, { glucoseMgdl: 77 })]);
  await openApp(page, { path: '/profile', fill });
  await restoreFile(page, backup);
  await expect(page.getByRole('dialog')).toContainText(
    /20 entries \(Today, 12:29\).*entries that you deleted since come back/s,
  );
  await button(page, 'Cancel').click();
  await restoreFile(page, backup);
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored: 21 added')).toBeVisible();
  await restoreFile(page, backup);
  await button(page, 'Restore').click();
  await expect(page.getByText('already had every entry')).toBeVisible();
  expect(await storedEntries(page)).toHaveLength(21);
});

test('a Save goes through while a long restore runs', async ({ page }) => {
  const count = process.env.EXHAUSTIVE ? 300_000 : 100_000;
  const old = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(old, { count, sensor: true });
  await openApp(page, { path: '/profile' });
  await restoreFile(page, await backupOf(old));
  await page.locator('[role=progressbar][aria-valuenow^="2"]').first().waitFor();
  await tab(page, 'Diary').tap();
  await button(page, 'Add entry').tap();
  await field(page, 'Glucose').fill('123');
  await saveAndClose(page);
  expect(await ownFiles(page), 'the restore is still under way').toContain('restoring');
  await expect(page.getByText(`Backup restored: ${count / 1000},000 added`)).toBeVisible({ timeout: 90_000 });
});

test('after a week the Diary asks for a backup, below the hero, until Later or a backup', async ({
  page,
}) => {
  const card = page.getByTestId('backup-card');
  async function openOn(day) {
    await page.clock.setSystemTime(Date.parse(NOW) + day * DAY_MS);
    await page.reload();
    await page.getByTestId('entry').first().waitFor();
  }
  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 412 }) });
  await openOn(6);
  await expect(card).toBeHidden();
  await openOn(8);
  await expect(card).toContainText('412 entries are only on this phone');
  const hero = await page.getByTestId('hero').boundingBox();
  expect((await card.boundingBox()).y).toBeGreaterThan(hero.y + hero.height);
  expect((await card.boundingBox()).height).toBeLessThan(50);
  await card.getByRole('button').tap();
  await button(page, 'Later').tap();
  await expect(card).toBeHidden();
  await openOn(16);
  await card.getByRole('button').tap();
  await downloaded(page, 'Back up now');
  await expect(card).toBeHidden();
});

test('a copy is made by itself, and brings back a deleted entry', async ({ page }) => {
  await openApp(page, { fill: (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 123 })]) });
  await expect.poll(() => ownFiles(page)).toEqual([expect.stringMatching(/^daily-/)]);
  await installDiary(page, await diaryBytes());
  await page.goto('/profile');
  await button(page, 'Copies on this phone').click();
  await page.getByRole('button', { name: /^Today, 12:/ }).click();
  await button(page, 'Restore').click();
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toContainText('123');
});
