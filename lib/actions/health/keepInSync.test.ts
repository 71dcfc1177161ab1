import { afterEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '@/lib/domain/time';
import { readSettings } from '@/lib/storage/settings';
import { fakeHealthStore } from '@/tests/fakes/healthStore';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { openSyncedDiary } from '@/tests/support/health';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { switchHealth } from './access';
import { keepInSync } from './keepInSync';

afterEach(() => vi.useRealTimers());

async function start(access) {
  const { diary, store } = await openSyncedDiary();
  vi.useFakeTimers();
  const returns = new Set();
  const onSynced = vi.fn();
  const onReturnToApp = (listener) => {
    returns.add(listener);
    return () => returns.delete(listener);
  };
  const stop = keepInSync(diary, store, access, { onReturnToApp, onSynced });
  async function returnToApp() {
    for (const listener of returns) listener();
    await vi.advanceTimersByTimeAsync(0);
  }
  return { diary, store, stop, onSynced, returnToApp };
}

test('reading waits for the first screen, then happens on each return until it is stopped', async () => {
  const { store, stop, returnToApp } = await start('read');
  await vi.advanceTimersByTimeAsync(1000);
  expect(store.calls).toEqual([]);
  await vi.advanceTimersByTimeAsync(1000);
  await returnToApp();
  stop();
  await returnToApp();
  expect(store.calls).toEqual(['read', 'read']);
});

test('a save is written just after it is done, and a purge removes it', async () => {
  const { diary, store } = await start('write');
  const [id] = await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  expect(store.calls).toEqual([]);
  await vi.advanceTimersByTimeAsync(300);
  await deleteEntry(diary, id);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(store.calls).toEqual(['put']);
  await purgeEntries(diary, id);
  await vi.advanceTimersByTimeAsync(300);
  expect(store.calls).toEqual(['put', 'remove']);
});

test('a failed write is tried again by itself, at longer and longer intervals', async () => {
  const { diary, store, onSynced } = await start('write');
  store.fails = () => store.calls.length < 3;
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(onSynced.mock.calls.map(([, problem]) => problem)).toEqual(['failed', 'failed']);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(onSynced).toHaveBeenLastCalledWith('write', null);
  expect(store.samples).toHaveLength(1);
});

test.each([
  ['write', { read: true, write: [] }, { healthWrite: false, healthRead: true }],
  ['read', { read: false, write: ['glucose'] }, { healthWrite: true, healthRead: false }],
])(
  'a withdrawn permission to %s turns its switch off, and says so once',
  async (access, allowed, switches) => {
    const { diary, store, onSynced, returnToApp } = await start(access);
    store.allowed = allowed;
    await returnToApp();
    await returnToApp();
    expect(await readSettings(diary.sql)).toMatchObject(switches);
    expect(onSynced.mock.calls).toEqual([[access, 'denied']]);
  },
);

test('a refused permission leaves the switch off', async () => {
  const [diary, store] = [await openTestDiary(), fakeHealthStore()];
  store.allowed = { read: false, write: [] };
  expect(await switchHealth(diary, store, 'write', true)).toBe('denied');
  expect(await switchHealth(diary, store, 'read', true)).toBe('denied');
  expect(await readSettings(diary.sql)).toMatchObject({ healthWrite: false, healthRead: false });
});
