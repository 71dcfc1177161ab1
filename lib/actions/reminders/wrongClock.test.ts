import { expect, test } from 'vitest';
import { entryById, updateEntry } from '@/lib/storage/entries';
import { addEntries, valuesAt } from '@/tests/support/diary';
import { afterMeals, BASAL_DOSE, basalAt, checkAt, noteAt, phoneWith } from '@/tests/support/reminders';
import { startEating, startRecheck } from './followUps';

/** Saves an entry while the clock shows that time, then corrects the clock and opens the app. */
async function logWithClockAt(phone, time, values) {
  const { clock } = phone.diary;
  const trueMs = clock.now;
  clock.now = phone.momentAt(time).atMs;
  const [id] = await addEntries(phone.diary, [valuesAt(clock.now, values)]);
  clock.now = trueMs;
  await phone.open();
  return id;
}

test('an entry ahead of the clock silences nothing and starts nothing, also once its time has come', async () => {
  const phone = await phoneWith([basalAt('22:00'), checkAt('21:50'), afterMeals(60)]);
  await logWithClockAt(phone, '21:40', { glucoseMgdl: 120, carbsGrams: 30, ...BASAL_DOSE });
  phone.waitUntil('21:45');
  await phone.open();
  expect(phone.waitUntil('23:59')).toEqual(['01-06 21:50', '01-06 22:00']);
});

test('once its time is corrected, it counts', async () => {
  const phone = await phoneWith([basalAt('14:00')]);
  const id = await logWithClockAt(phone, '03-01 12:00', BASAL_DOSE);
  await phone.act(({ sql, clock }) => updateEntry(sql, id, valuesAt(clock.now, BASAL_DOSE), clock.now));
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test.each(['12:32', '12:40', '12-31 12:00'])(
  'a reading saved with the clock at %s ends no recheck',
  async (time) => {
    const phone = await phoneWith([]);
    await logWithClockAt(phone, time, { glucoseMgdl: 250 });
    const id = await phone.log('12:29', { glucoseMgdl: 48 });
    await phone.act(startRecheck, await entryById(phone.diary.sql, id));
    phone.waitUntil('12:42');
    await phone.open();
    expect(phone.waitUntil('23:59')).toEqual(['01-06 12:44']);
  },
);

test('a dose that the user timed a few minutes ahead does silence its reminder', async () => {
  const phone = await phoneWith([basalAt('12:35')]);
  await phone.act(addEntries, [valuesAt(phone.momentAt('12:33').atMs, BASAL_DOSE)]);
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test('a recheck set while the clock was ahead does not ring on that day', async () => {
  const phone = await phoneWith([]);
  const { clock } = phone.diary;
  const trueMs = clock.now;
  const id = await phone.log('01-08 12:00', { glucoseMgdl: 48 });
  await phone.act(startRecheck, await entryById(phone.diary.sql, id));
  clock.now = trueMs;
  await phone.open();
  phone.waitUntil('01-08 12:05');
  await phone.open();
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test('a diary note and Eating now from a clock that was ahead do nothing when their time comes', async () => {
  const phone = await phoneWith([noteAt('22:00', 'Metformin'), afterMeals(60)]);
  const { clock } = phone.diary;
  const trueMs = clock.now;
  await phone.note('21:40', 'Metformin');
  await phone.act(startEating);
  clock.now = trueMs;
  await phone.open();
  phone.waitUntil('21:45');
  await phone.open();
  expect(phone.waitUntil('23:59')).toEqual(['01-06 22:00']);
});
