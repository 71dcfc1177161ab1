import { removeDuplicates } from './duplicates';
import { type Comparison, pairValues } from './pairs';
import {
  copyPart,
  differ,
  everHad,
  hasNumbers,
  isAsImported,
  isBare,
  isEmpty,
  isEqualValue,
  type Part,
  PARTS,
  type StoredRow,
  type Value,
  valuesOf,
} from './rows';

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
  /** Typed notes that did not fit beside the note on the entry's other copy. */
  notesTooLong: number;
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
  const counts = { added: 0, updated: 0, removed: 0, notesTooLong: 0 };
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
  for (const [row, { lostItsNote }] of losses) if (lostItsNote && !isAsImported(row)) counts.notesTooLong++;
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
