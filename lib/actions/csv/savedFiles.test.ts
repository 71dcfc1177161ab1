import { describe, expect, test } from 'vitest';
import { describeRefusal } from '@/scripts/inspectImport';
import { CSV_HEADER, csvOf, exportText, importText } from '@/tests/support/csv';
import { openTestDiary } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { openFile } from './readFile';

const ROWS = [
  '2024-02-01T08:30:00+01:00,112,beforeMeal,7.5,2.35,Fiasp,rapid,Café',
  '2024-02-13T22:00:00+01:00,,,,14,Tresiba,basal,',
];
const CLEAN = csvOf(...ROWS);
const EXPORTED = `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`;
const withTimes = (first, second) =>
  CLEAN.replace(/2024-02-01[^,]*/, first).replace(/2024-02-13[^,]*/, second);
const manyRows = (row) => `${row}\n`.repeat(12_000);

describe('a file reads like a clean one with', () => {
  test.each(
    Object.entries({
      'a BOM and Windows line ends': EXPORTED,
      'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
      'mixed line ends, and none at the end': `${CSV_HEADER}\n${ROWS.join('\r\n')}`,
      'semicolons and decimal commas': CLEAN.replaceAll(',', ';').replaceAll('.', ','),
      'quoted decimal commas': CLEAN.replace('7.5,2.35', '"7,5","2,35"'),
      tabs: CLEAN.replaceAll(',', '\t'),
      'spaces after its commas': CLEAN.replaceAll(',', ', '),
      'every cell quoted': CLEAN.replace(/^.+$/gm, (line) => `"${line.replaceAll(',', '","')}"`),
      'a title, and empty rows': `sep=,\nMy diary; February\n\n${CLEAN.replaceAll('\n', '\n,,,\n\n')}`,
      'its columns reversed': CLEAN.replace(/^.+$/gm, (line) => line.split(',').reverse().join()),
      'headers and keywords as people write them': CLEAN.replace('glucose_mgdl', ' Glucose (mg/dL)')
        .replace('medication_kind', 'MEDICATION KIND')
        .replace('beforeMeal', 'Before meal')
        .replace('rapid', 'Rapid'),
      'units, exponents and dashes in its cells': CLEAN.replace('112', '1.12E+02')
        .replace('7.5', '7.5 g')
        .replace(',,,,14', ',-,,n/a,14 units'),
      'day-first dates': withTimes('01.02.2024 08:30', '13.02.2024 22:00'),
      'month-first dates': withTimes('2/1/24 8:30 AM', '2/13/24 10:00 PM'),
    }),
  )('%s', async (_, text) => {
    const diary = await openTestDiary();
    expect(await importText(diary, text)).toMatchObject({ imported: 2, skipped: [], unreadColumns: [] });
    expect(await exportText(diary)).toBe(EXPORTED);
  });
});

test('the last row of a long file settles the order of day and month in its first', async () => {
  const diary = await openTestDiary();
  await importText(
    diary,
    `timestamp,glucose_mgdl\n${manyRows('02/01/2024 08:30,100')}02/13/2024 08:30,100\n`,
  );
  expect((await exportText(diary)).split('\r\n')[1]).toBe('2024-02-01T08:30:00+01:00,100,,,,,,');
});

test('a column of no use to the diary is named in the report', async () => {
  const report = await importText(
    await openTestDiary(),
    'timestamp,meter,glucose_mgdl\n2024-01-31 08:30,A,99\n',
  );
  expect(report).toMatchObject({ imported: 1, unreadColumns: ['meter'] });
});

describe('nothing is imported, and the message names the cause, for', () => {
  const long = CLEAN + manyRows(ROWS[1]);
  test.each([
    ['over 100,000 bad rows', CLEAN + '2024-01-31,100\n'.repeat(100_001), /row 4\. Not a real date and time/],
    ['an empty file', '', /is empty/],
    ['a workbook', 'PK\x03\x04rest', /workbook/],
    ['UTF-16', Buffer.from(CLEAN, 'utf16le').subarray(0, 150), /not UTF-8/],
    [
      'Latin-1 far down the file',
      Buffer.concat([Buffer.from(long), Buffer.from(ROWS[0], 'latin1')]),
      /not UTF-8/,
    ],
    ['an old workbook', Buffer.from('d0cf11e0a1b1', 'hex'), /workbook/],
    ['a PDF', '%PDF-1.7', /PDF.*as CSV/],
    ['a photo', Buffer.from('ffd8ffe000104a464946', 'hex'), /is a photo/],
    ['an iPhone’s photo', '\0\0\0\x18ftypheic', /is a photo/],
    ['a letter', 'Dear diary\nAll is well\n', /no table/],
    ['dates as serial numbers', 'Date,Sugar\n45321.35,5.5\n', /column that holds the date/],
    ['a table of days', 'Date,Breakfast sugar\n2024-01-31,5.5\n', /no time of day/],
    ['dates padded with midnight', 'Date,Sugar\n2024-01-31 00:00:00,5.5\n', /no time of day/],
    ['a column given twice', CLEAN.replace('note', 'Carbs g'), /two columns named carbs_g/],
    [
      'readings in mmol/L',
      'timestamp,glucose_mgdl\n2024-01-31 08:30,22\n2024-01-31 12:30,5.6\n',
      /mmol\/L, as in row 3/,
    ],
    ['an open quote', CLEAN.replace('Café', '"Café'), /quotation mark in row 2/],
    ['an open quote above many rows', long.replace('Café', '"Café'), /quotation mark in row 2/],
  ])('%s', async (_, content, message) => {
    const diary = await openTestDiary();
    const refusal = await importText(diary, content).catch((error) => error);
    expect(describeRefusal(testFormat().t, refusal)).toMatch(message);
    expect(await diary.sql.all('SELECT id FROM entries UNION SELECT id FROM medications')).toEqual([]);
  });

  test('a file over the limit, which is not read at all', async () => {
    const file = { size: 250 * 2 ** 20 + 1, read: () => expect.unreachable() };
    await expect(openFile(await openTestDiary(), file)).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
