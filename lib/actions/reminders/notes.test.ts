import { expect, test } from 'vitest';
import { allReminders } from '@/lib/storage/reminders';
import { backupOf, restoreBytes } from '@/tests/support/backup';
import { noteAt, phoneWith } from '@/tests/support/reminders';
import { saveReminder } from './edit';
import { snoozeRing } from './followUps';

const EVENING = noteAt('20:00', 'Metformin 500');

test.each([
  ['19:50', 'Metformin 500', []],
  ['17:00', 'Metformin 500', []],
  ['16:59', 'Metformin 500', ['01-06 20:00']],
  ['19:50', 'tired\n  metformin 500 ', []],
  ['19:50', 'Metformin 5000', ['01-06 20:00']],
  ['19:50', 'forgot Metformin 500', ['01-06 20:00']],
])('a note at %s that reads %j leaves the rings %j', async (time, note, rings) => {
  const [withNote, withEntry] = [await phoneWith([EVENING]), await phoneWith([EVENING])];
  await withNote.note(time, note);
  await withEntry.log(time, { glucoseMgdl: 120, note });
  expect([withNote.waitUntil('23:59'), withEntry.waitUntil('23:59')]).toEqual([rings, rings]);
});

test.each([
  ['Metformin 500', '17:59', ['01-06 20:00']],
  ['Metformin 500', '18:00', []],
  ['Gliclazide', '17:59', []],
])('after a reminder for %s at 16:00, a note at %s leaves the rings %j', async (text, time, rings) => {
  const phone = await phoneWith([noteAt('16:00', text), EVENING]);
  phone.waitUntil('16:01');
  await phone.note(time, EVENING.text);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test('the text is in no notification, and a snooze of it ends once the line is logged', async () => {
  const phone = await phoneWith([noteAt('20:00', 'Metformin 500', { id: 'tablet' })]);
  phone.waitUntil('20:01');
  await phone.act(snoozeRing, (await phone.scheduler.shown())[0]);
  expect(JSON.stringify(phone.scheduler.requests())).not.toMatch(/metformin/i);
  expect(phone.waitUntil('20:20')).toEqual(['01-06 20:16']);
  await phone.act(snoozeRing, (await phone.scheduler.shown()).at(-1));
  await phone.note('20:25', 'Metformin 500');
  expect([await phone.scheduler.shown(), phone.waitUntil('23:59')]).toEqual([[], []]);
});

test('two texts can share a time, but one text cannot have it twice', async () => {
  const { diary } = await phoneWith([EVENING]);
  expect(await saveReminder(diary, noteAt('20:00', 'Gliclazide'))).toBeNull();
  expect(await saveReminder(diary, noteAt('20:00', 'METFORMIN 500'))).toBe('exists');
});

test('note reminders survive a backup, and the restored note keeps tonight quiet', async () => {
  const reminders = [noteAt('09:00', "Оземпик 0,5 'pen'", { weekdays: [7] }), EVENING];
  const old = await phoneWith(reminders);
  await old.note('19:00', EVENING.text);
  const phone = await phoneWith([], { medications: [], now: '2027-01-06T19:30+01:00' });
  await phone.act(restoreBytes, await backupOf(old.diary));
  expect(await allReminders(phone.diary.sql)).toEqual(reminders);
  expect(phone.waitUntil('01-10 12:00')).toEqual([
    '01-07 20:00',
    '01-08 20:00',
    '01-09 20:00',
    '01-10 09:00',
  ]);
});
