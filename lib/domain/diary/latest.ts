import { glucoseOfSteps, glucoseSteps, type GlucoseUnit } from '../glucose';
import { DAY_MS } from '../time';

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

export function isStale({ atMs }: Timed, nowMs: number): boolean {
  return nowMs - atMs > DAY_MS;
}
