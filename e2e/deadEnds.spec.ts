import { readFile } from 'node:fs/promises';
import { keepDraft } from '@/lib/actions/saveEntries';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { typedDraft } from '@/tests/support/editor';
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

/** A stored draft of a shape that the app never writes. */
const withDraft = (damage) => async (diary) => {
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 123 })]);
  await keepDraft(diary, {
    draft: { ...typedDraft({ glucose: '142' }), ...damage },
    changedAtMs: Date.parse(NOW),
  });
};

test('leaving an editor that has crashed asks before its draft is dropped', async ({ page }) => {
  await openApp(page, { fill: withDraft({ note: null }) });
  await button(page, 'Go to Diary').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Go to Diary').click();
  await button(page, 'Discard').click();
  await expect(page.getByTestId('hero')).toBeVisible();
});

test('a crash outside every screen still leaves a way to export', async ({ page }) => {
  await openApp(page, { fill: withDraft({ medicationIds: null }) });
  await button(page, 'Try again').click();
  await expect(button(page, 'Go to Diary')).toBeHidden();
  expect(await exported(page)).toContain(',123,');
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
