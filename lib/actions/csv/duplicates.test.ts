import { expect, test } from 'vitest';
import { describeImport } from '@/lib/domain/csv/report';
import { ALL_TIME, HOUR_MS } from '@/lib/domain/time';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { entryById } from '@/lib/storage/entries';
import { loggedEntries } from '@/lib/storage/logged';
import { allMedications, putMedication } from '@/lib/storage/medications';
import { csvOf, exportText, importText } from '@/tests/support/csv';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { removeMedication } from '../profile/medications';
import { saveEntries } from '../saveEntries';

const AT = '2024-01-31T08:30:00+01:00';
const MEAL = valuesAt('2024-01-31T08:30:12.750+01:00', {
  glucoseMgdl: 142,
  insulinUnits: 4,
  medicationId: RAPID.id,
});
const NOTHING_NEW = { imported: 0, alreadyPresent: 1 };

async function diaryWith(values, source) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  const [id] = await addEntries(diary, [values], source);
  const edit = async (changes) => {
    const original = await entryById(diary.sql, id);
    await saveEntries(diary, [{ ...original, ...changes }], original);
  };
  return { diary, id, edit, exported: await exportText(diary) };
}

test('identical rows all come in the first time, however far apart, and none the second', async () => {
  const { diary } = await diaryWith(MEAL);
  const sensor = Array.from(
    { length: 9000 },
    (_, index) => `${new Date(1e12 + index * 3e5).toISOString()},120`,
  );
  const file = csvOf(`${AT},,,30`, `${AT},,,30`, ...sensor, `${AT},,,30`);
  expect(await importText(diary, file)).toMatchObject({ imported: 9003, alreadyPresent: 0 });
  expect(await importText(diary, file)).toMatchObject({ imported: 0, alreadyPresent: 9003 });
});

test.each([
  ['another offset and case', '2024-01-31T07:30:12Z,142,,,4,FIASP,rapid', 0],
  ['its time rounded to the second', '2024-01-31 08:30:13,142,,,4,Fiasp', 0],
  ['its seconds dropped', '1/31/2024 8:30,142,,,4,Fiasp', 0],
  ['another second', '2024-01-31 08:30:40,142,,,4,Fiasp', 0],
  ['a time six minutes later', '2024-01-31 08:36,142,,,4,Fiasp', 1],
  ['another dose', `${AT},142,,,4.5,Fiasp`, 1],
  ['an insulin of the other kind', `${AT},142,,,4,Tresiba`, 1],
])('an entry’s row with %s', async (_, row, imported) => {
  const { diary } = await diaryWith(MEAL);
  expect(await importText(diary, csvOf(row))).toMatchObject({ imported, alreadyPresent: 1 - imported });
  expect(await allMedications(diary.sql)).toEqual([RAPID, BASAL]);
});

test('the original of a file that lost its seconds adds nothing to it', async () => {
  const { diary } = await diaryWith({ ...MEAL, atMs: Date.parse(AT) }, 'csv');
  expect(await importText(diary, (await diaryWith(MEAL)).exported)).toMatchObject(NOTHING_NEW);
});

test.each([{ name: 'Fiasp pen' }, { kind: 'basal' }])(
  'an export doubles no dose after its insulin became %j',
  async (changes) => {
    const { diary, exported } = await diaryWith(MEAL);
    await putMedication(diary.sql, { ...RAPID, ...changes });
    await removeMedication(diary, BASAL.id);
    expect(await importText(diary, exported)).toMatchObject(NOTHING_NEW);
    expect(await allMedications(diary.sql)).toHaveLength(1);
  },
);

test.each([
  { insulinUnits: 5 },
  { glucoseMgdl: 124 },
  { carbsGrams: 45 },
  { atMs: MEAL.atMs - HOUR_MS },
  { medicationId: BASAL.id },
])('an export doubles no dose after its entry was corrected to %j', async (changes) => {
  const { diary, edit, exported } = await diaryWith(MEAL);
  await edit(changes);
  await edit({ glucoseMgdl: 100 });
  await removeMedication(diary, RAPID.id);
  expect(await importText(diary, exported)).toMatchObject(NOTHING_NEW);
  expect(await loggedEntries(diary.sql, ALL_TIME)).toMatchObject([{ ...changes, glucoseMgdl: 100 }]);
});

test('an entry that was corrected and then deleted does not come back from an export', async () => {
  const { diary, id, edit, exported } = await diaryWith(MEAL);
  await edit({ insulinUnits: 5 });
  await deleteEntry(diary, id);
  await purgeEntries(diary);
  expect(await importText(diary, exported)).toMatchObject({ imported: 0, alreadyPresent: 0, deleted: 1 });
});

test('a reading that the health store brought first gets its note and context from the file', async () => {
  const { diary } = await diaryWith(valuesAt(AT, { glucoseMgdl: 55 }), 'health');
  expect(await importText(diary, csvOf(`${AT},55,fasting,,,,,After a #run`))).toMatchObject(NOTHING_NEW);
  expect(await loggedEntries(diary.sql, ALL_TIME)).toMatchObject([
    { context: 'fasting', note: 'After a #run' },
  ]);
});

