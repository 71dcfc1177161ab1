import { afterEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { NativeModules, Platform } from 'react-native';
import { deleteEntry, purgeEntries } from '@/lib/actions/deleteEntry';
import { MINUTE_MS } from '@/lib/domain/time';
import { healthStore } from '@/lib/platform/health/healthStore';
import { updateEntry } from '@/lib/storage/entries';
import { pendingSamples } from '@/lib/storage/health';
import { newestReadings } from '@/lib/storage/readings';
import { putReminder } from '@/lib/storage/reminders';
import { backupOf, restoreBytes } from '@/tests/support/backup';
import { phone } from '@/tests/fakes/expoNotifications';
import { remoteError } from '@/tests/fakes/healthConnectModule';
import { addEntries, BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { openSyncedDiary } from '@/tests/support/health';
import { afterMeals } from '@/tests/support/reminders';
import { renderApp } from './support/app';

// Only the native side is replaced: the adapters run through each library's own JavaScript.
jest.mock('react-native-nitro-modules', () => {
  const kit = jest.requireActual('@/tests/fakes/healthKitModule').fakeHealthKitModule();
  const module = new Proxy(kit, { get: (target, name) => target[name] ?? jest.fn() });
  return { kit, NitroModules: { createHybridObject: () => module } };
});
jest.mock('react-native-health-connect', () => {
  const { fakeHealthConnectModule } = jest.requireActual('@/tests/fakes/healthConnectModule');
  jest.requireActual('react-native').NativeModules.HealthConnect = fakeHealthConnectModule();
  return jest.requireActual('react-native-health-connect');
});
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('@/app.json').expo },
}));

const isIos = Platform.OS === 'ios';
const native = isIos ? jest.requireMock('react-native-nitro-modules').kit : NativeModules.HealthConnect;
const written = () => (isIos ? native.samples : native.records);
const NOW_MS = Date.parse(NOW);
const MEAL = {
  glucoseMgdl: 120,
  context: 'beforeMeal',
  carbsGrams: 100,
  insulinUnits: 4,
  medicationId: RAPID.id,
};

afterEach(() => {
  written().length = 0;
  native.isRefusing = false;
});

const inAppleHealth = (type, quantity, metadata = {}) => ({
  type: `HKQuantityTypeIdentifier${type}`,
  quantity,
  startDate: new Date(NOW),
  metadata,
});

test('an entry reaches the store in the store’s own terms', async () => {
  const { diary, sync } = await openSyncedDiary(healthStore);
  await addEntries(diary, [valuesAt(NOW, MEAL), valuesAt(NOW, { insulinUnits: 14, medicationId: BASAL.id })]);
  expect(await sync()).toEqual({ write: null, read: null });
  const time = new Date(NOW).toISOString();
  expect(written()).toMatchObject(
    isIos
      ? [
          inAppleHealth('DietaryCarbohydrates', 100),
          inAppleHealth('BloodGlucose', 120, { HKBloodGlucoseMealTime: 1 }),
          inAppleHealth('InsulinDelivery', 4, { HKInsulinDeliveryReason: 2 }),
          inAppleHealth('InsulinDelivery', 14, { HKInsulinDeliveryReason: 1 }),
        ]
      : [
          { recordType: 'Nutrition', startTime: time, totalCarbohydrate: { value: 100, unit: 'grams' } },
          { time, level: { value: 120, unit: 'milligramsPerDeciliter' }, relationToMeal: 3 },
        ],
  );
});

test('an edit leaves one sample, and a purge none', async () => {
  const { diary, sync } = await openSyncedDiary(healthStore);
  const [id] = await addEntries(diary, [valuesAt(NOW, MEAL)]);
  await sync();
  await updateEntry(diary.sql, id, valuesAt(NOW, { carbsGrams: 120 }), NOW_MS);
  await sync();
  expect(written()).toMatchObject([isIos ? { quantity: 120 } : { totalCarbohydrate: { value: 120 } }]);
  await deleteEntry(diary, id);
  await purgeEntries(diary);
  expect((await sync()).write).toBeNull();
  expect(written()).toEqual([]);
});

