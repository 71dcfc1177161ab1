import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp } from './support/app';
import { storedEntries } from './support/editor';
import { expect, test } from './support/test';
import { centreOf, doubleTap } from './support/touch';

const LONG_DIARY = { fill: (diary) => fillDiary(diary, { count: 200 }) };

async function drag(page, control, moves) {
  const { x, y } = await centreOf(control);
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x, y }]);
  for (const [right, down] of moves) await touch('touchMove', [{ x: x + right, y: y + down }]);
  await touch('touchEnd', []);
}

test('a tap presses once, and never also what comes up beneath the finger', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add entry').tap();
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

test('a keyboard presses buttons and choices too', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add entry').press('Enter');
  await expect(field(page, 'Glucose')).toBeFocused();
  const bedtime = page.getByRole('radio', { name: 'Bedtime' });
  await bedtime.press('Space');
  await expect(bedtime).toBeChecked();
});

test('a double tap on a bin in Search deletes one entry, and leaves its Undo', async ({ page }) => {
  await openApp(page, { ...LONG_DIARY, path: '/search' });
  await page.getByRole('checkbox', { name: 'With insulin' }).tap();
  await doubleTap(
    page,
    await centreOf(page.getByRole('button', { name: 'Delete the entry' }).nth(2)),
    undefined,
    250,
  );
  await expect(page.getByTestId('result-count')).toHaveText('199 entries');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('result-count')).toHaveText('200 entries');
});
