import { bisectLeft, bisectRight, greatest, least, median } from 'd3-array';
import type { ReadingSource } from '../charts/sensor';
import { type DayPart, dayPartOf } from '../dayParts';
import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { type Reading, readingAt, type ReadingSeries, seriesWithin } from '../readings';
import { HOUR_MS, MINUTE_MS, type Moment } from '../time';

export const BEFORE_MEAL_MS = 30 * MINUTE_MS;
export const AFTER_MEAL_MS = 4 * HOUR_MS;
/** Carbs this soon after the first belong to the same meal. */
const ONE_MEAL_MS = 30 * MINUTE_MS;
const USUAL_CHECK_MS = 2 * HOUR_MS;
/** More readings than this around one meal come from a sensor. */
const MOST_FINGER_STICKS = 6;
const LEAST_FOR_MEDIAN = 3;

/** When the figures are taken, and how far off a reading may be. */
export const CHECKPOINTS = [
  { hours: 0, slackMs: 15 * MINUTE_MS },
  { hours: 1, slackMs: 30 * MINUTE_MS },
  { hours: 2, slackMs: 30 * MINUTE_MS },
  { hours: 4, slackMs: 30 * MINUTE_MS },
];

export interface Meal extends Moment {
  id: string;
  part: DayPart;
  /** Null for a meal that is known only from the checks before and after it. */
  carbsGrams: number | null;
  notes: string[];
  /** When another meal followed, if one did within the four hours. */
  nextMs: number | null;
}

function isCheckBefore({ glucoseMgdl, context }: Entry): boolean {
  return glucoseMgdl !== null && (context === 'beforeMeal' || context === 'fasting');
}

/** For those who count no carbs: a check before a meal stands for the meal, if a check after it comes next. */
function isCheckedMeal(entries: Entry[], index: number): boolean {
  if (!isCheckBefore(entries[index]!)) return false;
  const { atMs } = entries[index]!;
  for (let at = index + 1; at < entries.length && entries[at]!.atMs <= atMs + AFTER_MEAL_MS; at++) {
    const later = entries[at]!;
    if (later.glucoseMgdl !== null && later.context === 'afterMeal') return later.atMs > atMs;
    if (later.carbsGrams || isCheckBefore(later)) return false;
  }
  return false;
}

/** The meals among logged entries, both oldest first. */
export function mealsOf(entries: Entry[]): Meal[] {
  const meals: Meal[] = [];
  entries.forEach((entry, index) => {
    const { id, atMs, offsetMin, note } = entry;
    const carbsGrams = entry.carbsGrams || null;
    if (carbsGrams === null && !isCheckedMeal(entries, index)) return;
    const last = meals.at(-1);
    if (last && atMs - last.atMs <= ONE_MEAL_MS) {
      if (carbsGrams !== null) last.carbsGrams = (last.carbsGrams ?? 0) + carbsGrams;
      if (note && !last.notes.includes(note)) last.notes.push(note);
      return;
    }
    if (last && atMs - last.atMs <= AFTER_MEAL_MS) last.nextMs = atMs;
    meals.push({
      id,
      atMs,
      offsetMin,
      part: dayPartOf(entry),
      carbsGrams,
      notes: note ? [note] : [],
      nextMs: null,
    });
  });
  return meals;
}

export interface MealOutcome {
  meal: Meal;
  /** From 30 minutes before to 4 hours after. */
  series: ReadingSeries;
  isSensor: boolean;
  /** Whether any reading came after the meal. Only such a meal is drawn. */
  hasReadings: boolean;
  /** One for each of `CHECKPOINTS`. */
  checkpoints: (number | null)[];
}

