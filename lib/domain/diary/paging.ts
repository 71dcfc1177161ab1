import type { Day } from '../time';
import type { DiaryDay } from './day';
import type { ListItem, DiaryPage } from './items';

/** What the list asks for: whole days from `topDay` down, until they fill `rows`. Headers count as rows. */
export interface PageRequest {
  topDay: Day | null;
  rows: number;
}

/** Small, because every save reads the page again. */
const FIRST_ROWS = 30;
/** A page grows or shrinks by at least this much at a time. */
export const STEP_ROWS = 40;
/** A page grows when fewer rows than this are left beyond the screen. */
const NEAR_ROWS = 18;
/** A page keeps this many rows beyond the screen when it shrinks. */
const KEPT_ROWS = 40;

export function firstPage(topDay: Day | null): PageRequest {
  return { topDay, rows: FIRST_ROWS };
}

function rowsOf(days: DiaryDay[]): number {
  return days.reduce(
    (sum, { entries, notes, sensor }) => sum + 1 + entries.length + notes.length + (sensor ? 1 : 0),
    0,
  );
}

/**
 * The page to read for the items now on screen, or null if this one will do. Only one end moves at a time,
 * because FlashList keeps its scroll position only when the number of items changes.
 */
export function nextPage(
  { topDay, days, hasOlder, above }: DiaryPage,
  items: ListItem[],
  { startIndex, endIndex }: { startIndex: number; endIndex: number },
): PageRequest | null {
  const rows = rowsOf(days);
  const newestKept = items[startIndex - KEPT_ROWS]?.day ?? Infinity;
  const rowsToNewest = rowsOf(days.filter(({ day }) => day <= newestKept));
  if (rows - rowsToNewest >= STEP_ROWS) return { topDay: newestKept, rows: rowsToNewest };

  const oldestKept = items[endIndex + KEPT_ROWS]?.day ?? -Infinity;
  const rowsToOldest = rowsOf(days.filter(({ day }) => day >= oldestKept));
  if (rows - rowsToOldest >= STEP_ROWS) return { topDay, rows: rowsToOldest };

  if (above && startIndex < NEAR_ROWS) return { topDay: above.topDay, rows: rows + above.rows };
  return hasOlder && items.length - endIndex < NEAR_ROWS ? { topDay, rows: rows + STEP_ROWS } : null;
}
