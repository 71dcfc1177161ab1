// Imports a CSV file into an empty diary in memory, and prints its figures or, with --export, its export.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exportCsv } from '../lib/actions/csv/exportCsv';
import { importCsv } from '../lib/actions/csv/importCsv';
import type { Diary } from '../lib/actions/diary';
import { CsvRefusal } from '../lib/domain/csv/refusal';
import { describeImport, describeRefusal } from '../lib/domain/csv/report';
import { openDiaryDatabase } from '../lib/storage/open';
import { createTranslator } from '../locales';
import { bytesAsFile } from './bytesAsFile';
import { diaryFigures } from './diaryFigures';
import { openMemorySqlite } from './memorySqlite';

const { t } = createTranslator('en');

async function inspect(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { export: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error('Usage: npm run -s inspect -- FILE [--export]');
  // npm runs scripts from the project's root, and keeps the user's own folder in INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', positionals[0]!));

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const diary: Diary = {
    db: await openDiaryDatabase(await openMemorySqlite()),
    clock: { nowMs: Date.now, timeZone: () => timeZone },
    newId: randomUUID,
  };
  const report = await importCsv(diary, bytesAsFile(bytes));
  if (!values.export) return console.log(JSON.stringify(await diaryFigures(diary, report), null, 2));
  if (report.skipped.length > 0)
    console.error(describeImport(t, { count: String }, report).details.join('\n'));
  const output = { append: async (text: string) => void process.stdout.write(text), share: async () => {} };
  await exportCsv(diary, { create: async () => output });
}

inspect().catch((error: Error) => {
  console.error(error instanceof CsvRefusal ? describeRefusal(t, error) : error.message);
  process.exitCode = 1;
});
