import { mean, sum } from 'd3-array';
import { type Context, CONTEXTS } from '../entry';
import type { Wording } from '../format';
import type { GlucoseUnit } from '../glucose';
import { type Share, shareOf } from '../statistics';
import { placeAgainst, type Target, type Targets, type TargetSet } from '../targets';
import type { Review } from './review';
import { readingCount } from './wording';

const ARROWS = { under: ' ↓', within: '', over: ' ↑' };

export interface ContextAverage {
  context: Context;
  count: number;
  meanMgdl: number;
  /** Null where the user's set has no target for this context. */
  against: { target: Target; place: ReturnType<typeof placeAgainst>; within: Share } | null;
}

function compared(readings: number[], target: Target, unit: GlucoseUnit): ContextAverage['against'] {
  const count = readings.filter((mgdl) => placeAgainst(target, mgdl, unit) === 'within').length;
  return {
    target,
    place: placeAgainst(target, mean(readings)!, unit),
    within: shareOf(count, readings.length),
  };
}

/** Only the contexts that have readings. */
export function contextAverages(
  { byContext }: Review,
  targets: Targets,
  unit: GlucoseUnit,
): ContextAverage[] {
  return CONTEXTS.flatMap((context) => {
    const [readings, target] = [byContext[context]?.mgdl, targets[context]];
    if (!readings) return [];
    const against = target ? compared(readings, target, unit) : null;
    return { context, count: readings.length, meanMgdl: mean(readings)!, against };
  });
}

export function meanWithArrow({ meanMgdl, against }: ContextAverage, { format }: Wording): string {
  return format.glucose(meanMgdl) + ARROWS[against?.place ?? 'within'];
}

export function targetName({ against }: ContextAverage, { t, format }: Wording, set?: TargetSet): string {
  if (!against && set === 'custom') return t('charts.contexts.noTarget');
  const target = format.target(against?.target);
  return against?.target.isAppDefault ? t('charts.contexts.appDefault', { target }) : target;
}

/** Says how many readings the averages leave out, if any. */
export function withoutContextNote({ allReadings, byContext }: Review, wording: Wording): string | null {
  const count = allReadings.mgdl.length - sum(Object.values(byContext), ({ mgdl }) => mgdl.length);
  return count === 0
    ? null
    : wording.t('charts.contexts.leftOut', { readings: readingCount(wording, count) });
}
