import { expect, test } from 'vitest';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { ALL_TIME } from '@/lib/domain/time';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { csvOf, exportText, importText } from '@/tests/support/csv';
import { openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { insertEntries } from '../../entries';
import { putMedication } from '../../medications';
import { readingSeries } from '../../readings';
import { MIGRATIONS } from '..';

const START_MS = Date.parse('2024-01-31T00:00:00+01:00');

/** One import's readings, as version 1 stored them. */
const route = (name, source, { second = 0, stepS = 300, ...values } = {}) => ({
  source,
  entries: Array.from({ length: 48 }, (_, index) => ({
    id: `${name}.${index}`,
    ...valuesAt(START_MS + (index * stepS + second) * 1000, { glucoseMgdl: 100, ...values }),
  })),
});

async function upgraded(...routes) {
  const sql = await openMemorySqlite();
  await sql.exec(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
  await putMedication(sql, RAPID);
  for (const { entries, source } of routes) await insertEntries(sql, entries, source, 0);
  return openTestDiary({ file: sql.bytes() });
}

const counted = async ({ sql }) => (await readingSeries(sql, ALL_TIME)).mgdl.length;

test.each([
  ['a file, then the health store', [route('a', 'csv'), route('b', 'health', { second: 59 })], 48],
  ['the health store, then a file', [route('a', 'health', { second: 20 }), route('b', 'csv')], 48],
  ['two files, one through mmol/L', [route('a', 'csv'), route('b', 'csv', { glucoseMgdl: 102 })], 48],
  ['two apps in one sync', [route('a', 'health'), route('a.', 'health', { second: 3 })], 48],
  [
    'three routes',
    [route('a', 'csv'), route('b', 'csv', { second: 3 }), route('c', 'health', { second: 9 })],
    48,
  ],
  ['one file’s own neighbours', [route('a', 'csv', { stepS: 30 })], 48],
  ['a one-minute sensor that runs fast', [route('a', 'health', { stepS: 58 })], 48],
  ['a minute apart', [route('a', 'csv'), route('b', 'health', { second: 60 })], 96],
  ['3 mg/dL apart', [route('a', 'csv'), route('b', 'health', { glucoseMgdl: 103 })], 96],
  ['a sensor and a meter', [route('a', 'csv'), route('b', 'manual')], 96],
])('readings that version 1 stored from %s count right, and none is deleted', async (_, routes, count) => {
  const diary = await upgraded(...routes);
  expect(await counted(diary)).toBe(count);
  expect(await diary.sql.all('SELECT count(*) AS count FROM entries')).toEqual([
    { count: routes.length * 48 },
  ]);

  const file = await exportText(diary);
  const newPhone = await openTestDiary();
  await importText(newPhone, file);
  expect(await counted(newPhone)).toBe(count);
  expect(await importText(diary, file)).toMatchObject({ imported: 0 });
});

test('of two copies, the one with a note counts', async () => {
  const diary = await upgraded(route('a', 'csv'), route('b', 'health', { second: 3, note: 'Shaky' }));
  expect(await diary.sql.all('SELECT DISTINCT note FROM entries WHERE NOT is_duplicate')).toEqual([
    { note: 'Shaky' },
  ]);
});

test('a deleted reading comes back with Undo, but not as its copy or from an export', async () => {
  const diary = await upgraded(route('a', 'csv'), route('b', 'health', { second: 3 }));
  const file = await exportText(diary);
  await deleteEntry(diary, 'a.0');
  expect(await counted(diary)).toBe(47);
  await restoreEntry(diary, 'a.0');
  expect(await counted(diary)).toBe(48);

  await deleteEntry(diary, 'a.0');
  await purgeEntries(diary);
  await importText(diary, file);
  expect(await counted(diary)).toBe(47);
});

test('an export from before an insulin was renamed doubles no dose', async () => {
  const diary = await upgraded(
    route('a', 'manual', { glucoseMgdl: null, insulinUnits: 4, medicationId: RAPID.id }),
  );
  const file = (await exportText(diary)).replaceAll(RAPID.name, 'Fisp');
  expect(await importText(diary, file)).toMatchObject({ imported: 0 });
});

test('an export by version 1, with both copies, adds nothing to its own diary and all to another', async () => {
  const routes = [route('a', 'csv'), route('b', 'health', { second: 3, glucoseMgdl: 102 })];
  const rows = routes.flatMap(({ entries }) => entries);
  const file = csvOf(
    ...rows.map(({ atMs, glucoseMgdl }) => `${new Date(atMs).toISOString()},${glucoseMgdl}`),
  );
  expect(await importText(await upgraded(...routes), file)).toMatchObject({
    imported: 0,
    alreadyPresent: 96,
  });
  expect(await importText(await openTestDiary(), file)).toMatchObject({ imported: 96 });
});

test.each([
  [
    [71, 69],
    [71, 69],
  ],
  [
    [53, 55],
    [53, 55],
  ],
  [
    [71, 69, 69],
    [71, 69],
  ],
  [[68, 69], [68]],
])('of the readings %j seconds apart, format 3 shows %j', async (values, shown) => {
  const routes = values.map((glucoseMgdl, place) =>
    route(`r${place}`, 'csv', { second: place * 3, glucoseMgdl }),
  );
  const { mgdl } = await readingSeries((await upgraded(...routes)).sql, ALL_TIME);
  expect(mgdl).toEqual(Array(48).fill(shown).flat());
});
