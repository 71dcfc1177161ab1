import { expect, test } from 'vitest';
import { awaitsRecheck } from '@/lib/domain/reminders/followUps';
import { answerOf, awaitsPostMealReading } from '@/lib/domain/reminders/rings';
import { describeRings } from '@/lib/domain/reminders/wording';
import { dayOf } from '@/lib/domain/time';
import { BASAL } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import {
  afterMeals,
  BASAL_DOSE,
  basalAt,
  checkAt,
  LEVEMIR,
  noteAt,
  phoneWith,
} from '@/tests/support/reminders';
import { saveReminder } from './edit';
import { snoozeRing, startRecheck } from './followUps';
import { storedRings, storeRings } from './storedRings';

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
  ['14:55', [], false],
  ['15:00', [], true],
  ['15:15', [], true],
  ['16:15', [], true],
  ['16:16', [], false],
  ['16:20', [['15:14', { glucoseMgdl: 62 }]], true],
  ['15:20', [['15:14', { glucoseMgdl: 70 }]], false],
])('at %s after %j, a reading would answer the recheck of 15:15: %s', async (time, entries, isDue) => {
  const phone = await phoneWith([]);
  const id = await phone.log('15:00', { glucoseMgdl: 60 });
  await phone.act(startRecheck, { id, ...phone.momentAt('15:00') });
  for (const entry of entries) await phone.log(...entry);
  expect(awaitsRecheck(phone.momentAt(time).atMs, (await phone.replan()).situation)).toBe(isDue);
});

async function allRinging() {
  const reminders = [
    noteAt('22:00', 'Metformin 500'),
    basalAt('22:00'),
    basalAt('22:01', { medicationId: LEVEMIR.id }),
    noteAt('22:02', 'Ozempic'),
    checkAt('22:03'),
  ];
  const phone = await phoneWith(reminders, { medications: [BASAL, LEVEMIR] });
  phone.waitUntil('22:05');
  const rings = await phone.scheduler.shown();
  const ringOf = Object.fromEntries(
    ['tablet', 'tresiba', 'levemir', 'injection', 'check'].map((name, index) => [
      name,
      rings.find(({ prompt }) => prompt.sourceId === reminders[index].id),
    ]),
  );
  return { phone, rings, ringOf, situation: (await phone.replan()).situation };
}

test('the app’s own banner names each insulin and text, in the order of the form', async () => {
  const { phone, rings, situation } = await allRinging();
  const { titles } = describeRings(
    rings,
    situation,
    situation.timeZone,
    dayOf(phone.momentAt('22:05')),
    testFormat(),
  );
  expect(titles.map((title) => title.replace(/\p{Cf}/gu, ''))).toEqual([
    'Scheduled check, 22:03',
    'Tresiba, 22:00',
    'Levemir, 22:01',
    'Metformin 500, 22:00',
    'Ozempic, 22:02',
  ]);
});

test.each([
  [['tablet'], [], 'note', ['Metformin 500']],
  [['tablet'], ['injection', 'check'], 'note', ['Metformin 500', 'Ozempic']],
  [['tablet', 'check'], [], 'glucose', ['Metformin 500']],
  [['tablet', 'tresiba'], [], 'insulin', ['Metformin 500']],
  [['check'], ['tablet'], 'glucose', undefined],
])(
  'Log now for %j, with %j waiting, starts at %s with the lines %j',
  async (chosen, others, startAt, notes) => {
    const { ringOf, situation } = await allRinging();
    const ringsOf = (names) => names.map((name) => ringOf[name]);
    const request = answerOf(ringsOf(chosen), situation, ringsOf(others));
    expect([request.startAt, request.notes]).toEqual([startAt, notes]);
  },
);

test('a tablet that was left unanswered in the morning does not join the evening’s reading', async () => {
  const phone = await phoneWith([noteAt('08:00', 'Metformin 500'), checkAt('18:00')], MORNING);
  expect(await answerAt(phone, '18:01')).toEqual({ startAt: 'glucose', context: 'fasting' });
});

test('the evening’s tablet is logged without the one that was missed in the morning, even after a snooze', async () => {
  const phone = await phoneWith([noteAt('08:00', 'Gliclazide'), noteAt('20:00', 'Metformin 500')], MORNING);
  const evening = { startAt: 'note', notes: ['Metformin 500'] };
  expect(await answerAt(phone, '20:01')).toEqual(evening);
  for (const ring of await phone.scheduler.shown()) {
    await phone.act(snoozeRing, ring);
    await phone.scheduler.dismiss(ring.requestId);
  }
  expect(await answerAt(phone, '20:17')).toEqual(evening);
  await phone.note('20:18', 'Metformin 500');
  expect(await answerAt(phone, '20:19')).toEqual({ startAt: 'note', notes: ['Gliclazide'] });
});

test.each([
  ['09:00', ['Metformin 500']],
  ['09:01', undefined],
  ['18:00', undefined],
])('a check and a tablet of 08:00, answered at %s, give the reading the lines %j', async (time, notes) => {
  const phone = await phoneWith([checkAt('08:00'), noteAt('08:00', 'Metformin 500')], MORNING);
  const request = await answerAt(phone, time);
  expect([request.startAt, request.notes]).toEqual(['glucose', notes]);
});

test.each([
  [checkAt('18:00', { context: 'beforeMeal' }), { startAt: 'glucose', context: 'beforeMeal' }],
  [noteAt('18:00', 'Metformin 500'), { startAt: 'note', notes: ['Metformin 500'] }],
])(
  'a basal ring left from the morning does not choose the insulin at dinner: %#',
  async (dinner, request) => {
    const phone = await phoneWith([basalAt('08:00'), dinner], MORNING);
    expect(await answerAt(phone, '18:01')).toEqual(request);
  },
);

test('stored rings come back at the next start, except those that were answered meanwhile', async () => {
  const { phone, rings, ringOf } = await allRinging();
  expect(await storedRings(phone.diary)).toBeNull();
  await storeRings(phone.diary, rings);
  await phone.log('22:06', { ...BASAL_DOSE, glucoseMgdl: 120, note: 'Metformin 500' });
  expect((await storedRings(phone.diary)).rings).toEqual([ringOf.levemir, ringOf.injection]);
  phone.waitUntil('01-09 12:00');
  expect((await storedRings(phone.diary)).rings).toEqual([ringOf.levemir, ringOf.injection]);
});
