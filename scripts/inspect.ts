// Imports a CSV file into an empty diary in memory, and prints its figures or, with --export, its export.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exportCsv } from '../lib/actions/csv/exportCsv';
import type { Diary } from '../lib/actions/diary';
import { DATE_ORDERS } from '../lib/domain/csv/dates';
import { MEANINGS } from '../lib/domain/csv/columns';
import { CsvRefusal } from '../lib/domain/csv/refusal';
import { describeImport } from '../lib/domain/csv/report';
import { type Check, CHECKS } from '../lib/domain/csv/timings';
import { INSULIN_KINDS } from '../lib/domain/medication';
import { openDiaryDatabase } from '../lib/storage/open';
import { createTranslator } from '../locales';
import { bytesAsFile } from './bytesAsFile';
import { diaryFigures, periodOption } from './diaryFigures';
import { describeRefusal, importUnasked } from './inspectImport';
import { openMemorySqlite } from './memorySqlite';

const { t } = createTranslator('en');

const USAGE = `Usage: npm run -s inspect -- FILE [--export] [--from DATE --to DATE [--days weekdays|weekends]]
  [--columns date,time,glucose,…] [--dates dayFirst|monthFirst] [--insulin rapid|basal]
  [--check fasting|beforeLunch|…]`;
const OPTION_FOR: Partial<Record<CsvRefusal['reason'], string>> = {
  noValues: '--columns date,time,glucose,…',
  noDate: '--columns date,time,glucose,…',
  noTime: '--check fasting, beforeLunch, afterDinner, bedtime, …',
  noAmPm: '--columns with time12, or with time to take them as written',
  dateOrderNeeded: '--dates dayFirst or --dates monthFirst',
  insulinNeeded: '--insulin rapid or --insulin basal',
};

function oneOf<Choice extends string>(choices: readonly Choice[], given: string): Choice {
  if (choices.includes(given as Choice)) return given as Choice;
  throw new Error(`"${given}" is none of ${choices.join(', ')}`);
}

async function inspect(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    options: {
      export: { type: 'boolean' },
      from: text,
      to: text,
      days: text,
      columns: text,
      dates: text,
      insulin: text,
      check: text,
    },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const period = periodOption(values);
  const answers = {
    columns: values.columns
      ?.split(',')
      .map((name) => oneOf([...MEANINGS, 'glucose', 'carbs'] as const, name.trim() || 'none')),
    dateOrder: values.dates === undefined ? undefined : oneOf(DATE_ORDERS, values.dates),
    insulin: values.insulin === undefined ? undefined : oneOf(INSULIN_KINDS, values.insulin),
    check: values.check === undefined ? undefined : oneOf(Object.keys(CHECKS) as Check[], values.check),
  };
  // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', positionals[0]!));

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const diary: Diary = {
    db: await openDiaryDatabase(await openMemorySqlite()),
    clock: { nowMs: Date.now, timeZone: () => timeZone },
    newId: randomUUID,
  };
  const report = await importUnasked(diary, bytesAsFile(bytes), answers);
  if (report.columns) console.error(`Columns read as ${report.columns.join()}`);
  for (const line of describeImport(t, { count: String }, report).details) console.error(line);
  if (!values.export) return console.log(JSON.stringify(await diaryFigures(diary, report, period), null, 2));
  const output = { append: async (text: string) => void process.stdout.write(text), share: async () => {} };
  await exportCsv(diary, { create: async () => output });
}

inspect().catch((error: Error) => {
  console.error(error instanceof CsvRefusal ? describeRefusal(t, error) : error.message);
  const option = error instanceof CsvRefusal && OPTION_FOR[error.reason];
  if (option) console.error(`Here, that is ${option}`);
  process.exitCode = 1;
});