/** The reading nearest to an instant, from `fromMs` on. */
export function glucoseNear(series: ReadingSeries, atMs: number, slackMs: number, fromMs = 0): number | null {
  const next = bisectLeft(series.atMs, atMs);
  const [earlierMs = -Infinity, laterMs = Infinity] = [series.atMs[next - 1], series.atMs[next]];
  const behind = earlierMs < fromMs ? Infinity : atMs - earlierMs;
  if (Math.min(behind, laterMs - atMs) > slackMs) return null;
  return series.mgdl[behind <= laterMs - atMs ? next - 1 : next]!;
}

export function outcomeOf(meal: Meal, readings: ReadingSeries): MealOutcome {
  const series = seriesWithin(readings, {
    fromMs: meal.atMs - BEFORE_MEAL_MS,
    toMs: meal.atMs + AFTER_MEAL_MS,
  });
  return {
    meal,
    series,
    isSensor: series.mgdl.length > MOST_FINGER_STICKS,
    hasReadings: (series.atMs.at(-1) ?? 0) > meal.atMs,
    checkpoints: CHECKPOINTS.map(({ hours, slackMs }) =>
      glucoseNear(series, meal.atMs + hours * HOUR_MS, slackMs, meal.atMs),
    ),
  };
}

/**
 * The meals to draw: a sensor's or a meter's, since pooled, each median would come from other meals than the next.
 * `source` is null unless there are both, and until one is chosen it is the kind with more meals.
 */
export function mealsToDraw(
  outcomes: MealOutcome[],
  chosen: ReadingSource | null,
): { drawn: MealOutcome[]; source: ReadingSource | null } {
  const all = outcomes.filter(({ hasReadings }) => hasReadings);
  const sensor = all.filter(({ isSensor }) => isSensor);
  const meter = all.filter(({ isSensor }) => !isSensor);
  if (sensor.length === 0 || meter.length === 0) return { drawn: all, source: null };
  const source = chosen ?? (meter.length > sensor.length ? 'meter' : 'sensor');
  return { drawn: { sensor, meter }[source], source };
}

/** Measured from the meal on: a low that the meal treated is drawn, but did not follow it. */
export function mealExtremes(
  { atMs, mgdl }: ReadingSeries,
  mealMs: number,
): { highest: number; lowest: number } | null {
  if (!atMs.some((readingMs) => readingMs > mealMs)) return null;
  const after = mgdl.filter((_, index) => atMs[index]! >= mealMs);
  return { highest: greatest(after)!, lowest: least(after)! };
}

/** Such carbs may have treated the low. */
export function cameWithLow({ meal, series }: MealOutcome): boolean {
  return series.mgdl.slice(0, bisectRight(series.atMs, meal.atMs)).some(isLow);
}

export interface MeterPair {
  before: Reading | null;
  after: Reading | null;
}

/** The last reading up to the meal, and the later one nearest to two hours that no other meal came before. */
export function pairOf({ meal, series }: MealOutcome): MeterPair {
  const readings = series.mgdl.map((_, index) => readingAt(series, index));
  const later = readings.filter(({ atMs }) => atMs > meal.atMs);
  const own = later.filter(({ atMs }) => atMs <= (meal.nextMs ?? Infinity));
  return {
    before: readings[readings.length - later.length - 1] ?? null,
    after:
      least(own.length > 0 ? own : later, ({ atMs }) => Math.abs(atMs - meal.atMs - USUAL_CHECK_MS)) ?? null,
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

/** One for each of `CHECKPOINTS`. */
export function checkpointMedians(outcomes: MealOutcome[]): Median[] {
  return CHECKPOINTS.map((_, index) => medianOf(outcomes.map(({ checkpoints }) => checkpoints[index]!)));
}

/** Of the meals that a meter was used both before and after. */
export function pairMedians(outcomes: MealOutcome[]): Record<keyof MeterPair, Median> {
  const pairs = outcomes
    .filter(({ isSensor }) => !isSensor)
    .map(pairOf)
    .filter(({ before, after }) => before && after);
  return {
    before: medianOf(pairs.map(({ before }) => before!.mgdl)),
    after: medianOf(pairs.map(({ after }) => after!.mgdl)),
  };
}