test('an entry keeps its own note and context, and the report says so', async () => {
  const { diary, exported } = await diaryWith({ ...MEAL, context: 'fasting', note: 'Mine' });
  const { t, format } = testFormat();
  const detailsOf = async (file) => describeImport(t, format, await importText(diary, file)).details;
  expect(await detailsOf(exported)).toEqual(['1 already in your diary']);
  expect(await detailsOf(exported.replace('Mine', 'Other').replace('fasting', 'night'))).toEqual([
    '1 already in your diary',
    '1 of those with another note in the file. The diary’s note was kept',
  ]);
  expect(await exportText(diary)).toBe(exported);
});

const HUMALOG = { ...RAPID, id: 'humalog', name: 'Humalog' };
const dose = (medication, insulinUnits, time = AT) =>
  valuesAt(time, { insulinUnits, medicationId: medication.id });

test('an export doubles no dose when a deleted insulin and a renamed one share a name', async () => {
  const typo = { ...RAPID, name: 'Humalg' };
  const diary = await openTestDiary({ medications: [HUMALOG, typo] });
  await addEntries(diary, [dose(HUMALOG, 6), dose(typo, 3, '2024-01-31T12:00:00+01:00')]);
  await removeMedication(diary, HUMALOG.id);
  await putMedication(diary.sql, { ...typo, name: 'Humalog' });
  expect(await importText(diary, await exportText(diary))).toMatchObject({ imported: 0, alreadyPresent: 2 });
});

test('an older export doubles no dose after its insulin’s name went to another', async () => {
  const { diary, exported } = await diaryWith(dose(RAPID, 4));
  await putMedication(diary.sql, { ...RAPID, name: 'Old pen' });
  await putMedication(diary.sql, { ...HUMALOG, name: RAPID.name });
  expect(await importText(diary, exported)).toMatchObject(NOTHING_NEW);
});

test('another insulin of the same kind at the same time is the same dose, and is not added to the list', async () => {
  const { diary } = await diaryWith(dose(RAPID, 4));
  expect(await importText(diary, csvOf(`${AT},,,,4,Humalog,rapid,`))).toMatchObject(NOTHING_NEW);
  expect(await allMedications(diary.sql)).toEqual([RAPID, BASAL]);
});

test('of two equal doses, the one that a typo skipped comes in once it is corrected', async () => {
  const diary = await openTestDiary();
  const row = `${AT},,,,4,Fiasp,rapid,`;
  await importText(diary, csvOf(row, row.replace('rapid', 'rpaid')));
  expect(await importText(diary, csvOf(row, row))).toMatchObject({ imported: 1, alreadyPresent: 1 });
  expect(await importText(diary, csvOf(row, row))).toMatchObject({ imported: 0, alreadyPresent: 2 });
});

const sensorDay = (second, rise = 0, stepMs = 300_000) =>
  Array.from({ length: 288 }, (_, index) =>
    valuesAt(Date.parse('2024-01-31T00:00:00+01:00') + index * stepMs + second * 1000, {
      glucoseMgdl: 100 + (index % 3) + rise,
    }),
  );
const fileOf = (readings) =>
  csvOf(...readings.map((one) => `${new Date(one.atMs).toISOString()},${one.glucoseMgdl}`));

test.each([
  ['the health store, 20 s earlier', 'health', sensorDay(7), sensorDay(27), 0],
  ['another file, 3 s later', 'csv', sensorDay(10), sensorDay(7), 0],
  ['another file, through mmol/L', 'csv', sensorDay(7, 2), sensorDay(7), 0],
  ['a one-minute sensor’s other route', 'health', sensorDay(0, 0, 60_000), sensorDay(30, 0, 60_000), 0],
  ['a whole minute away', 'health', sensorDay(0), sensorDay(60), 288],
  ['3 mg/dL away', 'health', sensorDay(0), sensorDay(0, 3), 288],
])('sensor readings that the diary has from %s', async (_, source, existing, rows, imported) => {
  const diary = await openTestDiary();
  await addEntries(diary, existing, source);
  expect(await importText(diary, fileOf(rows))).toMatchObject({ imported, alreadyPresent: 288 - imported });
});

test('a sensor reading that got a meal on the old phone gets it here too', async () => {
  const { diary } = await diaryWith(valuesAt(AT, { glucoseMgdl: 55 }), 'health');
  await importText(diary, csvOf(`${AT},55,,15,,,,Juice`));
  expect(await loggedEntries(diary.sql, ALL_TIME)).toMatchObject([
    { glucoseMgdl: 55, carbsGrams: 15, note: 'Juice' },
  ]);
});

test('an older export does not bring back a diary note’s earlier text', async () => {
  const diary = await openTestDiary();
  const file = csvOf(`${AT},,note,,,,,Fevr`);
  await importText(diary, file);
  const [{ id }] = await diary.sql.all('SELECT id FROM diary_notes');
  await putDiaryNote(diary.sql, id, valuesAt(AT, { note: 'Fever' }), diary.clock.now);
  expect(await importText(diary, file)).toMatchObject(NOTHING_NEW);
});
