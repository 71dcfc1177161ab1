import { requireOptionalNativeModule } from 'expo';
import { expect, test, vi } from 'vitest';
import { openSqlite } from './sqlite';

const prepareAsync = vi.hoisted(() =>
  vi.fn(async (query) => ({
    executeAsync: async () => {
      if (query === 'fails') throw new Error('database or disk is full');
      return { getAllAsync: async () => ['row'] };
    },
    finalizeAsync: () => Promise.reject(new Error('Error finalizing statement')),
  })),
);

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }));
vi.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => ({ prepareAsync }),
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

test('a statement is prepared once, but never shared by queries that overlap', async () => {
  const sql = await openSqlite();
  prepareAsync.mockClear();
  for (let round = 0; round < 3; round++) await Promise.all([sql.all('SELECT 1'), sql.all('SELECT 1')]);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

test('a failed statement rejects with its own cause', async () => {
  await expect((await openSqlite()).run('fails')).rejects.toThrow('disk is full');
});
