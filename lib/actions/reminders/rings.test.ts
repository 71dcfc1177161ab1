import { expect, test } from 'vitest';
import { answerOf, awaitsPostMealReading } from '@/lib/domain/reminders/rings';
import { BASAL } from '@/tests/support/diary';
import { afterMeals, basalAt, checkAt, LEVEMIR, phoneWith } from '@/tests/support/reminders';
import { saveReminder } from './edit';
import { snoozeRing, startRecheck } from './followUps';

const MORNING = { now: '2027-01-06T06:00+01:00' };

/** What Log now would open at that time, for all that is in the tray. */
async function answerAt(phone, time) {
  phone.waitUntil(time);
  const { situation } = await phone.replan();
  return answerOf(await phone.scheduler.shown(), situation);
}

test('a basal ring names its insulin and no dose', async () => {
  const phone = await phoneWith([basalAt('22:00', { medicationId: LEVEMIR.id })], {
    medications: [BASAL, LEVEMIR],
  });
  expect(await answerAt(phone, '22:00')).toEqual({
    startAt: 'insulin',
    context: 'bedtime',
    medicationId: LEVEMIR.id,
  });
});

test('a check and a basal reminder make one entry, which starts at glucose', async () => {
  const phone = await phoneWith([checkAt('22:00', { context: 'night' }), basalAt('22:00')]);
  expect(await answerAt(phone, '22:01')).toEqual({
    startAt: 'glucose',
    context: 'night',
    medicationId: BASAL.id,
  });
});

test.each([
  ['09:00', [], 'fasting'],
  ['09:01', [], undefined],
  ['18:00', [], undefined],
  ['08:00', [['07:30', { carbsGrams: 40 }]], undefined],
])('answered at %s after %j, the 07:00 ring brings the context %s', async (time, entries, context) => {
  const phone = await phoneWith([checkAt('07:00')], MORNING);
  phone.waitUntil('07:00');
  for (const entry of entries) await phone.log(...entry);
  expect(await answerAt(phone, time)).toEqual({ startAt: 'glucose', context });
});

test('snoozing an old ring does not make its context fit again', async () => {
  const phone = await phoneWith([checkAt('07:00')], MORNING);
  phone.waitUntil('18:00');
  await phone.act(snoozeRing, (await phone.scheduler.shown())[0]);
  expect(await answerAt(phone, '18:15')).toEqual({ startAt: 'glucose' });
});

test('a ring brings the context that its reminder has now', async () => {
  const phone = await phoneWith([checkAt('07:00')], MORNING);
  phone.waitUntil('07:01');
  await phone.act(saveReminder, checkAt('07:00', { context: 'other' }));
  expect((await answerAt(phone, '07:02')).context).toBe('other');
});

test.each([
  ['14:09', [], false],
  ['14:10', [], true],
  ['14:30', [], true],
  ['16:30', [], true],
  ['16:31', [], false],
  ['15:00', [['14:40', { glucoseMgdl: 140 }, 'health']], true],
  ['16:00', [['15:45', { glucoseMgdl: 140 }]], false],
  ['15:10', [['15:00', { carbsGrams: 30 }]], false],
])(
  'at %s after %j, a reading would answer the post-meal check of 14:30: %s',
  async (time, entries, isUnanswered) => {
    const phone = await phoneWith([afterMeals(90)]);
    await phone.log('13:00', { glucoseMgdl: 100, context: 'beforeMeal' });
    phone.waitUntil(time);
    for (const entry of entries) await phone.log(...entry);
    const { situation } = await phone.replan();
    expect(awaitsPostMealReading(phone.momentAt(time).atMs, situation)).toBe(isUnanswered);
  },
);

test.each([
  ['15:00', '15:15', 'other'],
  ['23:00', '23:15', undefined],
])('the recheck of a low at %s, answered at %s, is not "Before meal"', async (low, time, context) => {
  const phone = await phoneWith([afterMeals(90)]);
  const id = await phone.log(low, { glucoseMgdl: 60, carbsGrams: 15 });
  await phone.act(startRecheck, { id, ...phone.momentAt(low) });
  expect(await answerAt(phone, time)).toEqual({ startAt: 'glucose', context });
});
