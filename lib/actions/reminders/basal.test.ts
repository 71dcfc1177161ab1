import { expect, test } from 'vitest';
import { allReminders } from '@/lib/storage/reminders';
import { BASAL, RAPID } from '@/tests/support/diary';
import { BASAL_DOSE, basalAt, LEVEMIR, phoneWith } from '@/tests/support/reminders';
import { deleteEntry, restoreEntry } from '../deleteEntry';
import { removeMedication, saveMedication } from '../profile/medications';

const NIGHTLY = basalAt('22:00');
const LANTUS = { ...BASAL, id: 'lantus', name: 'Lantus' };

test('a dose at 21:55 keeps tonight quiet, says why, and leaves tomorrow ringing', async () => {
  const phone = await phoneWith([NIGHTLY]);
  expect(await phone.status(NIGHTLY)).toEqual(['Next: today, 22:00']);
  await phone.log('21:55', BASAL_DOSE);
  expect(await phone.status(NIGHTLY)).toEqual(['Logged at 21:55', 'Next: tomorrow, 22:00']);
  expect(phone.waitUntil('23:00')).toEqual([]);
  expect(await phone.status(NIGHTLY)).toEqual(['Logged at 21:55', 'Next: tomorrow, 22:00']);
  expect(phone.waitUntil('01-08 00:00')).toEqual(['01-07 22:00']);
});

