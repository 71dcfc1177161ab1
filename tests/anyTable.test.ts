import { expect, test } from 'vitest';
import { openFile } from '@/lib/actions/csv/readFile';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { importedRows } from '@/tests/support/csv';
import { BASAL, openTestDiary, RAPID } from '@/tests/support/diary';

const row = (time, cells) => `2024-01-24T${time}:00+01:00,${cells}`;
const rowsOf = async (lines, answers) =>
  (await importedRows(lines.join('\n'), { medications: [RAPID, BASAL] }, answers)).rows;

test.each([
  [
    'Date,Time,Blood sugar,Bolus,Basal,Weight,Notes',
    '24/01/2024,8:30,5.5,4,,81,',
    'date time mmol rapid basal none note',
  ],
  [
    'Дата;Время;Сахар;ХЕ;Короткий;Продлённый;Метка',
    '24.01.2024;8.30;99;2;;;',
    'date time mgdl breadUnits rapid basal context',
  ],
  [
    'DAY;TIME;UDT_CGMS;BG_LEVEL;CH_GR;BOLUS;REMARK',
    '24.01.2024;08:30;99;;;;',
    'date time mgdl mgdl grams insulin note',
  ],
  [
    'when,BG (mg/dL),Humalog,Lantus,BG target,Carb ratio',
    '2024-01-24 08:30,99,4,,110,10',
    'dateTime mgdl rapid basal none none',
  ],
  [
    'Date,Time,Bed time glucose,Mealtime insulin,Lunch time',
    '2024-01-24,08:30,145,4,152',
    'date time mgdl insulin none',
  ],
  [
    'Date,Time,BG,Glipizide dose (mg),Glucose tablets,Sugar (g)',
    '2024-01-24,08:30,120,5,3,45',
    'date time mgdl none none none',
  ],
  ['Date,Time,Glucose (mg/dL),Glucose (mmol/L)', '2024-01-24,08:30,120,6.7', 'date time mgdl none'],
  ['Date,Time,Glucose (mg/dL),Sensor (mmol/L)', '2024-01-24,08:30,120,7.4', 'date time mgdl mmol'],
  ['Date,Time,Carbs,Net carbs', '2024-01-24,08:30,50,42', 'date time grams none'],
  ['Date,Time,Carb portions', '2024-01-24,08:30,4', 'date time none'],
  [
    'Date,Time,Meal bolus,Correction bolus,Bolus,Basal',
    '2024-01-24,08:30,4,1,5,5',
    'date time rapid rapid none basal',
  ],
  ['Date,Time,Meal bolus,Correction bolus,Basal', '2024-01-24,08:30,2,2,4', 'date time rapid rapid basal'],
  ['Время;Глюкоза;Сканирование глюкозы', '24.01.2024 08:30;5,5;5,9', 'dateTime mmol none'],
  ['Date,Time,Carbs,Sugar,Protein', '2024-01-24,08:30,60,40,12', 'date time grams none none'],
  ['date,time,total_carb,protein', '2024-01-24,08:30,60,12', 'date time none none'],
  ['Date,Time,Carbs,Total carbs,Protein', '2024-01-24,08:30,60,180,12', 'date time grams none none'],
  ['time,glc,ID', '2024-01-24 08:30,9.1,1001', 'dateTime mmol none'],
  ['a,b,Value,Unit,c', '2024-01-24,08:30,5.5,mmol/L,Fasting', 'date none value label context'],
  ['timestamp,glucose_mmol,carbs_g', '2024-01-24T08:30:00Z,5.5,30', 'dateTime mmol grams'],
  ['Timestamp,Glucose (mg/dL),Bolus,Basal', '2024-01-24 08:30,99,4,', 'dateTime mgdl rapid basal'],
  [
    'Date of birth,Date,Time,Glucose,Long walk',
    '1980-01-01,2024-01-24,8:30,99,30',
    'none date time mgdl none',
  ],
])('the columns %s are proposed from their names and values', async (header, cells, meanings) => {
  const file = bytesAsFile(Buffer.from(`My diary, 2024\n\n${header}\n${cells}\n`));
  const { answers } = await openFile(await openTestDiary(), file);
  expect(answers.columns.join(' ')).toBe(meanings);
});

test('a value outside the limits is left out, and the rest of its row is kept', async () => {
  const text =
    'Date,Time,Sugar mmol/L,Carbs,Rapid,Note\n2024-01-24,08:30,55,30,two,Tea\n2024-01-24,09:30,5.5,0,0,\n';
  expect(await importedRows(text)).toEqual({
    rows: [row('08:30', ',,30,,,,Tea'), row('09:30', '99,,,,,,')],
    details: [
      '1 value left out (row 2): Glucose is outside 1.1–33.3 mmol/L',
      '1 value left out (row 2): Not a plain number. Log a meter’s HI or LO by hand',
    ],
  });
});

