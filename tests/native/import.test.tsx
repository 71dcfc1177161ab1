import { expect, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 5000 }));
}

test('a spreadsheet goes from the empty Diary through its columns and preview, and is undone', async () => {
  const { sql } = await renderApp();
  const picked = new File(Paths.cache, 'sheet.csv');
  picked.write(new TextEncoder().encode('Дата;Время;Сахар;Инсулин\n24.12.2026;8:30;5,5;14\n'));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  const stored = () => sql.all('SELECT glucose_mgdl, insulin_units, medication_id FROM entries');

  await press('button', 'Import CSV');
  await press('button', 'Continue');
  await press('radio', 'Tresiba (basal)');
  expect(await stored()).toEqual([]);
  await press('button', 'Import');
  await screen.findByText('1 imported, 0 skipped');
  expect(await stored()).toEqual([{ glucose_mgdl: 99, insulin_units: 14, medication_id: 'basal' }]);

  await press('button', 'Undo import');
  await screen.findByText('Import undone');
  expect(await stored()).toEqual([]);
});
