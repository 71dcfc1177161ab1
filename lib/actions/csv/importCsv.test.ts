import { expect, test } from 'vitest';
import { describeImport } from '@/lib/domain/csv/report';
import { queuedDatabase } from '@/lib/storage/database';
import { allMedications } from '@/lib/storage/medications';
import { csvOf, exportText, importText } from '@/tests/support/csv';
import { addEntries, openTestDiary, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { entryScans } from '@/tests/support/queryPlans';

const AT = '2024-01-31T08:30:00+01:00';
const entries = (diary) => diary.sql.all('SELECT * FROM entries ORDER BY seq');

test.each([
  [`${AT},,,,,,,only a note`, 'empty'],
  ['2027-01-06T12:35:00+01:00,100', 'inFuture'],
  ['1969-12-31T08:30:00Z,100', 'tooOld'],
  ['2024-06-31T08:30:00Z,100', 'badTime'],
  [`${AT},19`, 'glucoseOutOfRange'],
  [`${AT},601`, 'glucoseOutOfRange'],
  [`${AT},22.2`, 'glucoseInMmol'],
  [`${AT},99abc`, 'badNumber'],
  [`${AT},22 mmol/L`, 'badNumber'],
  [`${AT},100,,"1,1,8"`, 'badNumber'],
  [`${AT},100,,3 BU`, 'badNumber'],
  [`${AT},100,lunch`, 'badContext'],
  [`${AT},,,501`, 'carbsOutOfRange'],
  [`${AT},,,,0.4,Fiasp,rapid`, 'insulinOutOfRange'],
  [`${AT},,,,4`, 'medicationMissing'],
  [`${AT},,,,4,${'x'.repeat(41)},rapid`, 'badMedication'],
  [`${AT},,,,4,Fiasp,premixed`, 'badKind'],
  [`${AT},,,,4,Fiasp`, 'badKind'],
  [`${AT},100,,,,,,${'x'.repeat(501)}`, 'noteTooLong'],
  [`${AT},100,,,,,,tea, toast`, 'extraCells'],
])('%s is skipped as %s, and leaves no medication behind', async (row, reason) => {
  const diary = await openTestDiary();
  expect(await importText(diary, csvOf(row))).toMatchObject({ imported: 0, skipped: [{ row: 2, reason }] });
  expect(await allMedications(diary.sql)).toEqual([]);
});

test('a file that breaks off does not turn 250 into 25', async () => {
  const report = await importText(await openTestDiary(), `${csvOf(`${AT},100,,,,,,`)}${AT},25`);
  expect(report).toMatchObject({ imported: 1, skipped: [{ row: 3, reason: 'cutShort' }] });
});

test('glucose is rounded before it is checked, a dose never, and 0 g is a value', async () => {
  const diary = await openTestDiary();
  await importText(diary, csvOf(`${AT},600.4`, `${AT},,,,2.35,Fiasp,rapid`, `${AT},,,0`));
  expect(await entries(diary)).toMatchObject([
    { glucose_mgdl: 600 },
    { insulin_units: 2.35 },
    { carbs_g: 0 },
  ]);
});

test('the report numbers rows as a spreadsheet does, with reasons, and counts present rows apart', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 90 })]);
  const rows = [
    `${AT},100,,,,,,"two\nlines"`,
    '',
    `${AT},700`,
    `${AT},701`,
    `${AT},702`,
    `${AT},90`,
    'soon,100',
  ];
  const { t, format } = testFormat();
  expect(describeImport(t, format, await importText(diary, `Title\n${csvOf(...rows)}`))).toEqual({
    summary: '1 imported, 4 skipped (rows 5, 6, 7, 9)',
    details: [
      '1 already in your diary',
      'Rows 5–7: Glucose is outside 20–600 mg/dL',
      'Row 9: Not a real date and time, such as 2024-01-31 08:30',
    ],
  });
});

test('where some readings are in mmol/L, a whole 21 is one too', async () => {
  const rows = [120, 5.6, 7.1, 21].map((glucose) => `${AT},${glucose}`);
  const { imported, skipped } = await importText(await openTestDiary(), csvOf(...rows));
  expect([imported, skipped]).toEqual([1, [3, 4, 5].map((row) => ({ row, reason: 'glucoseInMmol' }))]);
});

