import { expect, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportCsv } from '@/lib/actions/csv/exportCsv';
import { importUnasked } from '@/scripts/inspectImport';
import { csvFiles } from '@/lib/platform/files/csvFiles';
import { clearSharedFiles } from '@/lib/platform/files/sharing';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';

// The file system is Expo's own in-memory one.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('a shared export can be picked and imported, and both copies go at the next start', async () => {
  const old = await openTestDiary();
  await addEntries(old, Array(1500).fill(valuesAt(NOW, { glucoseMgdl: 120, note: 'чай '.repeat(20) })));
  await exportCsv(old, csvFiles);
  await exportCsv(old, csvFiles);
  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^file:.*\/glucose-diary-2027-01-06\.csv$/),
    { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  );

  const shared = new File(shareAsync.mock.lastCall[0]);
  new Directory(Paths.cache, 'DocumentPicker').create();
  const picked = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  picked.write(await shared.bytes());
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  const report = await importUnasked(await openTestDiary(), await csvFiles.pick());
  expect(report).toMatchObject({ imported: 1500, skipped: [] });

  await clearSharedFiles();
  expect([shared.exists, picked.exists]).toEqual([false, false]);
});

test('closing the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await csvFiles.pick()).toBeNull();
});
