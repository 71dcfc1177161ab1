import { entriesOn, type FileEntry, isDiaryNote } from '../../domain/csv/days';
import { type Addition, sortRows } from '../../domain/csv/duplicates';
import { type EarlierName, inferEarlierNames, insulinKey, insulinMatcher } from '../../domain/csv/insulins';
import type { ImportReport } from '../../domain/csv/report';
import type { EntryValues } from '../../domain/entry';
import type { Medication } from '../../domain/medication';
import type { Day, DaySpan } from '../../domain/time';
import type { Database } from '../../storage/database';
import { dosesFromVersion1, earlierNames, heldAround, newestSeq } from '../../storage/importHeld';
import { allMedications } from '../../storage/medications';
import type { Diary } from '../diary';
import type { ReadFile } from './readFile';
import { ROWS_PER_WRITE } from './undoImport';

/** Bounds what is read from the diary at once, however few rows the file has on those days. */
const DAYS_PER_READ = 30;
/** Days are compared in order, so only the latest claims can matter again. */
const CLAIMS_KEPT = 100_000;
const SAMPLES = 3;

export interface Batch {
  /** Entries and diary notes that the diary lacks. */
  fresh: FileEntry[];
  additions: Addition[];
  /** The diary's, then those that it would have to be given. */
  medications: { held: Medication[]; added: Medication[] };
  progress: number;
}

/** The medication for each of the file's labels that has an answer, or null to leave its doses out. */
function medicationsFor({ answers }: ReadFile, held: Medication[], importId: string) {
  const archivedFirst = [...held].sort((one, other) => Number(other.archived) - Number(one.archived));
  const byKey = new Map(archivedFirst.map((medication) => [insulinKey(medication), medication]));
  const added: Medication[] = [];
  const idOf = new Map<string, string | null>();
  for (const [label, choice] of Object.entries(answers.insulins)) {
    if (choice && !byKey.has(insulinKey(choice))) {
      added.push({ ...choice, id: `${importId}.${added.length}`, rxcui: null, archived: false });
      byKey.set(insulinKey(choice), added.at(-1)!);
    }
    idOf.set(label, choice && byKey.get(insulinKey(choice))!.id);
  }
  return { added, idOf };
}

/** Those on record, and those that an export from version 1 shows. */
async function earlierNamesFor(
  db: Database,
  { contents }: ReadFile,
  held: Medication[],
): Promise<EarlierName[]> {
  const recorded = await db.read(earlierNames);
  if (!contents.isOwn || contents.insulins.size === 0) return recorded;
  const doses = Array.from(contents.days.values()).flatMap((rows) =>
    rows.filter((row): row is FileEntry => typeof row !== 'number' && row.medicationId !== null),
  );
  return [
    ...recorded,
    ...inferEarlierNames(doses, contents.insulins, await db.read(dosesFromVersion1), held),
  ];
}

/** Goes through the file day by day, and hands `take` what the diary lacks. Inside a long job. */
export async function compareFile(
  { db }: Diary,
  read: ReadFile,
  importId: string,
  take: (batch: Batch) => Promise<void> | void,
): Promise<ImportReport> {
  const { contents } = read;
  const { skipped, remarks, unreadColumns, isOwn, layout } = contents;
  const report: ImportReport = {
    ...{ skipped, remarks, unreadColumns, glucoseUnit: layout.glucoseUnit },
    ...{ imported: 0, alreadyPresent: 0, otherNotes: 0, loggedByHand: 0 },
    ...{ nearScans: 0, repeatedReadings: 0, dosesLeftOut: 0 },
  };
  // Only what was there before counts as held, so identical rows of one file all come in.
  const seqBefore = await db.read(newestSeq);
  const held = await db.read(allMedications);
  const { added, idOf } = medicationsFor(read, held, importId);
  const matching = {
    isOwn,
    insulins: insulinMatcher(held, added, await earlierNamesFor(db, read, held)),
    claimed: new Set<number>(),
  };

  function isKept(entry: FileEntry): boolean {
    const id = entry.medicationId === null ? undefined : idOf.get(entry.medicationId);
    if (id !== undefined) entry.medicationId = id;
    if (id !== null) return true;
    entry.insulinUnits = null;
    report.dosesLeftOut++;
    return !isDiaryNote(entry) || entry.note !== '';
  }

  const days = [...contents.days.keys()].sort((one, other) => one - other);
  for (let next = 0; next < days.length;) {
    const batchDays: Day[] = [];
    let rows: FileEntry[] = [];
    while (next < days.length && rows.length < ROWS_PER_WRITE * 0.8 && batchDays.length < DAYS_PER_READ) {
      batchDays.push(days[next]!);
      rows = rows.concat(entriesOn(contents, days[next++]!, report).filter(isKept));
    }
    const sorted = sortRows(rows, await db.read((sql) => heldAround(sql, batchDays, seqBefore)), matching);
    if (matching.claimed.size > CLAIMS_KEPT * 2)
      matching.claimed = new Set([...matching.claimed].slice(-CLAIMS_KEPT));
    report.imported += sorted.fresh.length;
    for (const count of ['alreadyPresent', 'otherNotes', 'loggedByHand'] as const)
      report[count] += sorted[count];
    await take({ ...sorted, medications: { held, added }, progress: next / days.length });
  }
  return report;
}

export interface Preview {
  report: ImportReport;
  /** Of the whole file, or null if nothing in it can be read. */
  span: DaySpan | null;
  /** Of what is new. */
  counts: Record<'readings' | 'meals' | 'doses' | 'notes', number>;
  samples: EntryValues[];
  /** Those that the samples name. */
  medications: Medication[];
}

/** What an import with these answers would do. `onProgress` may throw, to stop. */
export async function previewImport(
  diary: Diary,
  read: ReadFile,
  onProgress?: (progress: number) => void,
): Promise<Preview> {
  const counts = { readings: 0, meals: 0, doses: 0, notes: 0 };
  const first: Partial<Record<keyof typeof counts, EntryValues>> = {};
  let opening: EntryValues[] = [];
  let medications: Medication[] = [];
  function count(kind: keyof typeof counts, entry: EntryValues): void {
    counts[kind]++;
    first[kind] ??= entry;
  }

  const report = await diary.db.longJob(() =>
    compareFile(diary, read, 'preview', ({ fresh, medications: { held, added }, progress }) => {
      for (const entry of fresh) {
        if (entry.glucoseMgdl !== null) count('readings', entry);
        if (entry.carbsGrams !== null) count('meals', entry);
        if (entry.insulinUnits !== null) count('doses', entry);
        if (entry.note !== '') count('notes', entry);
      }
      opening = [...opening, ...fresh.slice(0, SAMPLES)].slice(0, SAMPLES);
      medications = [...held, ...added];
      onProgress?.(progress);
    }),
  );

  // One of each kind shows more of how the file was read than its first three rows would.
  const varied = new Set([first.readings, first.doses, first.meals, first.notes, ...opening].filter(Boolean));
  const samples = ([...varied] as EntryValues[])
    .slice(0, SAMPLES)
    .sort((one, other) => one.atMs - other.atMs);
  const days = [...read.contents.days.keys()].sort((one, other) => one - other);
  const span = days.length > 0 ? { firstDay: days[0]!, lastDay: days.at(-1)! } : null;
  return { report, span, counts, samples, medications };
}