test('a date written once a day holds for its rows, and a label that is no context stays in the note', async () => {
  expect(
    await rowsOf(['Date,Time,Sugar,BU,Tag', '24.01.2024,08:30,99,2.5,After lunch', ',12:00,110,,Gym']),
  ).toEqual([row('08:30', '99,afterMeal,30,,,,'), row('12:00', '110,,,,,,Gym')]);
});

test('one missing date among many is a fault, and takes no neighbour’s', async () => {
  const days = [20, 21, 22, 23].map((day) => `${day}.01.2024,08:30,99`);
  const { details } = await importedRows(['Date,Time,Sugar', ...days, ',08:40,99'].join('\n'));
  expect(details).toEqual([expect.stringMatching(/^Row 6: Not a real date/)]);
});

test('a column of insulins’ names files each dose under its own', async () => {
  const doses = ['08:30,4,fiasp', '09:30,5,Humalog', '22:00,14,long-acting'].map(
    (cells) => `2024-01-24 ${cells}`,
  );
  expect(await rowsOf(['Time,Dose,Insulin type', ...doses])).toEqual([
    row('08:30', ',,,4,Fiasp,rapid,'),
    row('09:30', ',,,5,Humalog,rapid,'),
    row('22:00', ',,,14,Tresiba,basal,'),
  ]);
});

test('doses under BOLUS alone are asked about, and a meter reading beside a sensor’s keeps its row', async () => {
  const lines = [
    'DAY;TIME;UDT_CGMS;BG_LEVEL;CH_GR;BOLUS;REMARK',
    '24.01.2024;08:30;99;;;;',
    '24.01.2024;08:30;;104;;14;',
  ];
  await expect(rowsOf(lines)).rejects.toMatchObject({ reason: 'insulinNeeded' });
  expect(await rowsOf(lines, { insulin: 'basal' })).toEqual([
    row('08:30', '99,,,,,,'),
    row('08:30', '104,other,,14,Basal insulin,basal,'),
  ]);
});

test('a table with no header loses no row', async () => {
  const lines = ['2024-01-24,08:30,5.5', '2024-01-24,09:30,6.1'];
  await expect(rowsOf(lines)).rejects.toMatchObject({ reason: 'noValues' });
  expect(await rowsOf(lines, { columns: ['date', 'time', 'glucose'] })).toEqual([
    row('08:30', '99,,,,,,'),
    row('09:30', '110,,,,,,'),
  ]);
});

test('a second table’s doses are not read as the first one’s readings, and a repeated header is no fault', async () => {
  const lines = ['Date,Time,Glucose', '2024-01-24,08:30,99', 'Date,Time,Glucose', '2024-01-24,09:30,110'];
  expect(await importedRows([...lines, 'Date,Time,Insulin', '2024-01-24,22:00,24'].join('\n'))).toEqual({
    rows: [row('08:30', '99,,,,,,'), row('09:30', '110,,,,,,')],
    details: [expect.stringMatching(/^Row 6: The rows of another table/)],
  });
});

test('AM and PM are read from a column of their own', async () => {
  const text = 'Date,Time,AM/PM,Glucose\n2024-01-24,12:30,AM,90\n2024-01-24,6:30,PM,150';
  expect(await importedRows(text)).toEqual({
    rows: [row('00:30', '90,,,,,,'), row('18:30', '150,,,,,,')],
    details: [],
  });
});

test('times are in UTC if their column says so', async () => {
  expect(await rowsOf(['Timestamp (UTC),Glucose', '2024-01-24 08:00,110'])).toEqual([
    '2024-01-24T08:00:00+00:00,110,,,,,,',
  ]);
});

test('in one column for every kind of value, carbs, doses and weights are no readings', async () => {
  const lines = [
    'Item Type,Date and Time,Value,Unit',
    ...['06', '07', '08', '09'].map((hour) => `Blood Sugar Reading,2024-01-24 ${hour}:00,110,mg/dL`),
    'Sensor,2024-01-24 10:00,6.1,mmol/L',
    'Carbs,2024-01-24 11:00,45,g',
    'Long-acting insulin,2024-01-24 12:00,24,U',
    'Weight,2024-01-24 13:00,62,kg',
    'Ketones,2024-01-24 14:00,1.5,mmol/L',
  ];
  const { rows, details } = await importedRows(lines.join('\n'), { medications: [RAPID, BASAL] });
  expect(rows.slice(3)).toEqual([
    row('09:00', '110,,,,,,'),
    row('10:00', '110,,,,,,'),
    row('11:00', ',,45,,,,'),
    row('12:00', ',,,24,Tresiba,basal,'),
  ]);
  expect(details).toEqual([
    '2 values left out (rows 9, 10): Its type or unit is not that of glucose, carbs or insulin',
  ]);
});
