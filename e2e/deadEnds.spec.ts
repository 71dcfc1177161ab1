import { readFile } from 'node:fs/promises';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, openApp } from './support/app';
import { expect, test } from './support/test';

async function exported(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
  return readFile(await download.path(), 'utf8');
}

// The Targets page throws on a set that it does not know.
async function breakTargets(diary) {
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 123 })]);
  await diary.sql.exec("PRAGMA ignore_check_constraints = ON; UPDATE settings SET target_set = 'unknown'");
}

test('a screen that crashes leaves a way to export and a way out', async ({ page }) => {
  await openApp(page, { path: '/profile', fill: breakTargets });
  await button(page, 'Targets').click();
  await expect(page.getByRole('alert')).toContainText('What you saved is still in your diary');

  expect(await exported(page)).toContain(',123,');

  await button(page, 'Try again').click();
  await button(page, 'Go to Diary').click();
  await expect(page.getByTestId('hero')).toContainText('123');
});

test('an unknown address leads to the Diary', async ({ page }) => {
  await openApp(page, { path: '/no/such/page' });
  await button(page, 'Go to Diary').click();
  await expect(page.getByTestId('hero')).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('before onboarding, an unknown address leads to the disclaimer', async ({ page }) => {
  await page.goto('/no/such/page');
  await button(page, 'Go to Diary').click();
  await expect(button(page, 'I understand')).toBeVisible();
});
