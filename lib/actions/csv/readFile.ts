import { z } from 'zod/mini';
import { bareName } from '../../domain/csv/cells';
import { type FileContents, readContents } from '../../domain/csv/contents';
import { dateOrderOf } from '../../domain/csv/dateOrder';
import { DATE_ORDERS } from '../../domain/csv/dates';
import { type InsulinChoice, insulinKey, proposeInsulin } from '../../domain/csv/insulins';
import { findTable, type Table } from '../../domain/csv/layouts';
import { anyTable } from '../../domain/csv/layouts/anyTable';
import type { Profile } from '../../domain/csv/layouts/layout';
import { columnsOf, lackOf, MEANINGS, proposeMeanings } from '../../domain/csv/meanings';
import { CsvRefusal } from '../../domain/csv/refusal';
import { type ByteSource, readOpenings } from '../../domain/csv/table';
import { INSULIN_KINDS, type InsulinKind } from '../../domain/medication';
import { rememberedAnswers } from '../../storage/imports';
import { allMedications } from '../../storage/medications';
import { readSettings } from '../../storage/settings';
import type { Diary } from '../diary';

const ANSWERS = z.object({
  /** For a table of no known layout. */
  columns: z.optional(z.array(z.enum(MEANINGS))),
  /** Heeded only where the dates leave it open. */
  dateOrder: z.optional(z.enum(DATE_ORDERS)),
  /** By the file's label. One that is missing has yet to be answered. */
  insulins: z.record(z.string(), z.nullable(z.object({ name: z.string(), kind: z.enum(INSULIN_KINDS) }))),
});

/** What the file cannot tell, as the user answered it or the app proposes it. */
export type Answers = z.infer<typeof ANSWERS>;

export interface OpenedFile {
  file: ByteSource;
  table: Table;
  profile: Profile;
  answers: Answers;
  /** The user has answered for this header before. */
  isRemembered: boolean;
}

export interface ReadFile extends OpenedFile {
  contents: FileContents;
}

/** What answers are remembered under. A table with no header has none. */
export function headerKey({ header }: Table): string {
  return header.map(bareName).join().replace(/,+$/, '');
}

/** Looks at the start of a file, and rejects with a `CsvRefusal` if it can be no diary. */
export async function openFile({ db }: Diary, file: ByteSource): Promise<OpenedFile> {
  const openings = await readOpenings(file);
  const { glucoseUnit, gramsPerBU } = await db.read(readSettings);
  const profile = { glucoseUnit, gramsPerBU, medications: await db.read(allMedications) };
  const table = findTable(openings, profile);
  const { data: remembered } = ANSWERS.safeParse(
    await db.read((sql) => rememberedAnswers(sql, headerKey(table))),
  );
  const answers = { insulins: {}, ...remembered };

  if (!table.layout) {
    const proposed = proposeMeanings(columnsOf(table.header, table.rows), glucoseUnit);
    answers.columns = proposed.map((meaning, place) => remembered?.columns?.[place] ?? meaning);
    const lack = lackOf(answers.columns);
    if (lack === 'noDate' || lack === 'noTime') throw new CsvRefusal(lack);
  }
  return { file, table, profile, answers, isRemembered: remembered !== undefined };
}

function proposeInsulins(
  { profile: { medications }, answers }: OpenedFile,
  { insulins, isOwn }: FileContents,
  newNames: Record<InsulinKind, string>,
): Answers['insulins'] {
  // An insulin that has been deleted or renamed since is not made again.
  const inUse = new Set(medications.filter(({ archived }) => !archived).map(insulinKey));
  const isStillGood = (choice: InsulinChoice | undefined): boolean =>
    choice === null || (choice !== undefined && inUse.has(insulinKey(choice)));

  return Object.fromEntries(
    Array.from(insulins).flatMap(([key, label]): [string, InsulinChoice][] => {
      if (isOwn) return [[key, { name: label.name, kind: label.kind! }]];
      const earlier = answers.insulins[key];
      const choice = isStillGood(earlier) ? earlier : proposeInsulin(label, medications, newNames);
      return choice === undefined ? [] : [[key, choice && { name: choice.name, kind: choice.kind }]];
    }),
  );
}

/** Reads all of it, and proposes its insulins. Nothing is stored. `onProgress` may throw, to stop. */
export async function readFile(
  { clock }: Diary,
  opened: OpenedFile,
  newNames: Record<InsulinKind, string>,
  onProgress?: (progress: number) => void,
): Promise<ReadFile> {
  const { file, table, profile, answers } = opened;
  const lack = table.layout ? null : lackOf(answers.columns!);
  if (lack) throw new CsvRefusal(lack);
  const layout = table.layout ?? anyTable(table.header, table.rows, answers.columns!, profile);
  const contents = await readContents(
    file,
    { table, layout, clock, dateOrder: answers.dateOrder },
    onProgress,
  );
  return {
    ...opened,
    contents,
    answers: { ...answers, insulins: proposeInsulins(opened, contents, newNames) },
  };
}

/** The first question that has no answer yet, as the refusal that a caller who cannot ask would give. */
export function openQuestion({ contents, answers }: ReadFile): CsvRefusal | null {
  if (!dateOrderOf(contents.dates) && !answers.dateOrder) return new CsvRefusal('dateOrderNeeded');
  const [, label] = Array.from(contents.insulins).find(([key]) => !(key in answers.insulins)) ?? [];
  return label ? new CsvRefusal('insulinNeeded', { name: label.name }) : null;
}
