import { previewImport } from '@/lib/actions/csv/compareFile';
import { canChooseOrder } from '@/lib/domain/csv/dateOrder';
import { insulinOptions } from '@/lib/domain/csv/insulins';
import { describeImport } from '@/lib/domain/csv/report';
import { describeRefusal, NEW_INSULIN_NAMES } from '@/scripts/inspectImport';
import { csvOf, exportText, importText, libreViewOf, readText } from '@/tests/support/csv';
import { BASAL, openTestDiary, RAPID } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';

const MY_SUGR = Array.from(
  { length: 26 },
  (_, place) => ({ 3: 'mg/dL', 11: 'Factor 1', 14: '1 2 3' })[place] ?? 'x',
);

const LAYOUTS = [
  csvOf(
    `2024-02-01T08:30:00+01:00,112,Before meal,7.5,2.35,Fiasp,rapid,"'=1; café"`,
    '13/02/2024 22:00,,note,,,,,"Big" pizza',
    '2024-02-14 08:00,900,,,,,,',
  ),
  'timestamp,glucose_mgdl,meter\n5. ožu 2024. 08:00,99,A\n',
  libreViewOf(
    ['historic', 'scan', 'strip', 'rapid', 'rapidFlag', 'carbs', 'note'].map((kind) => [
      '27-10-2024 02:30',
      kind,
      55,
    ]),
  ),
  'Timestamp (x),Event Type,Event Subtype,Glucose Value (mg/dL),Insulin Value,Carb Value\n,Alert,High,270,,\n' +
    '2024-01-24T08:00:07,EGV,,Low,,\n2024-01-24T09:00:00,Insulin,Long-Acting,,21,5\n',
  `${MY_SUGR}\n"Jan 24, 2024",8:30 AM,Fasting,99,1,17,,4,1,,,45,Soup,,,,,Late,,,,,,,,GMT+02:00\n`,
];

const TABLES = [
  'Дата;Натощак;Через 2 часа после обеда;Перед сном;Заметки\n14.03.2024;5,5;8;7;Чай\n15.03.2024;6;HI;7;\n',
  ',Breakfast,,Dinner,\nDate,Before,After,Before,After\n2024-03-14,100,150,110,160\n',
  'Date,Meal,Before,After\n2024-03-14,Breakfast,100,150\n,Dinner,110,160\n',
  'Date,Time,Fasting,Bedtime\n2024-03-14,7:20,120,120\n2024-03-15,13:00,,99\n',
  'Date,Time before,Glucose before,Carbs,Glucose after,Time after\n2024-03-14,22:30,110,60,160,00.30\n',
  'Дата;Время;Сахар до еды;ХЕ;Новорапид;Сахар через 2 часа\n14.03.2024;13 h 00;5,6;4;5;8,9\n',
  'Date,Timestamp,Glucose (mg/dL),Glucose (mmol/L),Bolus,Meal bolus,Corr. bolus,Carbs,BU\n2024-03-14,2024-03-14 13:00,120,6.7,5,4,1,48,4\n',
  'Time,CGM,Basal\n2024-03-14 13:00,110,2\n2024-03-14 14:00,120,2\n2024-03-14 15:00,130,2\nTime,Weight\n2024-03-14 16:00,82\n',
  'Type,Value,Unit,Name,Date Time\nBG,6.0,mmol/L,,2024-03-14 08:00\nM,6,units,Humalog,2024-03-14 13:05\nWeight,70,kg,,2024-03-14 14:00\n',
  'Date,Time,AM/PM,Glucose,Control test\n2024-03-14,6:30,PM,150,\n2024-03-14,7:30,PM,45,X\n',
  'Date,Time,Glucose,Note\n2024-03-14,7:00,88,\n2024-03-14,9:45,132,bedtime\n',
  'Date,Fasting\n14 March,100\n',
  '2024-03-14,08:30,5.5\n2024-03-14,13:30,6.1\n',
  '%PDF-1.7',
];

async function importEach(files, answers) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  const { t, format } = testFormat();
  const outcomes = [];
  for (const file of files) {
    const describe = (report) => [report.columns, describeImport(t, format, report)];
    outcomes.push(
      await importText(diary, file, answers).then(describe, (error) => describeRefusal(t, error)),
    );
  }
  return [outcomes, await exportText(diary)];
}

export const scenarios = {
  'the known layouts are imported and exported': () => importEach(LAYOUTS),
  'tables and logbooks are read, or asked about': () => importEach(TABLES),
  'a 12-hour clock with no AM or PM is read': () =>
    importEach([TABLES[10]], { columns: ['date', 'time12', 'glucose', 'note'] }),
  'a preview shows its dates, insulins and average day': async () => {
    const diary = await openTestDiary({ medications: [RAPID, BASAL] });
    const read = await readText(diary, 'Time,Sugar,Insulin\n05/09/2024 13:00,5.5,4\n05/10/2024 13:00,6,5\n');
    const { span, whole } = await previewImport(diary, read);
    const options = Array.from(read.contents.insulins.values(), (label) =>
      insulinOptions(label, [RAPID, BASAL], NEW_INSULIN_NAMES),
    );
    return [span, canChooseOrder(read.contents.dates), whole, options];
  },
};
