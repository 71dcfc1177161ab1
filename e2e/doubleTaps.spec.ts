import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp } from './support/app';
import { expect, test } from './support/test';
import { centreOf, doubleTap } from './support/touch';

test('a double tap on "I understand" stops at the set-up', async ({ page }) => {
  await page.goto('/');
  await doubleTap(page, await centreOf(button(page, 'I understand')));
  await page.waitForTimeout(600);
  await expect(button(page, 'Start diary')).toBeVisible();
});

test('fast typing loses no digit, on one key or on neighbours', async ({ page }) => {
  await openApp(page);
  await button(page, 'Add entry').tap();
  const [one, two] = [await button(page, '1').boundingBox(), await button(page, '2').boundingBox()];
  await page.waitForTimeout(500);
  // The keys' facing edges, well within a double tap's distance of each other.
  const y = one.y + one.height / 2;
  for (const x of [one.x + one.width - 4, one.x + one.width - 4, two.x + 4]) await page.touchscreen.tap(x, y);
  await expect(field(page, 'Glucose')).toHaveValue('112');
});

test('a double tap on a row opens its entry unchanged, wherever the row lies', async ({ page }) => {
  const readings = [1, 2, 3, 4, 5, 6].map((hours) =>
    valuesAt(Date.parse(NOW) - hours * 3_600_000, { glucoseMgdl: 160 + hours }),
  );
  await openApp(page, { fill: (diary) => addEntries(diary, readings) });
  for (const glucose of ['161', '163', '165', '166']) {
    const row = page.getByTestId('entry').filter({ hasText: glucose });
    await page.waitForTimeout(500);
    await doubleTap(page, { ...(await centreOf(row)), x: 130 });
    await expect(field(page, 'Glucose')).toHaveValue(glucose);
    await button(page, 'Close').tap();
    await expect(button(page, 'Add entry')).toBeVisible();
  }
});
