import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp } from './support/app';
import { medication, pressKeys, storedEntries } from './support/editor';
import { expect, test } from './support/test';
import { centreOf, rollOver, tapInTurn } from './support/touch';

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

async function typeWithTwoThumbs(page, ...names) {
  const points = [];
  for (const name of names) points.push(await centreOf(button(page, name)));
  await rollOver(page, points);
}

test('keys whose touches overlap all type, in order, with Next and Save', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await medication(page, 'Fiasp').tap();
  await field(page, 'Glucose').tap();
  await typeWithTwoThumbs(page, ...'112', 'Next', ...'130', 'Next', ...'12', 'Decimal point', '5', 'Save');
  await expect(page.getByTestId('hero')).toContainText('112');

  // The last Next leaves only Save on the keypad, while the other thumb is on it.
  await button(page, 'Add entry').tap();
  await medication(page, 'Tresiba').tap();
  await typeWithTwoThumbs(page, '1', 'Decimal point', '5', 'Next', 'Save');
  await expect(page.getByTestId('entry')).toHaveCount(2);
  expect(await storedEntries(page)).toMatchObject([
    { glucoseMgdl: 112, carbsGrams: 130, insulinUnits: 12.5 },
    { insulinUnits: 1.5 },
  ]);
});

test('the digits being typed stay in view in a sum of nine foods', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { path: '/entry' });
  const carbs = field(page, 'Carbs');
  await carbs.fill('12.5+45+30+18.5+22+15+40+10.5+');
  await pressKeys(page, '27');
  await expect(page.getByText('…', { exact: true })).toBeVisible();
  const isEndInView = await carbs.evaluate((input) => {
    const { right, top, height } = input.getBoundingClientRect();
    return (
      input.scrollWidth <= input.clientWidth &&
      document.elementFromPoint(right - 6, top + height / 2) === input
    );
  });
  expect(isEndInView).toBe(true);
});

for (const width of [390, 840]) {
  test(`at ${width} pt a notice covers no field of the next entry`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    await openApp(page, { fill: (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 99 })]) });
    await page.getByTestId('entry').tap();
    await button(page, 'Delete').tap();
    await expect(page.getByTestId('entry')).toHaveCount(0);
    await button(page, 'Add entry').tap();
    await expect(field(page, 'Glucose')).toBeFocused();
    await field(page, 'Insulin').focus();
    await expect(field(page, 'Insulin')).toBeInViewport({ ratio: 1 });
    const notice = await page.getByRole('alert').boundingBox();
    for (const control of [field(page, 'Insulin'), button(page, '1'), button(page, 'Next')]) {
      const { x, y, height } = await control.boundingBox();
      const isClear = x >= notice.x + notice.width || y >= notice.y + notice.height || y + height <= notice.y;
      expect(isClear, String(control)).toBe(true);
    }
    await button(page, 'Undo').tap();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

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

test('a keyboard or a mouse presses buttons, keys and choices too', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add entry').press('Enter');
  await expect(field(page, 'Glucose')).toBeFocused();
  await button(page, '9').press('Enter');
  await button(page, '9').press('Space');
  await button(page, 'Backspace').click();
  await expect(field(page, 'Glucose')).toHaveValue('9');
  const bedtime = page.getByRole('radio', { name: 'Bedtime' });
  await bedtime.press('Space');
  await expect(bedtime).toBeChecked();
});

test('a double tap on a bin in Search deletes one entry, and leaves its Undo', async ({ page }) => {
  await openApp(page, { ...LONG_DIARY, path: '/search' });
  await page.getByRole('checkbox', { name: 'With insulin' }).tap();
  const bin = await centreOf(page.getByRole('button', { name: 'Delete the entry' }).nth(2));
  await tapInTurn(page, [bin, bin], 250);
  await expect(page.getByTestId('result-count')).toHaveText('199 entries');
  await button(page, 'Undo').tap();
  await expect(page.getByTestId('result-count')).toHaveText('200 entries');
});
