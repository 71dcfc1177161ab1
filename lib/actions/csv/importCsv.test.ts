import { expect, test } from 'vitest';
import { describeImport } from '@/lib/domain/csv/report';
import { queuedDatabase } from '@/lib/storage/database';
import { allMedications } from '@/lib/storage/medications';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { csvOf, importText } from '@/tests/support/csv';
import { addEntries, openTestDiary, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { entryScans } from '@/tests/support/queryPlans';
import { importCsv } from './importCsv';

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
  [`${AT},,,,4,Fiasp,fast`, 'badKind'],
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

test('a disk that fills up midway leaves the diary as it was', async () => {
  const diary = await openTestDiary();
  await diary.sql.exec('PRAGMA max_page_count = 120');
  const progress = [];
  const file = bytesAsFile(Buffer.from(csvOf(`${AT},,,,4,Fiasp,rapid,\n`.repeat(20_000))));
  await expect(importCsv(diary, file, (done) => progress.push(done))).rejects.toThrow(/full/);
  expect(progress.length).toBeGreaterThan(0);
  expect([await entries(diary), await allMedications(diary.sql)]).toEqual([[], []]);
});

test('an import scans no entries', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 90 })]);
  const run = (sql) => importText({ ...diary, db: queuedDatabase(sql) }, csvOf(`${AT},100`, `${AT},,,30`));
  expect(await entryScans(diary.sql, run)).toEqual([]);
});
