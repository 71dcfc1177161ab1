import { extent, sort } from 'd3-array';
import { entriesOn, type FileEntry } from '../../domain/csv/days';
import { insulinKey } from '../../domain/csv/insulins';
import type { ImportReport } from '../../domain/csv/report';
import type { EntryValues } from '../../domain/entry';
import type { Medication } from '../../domain/medication';
import { type ImportPlan, isEmpty, planImport, startComparison } from '../../domain/sameEntry';
import type { Day, DaySpan } from '../../domain/time';
import type { Database, Sql } from '../../storage/database';
import { allMedications } from '../../storage/medications';
import { inBatches, namedInsulins, readRows, withNeighbours } from '../../storage/storedRows';
import type { OnProgress } from '../backup/backupFile';
import type { Diary } from '../diary';
import type { ReadFile } from './readFile';

const SAMPLES = 3;

type Counted = keyof ImportPlan<FileEntry>['counts'];

/** The insulins that the answers name and the diary lacks. */
export function missingInsulins({ answers }: ReadFile, known: Medication[], importId: string): Medication[] {
  const keys = new Set(known.map(insulinKey));
  return Object.values(answers.insulins).flatMap((choice, index) => {
    if (!choice || keys.has(insulinKey(choice))) return [];
    keys.add(insulinKey(choice));
    return { ...choice, id: `${importId}.${index}`, rxcui: null, archived: false };
  });
}

interface Batch {
  /** A few days of the file. */
  rows: FileEntry[];
  /** Takes from `rows` what the diary has. Call it once. */
  compare(sql: Sql): Promise<ImportPlan<FileEntry>>;
  /** From 0 to 1, once this batch is done. */
  progress: number;
}

/** The preview and the import go through a file in the same way, inside a long job. */
export async function compareFile(
  db: Database,
  { contents, answers }: ReadFile,
  { importId, newInsulins }: { importId: string; newInsulins: Medication[] },
  take: (batch: Batch) => Promise<void>,
): Promise<ImportReport> {
  const { skipped, remarks, unreadColumns, isOwn, layout } = contents;
  const report: ImportReport = {
    ...{ skipped, remarks, unreadColumns, glucoseUnit: layout.glucoseUnit },
    ...{ imported: 0, alreadyPresent: 0, otherNotes: 0, loggedByHand: 0, deleted: 0 },
    ...{ nearScans: 0, repeatedReadings: 0, dosesLeftOut: 0 },
  };
  // Of two namesakes the later one is used, so the archived come first.
  const medications = sort([...(await db.read(allMedications)), ...newInsulins], ({ archived }) => !archived);
  const ids = new Map(medications.map((medication) => [insulinKey(medication), medication.id]));
  const chosenIds = new Map(
    Object.entries(answers.insulins).map(([label, one]) => [label, one && ids.get(insulinKey(one))!]),
  );
  const comparison = startComparison([...(await db.read(namedInsulins)), ...newInsulins]);

  /** Returns whether anything is left of the row. A label with no answer yet stays in place of an id. */
  function nameInsulin(row: FileEntry): boolean {
    const id = chosenIds.get(row.medicationId!);
    if (id !== undefined) row.medicationId = id;
    if (id !== null) return true;
    row.insulinUnits = null;
    report.dosesLeftOut++;
    return !isEmpty(row);
  }

  const rowsOn = (day: Day): FileEntry[] => entriesOn(contents, day, report).filter(nameInsulin);
  const sizes = Array.from(contents.days, ([day, rows]) => ({ day, count: rows.length }));
  const batches = inBatches(sort(sizes, ({ day }) => day));
  for (const [done, { days }] of batches.entries()) {
    const rows = ([] as FileEntry[]).concat(...days.map(rowsOn));
    async function compare(sql: Sql): Promise<ImportPlan<FileEntry>> {
      // The file is never compared with itself, so its identical rows all come in.
      const existing = await readRows(sql, { days: withNeighbours(days), exceptImport: importId });
      const plan = planImport(rows, existing, comparison, !isOwn);
      report.imported += plan.added.length + plan.joined.length;
      for (const name of Object.keys(plan.counts) as Counted[]) report[name] += plan.counts[name];
      return plan;
    }
    await take({ rows, compare, progress: (done + 1) / batches.length });
  }
  return report;
}

const NO_TOTALS = { readings: 0, meals: 0, doses: 0, notes: 0, carbs: 0, units: 0 };

function addUp(totals: typeof NO_TOTALS, rows: EntryValues[]): void {
  for (const { glucoseMgdl, carbsGrams, insulinUnits, note } of rows) {
    if (glucoseMgdl !== null) totals.readings++;
    if (carbsGrams !== null) totals.meals++;
    if (insulinUnits !== null) totals.doses++;
    if (note !== '') totals.notes++;
    totals.carbs += carbsGrams ?? 0;
    totals.units += insulinUnits ?? 0;
  }
}

/** The first of each kind, which shows more of how the file was read than its first rows would. */
function samplesOf(rows: EntryValues[]): EntryValues[] {
  const kinds = ['glucoseMgdl', 'insulinUnits', 'carbsGrams', 'note'] as const;
  const firsts = kinds.flatMap((kind) => rows.find((row) => row[kind]) ?? []);
  return sort([...new Set([...firsts, ...rows.slice(0, SAMPLES)])].slice(0, SAMPLES), ({ atMs }) => atMs);
}

/** `whole` has the totals of the whole file, and `added` those of what is new. */
export interface Preview extends Record<'whole' | 'added', typeof NO_TOTALS> {
  report: ImportReport;
  /** Of the whole file, or null if nothing in it can be read. */
  span: DaySpan | null;
  samples: EntryValues[];
  /** Those that the samples name. */
  medications: Medication[];
}

/** What an import with these answers would do. `onProgress` may throw, to stop. */
export function previewImport({ db }: Diary, read: ReadFile, onProgress?: OnProgress): Promise<Preview> {
  const [whole, added] = [{ ...NO_TOTALS }, { ...NO_TOTALS }];
  const [firstDay, lastDay] = extent(read.contents.days.keys());
  const span = firstDay === undefined ? null : { firstDay, lastDay };
  let samples: EntryValues[] = [];

  return db.longJob(async () => {
    const medications = await db.read(allMedications);
    const target = { importId: 'preview', newInsulins: missingInsulins(read, medications, 'preview') };
    const report = await compareFile(db, read, target, async ({ rows, compare, progress }) => {
      addUp(whole, rows);
      const plan = await db.read(compare);
      const newRows = plan.joined.concat(plan.added);
      addUp(added, newRows);
      samples = samplesOf(samples.concat(newRows));
      onProgress?.(progress);
    });
    return { report, span, whole, added, samples, medications: [...medications, ...target.newInsulins] };
  });
}
