import { saveReminder } from '@/lib/actions/reminders/edit';
import { addEntries, BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { basalAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, setTextScale, tab } from './support/app';
import { medication, pressKeys, saveAndClose, storedEntries, when } from './support/editor';
import { expect, test } from './support/test';
import { centreOf, doubleTap, drag } from './support/touch';

const WIDE = { width: 840, height: 800 };
const withEntries =
  (...entries) =>
  (diary) =>
    addEntries(
      diary,
      entries.map((values) => valuesAt(NOW, values)),
    );
const row = (page, text) => page.getByTestId('entry').filter({ hasText: text });

for (const [width, height, scale, locale, labels] of [
  [390, 844, 1, 'en-GB', ['Save', 'Save anyway']],
  [320, 568, 2, 'ru-RU', ['Сохранить', 'Всё равно сохранить']],
  [610, 800, 1, 'en-GB', ['Save', 'Save anyway']],
  [667, 375, 1, 'en-GB', ['Save', 'Save anyway']],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height }, locale });

    test('keys are thumb-sized, and "Save anyway" is never where Save was', async ({ page }) => {
      await setTextScale(page, scale);
      await openApp(page, { path: '/entry' });
      await pressKeys(page, '600');
      const key = await button(page, '6').boundingBox();
      expect(Math.min(key.width, key.height)).toBeGreaterThanOrEqual(44);
      const save = await button(page, labels[0]).boundingBox();
      await doubleTap(page, { x: save.x + save.width / 2, y: save.y + 4 });
      const anyway = await button(page, labels[1]).boundingBox();
      expect(anyway.x + anyway.width).toBeLessThan(save.x);
      expect(await storedEntries(page)).toEqual([]);
    });
  });
}

test('a second tap on a sheet’s button does not fall through to the keypad', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await field(page, 'Glucose').fill('600');
  await field(page, 'Insulin').fill('4');
  await button(page, 'Add insulin').tap();
  await field(page, 'Medication name').fill('My pen');
  await radio(page, 'Rapid').tap();
  for (const name of ['Save medication', 'Go back']) {
    await page.waitForTimeout(600);
    await doubleTap(page, await centreOf(button(page, name)));
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(field(page, 'Insulin')).toHaveValue('4');
    await page.waitForTimeout(600);
    await button(page, 'Save').tap();
  }
});

test('Add entry beside a changed entry asks, and then makes a new one', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await openApp(page, { fill: withEntries({ glucoseMgdl: 63 }) });
  await row(page, '63').tap();
  await expect(field(page, 'Glucose')).toHaveValue('63');
  await radio(page, 'Night').tap();
  await button(page, 'Add entry').tap();
  await button(page, 'Discard').tap();
  await pressKeys(page, '140');
  await button(page, 'Save').tap();
  await expect(row(page, '140')).toBeVisible();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 63, context: null }, { glucoseMgdl: 140 }]);
});

test('keys go to the value that an entry has, and the edit says what changed, with Undo', async ({
  page,
}) => {
  const fill = withEntries({ insulinUnits: 16, medicationId: 'basal' });
  await openApp(page, { settings: { glucoseUnit: 'mmol' }, fill });
  await row(page, 'Tresiba').tap();
  await pressKeys(page, '18');
  await saveAndClose(page);
  await expect(page.getByRole('alert')).toContainText(/Insulin: Tresiba 18\sunits, was Tresiba 16\sunits/);
  await expect(row(page, 'Tresiba')).toContainText('18');
  await button(page, 'Undo').tap();
  await expect(row(page, 'Tresiba')).toContainText('16');
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: null, insulinUnits: 16 }]);
});

test('two insulins logged together open together, and move together', async ({ page }) => {
  const now = '2027-01-06T00:09:00+01:00';
  const doses = [
    ['rapid', 2],
    ['basal', 14],
  ].map(([medicationId, insulinUnits]) => valuesAt(now, { medicationId, insulinUnits }));
  await openApp(page, { now, fill: (diary) => addEntries(diary, doses) });
  await row(page, 'Fiasp').tap();
  await expect(field(page, 'Second insulin')).toHaveValue('14');
  await when(page).tap();
  await radio(page, '30 min ago').tap();
  await saveAndClose(page);
  const [first, second] = await storedEntries(page);
  expect([new Date(first.atMs).getUTCHours(), second.atMs, second.insulinUnits]).toEqual([
    22,
    first.atMs,
    14,
  ]);
});

test('a question and a half-typed medication outlast folding and going back', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await openApp(page);
  await pressKeys(page, '600');
  await button(page, 'Save').tap();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page).toHaveURL(/entry/);
  await page.goBack();
  await button(page, 'Go back').tap();
  await expect(field(page, 'Glucose')).toHaveValue('600');

  await button(page, 'Add insulin').tap();
  await field(page, 'Medication name').fill('My pen');
  await page.goBack();
  await expect(page).toHaveURL(/entry/);
  await page.setViewportSize(WIDE);
  await expect(field(page, 'Medication name')).toHaveValue('My pen');
  await page.keyboard.press('Escape');
  await button(page, 'Add insulin').tap();
  await expect(field(page, 'Medication name')).toHaveValue('My pen');
});

