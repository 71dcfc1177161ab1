import { bisectLeft, group } from 'd3-array';
import type { EntryValues } from '../entry';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Medication } from '../medication';
import { nameKey } from '../profile/medicationForm';
import { MINUTE_MS, startOfMinute, wallMsOf } from '../time';
import { type Edge, maximumMatching } from './matching';
import { hasEqualValues, isAsImported, type Part, type Row, type Value } from './rows';

const READING_WITHIN_MGDL = 2;
/** The health store may hold a one-minute sensor's own readings, which can be 59 seconds apart. */
const READING_UNDER_MS = { usual: MINUTE_MS, bothFromHealthStore: 50_000 };
const MEAL_WITHIN_MS = 5 * MINUTE_MS;
/** Formats 1 and 2 recorded only when a deleted reading or an edited note was. Such a value matches any. */
const UNKNOWN_AMOUNT = 0;
/** More than any few minutes hold, except in a file that would take hours to compare. */
const MOST_CANDIDATES = 200;
/** How many apps may each write one measurement to the health store. */
const MOST_APPS = 8;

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

/** An incoming row on the left and an existing row on the right, with the value that each has. */
export interface Pair extends Edge<Row> {
  incoming: Value;
  existing: Value;
}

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

/** A deleted or edited-away value only matches an imported copy, never an entry that the user logged again. */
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
  one !== other && one.offsetMin === other.offsetMin && hasEqualValues(one, other);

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

const byTime = (one: Value, other: Value): number => one.atMs - other.atMs;

/** Pairs one part's values one to one, as many as possible, and present values before former ones. */
export function pairValues(incoming: Value[], allExisting: Value[], comparison: Comparison): Pair[] {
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
    // The first round pairs present values. The next lets one value of a pair be a former one, and the last both.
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
