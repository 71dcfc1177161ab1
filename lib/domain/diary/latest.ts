import { FUTURE_ALLOWANCE_MS } from '../entry';
import { glucoseOfSteps, glucoseSteps, type GlucoseUnit } from '../glucose';
import { DAY_MS, MINUTE_MS, startOfMinute } from '../time';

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

/** An entry logged while the clock was wrong is listed, but is left out of the hero, Today and Last logged. */
export function isAhead({ atMs }: { atMs: number }, nowMs: number): boolean {
  return atMs > aheadAfterMs(nowMs);
}

export function isStale({ atMs }: Timed, nowMs: number): boolean {
  return nowMs - atMs > DAY_MS;
}
