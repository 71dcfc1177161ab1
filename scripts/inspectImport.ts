import type { TFunction } from 'i18next';
import { importCsv } from '../lib/actions/csv/importCsv';
import { type Answers, markedColumns, openFile, readFile } from '../lib/actions/csv/readFile';
import type { Diary } from '../lib/actions/diary';
import { AMOUNTS, type Meaning } from '../lib/domain/csv/columns';
import type { DateOrder } from '../lib/domain/csv/dates';
import { newInsulinNames } from '../lib/domain/csv/insulins';
import { unitOf } from '../lib/domain/csv/meanings';
import type { CsvRefusal } from '../lib/domain/csv/refusal';
import type { ImportReport } from '../lib/domain/csv/report';
import type { ByteSource } from '../lib/domain/csv/table';
import type { Check } from '../lib/domain/csv/timings';
import type { InsulinKind } from '../lib/domain/medication';
import { createTranslator } from '../locales';

export interface GivenAnswers {
  /** `glucose` leaves the unit to the column's values, and `carbs` is in grams. */
  columns?: (Meaning | 'glucose' | 'carbs')[];
  /** For amounts whose time the table does not give. */
  check?: Check;
  dateOrder?: DateOrder;
  /** For doses whose kind the file does not give. */
  insulin?: InsulinKind;
}

const { t } = createTranslator('en');
export const NEW_INSULIN_NAMES = newInsulinNames(t);

/** Imports with the answers given, or else those that the preview would propose. A question with neither rejects. */
export async function importUnasked(
  diary: Diary,
  file: ByteSource,
  { columns, check, dateOrder, insulin }: GivenAnswers = {},
): Promise<ImportReport & Pick<Answers, 'columns'>> {
  const opened = await openFile(diary, file);
  const { table, profile, answers } = opened;
  if (columns) {
    answers.columns = opened.columns.map((column) => {
      const given = columns[column.place] ?? 'none';
      return given === 'glucose'
        ? (unitOf(column) ?? profile.glucoseUnit)
        : given === 'carbs'
          ? 'grams'
          : given;
    });
  }
  for (const { place, meaning, timing } of markedColumns(opened)) {
    if (check && !timing && AMOUNTS.includes(meaning!)) answers.timings![place] = check;
  }
  if (dateOrder) answers.dateOrder = dateOrder;

  const read = await readFile(diary, opened, NEW_INSULIN_NAMES);
  for (const key of read.contents.insulins.keys()) {
    if (insulin) read.answers.insulins[key] ??= { name: NEW_INSULIN_NAMES[insulin], kind: insulin };
  }
  return { ...(await importCsv(diary, read)), ...(!table.layout && { columns: answers.columns }) };
}

/** The message that the app would show. */
export function describeRefusal(translate: TFunction, { reason, details }: CsvRefusal): string {
  return translate('backup.failed.import', {
    cause: translate(`csv.refused.${reason}`, { replace: details }),
  });
}
