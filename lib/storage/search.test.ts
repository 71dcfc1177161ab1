import { beforeAll, expect, test } from 'vitest';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { everyMinutes } from '@/tests/support/charts';
import { fillDiary } from '@/tests/support/generatedDiary';
import { entryScans } from '@/tests/support/queryPlans';
import { deleteEntry } from '../actions/deleteEntry';
import { BLANK_SEARCH, SEARCH_TEXT_MAX } from '../domain/search/search';
import { dayOf, HOUR_MS } from '../domain/time';
import { putDiaryNote } from './diaryNotes';
import { findEntries } from './search';
import { findSensorLows } from './searchLows';

const TUJEO = { ...BASAL, name: 'Туджео' };
const SCOPE = { medications: [RAPID, TUJEO], unit: 'mgdl', limit: 50 };
const START = valuesAt('2027-01-04T20:00:00+01:00');

const ENTRIES = {
  cafe: { carbsGrams: 15, note: 'Café au lait', context: 'fasting' },
  hedgehog: { glucoseMgdl: 69, note: 'Торт «Ёжик» #Чай' },
  percent: { glucoseMgdl: 70, note: '70% dark' },
  underscore: { glucoseMgdl: 180, note: 'a_b "Joe’s" \\' },
  pizza: {
    glucoseMgdl: 181,
    carbsGrams: 90,
    insulinUnits: 8,
    medicationId: RAPID.id,
    note: '#Pizza 🍕\nlate',
  },
  pizzaNight: { glucoseMgdl: 182, context: 'night', note: '#pizzanight' },
  basal: { insulinUnits: 14, medicationId: BASAL.id },
  bareLow: { glucoseMgdl: 50 },
  deleted: { glucoseMgdl: 45, note: 'cafe #pizza' },
};

let diary;
beforeAll(async () => {
  diary = await openTestDiary({ medications: SCOPE.medications });
  const rows = Object.entries(ENTRIES).map(([id, values], hour) =>
    valuesAt(START.atMs + hour * HOUR_MS, { id, ...values }),
  );
  await addEntries(diary, rows, 'csv');
  await deleteEntry(diary, 'deleted');
});

async function idsFound(search, scope) {
  const { entries } = await findEntries(diary.sql, { ...BLANK_SEARCH, ...search }, { ...SCOPE, ...scope });
  return entries.map(({ id }) => id);
}

const SEARCHES = [
  [{ text: 'CAFE' }, ['cafe']],
  [{ text: 'ежик' }, ['hedgehog']],
  [{ text: '%' }, ['percent']],
  [{ text: '_' }, ['underscore']],
  [{ text: `"joe's" \\` }, ['underscore']],
  [{ text: "' OR 1=1 --" }, []],
  [{ text: '🍕' }, ['pizza']],
  [{ text: ' late  pizza ' }, ['pizza']],
  [{ text: 'туджЕО' }, ['basal']],
  [{ text: 'fiasp pizza' }, ['pizza']],
  [{ text: 'pizza' }, ['pizzaNight', 'pizza']],
  [{ text: 'a '.repeat(SEARCH_TEXT_MAX / 2), level: 'highs' }, ['pizzaNight', 'pizza']],
  [{ tag: '#PIZZA' }, ['pizza']],
  [{ text: '#pizza' }, ['pizza']],
  [{ text: '#piz' }, []],
  [{ text: 'cafe', hasInsulin: true }, []],
  [
    { span: { firstDay: dayOf(START) + 1, lastDay: dayOf(START) + 1 } },
    ['bareLow', 'basal', 'pizzaNight', 'pizza'],
  ],
  [{ tag: '#чай' }, ['hedgehog']],
  [{ level: 'lows' }, ['bareLow', 'hedgehog']],
  [{ level: 'highs' }, ['pizzaNight', 'pizza']],
  [{ level: 'lows', hasNote: true }, ['hedgehog']],
  [{ context: 'night', text: 'pizza' }, ['pizzaNight']],
  [{ hasCarbs: true }, ['pizza', 'cafe']],
  [{ hasInsulin: true }, ['basal', 'pizza']],
  [{ hasCarbs: true, hasInsulin: true }, ['pizza']],
  [{ level: 'lows', span: { firstDay: dayOf(START), lastDay: dayOf(START) } }, ['hedgehog']],
  [
    { level: 'lows', span: { fromMs: START.atMs + 2 * HOUR_MS, toMs: START.atMs + 9 * HOUR_MS } },
    ['bareLow'],
  ],
];

test.each(SEARCHES)('%j finds %j', async (search, ids) => {
  expect(await idsFound(search)).toEqual(ids);
});

test('181 mg/dL is no high while it shows as 10.0 mmol/L', async () => {
  expect(await idsFound({ level: 'highs' }, { unit: 'mmol' })).toEqual(['pizzaNight']);
});

test('no search scans the entries', async () => {
  const scans = await entryScans(diary.sql, async (sql) => {
    for (const [search] of SEARCHES) await findEntries(sql, { ...BLANK_SEARCH, ...search }, SCOPE);
    await findSensorLows(sql, BLANK_SEARCH, 50);
  });
  expect(scans).toEqual([]);
});

test('counting stops past 1,000, and the results go on', async () => {
  const long = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(long, { count: 1500 });
  const find = (limit) => findEntries(long.sql, { ...BLANK_SEARCH, hasInsulin: true }, { ...SCOPE, limit });
  const [first, all] = [await find(25), await find(1600)];
  expect([first.count, all.count, all.entries.length]).toEqual([1001, 1500, 1500]);
  expect(first.entries).toEqual(all.entries.slice(0, 25));
});

