import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/time';
import { queuedDatabase } from '@/lib/storage/database';
import { updateEntry } from '@/lib/storage/entries';
import { newestReadings } from '@/lib/storage/readings';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { openSyncedDiary } from '@/tests/support/health';
import { entryScans } from '@/tests/support/queryPlans';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { syncHealth } from './access';

const today = (time) => `2027-01-06T${time}:00+01:00`;
const readings = (diary) => newestReadings(diary.sql, 10_000);
const values = async (diary) => (await readings(diary)).map(({ glucoseMgdl }) => glucoseMgdl);

test('another app’s reading and a logged one make two entries and two samples', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.sensorWrites(today('11:00'), 110.4);
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  await sync();
  await sync();
  expect(await readings(diary)).toMatchObject([
    { glucoseMgdl: 120, source: 'manual' },
    { glucoseMgdl: 110, source: 'health', context: null, offsetMin: 60 },
  ]);
  expect([...store.readings, ...store.samples]).toHaveLength(2);
});

test('a reading that arrives hours late comes in once, behind newer ones', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.sensorWrites(today('11:30'), 130);
  await sync();
  diary.clock.now += 5 * MINUTE_MS;
  store.sensorWrites(today('09:05'), 95, -300);
  await sync();
  await sync();
  expect(await readings(diary)).toMatchObject([{ glucoseMgdl: 130 }, { glucoseMgdl: 95, offsetMin: -300 }]);
});

test('readings that the diary would refuse are skipped', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.sensorWrites(today('11:00'), 110);
  for (const mgdl of [0, 601, NaN]) store.sensorWrites(today('11:05'), mgdl);
  store.sensorWrites(today('13:00'), 100);
  expect((await sync()).read).toBeNull();
  expect(await values(diary)).toEqual([110]);
});

test('a time and value that the diary has, or that two apps hold, is not doubled', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  await addEntries(
    diary,
    [valuesAt('2027-01-06T10:00:00.400+01:00', { glucoseMgdl: 100, carbsGrams: 20 })],
    'csv',
  );
  store.sensorWrites(today('10:00'), 100);
  store.sensorWrites(today('11:00'), 110);
  store.sensorWrites(today('11:00'), 110);
  await sync();
  await sync();
  expect(await values(diary)).toEqual([110, 100]);
});

test('a deleted or corrected reading does not come back, even from a second app', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  for (let copy = 0; copy < 2; copy++) {
    store.sensorWrites(today('11:00'), 45);
    store.sensorWrites(today('10:00'), 300);
  }
  await sync();
  const [deleted, corrected] = await readings(diary);
  await updateEntry(diary.sql, corrected.id, valuesAt(today('10:10'), { glucoseMgdl: 130 }), 0);
  await deleteEntry(diary, deleted.id);
  await sync();
  await purgeEntries(diary);
  await sync();
  expect(await values(diary)).toEqual([130]);
});

test('the first import takes 30 days in pages, and one that breaks off is finished by the next', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  const nowMs = Date.parse(NOW);
  for (let atMs = nowMs - 31 * DAY_MS; atMs < nowMs; atMs += 15 * MINUTE_MS) store.sensorWrites(atMs, 120);
  store.fails = (_, page) => page === '2000';
  expect((await sync()).read).toBe('failed');
  expect(await readings(diary)).toHaveLength(2000);
  store.fails = () => false;
  await sync();
  expect(await readings(diary)).toHaveLength(30 * 96);
});

test('an import with nothing new refreshes no list, and no sync scans the entries', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.sensorWrites(today('11:00'), 110);
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  const scans = await entryScans(diary.sql, async (sql) => {
    for (const access of ['write', 'read'])
      await syncHealth({ ...diary, db: queuedDatabase(sql) }, store, access);
  });
  expect([scans, await values(diary)]).toEqual([[], [120, 110]]);
  const topics = [];
  diary.db.onChange((changed) => topics.push(...changed));
  await sync();
  expect(topics).toEqual(['settings']);
});
