import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/time';
import { queuedDatabase } from '@/lib/storage/database';
import { updateEntry } from '@/lib/storage/entries';
import { newestReadings } from '@/lib/storage/readings';
import { importText } from '@/tests/support/csv';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { openSyncedDiary } from '@/tests/support/health';
import { entryScans } from '@/tests/support/queryPlans';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { changeSettings } from '../settings';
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
  expect(topics).toEqual([]);
});

test.each([
  ['a year ahead', 365 * DAY_MS, true],
  ['a year ahead from the first import', 365 * DAY_MS, false],
  ['five days ahead', 5 * DAY_MS, true],
  ['a year behind', -365 * DAY_MS, true],
])('a week with the clock %s loses none of its 2,016 readings', async (_, errorMs, hasImported) => {
  const { diary, store, sync } = await openSyncedDiary();
  let trueMs = Date.parse(NOW);
  if (hasImported) store.sensorWrites(trueMs, 100);
  if (hasImported) await sync();
  for (let day = 0; day < 7; day++) {
    for (let count = 0; count < 288; count++) store.sensorWrites((trueMs += 5 * MINUTE_MS), 120);
    diary.clock.now = trueMs + errorMs;
    await sync();
  }
  diary.clock.now = trueMs;
  await sync();
  expect((await values(diary)).filter((mgdl) => mgdl === 120)).toHaveLength(2016);
});

test('a last import that version 1.0.0 noted a year ahead is not trusted', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  await changeSettings(diary, { lastHealthImport: diary.clock.now + 365 * DAY_MS });
  store.sensorWrites(diary.clock.now - 7 * DAY_MS, 120);
  await sync();
  expect(await values(diary)).toEqual([120]);
});

const DAY_OF_TIMES = Array.from(
  { length: 288 },
  (_, index) => Date.parse('2027-01-05T00:00:07Z') + index * 5 * MINUTE_MS,
);

test.each(['the file', 'the store'])(
  'a sensor’s day that comes by both routes is kept once, with %s first',
  async (first) => {
    const { diary, store, sync } = await openSyncedDiary();
    for (const atMs of DAY_OF_TIMES) store.sensorWrites(atMs + 20_000, 120.7);
    const rows = DAY_OF_TIMES.map((atMs) => `${new Date(atMs).toISOString()},119`);
    if (first === 'the store') await sync();
    await importText(diary, ['timestamp,glucose_mgdl', ...rows].join('\n'));
    await sync();
    expect(await values(diary)).toEqual(Array(288).fill(first === 'the store' ? 121 : 119));
  },
);

test('two apps’ copies seconds apart are kept once, and a one-minute sensor keeps every reading', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  const times = Array.from({ length: 10 }, (_, minute) => Date.parse(today('11:00')) + minute * 59_000);
  for (const atMs of times) store.sensorWrites(atMs, 120);
  for (const atMs of times) store.sensorWrites(atMs + 3000, 121);
  await sync();
  await sync();
  expect(await values(diary)).toEqual(Array(10).fill(120));
});

test('a reading from a file that was deleted does not come back from the store, seconds off', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  const [id] = await addEntries(diary, [valuesAt(today('11:00'), { glucoseMgdl: 45 })], 'csv');
  await deleteEntry(diary, id);
  await purgeEntries(diary);
  store.sensorWrites(Date.parse(today('11:00')) + 3000, 45);
  store.sensorWrites(today('11:01'), 90);
  await sync();
  expect(await values(diary)).toEqual([90]);
});
