import { expect, test } from 'vitest';
import { BASAL } from '@/tests/support/diary';
import { afterMeals, BASAL_DOSE, basalAt, checkAt, noteAt, phoneWith } from '@/tests/support/reminders';
import { saveReminder } from './edit';
import { snoozeRing, startRecheck } from './followUps';

const SIX_DAYS = { weekdays: [1, 2, 3, 4, 5, 6] };
const morningChecks = (count) =>
  Array.from({ length: count }, (_, index) => checkAt(`0${index}:00`, SIX_DAYS));
const datedFor = ({ scheduler }, { id }) =>
  scheduler.requests().filter(({ prompt, trigger }) => prompt.sourceId === id && trigger.kind === 'once')
    .length;

test('a reminder that would not fit is refused, new or switched on, and the others are untouched', async () => {
  const phone = await phoneWith(morningChecks(8));
  const ninth = checkAt('18:00', SIX_DAYS);
  expect(await phone.act(saveReminder, ninth)).toBe('tooMany');
  expect(await phone.act(saveReminder, { ...ninth, enabled: false })).toBeNull();
  expect(await phone.act(saveReminder, ninth)).toBe('tooMany');
  expect(phone.scheduler.requests()).toHaveLength(48);
  expect(await phone.act(saveReminder, checkAt('18:00'))).toBeNull();
});

test('a reminder needs a day', async () => {
  const phone = await phoneWith([]);
  expect(await phone.act(saveReminder, checkAt('18:00', { weekdays: [] }))).toBe('noDays');
});

test('basal reminders are skipped first, and a check with no requests left for that rings', async () => {
  const [check, basal] = [checkAt('21:50'), basalAt('22:00')];
  const phone = await phoneWith([...morningChecks(6), check, basal]);
  await phone.log('21:40', { glucoseMgdl: 120, ...BASAL_DOSE });
  expect(datedFor(phone, basal)).toBe(13);
  expect((await phone.status(check))[0]).toMatch(/^Logged at 21:40, but there are too many/);
  expect(phone.waitUntil('23:59')).toEqual(['01-06 21:50']);
});

test('a note reminder is skipped before a check', async () => {
  const phone = await phoneWith([...morningChecks(7), checkAt('21:50'), noteAt('22:00', 'Metformin')]);
  await phone.log('21:40', { glucoseMgdl: 120, note: 'Metformin' });
  expect(phone.waitUntil('23:59')).toEqual(['01-06 21:50']);
});

test('a basal dose, three tablets and a reading can all be skipped at once', async () => {
  const tablets = ['Metformin', 'Gliclazide', 'Statin'];
  const reminders = [basalAt('22:00'), checkAt('22:00'), ...tablets.map((text) => noteAt('22:00', text))];
  const phone = await phoneWith(reminders);
  await phone.log('21:50', { glucoseMgdl: 120, ...BASAL_DOSE, note: tablets.join('\n') });
  expect(phone.waitUntil('23:59')).toEqual([]);
  expect([datedFor(phone, reminders[0]), phone.scheduler.mostPending]).toEqual([13, 60]);
});

test('skipped reminders share the dated requests, but never get under 4 weeks', async () => {
  const insulins = ['one', 'two', 'three'].map((id) => ({ ...BASAL, id, name: id }));
  const basals = insulins.map(({ id }) => basalAt('22:00', { id, medicationId: id }));
  const phone = await phoneWith([...morningChecks(6), ...basals], { medications: insulins });
  for (const { id } of insulins) await phone.log('21:40', { ...BASAL_DOSE, medicationId: id });
  expect(basals.map((basal) => datedFor(phone, basal)).sort()).toEqual([0, 5, 6]);
  expect(phone.scheduler.mostPending).toBe(60);
  expect(phone.waitUntil('23:59')).toEqual(['01-06 22:00']);
});

test('the fullest list still holds every meal, a snooze of each reminder and a recheck', async () => {
  const phone = await phoneWith([afterMeals(120)]);
  let minute = 0;
  while (!(await phone.act(saveReminder, checkAt(`13:${minute++}`))));
  for (const time of ['13:00', '13:31', '14:02', '14:33', '15:04']) {
    phone.waitUntil(time);
    await phone.log(time, { carbsGrams: 10 });
  }
  const rings = await phone.scheduler.shown();
  for (const ring of rings) await phone.act(snoozeRing, ring);
  await phone.act(startRecheck, { id: 'low', ...phone.momentAt('15:04') });
  expect(rings).toHaveLength(27);
  expect(phone.scheduler.mostPending).toBeLessThanOrEqual(60);
  expect(phone.waitUntil('23:59')).toHaveLength(rings.length + 1 + 4);
});