test.each([
  ['deleting the dose at 21:57 brings tonight back', [deleteEntry], ['01-06 22:00']],
  ['undoing that silences it again', [deleteEntry, restoreEntry], []],
])('%s', async (_, actions, rings) => {
  const phone = await phoneWith([NIGHTLY]);
  const id = await phone.log('21:55', BASAL_DOSE);
  phone.waitUntil('21:57');
  for (const action of actions) await phone.act(action, id);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test.each([
  ['21:40', BASAL_DOSE, []],
  ['19:00', BASAL_DOSE, []],
  ['18:59', BASAL_DOSE, ['01-06 22:00']],
  ['00:20', BASAL_DOSE, ['01-06 22:00']],
  ['21:40', { insulinUnits: 4, medicationId: RAPID.id }, ['01-06 22:00']],
  ['21:40', { glucoseMgdl: 120 }, ['01-06 22:00']],
])('an entry at %s with %o leaves the rings %o', async (time, values, rings) => {
  const phone = await phoneWith([NIGHTLY]);
  await phone.log(time, values);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test('a dose before midnight silences a reminder after it', async () => {
  const phone = await phoneWith([basalAt('00:30')]);
  await phone.log('23:00', BASAL_DOSE);
  expect(phone.waitUntil('01-08 12:00')).toEqual(['01-08 00:30']);
});

test.each([
  ['19:59', ['01-06 22:00']],
  ['20:00', []],
])('after a basal reminder at 18:00, a dose at %s leaves the rings %o', async (time, rings) => {
  const phone = await phoneWith([basalAt('18:00'), NIGHTLY]);
  phone.waitUntil('18:01');
  await phone.log(time, BASAL_DOSE);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test.each([
  ['its own insulin', BASAL.id, []],
  ['another insulin', LANTUS.id, ['01-06 22:00']],
  ['no insulin', null, ['01-06 22:00']],
])('among several insulins, a reminder for %s', async (_, medicationId, rings) => {
  const phone = await phoneWith([basalAt('22:00', { medicationId })], { medications: [BASAL, LANTUS] });
  await phone.log('21:40', BASAL_DOSE);
  expect(phone.waitUntil('23:59')).toEqual(rings);
});

test.each(['deleted', 'archived'])('a reminder whose insulin is %s goes on ringing', async (fate) => {
  const medications = [BASAL, LANTUS, LEVEMIR];
  const phone = await phoneWith([basalAt('22:00', { medicationId: LANTUS.id })], { medications });
  if (fate === 'archived') await phone.log('08:00', { insulinUnits: 10, medicationId: LANTUS.id });
  await phone.act(removeMedication, LANTUS.id);
  await phone.log('21:40', BASAL_DOSE);
  expect(phone.waitUntil('01-08 00:00')).toEqual(['01-06 22:00', '01-07 22:00']);
});

test.each(['ios', 'android'])(
  'on %s it rings for 13 weeks after a silenced night, unopened',
  async (system) => {
    const phone = await phoneWith([NIGHTLY], { system });
    await phone.log('21:40', BASAL_DOSE);
    const kinds = phone.scheduler.requests().map(({ trigger }) => trigger.kind);
    expect(kinds.sort()).toEqual([...Array(13).fill('once'), ...Array(6).fill('weekly')]);

    const nights = Array.from({ length: 91 }, (_, day) => new Date(Date.UTC(2027, 0, 7 + day)));
    expect(phone.waitUntil('04-07 23:00')).toEqual(
      nights.map((day) => `${day.toISOString().slice(5, 10)} 22:00`),
    );
    await phone.open();
    expect(phone.scheduler.requests().map(({ trigger }) => trigger.kind)).toEqual(['daily']);
  },
);

test('logging the dose takes a reminder that has rung out of the tray, and a rapid dose does not', async () => {
  const phone = await phoneWith([NIGHTLY]);
  phone.waitUntil('22:01');
  await phone.log('22:03', { insulinUnits: 2, medicationId: RAPID.id });
  expect(await phone.scheduler.shown()).toHaveLength(1);
  await phone.log('22:05', BASAL_DOSE);
  expect(await phone.scheduler.shown()).toEqual([]);
});

const FOR_TRESIBA = basalAt('22:00', { medicationId: BASAL.id });
const FOR_LEVEMIR = basalAt('20:00', { medicationId: LEVEMIR.id });

test('another insulin’s reminder at 20:00 does not shorten the quiet window before 22:00', async () => {
  const phone = await phoneWith([FOR_LEVEMIR, FOR_TRESIBA], { medications: [BASAL, LEVEMIR] });
  expect(phone.waitUntil('20:30')).toEqual(['01-06 20:00']);
  await phone.log('20:30', BASAL_DOSE);
  expect(phone.waitUntil('23:59')).toEqual([]);
});

const stored = async ({ diary }) =>
  (await allReminders(diary.sql)).map(({ minuteOfDay, medicationId, weekdays }) => [
    minuteOfDay / 60,
    medicationId,
    weekdays.length,
  ]);
const TO_LEVEMIR = { moveTo: LEVEMIR.id };
const levemirAt22 = (changes) => basalAt('22:00', { id: 'second', medicationId: LEVEMIR.id, ...changes });

// prettier-ignore
test.each([
  ['deleted', 'delete', [levemirAt22()], [[22, 'levemir', 7]]],
  ['moved', TO_LEVEMIR, [], [[22, 'levemir', 7]]],
  ['moved beside another', TO_LEVEMIR, [FOR_LEVEMIR], [[20, 'levemir', 7], [22, 'levemir', 7]]],
  ['moved onto its duplicate', TO_LEVEMIR, [levemirAt22()], [[22, 'levemir', 7]]],
  ['moved onto a weekend duplicate', TO_LEVEMIR, [levemirAt22({ weekdays: [6, 7] })], [[22, 'levemir', 5], [22, 'levemir', 2]]],
  ['kept', { moveTo: null }, [], [[22, null, 7]]],
])('when Tresiba is deleted or made rapid, its reminder can be %s', async (_, choice, others, expected) => {
  for (const [action, insulin] of [[removeMedication, BASAL.id], [saveMedication, { ...BASAL, kind: 'rapid' }]]) {
    const phone = await phoneWith([FOR_TRESIBA, ...others], { medications: [BASAL, LEVEMIR] });
    await phone.act(action, insulin, choice);
    expect(await stored(phone)).toEqual(expected);
  }
});

const add = (phone, name, kind = 'basal') => phone.act(saveMedication, { name, kind, rxcui: null });

test('a reminder made before any insulin takes the first basal one, and keeps it', async () => {
  const phone = await phoneWith([basalAt('22:00', { medicationId: null })], { medications: [] });
  await add(phone, 'Fiasp', 'rapid');
  const tresiba = await add(phone, 'Tresiba');
  const levemir = await add(phone, 'Levemir');
  await phone.log('21:00', { insulinUnits: 8, medicationId: levemir.id });
  expect(phone.waitUntil('23:00')).toEqual(['01-06 22:00']);
  await phone.log('01-07 21:00', { insulinUnits: 8, medicationId: tresiba.id });
  expect(phone.waitUntil('23:00')).toEqual([]);
});

test('a reminder that was kept takes an archived insulin that is added again', async () => {
  const phone = await phoneWith([NIGHTLY]);
  await phone.log('08:00', BASAL_DOSE);
  await phone.act(removeMedication, BASAL.id, { moveTo: null });
  await add(phone, 'Tresiba');
  expect(await stored(phone)).toEqual([[22, BASAL.id, 7]]);
});

test('a reminder with no insulin does not pass to one that is added, left over or renamed', async () => {
  const phone = await phoneWith([basalAt('22:00', { medicationId: null })], {
    medications: [BASAL, LEVEMIR],
  });
  await phone.act(removeMedication, (await add(phone, 'Lantus')).id);
  await phone.act(removeMedication, LEVEMIR.id);
  await phone.act(saveMedication, { ...BASAL, name: 'Green pen' });
  expect(await stored(phone)).toEqual([[22, null, 7]]);
});

test.each([
  ['00:00', '23:20', '23:45', ['Logged at 23:20', 'Next: Fri 8 Jan, 00:00']],
  ['00:00', '23:20', '01-07 12:00', ['Next: tomorrow, 00:00']],
  ['00:00', '23:20', '01-07 23:15', ['Next: tomorrow, 00:00']],
  ['00:00', '23:20', '01-07 23:45', ['Next: tomorrow, 00:00']],
  ['00:30', '01-07 00:10', '01-07 12:00', ['Logged at 00:10', 'Next: tomorrow, 00:30']],
  ['00:30', '01-07 00:10', '01-07 23:45', ['Next: tomorrow, 00:30']],
])('a reminder at %s, logged at %s, says at %s: %j', async (time, logged, looked, status) => {
  const reminder = basalAt(time);
  const phone = await phoneWith([reminder]);
  await phone.log(logged, BASAL_DOSE);
  phone.waitUntil(looked);
  expect(await phone.status(reminder)).toEqual(status);
});