test('after a restore nothing is written twice or read back, and an edit replaces the old phone’s sample', async () => {
  const old = await openSyncedDiary(healthStore);
  const [id] = await addEntries(old.diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  native.sensorWrites(NOW_MS - 10 * MINUTE_MS, 100);
  await old.sync();
  const before = [...written()];

  const { diary, sync } = await openSyncedDiary(healthStore);
  await restoreBytes(diary, await backupOf(old.diary));
  await sync();
  expect(written()).toEqual(before);
  expect(await newestReadings(diary.sql, 10)).toMatchObject([{ glucoseMgdl: 120 }, { glucoseMgdl: 100 }]);

  await updateEntry(diary.sql, id, valuesAt(NOW, { glucoseMgdl: 130 }), NOW_MS);
  await sync();
  expect(written()).toHaveLength(2);
  expect(written()).toContainEqual(
    expect.objectContaining(isIos ? { quantity: 130 } : { level: expect.objectContaining({ value: 130 }) }),
  );
});

async function purgeWrittenReading() {
  const { diary, sync } = await openSyncedDiary(healthStore);
  const [id] = await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  await sync();
  await deleteEntry(diary, id);
  await purgeEntries(diary);
  return { diary, sync };
}

test('a sample that the user has deleted in the store is not tried for ever', async () => {
  const { diary, sync } = await purgeWrittenReading();
  written().length = 0;
  expect((await sync()).write).toBeNull();
  expect(await diary.db.read(pendingSamples)).toEqual([]);
});

if (!isIos) {
  test.each([
    ['Binder died', ['deleteRecordsByUuids', 'getGrantedPermissions']],
    ['Rate limited request quota has been exceeded', ['deleteRecordsByUuids']],
  ])('“%s” does not pass for a record that is gone', async (message, calls) => {
    const { sync } = await purgeWrittenReading();
    const [{ metadata }] = written();
    const spies = calls.map((call) => jest.spyOn(native, call).mockRejectedValue(remoteError(message)));
    await expect(healthStore.remove(metadata.clientRecordId, 'glucose')).rejects.toThrow(message);
    for (const spy of spies) spy.mockRestore();
    await sync();
    expect(written()).toEqual([]);
  });
}

test('every page of other apps’ readings comes in, and nothing that this app wrote', async () => {
  const { diary: earlierInstall, sync: syncEarlier } = await openSyncedDiary(healthStore);
  await addEntries(earlierInstall, [valuesAt(NOW, { glucoseMgdl: 200 })]);
  await syncEarlier();
  for (let count = 1; count <= 2100; count++) native.sensorWrites(NOW_MS - count * 5 * MINUTE_MS, 99.6);

  const { diary, sync } = await openSyncedDiary(healthStore);
  await sync();
  const readings = await newestReadings(diary.sql, 5000);
  expect(readings).toHaveLength(2100);
  expect(readings[0]).toMatchObject({ atMs: NOW_MS - 5 * MINUTE_MS, offsetMin: 60, glucoseMgdl: 100 });
});

if (isIos) {
  test('a page of nothing but deletions does not end an import, and deletes nothing in the diary', async () => {
    const { diary, sync } = await openSyncedDiary(healthStore);
    for (let count = 1; count <= 1001; count++) native.sensorWrites(NOW_MS - count * 2 * MINUTE_MS, 100);
    await sync();
    native.remove([...written()]);
    native.sensorWrites(NOW_MS, 140);
    await sync();
    const readings = await newestReadings(diary.sql, 5000);
    expect([readings.length, readings[0].glucoseMgdl]).toEqual([1002, 140]);
  });
}

test('the switch stays off until access is allowed, and then a new entry is written', async () => {
  const diary = await renderApp({ path: '/profile' });
  const name = isIos ? 'Save to Apple Health' : 'Save to Health Connect';
  expect(screen.queryAllByText(/no place for insulin/)).toHaveLength(isIos ? 0 : 1);

  native.isRefusing = true;
  fireEvent.press(await screen.findByRole('switch', { name, disabled: false }));
  await screen.findByText('Allow access in Settings');
  expect(screen.getByRole('switch', { name, checked: false })).toBeTruthy();

  native.isRefusing = false;
  fireEvent.press(screen.getByRole('switch', { name }));
  await screen.findByRole('switch', { name, checked: true });
  expect(screen.queryByText('Allow access in Settings')).toBeNull();
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(written()).toHaveLength(1);
});

test('three taps on Save during a slow write make one entry, one sample and one reminder', async () => {
  await healthStore.requestAccess('write');
  phone.scheduler.status = 'granted';
  const fill = ({ sql }) => putReminder(sql, afterMeals(90));
  const { sql } = await renderApp({ path: '/entry', settings: { healthWrite: true }, fill });
  const { run } = sql;
  sql.run = (...args) => new Promise((resolve) => setTimeout(resolve, 500)).then(() => run(...args));
  fireEvent.changeText(screen.getByLabelText('Carbs'), '45');
  for (let tap = 0; tap < 3; tap++) {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  const entries = await sql.all('SELECT id FROM entries');
  expect([entries.length, written().length, phone.scheduler.requests().length]).toEqual([1, 1, 1]);
});