test('an old edit is called changes, and a new entry started in its place begins at Glucose', async ({
  page,
}) => {
  await openApp(page, { fill: withEntries({ glucoseMgdl: 63 }) });
  await row(page, '63').tap();
  await pressKeys(page, '64');
  await page.clock.fastForward('17:00');
  await expect(page.getByRole('dialog')).toContainText('You have unsaved changes');
  await button(page, 'Discard').tap();
  await button(page, 'Add entry').tap();
  await field(page, 'Insulin').fill('4');
  await page.clock.fastForward('17:00');
  await button(page, 'Start a new entry').tap();
  await pressKeys(page, '99');
  await expect(field(page, 'Glucose')).toHaveValue('99');
});

test('the chip of an entry’s insulin is in view, however many come before it', async ({ page }) => {
  await setTextScale(page, 2);
  const medications = [{ ...RAPID, id: 'other', name: 'Apidra' }, RAPID, BASAL];
  await openApp(page, { medications, fill: withEntries({ insulinUnits: 16, medicationId: 'basal' }) });
  await row(page, 'Tresiba').tap();
  await expect(medication(page, 'Tresiba')).toBeInViewport({ ratio: 1 });
});

test('a refusal and a key both bring their field into view', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, { path: '/entry' });
  const scrollAway = () => field(page, 'Note').scrollIntoViewIfNeeded();
  await field(page, 'Glucose').fill('99');
  await when(page).tap();
  await page.getByLabel('Time', { exact: true }).fill('23:15');
  for (let attempt = 0; attempt < 2; attempt++) {
    await scrollAway();
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  }
  await field(page, 'Insulin').tap();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await pressKeys(page, '4');
  await expect(field(page, 'Insulin')).toBeInViewport({ ratio: 1 });
});

test('after the ruler is dragged, keys go to Glucose', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await field(page, 'Carbs').fill('20');
  await drag(page, await centreOf(page.getByRole('slider')), { dx: -90 });
  // A browser takes a tap that follows a fling at once as the fling's end.
  await page.waitForTimeout(600);
  await button(page, 'Backspace').tap();
  await expect(field(page, 'Glucose')).toHaveValue(/^1\d$/);
  await expect(field(page, 'Carbs')).toHaveValue('20');
});

test('beside the Diary, nothing of one entry is left for the next', async ({ page }) => {
  await page.setViewportSize(WIDE);
  await openApp(page);
  await pressKeys(page, '99');
  await when(page).tap();
  await button(page, 'Save').tap();
  await expect(radio(page, '30 min ago')).toBeHidden();

  await row(page, '99').tap();
  await expect(page.getByRole('heading', { name: 'Edit entry' })).toBeVisible();
  await drag(page, await centreOf(row(page, '99')), { dx: -200 });
  await expect(page.getByRole('heading', { name: 'New entry' })).toBeVisible();
});

test('deleting an entry from the list while it has changes asks, and Save brings it back once', async ({
  page,
}) => {
  await page.setViewportSize(WIDE);
  await openApp(page, { fill: withEntries({ glucoseMgdl: 99 }) });
  await row(page, '99').tap();
  await expect(field(page, 'Glucose')).toHaveValue('99');
  await pressKeys(page, '98');
  await drag(page, await centreOf(row(page, '99')), { dx: -200 });
  await expect(page.getByRole('dialog')).toContainText('has just been deleted');
  await page.waitForTimeout(600);
  await button(page, 'Keep editing').tap();
  await button(page, 'Save').tap();
  await expect(row(page, '98')).toBeVisible();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 98 }]);
});

test('a draft waits in its column while another tab is shown, until a reminder calls for it', async ({
  page,
}) => {
  await page.setViewportSize(WIDE);
  const fill = (diary) => saveReminder(diary, { ...basalAt('12:35'), medicationId: 'basal' });
  await openApp(page, { fill });
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '2');
  await tab(page, 'Profile').tap();
  await expect(button(page, 'Save')).toBeHidden();
  await page.clock.fastForward('06:30');
  await button(page, 'Log now').tap();
  await pressKeys(page, '8');
  await saveAndClose(page);
  await expect(page).toHaveURL(/profile/);
  expect(await storedEntries(page)).toMatchObject([
    { medicationId: 'rapid', insulinUnits: 2 },
    { medicationId: 'basal', insulinUnits: 8 },
  ]);
});

test('the context follows one rule, from a basal reminder or from Add entry during a recheck', async ({
  page,
}) => {
  async function fill(diary) {
    await addEntries(diary, [valuesAt('2027-01-06T07:00:00+01:00', { carbsGrams: 50 })]);
    await saveReminder(diary, { ...basalAt('08:00'), context: 'fasting' });
  }
  await openApp(page, { now: '2027-01-06T07:58:00+01:00', fill });
  await page.getByTestId('entry').waitFor();
  await page.clock.fastForward('02:30');
  await button(page, 'Log now').tap();
  await pressKeys(page, '14');
  await field(page, 'Glucose').fill('60');
  await expect(radio(page, 'After meal')).toBeChecked();
  await saveAndClose(page);
  await page.getByRole('button', { name: /recheck/i }).tap();
  await page.clock.fastForward('16:00');
  await button(page, 'Add entry').tap();
  await expect(radio(page, 'Other')).toBeChecked();
});
