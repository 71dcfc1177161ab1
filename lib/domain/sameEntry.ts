import { bisectLeft, group } from 'd3-array';
import type { Entry, EntryValues } from './entry';
import { RANGE_LIMITS_MGDL } from './glucose';
import { type Edge, maximumMatching } from './matching';
import type { Medication } from './medication';
import { characterCount, NOTE_MAX } from './note';
import { nameKey } from './profile/medicationForm';
import { MINUTE_MS, type Moment, startOfMinute, wallMsOf } from './time';

// Decides what a file, a backup or the health store has in common with the diary, and whose values are kept.
// Values are matched, not whole rows, because two apps may group one meal's reading, carbs and dose differently.

const NUMBERS = ['reading', 'carbs', 'dose'] as const;
const PARTS = [...NUMBERS, 'note'] as const;
type Part = (typeof PARTS)[number];

const READING_WITHIN_MGDL = 2;
/** The health store may hold a one-minute sensor's own readings, which can be 59 seconds apart. */
const READING_UNDER_MS = { usual: MINUTE_MS, bothFromHealthStore: 50_000 };
const MEAL_WITHIN_MS = 5 * MINUTE_MS;
/** Formats 1 and 2 recorded only when a deleted reading or an edited note was. Such a value matches any. */
const UNKNOWN_AMOUNT = 0;
/** More than any few minutes hold, except in a file that would take hours to compare. */
const MOST_CANDIDATES = 200;
const MOST_APPS = 8;

/** A value that was edited away or deleted. A note's `amount` is its length: deleted text is never kept. */
export interface FormerValue extends Moment {
  part: Part;
  amount: number;
  medicationId: string | null;
}

/** An entry, or a diary note if it has no number. One that is not `live` has only former values. */
export interface StoredRow extends Entry {
  /** `hidden` is a reading that format 1 stored twice. */
  state: 'live' | 'deleted' | 'hidden';
  externalId: string | null;
  former: FormerValue[];
}

/** A row of a file or of the health store has no id and no history. */
interface Row extends EntryValues, Partial<Omit<StoredRow, keyof EntryValues>> {
  /** Whether a file gave no offset, so that the phone's zone was assumed. */
  isLocalTime?: boolean;
}

/** What one import or restore carries from each batch of days to the next. */
export interface Comparison {
  insulins: Map<string, { name: string; kind: string }>;
  /** The ids of rows whose value is taken. An existing value can match only one incoming value. */
  matched: Record<Part, Set<string>>;
}

export function startComparison(medications: Pick<Medication, 'id' | 'name' | 'kind'>[]): Comparison {
  return {
    insulins: new Map(medications.map(({ id, name, kind }) => [id, { name: nameKey(name), kind }])),
    matched: { reading: new Set(), carbs: new Set(), dose: new Set(), note: new Set() },
  };
}

export const hasNumbers = (row: EntryValues): boolean =>
  (row.glucoseMgdl ?? row.carbsGrams ?? row.insulinUnits) !== null;

export const isEmpty = (row: EntryValues): boolean => !hasNumbers(row) && row.note === '';

/** Null if the row has no such value. */
function amountOf(row: EntryValues, part: Part): number | null {
  if (part === 'note') return row.note === '' ? null : characterCount(row.note);
  return part === 'reading' ? row.glucoseMgdl : part === 'carbs' ? row.carbsGrams : row.insulinUnits;
}

const NO_VALUES = { glucoseMgdl: null, carbsGrams: null, insulinUnits: null, medicationId: null, note: '' };

function copyPart(part: Part, from: Pick<EntryValues, keyof typeof NO_VALUES>, to: Row): void {
  if (part === 'reading') to.glucoseMgdl = from.glucoseMgdl;
  else if (part === 'carbs') to.carbsGrams = from.carbsGrams;
  else if (part === 'note') to.note = from.note;
  else [to.insulinUnits, to.medicationId] = [from.insulinUnits, from.medicationId];
}

