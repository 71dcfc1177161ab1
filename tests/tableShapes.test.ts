// Tables in the shapes that people and devices write. Each gives the right entries or a question, never other numbers.
import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { importCsv } from '@/lib/actions/csv/importCsv';
import { openFile, readFile } from '@/lib/actions/csv/readFile';
import { canChooseOrder } from '@/lib/domain/csv/dateOrder';
import { MEANINGS } from '@/lib/domain/csv/columns';
import { brandIn } from '@/lib/domain/csv/names';
import { CsvRefusal } from '@/lib/domain/csv/refusal';
import insulins from '@/lib/domain/profile/insulins.json';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { NEW_INSULIN_NAMES } from '@/scripts/inspectImport';
import { exportText, importedRows, importText, readText } from '@/tests/support/csv';
import { openTestDiary } from '@/tests/support/diary';
import { publicDataPath } from '@/tests/support/publicData';

/** Such as "14 08:00 100 beforeMeal 40g 4rapid Porridge": the day of the month, the time and the values. */
function inShort(line) {
  const [time, glucose, context, carbs, units, , kind, note] = line.split(',');
  const values = [glucose, context, carbs && `${carbs}g`, units && units + kind, note];
  return [time.slice(8, 10), time.slice(11, 16), ...values].filter(Boolean).join(' ');
}

/** The entries with the proposed answers, or the question that stops the import. */
function outcomeOf(text, answers) {
  return importedRows(text, {}, answers).then(
    ({ rows }) => rows.map(inShort).join(' | '),
    (error) => (error instanceof CsvRefusal ? `? ${error.reason}` : Promise.reject(error)),
  );
}

/** A table's rows are written here with " // " between them, and D1 to D3 stand for 14 to 16 March 2024. */
const tableOf = (text) =>
  text.replaceAll(' // ', '\n').replace(/\bD(\d)/g, (_, day) => `2024-03-${13 + +day}`);

