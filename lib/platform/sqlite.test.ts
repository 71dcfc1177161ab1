import { requireOptionalNativeModule } from 'expo';
import { expect, test, vi } from 'vitest';
import { openSqlite } from './sqlite';

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }));
vi.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => ({ getAllAsync: async () => ['row'] }),
}));

test('opening the diary takes its directory out of iCloud backup', async () => {
  const exclude = vi.fn();
  requireOptionalNativeModule.mockImplementation((name) => (name === 'BackupExclusion' ? { exclude } : null));
  await openSqlite();
  expect(exclude).toHaveBeenCalledExactlyOnceWith('/Documents/SQLite');
});

test.each([
  ['is absent', null],
  ['fails', { exclude: () => Promise.reject(new Error('Operation not permitted')) }],
])('the diary opens when the module %s', async (_, module) => {
  requireOptionalNativeModule.mockReturnValue(module);
  expect(await (await openSqlite()).all('SELECT 1')).toEqual(['row']);
});
