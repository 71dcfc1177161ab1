import type { Day } from '../time';

/** A deep link can hold anything, so only a number short enough to be a date is taken. */
export function dayParam(param: unknown): Day | null {
  return /^\d{1,5}$/.test(String(param)) ? Number(param) : null;
}
