import { bisectLeft, group } from 'd3-array';
import type { Entry, EntrySource, EntryValues } from './entry';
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

const READING = { underMs: MINUTE_MS, withinMgdl: 2 };
/** Between two readings of the health store, which may be a one-minute sensor's own, 59 seconds apart. */
const HEALTH_READING_UNDER_MS = 50_000;
const MEAL_WITHIN_MS = 5 * MINUTE_MS;
/** Formats 1 and 2 recorded only when a deleted reading or an edited note was. Such a value matches any. */
const UNKNOWN_AMOUNT = 0;
/** More than any few minutes hold, except in a file that would take hours to compare. */
const MOST_CANDIDATES = 200;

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

/** An incoming row on the left, and the existing row that has the same value on the right. */
interface Pair extends Edge<Row> {
  part: Part;
  isLeftFormer: boolean;
  isRightFormer: boolean;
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
  one.part === other.part &&
  one.atMs === other.atMs &&
  one.amount === other.amount &&
  one.medicationId === other.medicationId;

function isSameReading(mgdl: number, other: number, gapMs: number, sources: (EntrySource | undefined)[]) {
  const { low, veryLow } = RANGE_LIMITS_MGDL;
  const underMs =
    sources[0] === 'health' && sources[1] === 'health' ? HEALTH_READING_UNDER_MS : READING.underMs;
  if (gapMs >= underMs) return false;
  if (mgdl === UNKNOWN_AMOUNT || other === UNKNOWN_AMOUNT) return true;
  return (
    Math.abs(mgdl - other) <= READING.withinMgdl &&
    mgdl < low === other < low &&
    mgdl < veryLow === other < veryLow
  );
}

/** `atMs` is the time of `one`, as the clock of `other` would have it. */
function isSameValue(one: Value, other: Value, atMs: number, { insulins }: Comparison): boolean {
  const gapMs = Math.abs(atMs - other.atMs);
  if (one.part === 'reading')
    return isSameReading(one.amount, other.amount, gapMs, [one.row.source, other.row.source]);
  if (one.part === 'note') {
    // A spreadsheet rounds 08:30:59.7 into the next minute.
    if (gapMs >= 1000 && startOfMinute(atMs) !== startOfMinute(other.atMs)) return false;
    if (!one.isFormer && !other.isFormer) return one.row.note === other.row.note;
    return one.amount === other.amount || Math.min(one.amount, other.amount) === UNKNOWN_AMOUNT;
  }
  // A spreadsheet keeps six decimal places.
  if (gapMs > MEAL_WITHIN_MS || Math.abs(one.amount - other.amount) > 1e-6) return false;
  // Carbs have no insulin, and one that has been deleted or lost could have been any.
  const [insulin, otherInsulin] = [one, other].map(({ medicationId }) => insulins.get(medicationId!));
  return (
    !insulin || !otherInsulin || insulin.kind === otherInsulin.kind || insulin.name === otherInsulin.name
  );
}

/** A former value stands only for a copy of its own entry, and two hand-logged entries are no copies. */
function mayMatch({ row: one, isFormer }: Value, { row: other, isFormer: isOtherFormer }: Value): boolean {
  if (one.state === 'deleted') return isAsImported(other);
  if (other.state === 'deleted') return isAsImported(one);
  return (
    one !== other && (!(isFormer || isOtherFormer) || one.source !== 'manual' || other.source !== 'manual')
  );
}

function pairOf(one: Value, other: Value, cost: number): Pair {
  // Equal to the millisecond is no chance, unless both times were picked.
  const isCertain = cost === 0 && one.atMs % MINUTE_MS !== 0 && !one.isFormer && !other.isFormer;
  return {
    left: one.row,
    right: other.row,
    cost: isCertain ? -1 : cost,
    part: one.part,
    isLeftFormer: one.isFormer,
    isRightFormer: other.isFormer,
  };
}

const isIdentical = (one: Row, other: Row): boolean =>
  one.offsetMin === other.offsetMin &&
  one.glucoseMgdl === other.glucoseMgdl &&
  one.carbsGrams === other.carbsGrams &&
  one.insulinUnits === other.insulinUnits &&
  one.medicationId === other.medicationId &&
  one.note === other.note;

/** Most of a file that was imported before is paired here, without a search. `times` are those of `existing`. */
function pairIdenticalRows(incoming: Value[], existing: Value[], times: number[]): Pair[] {
  const free: (Value | null)[] = existing.map((value) => (value.isFormer ? null : value));
  const pairs: Pair[] = [];
  let [atMs, first] = [NaN, 0];
  for (const value of incoming) {
    if (value.isFormer) continue;
    // Files mostly run in order of time, so the next value is tried before a search.
    const isNext = times[first + 1] === value.atMs && times[first] !== value.atMs;
    if (value.atMs !== atMs) first = isNext ? first + 1 : bisectLeft(times, value.atMs);
    atMs = value.atMs;
    while (free[first] === null && times[first] === atMs) first++;
    for (let index = first; times[index] === atMs && index < first + MOST_CANDIDATES; index++) {
      const other = free[index];
      if (!other || other.row === value.row || !isIdentical(value.row, other.row)) continue;
      pairs.push(pairOf(value, other, 0));
      free[index] = null;
      break;
    }
  }
  return pairs;
}

/** Pairs one part's values one to one, as many as possible, and present values before former ones. */
function pairValues(incoming: Value[], allExisting: Value[], comparison: Comparison): Pair[] {
  const part = incoming[0]?.part;
  if (!part) return [];
  const matched = comparison.matched[part];
  const existing = allExisting.filter(({ row }) => !matched.has(row.id!)).sort((a, b) => a.atMs - b.atMs);
  if (existing.length === 0) return [];
  const times = existing.map(({ atMs }) => atMs);
  const offsets = [...new Set(existing.map(({ offsetMin }) => offsetMin))];
  const withinMs = part === 'reading' ? READING.underMs : MEAL_WITHIN_MS;

  /** With `offsetMin`, among the values of that zone, at the same time on the wall. */
  function addEdges(edges: Pair[], value: Value, mostFormer: number, offsetMin?: number): void {
    const atMs = offsetMin === undefined ? value.atMs : wallMsOf(value) - offsetMin * MINUTE_MS;
    const { isLocalTime, source } = value.row;
    const first = bisectLeft(times, atMs - withinMs);
    for (let index = first; index < first + MOST_CANDIDATES && times[index]! <= atMs + withinMs; index++) {
      const other = existing[index]!;
      if (Number(value.isFormer) + Number(other.isFormer) > mostFormer) continue;
      // A file with no offsets was read in the zone that the phone was in, which need not be where it was lived.
      const isOtherFromFile = other.row.source === 'csv';
      const isComparable =
        offsetMin === undefined
          ? other.offsetMin === value.offsetMin || !(isLocalTime && isOtherFromFile)
          : other.offsetMin === offsetMin && (isLocalTime ?? (source === 'csv' || isOtherFromFile));
      if (isComparable && mayMatch(value, other) && isSameValue(value, other, atMs, comparison))
        edges.push(pairOf(value, other, Math.abs(atMs - other.atMs) + Math.abs(value.amount - other.amount)));
    }
  }

  let pairs = pairIdenticalRows(incoming, existing, times);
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

/** Leaves out the second of two readings that different apps wrote for one measurement. Both lists are by time. */
export function withoutSecondApp<Reading extends EntryValues>(readings: Reading[]): Reading[] {
  const kept: Reading[] = [];
  for (const reading of readings) {
    const isCopy = ({ atMs, glucoseMgdl }: Reading): boolean =>
      isSameReading(reading.glucoseMgdl!, glucoseMgdl!, reading.atMs - atMs, ['health', 'health']);
    let index = kept.length - 1;
    while (index >= 0 && reading.atMs - kept[index]!.atMs < READING.underMs && !isCopy(kept[index]!)) index--;
    if (index < 0 || !isCopy(kept[index]!)) kept.push(reading);
  }
  return kept;
}

// Whose values are kept

/** A row that gave a value up. */
interface Loss {
  /** The row that kept its own. */
  to: Row;
  wasEntry: boolean;
  lostItsReading: boolean;
  /** What the row held before it gave its remaining numbers to `to`, if it did. */
  joined?: EntryValues;
  lostItsNote?: boolean;
}

/** Gives `to` what it lacks of a row that is no longer needed. What the user removed from `to` stays removed. */
function passOnWords(row: Row, { context }: EntryValues, loss: Loss): void {
  const { to } = loss;
  if (hasNumbers(to) && (!isEdited(to) || isEdited(row))) to.context ??= context;
  if (hasNumbers(row) || to.note.includes(row.note)) return;
  const joined = `${to.note}\n${row.note}`.trim();
  if (!everHad(to, 'note') || (isAsImported(to) && row.note.includes(to.note))) to.note = row.note;
  else if (!isAsImported(row) && characterCount(joined) <= NOTE_MAX) to.note = joined;
  else loss.lostItsNote = true;
}

/**
 * Takes each paired value away from one of its two rows, in place. A row that is left with no number passes its
 * note and context on, and ends with no values at all.
 */
function removeDuplicates(pairs: Pair[], keepsIncoming: (pair: Pair) => boolean): Map<Row, Loss> {
  const losses = new Map<Row, Loss>();
  const incomingLosers = new Set<Row>();
  for (const pair of pairs) {
    const { part, left, right } = pair;
    // An imported diary note gives way to an entry with its text: it is what a faulty row left of that entry.
    const isLeftover = (row: Row, entry: Row): boolean =>
      part === 'note' && !hasNumbers(row) && isAsImported(row) && !losses.has(row) && hasNumbers(entry);
    const isIncomingKept = isLeftover(right, left) || (!isLeftover(left, right) && keepsIncoming(pair));
    const [kept, row] = isIncomingKept ? [left, right] : [right, left];

    const loss = losses.get(row);
    if (!loss) losses.set(row, { to: kept, wasEntry: hasNumbers(row), lostItsReading: part === 'reading' });
    else if (loss.to.state === 'deleted' && part !== 'note') loss.to = kept;
    if (!isIncomingKept) incomingLosers.add(row);
    copyPart(part, NO_VALUES, row);
    // Its history goes with the value, so that the row does not look as if the user had removed it.
    if (!row.former?.length) continue;
    kept.former = [...(kept.former ?? []), ...row.former.filter((value) => value.part === part)];
    row.former = row.former.filter((value) => value.part !== part);
  }

  for (const [row, loss] of losses) {
    const { to } = loss;
    const rest = incomingLosers.has(row) ? NUMBERS.filter((part) => amountOf(row, part) !== null) : [];
    const isSameMinute = startOfMinute(wallMsOf(row)) === startOfMinute(wallMsOf(to));
    const completes = hasNumbers(to) && to.source !== 'manual' && row.source !== 'manual' && isSameMinute;
    if (completes && rest.length > 0 && !rest.some((part) => everHad(to, part))) {
      loss.joined = { ...row };
      for (const part of rest) {
        copyPart(part, row, to);
        copyPart(part, NO_VALUES, row);
      }
    }
    const keepsContext = hasNumbers(row) && !loss.lostItsReading;
    if (!isEmpty(to)) passOnWords(row, keepsContext ? to : row, loss);
    if (!keepsContext) row.context = null;
    if (!hasNumbers(row) && loss.wasEntry) row.note = '';
  }
  return losses;
}

const FIELDS = [
  'atMs',
  'offsetMin',
  'context',
  'updatedAt',
  ...Object.keys(NO_VALUES),
] as (keyof StoredRow)[];

const differ = (one: StoredRow, other: StoredRow): boolean =>
  one.former.length !== other.former.length || FIELDS.some((field) => one[field] !== other[field]);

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
    const { left, right, part } = pair;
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
      for (const part of NUMBERS) comparison.matched[part].add(loss.to.id!);
    } else if (loss.to.state === 'deleted') counts.deleted++;
    else if (!byHand.has(row)) counts.alreadyPresent++;
  }
  const changes = Array.from(originals, ([after, before]) => ({ before, after }));
  return {
    added: rows.filter((row) => !isEmpty(row)),
    joined,
    changes: changes.filter(({ before, after }) => differ(before, after)),
    counts,
  };
}

