import { AxeBuilder } from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { CSV_HEADER } from '@/tests/support/csv';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { button, openApp, tab } from './support/app';
import { expect, test } from './support/test';

const report = (page) => page.getByTestId('csv-report');

async function exportFile(page, label = 'Export CSV') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

async function importFile(page, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import CSV').click()]);
  await chooser.setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('acceptance 6: 36 g shown as bread units is exported as carbs_g 36', async ({ page }) => {
  const fill = (diary) => addEntries(diary, [valuesAt(NOW, { carbsGrams: 36 })]);
  await openApp(page, { path: '/profile', settings: { carbUnit: 'bu' }, fill });
  await expect(page.getByText('Not exported yet')).toBeVisible();
  expect(await exportFile(page)).toEqual({
    name: 'glucose-diary-2027-01-06.csv',
    text: `\ufeff${CSV_HEADER}\r\n${NOW},,,36,,,,\r\n`,
  });
  await expect(page.getByText(/^Last exported: Today, 12:\d\d$/)).toBeVisible();
});

test('acceptance 11: a diary moves to a fresh install, and a second import adds nothing', async ({
  page,
}) => {
  await openApp(page, { path: '/profile', fill: (diary) => fillDiary(diary, { count: 300 }) });
  const { text } = await exportFile(page);
  await expect(report(page)).toHaveText('300 entries written to the file');

  await openApp(page, { path: '/profile', medications: [] });
  await importFile(page, text);
  await expect(report(page)).toHaveText('300 imported, 0 skipped');
  await importFile(page, text);
  await expect(report(page)).toHaveText(/^0 imported, 0 skipped\s*300 already in your diary$/);
  expect((await exportFile(page)).text).toBe(text);
});

test('skipped rows are reported, a refused file says why, and the Diary shows what came in', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Profile').click();
  await importFile(page, 'timestamp;glucose_mgdl\n01/02/2024 08:30;100\n');
  await expect(page.getByRole('alert')).toContainText('Nothing was imported. Day and month cannot be told');

  await importFile(page, 'timestamp;glucose_mgdl\n2027-01-06 12:00;142\n2027-01-06 12:05;900\n');
  await expect(report(page)).toContainText('1 imported, 1 skipped (row 3)');
  await expect(report(page)).toContainText('Row 3: Glucose is outside 20–600 mg/dL');
  const { violations } = await new AxeBuilder({ page }).include('[data-testid=csv-report]').analyze();
  expect(violations).toEqual([]);
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toContainText('142');
});

test('the public sensor diary imports whole', async ({ page }) => {
  test.skip(!hasPublicData, 'The public diaries are absent');
  await openApp(page, { path: '/profile' });
  await importFile(page, readFileSync(publicDataPath('t1d-sensor.csv')));
  await expect(report(page)).toHaveText('31,380 imported, 0 skipped', { timeout: 60_000 });
});

test('in a browser the health switches say that there is no store', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  for (const name of ['Save to the health store', 'Import glucose from the health store']) {
    await expect(page.getByRole('switch', { name })).toBeDisabled();
    await expect(page.getByRole('switch', { name })).toContainText('This device has no health store.');
  }
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' });

  test('the export keeps points, mg/dL and grams', async ({ page }) => {
    const fill = (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 150, carbsGrams: 7.5 })]);
    await openApp(page, { path: '/profile', settings: { glucoseUnit: 'mmol', carbUnit: 'bu' }, fill });
    expect((await exportFile(page, 'Экспорт CSV')).text).toBe(
      `\ufeff${CSV_HEADER}\r\n${NOW},150,,7.5,,,,\r\n`,
    );
  });
});
