import { expect, test } from 'vitest';
import { latestMealChecks } from '@/lib/domain/reminders/outlook';
import { entryById, updateEntry } from '@/lib/storage/entries';
import { afterMeals, basalAt, checkAt, phoneWith } from '@/tests/support/reminders';
import { deleteEntry, restoreEntry } from '../deleteEntry';
import { cancelEating, startEating } from './followUps';

const AFTER_90 = afterMeals(90);
const CARBS = { carbsGrams: 45 };
const BEFORE_MEAL = { glucoseMgdl: 110, context: 'beforeMeal' };
const LOW = { glucoseMgdl: 60, context: 'beforeMeal' };
const READING = { glucoseMgdl: 120 };
const EATING = 'Eating now';

function eatAt(phone, time) {
  phone.waitUntil(time);
  return phone.act(startEating);
}

async function ringsAfter(reminder, entries) {
  const phone = await phoneWith([reminder]);
  for (const [time, values, source] of entries)
    await (values === EATING ? eatAt(phone, time) : phone.log(time, values, source));
  return phone.waitUntil('23:59').map((time) => time.slice(6));
}

// prettier-ignore
test.each([
  ['carbs start it', [['13:00', CARBS]], ['14:30']],
  ['a before-meal reading starts it', [['13:00', BEFORE_MEAL]], ['14:30']],
  ['one meal in two entries rings once, from the carbs', [['13:00', BEFORE_MEAL], ['13:10', CARBS]], ['14:40']],
  ['a dessert within 30 min shares it', [['13:00', CARBS], ['13:30', CARBS]], ['14:30']],
  ['the 30 min count from the first carbs', [['13:00', CARBS], ['13:20', CARBS], ['13:31', CARBS]], ['14:30', '15:01']],
  ['a reading waits 35 min for its carbs', [['13:00', BEFORE_MEAL], ['13:35', CARBS]], ['15:05']],
  ['and 60 min', [['13:00', BEFORE_MEAL], ['14:00', CARBS]], ['15:30']],
  ['but not 61', [['13:00', BEFORE_MEAL], ['14:01', CARBS]], ['14:30', '15:31']],
  ['carbs at 35 and 40 min are one meal', [['13:00', BEFORE_MEAL], ['13:35', CARBS], ['13:40', CARBS]], ['15:05']],
  ['carbs with a low treat it', [['13:00', { ...LOW, ...CARBS }]], []],
  ['so do carbs 30 min after a before-meal low', [['13:00', LOW], ['13:30', CARBS]], []],
  ['or after a sensor’s low', [['13:00', { glucoseMgdl: 60 }, 'health'], ['13:10', CARBS]], []],
  ['carbs 31 min after a low are a meal', [['13:00', LOW], ['13:31', CARBS]], ['15:01']],
  ['a meal after a treated low is timed by itself', [['13:00', { ...LOW, ...CARBS }], ['13:40', CARBS]], ['15:10']],
  ['Eating now starts it', [['13:00', EATING]], ['14:30']],
  ['two taps on it ring once', [['13:00', EATING], ['13:00', EATING], ['13:20', EATING]], ['14:30']],
  ['carbs after it share the ring', [['13:00', EATING], ['13:30', CARBS]], ['14:30']],
  ['so do carbs before it', [['13:00', CARBS], ['13:10', EATING]], ['14:30']],
  ['a before-meal reading waits for it', [['13:00', BEFORE_MEAL], ['13:40', EATING]], ['15:10']],
  ['0 g starts nothing', [['13:00', { carbsGrams: 0 }]], []],
  ['a plain reading starts nothing', [['13:00', READING]], []],
  ['an import starts nothing', [['13:00', CARBS, 'csv']], []],
  ['a meal logged too late starts nothing', [['10:30', CARBS]], []],
  ['a meal logged afterwards rings from its own time', [['12:00', CARBS]], ['13:30']],
  ['a reading 20 min before keeps it quiet', [['13:00', CARBS], ['14:10', READING]], []],
  ['a reading 21 min before does not', [['13:00', CARBS], ['14:09', READING]], ['14:30']],
])('post-meal check: %s', async (_, entries, rings) => {
  expect(await ringsAfter(AFTER_90, entries)).toEqual(rings);
});

test('a post-meal check does not ring on a weekday that is off, or when it is off itself', async () => {
  expect(await ringsAfter(afterMeals(90, { weekdays: [1, 2, 4] }), [['13:00', CARBS]])).toEqual([]);
  expect(await ringsAfter(afterMeals(90, { enabled: false }), [['13:00', CARBS]])).toEqual([]);
});