const everHad = (row: Row, part: Part): boolean =>
  amountOf(row, part) !== null || (row.former?.some((value) => value.part === part) ?? false);

const isEdited = ({ createdAt = 0, updatedAt = 0 }: Row): boolean => updatedAt > createdAt;

/** An import brought it, and the user has done nothing to it. */
const isAsImported = (row: Row): boolean =>
  row.source !== 'manual' && row.state !== 'deleted' && !isEdited(row);

/** A reading with nothing else to it, as a sensor's are. */
export const isBare = (row: Row): boolean =>
  (row.context ?? row.carbsGrams ?? row.insulinUnits ?? row.note) === '' && !row.former?.length;

// What is the same

interface Value extends FormerValue {
  row: Row;
  isFormer: boolean;
}

/** An incoming row on the left and an existing row on the right, with the value that each has. */
interface Pair extends Edge<Row> {
  incoming: Value;
  existing: Value;
}

/** Present and former. */
function valuesOf(rows: Row[], part: Part): Value[] {
  const values: Value[] = [];
  for (const row of rows) {
    const { atMs, offsetMin, former } = row;
    const amount = amountOf(row, part);
    const medicationId = part === 'dose' ? row.medicationId : null;
    if (amount !== null) values.push({ row, part, atMs, offsetMin, amount, medicationId, isFormer: false });
    if (!former?.length) continue;
    for (const value of former) if (value.part === part) values.push({ ...value, row, isFormer: true });
  }
  return values;
}

const isEqualValue = (one: FormerValue, other: FormerValue): boolean =>
  one.atMs === other.atMs && one.amount === other.amount && one.medicationId === other.medicationId;

function isSameReading(mgdl: number, other: number, gapMs: number, areFromStore: boolean): boolean {
  if (gapMs >= READING_UNDER_MS[areFromStore ? 'bothFromHealthStore' : 'usual']) return false;
  if (mgdl === UNKNOWN_AMOUNT || other === UNKNOWN_AMOUNT) return true;
  const { low, veryLow } = RANGE_LIMITS_MGDL;
  const isSameSide = mgdl < low === other < low && mgdl < veryLow === other < veryLow;
  return isSameSide && Math.abs(mgdl - other) <= READING_WITHIN_MGDL;
}

/** `atMs` stands for the time of `one`, which may have been read in another zone. */
function isSameValue(one: Value, other: Value, atMs: number, { insulins }: Comparison): boolean {
  const gapMs = Math.abs(atMs - other.atMs);
  const areFromStore = one.row.source === 'health' && other.row.source === 'health';
  if (one.part === 'reading') return isSameReading(one.amount, other.amount, gapMs, areFromStore);
  if (one.part === 'note') {
    // A spreadsheet rounds 08:30:59.7 into the next minute.
    if (gapMs >= 1000 && startOfMinute(atMs) !== startOfMinute(other.atMs)) return false;
    if (!one.isFormer && !other.isFormer) return one.row.note === other.row.note;
    return one.amount === other.amount || Math.min(one.amount, other.amount) === UNKNOWN_AMOUNT;
  }
  // A spreadsheet keeps six decimal places.
  if (gapMs > MEAL_WITHIN_MS || Math.abs(one.amount - other.amount) > 1e-6) return false;
  // Carbs have no insulin, and one that has been deleted or lost could have been any.
  const [a, b] = [insulins.get(one.medicationId!), insulins.get(other.medicationId!)];
  return !a || !b || a.kind === b.kind || a.name === b.name;
}

/** A former value can only match a copy of its entry, and of two hand-logged entries neither is a copy. */
function mayMatch({ row: one, isFormer }: Value, { row: other, isFormer: isOtherFormer }: Value): boolean {
  if (one.state === 'deleted') return isAsImported(other);
  if (other.state === 'deleted') return isAsImported(one);
  const areHandLogged = one.source === 'manual' && other.source === 'manual';
  return one !== other && !(areHandLogged && (isFormer || isOtherFormer));
}