test('one slip does not turn a real 21 into mmol/L', async () => {
  const rows = [120, 12, 21].map((glucose) => `${AT},${glucose}`);
  expect(await importText(await openTestDiary(), csvOf(...rows))).toMatchObject({ imported: 2 });
});

test('a typed quotation, a 0 under insulin and a context in Russian are all read', async () => {
  const diary = await openTestDiary();
  await importText(diary, csvOf(`${AT},100,Натощак,,0,Fiasp,rapid,"Big" pizza`, `${AT},101,,,,,,"a, b"`));
  expect(await entries(diary)).toMatchObject([
    { context: 'fasting', insulin_units: null, note: '"Big" pizza' },
    { note: 'a, b' },
  ]);
  expect(await allMedications(diary.sql)).toEqual([]);
});

test('a typed quotation is read in a long file with no other', async () => {
  const diary = await openTestDiary();
  const rows = Array.from({ length: 12_000 }, (_, row) => `${AT},100,,,,,,${row === 7 ? '"Big" pizza' : ''}`);
  expect(await importText(diary, csvOf(...rows))).toMatchObject({ imported: 12_000, skipped: [] });
  expect((await entries(diary))[7].note).toBe('"Big" pizza');
});

test('a row whose context is note is a diary note, once, and no entry', async () => {
  const diary = await openTestDiary();
  const file = csvOf(
    `${AT},,note,,,,,Fever #ill`,
    `${AT},,Note,,,,,'=1+1`,
    `${AT},,note,,,,, `,
    `${AT},99,note,,,,,x`,
  );
  const skipped = [
    { row: 4, reason: 'empty' },
    { row: 5, reason: 'badContext' },
  ];
  expect(await importText(diary, file)).toMatchObject({ imported: 2, skipped });
  expect(await importText(diary, file)).toMatchObject({ imported: 0, alreadyPresent: 2 });
  expect(await diary.sql.all('SELECT note, note_tags FROM diary_notes ORDER BY seq')).toEqual([
    { note: 'Fever #ill', note_tags: ' #ill ' },
    { note: '=1+1', note_tags: '' },
  ]);
  expect(await entries(diary)).toEqual([]);
});

const datesRead = async (dates, answers) => {
  const diary = await openTestDiary();
  const { skipped } = await importText(diary, csvOf(...dates.map((date) => `${date} 08:00,100`)), answers);
  return [(await exportText(diary)).match(/\d{4}-\d\d-\d\d/g).join(' '), skipped.map(({ row }) => row)];
};

test.each([
  ['04.01.2027 05.01.2027 06.01.2027', '2027-01-04 2027-01-05 2027-01-06', []],
  ['01.02.2024', '2024-02-01', []],
  ['10.12.2025 11.12.2025 12.13.2025', '2025-12-10 2025-12-11', [4]],
  ['12/1/2026 12/2/2026 12/3/2026', '2026-12-01 2026-12-02 2026-12-03', []],
  ['1/12/2026 2/12/2026 3/12/2026', '2026-12-01 2026-12-02 2026-12-03', []],
  ['13/1/2026 20/3/2026 25/5/2026', '2026-01-13 2026-03-20 2026-05-25', []],
  ['1/5/2027', '2027-01-05', []],
  ['1/13/2026 1/14/2026 15/1/2026 1/16/2026', '2026-01-13 2026-01-14 2026-01-16', [4]],
])('the dates %s are read as %s', async (dates, days, skipped) => {
  expect(await datesRead(dates.split(' '))).toEqual([days, skipped]);
});

test.each([
  '12/1/2026 12/2/2026 12/3/2026 13/4/2026 12/5/2026 12/6/2026',
  '01/02/2024',
  '13/02/2024 02/14/2024',
  '01.13.2024 01.14.2024',
])('the order of %s is asked for', async (dates) => {
  await expect(datesRead(dates.split(' '))).rejects.toMatchObject({ reason: 'dateOrderNeeded' });
});

test('once the order is given, the mistyped date alone is skipped', async () => {
  expect(await datesRead(['12/3/2026', '13/4/2026', '12/5/2026'], { dateOrder: 'monthFirst' })).toEqual([
    '2026-12-03 2026-12-05',
    [3],
  ]);
});

test('an import scans no entries', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 90 })]);
  const run = (sql) => importText({ ...diary, db: queuedDatabase(sql) }, csvOf(`${AT},100`, `${AT},,,30`));
  expect(await entryScans(diary.sql, run)).toEqual([]);
});
