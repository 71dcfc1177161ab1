export const GLUCOSE_UNITS = ['mgdl', 'mmol'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

/** Lowest first. */
export const GLUCOSE_RANGES = ['veryLow', 'low', 'inRange', 'high', 'veryHigh'] as const;
export type GlucoseRange = (typeof GLUCOSE_RANGES)[number];

const MGDL_PER_MMOL = 18.016;

export const VALID_MGDL = { min: 20, max: 600 } as const;

/** The consensus limits. Under `veryLow` is very low, under `low` is low, over `high` is high, and so on. */
export const RANGE_LIMITS_MGDL = { veryLow: 54, low: 70, high: 180, veryHigh: 250 } as const;

export const GLUCOSE_DECIMALS: Record<GlucoseUnit, number> = { mgdl: 0, mmol: 1 };

/** The number on screen, in its smallest steps: whole mg/dL, or tenths of a mmol/L. */
export function glucoseSteps(mgdl: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mgdl' ? mgdl : (mgdl / MGDL_PER_MMOL) * 10);
}

export function glucoseOfSteps(steps: number, unit: GlucoseUnit): number {
  return steps / 10 ** GLUCOSE_DECIMALS[unit];
}

/** The number on screen. */
export function shownGlucose(mgdl: number, unit: GlucoseUnit): number {
  return glucoseOfSteps(glucoseSteps(mgdl, unit), unit);
}

/** The whole mg/dL that is stored for a number in the given unit. */
export function toMgdl(value: number, unit: GlucoseUnit): number {
  return Math.round(unit === 'mgdl' ? value : value * MGDL_PER_MMOL);
}

/** Compares the number on screen with the limits on screen, so a number and its colour always agree. */
export function rangeOf(mgdl: number, unit: GlucoseUnit): GlucoseRange {
  const steps = glucoseSteps(mgdl, unit);
  if (steps < glucoseSteps(RANGE_LIMITS_MGDL.veryLow, unit)) return 'veryLow';
  if (steps < glucoseSteps(RANGE_LIMITS_MGDL.low, unit)) return 'low';
  if (steps <= glucoseSteps(RANGE_LIMITS_MGDL.high, unit)) return 'inRange';
  return steps <= glucoseSteps(RANGE_LIMITS_MGDL.veryHigh, unit) ? 'high' : 'veryHigh';
}

/** The same in both units. */
export function isLow(mgdl: number): boolean {
  return mgdl < RANGE_LIMITS_MGDL.low;
}