const SHAPES = {
  logbooks: [
    [
      'Date,Before Breakfast,Before Lunch,After Dinner,Before Bed // D1,5.0,5.0,9.0,7.5',
      '14 07:00 90 beforeMeal | 14 12:00 90 beforeMeal | 14 20:00 162 afterMeal | 14 22:00 135 bedtime',
    ],
    [
      'Дата;Ночью;Натощак;После завтрака;Перед обедом;Через 2 часа после обеда;До ужина;После ужина;Перед сном // 14.03.2024;5;5,5;8;6;9;6;10;7',
      '14 03:00 90 night | 14 07:00 99 fasting | 14 09:00 144 afterMeal | 14 12:00 108 beforeMeal | 14 14:00 162 afterMeal | 14 18:00 108 beforeMeal | 14 20:00 180 afterMeal | 14 22:00 126 bedtime',
    ],
    [
      'Day,Date,FBS,Pre-lunch,PostDinner,3 am,Comments // Thu,D1,98,110,160,88,Pizza',
      '14 03:00 88 night | 14 07:00 98 fasting Pizza | 14 12:00 110 beforeMeal | 14 20:00 160 afterMeal',
    ],
    [
      'Date,Fasting,1 hr after breakfast,2h post lunch,Weight,Steps // D1,90,130,120,70,9000 // D2,,,,70,0 // Average,90,130,120,70,9000 // ,90,130,120,,',
      '14 07:00 90 fasting | 14 09:00 130 afterMeal | 14 14:00 120 afterMeal',
    ],
    ['Date,Fasting glucose (mmol/L) // D1,6 // D2,7', '14 07:00 108 fasting | 15 07:00 126 fasting'],
    [
      'Date,Breakfast,,Lunch,,Bedtime // ,Before,After,Before,After, // D1,100,150,110,160,120',
      '14 07:00 100 beforeMeal | 14 09:00 150 afterMeal | 14 12:00 110 beforeMeal | 14 14:00 160 afterMeal | 14 22:00 120 bedtime',
    ],
    [
      ',Завтрак,,Ужин, // Дата,до,после,до,после // D1,5.5,8,6,9',
      '14 07:00 99 beforeMeal | 14 09:00 144 afterMeal | 14 18:00 108 beforeMeal | 14 20:00 162 afterMeal',
    ],
    [
      ',Breakfast,,,Dinner,, // Date,Time,BG,Carbs,Time,BG,Carbs // D1,7:40,100,45,19:10,120,60',
      '14 07:40 100 45g | 14 19:10 120 60g',
    ],
    [
      'Date,Glucose,,Insulin, // ,Before breakfast,Before dinner,Before breakfast,Before dinner // D1,5.5,6.5,4,6',
      '? insulinNeeded',
    ],
    [
      'Date,Before breakfast,Breakfast carbs,Breakfast Novorapid,Bedtime,Bedtime Lantus // D1,100,45,4,120,18',
      '14 07:00 100 beforeMeal 45g 4rapid | 14 22:00 120 bedtime 18basal',
    ],
    ['Дата,8:00,11:30,22:00 // D1,5.5,8.1,7', '14 08:00 99 | 14 11:30 146 | 14 22:00 126'],
    [
      'Date,When,Glucose // D1,Fasting,100 // ,After lunch,150 // D2,Bedtime,120',
      '14 07:00 100 fasting | 14 14:00 150 afterMeal | 15 22:00 120 bedtime',
    ],
    [
      'Date,Meal,Before,After // D1,Breakfast,100,150 // D1,Dinner,110,160',
      '14 07:00 100 beforeMeal Breakfast | 14 09:00 150 afterMeal | 14 18:00 110 beforeMeal Dinner | 14 20:00 160 afterMeal',
    ],
    [
      'Date,Time,Fasting,After lunch,Bedtime // D1,7:20,120,120,120',
      '14 07:20 120 fasting | 14 14:00 120 afterMeal | 14 22:00 120 bedtime',
    ],
    [
      'Date,Time,Fasting,After lunch // D1,6:20,100, // D1,15:10,,150',
      '14 06:20 100 fasting | 14 15:10 150 afterMeal',
    ],
    ['Date,Fasting,Insulin,Notes // D1,100,, // D2,,,Ill', '14 07:00 100 fasting | 15 12:00 note Ill'],
    ['Date,Glucose // D1,100', '? noTime'],
    ['Date,Breakfast,Lunch,Dinner,Bedtime // D1,100,110,120,130', '? noTime'],
    ['Дата,Утро,Вечер // D1,5.5,7', '? noTime'],
    ['Date,Fasting,Lantus // D1,100,18', '? noTime'],
    ['Date,Fasting,Night insulin // D1,100,18', '? noTime'],
    ['Date,Before breakfast,2h after,Before lunch,2h after // D1,100,150,110,160', '? noTime'],
    ['Date,Before breakfast,Before lunch,Before dinner // D1,4,6,8 // D2,4,5,8', '? noValues'],
    ['Date,Before breakfast,Before lunch // D1,45,60', '? noValues'],
    ['Date,Fasting,Sleep,Wake up,Bedtime // D1,5.5,7.5,6.30,22:30', '14 07:00 99 fasting'],
    ['Date,Before breakfast // Thu. 14/Mar.,100 // Fri. 15/Mar.,110', '? noYear'],
    ['Дата;Время;Сахар // 14.03;8:00;5,5', '? noYear'],
    ['Check,D1,D2 // Fasting,100,110 // Bedtime,120,130', '? noDate'],
  ],
  'several times or readings in a row': [
    [
      'Date,Time before,Glucose before,Carbs,Glucose after,Time after,Meal // D1,13:00,110,60,60,16:30,Pasta',
      '14 13:00 110 beforeMeal 60g Pasta | 14 16:30 60 afterMeal',
    ],
    [
      'Date,Time before,BG before,Time after,BG after // D1,22:30,110,00:30,160',
      '14 22:30 110 beforeMeal | 15 00:30 160 afterMeal',
    ],
    [
      'Date,Time of last meal,Time of measurement,Measured blood glucose // D1,08:00,11:30,5.5',
      '14 11:30 99',
    ],
    [
      'Date,Meal time,Carbs,Test time,Glucose,Insulin time,Humalog // D1,13:00,50,12:45,100,12:50,5',
      '14 12:45 100 | 14 12:50 5rapid | 14 13:00 50g',
    ],
    ['Date,Time 1,Glucose 1,Time 2,Glucose 2 // D1,08:00,100,19:00,150', '14 08:00 100 | 14 19:00 150'],
    [
      'Дата;Время;Сахар до еды;ХЕ;Короткий;Сахар через 2 часа;Длинный // 14.03.2024;23:00;5,6;4;5;8,9;',
      '14 23:00 101 beforeMeal 48g 5rapid | 15 01:00 160 afterMeal',
    ],
    [
      'Date,Time,Glucose // D1,07:00,100 // ,22:00,110 // ,02:00,60 // D2,07:00,120',
      '14 07:00 100 | 14 22:00 110 | 15 02:00 60 | 15 07:00 120',
    ],
    ['Date,Time,Carbs,BG 90 min after // D1,13:00,50,150', '14 13:00 50g | 14 14:30 150 afterMeal'],
    ['Date,Time,Glucose after meal // D1,15:00,150', '14 15:00 150 afterMeal'],
    ['Date,Time,Glucose,Time since meal // D1,15:00,150,2:00', '14 15:00 150'],
    ['Start date,End date,Glucose // D1 15:00,D1 15:05,150', '14 15:00 150'],
    ['Date,Timestamp,Glucose // D1,D1 15:00,150', '14 15:00 150'],
    ['Date,Time,Glucose before,Glucose after // D1,13:00,100,150', '? noTime'],
    ['Date,Time,Reading 1,Reading 2 // D1,13:00,100,150', '? noTime'],
    ['Date,Time,Fasting,Time,After dinner // D1,7:30,99,21:00,150', '? noTime'],
    ['Date,Time of last meal,Glucose // D1,13:00,100', '? noTime'],
    ['Date,Meal time,Glucose // D1,13:00,100', '? noTime'],
    ['Date,Breakfast time,After breakfast // D1,10:00,150', '? noTime'],
    ['Date,Duration,Glucose // D1,01:30,100', '? noTime'],
    ['Date,Time,BG,Date,Time,BG // D1,13:00,100,D2,14:00,110', '? twoDates'],
  ],
  'a 12-hour clock': [
    ['Date,Time,Glucose // D1,7:00,88 // D1,11:30,121 // D1,2:00,62', '? noAmPm'],
    ['Date,Time,Glucose // D1,8:00,88 // D1,6:00,121 // D2,8:00,90', '? noAmPm'],
    ['Date,Time,Glucose,Note // D1,9:45,132,bedtime', '? noAmPm'],
    ['When,Glucose // D1 7:00,88 // D1 12:30,100 // D1 6:00,121', '? noAmPm'],
    ['Date,Lunch time,Lunch BG,Dinner time,Dinner BG // D1,12:30,100,6:00,120', '? noAmPm'],
    [
      'Date,Time,Glucose // D2,9:00,150 // D2,7:00,90 // D1,7:10,88',
      '14 07:10 88 | 15 07:00 90 | 15 09:00 150',
    ],
    ['Date,Time,Glucose // D1,7:00,88 // D1,2:00 pm,62', '14 07:00 88 | 14 14:00 62'],
  ],
  'pumps, meters and apps': [
    [
      'Time,Glucose (mg/dL),Basal Insulin (U/hr),Bolus (U) // D1 08:00,110,0.9,4 // D1 08:05,120,0.9,',
      '14 08:00 110 4rapid | 14 08:05 120',
    ],
    ['Time,BG,Basal // D1 08:00,110,0.85 // D1 18:00,120,1.1', '14 08:00 110 | 14 18:00 120'],
    [
      'Time,BG,Basal // D1 13:00,110,2 // D1 14:00,120,2 // D1 15:00,130,2',
      '14 13:00 110 | 14 14:00 120 | 14 15:00 130',
    ],
    [
      'Time,CGM,Carbs,Humalog // D1 13:00,110,40,4 // D1 13:05,120,40,4 // D1 13:10,130,40,4',
      '14 13:00 110 | 14 13:05 120 | 14 13:10 130',
    ],
    [
      'Time,BG,Basal (%),IOB,Insulin on board,Insulin/Carb,Carbs/unit,Correction factor,Units/day,# boluses // D1 13:00,110,80,2,2,10,10,40,45,4',
      '14 13:00 110',
    ],
    [
      'Time,BG,Target BG,Predicted glucose,Glucose delta,Avg glucose,Glucagon,Glucophage,HbA1c (mmol/mol),Ketones (mmol/L) // D1 13:00,110,100,140,45,130,3,500,48,3.1',
      '14 13:00 110',
    ],
    ['Zeitstempel,Bolus gesamt (U),Insulin gesamt (U),Basal gesamt (U) // D1 23:55,15,35,20', '? noValues'],
    ['Date,Total insulin,Total carbs,Daily basal,Mean glucose // D1,40,180,20,140', '? noValues'],
    [
      'Time,glucose,carbs,carb_bolus,correction_bolus,basal,basal_is_rate // D1 13:00,6.1,45,4,1,0,false',
      '14 13:00 110 45g 4rapid | 14 13:00 1rapid',
    ],
    ['Time,Insulin,Rapid,Long // D1 22:00,22,4,18', '14 22:00 4rapid | 14 22:00 18basal'],
    [
      'Date,Time,BG Reading (mg/dL),Temp Basal Duration (h:mm:ss),Bolus Volume Selected (U),Bolus Volume Delivered (U),BWZ Carb Input (grams),BWZ BG Input (mg/dL),Sensor Calibration BG (mg/dL) // D1,15:00:00,,01:30:00,,,,, // D1,12:05:00,,,6,5,50,120, // D1,12:00:00,120,,,,,,120',
      '14 12:00 120 | 14 12:05 50g 5rapid',
    ],
    [
      'Date;Time;Result;Unit;Before meal;After meal;Control test // D2;12:10;6.2;mmol/l;X;; // D2;09:00;2.8;mmol/l;;;X // D1;20:10;9.4;mmol/l;;X; // D1;10:10;HI;mmol/l;;;',
      '14 20:10 169 afterMeal | 15 12:10 112 beforeMeal',
    ],
    ['Time,Glucose,Sample // D1 13:00,110,Blood // D1 14:00,45,Control', '14 13:00 110 Blood'],
    ['Time,Glucose,Tag // D1 13:00,110,Fasting // D1 14:00,45,Control solution', '14 13:00 110 fasting'],
    ['Time,Glucose,Fasting // D1 07:00,110,yes // D1 14:00,150,no', '14 07:00 110 fasting | 14 14:00 150'],
    [
      'Type,Value,Unit,Name,Event,Date Time // BG,6.0,mmol/L,,Before Breakfast,D1 08:00 // M,6,units,Humalog,,D1 08:05 // M,20,units,Lantus,,D1 22:00 // M,50,mg,Januvia,,D1 23:00',
      '14 08:00 108 beforeMeal | 14 08:05 6rapid | 14 22:00 20basal',
    ],
    [
      'Time,Type,Amount // D1 13:00,Glucose,5.5 // D1 13:05,Bolus,4 // D1 13:10,Basal,0.9 // D1 13:15,Temp basal,3 // D1 13:20,Carbs,45 // D1 14:00,Exercise,30',
      '14 13:00 99 | 14 13:05 4rapid | 14 13:20 45g',
    ],
    [
      'Время;Показатель;Значение // D1 13:00;Сахар;5,5 // D1 13:05;ХЕ;3 // D1 13:10;Вес;70 // D1 13:15;Левемир;12',
      '14 13:00 99 | 14 13:05 36g | 14 13:15 12basal',
    ],
    [
      'Time,Value,Unit // D1 13:00,5.5,mmol/L // D1 14:00,120,mg/dL // D1 15:00,45,g',
      '14 13:00 99 | 14 14:00 120',
    ],
    ['Time,Medication,Dose // D1 13:00,Humalog,4 // D1 14:00,Glipizide,5', '? insulinNeeded'],
    ['Time,Medication,Dose // D1 13:00,Humalog Mix,14', '? insulinNeeded'],
    ['Time,Insulin type,Units // D1 13:00,Temp basal,3', '? insulinNeeded'],
    ['Time,Novorapid (units),glargine,Toujeo U300 // D1 22:00,4,18,', '14 22:00 4rapid | 14 22:00 18basal'],
    ['Time,NovoMix 30 // D1 13:00,14', '? insulinNeeded'],
    ['Time,Basal/Bolus // D1 13:00,14', '? insulinNeeded'],
  ],
  'rows that say what they are': [
    [
      'Date,,Before breakfast,Before lunch // D1,Glucose,110,150 // ,Carbs,45,80 // ,Humalog,4,8',
      '14 07:00 110 beforeMeal 45g 4rapid | 14 12:00 150 beforeMeal 80g 8rapid',
    ],
    ['Date,Item,Fasting,Before lunch // D1,Glucose,6.1,7.5 // D1,Insulin,4,8', '? insulinNeeded'],
    ['Date,Fasting,Bedtime,Unit // D1,6,7,mmol/L', '14 07:00 108 fasting | 14 22:00 126 bedtime'],
    ['Time,Type,Value,Tea // D1 19:00,Glucose,110,45', '14 19:00 110'],
    ['Time,Type,Reading,Humalog // D1 19:00,Glucose,110,4 // D1 20:00,Weight,82,', '14 19:00 110 4rapid'],
    ['Time,Reading,Carbs,Type // D1 07:00,95,40,Rapid', '14 07:00 95 40g'],
    [
      'Time,Reading,Treatment // D1 07:00,55,Glucose // D1 08:00,110, // D1 09:00,120, // D1 12:00,60,Juice',
      '14 07:00 55 | 14 08:00 110 | 14 09:00 120 | 14 12:00 60',
    ],
    ['Time,Type,Reading (mmol/L) // D1 07:00,Glucose,5.5 // D1 08:00,Ketone,3.1', '14 07:00 99'],
    ['Time,Strip,Reading (mg/dL) // D1 07:00,GLU,110 // D1 08:00,CHOL,210', '14 07:00 110'],
    ['Time,Type,Value (mg/dL) // D1 07:00,CGM,110 // D1 08:00,Manual,120', '14 07:00 110 | 14 08:00 120'],
    [
      'Time,Reading,Units,Type // D1 07:00,95,20,Lantus // D1 12:00,88,6,Humalog',
      '14 07:00 95 20basal | 14 12:00 88 6rapid',
    ],
    [
      'Time,Blood sugar,Insulin (units),Type // D1 07:00,112,20,Long // D1 12:00,140,6,Rapid',
      '14 07:00 112 20basal | 14 12:00 140 6rapid',
    ],
    ['Time,Insulin,Units,Prime // D1 07:00,Fiasp,2,Yes // D1 07:01,Fiasp,6,No', '14 07:01 6rapid'],
    ['Time,Fiasp,Status // D1 07:00,4, // D1 08:00,6,Cancelled', '14 07:00 4rapid'],
    [
      'Time,BGValue [mg/dL],Marker // D1 07:00,110,Fasting // D1 12:00,150,Non-fasting',
      '14 07:00 110 fasting | 14 12:00 150 Non-fasting',
    ],
  ],
  'other numbers': [
    ['Time,Meal,Sugar,Carbs,Calories // D1 13:00,Cake,45,60,500', '14 13:00 60g Cake'],
    ['Date,Fasting BG,Before lunch,Before dinner // D1,110,4.5,6', '14 07:00 110 fasting'],
    ['Date,Fasting,Before lunch,Bedtime // D1,110,120,22', '14 07:00 110 fasting | 14 12:00 120 beforeMeal'],
    [
      ',Glucose,,Ketones, // Date,Fasting,Bedtime,Fasting,Bedtime // D1,5.5,7,2.6,3.1',
      '14 07:00 99 fasting | 14 22:00 126 bedtime',
    ],
    [
      ',Humalog,, // Date,Before breakfast,Before lunch,Notes // D1,4.5,6,Tea',
      '14 07:00 4.5rapid Tea | 14 12:00 6rapid',
    ],
    ['Unit:,mmol/L // Date,Time,Sugar,Carbs // D1,13:00,5.5,40', '14 13:00 99 40g'],
    ['Time,Glucose,Unit,Amount,Humalog // D1 13:00,110,mg/dL,45,4', '14 13:00 110 4rapid'],
    ['Time,Glucose,Unit,Insulin // D1 13:00,110,mg/dL,4', '? insulinNeeded'],
    ['Time,Bolus,Meal bolus,Corr. bolus,Basal // D1 13:00,5,4,1,', '14 13:00 5rapid'],
    ['Time,Meal bolus,Correction bolus,Humalog // D1 13:00,4.2,1.6,6', '14 13:00 6rapid'],
    ['Time,Correction,Humalog // D1 13:00,50,6 // D1 18:00,50,5', '14 13:00 6rapid | 14 18:00 5rapid'],
    ['Time,Humalog,Correction // D1 13:00,6, // D1 16:00,,2', '14 13:00 6rapid | 14 16:00 2rapid'],
    ['Timestamp,Date,Fasting // D3 21:00,D1,110', '14 07:00 110 fasting'],
    ['Date,Time,Glucose // D1,13:00,110 // Date,Time,Weight // D2,13:00,82', '14 13:00 110'],
    ['Time,Food,Carbs,Sugar,Fat // D1 13:00,Cake,60,45,12', '14 13:00 60g Cake'],
    ['Time,BG,Carbs // D1 13:00,110,3 // D1 19:00,120,4', '14 13:00 110 | 14 19:00 120'],
    ['Time,BG,Carbs per 100 g,Carbs (10g) // D1 13:00,110,55,14', '14 13:00 110'],
    ['Время,Сахар,Углеводы,ХЕ // D1 13:00,5.5,48,4', '14 13:00 99 48g'],
    ['Time,Glucose // D1 13:00,1.1 // D1 14:00,1.45 // D1 15:00,0.9', '? noValues'],
    ['Time,Fast,Dose,Alcohol units // D1 13:00,95,500,3', '? noValues'],
    ['Date,Hour,Level // D1,07.30,5.6', '? noValues'],
    ['Date,Hour,Reading // D1,07.30,5.6', '14 07:30 101'],
    ['Date,Time,Systolic,Diastolic,Pulse // D1,13:00,120,80,70', '? noValues'],
    ['name,price // tea,3', '? noDate'],
  ],
};