function pairOf(incoming: Value, existing: Value, cost: number): Pair {
  // Two times that agree to the second are the same entry for certain. Whole minutes can agree by chance.
  const isCertain = cost === 0 && incoming.atMs % MINUTE_MS !== 0 && !incoming.isFormer && !existing.isFormer;
  return { left: incoming.row, right: existing.row, cost: isCertain ? -1 : cost, incoming, existing };
}

const isIdentical = (one: Row, other: Row): boolean =>
  one !== other &&
  one.offsetMin === other.offsetMin &&
  one.glucoseMgdl === other.glucoseMgdl &&
  one.carbsGrams === other.carbsGrams &&
  one.insulinUnits === other.insulinUnits &&
  one.medicationId === other.medicationId &&
  one.note === other.note;

/** Pairs most of a file that was imported before, in one walk through both lists. They are in order of time. */
function pairIdenticalRows(incoming: Value[], existing: Value[]): Pair[] {
  const free: (Value | null)[] = existing.filter(({ isFormer }) => !isFormer);
  const pairs: Pair[] = [];
  let first = 0;
  for (const value of incoming.filter(({ isFormer }) => !isFormer)) {
    while (first < free.length && (free[first]?.atMs ?? 0) < value.atMs) first++;
    for (let index = first; index < first + MOST_CANDIDATES && index < free.length; index++) {
      const other = free[index];
      if (other && other.atMs > value.atMs) break;
      if (!other || !isIdentical(value.row, other.row)) continue;
      pairs.push(pairOf(value, other, 0));
      free[index] = null;
      break;
    }
  }
  return pairs;
}

const byTime = (one: Moment, other: Moment): number => one.atMs - other.atMs;

/** Pairs one part's values one to one, as many as possible, and present values before former ones. */
function pairValues(incoming: Value[], allExisting: Value[], comparison: Comparison): Pair[] {
  const part = incoming[0]?.part;
  if (!part) return [];
  const matched = comparison.matched[part];
  const existing = allExisting.filter(({ row }) => !matched.has(row.id!)).sort(byTime);
  if (existing.length === 0) return [];
  const times = existing.map(({ atMs }) => atMs);
  const offsets = [...new Set(existing.map(({ offsetMin }) => offsetMin))];
  const withinMs = part === 'reading' ? READING_UNDER_MS.usual : MEAL_WITHIN_MS;

  /** Looks around the value's instant or, given `offsetMin`, around the same clock time in that zone. */
  function addEdges(edges: Pair[], value: Value, mostFormer: number, offsetMin?: number): void {
    const atMs = offsetMin === undefined ? value.atMs : wallMsOf(value) - offsetMin * MINUTE_MS;
    const { isLocalTime, source } = value.row;
    const first = bisectLeft(times, atMs - withinMs);
    for (let index = first; index < first + MOST_CANDIDATES && times[index]! <= atMs + withinMs; index++) {
      const other = existing[index]!;
      if (Number(value.isFormer) + Number(other.isFormer) > mostFormer) continue;
      // Times with no offset were read in the phone's zone of that day, so only their clock time can be trusted.
      const isOtherFromFile = other.row.source === 'csv';
      const isComparable =
        offsetMin === undefined
          ? other.offsetMin === value.offsetMin || !(isLocalTime && isOtherFromFile)
          : other.offsetMin === offsetMin && (isLocalTime ?? (source === 'csv' || isOtherFromFile));
      if (isComparable && mayMatch(value, other) && isSameValue(value, other, atMs, comparison))
        edges.push(pairOf(value, other, Math.abs(atMs - other.atMs) + Math.abs(value.amount - other.amount)));
    }
  }

  let pairs = pairIdenticalRows(incoming.sort(byTime), existing);
  if (pairs.length < incoming.length) {
    const valuesByRow = group(incoming, ({ row }) => row);
    const sidesWithFormer = [incoming, existing].filter((side) => side.some(({ isFormer }) => isFormer));
    for (let mostFormer = 0; mostFormer <= sidesWithFormer.length; mostFormer++) {
      pairs = maximumMatching(pairs, [...valuesByRow.keys()], (row) => {
        const edges: Pair[] = [];
        for (const value of valuesByRow.get(row)!) {
          addEdges(edges, value, mostFormer);
          for (const offsetMin of offsets)
            if (offsetMin !== value.offsetMin) addEdges(edges, value, mostFormer, offsetMin);
        }
        return edges;
      });
    }
  }

  // Batches come in order of time, so only the latest matches can matter again.
  if (matched.size > 200_000) comparison.matched[part] = new Set([...matched].slice(-100_000));
  for (const { right } of pairs) comparison.matched[part].add(right.id!);
  return pairs;
}

