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

test('of two twins, the one with a note counts', async () => {
  const diary = await upgraded(route('a', 'csv'), route('b', 'health', { second: 3, note: 'Shaky' }));
  expect(await diary.sql.all('SELECT DISTINCT note FROM entries WHERE NOT is_duplicate')).toEqual([
    { note: 'Shaky' },
  ]);
});

test('a deleted reading does not come back as its copy, but does with Undo or an export', async () => {
  const diary = await upgraded(route('a', 'csv'), route('b', 'health', { second: 3 }));
  const file = await exportText(diary);
  await deleteEntry(diary, 'a.0');
  expect(await counted(diary)).toBe(47);
  await restoreEntry(diary, 'a.0');
  expect(await counted(diary)).toBe(48);

  await deleteEntry(diary, 'a.0');
  await purgeEntries(diary);
  await importText(diary, file);
  expect(await counted(diary)).toBe(48);
});

test('an export from before a renaming that version 1 did not record doubles no dose', async () => {
  const doses = route('a', 'manual', { glucoseMgdl: null, insulinUnits: 4, medicationId: RAPID.id });
  doses.entries[0].atMs += 12_345;
  const diary = await upgraded(doses);
  const picked = '2024-01-31T00:05:00+01:00,,,,4';
  expect(
    await importText(diary, csvOf('2024-01-31T00:00:12.345+01:00,,,,4,Fisp,rapid', `${picked},Fisp`)),
  ).toMatchObject({
    imported: 0,
  });
  expect(await importText(diary, csvOf(`${picked},Humalog,rapid`))).toMatchObject({ imported: 1 });
});

test.each([
  ['two doses at picked times', 2, null, 0],
  ['one dose with its reading', 1, 100, 0],
  ['one dose at a picked time, which may be another insulin’s', 1, null, 1],
])('an export from before an unrecorded renaming, with %s', async (_, count, glucoseMgdl, imported) => {
  // Months apart, so that they are not compared together.
  const doses = route('a', 'manual', { stepS: 6e6, glucoseMgdl, insulinUnits: 4, medicationId: RAPID.id });
  doses.entries.length = count;
  const diary = await upgraded(doses);
  const file = (await exportText(diary)).replaceAll(RAPID.name, 'Fisp');
  expect(await importText(diary, file)).toMatchObject({ imported });
});

test('two insulins that were always logged together are not taken for a renaming', async () => {
  const doses = route('a', 'manual', {
    second: 7,
    glucoseMgdl: null,
    insulinUnits: 4,
    medicationId: RAPID.id,
  });
  const diary = await upgraded(doses);
  const rows = (await exportText(diary)).split('\r\n').slice(1, -1);
  const file = csvOf(...rows.flatMap((row) => [row.replace('Fiasp,rapid', 'Tresiba,basal'), row]));
  expect(await importText(diary, file)).toMatchObject({ imported: 48 });
  expect(await exportText(diary)).toContain('Tresiba');
});

test.each([
  ['two routes', [route('a'), route('b', '', { second: 3, glucoseMgdl: 102 })], 48],
  ['two routes at one time, one through mmol/L', [route('a'), route('b', '', { glucoseMgdl: 101 })], 48],
  ['three routes', [route('a'), route('b', '', { second: 3 }), route('c', '', { second: 59 })], 48],
  ['a second route with notes', [route('a'), route('b', '', { second: 3, note: 'Shaky' })], 48],
  ['identical rows', [route('a'), route('b')], 96],
  ['two sensors', [route('a'), route('b', '', { second: 3, glucoseMgdl: 103 })], 96],
  ['a one-minute sensor that runs fast', [route('a', '', { stepS: 58 })], 48],
  ['two routes of a one-minute sensor', [0, 3].map((second) => route('a', '', { second, stepS: 60 })), 48],
  ['one route, a second apart', [route('a', '', { stepS: 1 })], 48],
  ['a meter’s double checks', [0, 40].map((second) => route('a', '', { second, stepS: 14_400 })), 96],
])('an export by version 1 with readings from %s counts right', async (_, routes, count) => {
  const rows = routes.flatMap(({ entries }) => entries).sort((one, other) => one.atMs - other.atMs);
  const file = csvOf(
    ...rows.map(
      ({ atMs, glucoseMgdl, note }) => `${new Date(atMs).toISOString()},${glucoseMgdl},,,,,,${note}`,
    ),
  );
  const diary = await openTestDiary();
  expect(await importText(diary, file)).toMatchObject({
    imported: count,
    repeatedReadings: rows.length - count,
  });
  expect(await importText(diary, file)).toMatchObject({ imported: 0 });
});
