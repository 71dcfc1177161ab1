import { expect, test } from 'vitest';
import { importedRows } from '@/tests/support/csv';

const ENGLISH =
  'Index,Timestamp (YYYY-MM-DDThh:mm:ss),Event Type,Event Subtype,Patient Info,Device Info,Source Device ID,' +
  'Glucose Value (mg/dL),Insulin Value (u),Carb Value (grams),Duration (hh:mm:ss),' +
  'Glucose Rate of Change (mg/dL/min),Transmitter Time (Long Integer),Transmitter ID';
const row = (time, cells) => `2024-01-24T${time}+01:00,${cells}`;

test('settings are no readings, limits are stored and counted, and a calibration is a meter’s', async () => {
  const { rows, details } = await importedRows(
    [
      ENGLISH,
      '1,,FirstName,,Someone,,,,,,,,',
      '2,,Alert,High,,,G6,270,,,,,',
      '3,2024-01-24T08:00:07,EGV,Low,,,G6,Low,,,,,7800,A',
      '4,2024-01-24T08:01:30,Calibration,,,,G6,52,,,,,,A',
      '5,2024-01-24T09:00:00,Insulin,Long-Acting,,,G6,,21.00,,,,',
      '6,2024-01-24T10:00:00,Carbs,,,,G6,,,15,,,',
      '7,2024-01-24T10:00:00,Insulin,Fast-Acting,,,G6,,3.00,,,,',
      '8,2024-01-24T11:00:00,Exercise,Light,,,G6,,,,00:45:00,,',
      '9,2024-01-24T12:00:07,EGV,High,,,G6,High,,,,,9000',
    ].join('\n'),
  );
  expect(rows).toEqual([
    row('08:00:07', '40,,,,,,'),
    row('08:01:30', '52,other,,,,,'),
    row('09:00:00', ',,,21,Basal insulin,basal,'),
    row('10:00:00', ',,15,3,Rapid insulin,rapid,'),
    row('12:00:07', '400,,,,,,'),
  ]);
  expect(details).toEqual([expect.stringMatching(/^Readings of Low or High.*: 2$/)]);
});

const TRANSLATED = [
  'Nr;Zeitstempel (JJJJ-MM-TTThh:mm:ss);Art;Unterart;A;B;C;Wert (mmol/l);D;E;F;G;H;I',
  '1;2024-01-24T08:00:07;Messwert;;;;G6;5,5;;;;;7800;A',
  '2;2024-01-24T08:05:07;Messwert;;;;G6;Niedrig;;;;;8100;A',
  '3;2024-01-24T09:00:00;Insulin;Depot;;;G6;;12,00;;;;;',
].join('\n');

test('in another language the sensor’s rows are known by their shape, and an unknown insulin is asked about', async () => {
  await expect(importedRows(TRANSLATED)).rejects.toMatchObject({
    reason: 'insulinNeeded',
    details: { name: 'Depot' },
  });
  expect((await importedRows(TRANSLATED, {}, { insulin: 'basal' })).rows).toEqual([
    row('08:00:07', '99,,,,,,'),
    row('08:05:07', '40,,,,,,'),
    row('09:00:00', ',,,12,Basal insulin,basal,'),
  ]);
});

test.each([
  ['Niski', 40],
  ['Düşük', 40],
  ['Vysoká', 400],
  ['Korkea', 400],
])('%s is the sensor’s limit of %i', async (word, mgdl) => {
  const { rows } = await importedRows(TRANSLATED.replace('Niedrig', word), {}, { insulin: 'basal' });
  expect(rows[1]).toBe(row('08:05:07', `${mgdl},,,,,,`));
});
