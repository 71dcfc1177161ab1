import { beforeAll, expect, test } from 'vitest';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { entryScans } from '@/tests/support/queryPlans';
import { deleteEntry } from '../actions/deleteEntry';
import { BLANK_SEARCH, SEARCH_TEXT_MAX } from '../domain/search/search';
import { dayOf, HOUR_MS } from '../domain/time';
import { findEntries } from './search';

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
