import { button, radio, tab } from './support/app';
import { storedRows } from './support/diaryFile';
import { expect, test } from './support/test';

/** A choice shows before it is stored. */
const untilStored = (page, targetSet) =>
  expect.poll(() => storedRows(page, 'SELECT target_set FROM settings')).toEqual([{ target_set: targetSet }]);

test('the disclaimer comes first at any address, and the choices outlive a restart', async ({ page }) => {
  await page.goto('/profile/targets');
  await expect(page.getByText('Consult your doctor before')).toBeVisible();
  await expect(page.getByText('lives only on this phone')).toBeVisible();
  await expect(page.getByText('Use Back up now')).toBeVisible();
  await expect(tab(page, 'Profile')).toBeHidden();

  await button(page, 'I understand').click();
  const choices = ['Type 2', 'mg/dL', 'Bread units', '10 g'];
  await expect(page.getByText('Grams per bread unit')).toBeHidden();
  for (const name of [...choices, 'Older adults']) await radio(page, name).click();
  await untilStored(page, 'older');
  await page.reload();
  await expect(radio(page, 'Older adults')).toBeChecked();
  await button(page, 'Start diary').click();
  await expect(page.getByTestId('hero')).toContainText('No readings yet');

  await page.reload();
  await tab(page, 'Profile').click();
  for (const name of choices) await expect(radio(page, name)).toBeChecked();
  await expect(button(page, 'Targets')).toContainText('Older adults');
});

for (const [locale, unit] of Object.entries({ 'en-US': 'mg/dL', 'en-GB': 'mmol/L' })) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`starts at once, in ${unit}`, async ({ page }) => {
      await page.goto('/');
      await button(page, 'I understand').click();
      for (const name of [unit, 'Grams', 'ADA']) await expect(radio(page, name)).toBeChecked();
      await button(page, 'Start diary').click();
      await expect(tab(page, 'Diary')).toBeVisible();
    });
  });
}

test.describe('on a Russian phone', () => {
  test.use({ locale: 'ru-RU' });

  test('choosing ADA in place of the region’s targets outlives a reload', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Я понимаю').click();
    await radio(page, 'ADA').click();
    await untilStored(page, 'ada');
    await page.reload();
    await expect(radio(page, 'ADA')).toBeChecked();
  });

  test('the app is in Russian, and asks for the A1c target before it starts', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Я понимаю').click();
    for (const name of ['ммоль/л', 'Хлебные единицы', 'Российские']) {
      await expect(radio(page, name)).toBeChecked();
    }
    await button(page, 'Начать дневник').click();
    await expect(page.getByRole('alert')).toContainText('Выберите целевой HbA1c');
    await expect(radio(page, '<7,0%')).toBeInViewport();

    await radio(page, '<7,0%').click();
    await button(page, 'Начать дневник').click();
    await tab(page, 'Профиль').click();
    await button(page, 'Цели').click();
    await expect(page.getByTestId('targets')).toContainText('После едыниже 9,0');
  });
});