describe.each(Object.entries(SHAPES))('%s', (_, shapes) => {
  test.each(shapes)('%s', async (table, outcome) => {
    expect(await outcomeOf(tableOf(table))).toBe(outcome);
  });
});

test.each([
  ['Date,Glucose // D1,100', { check: 'fasting' }, '14 07:00 100 fasting'],
  ['Date,Hour,Level // D1,07.30,5.6', { columns: ['date', 'time', 'glucose'] }, '14 07:30 101'],
  [
    'Date,Time,BG,Note // D1,7:00,88, // D1,12:30,121, // D1,2:00,62, // D1,9:45,132, // D2,6:00,140,Before dinner',
    { columns: ['date', 'time12', 'glucose', 'note'] },
    '14 07:00 88 | 14 12:30 121 | 14 14:00 62 | 14 21:45 132 | 15 18:00 140 Before dinner',
  ],
])('%s is read once its question is answered', async (table, answers, outcome) => {
  expect(await outcomeOf(tableOf(table), answers)).toBe(outcome);
});

test('the times that the user pairs with readings are used, and remembered for the next file', async () => {
  const diary = await openTestDiary();
  const sheet = (day) => tableOf(`Date,Fasting,Time,After dinner,Time // ${day},99,7:30,150,21:00`);
  const opened = await openFile(diary, bytesAsFile(Buffer.from(sheet('D1'))));
  opened.answers.timings = { 1: [2, 0], 3: [4, 0] };
  await importCsv(diary, await readFile(diary, opened, NEW_INSULIN_NAMES));
  await importText(diary, sheet('D2'));
  expect((await exportText(diary)).split('\r\n').slice(1, -1).map(inShort)).toEqual([
    '14 07:30 99 fasting',
    '14 21:00 150 afterMeal',
    '15 07:30 99 fasting',
    '15 21:00 150 afterMeal',
  ]);
});