test('editing, deleting and restoring a meal move its check', async () => {
  const phone = await phoneWith([AFTER_90]);
  const id = await phone.log('13:00', CARBS);
  await phone.act(({ db }) =>
    db.write(['entries'], async (sql) =>
      updateEntry(sql, id, { ...(await entryById(sql, id)), ...phone.momentAt('12:40') }, 0),
    ),
  );
  expect(await phone.status(AFTER_90)).toEqual(['Next: today, 14:10']);
  await phone.act(deleteEntry, id);
  expect(await phone.status(AFTER_90)).toEqual(['Starts with your next meal']);
  expect(phone.scheduler.requests()).toEqual([]);
  await phone.act(restoreEntry, id);
  expect(phone.waitUntil('23:59')).toEqual(['01-06 14:10']);
});

test.each([
  ['a reading 20 min before keeps it quiet', ['17:40', READING], []],
  ['a reading 21 min before does not', ['17:39', READING], ['18:00']],
  ['a sensor reading does not', ['17:55', READING, 'health'], ['18:00']],
  ['an imported reading with a context does not', ['17:55', BEFORE_MEAL, 'csv'], ['18:00']],
  ['carbs alone do not', ['17:55', CARBS], ['18:00']],
])('scheduled check: %s', async (_, entry, rings) => {
  expect(await ringsAfter(checkAt('18:00'), [entry])).toEqual(rings);
});

test('a check on some days rings on those only, and again a week after it was silenced', async () => {
  const reminder = checkAt('18:00', { weekdays: [3, 7] });
  const phone = await phoneWith([reminder]);
  await phone.log('17:50', READING);
  expect(await phone.status(reminder)).toEqual(['Logged at 17:50', 'Next: Sun 10 Jan, 18:00']);
  expect(phone.waitUntil('01-18 00:00')).toEqual(['01-10 18:00', '01-13 18:00', '01-17 18:00']);
});

test('on a day that is off, a post-meal row says that it will not ring', async () => {
  const weekends = afterMeals(90, { weekdays: [6, 7] });
  const phone = await phoneWith([weekends]);
  expect(await phone.status(weekends)).toEqual(['Will not ring today. Starts with a meal on Sat 9 Jan']);
});

test.each([
  [3, 'Will not ring today. Starts with a meal on Wed 13 Jan', []],
  [4, 'Starts with your next meal', ['01-07 00:30']],
])(
  'late on Wednesday, a post-meal row for weekday %i says what a meal would do',
  async (day, status, rings) => {
    const reminder = afterMeals(90, { weekdays: [day] });
    const phone = await phoneWith([reminder]);
    phone.waitUntil('23:00');
    expect(await phone.status(reminder)).toEqual([status]);
    await phone.log('23:00', { carbsGrams: 40 });
    expect(phone.waitUntil('01-07 06:00')).toEqual(rings);
  },
);

test('a diary note silences no check or basal reminder, and starts nothing', async () => {
  const phone = await phoneWith([checkAt('13:00'), basalAt('13:05'), AFTER_90]);
  await phone.note('12:55', '120 before lunch, 45 g, Tresiba 14');
  expect(phone.waitUntil('23:59')).toEqual(['01-06 13:00', '01-06 13:05']);
});

const latestChecks = async (phone) => latestMealChecks((await phone.replan()).situation);

test('Eating now stores no entry, shows its time until a reading answers it, and can be cancelled', async () => {
  const phone = await phoneWith([AFTER_90]);
  await eatAt(phone, '13:00');
  const { mealMs, ...shown } = await latestChecks(phone);
  expect(shown).toEqual({ dueTimes: [phone.momentAt('14:30').atMs], isFromEatingNow: true });
  expect(await phone.diary.sql.all('SELECT id FROM entries UNION SELECT id FROM diary_notes')).toEqual([]);
  await phone.act(cancelEating, mealMs);
  expect([await latestChecks(phone), phone.scheduler.requests()]).toEqual([null, []]);

  await eatAt(phone, '13:05');
  await phone.log('14:20', READING);
  expect(await latestChecks(phone)).toBeNull();
});

test('cancelling Eating now leaves an earlier meal’s check, and the one that logged carbs started', async () => {
  const phone = await phoneWith([AFTER_90]);
  await eatAt(phone, '13:00');
  await eatAt(phone, '13:40');
  await phone.log('13:50', CARBS);
  await phone.act(cancelEating, (await latestChecks(phone)).mealMs);
  expect(await latestChecks(phone)).toMatchObject({ isFromEatingNow: false });
  expect(phone.waitUntil('23:59')).toEqual(['01-06 14:30', '01-06 15:20']);
});