/** For the health store's readings, in order of time. Two apps may each have written the same measurement. */
export function withoutSecondApp<Reading extends EntryValues>(readings: Reading[]): Reading[] {
  const kept: Reading[] = [];
  for (const reading of readings) {
    const isCopyOf = ({ atMs, glucoseMgdl }: Reading): boolean =>
      isSameReading(reading.glucoseMgdl!, glucoseMgdl!, reading.atMs - atMs, true);
    if (!kept.slice(-MOST_APPS).some(isCopyOf)) kept.push(reading);
  }
  return kept;
}

// Whose values are kept

/** What became of a row that gave up a value. */
interface Loss {
  /** The row that kept that value. */
  keeper: Row;
  isIncoming: boolean;
  wasEntry: boolean;
  lostItsReading: boolean;
  /** The row's other numbers, if the keeper took them. */
  joined?: EntryValues;
  lostItsNote?: boolean;
}

/** Gives the keeper what it lacks of the rest of the row. What the user removed from the keeper stays removed. */
function passOn(row: Row, loss: Loss): void {
  const { keeper } = loss;
  const rest = NUMBERS.filter((part) => amountOf(row, part) !== null);
  const isOneImportedEntry =
    keeper.source !== 'manual' &&
    row.source !== 'manual' &&
    startOfMinute(wallMsOf(row)) === startOfMinute(wallMsOf(keeper));
  const hasRoom = hasNumbers(keeper) && rest.length > 0 && !rest.some((part) => everHad(keeper, part));
  if (loss.isIncoming && isOneImportedEntry && hasRoom) {
    loss.joined = { ...row };
    for (const part of rest) copyPart(part, row, keeper);
    for (const part of rest) copyPart(part, NO_VALUES, row);
  }

  const isContextFree = loss.lostItsReading || !hasNumbers(row);
  if (isContextFree && hasNumbers(keeper) && (!isEdited(keeper) || isEdited(row)))
    keeper.context ??= row.context;

  if (keeper.note.includes(row.note) && isAsImported(row)) row.note = '';
  if (hasNumbers(row) || keeper.note.includes(row.note)) return;
  const both = `${keeper.note}\n${row.note}`.trim();
  if (!everHad(keeper, 'note') || (isAsImported(keeper) && row.note.includes(keeper.note)))
    keeper.note = row.note;
  else if (!isAsImported(row) && characterCount(both) <= NOTE_MAX) keeper.note = both;
  else loss.lostItsNote = true;
}

