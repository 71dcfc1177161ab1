import { AxeBuilder } from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { backupOf, openUsedDiary } from '@/tests/support/backup';
import { CSV_HEADER, libreViewOf } from '@/tests/support/csv';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { button, field, openApp, radio, tab } from './support/app';
import { expect, test } from './support/test';

const report = (page) => page.getByTestId('csv-report');

async function exportFile(page, label = 'Export CSV') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
}

async function importFile(page, content, label = 'Import CSV') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('acceptance 6: 36 g shown as bread units is exported as carbs_g 36', async ({ page }) => {
  const fill = (diary) => addEntries(diary, [valuesAt(NOW, { carbsGrams: 36 })]);
  await openApp(page, { path: '/profile', settings: { carbUnit: 'bu' }, fill });
  expect(await exportFile(page)).toEqual({
    name: 'glucose-diary-2027-01-06.csv',
    text: `\ufeff${CSV_HEADER}\r\n${NOW},,,36,,,,\r\n`,
  });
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

test('the times of the last import and the last backup move on at midnight', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await importFile(page, 'timestamp;glucose_mgdl\n2027-01-06 12:00;142\n');
  await page.getByText('Last import: Today').waitFor();
  await button(page, 'Back up now').click();
  await page.getByText('Last backup: Today').waitFor();
  await page.clock.fastForward('12:00:00');
  await expect(page.getByText(/^Last (import|backup): Yesterday, 12:/)).toHaveCount(2);
});

test('skipped rows are reported, a refused file says why, and the Diary shows what came in', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Profile').click();
  await importFile(page, Buffer.from('ffd8ffe0', 'hex'));
  await expect(page.getByRole('alert')).toContainText('Nothing was imported. This is a photo.');

  await importFile(page, 'timestamp;glucose_mgdl\n2027-01-06 12:00;142\n2027-01-06 12:05;900\n');
  await expect(report(page)).toContainText('1 imported, 1 skipped (row 3)');
  await expect(report(page)).toContainText('Row 3: Glucose is outside 20–600 mg/dL');
  const { violations } = await new AxeBuilder({ page }).include('[data-testid=csv-report]').analyze();
  expect(violations).toEqual([]);
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toContainText('142');
});

test('the empty Diary imports a LibreView export after its preview, and Undo import takes it back', async ({
  page,
}) => {
  await openApp(page);
  await importFile(
    page,
    libreViewOf([
      ['01-05-2027 11:45 PM', 'historic', 133],
      ['01-06-2027 08:00 AM', 'historic', 142],
      ['01-06-2027 08:10 AM', 'rapid', 4],
    ]),
  );
  const preview = page.getByTestId('import-preview');
  await expect(preview).toContainText(/LibreView.*5 Jan – 6 Jan 2027.*Glucose in the file: mg\/dL/);
  await expect(preview.getByRole('group', { name: 'Readings: 2' })).toBeVisible();
  await expect(radio(page, 'Fiasp (rapid)')).toBeChecked();
  await radio(page, 'New: Rapid insulin').click();
  await expect(page.getByText(/^Rapid insulin 4.units$/)).toBeVisible();
  await button(page, 'Import').click();
  await expect(report(page)).toHaveText('3 imported, 0 skipped');
  await button(page, 'Done').click();
  await expect(page.getByTestId('hero')).toContainText('142');

  await tab(page, 'Profile').click();
  await button(page, 'Undo import').click();
  await button(page, 'Remove them').click();
  await expect(report(page)).toHaveText('Import undone');
  await expect(button(page, 'Undo import')).toBeHidden();
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toContainText('No readings yet');
});

