import { expect, test } from 'vitest';
import { recheckStatus } from '@/lib/domain/reminders/followUps';
import { MINUTE_MS } from '@/lib/domain/time';
import { recentHandReadings } from '@/lib/storage/reminderRecords';
import { RAPID } from '@/tests/support/diary';
import { afterMeals, BASAL_DOSE, basalAt, checkAt, phoneWith } from '@/tests/support/reminders';
import { deleteEntry, restoreEntry } from '../deleteEntry';
import { deleteReminder, saveReminder } from './edit';
import { cancelRecheck, snoozeRing, startRecheck } from './followUps';
import { claimExactAlarmOffer, claimResponse } from './onlyOnce';

const NIGHTLY = basalAt('22:00');

async function snoozeAt(phone, time) {
  phone.waitUntil(time);
  const ring = (await phone.scheduler.shown()).at(-1);
  await phone.scheduler.dismiss(ring.requestId);
  return phone.act(snoozeRing, ring);
}

test('a snooze rings once, 15 minutes on, and can be snoozed again', async () => {
  const phone = await phoneWith([NIGHTLY]);
  await snoozeAt(phone, '22:02');
  expect(await phone.status(NIGHTLY)).toEqual(['Snoozed until 22:17']);
  expect(phone.waitUntil('22:20')).toEqual(['01-06 22:17']);
  await snoozeAt(phone, '22:21');
  expect(phone.waitUntil('01-07 23:00')).toEqual(['01-06 22:36', '01-07 22:00']);
});