/** Takes each paired value away from one of its two rows, in place. An entry left with no number ends empty. */
function removeDuplicates(pairs: Pair[], keepsIncoming: (pair: Pair) => boolean): Map<Row, Loss> {
  const losses = new Map<Row, Loss>();
  for (const pair of pairs) {
    const [{ left, right }, { part }] = [pair, pair.incoming];
    // A file's row whose numbers were faulty came in as a diary note. It gives way to the entry with its text.
    const givesWay = (note: Row, entry: Row): boolean =>
      part === 'note' && !hasNumbers(note) && isAsImported(note) && !losses.has(note) && hasNumbers(entry);
    const isIncoming = givesWay(left, right) || (!givesWay(right, left) && !keepsIncoming(pair));
    const [row, keeper] = isIncoming ? [left, right] : [right, left];

    const loss = losses.get(row);
    if (!loss)
      losses.set(row, { keeper, isIncoming, wasEntry: hasNumbers(row), lostItsReading: part === 'reading' });
    else if (loss.keeper.state === 'deleted' && part !== 'note') loss.keeper = keeper;
    copyPart(part, NO_VALUES, row);
    // The value's history moves too, so that the row does not look as if the user had removed the value.
    if (!row.former?.length) continue;
    keeper.former = [...(keeper.former ?? []), ...row.former.filter((value) => value.part === part)];
    row.former = row.former.filter((value) => value.part !== part);
  }

  for (const [row, loss] of losses) {
    if (!isEmpty(loss.keeper)) passOn(row, loss);
    if (loss.lostItsReading) row.context = null;
    if (loss.wasEntry && !hasNumbers(row)) row.note = '';
  }
  return losses;
}

const COMPARED = ['atMs', 'context', 'updatedAt', ...Object.keys(NO_VALUES)] as (keyof StoredRow)[];

const differ = (one: StoredRow, other: StoredRow): boolean =>
  one.former.length !== other.former.length || COMPARED.some((field) => one[field] !== other[field]);

export interface ImportCounts {
  /** Rows that the diary has. */
  alreadyPresent: number;
  /** Of those, the rows whose note is not the diary's. */
  otherNotes: number;
  /** Rows that the user deleted. */
  deleted: number;
  /** Another app's doses and meals that the user also logged here. */
  loggedByHand: number;
}

export interface ImportPlan<Added> {
  added: Added[];
  /** Values that the file adds to existing entries, which lacked them. */
  joined: EntryValues[];
  /** An existing row that is left with no values is to be removed. */
  changes: { before: StoredRow; after: StoredRow }[];
  counts: ImportCounts;
}

/** For a file or the health store, whose rows lose, in place, each value that the diary has or once had. */
export function planImport<Added extends Row>(
  rows: Added[],
  existing: StoredRow[],
  comparison: Comparison,
  isOtherApp = false,
): ImportPlan<Added> {
  const counts = { alreadyPresent: 0, otherNotes: 0, deleted: 0, loggedByHand: 0 };
  if (existing.length === 0) return { added: rows, joined: [], changes: [], counts };
  const pairs = PARTS.flatMap((part) =>
    pairValues(valuesOf(rows, part), valuesOf(existing, part), comparison),
  );

  const originals = new Map<StoredRow, StoredRow>();
  const byHand = new Set<Row>();
  const withMore: Pair[] = [];
  for (const pair of pairs) {
    const [{ left, right }, { part }] = [pair, pair.incoming];
    // A sensor's reading has nothing to pass on.
    if (isBare(left)) {
      left.glucoseMgdl = null;
      counts[right.state === 'deleted' ? 'deleted' : 'alreadyPresent']++;
      continue;
    }
    withMore.push(pair);
    originals.set(right as StoredRow, { ...(right as StoredRow) });
    if (isOtherApp && right.source === 'manual' && right.state === 'live' && /carbs|dose/.test(part)) {
      counts.loggedByHand++;
      byHand.add(left);
    }
  }

  const losses = removeDuplicates(withMore, () => false);
  const joined: EntryValues[] = [];
  for (const [row, loss] of losses) {
    if (row.id !== undefined || !isEmpty(row)) continue;
    if (loss.lostItsNote) counts.otherNotes++;
    if (loss.joined) {
      joined.push(loss.joined);
      for (const part of NUMBERS) comparison.matched[part].add(loss.keeper.id!);
    } else if (loss.keeper.state === 'deleted') counts.deleted++;
    else if (!byHand.has(row)) counts.alreadyPresent++;
  }
  const changes = [...originals].flatMap(([after, before]) =>
    differ(before, after) ? { before, after } : [],
  );
  return { added: rows.filter((row) => !isEmpty(row)), joined, changes, counts };
}

