import { type Entry, FUTURE_ALLOWANCE_MS } from '../entry';
import { glucoseOfSteps, glucoseSteps, type GlucoseUnit } from '../glucose';
import type { ReadingSeries } from '../readings';
import { DAY_MS, MINUTE_MS, startOfMinute } from '../time';
import type { DayTotals } from '../totals';

/** All that the top of the Diary shows. It is read as one, so that a Save draws it once. */
export interface Summary {
  /** The latest reading and the one before it. */
  latest: (Entry & Timed)[];
  last24Hours: ReadingSeries;
  today: Omit<DayTotals, 'day'> & { mgdl: number[] };
}

interface Timed {
  atMs: number;
  glucoseMgdl: number;
}

/** The difference of the two numbers on screen. Null with no previous reading within 24 h. */
export function deltaOf(latest: Timed, previous: Timed | undefined, unit: GlucoseUnit): number | null {
  if (!previous || latest.atMs - previous.atMs > DAY_MS) return null;
  return glucoseOfSteps(
    glucoseSteps(latest.glucoseMgdl, unit) - glucoseSteps(previous.glucoseMgdl, unit),
    unit,
  );
}

/** The last instant that an entry saved in this minute can have. */
export function aheadAfterMs(nowMs: number): number {
  return startOfMinute(nowMs) + MINUTE_MS - 1 + FUTURE_ALLOWANCE_MS;
}

/** Logged while the clock was wrong. It is listed, but is never the latest reading or the last dose. */
export function isAhead({ atMs }: { atMs: number }, nowMs: number): boolean {
  return atMs > aheadAfterMs(nowMs);
}

export function isStale({ atMs }: Timed, nowMs: number): boolean {
  return nowMs - atMs > DAY_MS;
}
