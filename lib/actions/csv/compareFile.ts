import { entriesOn, type FileEntry } from '../../domain/csv/days';
import { insulinKey } from '../../domain/csv/insulins';
import type { ImportReport } from '../../domain/csv/report';
import type { EntryValues } from '../../domain/entry';
import type { Medication } from '../../domain/medication';
import { hasNumbers, type ImportPlan, planImport, startComparison } from '../../domain/sameEntry';
import type { DaySpan } from '../../domain/time';
import type { Database, Sql } from '../../storage/database';
import { allMedications } from '../../storage/medications';
import { inBatches, namedInsulins, readRows, withNeighbours } from '../../storage/storedRows';
import type { Diary } from '../diary';
import type { ReadFile } from './readFile';

const SAMPLES = 3;

interface Batch {
  /** A few days of the file. `compare` takes from them what the diary has. */
  rows: FileEntry[];
  compare(sql: Sql): Promise<ImportPlan<FileEntry>>;
  /** From 0 to 1, once this batch is done. */
  progress: number;
}

interface FileComparison {
  /** The insulins that the file needs and the diary lacks. */
  newInsulins: Medication[];
  /** `take` must call each batch's `compare` once. */
  forEachBatch(take: (batch: Batch) => Promise<void>): Promise<ImportReport>;
}

const daysOf = ({ contents }: ReadFile): number[] =>
  [...contents.days.keys()].sort((one, other) => one - other);

/** The preview and the import go through a file in the same way, inside a long job. */
export async function compareFile(db: Database, read: ReadFile, importId: string): Promise<FileComparison> {
  const { contents, answers } = read;
  const { skipped, remarks, unreadColumns, isOwn, layout } = contents;
  const report: ImportReport = {
    ...{ skipped, remarks, unreadColumns, glucoseUnit: layout.glucoseUnit },
    ...{ imported: 0, alreadyPresent: 0, otherNotes: 0, loggedByHand: 0, deleted: 0 },
    ...{ nearScans: 0, repeatedReadings: 0, dosesLeftOut: 0 },
  };

  const archivedFirst = (await db.read(allMedications)).sort(
    (a, b) => Number(b.archived) - Number(a.archived),
  );
  const byKey = new Map(archivedFirst.map((medication) => [insulinKey(medication), medication]));
  const newInsulins: Medication[] = [];
  /** By the file's label. Null leaves its doses out, and a label with no answer yet is missing. */
  const insulinIds = new Map<string, string | null>();
  for (const [label, choice] of Object.entries(answers.insulins)) {
    if (choice && !byKey.has(insulinKey(choice))) {
      newInsulins.push({ ...choice, id: `${importId}.${newInsulins.length}`, rxcui: null, archived: false });
      byKey.set(insulinKey(choice), newInsulins.at(-1)!);
    }
    insulinIds.set(label, choice && byKey.get(insulinKey(choice))!.id);
  }
  const comparison = startComparison([...(await db.read(namedInsulins)), ...newInsulins]);

  /** Returns whether anything is left of the row. */
  function nameInsulin(row: FileEntry): boolean {
    const id = row.medicationId === null ? undefined : insulinIds.get(row.medicationId);
    if (id !== undefined) row.medicationId = id;
    if (id !== null) return true;
    row.insulinUnits = null;
    report.dosesLeftOut++;
    return hasNumbers(row) || row.note !== '';
  }

  async function forEachBatch(take: (batch: Batch) => Promise<void>): Promise<ImportReport> {
    const batches = inBatches(daysOf(read).map((day) => ({ day, count: contents.days.get(day)!.length })));
    for (const [index, { days }] of batches.entries()) {
      const rows = ([] as FileEntry[]).concat(
        ...days.map((day) => entriesOn(contents, day, report).filter(nameInsulin)),
      );
      async function compare(sql: Sql): Promise<ImportPlan<FileEntry>> {
        // The file is never compared with itself, so its identical rows all come in.
        const existing = await readRows(sql, { days: withNeighbours(days), exceptImport: importId });
        const plan = planImport(rows, existing, comparison, !isOwn);
        report.imported += plan.added.length + plan.joined.length;
        for (const name of ['alreadyPresent', 'otherNotes', 'loggedByHand', 'deleted'] as const)
          report[name] += plan.counts[name];
        return plan;
      }
      await take({ rows, compare, progress: (index + 1) / batches.length });
    }
    return report;
  }
  return { newInsulins, forEachBatch };
}

export interface Preview {
  report: ImportReport;
  /** Of the whole file, or null if nothing in it can be read. */
  span: DaySpan | null;
  /** Of what is new. */
  counts: Record<'readings' | 'meals' | 'doses' | 'notes', number>;
  /** Of the whole file, new or not. `otherUnits` are of insulins that have no answer yet. */
  averageDay: Record<
    'readings' | 'carbsGrams' | 'doses' | 'rapidUnits' | 'basalUnits' | 'otherUnits',
    number
  >;
  samples: EntryValues[];
  /** Those that the samples name. */
  medications: Medication[];
}

/** What an import with these answers would do. `onProgress` may throw, to stop. */
export function previewImport(
  { db }: Diary,
  read: ReadFile,
  onProgress?: (progress: number) => void,
): Promise<Preview> {
  const counts = { readings: 0, meals: 0, doses: 0, notes: 0 };
  const totals = { readings: 0, carbsGrams: 0, doses: 0, rapidUnits: 0, basalUnits: 0, otherUnits: 0 };
  const first: Partial<Record<keyof typeof counts, EntryValues>> = {};
  let opening: EntryValues[] = [];
  function count(kind: keyof typeof counts, row: EntryValues): void {
    counts[kind]++;
    first[kind] ??= row;
  }

  return db.longJob(async () => {
    const { newInsulins, forEachBatch } = await compareFile(db, read, 'preview');
    const medications = [...(await db.read(allMedications)), ...newInsulins];
    const kinds = new Map(medications.map(({ id, kind }) => [id, kind]));
    const report = await forEachBatch(async ({ rows, compare, progress }) => {
      for (const { glucoseMgdl, carbsGrams, insulinUnits, medicationId } of rows) {
        if (glucoseMgdl !== null) totals.readings++;
        totals.carbsGrams += carbsGrams ?? 0;
        if (insulinUnits === null) continue;
        totals.doses++;
        totals[`${kinds.get(medicationId!) ?? 'other'}Units`] += insulinUnits;
      }
      const { added, joined } = await db.read(compare);
      for (const row of joined.concat(added)) {
        if (row.glucoseMgdl !== null) count('readings', row);
        if (row.carbsGrams !== null) count('meals', row);
        if (row.insulinUnits !== null) count('doses', row);
        if (row.note !== '') count('notes', row);
      }
      opening = [...opening, ...added.slice(0, SAMPLES)].slice(0, SAMPLES);
      onProgress?.(progress);
    });

    // One of each kind shows more of how the file was read than its first three rows would.
    const varied = new Set(
      [first.readings, first.doses, first.meals, first.notes, ...opening].filter(Boolean),
    );
    const samples = ([...varied] as EntryValues[])
      .slice(0, SAMPLES)
      .sort((one, other) => one.atMs - other.atMs);
    const days = daysOf(read);
    const span = days.length > 0 ? { firstDay: days[0]!, lastDay: days.at(-1)! } : null;
    const averages = Object.entries(totals).map(([name, total]) => [name, total / (days.length || 1)]);
    return { report, span, counts, averageDay: Object.fromEntries(averages), samples, medications };
  });
}
