import { expect, test } from 'vitest';
import { updateEntry } from '@/lib/storage/entries';
import { putMedication } from '@/lib/storage/medications';
import { fakeHealthStore } from '@/tests/fakes/healthStore';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { openSyncedDiary } from '@/tests/support/health';
import { deleteEntry, purgeEntries, restoreEntry } from '../deleteEntry';
import { switchHealth, syncHealth } from './access';

const MEAL = {
  glucoseMgdl: 120,
  context: 'beforeMeal',
  carbsGrams: 45,
  insulinUnits: 4,
  medicationId: RAPID.id,
};

const log = async (diary, values) => (await addEntries(diary, [valuesAt(NOW, values)]))[0];
const edit = (diary, id, values) =>
  diary.db.write(['entries'], (sql) => updateEntry(sql, id, valuesAt(NOW, values), diary.clock.nowMs()));
const written = (store) => store.samples.map(({ kind, value }) => `${value} ${kind}`).sort();

test('an entry is written once, as a sample for each of its values', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  const id = await log(diary, MEAL);
  await sync();
  await edit(diary, id, { ...MEAL, note: 'only the note changed' });
  await sync();
  expect(written(store)).toEqual(['120 glucose', '4 insulin', '45 carbs']);
  expect(store.calls.filter((call) => call === 'put')).toHaveLength(3);
  expect(store.samples[0]).toMatchObject({ entryId: id, atMs: Date.parse(NOW), insulinKind: 'rapid' });
});

test('the store follows an edit, and a delete once it can no longer be undone', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  const id = await log(diary, { glucoseMgdl: 90, carbsGrams: 100 });
  await sync();
  await edit(diary, id, { carbsGrams: 120 });
  await deleteEntry(diary, id);
  await restoreEntry(diary, id);
  await sync();
  await deleteEntry(diary, id);
  await sync();
  expect(written(store)).toEqual(['120 carbs']);
  await purgeEntries(diary);
  expect(await sync()).toEqual({ write: null, read: null });
  expect([written(store), await diary.sql.all('SELECT * FROM health_samples')]).toEqual([[], []]);
});

test('a dose follows its medication’s kind', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  await log(diary, { insulinUnits: 14, medicationId: BASAL.id });
  await sync();
  await putMedication(diary.sql, { ...BASAL, kind: 'rapid' });
  await sync();
  expect(store.samples).toMatchObject([{ insulinKind: 'rapid' }]);
});

test('a failed write keeps the entry, and goes through after a restart', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.fails = () => true;
  await log(diary, { glucoseMgdl: 120 });
  expect((await sync()).write).toBe('failed');
  store.fails = () => false;
  expect(await syncHealth(await openTestDiary({ file: diary.sql.bytes() }), store, 'write')).toBeNull();
  expect(written(store)).toEqual(['120 glucose']);
});

test('samples that the store keeps refusing do not hold up the rest', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.fails = (call, sample) => call === 'put' && sample.value < 5;
  for (const carbsGrams of [1, 2, 3, 4, 50]) await log(diary, { carbsGrams });
  await sync();
  await sync();
  expect(written(store)).toEqual(['50 carbs']);
});

test.each([
  ['an edit', (diary, id) => edit(diary, id, { carbsGrams: 120 }), ['120 carbs']],
  ['a purge', (diary, id) => deleteEntry(diary, id).then(() => purgeEntries(diary)), []],
])('%s neither waits for a write under way nor is lost to it', async (_, change, expected) => {
  const { diary, store, sync } = await openSyncedDiary();
  const id = await log(diary, { carbsGrams: 100 });
  store.fails = async (call) => void (call === 'put' && (await change(diary, id)));
  await sync();
  store.fails = () => false;
  await sync();
  expect(written(store)).toEqual(expected);
});

test('a store with no place for insulin gets the rest, and nothing stays pending', async () => {
  const { diary, store, sync } = await openSyncedDiary(fakeHealthStore({ kinds: ['glucose', 'carbs'] }));
  await log(diary, MEAL);
  expect((await sync()).write).toBeNull();
  expect(written(store)).toEqual(['120 glucose', '45 carbs']);
  expect(await diary.sql.all('SELECT * FROM health_samples WHERE pending > 0')).toEqual([]);
});

test('imported readings, CSV rows and what was logged with the switch off are not written', async () => {
  const { diary, store, sync } = await openSyncedDiary();
  store.sensorWrites(NOW, 110);
  await addEntries(diary, [valuesAt(NOW, MEAL)], 'csv');
  await switchHealth(diary, store, 'write', false);
  await log(diary, MEAL);
  await switchHealth(diary, store, 'write', true);
  await sync();
  const [{ id }] = await diary.sql.all("SELECT id FROM entries WHERE source = 'health'");
  await edit(diary, id, { glucoseMgdl: 110, carbsGrams: 15 });
  await sync();
  expect(written(store)).toEqual(['15 carbs']);
});
