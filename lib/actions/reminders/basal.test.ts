import { expect, test } from 'vitest';
import { describeHandover } from '@/lib/domain/reminders/wording';
import { BASAL, RAPID } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { BASAL_DOSE, basalAt, LEVEMIR, phoneWith } from '@/tests/support/reminders';
import { deleteEntry, restoreEntry } from '../deleteEntry';
import { removeMedication, saveMedication } from '../profile/medications';
import { readHandover } from './edit';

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

// prettier-ignore
test.each([
  [[FOR_LEVEMIR], [LEVEMIR], /at 22:00 will be switched off/, ['01-07 20:00']],
  [[], [LEVEMIR], /at 22:00 will be for .?Levemir/, ['01-07 22:00']],
  [[FOR_LEVEMIR], [LEVEMIR, LANTUS], /at 22:00 will keep ringing/, ['01-06 22:00', '01-07 20:00', '01-07 22:00']],
])('deleting Tresiba does to its reminder what the question says: %#', async (others, insulins, words, rings) => {
  const phone = await phoneWith([FOR_TRESIBA, ...others], { medications: [BASAL, ...insulins] });
  expect(describeHandover(await readHandover(phone.diary.sql, BASAL.id), testFormat())).toMatch(words);
  await phone.act(removeMedication, BASAL.id);
  await phone.log('19:30', { insulinUnits: 10, medicationId: LEVEMIR.id });
  expect(phone.waitUntil('01-07 23:00')).toEqual(rings);
});

test('an insulin that is changed to rapid leaves no second reminder for the other, and that is told', async () => {
  const phone = await phoneWith([FOR_LEVEMIR, FOR_TRESIBA], { medications: [BASAL, LEVEMIR] });
  const told = [];
  await phone.act(saveMedication, { ...BASAL, kind: 'rapid' }, ({ outcome }) => told.push(outcome));
  expect([told, phone.waitUntil('23:59')]).toEqual([['switchedOff'], ['01-06 20:00']]);
});