test('a remembered table is asked about again when its times lose their PM', async () => {
  const diary = await openTestDiary();
  await importText(diary, tableOf('Date,Time,BG // D1,7:00,88'));
  const afternoon = tableOf('Date,Time,BG // D2,7:00,88 // D2,11:30,121 // D2,2:00,62');
  await expect(importText(diary, afternoon)).rejects.toMatchObject({ reason: 'noAmPm' });
});

test('the order of day and month can be changed wherever both are possible', async () => {
  const sheet = 'Date,Fasting\n05/09/2024,100\n05/10/2024,110\n05/11/2024,120';
  const daysOf = async (text, answers) =>
    (await importedRows(text, {}, answers)).rows.map((row) => row.slice(5, 10));
  expect(canChooseOrder((await readText(await openTestDiary(), sheet)).contents.dates)).toBe(true);
  expect(await daysOf(sheet)).toEqual(['05-09', '05-10', '05-11']);
  expect(await daysOf(sheet, { dateOrder: 'dayFirst' })).toEqual(['09-05', '10-05', '11-05']);
  // An answer remembered from another file gives way to dates that rule it out.
  expect(await daysOf('Date,Fasting\n05/13/2024,100', { dateOrder: 'dayFirst' })).toEqual(['05-13']);
});

test('a second pass through a file starts afresh, although the first ended in another table', async () => {
  const sheet =
    'Date,Time,Glucose\n05/09/2024,13:00,100\n05/13/2024,13:00,21\n05/14/2024,13:00,5.5\nDate,Time,Insulin\n';
  expect(await outcomeOf(sheet, { columns: ['date', 'time', 'mgdl'] })).toBe('09 13:00 100');
});