test('a table’s columns, dates and insulin are asked about once', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await importFile(page, 'day,clock,g1,dose\n01/02/2026,8:30,5.5,14\n');
  await expect(button(page, 'dose: Insulin of any kind')).toBeVisible();
  await button(page, 'g1: Not read').click();
  await radio(page, 'Glucose, mmol/L').click();
  await button(page, 'Continue').click();
  await radio(page, 'Month first: Fri 2 Jan 2026').click();
  await expect(button(page, 'Import')).toBeDisabled();
  await radio(page, 'Tresiba (basal)').click();
  await button(page, 'Import').click();
  await button(page, 'Done').click();

  await importFile(page, 'day,clock,g1,dose\n03/04/2026,8:30,6.1,15\n');
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  expect((await exportFile(page)).text.split('\r\n').slice(1, -1)).toEqual([
    '2026-01-02T08:30:00+01:00,99,,,14,Tresiba,basal,',
    '2026-03-04T08:30:00+01:00,110,,,15,Tresiba,basal,',
  ]);
});

test('a logbook shows its times and an average day, and Back keeps the corrections', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await importFile(page, 'Date,Fasting,Evening,Lantus\n05/09/2026,5.5,7,18\n05/10/2026,5.5,8,18\n');
  await expect(page.getByRole('alert')).toContainText('“Evening” has no time of day');
  for (const column of [/^Evening/, /^Lantus/]) {
    await page.getByRole('button', { name: column }).click();
    await radio(page, 'Bedtime, 22:00').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await button(page, 'Continue').click();
  await expect(page.getByTestId('average-day')).toContainText(/2Readings0.gCarbs1Doses18Insulin units/);
  await expect(page.getByText(/Fasting.?: Fasting, 07:00/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Month first/ })).toBeChecked();
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await radio(page, 'Leave these out').click();

  await button(page, 'Back').click();
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: /^Day first/ })).toBeChecked();
  await expect(radio(page, 'Leave these out')).toBeChecked();
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  expect((await exportFile(page)).text.split('\r\n').slice(1, 3)).toEqual([
    '2026-09-05T07:00:00+02:00,99,fasting,,,,,',
    '2026-09-05T22:00:00+02:00,126,bedtime,,,,,',
  ]);
});

test('a file picked under the wrong button leads to the right one, which asks first', async ({ page }) => {
  await openApp(page);
  await importFile(page, `${CSV_HEADER}\n${NOW},142,,,,,,\n`, 'Restore a backup');
  await expect(page.getByTestId('import-preview')).toContainText('This app’s file');
  await button(page, 'Back').click();
  await importFile(page, Buffer.from('89504e47', 'hex'), 'Restore a backup');
  await expect(page.getByText('Not restored. This is a photo.')).toBeVisible();
  await importFile(page, await backupOf(await openUsedDiary(20)));
  await button(page, 'Restore').click();
  await expect(page.getByText('Backup restored: 21 added')).toBeVisible();
});

test('leaving the preview stores nothing', async ({ page }) => {
  await openApp(page, { path: '/profile' });
  await importFile(page, libreViewOf([['24-12-2026 08:00', 'historic', 120]]));
  await page.getByTestId('import-preview').waitFor();
  await button(page, 'Back').click();
  expect((await exportFile(page)).text).toBe(`\ufeff${CSV_HEADER}\r\n`);
});

test('a Save goes in while a long import is under way, and outlives its cancelling', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/profile' });
  const rows = Array.from(
    { length: process.env.EXHAUSTIVE ? 1_000_000 : 250_000 },
    (_, row) => `${new Date(1e12 + row * 3e5).toISOString()},120`,
  );
  await importFile(page, ['timestamp,glucose_mgdl', ...rows].join('\n'));
  // By now rows are being stored.
  await expect(page.getByRole('progressbar')).toContainText(/(?:2[7-9]|[3-9]\d)%/, { timeout: 60_000 });

  await tab(page, 'Diary').click();
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toBeVisible();
  await button(page, 'Add entry').click();
  await field(page, 'Glucose').fill('123');
  await button(page, 'Save').click();
  await expect(page.getByTestId('hero')).toContainText('123');
  await tab(page, 'Profile').click();
  await button(page, 'Cancel import').click();
  await expect(report(page)).toHaveText('Import cancelled. Nothing was imported.', { timeout: 60_000 });
  await exportFile(page);
  await expect(report(page)).toHaveText('1 entry written to the file');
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