async function finderOver(fill) {
  const other = await openTestDiary({ medications: [RAPID, BASAL] });
  await fill(other);
  return (search) => findEntries(other.sql, { ...BLANK_SEARCH, ...search }, SCOPE);
}
const at = (time, id, values) => valuesAt(`2027-01-${time}:00+01:00`, { id, ...values });
const idsOf = ({ entries }) => entries.map(({ id }) => id);

test('a meal is "with insulin" by a rapid dose of its own within 45 minutes', async () => {
  const lasagne = { carbsGrams: 80, note: 'Lasagne' };
  const rapid = { insulinUnits: 6, medicationId: RAPID.id };
  const find = await finderOver((other) =>
    addEntries(other, [
      at('01T18:00', 'dosed', lasagne),
      at('01T17:15', 'dose', rapid),
      at('02T18:00', 'dosed late', lasagne),
      at('02T18:46', 'late dose', rapid),
      at('03T18:00', 'with basal', lasagne),
      at('03T18:05', 'basal', { ...rapid, medicationId: BASAL.id }),
      at('04T18:00', 'before cake', lasagne),
      at('04T18:30', 'cake', { ...rapid, carbsGrams: 40 }),
    ]),
  );
  expect(await find({ text: 'lasagne', hasInsulin: true })).toMatchObject({
    count: 1,
    entries: [{ id: 'dosed' }],
    mealDoses: [{ id: 'dose' }],
  });
  expect(idsOf(await find({ hasInsulin: true }))).toEqual(['cake', 'basal', 'late dose', 'dose']);
  const first = dayOf(at('01T18:00'));
  expect((await find({ text: 'lasagne' })).mealDays).toEqual({ firstDay: first, lastDay: first + 3 });
});

test('the days of the meals found take in the evening before a reading after midnight', async () => {
  const find = await finderOver((other) =>
    addEntries(other, [
      at('01T22:30', 'carbs', { carbsGrams: 90 }),
      at('02T00:30', 'after', { glucoseMgdl: 240, context: 'afterMeal', note: 'Pizza' }),
    ]),
  );
  const first = dayOf(at('01T22:30'));
  expect((await find({ text: 'pizza' })).mealDays).toEqual({ firstDay: first, lastDay: first + 1 });
});

test('diary notes are found by text, tag and period, and are in no count of entries', async () => {
  const find = await finderOver(async (other) => {
    await addEntries(other, [at('02T08:00', 'entry', { glucoseMgdl: 60, note: '#sick day' })]);
    await putDiaryNote(other.sql, 'before', at('01T08:00', '', { note: 'Fièvre #Sick' }), 0);
    await putDiaryNote(other.sql, 'after', at('03T08:00', '', { note: '#sickleave' }), 0);
  });
  expect(await find({ text: '#sick' })).toMatchObject({
    count: 1,
    noteCount: 1,
    entries: [{ id: 'entry' }, { id: 'before' }],
  });
  expect(idsOf(await find({ text: 'fievre' }))).toEqual(['before']);
  expect(idsOf(await find({ hasNote: true }))).toEqual(['after', 'entry', 'before']);
  expect(idsOf(await find({ hasNote: true, level: 'lows' }))).toEqual(['entry']);
  const firstDay = dayOf(at('02T08:00'));
  expect(idsOf(await find({ span: { firstDay, lastDay: firstDay + 1 } }))).toEqual(['after', 'entry']);
});

test('a period alone finds the Diary’s rows, and no search finds a duplicate', async () => {
  const sensor = Array.from({ length: 25 }, (_, minute) =>
    at(`03T08:${10 + minute}`, `s${minute}`, { glucoseMgdl: 99 }),
  );
  const find = await finderOver(async (other) => {
    const low = { glucoseMgdl: 60 };
    await addEntries(
      other,
      [...sensor, at('02T08:00', 'meter', low), at('02T08:00', 'copy', low), at('04T08:00', 'later', low)],
      'csv',
    );
    await addEntries(other, [at('03T09:00', 'meal', { carbsGrams: 30 })]);
    await other.sql.run("UPDATE entries SET is_duplicate = 1 WHERE id = 'copy'");
  });
  const firstDay = dayOf(at('01T08:00'));
  expect(idsOf(await find({ span: { firstDay, lastDay: firstDay + 2 } }))).toEqual(['meal', 'meter']);
  expect(await find({ level: 'lows' })).toMatchObject({
    count: 2,
    entries: [{ id: 'later' }, { id: 'meter' }],
  });
});

test('with a sensor the Lows filter finds each low once, and with a meter alone each reading', async () => {
  const other = await openTestDiary();
  const from = (time, minutes, values) => everyMinutes(minutes, `2027-01-${time}:00+01:00`, values);
  const find = async (span, limit = 50) => {
    const found = await findSensorLows(other.sql, { ...BLANK_SEARCH, span }, limit);
    return found && [found.hasMore, ...found.lows.map(({ lowest }) => lowest.mgdl)];
  };
  await addEntries(other, [...from('01T08:00', 0, [140]), ...from('01T12:00', 17, [58, 65])], 'csv');
  expect(await find(null)).toBeNull();

  await addEntries(other, from('03T15:47', 17, [...Array(27).fill(99), 68, 66, 50, 99, 99, 62]), 'csv');
  expect(await find(null)).toEqual([false, 62, 50, 65, 58]);
  expect(await find(null, 3)).toEqual([true, 62]);
  const fourth = dayOf(at('04T12:00'));
  expect(await find({ firstDay: fourth, lastDay: fourth })).toEqual([false, 62]);
});
