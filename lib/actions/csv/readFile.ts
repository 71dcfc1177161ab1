import { z } from 'zod/mini';
import { bareName } from '../../domain/csv/cells';
import { type Column, columnsOf, MEANINGS } from '../../domain/csv/columns';
import { type FileContents, readContents } from '../../domain/csv/contents';
import { dateOrderOf } from '../../domain/csv/dateOrder';
import { DATE_ORDERS } from '../../domain/csv/dates';
import { insulinKey, type NewNames, proposeInsulin } from '../../domain/csv/insulins';
import { findTable, type Table } from '../../domain/csv/layouts';
import { anyTable } from '../../domain/csv/layouts/anyTable';
import type { Layout, Profile } from '../../domain/csv/layouts/layout';
import { problemOf, proposeColumns } from '../../domain/csv/proposal';
import { CsvRefusal } from '../../domain/csv/refusal';
import { type ByteSource, readOpenings } from '../../domain/csv/table';
import { isDate } from '../../domain/csv/timestamp';
import { type Check, CHECKS, type MarkedColumn, markColumns } from '../../domain/csv/timings';
import { INSULIN_KINDS } from '../../domain/medication';
import { rememberedAnswers } from '../../storage/imports';
import { allMedications } from '../../storage/medications';
import { readSettings } from '../../storage/settings';
import type { Diary } from '../diary';

const TIMING = z.union([z.enum(Object.keys(CHECKS) as Check[]), z.tuple([z.number(), z.number()])]);
const ANSWERS = z.object({
  /** For a table of no known layout. */
  columns: z.optional(z.array(z.nullable(z.enum(MEANINGS)))),
  /** The times that the user chose for columns of amounts, by place. */
  timings: z.optional(z.record(z.string(), TIMING)),
  dateOrder: z.optional(z.enum(DATE_ORDERS)),
  /** By the file's label. One that is missing has yet to be answered. */
  insulins: z.record(z.string(), z.nullable(z.object({ name: z.string(), kind: z.enum(INSULIN_KINDS) }))),
});

/** What the file cannot tell, as the user answered it or the app proposes it. */
export type Answers = z.infer<typeof ANSWERS>;

export interface OpenedFile {
  file: ByteSource;
  table: Table;
  /** Empty for a known layout. */
  columns: Column[];
  profile: Profile;
  answers: Answers;
  /** The user has answered for this header before. */
  isRemembered: boolean;
}

export type ReadFile = OpenedFile & { contents: FileContents };

/** The key under which a table's answers are remembered. Empty for a table with no header. */
export const headerKey = ({ header }: Table): string => header.map(bareName).join().replace(/,+$/, '');

/** Looks at the start of a file, and rejects with a `CsvRefusal` if it is no table. */
export async function openFile({ db }: Diary, file: ByteSource): Promise<OpenedFile> {
  const openings = await readOpenings(file);
  const { glucoseUnit, gramsPerBU } = await db.read(readSettings);
  const profile = { glucoseUnit, gramsPerBU, medications: await db.read(allMedications) };
  const table = findTable(openings, profile);
  const remembered = ANSWERS.safeParse(await db.read((sql) => rememberedAnswers(sql, headerKey(table)))).data;
  // An insulin that has been deleted or renamed since is not created again.
  const inUse = new Set(profile.medications.filter(({ archived }) => !archived).map(insulinKey));
  const insulins = Object.entries(remembered?.insulins ?? {}).filter(
    ([, choice]) => !choice || inUse.has(insulinKey(choice)),
  );
  const answers = { ...remembered, insulins: Object.fromEntries(insulins) };

  const columns = table.layout ? [] : columnsOf(table);
  // Answers with no timings date from format 2, whose proposals could take a pump's rate for a dose.
  const isRemembered = remembered?.timings !== undefined;
  if (!table.layout) {
    const proposed = proposeColumns(columns, profile);
    answers.columns = proposed.map((meaning, place) => {
      const earlier = isRemembered ? remembered.columns?.[place] : null;
      // The last file may have had only morning times, so a doubt about AM and PM is raised again.
      return meaning === null && earlier !== 'time12' ? null : (earlier ?? meaning);
    });
    answers.timings ??= {};
  }
  return { file, table, columns, profile, answers, isRemembered };
}

export function isDiaryTable(diary: Diary, file: ByteSource): Promise<boolean> {
  return openFile(diary, file).then(
    ({ table }) => table.layout !== null || table.rows.some((cells) => cells.some(isDate)),
    () => false,
  );
}

export const markedColumns = ({ columns, answers }: OpenedFile): MarkedColumn[] =>
  markColumns(columns, answers.columns ?? [], answers.timings);

/** Reads the whole file, and proposes its insulins. Nothing is stored. `onProgress` may throw, to stop. */
export async function readFile(
  { clock }: Diary,
  opened: OpenedFile,
  newNames: NewNames,
  onProgress?: (progress: number) => void,
): Promise<ReadFile> {
  const { file, table, profile, answers } = opened;
  const columns = markedColumns(opened);
  const problem = !table.layout && problemOf(columns);
  if (problem) throw problem;
  const createLayout = (): Layout => table.layout ?? anyTable(columns, profile);
  const pass = { table, createLayout, clock, dateOrder: answers.dateOrder };
  const contents = await readContents(file, pass, onProgress);

  const insulins: Answers['insulins'] = {};
  for (const [key, label] of contents.insulins) {
    const answer = contents.isOwn ? label : answers.insulins[key];
    const choice = answer === undefined ? proposeInsulin(label, profile.medications, newNames) : answer;
    if (choice !== undefined) insulins[key] = choice && { name: choice.name, kind: choice.kind! };
  }
  return { ...opened, contents, answers: { ...answers, insulins } };
}

/** The first question that has no answer yet, as a refusal for callers that cannot ask. */
export function openQuestion({ contents, answers }: ReadFile): CsvRefusal | null {
  if (!dateOrderOf(contents.dates, answers.dateOrder)) return new CsvRefusal('dateOrderNeeded');
  const [, label] = Array.from(contents.insulins).find(([key]) => !(key in answers.insulins)) ?? [];
  return label ? new CsvRefusal('insulinNeeded', { name: label.name }) : null;
}