test('any of these tables, mangled and marked at random, gets entries or a question', async () => {
  const diary = await openTestDiary();
  const tables = Object.values(SHAPES).flatMap((shapes) => shapes.map(([table]) => tableOf(table)));
  const piece = fc.constantFrom(
    '',
    '"',
    ',',
    ';',
    '\n',
    ':',
    '.',
    '0',
    '99999',
    ' ',
    'after ',
    'Time',
    'constructor',
  );
  const edits = fc.array(fc.tuple(fc.nat(120), fc.nat(8), piece), { maxLength: 4 });
  const marks = fc.option(fc.array(fc.constantFrom(...MEANINGS), { minLength: 6 }), {
    nil: undefined,
    freq: 2,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...tables), edits, marks, async (table, changes, rest) => {
      const text = changes.reduce(
        (file, [at, cut, put]) => file.slice(0, at) + put + file.slice(at + cut),
        table,
      );
      const answers = { columns: rest && ['date', ...rest], check: 'bedtime', insulin: 'rapid' };
      const outcome = await importText(diary, text, answers).catch((error) => error);
      expect(outcome instanceof CsvRefusal || outcome.imported >= 0 || outcome).toBe(true);
    }),
    { numRuns: process.env.EXHAUSTIVE ? 5000 : 150 },
  );
});

