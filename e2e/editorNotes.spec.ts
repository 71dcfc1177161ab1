import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { addEntries, BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { button, field, openApp } from './support/app';
import { storedRows } from './support/diaryFile';
import { medication, pressKeys, saveAndClose, storedEntries } from './support/editor';
import { expect, test } from './support/test';

const daysAgo = (days, values) => valuesAt(Date.parse(NOW) - days * 86_400_000, values);

async function withTablets(diary) {
  for (const days of [1, 2]) {
    await putDiaryNote(diary.sql, `noon ${days}`, daysAgo(days, { note: 'Metformin 500' }), 0);
    await putDiaryNote(diary.sql, `night ${days}`, daysAgo(days + 0.5, { note: 'Statin' }), 0);
  }
}

test('a usual note takes three taps on the smallest phone, and joins a reading’s note', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { fill: withTablets });
  for (const name of ['Add entry', 'Metformin 500', 'Keep as a diary note']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('alert')).toBeHidden();
    await button(page, name).tap();
  }
  await expect
    .poll(() => storedRows(page, 'SELECT note FROM diary_notes WHERE created_at > 0'))
    .toEqual([{ note: 'Metformin 500' }]);

  await button(page, 'Add entry').tap();
  await button(page, 'Metformin 500').tap();
  await pressKeys(page, '128');
  await expect(button(page, 'Keep as a diary note')).toBeHidden();
  await field(page, 'Note').fill('Metformin 500\nsta');
  await button(page, 'Statin').tap();
  await saveAndClose(page);
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 128, note: 'Metformin 500\nStatin' }]);
});

test('the note stays in view with two insulins, and a dose over 100 units is logged in parts', async ({
  page,
}) => {
  const medications = [
    { ...RAPID, name: 'NovoRapid' },
    { ...BASAL, name: 'Lantus SoloStar' },
  ];
  const history = [1, 2].flatMap((days) => [
    daysAgo(days, { note: 'Soup', carbsGrams: 30, medicationId: 'rapid', insulinUnits: 4 }),
    daysAgo(days, { medicationId: 'basal', insulinUnits: 100 }),
  ]);
  const fill = (diary) => addEntries(diary, history).then(() => withTablets(diary));
  await openApp(page, { path: '/entry', medications, fill });
  await expect(page.getByRole('button', { name: /^(Soup|Statin)/ })).toHaveCount(2);
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
  await medication(page, 'Lantus').tap();
  await pressKeys(page, '120');
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText(/at most 100\sunits.*second part/);

  await field(page, 'Insulin').fill('60');
  await button(page, 'Add another insulin').tap();
  await medication(page, 'Lantus').tap();
  await pressKeys(page, '60');
  for (const name of ['Glucose', 'Note']) await expect(field(page, name)).toBeInViewport({ ratio: 1 });
  await saveAndClose(page);
  await expect(page.getByTestId('last-doses')).toContainText(/120\sunits \(60 \+ 60\)/);
});

test('a weekly injection that is added as an insulin becomes a note in the same form', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await button(page, 'Add insulin').tap();
  await field(page, 'Medication name').fill('Ozempic');
  await page.getByRole('dialog').getByRole('button', { name: /note/ }).tap();
  await expect(field(page, 'Note')).toHaveValue('Ozempic');
  await saveAndClose(page, 'Keep as a diary note');
  await expect.poll(() => storedRows(page, 'SELECT note FROM diary_notes')).toEqual([{ note: 'Ozempic' }]);
});
