import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp } from './support/app';
import { medication, pressKeys, saveAndClose, storedEntries } from './support/editor';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';

const FOLDED = { width: 390, height: 844 };
const UNFOLDED = { width: 840, height: 800 };

async function startEntry(page, options) {
  await openApp(page, options);
  await button(page, 'Add entry').tap();
  await pressKeys(page, '142');
}

/** Waits until the draft is on disk, as it is a moment after each key. */
async function killAndReopen(page, later) {
  await page.clock.runFor(1000);
  await page.waitForTimeout(1000);
  await page.goto('about:blank');
  if (later) await page.clock.fastForward(later);
  await page.goto('/');
}

test('three taps on Save during a slow write make one entry', async ({ page }) => {
  const storage = await controlStorage(page);
  await startEntry(page);
  await storage.delay(/INSERT INTO entries/, 500);
  await button(page, 'Save').evaluate(async (save) => {
    for (let tap = 0; tap < 3; tap++) await new Promise((done) => setTimeout(done, 50, save.click()));
  });
  await expect(page.getByTestId('hero')).toContainText('142');
  expect(await storedEntries(page)).toHaveLength(1);
});

test('the editor closes on the new reading, however slowly it is read back', async ({ page }) => {
  const storage = await controlStorage(page);
  await startEntry(page, {
    fill: (diary) => addEntries(diary, [valuesAt(Date.parse(NOW) - 60_000, { glucoseMgdl: 55 })]),
  });
  await storage.delay(/SELECT/, 700);
  await saveAndClose(page);
  expect(await page.getByTestId('hero').textContent()).toContain('142');
});

test('a failed write says why and keeps the form, and then saves once', async ({ page }) => {
  const storage = await controlStorage(page);
  await startEntry(page);
  await storage.fail(/INSERT INTO entries/);
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(field(page, 'Glucose')).toHaveValue('142');
  await storage.mend();
  await saveAndClose(page);
  expect(await storedEntries(page)).toHaveLength(1);
});

test('closing asks only when something would be lost', async ({ page }) => {
  await startEntry(page);
  await button(page, 'Close').tap();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Glucose')).toHaveValue('142');
  await button(page, 'Close').tap();
  await button(page, 'Discard').tap();
  await button(page, 'Add entry').tap();
  await expect(field(page, 'Glucose')).toHaveValue('');
  await saveAndClose(page, 'Close');
  await killAndReopen(page);
  await expect(button(page, 'Add entry')).toBeVisible();
});

test('going back in the browser asks before losing a draft, and closes a blank editor', async ({ page }) => {
  await startEntry(page);
  await page.goBack();
  await button(page, 'Keep editing').tap();
  await expect(field(page, 'Glucose')).toHaveValue('142');

  await field(page, 'Glucose').fill('');
  await expect(page).toHaveURL(/entry/);
  await page.goBack();
  await expect(button(page, 'Add entry')).toBeVisible();
  await button(page, 'Add entry').tap();
  await expect(field(page, 'Glucose')).toBeFocused();
});

test('a draft survives the app being killed, and is gone once saved', async ({ page }) => {
  await startEntry(page);
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '6');
  await killAndReopen(page);
  await expect(field(page, 'Insulin')).toHaveValue('6');
  await saveAndClose(page);
  await killAndReopen(page);
  await expect(button(page, 'Add entry')).toBeVisible();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 142, insulinUnits: 6 }]);
});

test('an old draft is continued at its own time only after a question', async ({ page }) => {
  await startEntry(page);
  await killAndReopen(page, '20:00:00');
  await expect(page.getByRole('dialog')).toContainText(/Yesterday, 12:[23]\d/);
  await page.getByRole('button', { name: /^Continue it at/ }).tap();
  await saveAndClose(page);
  const [{ atMs }] = await storedEntries(page);
  expect(atMs - Date.parse(NOW)).toBeLessThan(5 * 60_000);
});

test('a draft left open too long can make way for a new entry', async ({ page }) => {
  await startEntry(page);
  await page.clock.fastForward('17:00');
  await button(page, 'Start a new entry').tap();
  await expect(field(page, 'Glucose')).toHaveValue('');
  await expect(page.getByRole('button', { name: /^When: Now/ })).toBeVisible();
});

test('folding and unfolding keep the draft and the entry that is open', async ({ page }) => {
  await startEntry(page, { fill: (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 88 })]) });
  await page.setViewportSize(UNFOLDED);
  await expect(button(page, 'Add entry')).toBeVisible();
  await expect(field(page, 'Glucose')).toHaveValue('142');

  await page.getByTestId('hero').tap();
  await button(page, 'Discard').tap();
  await expect(field(page, 'Glucose')).toHaveValue('88');
  await page.setViewportSize(FOLDED);
  await expect(button(page, 'Add entry')).toBeHidden();
  await pressKeys(page, '90');
  await page.setViewportSize(UNFOLDED);
  await expect(button(page, 'Add entry')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByTestId('hero')).toContainText('90');
  await expect(field(page, 'Glucose')).toHaveValue('');
  await page.setViewportSize(FOLDED);
  await expect(field(page, 'Glucose')).toBeHidden();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 90 }]);
});

test('the editor deletes its entry, with Undo', async ({ page }) => {
  await openApp(page, { fill: (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 88 })]) });
  await page.getByTestId('hero').tap();
  await saveAndClose(page, 'Delete');
  await expect(page.getByTestId('hero')).toContainText('No readings yet');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('hero')).toContainText('88');
});