test('every insulin of the bundled list is known, in any case', () => {
  for (const { spellings, kind } of insulins) {
    for (const name of spellings.flatMap((one) => [one, one.toLowerCase(), one.toUpperCase()])) {
      const found = brandIn(name);
      expect([name, found?.kind, spellings.includes(found?.name)]).toEqual([name, kind, true]);
    }
  }
});

const samplePath = (name) => publicDataPath(`../imports/${name}`);

describe.skipIf(!existsSync(samplePath('hard')))('the shared samples', () => {
  test.each(
    Object.entries({
      'pump-rate': '14 08:00 110 4rapid | 14 08:05 120 | 14 08:10 130',
      'daily-totals': '? noValues',
      'carb-bolus':
        '14 07:10 110 45g 4rapid | 14 07:10 1rapid | 14 12:10 146 50g 5rapid | 14 22:00 126 18basal',
      duration: '14 12:00 120 | 14 12:05 50g 5rapid',
      calibration: '14 08:00 90 other | 14 12:00 120 other',
      'control-test': '14 20:10 169 afterMeal | 15 12:10 112 beforeMeal',
      'two-insulins':
        '14 08:00 108 beforeMeal | 14 08:05 6rapid | 15 07:00 126 fasting | 16 03:00 144 night | 16 22:00 20basal',
      'before-and-after':
        '14 08:00 100 beforeMeal 40g Porridge | 14 10:00 200 afterMeal | 14 13:00 110 beforeMeal 60g Pasta | 14 16:30 60 afterMeal | 15 08:00 120 beforeMeal 40g Toast | 15 10:15 120 afterMeal',
      'last-meal-time': '14 11:30 99 | 14 17:45 108 | 15 10:00 126',
      'no-pm': '? noAmPm',
      'two-hours-after-ru':
        '14 08:00 101 beforeMeal 48g 5rapid | 14 10:00 160 afterMeal | 14 13:00 110 beforeMeal 60g 6rapid | 14 15:00 169 afterMeal | 14 22:00 126 beforeMeal 14basal',
      logbook:
        '14 07:00 90 beforeMeal | 14 12:00 108 beforeMeal | 14 20:00 162 afterMeal | 14 22:00 126 bedtime | 15 07:00 99 beforeMeal | 15 20:00 144 afterMeal | 15 22:00 117 bedtime',
      'own-names': '? noValues',
      'no-year': '? noYear',
    }),
  )('hard/%s', async (name, outcome) => {
    expect(await outcomeOf(readFileSync(samplePath(`hard/${name}.csv`)))).toBe(outcome);
  });

  test('each has its expected figures', async () => {
    const answers = {
      'libreview-ambiguous-dates.csv': { dateOrder: 'dayFirst' },
      'sheet-own-names.csv': { columns: ['date', 'time', 'glucose'] },
    };
    for (const [name, expected] of Object.entries(
      JSON.parse(readFileSync(samplePath('expected.json'), 'utf8')),
    )) {
      const diary = await openTestDiary();
      await importText(diary, readFileSync(samplePath(name)), answers[name]);
      const [figures] = await diary.sql.all(
        `SELECT count(glucose_mgdl) AS reading_count, round(avg(glucose_mgdl), 2) AS mean_mgdl,
           total(carbs_g) AS total_carbs_g, total(iif(kind = 'rapid', insulin_units, 0)) AS total_rapid_units,
           total(iif(kind = 'basal', insulin_units, 0)) AS total_basal_units
         FROM entries LEFT JOIN medications ON medications.id = medication_id`,
      );
      expect({ name, ...figures }).toEqual({ name, ...expected });
    }
  });
});
