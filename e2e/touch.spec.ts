import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp } from './support/app';
import { storedEntries } from './support/editor';
import { expect, test } from './support/test';

const LONG_DIARY = { fill: (diary) => fillDiary(diary, { count: 200 }) };

async function centreOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, control, moves) {
  const { x, y } = await centreOf(control);
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x, y }]);
  for (const [right, down] of moves) await touch('touchMove', [{ x: x + right, y: y + down }]);
  await touch('touchEnd', []);
}

async function openPreparedEditor(page) {
  await page.locator('[aria-hidden=true] [role=slider]').waitFor({ state: 'attached' });
  await button(page, 'Add entry').tap();
}

test('a tap presses once, and never also what comes up beneath the finger', async ({ page }) => {
  await openApp(page);
  await openPreparedEditor(page);
  await expect(field(page, 'Glucose')).toBeFocused();
  const [one, two] = [await centreOf(button(page, '1')), await centreOf(button(page, '2'))];
  for (const { x, y } of [one, one, two]) await page.touchscreen.tap(x, y);
  await expect(field(page, 'Glucose')).toHaveValue('112');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Save').tap();
  await expect(page.getByTestId('hero')).toContainText('112');
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 112 }]);
});

test('a finger that slides off a key types nothing', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await drag(page, button(page, '5'), [
    [40, 0],
    [90, 0],
  ]);
  await button(page, '7').tap();
  await expect(field(page, 'Glucose')).toHaveValue('7');
});

test('a scroll that ends where it began opens no entry', async ({ page }) => {
  await openApp(page, LONG_DIARY);
  await drag(page, page.getByTestId('entry').first(), [
    [0, -40],
    [0, -90],
    [0, -40],
    [0, 0],
  ]);
  await button(page, 'Go to a date').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page).not.toHaveURL(/entry/);
});

test('an editor that is closed the moment it shows leaves the Diary in front', async ({ page }) => {
  await openApp(page);
  await page.locator('[aria-hidden=true] [role=slider]').waitFor({ state: 'attached' });
  await page.evaluate(async () => {
    document.querySelector('[aria-label="Add entry"]').click();
    await Promise.resolve();
    document.querySelector('[aria-label=Close]').click();
  });
  await openPreparedEditor(page);
  await button(page, '9').tap();
  await expect(field(page, 'Glucose')).toHaveValue('9');
  await expect(page).toHaveURL(/entry/);
  await page.goBack();
  await button(page, 'Discard').tap();
  await expect(button(page, 'Add entry')).toBeVisible();
});

test('an entry begun the moment the last one closes stays in front', async ({ page }) => {
  await openApp(page);
  await openPreparedEditor(page);
  await expect(page).toHaveURL(/entry/);
  await page.evaluate(async () => {
    document.querySelector('[aria-label=Close]').click();
    while (document.querySelector('[aria-hidden=true] [aria-label="Add entry"]')) await Promise.resolve();
    document.querySelector('[aria-label="Add entry"]').click();
  });
  for (const key of ['9', '5', 'Save']) await button(page, key).tap();
  await expect(page.getByRole('button', { name: /^Latest.*95/ })).toBeVisible();
  await expect(page).not.toHaveURL(/entry/);
});

test('a keyboard presses buttons and choices too', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add entry').press('Enter');
  await expect(field(page, 'Glucose')).toBeFocused();
  const bedtime = page.getByRole('radio', { name: 'Bedtime' });
  await bedtime.press('Space');
  await expect(bedtime).toBeChecked();
});
