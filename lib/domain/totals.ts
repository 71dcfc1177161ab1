import type { Day } from './time';

/** Null where nothing of the kind was logged that day: a gap, not a zero. */
export interface DayTotals {
  day: Day;
  carbsGrams: number | null;
  rapidUnits: number | null;
  basalUnits: number | null;
}
