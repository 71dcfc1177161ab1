import { parseDecimal } from '../decimal';
import { type GlucoseUnit, RANGE_LIMITS_MGDL, shownGlucose, toMgdl, VALID_MGDL } from '../glucose';
import { type Target, under } from '../targets';

/** No target may call a low reading good. */
export const CUSTOM_LIMITS_MGDL = { min: RANGE_LIMITS_MGDL.low, max: VALID_MGDL.max } as const;

export const TARGET_ENDS = ['lowMgdl', 'highMgdl'] as const;
export type TargetEnd = (typeof TARGET_ENDS)[number];
export type TypedTarget = Record<TargetEnd, string>;

type EndProblem = 'notANumber' | 'outOfLimits' | 'notAboveLow' | 'notAboveFloor';
export type TargetProblems = Partial<Record<TargetEnd, EndProblem>>;

function readEnd(text: string, unit: GlucoseUnit, storedMgdl?: number): number | EndProblem {
  const value = parseDecimal(text);
  if (value === null) return 'notANumber';
  // 80 mg/dL shows as 4.4 mmol/L, which would be stored as 79: an end left as shown keeps its value.
  if (storedMgdl !== undefined && value === shownGlucose(storedMgdl, unit)) return storedMgdl;
  const mgdl = toMgdl(value, unit);
  return mgdl < CUSTOM_LIMITS_MGDL.min || mgdl > CUSTOM_LIMITS_MGDL.max ? 'outOfLimits' : mgdl;
}

/** With no lower end, the target is an upper limit alone. */
export function readTypedTarget(
  typed: TypedTarget,
  unit: GlucoseUnit,
  stored?: Target,
): { target?: Target; problems: TargetProblems } {
  const isUnder = typed.lowMgdl.trim() === '';
  const low = isUnder ? CUSTOM_LIMITS_MGDL.min : readEnd(typed.lowMgdl, unit, stored?.lowMgdl);
  const high = readEnd(typed.highMgdl, unit, stored?.highMgdl);
  if (typeof low === 'string' || typeof high === 'string') {
    const problemOf = (end: number | EndProblem): EndProblem | undefined =>
      typeof end === 'string' ? end : undefined;
    return { problems: { lowMgdl: problemOf(low), highMgdl: problemOf(high) } };
  }
  if (shownGlucose(low, unit) >= shownGlucose(high, unit))
    return { problems: { highMgdl: isUnder ? 'notAboveFloor' : 'notAboveLow' } };
  return { target: isUnder ? under(high) : { lowMgdl: low, highMgdl: high }, problems: {} };
}
