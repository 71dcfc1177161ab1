import { expect, test } from 'vitest';
import { importedRows, libreViewOf, readText } from '@/tests/support/csv';
import { BASAL, openTestDiary, RAPID } from '@/tests/support/diary';

const at = (time) => `24-01-2024 ${time}`;
const row = (time, cells) => `2024-01-24T${time}:00+01:00,${cells}`;

test('records of one minute become one entry, and the sensor’s reading keeps its own', async () => {
  const file = libreViewOf([
    [at('08:00'), 'historic', 120],
    [at('08:00'), 'strip', 131],
    [at('08:00'), 'basal', 14],
    [at('08:00'), 'rapid', '"4,5"'],
    [at('08:00'), 'carbs', 45],
    [at('08:00'), 'note', 'Toast'],
    [at('09:00'), 'note', ''],
  ]);
  expect(await importedRows(file, { medications: [RAPID, BASAL] })).toEqual({
    rows: [
      row('08:00', '120,,,,,,'),
      row('08:00', '131,other,45,4.5,Fiasp,rapid,Toast'),
      row('08:00', ',,,14,Tresiba,basal,'),
    ],
    details: [],
  });
});

test('a scan counts only where the sensor recorded nothing within 15 minutes, over midnight too', async () => {
  const { rows, details } = await importedRows(
    libreViewOf([
      ['23-01-2024 23:55', 'historic', 100],
      ['23-01-2024 23:55', 'historic', 100],
      [at('00:10'), 'scan', 60],
      [at('00:11'), 'scan', 61],
    ]),
  );
  expect(rows).toEqual(['2024-01-23T23:55:00+01:00,100,,,,,,', row('00:11', '61,,,,,,')]);
  expect(details).toEqual([
    'Scans within 15 minutes of a recorded reading, left out: 1',
    'Readings that the file has twice, kept once: 1',
  ]);
});

test('a flag is no amount, a pump’s 0.2 is left out, and ketones are named as not read', async () => {
  const { rows, details } = await importedRows(
    libreViewOf([
      [at('08:00'), 'rapidFlag', 1],
      [at('09:00'), 'rapid', 0.2],
      [at('09:00'), 'carbs', 10],
      [at('10:00'), 'ketone', 0.4],
      [at('11:00'), 'rapid', 0],
    ]),
  );
  expect(rows).toEqual([row('09:00', ',,10,,,,')]);
  expect(details).toEqual([
    '1 value left out (row 3): A dose or food with no amount',
    '1 value left out (row 4): Insulin is outside 0.5–100 units',
    'Columns not read: Ketone mmol/L',
  ]);
});

test('a header in any language is known by its shape, and gives the unit', async () => {
  const names = Array.from({ length: 19 }, (_, place) =>
    [4, 5].includes(place) ? `列${place} mmol/L` : `列${place}`,
  );
  const file = libreViewOf([['01-24-2024 08:00 PM', 'historic', '"5,5"']], names.join());
  expect((await importedRows(file)).rows).toEqual([row('20:00', '99,,,,,,')]);
});

test('a translated header with a column put in is not read by place', async () => {
  const names = Array.from({ length: 20 }, (_, place) =>
    [4, 5, 15].includes(place) ? `${place}x mg/dL` : `x${place}`,
  );
  const file = libreViewOf([[at('08:00'), 'historic', 99]], names.join());
  await expect(readText(await openTestDiary(), file)).rejects.toMatchObject({ reason: 'noValues' });
});

test('older English names are found wherever their columns stand', async () => {
  const file =
    'Someone\nID\tTime\tRecord Type\tHistoric Glucose(mg/dL)\tScan Glucose(mg/dL)\n1\t2024/01/24 08:00\t0\t99\t\n';
  expect((await importedRows(file)).rows).toEqual([row('08:00', '99,,,,,,')]);
});

test('a number split at its decimal comma is not read as two readings', async () => {
  const { rows, details } = await importedRows(libreViewOf([[at('08:00'), 'historic', '120,50']]));
  expect([rows, details]).toEqual([[], [expect.stringMatching(/^Row 3: More cells/)]]);
});

test.each([
  ['one after the other', ['01:30', '02:00', '02:30', '02:00', '02:30', '03:00']],
  ['sorted by the clock', ['01:30', '02:00', '02:00', '02:30', '02:30', '03:00']],
  ['newest first', ['03:00', '02:30', '02:00', '02:30', '02:00', '01:30']],
])('a repeated autumn hour, %s, loses none of its equal readings', async (_, times) => {
  const { rows } = await importedRows(
    libreViewOf(times.map((time) => [`27-10-2024 ${time}`, 'historic', 100])),
  );
  expect(rows.map((line) => line.slice(11, 25))).toEqual([
    '01:30:00+02:00',
    '02:00:00+02:00',
    '02:30:00+02:00',
    '02:00:00+01:00',
    '02:30:00+01:00',
    '03:00:00+01:00',
  ]);
});