test.each([
  ['the dose', NIGHTLY, ['22:10', BASAL_DOSE], []],
  ['the dose, timed earlier that evening', NIGHTLY, ['19:01', BASAL_DOSE], []],
  ['the dose of that morning', NIGHTLY, ['08:00', BASAL_DOSE], ['01-06 22:17']],
  ['a rapid dose', NIGHTLY, ['22:10', { insulinUnits: 2, medicationId: RAPID.id }], ['01-06 22:17']],
  ['a reading for a check', checkAt('22:00'), ['22:10', { glucoseMgdl: 99 }], []],
  [
    'a sensor reading for a check',
    checkAt('22:00'),
    ['22:10', { glucoseMgdl: 99 }, 'health'],
    ['01-06 22:17'],
  ],
])('a snooze after logging %s', async (_, reminder, entry, rings) => {
  const phone = await phoneWith([reminder]);
  await snoozeAt(phone, '22:02');
  await phone.log(...entry);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test('a ring that comes over an hour late, at any millisecond, can be snoozed', async () => {
  const phone = await phoneWith([NIGHTLY]);
  phone.waitUntil('23:10');
  const [ring] = await phone.scheduler.shown();
  await phone.act(snoozeRing, { ...ring, atMs: phone.diary.clock.now - 1 });
  expect(phone.waitUntil('23:59')).toEqual(['01-06 23:25']);
});

test('snoozing what is logged already says so, and stays quiet', async () => {
  const phone = await phoneWith([NIGHTLY]);
  phone.waitUntil('22:01');
  const [ring] = await phone.scheduler.shown();
  await phone.log('22:05', BASAL_DOSE);
  expect((await phone.act(snoozeRing, ring)).logged).toMatchObject(phone.momentAt('22:05'));
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test.each([
  ['switched off', saveReminder, { ...NIGHTLY, enabled: false }],
  ['given another context', saveReminder, { ...NIGHTLY, context: 'night' }],
  ['moved', saveReminder, { ...NIGHTLY, minuteOfDay: 21 * 60 }],
  ['deleted', deleteReminder, NIGHTLY.id],
])('a snooze ends when its reminder is %s', async (_, action, argument) => {
  const phone = await phoneWith([NIGHTLY]);
  await snoozeAt(phone, '22:02');
  await phone.act(action, argument);
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test('a snooze outlives a Save that changes nothing', async () => {
  const phone = await phoneWith([NIGHTLY]);
  await snoozeAt(phone, '22:02');
  await phone.act(saveReminder, NIGHTLY);
  expect(phone.waitUntil('23:59')).toEqual(['01-06 22:17']);
});

test.each([
  ['rings', [], ['01-06 14:55']],
  ['ends with its meal', [deleteEntry], []],
  ['comes back with its meal', [deleteEntry, restoreEntry], ['01-06 14:55']],
])('the snooze of a post-meal check that came late %s', async (_, actions, rings) => {
  const phone = await phoneWith([afterMeals(90)], { system: 'android', lateByMs: 5 * MINUTE_MS });
  const id = await phone.log('13:00', { carbsGrams: 40 });
  await snoozeAt(phone, '14:35');
  for (const action of actions) await phone.act(action, id);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

/** What the Diary's card shows. */
async function card(phone) {
  const { followUps, nowMs } = (await phone.replan()).situation;
  return recheckStatus(followUps[0], await recentHandReadings(phone.diary.sql, nowMs), nowMs);
}
const offeredLow = async (phone) => (await card(phone))?.low;

async function phoneAfterLow() {
  const phone = await phoneWith([]);
  await phone.log('13:00', { glucoseMgdl: 62 });
  const low = await offeredLow(phone);
  await phone.act(startRecheck, low);
  return { phone, low };
}

test.each([
  ['a later reading by hand', ['13:10', { glucoseMgdl: 85 }], []],
  ['another low', ['13:01', { glucoseMgdl: 54 }], ['01-06 13:16']],
  ['a sensor reading', ['13:10', { glucoseMgdl: 85 }, 'health'], ['01-06 13:15']],
  ['a reading timed before the low', ['12:55', { glucoseMgdl: 85 }], ['01-06 13:15']],
  ['a reading timed with the low', ['13:00', { glucoseMgdl: 85 }], ['01-06 13:15']],
  ['the carbs that treat it', ['13:02', { carbsGrams: 15 }], ['01-06 13:15']],
])('a recheck after %s', async (_, entry, rings) => {
  const { phone } = await phoneAfterLow();
  await phone.log(...entry);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test('a recheck outlives an edit or a delete of its low, but not Cancel', async () => {
  const { phone, low } = await phoneAfterLow();
  await phone.act(({ sql }) => sql.run('UPDATE entries SET at_ms = at_ms + 60000, glucose_mgdl = 162'));
  const set = { dueMs: phone.momentAt('13:15').atMs };
  expect(await card(phone)).toEqual(set);
  await phone.act(deleteEntry, low.id);
  expect(await card(phone)).toEqual(set);
  expect(phone.scheduler.requests()).toHaveLength(1);
  await phone.act(cancelRecheck);
  expect(phone.scheduler.requests()).toEqual([]);
});

test('a snoozed recheck rings again, and a second low moves it', async () => {
  const { phone } = await phoneAfterLow();
  await snoozeAt(phone, '13:16');
  expect(phone.scheduler.requests()).toHaveLength(1);
  await phone.log('13:20', { glucoseMgdl: 66 });
  expect(phone.waitUntil('23:59')).toEqual(['01-06 13:35']);
});

test('a recheck goes on ringing after each low, and leaves the tray, until a reading of 70', async () => {
  const { phone } = await phoneAfterLow();
  expect(phone.waitUntil('13:17')).toEqual(['01-06 13:15']);
  await phone.log('13:17', { glucoseMgdl: 66 });
  expect(await phone.scheduler.shown()).toEqual([]);
  expect(await card(phone)).toEqual({ dueMs: phone.momentAt('13:32').atMs });
  expect(phone.waitUntil('13:33')).toEqual(['01-06 13:32']);
  await phone.replan();
  expect(await phone.scheduler.shown()).toHaveLength(1);
  await phone.log('13:33', { glucoseMgdl: 70 });
  expect([await card(phone), phone.waitUntil('23:59')]).toEqual([null, []]);
});

test('deleting the low that moved a recheck takes the later ring away', async () => {
  const { phone, low } = await phoneAfterLow();
  phone.waitUntil('13:16');
  await phone.act(deleteEntry, await phone.log('13:16', { glucoseMgdl: 50 }));
  expect([await card(phone), phone.waitUntil('23:59')]).toEqual([{ low }, []]);
});

test('after its ring a recheck is offered again until the low is 30 min old, and hours later nothing revives it', async () => {
  const { phone, low } = await phoneAfterLow();
  phone.waitUntil('13:29');
  expect(await card(phone)).toEqual({ low });
  phone.waitUntil('13:30');
  expect(await card(phone)).toBeNull();
  const id = await phone.log('17:00', { glucoseMgdl: 60 });
  expect(await offeredLow(phone)).toMatchObject({ id });
  expect(phone.waitUntil('23:59')).toEqual([]);
});

test('only the newest reading by hand offers a recheck, and only under 70', async () => {
  const phone = await phoneWith([]);
  const id = await phone.log('13:00', { glucoseMgdl: 69 });
  await phone.log('13:05', { glucoseMgdl: 90, context: 'other' }, 'csv');
  expect(await offeredLow(phone)).toMatchObject({ id });
  await phone.log('13:10', { glucoseMgdl: 70 });
  expect(await offeredLow(phone)).toBeUndefined();
});

test('each tap counts once, and so does the offer of exact alarms', async () => {
  const phone = await phoneWith([NIGHTLY]);
  const { diary, scheduler } = phone;
  const [tonight, tomorrow] = scheduler.deliverUntil(phone.momentAt('01-07 23:00').atMs);
  const taps = [tonight, tonight, tomorrow, tonight].map((ring) =>
    claimResponse(diary, { ring, action: 'open' }),
  );
  expect(await Promise.all(taps)).toEqual([true, false, true, false]);
  expect(await claimExactAlarmOffer(diary)).toBe(true);
  phone.waitUntil('06-01 12:00');
  await claimResponse(diary, { ring: tomorrow, action: 'snooze' });
  expect(await claimExactAlarmOffer(diary)).toBe(false);
});
