import type { Context } from './entry';
import { glucoseSteps, type GlucoseUnit, RANGE_LIMITS_MGDL, rangeOf, toMgdl } from './glucose';

export const TARGET_SETS = ['ada', 'ru', 'older', 'custom'] as const;
export type TargetSet = (typeof TARGET_SETS)[number];

export const A1C_TARGETS = [6.5, 7, 7.5, 8, 8.5] as const;

export interface TargetChoice {
  targetSet: TargetSet;
  individualA1c: number | null;
}

export interface Target {
  lowMgdl: number;
  highMgdl: number;
  /** Written as "under 180": the high limit itself is outside. */
  isUnder?: boolean;
  /** The app's own default, found in no guideline. */
  isAppDefault?: boolean;
}

export type Targets = Partial<Record<Context, Target>>;

export function under(highMgdl: number): Target {
  return { lowMgdl: RANGE_LIMITS_MGDL.low, highMgdl, isUnder: true };
}

const ADA: Targets = {
  fasting: { lowMgdl: 80, highMgdl: 130 },
  beforeMeal: { lowMgdl: 80, highMgdl: 130 },
  afterMeal: under(180),
  bedtime: { lowMgdl: 90, highMgdl: 150, isAppDefault: true },
};

const OLDER: Targets = {
  fasting: { lowMgdl: 90, highMgdl: 150 },
  beforeMeal: { lowMgdl: 90, highMgdl: 150 },
  bedtime: { lowMgdl: 100, highMgdl: 180 },
};

function russian(a1cTarget: number): Targets {
  // In mmol/L the fasting limit equals the A1c target, and the after-meal limit rises twice as fast from 8.
  const atRest = under(toMgdl(a1cTarget, 'mmol'));
  const afterMeal = under(toMgdl(8 + 2 * (a1cTarget - 6.5), 'mmol'));
  return { fasting: atRest, beforeMeal: atRest, afterMeal, bedtime: atRest, night: atRest };
}

/** The Russian set has no figures, and cannot be saved, until the doctor's A1c target is known. */
export function lacksA1c({ targetSet, individualA1c }: TargetChoice): boolean {
  return targetSet === 'ru' && individualA1c === null;
}

export function targetsFor({ targetSet, individualA1c }: TargetChoice, custom: Targets): Targets {
  if (targetSet === 'ru') return individualA1c === null ? {} : russian(individualA1c);
  return { ada: ADA, older: OLDER, custom }[targetSet];
}

/** The lowest and highest number on screen, in steps, that meet a target. So 4.4 mmol/L meets a floor of 80 mg/dL. */
export function stepsWithin({ lowMgdl, highMgdl, isUnder }: Target, unit: GlucoseUnit): [number, number] {
  return [glucoseSteps(lowMgdl, unit), glucoseSteps(highMgdl, unit) - (isUnder ? 1 : 0)];
}

export function placeAgainst(target: Target, mgdl: number, unit: GlucoseUnit): TargetMiss | 'within' {
  const [steps, limits] = [glucoseSteps(mgdl, unit), stepsWithin(target, unit)];
  if (steps < limits[0]) return 'under';
  return steps > limits[1] ? 'over' : 'within';
}

export type TargetMiss = 'over' | 'under';

/**
 * How a reading in 70–180 misses its target, if it does. Outside that range its word is already "Low" or "High",
 * which says more.
 */
export function targetMissOf(target: Target | undefined, mgdl: number, unit: GlucoseUnit): TargetMiss | null {
  if (!target || rangeOf(mgdl, unit) !== 'inRange') return null;
  const place = placeAgainst(target, mgdl, unit);
  return place === 'within' ? null : place;
}