/** Whether the user changed this value, and not only its time. */
function wasCorrected(row: StoredRow, part: Part): boolean {
  const [present] = valuesOf([row], part).filter(({ isFormer }) => !isFormer);
  return row.former.some(
    (value) =>
      value.part === part &&
      (part === 'note' || !present || !isEqualValue({ ...value, atMs: row.atMs }, present)),
  );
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
      const known = isFormer ? merged.former : valuesOf([merged], part);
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
  const [duplicates, corrected, involved] = [new Set<Row>(), new Set<Row>(), new Set<Row>()];
  const pairs = allPairs.filter(({ left, right, isLeftFormer, isRightFormer }) => {
    duplicates.add(left);
    if (isLeftFormer) corrected.add(left);
    if (isRightFormer) corrected.add(right);
    // A sensor's readings are too many to be replaced one by one.
    const isSensorReading = isBare(left) && isBare(right) && isAsImported(left) && isAsImported(right);
    if (!isSensorReading) involved.add(right);
    else if (right.source === 'csv') renamed.push([right.id!, left.id!]);
    if (isSensorReading) left.glucoseMgdl = null;
    return !isSensorReading;
  });

  // A correction, then a hand-logged value, then an edited one. Between two imports, the backup's.
  const rank = (row: Row): number => (row.source === 'manual' ? 2 : Number(isEdited(row)));
  const losses = removeDuplicates(pairs, ({ left, right, isLeftFormer, isRightFormer }) => {
    if (isLeftFormer !== isRightFormer) return isLeftFormer;
    if (corrected.has(left) !== corrected.has(right)) return corrected.has(left);
    if (rank(left) !== rank(right) && !isLeftFormer) return rank(left) > rank(right);
    return isAsImported(right) || left.updatedAt! > right.updatedAt!;
  });

  const saved = others.filter((row) => involved.has(row) && row.state === 'live');
  counts.removed = saved.filter((row) => isEmpty(row) && losses.get(row)?.to.state === 'deleted').length;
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

/** Resolves a backup's insulins to those to save, and to the diary's id for each that it has under another. */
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
