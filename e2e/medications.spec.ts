import { addEntries, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { button, field, openApp, radio, tab } from './support/app';
import { expect, test } from './support/test';

const path = '/profile/medications';

async function startAdding(page, name) {
  await button(page, 'Add insulin').click();
  await field(page, 'Medication name').fill(name);
}

test('the look-up shows each kind and chooses nothing by itself', async ({ page }) => {
  await openApp(page, { path, medications: [] });
  await expect(page.getByText('No insulins yet')).toBeVisible();
  await startAdding(page, 'Lantus');
  await expect(button(page, 'Lantus · Basal')).toBeVisible();
  await button(page, 'Save medication').click();
  await expect(page.getByRole('alert')).toContainText('Choose rapid or basal');
  await button(page, 'Lantus · Basal').click();
  await button(page, 'Save medication').click();
  await expect(page.getByRole('listitem')).toContainText(['LantusBasal']);
});

test('typing over a picked name drops its kind', async ({ page }) => {
  await openApp(page, { path });
  await startAdding(page, 'lant');
  await button(page, 'Lantus · Basal').click();
  await expect(radio(page, 'Basal')).toBeChecked();
  await field(page, 'Medication name').fill('Apidra');
  await expect(radio(page, 'Basal')).not.toBeChecked();
});

test('a premixed insulin leaves the kind to the user', async ({ page }) => {
  await openApp(page, { path });
  await startAdding(page, 'novomix');
  await radio(page, 'Rapid').click();
  await button(page, 'NovoMix 30 · Premixed').click();
  await expect(page.getByText('contains both kinds')).toBeVisible();
  await expect(page.getByRole('dialog').getByRole('radio', { checked: false })).toHaveCount(2);
});

test('any name can be typed, except one that is in the list', async ({ page }) => {
  await openApp(page, { path });
  await startAdding(page, 'fiasp');
  await radio(page, 'Rapid').click();
  await button(page, 'Save medication').click();
  await expect(page.getByRole('alert')).toContainText('already in your list');
  await field(page, 'Medication name').fill('<b>Blue</b> pen');
  await button(page, 'Save medication').click();
  await expect(page.getByRole('listitem')).toContainText(['Fiasp', '<b>Blue</b> pen', 'Tresiba']);
});

test('a weekly injection is not an insulin: a note is offered, and it can still be saved', async ({
  page,
}) => {
  await openApp(page, { path });
  await startAdding(page, 'Ozempic');
  await expect(page.getByText('is not an insulin')).toBeVisible();
  await radio(page, 'Basal').click();
  await button(page, 'Save medication').click();
  await expect(page.getByRole('listitem')).toContainText(['Ozempic']);
  await startAdding(page, 'Metformin 500');
  await button(page, 'Log it as a note').click();
  await expect(field(page, 'Note')).toHaveValue('Metformin 500');
  await expect(button(page, 'Keep as a diary note')).toBeVisible();
});

test('entries follow a rename, and keep the name after a delete', async ({ page }) => {
  const fill = (diary) => addEntries(diary, [valuesAt(NOW, { insulinUnits: 4, medicationId: RAPID.id })]);
  await openApp(page, { path, fill });
  await button(page, 'Edit Fiasp').click();
  await field(page, 'Medication name').fill('Yellow pen');
  await button(page, 'Save medication').click();
  await button(page, 'Delete Yellow pen').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await tab(page, 'Diary').click();
  await expect(page.getByRole('button', { name: /Yellow pen 4\sunits/ })).toBeVisible();
});

test('a failed save says so and keeps what was typed', async ({ page }) => {
  const fill = ({ sql }) =>
    sql.exec(
      "CREATE TRIGGER full BEFORE INSERT ON medications BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    );
  await openApp(page, { path, fill });
  await startAdding(page, 'Green pen');
  await radio(page, 'Basal').click();
  await button(page, 'Save medication').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Not saved');
  await expect(field(page, 'Medication name')).toHaveValue('Green pen');
});
