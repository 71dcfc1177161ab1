import { button, field, openApp, radio } from './support/app';
import { expect, test } from './support/test';

const path = '/profile/targets';

async function savedSet(page) {
  await button(page, 'Back').click();
  return button(page, 'Targets');
}

test('acceptance 9: the Russian set asks for the A1c target before it is saved', async ({ page }) => {
  await openApp(page, { path, settings: { glucoseUnit: 'mmol' } });
  await radio(page, 'Russian guidelines').click();
  await expect(page.getByRole('alert')).toContainText('Choose the A1c target');
  const a1cTargets = page.getByRole('radiogroup', { name: 'Your individual A1c target' });
  await expect(a1cTargets.getByRole('radio', { checked: false })).toHaveCount(5);
  await expect(await savedSet(page)).toContainText('ADA');

  await button(page, 'Targets').click();
  await radio(page, 'Russian guidelines').click();
  await radio(page, '<6.5%').click();
  await expect(page.getByTestId('targets')).toContainText(/Fastingunder 6\.5.*After mealunder 8\.0/);
  await expect(await savedSet(page)).toContainText('Russian guidelines');
});

test('a built-in set says whom it is for and what is not from its guideline', async ({ page }) => {
  await openApp(page, { path });
  const targets = page.getByTestId('targets');
  await expect(targets).toContainText('Bedtime90–150The app’s default');
  await expect(targets).toContainText('No guideline target: Night, Other');
  await expect(page.getByText('adults who are not pregnant')).toBeVisible();
  await radio(page, 'Older adults').click();
  await expect(targets).toContainText('No guideline target: After meal, Night, Other');
});

test('a custom target is checked, kept and removed', async ({ page }) => {
  await openApp(page, { path, settings: { glucoseUnit: 'mmol' } });
  await radio(page, 'Custom').click();
  await button(page, 'Night').click();
  await field(page, 'From, mmol/L').fill('3,8');
  await field(page, 'To, mmol/L').fill('5');
  await button(page, 'Save target').click();
  await expect(page.getByRole('alert')).toContainText('Enter 3.9 to 33.3 mmol/L');
  await field(page, 'From, mmol/L').fill('5,5');
  await expect(page.getByRole('alert')).toContainText('above the lower limit');
  await field(page, 'To, mmol/L').fill('8');
  await button(page, 'Save target').click();
  await expect(button(page, 'Night')).toContainText('5.5–8.0 mmol/L');

  await page.reload();
  await button(page, 'Night').click();
  await expect(field(page, 'From, mmol/L')).toHaveValue('5.5');
  await field(page, 'From, mmol/L').fill('');
  await button(page, 'Save target').click();
  await expect(button(page, 'Night')).toContainText('under 8.0 mmol/L');
  await button(page, 'Night').click();
  await expect(field(page, 'From, mmol/L')).toHaveValue('');
  await button(page, 'Remove target').click();
  await expect(button(page, 'Night')).toContainText('Not set');
});

test('a choice that cannot be saved says so and goes back', async ({ page }) => {
  const fill = ({ sql }) =>
    sql.exec("CREATE TRIGGER full BEFORE UPDATE ON settings BEGIN SELECT RAISE(ABORT, 'disk is full'); END");
  await openApp(page, { path, fill });
  await radio(page, 'Older adults').click();
  await expect(page.getByRole('alert')).toContainText('Not saved');
  await expect(radio(page, 'ADA')).toBeChecked();
});
