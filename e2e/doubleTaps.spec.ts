import { createTranslator } from '@/locales';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp } from './support/app';
import { medication, pressKeys, saveAndClose, storedEntries, when } from './support/editor';
import { expect, test } from './support/test';
import { centreOf, tapInTurn } from './support/touch';

const { t } = createTranslator('en');
const doubleTap = (page, point) => tapInTurn(page, [point, point], 130);

test('a double tap on "I understand" stops at the set-up', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await doubleTap(page, await centreOf(button(page, 'I understand')));
  await expect(button(page, 'Start diary')).toBeVisible();
});

const hoursAgo = (hours, values) => valuesAt(Date.parse(NOW) - hours * 3_600_000, values);

test('fast typing loses no digit, on one key or on neighbours', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  const [one, two] = [await button(page, '1').boundingBox(), await button(page, '2').boundingBox()];
  // The keys' facing edges, well within a double tap's distance of each other.
  const y = one.y + one.height / 2;
  const points = [one.x + one.width - 4, one.x + one.width - 4, two.x + 4].map((x) => ({ x, y }));
  await tapInTurn(page, points, 40);
  await expect(field(page, 'Glucose')).toHaveValue('112');
});

test('a double tap on Next moves one field on, and two deliberate taps move two', async ({ page }) => {
  await openApp(page, { path: '/entry', settings: { glucoseUnit: 'mmol', carbUnit: 'bu' } });
  const next = await centreOf(button(page, 'Next'));
  await pressKeys(page, '8.3');
  await tapInTurn(page, [next, next], 130);
  await pressKeys(page, '3');
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '4');
  await saveAndClose(page);

  await button(page, 'Add entry').tap();
  await pressKeys(page, '6');
  await tapInTurn(page, [next, next], 350);
  await expect(field(page, 'Insulin')).toBeFocused();
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 150, carbsGrams: 36, insulinUnits: 4 }]);
});

test('the key beneath Add entry ignores a double tap, and takes deliberate typing', async ({ page }) => {
  await openApp(page, { settings: { glucoseUnit: 'mmol' } });
  const add = await centreOf(button(page, 'Add entry'));
  await button(page, 'Add entry').tap();
  const keys = [];
  for (const name of ['9', 'Decimal point', '4']) keys.push(await centreOf(button(page, name)));
  const plus = { x: keys[0].x + 20, y: add.y };
  await button(page, 'Close').tap();
  await expect(button(page, 'Add entry')).toBeVisible();

  await tapInTurn(page, [plus, plus], 200);
  await expect(field(page, 'Glucose')).toHaveValue('');
  await button(page, 'Close').tap();
  await expect(button(page, 'Add entry')).toBeVisible();

  await tapInTurn(page, [plus, ...keys], 350);
  await expect(field(page, 'Glucose')).toHaveValue('9.4');
});

test('a double tap chooses a usual meal and opens the time, while a stepper takes both taps', async ({
  page,
}) => {
  const meals = [24, 48, 72].map((hours) => hoursAgo(hours, { carbsGrams: 45, note: 'Pasta' }));
  await openApp(page, { path: '/entry', fill: (diary) => addEntries(diary, meals) });
  await doubleTap(page, await centreOf(page.getByRole('button', { name: /Pasta/ })));
  await expect(field(page, 'Carbs')).toHaveValue('45');
  await doubleTap(page, await centreOf(when(page)));
  await expect(when(page)).toHaveAttribute('aria-expanded', 'true');
  await doubleTap(page, await centreOf(button(page, t('editor.time.dayBack'))));
  await expect(when(page)).toContainText('4 Jan');
});

test('a double tap on Undo takes back the delete, and not the correction before it', async ({ page }) => {
  const dose = hoursAgo(1, { insulinUnits: 4, medicationId: 'rapid' });
  await openApp(page, { fill: (diary) => addEntries(diary, [dose]) });
  await page.getByTestId('entry').tap();
  await pressKeys(page, '6');
  await saveAndClose(page);
  await page.getByTestId('entry').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByTestId('entry')).toHaveCount(0);
  await doubleTap(page, await centreOf(button(page, 'Undo')));
  await expect(page.getByTestId('entry')).toContainText(/6\sunits/);
  expect(await storedEntries(page)).toMatchObject([{ insulinUnits: 6 }]);
});

test('a double tap on a row opens its entry unchanged, wherever the row lies', async ({ page }) => {
  const readings = [1, 2, 3, 4, 5, 6].map((hours) => hoursAgo(hours, { glucoseMgdl: 160 + hours }));
  await openApp(page, { fill: (diary) => addEntries(diary, readings) });
  for (const glucose of ['161', '163', '165', '166']) {
    const row = page.getByTestId('entry').filter({ hasText: glucose });
    await doubleTap(page, { ...(await centreOf(row)), x: 130 });
    await expect(field(page, 'Glucose')).toHaveValue(glucose);
    await button(page, 'Close').tap();
    await expect(button(page, 'Add entry')).toBeVisible();
  }
});

test('a double tap in a sheet over the keypad does not reach a text field that moves under it', async ({
  page,
}) => {
  await openApp(page, { path: '/entry', medications: [] });
  await button(page, 'Add insulin').tap();
  const name = field(page, t('profile.medications.name'));
  await name.fill('hum');
  const point = await centreOf(page.getByRole('button', { name: /^Huminsulin Normal/ }));
  await tapInTurn(page, [point, point], 130);
  await expect(name).toHaveValue('Huminsulin Normal');
  await expect(name).not.toBeFocused();
});
