import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp } from './support/app';
import { storedRows } from './support/diaryFile';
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

const STORED_DRAFT = `SELECT draft ->> '$.glucose.text' AS glucose, draft ->> '$.insulin.text' AS insulin,
  draft ->> 'activeField' AS field, length(draft ->> 'note') AS noteLength FROM editor_draft`;

/** Waits until the stored draft matches, or is gone if `draft` is null. */
async function killAndReopen(page, draft, later) {
  await expect.poll(() => storedRows(page, STORED_DRAFT)).toMatchObject(draft ? [draft] : []);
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
  await killAndReopen(page, null);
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
  await pressKeys(page, '1');
  await killAndReopen(page, { insulin: '1' });
  await pressKeys(page, '6');
  await expect(field(page, 'Insulin')).toHaveValue('16');
  await saveAndClose(page);
  await killAndReopen(page, null);
  await expect(button(page, 'Add entry')).toBeVisible();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 142, insulinUnits: 16 }]);
});

test('a move to the next field is stored, and so is a long note while it is being typed', async ({
  page,
}) => {
  await startEntry(page);
  await expect.poll(() => storedRows(page, STORED_DRAFT)).toMatchObject([{ glucose: '142' }]);
  await button(page, 'Next').tap();
  await killAndReopen(page, { field: 'carbs' });
  await pressKeys(page, '8');
  await expect(field(page, 'Carbs')).toHaveValue('8');

  // With the clock paused, the gaps between keys are exact however slow the machine is.
  await page.clock.pauseAt(Date.parse(NOW) + 5 * 60_000);
  await field(page, 'Note').focus();
  for (let key = 0; key < 20; key++) {
    await page.keyboard.type('a');
    await page.clock.runFor(100);
  }
  await expect.poll(async () => (await storedRows(page, STORED_DRAFT))?.[0].noteLength).toBeGreaterThan(16);
});

test('an old draft is continued at its own time only after a question', async ({ page }) => {
  await startEntry(page);
  await killAndReopen(page, { glucose: '142' }, '20:00:00');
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

test('the bin deletes only the row that was opened, with Undo', async ({ page }) => {
  const together = [
    valuesAt(NOW, { glucoseMgdl: 248, insulinUnits: 6, medicationId: 'rapid' }),
    valuesAt(NOW, { insulinUnits: 17, medicationId: 'basal' }),
  ];
  await openApp(page, { fill: (diary) => addEntries(diary, together) });
  const rows = page.getByTestId('entry');
  await rows.filter({ hasText: 'Tresiba' }).tap();
  await saveAndClose(page, 'Delete');
  await expect(rows).toHaveText([/248.*Fiasp/]);
  await button(page, 'Undo').tap();
  await expect(rows).toHaveCount(2);
});
