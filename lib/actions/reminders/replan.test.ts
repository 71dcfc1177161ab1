import { describe, expect, test } from 'vitest';
import { ringsSince } from '@/lib/domain/reminders/plan';
import { MINUTE_MS } from '@/lib/domain/time';
import { recentHandReadings, reminderRecords } from '@/lib/storage/reminderRecords';
import { backupOf, restoreBytes } from '@/tests/support/backup';
import { testFormat } from '@/tests/support/format';
import { entryScans } from '@/tests/support/queryPlans';
import { afterMeals, BASAL_DOSE, basalAt, checkAt, noteAt, phoneWith } from '@/tests/support/reminders';
import { saveReminder } from './edit';
import { startRecheck } from './followUps';
import { replanReminders, sendTestReminder } from './replan';

const NIGHTLY = basalAt('22:00');

describe.each(['ios', 'android'])('on %s', (system) => {
  test('replanning again changes nothing, even at the same time', async () => {
    const phone = await phoneWith([NIGHTLY, afterMeals(90)], { system });
    await phone.log('21:40', { carbsGrams: 20, ...BASAL_DOSE });
    await saveReminder(phone.diary, checkAt('08:00'));
    const before = phone.scheduler.changes;
    await Promise.all([phone.replan(), phone.replan(), phone.replan()]);
    expect(phone.scheduler.changes).toBe(before + 1);
  });

  test('edits, switching off and on, and restarts leave one request for each occurrence', async () => {
    const check = checkAt('08:00');
    const phone = await phoneWith([NIGHTLY, check], { system });
    const edited = { ...check, minuteOfDay: 7 * 60, weekdays: [4, 5] };
    for (const version of [
      { ...check, minuteOfDay: 9 * 60 },
      edited,
      { ...edited, enabled: false },
      edited,
    ]) {
      await phone.act(saveReminder, version);
    }
    for (let restart = 0; restart < 3; restart++) await phone.open();
    expect(phone.scheduler.requests()).toHaveLength(3);
    expect(phone.waitUntil('01-08 12:00')).toEqual([
      '01-06 22:00',
      '01-07 07:00',
      '01-07 22:00',
      '01-08 07:00',
    ]);
  });

  test.each([
    ['2027-03-27T12:00+01:00', '03-29 12:00', ['03-27 22:00', '03-28 22:00']],
    ['2027-10-30T12:00+02:00', '11-01 12:00', ['10-30 22:00', '10-31 22:00']],
  ])('22:00 stays 22:00 across the clock change after %s', async (now, until, rings) => {
    expect((await phoneWith([NIGHTLY], { system, now })).waitUntil(until)).toEqual(rings);
  });

  test('after a flight it rings at 22:00 on the new clock, from the next opening', async () => {
    const phone = await phoneWith([NIGHTLY], { system });
    await phone.log('21:40', BASAL_DOSE);
    phone.waitUntil('01-07 10:00');
    phone.diary.clock.zone = 'America/New_York';
    phone.scheduler.noticeZone();
    await phone.replan();
    const rings = phone.waitUntil('01-14 23:00');
    expect(rings.map((time) => time.slice(6))).toEqual(Array(8).fill('22:00'));
  });

  test('without permission nothing fails, and it rings once that is given', async () => {
    const phone = await phoneWith([NIGHTLY], { system, permission: 'denied' });
    expect((await phone.replan()).permission).toBe('denied');
    phone.scheduler.status = 'granted';
    await phone.replan();
    expect(phone.waitUntil('23:00')).toEqual(['01-06 22:00']);
  });
});

test('opening the app on Android brings back alarms that a force stop lost', async () => {
  const phone = await phoneWith([NIGHTLY], { system: 'android' });
  phone.scheduler.loseAlarms();
  await phone.open();
  expect(phone.waitUntil('23:00')).toEqual(['01-06 22:00']);
});

