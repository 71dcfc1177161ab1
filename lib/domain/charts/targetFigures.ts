import { sum } from 'd3-array';
import { type Mealtime, mealtimeAtMinute, MEALTIMES } from '../dayParts';
import type { Context } from '../entry';
import type { Wording } from '../format';
import { glucoseSteps, type GlucoseUnit } from '../glucose';
import { minutesOfDay, type ReadingSeries } from '../readings';
import { stepsWithin, type Target, type Targets, type TargetSet } from '../targets';
import type { ByContext, GlucoseFigures } from './review';
import { readingCount } from './wording';

/** Fasting and after a meal lead, because they are what a doctor asks about first. */
const CONTEXT_ORDER: Context[] = ['fasting', 'afterMeal', 'beforeMeal', 'bedtime', 'night', 'other'];

export interface TargetCounts {
  count: number;
  meanMgdl: number;
  /** Both are 0 where there is no target. */
  over: number;
  under: number;
}

export interface ContextCounts extends TargetCounts {
  context: Context;
  target: Target | undefined;
  /** Only the meals that have readings. Empty unless the context is before or after a meal. */
  meals: (TargetCounts & { mealtime: Mealtime })[];
}

function countsOf(mgdl: number[], target: Target | undefined, unit: GlucoseUnit): TargetCounts {
  const [lowest, highest] = target ? stepsWithin(target, unit) : [0, Infinity];
  let [total, over, under] = [0, 0, 0];
  for (let index = 0; index < mgdl.length; index++) {
    const steps = glucoseSteps(mgdl[index]!, unit);
    total += mgdl[index]!;
    if (steps > highest) over++;
    else if (steps < lowest) under++;
  }
  return { count: mgdl.length, meanMgdl: total / mgdl.length, over, under };
}

function valuesByMealtime(series: ReadingSeries, context: Context): Partial<Record<Mealtime, number[]>> {
  const values: Partial<Record<Mealtime, number[]>> = {};
  if (context !== 'beforeMeal' && context !== 'afterMeal') return values;
  minutesOfDay(series).forEach((minute, index) => {
    (values[mealtimeAtMinute(minute, context)!] ??= []).push(series.mgdl[index]!);
  });
  return values;
}

/** Only the contexts that have readings. */
export function countByTarget(byContext: ByContext, targets: Targets, unit: GlucoseUnit): ContextCounts[] {
  return CONTEXT_ORDER.flatMap((context) => {
    const [series, target] = [byContext[context], targets[context]];
    if (!series) return [];
    const values = valuesByMealtime(series, context);
    const meals = MEALTIMES.flatMap((mealtime) =>
      values[mealtime] ? { mealtime, ...countsOf(values[mealtime], target, unit) } : [],
    );
    return { context, target, meals, ...countsOf(series.mgdl, target, unit) };
  });
}

export interface TargetRow extends TargetCounts {
  context: Context;
  /** Null in a context's own row. */
  mealtime: Mealtime | null;
  /** "Fasting", or "Breakfast". */
  name: string;
  mean: string;
  /** ["6 of 7 over", "1 under"], without the second if there is nothing to say. With no target, ["7 readings"]. */
  counts: string[];
  /** ["was 4 of 7", "0 under"], line for line with `counts`. Empty where there is nothing to compare with. */
  before: string[];
}

export interface ContextRow extends TargetRow {
  target: Target | undefined;
  /** "80–130", "under 180" or "No guideline target". */
  targetName: string;
  meals: TargetRow[];
}

export interface TargetHeadline {
  /** "17 of 28". */
  value: string;
  /** "within your targets". */
  label: string;
  /** "was 20 of 28". */
  before: string | null;
}

export interface TargetFigures {
  /** Null unless half or more of the readings have a target. */
  headline: TargetHeadline | null;
  rows: ContextRow[];
  /** Says how many readings the rows leave out, if any. */
  leftOut: string | null;
}

function withinTargets(contexts: ContextCounts[]): { within: number; total: number } {
  const judged = contexts.filter(({ target }) => target);
  const total = sum(judged, ({ count }) => count);
  return { within: total - sum(judged, ({ over, under }) => over + under), total };
}

function outOf({ t, format }: Wording, text: 'outOf' | 'over' | 'was', part: number, total: number): string {
  return t(`charts.targets.${text}`, { part: format.count(part), total: format.count(total) });
}

function headlineOf(
  now: ContextCounts[],
  earlier: ContextCounts[],
  readings: number,
  wording: Wording,
): TargetHeadline | null {
  const [{ within, total }, was] = [withinTargets(now), withinTargets(earlier)];
  if (total === 0 || total * 2 < readings) return null;
  return {
    value: outOf(wording, 'outOf', within, total),
    label: wording.t('charts.targets.within'),
    before: was.total > 0 ? outOf(wording, 'was', was.within, was.total) : null,
  };
}

function rowTexts(
  now: TargetCounts,
  was: TargetCounts | undefined,
  hasTarget: boolean,
  wording: Wording,
): Pick<TargetRow, 'mean' | 'counts' | 'before'> {
  const { t, format } = wording;
  const mean = format.glucose(now.meanMgdl);
  if (!hasTarget) return { mean, counts: [readingCount(wording, now.count)], before: [] };
  const under = (counts: TargetCounts): string[] =>
    now.under > 0 || was?.under ? [t('charts.targets.under', { under: format.count(counts.under) })] : [];
  return {
    mean,
    counts: [outOf(wording, 'over', now.over, now.count), ...under(now)],
    before: was ? [outOf(wording, 'was', was.over, was.count), ...under(was)] : [],
  };
}

function targetName(target: Target | undefined, set: TargetSet, { t, format }: Wording): string {
  if (!target && set === 'custom') return t('charts.targets.noTarget');
  const name = format.target(target);
  return target?.isAppDefault ? t('charts.targets.appDefault', { target: name }) : name;
}

/** A period's readings against today's targets, in words. Null if no reading has a context. */
export function targetFigures(
  figures: GlucoseFigures,
  wording: Wording,
  set: TargetSet,
): TargetFigures | null {
  const { t, format } = wording;
  const now = countByTarget(figures.byContext, format.targets, format.glucoseUnit);
  if (now.length === 0) return null;
  const earlier = countByTarget(figures.previousByContext, format.targets, format.glucoseUnit);
  const rows = now.map(({ meals, ...counts }): ContextRow => {
    const { context, target } = counts;
    const was = earlier.find((other) => other.context === context);
    return {
      ...counts,
      ...rowTexts(counts, was, !!target, wording),
      mealtime: null,
      name: format.contextName(context),
      targetName: targetName(target, set, wording),
      meals: meals.map((meal) => ({
        ...meal,
        ...rowTexts(
          meal,
          was?.meals.find(({ mealtime }) => mealtime === meal.mealtime),
          !!target,
          wording,
        ),
        context,
        name: t(`charts.meal.${meal.mealtime}`),
      })),
    };
  });
  const readings = figures.series.mgdl.length;
  const withoutContext = readings - sum(now, ({ count }) => count);
  return {
    headline: headlineOf(now, earlier, readings, wording),
    rows,
    leftOut:
      withoutContext > 0
        ? t('charts.targets.leftOut', { readings: readingCount(wording, withoutContext) })
        : null,
  };
}