/** Whether the user changed this value, and not only its time. */
function wasCorrected(row: StoredRow, part: Part): boolean {
  const [first, ...rest] = valuesOf([row], part).map((value) => ({ ...value, atMs: 0 }));
  // Another text can have the same length.
  return (first?.isFormer ?? false) || rest.some((value) => part === 'note' || !isEqualValue(value, first!));
}

const wasMoved = ({ former, atMs }: StoredRow): boolean => former.some((value) => value.atMs !== atMs);

/** Two versions of one row. The later edit wins, but a value that only the other version changed keeps that change. */
function mergeVersions(existing: StoredRow, incoming: StoredRow): StoredRow {
  const [earlier, later] =
    incoming.updatedAt > existing.updatedAt ? [existing, incoming] : [incoming, existing];
  let merged = { ...later };
  if (wasMoved(earlier) && !wasMoved(later))
    [merged.atMs, merged.offsetMin] = [earlier.atMs, earlier.offsetMin];
  if (earlier.updatedAt === later.updatedAt) merged.context ??= earlier.context;
  for (const part of PARTS) {
    if (!everHad(later, part) || (wasCorrected(earlier, part) && !wasCorrected(later, part)))
      copyPart(part, earlier, merged);
  }
  if (hasNumbers(merged) !== hasNumbers(later)) merged = { ...later };

  merged.former = [...existing.former];
  for (const part of PARTS) {
    for (const { row: _, isFormer, ...value } of valuesOf([existing, incoming], part)) {
      const known = valuesOf([merged], part).filter((other) => other.isFormer || !isFormer);
      if (!known.some((other) => isEqualValue(value, other))) merged.former.push(value);
    }
  }
  return merged;
}

export interface RestoreCounts {
  /** Entries and diary notes. */
  added: number;
  /** Those that the backup had in a later version. */
  updated: number;
  /** Imported copies of what had been deleted from the backup's diary. */
  removed: number;
}

export interface RestorePlan {
  /** Each replaces the row with its id. One with no values is to be removed, but for its former values. */
  saved: StoredRow[];
  /** Imported readings that take the backup's id, so that Undo import leaves them. */
  renamed: [id: string, newId: string][];
  counts: RestoreCounts;
}

/**
 * For a backup. `existing` must hold each row that has one of its ids, and none whose id is elsewhere in the
 * backup. A restore brings deleted rows back, and a repair `keepsDeleted`. The rows are changed in place.
 */
