import type { EntryValues } from '../entry';
import { removeDuplicates } from './duplicates';
import { type Comparison, type Pair, pairValues } from './pairs';
import { differ, isBare, isEmpty, NUMBERS, PARTS, type Row, type StoredRow, valuesOf } from './rows';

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

/** An existing row that is left with no values is to be removed. */
export type RowChange = Record<'before' | 'after', StoredRow>;

export interface ImportPlan<Added> {
  added: Added[];
  /** Values that the file adds to existing entries, which lacked them. */
  joined: EntryValues[];
  changes: RowChange[];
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
  const otherPairs: Pair[] = [];
  for (const pair of pairs) {
    const [{ left, right }, { part }] = [pair, pair.incoming];
    // A sensor's reading has nothing to pass on.
    if (isBare(left)) {
      left.glucoseMgdl = null;
      counts[right.state === 'deleted' ? 'deleted' : 'alreadyPresent']++;
      continue;
    }
    otherPairs.push(pair);
    originals.set(right as StoredRow, { ...(right as StoredRow) });
    if (isOtherApp && right.source === 'manual' && right.state === 'live' && /carbs|dose/.test(part)) {
      counts.loggedByHand++;
      byHand.add(left);
    }
  }

  const losses = removeDuplicates(otherPairs, () => false);
  const joined: EntryValues[] = [];
  for (const [row, loss] of losses) {
    // Only the file's rows are counted, and they have no id.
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