test.each([
  ['loses nothing that is still to come', [], ['01-06 22:30', '01-06 22:35']],
  ['drops what has been logged since', [{ glucoseMgdl: 120, ...BASAL_DOSE }], []],
])('opening the app while Android is late %s', async (_, entries, rings) => {
  const phone = await phoneWith([NIGHTLY, afterMeals(60)], { system: 'android', lateByMs: 30 * MINUTE_MS });
  await phone.log('21:05', { carbsGrams: 30 });
  phone.waitUntil('22:10');
  for (const values of entries) await phone.log('22:10', values);
  await phone.open();
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test('a system that refuses the dated requests is reported, and the reminder rings rather than stops', async () => {
  const phone = await phoneWith([NIGHTLY]);
  const { add } = phone.scheduler;
  phone.scheduler.add = () => Promise.reject(new Error('Refused'));
  await expect(phone.log('21:40', BASAL_DOSE)).rejects.toThrow('Refused');
  expect(phone.waitUntil('01-07 23:00')).toEqual(['01-06 22:00', '01-07 22:00']);
  phone.scheduler.add = add;
  await expect(phone.replan()).resolves.toMatchObject({ permission: 'granted' });
});

test('notifications hold no reading, dose or medication name, and follow the language', async () => {
  const phone = await phoneWith([NIGHTLY, checkAt('08:00'), afterMeals(90)]);
  await phone.log('12:30', { carbsGrams: 15 });
  await phone.log('13:00', { glucoseMgdl: 62, ...BASAL_DOSE });
  await phone.act(startRecheck, { id: 'low', ...phone.momentAt('13:00') });
  const texts = () => phone.scheduler.requests().map(({ title, body }) => `${title}: ${body}`);
  expect(texts()).toHaveLength(4);
  expect(texts()).toContain('Basal insulin: Check your diary: is your basal insulin logged?');
  expect(texts().join()).not.toMatch(/\d|Tresiba|low/i);

  await replanReminders(phone.diary, phone.scheduler, testFormat({ language: 'ru' }).t);
  expect(texts()).toHaveLength(4);
  expect(texts().join()).not.toMatch(/[a-z\d]/i);
});

test('what fell due while a replan waited is found, and nothing from before', async () => {
  const phone = await phoneWith([checkAt('12:00'), checkAt('13:00'), NIGHTLY]);
  const sinceMs = phone.diary.clock.now;
  phone.waitUntil('14:00');
  const rings = ringsSince(sinceMs, (await phone.replan()).situation);
  expect(rings.map(({ atMs }) => atMs)).toEqual([phone.momentAt('13:00').atMs]);
});

test('a replan and the Diary’s reminder rows scan no entries', async () => {
  const { diary } = await phoneWith([NIGHTLY, afterMeals(90), noteAt('08:00', 'Metformin')]);
  for (const read of [reminderRecords, recentHandReadings])
    expect(await entryScans(diary.sql, (sql) => read(sql, diary.clock.now))).toEqual([]);
});

test.each([
  ['a time past midnight', checkAt('24:00')],
  ['an offset under an hour', afterMeals(59)],
  ['an offset over two hours', afterMeals(121)],
  ['a post-meal check with another context', afterMeals(90, { context: 'night' })],
  ['a note with no text', noteAt('08:00', '')],
])('the table refuses %s', async (_, reminder) => {
  await expect(phoneWith([reminder])).rejects.toThrow('CHECK constraint');
});

test('a test reminder rings in ten seconds, whatever is replanned meanwhile', async () => {
  const phone = await phoneWith([NIGHTLY]);
  const sentMs = phone.diary.clock.now;
  await sendTestReminder(phone.diary, phone.scheduler, testFormat().t);
  await phone.open();
  expect(phone.scheduler.deliverUntil(sentMs + MINUTE_MS)).toMatchObject([{ atMs: sentMs + 10_000 }]);
});

test.each([
  ['the same check', checkAt('08:00'), 'exists'],
  ['the same time with another context', checkAt('08:00', { context: 'night', weekdays: [5, 6] }), 'exists'],
  ['the same post-meal check', afterMeals(90), 'exists'],
  ['a basal reminder for the same insulin', basalAt('22:00', { medicationId: 'basal' }), 'exists'],
  ['the same check on other days', checkAt('08:00', { weekdays: [6, 7] }), null],
  ['the same check, switched off', checkAt('08:00', { enabled: false }), null],
  ['a check beside a basal reminder', checkAt('22:00'), null],
])('saving %s again', async (_, reminder, refusal) => {
  const phone = await phoneWith([checkAt('08:00', { weekdays: [1, 2, 3, 4, 5] }), afterMeals(90), NIGHTLY]);
  expect(await saveReminder(phone.diary, { ...reminder, id: 'second' })).toBe(refusal);
});

test('on a new phone, a backup’s reminders ring, and its last dose keeps tonight quiet', async () => {
  const old = await phoneWith([basalAt('22:00', { medicationId: 'basal' }), checkAt('08:00')]);
  await old.log('21:00', BASAL_DOSE);
  const phone = await phoneWith([], { medications: [], now: '2027-01-06T21:30+01:00' });
  await phone.act(restoreBytes, await backupOf(old.diary));
  expect(phone.waitUntil('01-07 23:00')).toEqual(['01-07 08:00', '01-07 22:00']);
});
