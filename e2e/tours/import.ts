import { libreViewOf } from '@/tests/support/csv';
import { addEntries, RAPID, valuesAt } from '@/tests/support/diary';
import { button, openApp } from '../support/app';

const SHEET = [
  'Date,Blood sugar before breakfast (mmol/L),After dinner,Insulin,Weight,Notes',
  '01/02/2026,5.5,55,4,81,Porridge with blueberries and a long walk afterwards',
].join('\n');
const SENSOR = libreViewOf([
  ['24-12-2026 08:00', 'historic', 120],
  ['24-12-2026 08:05', 'scan', 124],
  ['24-12-2026 08:10', 'rapid', 4],
  ['24-12-2026 12:10', 'rapid', 6.5],
  ['24-12-2026 12:10', 'carbs', 60],
  ['24-12-2026 15:00', 'note', 'Fever'],
  ['24-12-2026 22:00', 'basal', 14],
]);
const fill = (diary) =>
  addEntries(diary, [valuesAt('2026-12-24T08:12:00+01:00', { insulinUnits: 4, medicationId: RAPID.id })]);

async function pick(page, t, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, t('csv.import')).click(),
  ]);
  await chooser.setFiles({ name: 'diary.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function ownTable({ page, t, settings, look }) {
  await openApp(page, { path: '/profile', settings, fill });
  await pick(page, t, SHEET);
  await look('import columns', button(page, t('csv.columns.continue')));
  await page.getByRole('button', { name: /^Insulin/ }).click();
  await look('import column', page.getByRole('dialog'));
  await page.getByRole('radio', { name: t('csv.checks.bedtime') }).click();
  await button(page, t('csv.columns.continue')).click();
  await look('import date order', page.getByRole('radiogroup', { name: t('csv.preview.dateOrder') }));
  await page.getByRole('radio').first().click();
  await look('import table preview', page.getByTestId('import-preview'));
}

async function sensorFile({ page, t, settings, look }) {
  await openApp(page, { path: '/profile', settings, fill });
  await pick(page, t, SENSOR);
  await look('import preview', page.getByTestId('import-preview'));
  await button(page, t('csv.preview.confirm')).click();
  await look('import report', button(page, t('csv.done')));
  await button(page, t('csv.done')).click();
  await pick(page, t, '%PDF');
  await look('import refusal', page.getByRole('alert'));
  await button(page, t('csv.undo.action')).click();
  await look('undo import', page.getByRole('dialog'));
}

export const legs = [ownTable, sensorFile];
