import { bisectLeft, least } from 'd3-array';
import type { PeriodReadings } from '../charts/periodReadings';
import type { ReadingSource } from '../charts/sensor';
import type { Context } from '../entry';
import { median } from '../quantile';
import {
  type Reading,
  readingAt,
  type ReadingSeries,
  seriesFrom,
  seriesWithin,
  type SourcedSeries,
} from '../readings';
import { HOUR_MS, type InstantSpan, MINUTE_MS } from '../time';
import { AFTER_MEAL_MS, BEFORE_MEAL_MS, type Meal, USUAL_CHECK_MS } from './meals';

const LEAST_FOR_MEDIAN = 3;

/** The hours after a meal at which a sensor's figures are taken, and how far off a reading may be. */
export const SENSOR_HOURS = [1, 2, 4];
const SENSOR_SLACK_MS = 30 * MINUTE_MS;

/** The time whose readings are shown with a meal. */
export function mealSpan({ atMs, start, carbsGrams, untilMs }: Meal): InstantSpan {
  if (carbsGrams === null)
    return { fromMs: atMs, toMs: Math.min(atMs + AFTER_MEAL_MS - USUAL_CHECK_MS, untilMs) };
  return { fromMs: Math.min(atMs - BEFORE_MEAL_MS, start?.atMs ?? atMs), toMs: atMs + AFTER_MEAL_MS };
}

/** Only readings later than this instant count as following the meal. */
function beforeOutcomeMs({ atMs, start, carbsGrams }: Meal): number {
  return carbsGrams === null ? atMs - 1 : Math.max(atMs, start?.atMs ?? atMs);
}

export interface Extremes {
  highest: number;
  lowest: number;
}

/** Measured from the meal on, in the readings of its `mealSpan`. Null if no reading followed it. */
export function mealExtremes(meal: Meal, { atMs, mgdl }: ReadingSeries): Extremes | null {
  if (!(atMs.at(-1)! > beforeOutcomeMs(meal))) return null;
  const after = mgdl.slice(bisectLeft(atMs, meal.atMs));
  return { highest: Math.max(...after), lowest: Math.min(...after) };
}

/** The reading nearest to an instant, if it is at most `slackMs` away. */
export function glucoseNear(series: ReadingSeries, atMs: number, slackMs: number): number | null {
  const next = bisectLeft(series.atMs, atMs);
  const behind = atMs - (series.atMs[next - 1] ?? -Infinity);
  const ahead = (series.atMs[next] ?? Infinity) - atMs;
  return Math.min(behind, ahead) > slackMs ? null : series.mgdl[behind <= ahead ? next - 1 : next]!;
}

export type ReadingInContext = Reading & { context: Context | null };

/** A meter's reading after a meal: by preference before the next meal, then marked after meal, then nearest to 2 hours. */
function readingAfter(meal: Meal, series: SourcedSeries): ReadingInContext | null {
  const later = series.context
    .map((context, index) => ({ ...readingAt(series, index), context }))
    .filter(({ atMs }) => atMs > beforeOutcomeMs(meal));
  const usualMs = meal.atMs + (meal.carbsGrams === null ? 0 : USUAL_CHECK_MS);
  const rank = ({ atMs, context }: ReadingInContext): number =>
    (atMs > meal.untilMs ? 2 * AFTER_MEAL_MS : 0) +
    (context === 'afterMeal' ? 0 : AFTER_MEAL_MS) +
    Math.abs(atMs - usualMs);
  return least(later, rank) ?? null;
}

export interface MealOutcome {
  meal: Meal;
  series: SourcedSeries;
  /** Where most of its readings come from. */
  source: ReadingSource;
  /** Null if no reading followed the meal. It is then listed, but not drawn or counted. */
  extremes: Extremes | null;
  before: ReadingInContext | null;
  /** Only for a meter. */
  after: ReadingInContext | null;
  /** The starting value, then a meter's `after` or a sensor's value for each of `SENSOR_HOURS`. */
  values: (number | null)[];
}

export function outcomeOf(meal: Meal, readings: SourcedSeries): MealOutcome {
  const { start } = meal;
  const all = seriesWithin(readings, mealSpan(meal));
  // With no meal time, a sensor's readings cannot be placed.
  const series = meal.carbsGrams === null ? seriesFrom(all, 'meter') : all;
  const source = series.isSensor.filter(Boolean).length * 2 > series.mgdl.length ? 'sensor' : 'meter';
  const after = source === 'meter' ? readingAfter(meal, series) : null;
  const later =
    source === 'meter'
      ? [after?.mgdl ?? null]
      : SENSOR_HOURS.map((hours) => glucoseNear(series, meal.atMs + hours * HOUR_MS, SENSOR_SLACK_MS));
  return {
    meal,
    series,
    source,
    extremes: mealExtremes(meal, series),
    before: start && { ...start, context: readings.context[bisectLeft(readings.atMs, start.atMs)]! },
    after,
    values: [start?.mgdl ?? null, ...later],
  };
}

export interface Median {
  /** Null where fewer than three meals have a reading. */
  mgdl: number | null;
  count: number;
}

export function medianOf(values: (number | null)[]): Median {
  const known = values.filter((value) => value !== null);
  return { mgdl: known.length >= LEAST_FOR_MEDIAN ? median(known)! : null, count: known.length };
}

export interface MealsSummary {
  source: ReadingSource;
  hasBothSources: boolean;
  /** The meals that are drawn, and that make the medians. */
  counted: MealOutcome[];
  /** One for each of an outcome's `values`. */
  medians: (Median & { was: number | null })[];
  withoutReadings: number;
  /** How many were left out because they treated a low. */
  treatments: number;
}

export interface PeriodOutcomes extends Pick<PeriodReadings, 'dayKinds'> {
  outcomes: MealOutcome[];
}

function daysWith({ dayKinds }: PeriodOutcomes, source: ReadingSource): number {
  return [...dayKinds.values()].filter((kind) => (kind === 'meter') === (source === 'meter')).length;
}

/**
 * Compares like with like: one source, which is the one with more meals until the user chooses, and no treatments
 * of lows unless there is nothing else. Null if no meal was followed by a reading.
 */
export function summaryOf(
  current: PeriodOutcomes,
  earlier: PeriodOutcomes,
  chosen: ReadingSource | null,
): MealsSummary | null {
  const measured = current.outcomes.filter(({ extremes }) => extremes);
  if (measured.length === 0) return null;
  const treatsLow = measured.every(({ meal }) => meal.treatsLow);
  const alike = ({ outcomes }: PeriodOutcomes, source: ReadingSource): MealOutcome[] =>
    outcomes.filter((one) => one.extremes && one.meal.treatsLow === treatsLow && one.source === source);
  const [sensor, meter] = [alike(current, 'sensor'), alike(current, 'meter')];
  const hasBothSources = sensor.length > 0 && meter.length > 0;
  const source = hasBothSources && chosen ? chosen : meter.length > sensor.length ? 'meter' : 'sensor';
  const counted = { sensor, meter }[source];
  const before = daysWith(earlier, source) * 2 >= daysWith(current, source) ? alike(earlier, source) : [];
  return {
    source,
    hasBothSources,
    counted,
    medians: counted[0]!.values.map((_, index) => {
      const medianIn = (outcomes: MealOutcome[]): Median =>
        medianOf(outcomes.map(({ values }) => values[index]!));
      const now = medianIn(counted);
      return { ...now, was: now.mgdl === null ? null : medianIn(before).mgdl };
    }),
    withoutReadings: current.outcomes.length - measured.length,
    treatments: measured.length - sensor.length - meter.length,
  };
}