export function planRestore(
  backup: StoredRow[],
  existing: StoredRow[],
  comparison: Comparison,
  keepsDeleted: boolean,
): RestorePlan {
  const counts = { added: 0, updated: 0, removed: 0 };
  const unclaimed = new Map<string, StoredRow>();
  for (const row of existing) if (row.state !== 'hidden') unclaimed.set(row.id, row);
  const arrivals: StoredRow[] = [];
  const versions: { merged: StoredRow; ours: StoredRow; theirs: StoredRow }[] = [];
  for (const theirs of backup) {
    const ours = unclaimed.get(theirs.id);
    if (theirs.state === 'hidden' || (theirs.state === 'deleted' && ours?.state === 'live')) continue;
    unclaimed.delete(theirs.id);
    if (!ours) arrivals.push(theirs);
    else if (ours.state === 'live') {
      if (differ(ours, theirs)) versions.push({ merged: mergeVersions(ours, theirs), ours, theirs });
    } else if (theirs.state === 'live' && !keepsDeleted)
      arrivals.push({ ...theirs, former: [...ours.former, ...theirs.former] });
  }
  const others = [...unclaimed.values()].filter(({ state }) => state === 'live' || keepsDeleted);

  /** Of a row that both have, only the values that one side has never seen can be another row's duplicates. */
  const newValues = (part: Part, unseenBy: 'ours' | 'theirs'): Value[] =>
    versions.flatMap((version) => {
      const seen = valuesOf([version[unseenBy]], part);
      return valuesOf([version.merged], part).filter(
        (value) => !seen.some((one) => isEqualValue(value, one)),
      );
    });
  const allPairs = PARTS.flatMap((part) =>
    pairValues(
      valuesOf(arrivals, part).concat(newValues(part, 'ours')),
      valuesOf(others, part).concat(newValues(part, 'theirs')),
      comparison,
    ),
  );

  const renamed: RestorePlan['renamed'] = [];
  const duplicates = new Set(allPairs.map(({ left }) => left));
  // A sensor's readings are too many to be replaced one by one, so the diary's stay.
  const pairs = allPairs.filter(({ left, right }) => {
    if (!isBare(left) || !isBare(right) || !isAsImported(left) || !isAsImported(right)) return true;
    if (right.source === 'csv') renamed.push([right.id!, left.id!]);
    left.glucoseMgdl = null;
  });

  const values = pairs.flatMap(({ incoming, existing }) => [incoming, existing]);
  const involved = new Set(values.map(({ row }) => row));
  const corrected = new Set(values.filter(({ isFormer }) => isFormer).map(({ row }) => row));
  // A correction wins, then what was logged by hand, then the later edit. Between two imports, the backup's wins.
  const losses = removeDuplicates(pairs, ({ left, right, incoming, existing }) => {
    if (incoming.isFormer !== existing.isFormer) return incoming.isFormer;
    if (corrected.has(left) !== corrected.has(right)) return corrected.has(left);
    if ((left.source === 'manual') !== (right.source === 'manual') && !incoming.isFormer)
      return left.source === 'manual';
    return isAsImported(right) || (!isAsImported(left) && left.updatedAt! > right.updatedAt!);
  });

  const saved = others.filter((row) => involved.has(row) && row.state === 'live');
  counts.removed = saved.filter((row) => isEmpty(row) && losses.get(row)?.keeper.state === 'deleted').length;
  for (const { merged, ours } of versions) {
    if (differ(merged, ours) || involved.has(merged)) saved.push(merged);
    if (differ({ ...merged, former: ours.former }, ours)) counts.updated++;
  }
  for (const row of arrivals) {
    if (!isEmpty(row) || row.former.length > 0) saved.push(row);
    if (isEmpty(row)) continue;
    if (!duplicates.has(row)) counts.added++;
    else if (corrected.has(row)) counts.updated++;
  }
  return { saved, renamed, counts };
}

export interface StoredInsulin extends Medication {
  editedAt: number;
  hasReminder: boolean;
  /** An import made it, and no hand-logged dose names it. */
  isImported: boolean;
}

/** Returns the backup's insulins to save, and the diary's id for each that it has under another. */
export function planInsulins(
  backup: StoredInsulin[],
  existing: StoredInsulin[],
): { saved: StoredInsulin[]; ids: Record<string, string> } {
  const keyOf = ({ kind, name }: Medication): string => `${kind} ${nameKey(name)}`;
  const others = existing.filter(({ id }) => !backup.some((one) => one.id === id));
  const ids: Record<string, string> = {};
  const saved = backup.flatMap((theirs) => {
    const ours =
      existing.find(({ id }) => id === theirs.id) ?? others.find((one) => keyOf(one) === keyOf(theirs));
    if (!ours) return [theirs];
    if (ours.id !== theirs.id) {
      ids[theirs.id] = ours.id;
      // A CSV file does not say that an insulin was archived.
      if (!ours.isImported || backup.some((one) => keyOf(one) === keyOf(ours) && !one.archived)) return [];
    }
    const breaksReminder = ours.hasReminder && (theirs.archived || theirs.kind !== ours.kind);
    const isLater = theirs.editedAt > ours.editedAt || (ours.id !== theirs.id && ours.editedAt === 0);
    return isLater && !breaksReminder ? [{ ...theirs, id: ours.id }] : [];
  });
  return { saved, ids };
}
