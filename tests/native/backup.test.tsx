import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { DAY_MS } from '@/lib/domain/time';
import { useBackupStatus } from '@/lib/hooks/backup/status';
import { startOpening, useStartup } from '@/lib/hooks/core/startup';
import { backupFiles } from '@/lib/platform/backup/backupFiles';
import { excludeFromCloudBackup } from '@/lib/platform/backupExclusion';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { backupOf, openUsedDiary } from '@/tests/support/backup';
import { closeAll } from '@/tests/fakes/expoSqlite';
import { willPickFolder } from '@/tests/fakes/pickedFolder';
import { NOW } from '@/tests/support/diary';

jest.mock('@/lib/platform/sqlite', () => jest.requireActual('@/lib/platform/sqlite'));
jest.mock('expo-sqlite', () => jest.requireActual('@/tests/fakes/expoSqlite'));
jest.mock('@/lib/platform/backupExclusion', () => ({ excludeFromCloudBackup: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  const digest = async (name, bytes) =>
    new Uint8Array(createHash(name.replace('-', '')).update(bytes).digest()).buffer;
  return { randomUUID, digest, CryptoDigestAlgorithm: { SHA256: 'SHA-256' } };
});

const IS_ANDROID = Platform.OS === 'android';
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const PATIENCE = { timeout: 10_000 };
const diaryFile = () => new File(Paths.document, 'SQLite', 'diary.db');
const ownFiles = () => new Directory(Paths.document, 'Backups').list().map(({ name }) => name.split('-')[0]);

beforeEach(() => {
  jest.useRealTimers();
  for (const folder of Paths.document.list()) folder.delete();
  useBackupStatus.setState(useBackupStatus.getInitialState());
});
afterEach(closeAll);

async function installDiary(spoil = (bytes) => bytes) {
  const bytes = (await openUsedDiary(40)).sql.bytes();
  diaryFile().create({ intermediates: true });
  diaryFile().write(spoil(bytes));
}

async function start(path, daysLater = 0) {
  Dimensions.set({ window: PHONE, screen: PHONE });
  void startOpening();
  renderRouter('./app', { initialUrl: path });
  jest.setSystemTime(Date.parse(NOW) + daysLater * DAY_MS);
  await screen.findAllByRole('heading', {}, PATIENCE);
}

async function restart(path, daysLater, meanwhile) {
  screen.unmount();
  closeAll();
  meanwhile?.();
  await start(path, daysLater);
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name }, PATIENCE);
  await act(async () => fireEvent.press(control));
}

const shown = (text) => screen.findByText(text, {}, PATIENCE);
const until = (check) => waitFor(check, PATIENCE);
const entryCount = async () =>
  (await useStartup.getState().opened.diary.db.read((sql) => sql.all('SELECT count(*) AS n FROM entries')))[0]
    .n;

test('Back up now writes to the picked folder, and only Android goes on using it', async () => {
  await installDiary();
  await start('/profile');
  willPickFolder(false);
  await press('Back up now');
  expect(screen.queryByRole('alert')).toBeNull();
  await shown('No backup yet');

  const folder = willPickFolder();
  await press('Back up now');
  await shown('40 entries backed up');
  await shown(/^Last backup: Today/);
  expect(folder.list().map((file) => file.textSync().split('\n')[0])).toEqual([
    `GLUCOSE-DIARY-BACKUP ${MIGRATIONS.length}`,
  ]);

  await restart('/profile', 1);
  await press('mg/dL', 'radio');
  await until(() => expect(ownFiles()).toContain('daily'));
  await until(() => expect(folder.list()).toHaveLength(IS_ANDROID ? 2 : 1));

  await restart('/', 20, () => folder.delete());
  if (IS_ANDROID) await shown('The daily backup was not made');
  else expect(screen.queryByText(/daily backup/)).toBeNull();
});

test('a backup is restored from the set-up page, and leads to the Diary', async () => {
  const picked = new File(Paths.cache, 'picked');
  picked.write(await backupOf(await openUsedDiary(40)));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  await start('/');
  await press('I understand');
  await press('Restore a backup');
  await screen.findByRole('tab', { name: 'Diary', selected: true }, PATIENCE);
  expect(await entryCount()).toBe(40);
});

test.each(['Save what can be read', 'Restore the latest copy'])(
  'after a bad header, %s brings the diary back and keeps the file',
  async (choice) => {
    await installDiary();
    await start('/');
    await until(() => expect(ownFiles()).toEqual(['daily']));
    await restart('/', 0, () => diaryFile().write(diaryFile().bytesSync().fill(0, 0, 100)));
    await shown('Your diary could not be opened');
    await press(choice);
    await shown(/^It holds 40 entries/);
    await press('Continue');
    expect(await entryCount()).toBe(40);
    expect(ownFiles()).toEqual(expect.arrayContaining(['damaged', 'kept']));
    expect(new Directory(Paths.document, 'SQLite').list().map(({ name }) => name)).toEqual(['diary.db']);
  },
);

test('a backup is read back from a network folder', async () => {
  const bytes = new TextEncoder().encode('A backup');
  await backupFiles.write('sent', (write) => write(bytes));
  await backupFiles.send('sent', willPickFolder(true, 'network').uri);
  expect([...(await (await backupFiles.read('sent')).read(0, 100))]).toEqual([...bytes]);
});

test('no copy is written where iCloud could take it', async () => {
  excludeFromCloudBackup.mockRejectedValueOnce(new Error('Operation not permitted'));
  await expect(backupFiles.write('daily-1', async () => {})).rejects.toThrow('not permitted');
  expect(excludeFromCloudBackup).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\/mock\/document\/Backups\/?$/),
  );
  expect(await backupFiles.list()).toEqual([]);
});

test('a damaged diary is copied with its write-ahead log', async () => {
  await installDiary();
  new File(Paths.document, 'SQLite', 'diary.db-wal').write('log');
  await backupFiles.copyDiary('file', 'log');
  expect([(await backupFiles.read('file')).size, (await backupFiles.read('log')).size]).toEqual([
    diaryFile().size,
    3,
  ]);
});
