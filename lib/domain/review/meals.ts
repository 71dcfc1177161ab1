import { bisectRight } from 'd3-array';
import { type DayPart, dayPartOf } from '../dayParts';
import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { type Reading, readingAt, type ReadingSeries } from '../readings';
import { HOUR_MS, MINUTE_MS, type Moment } from '../time';

export const BEFORE_MEAL_MS = 30 * MINUTE_MS;
export const AFTER_MEAL_MS = 4 * HOUR_MS;
/** When an after-meal reading is usually taken. */
export const USUAL_CHECK_MS = 2 * HOUR_MS;
/** A reading marked as fasting or before a meal may be this much older than the meal that it starts. */
const MARKED_START_MS = 60 * MINUTE_MS;
/** With no reading before a meal, one this soon after it is its starting value. */
const LATE_START_MS = 15 * MINUTE_MS;
/** Carbs this soon after the first belong to the same meal. */
const ONE_MEAL_MS = 30 * MINUTE_MS;

/** A meal's time is that of its first carbs. A meal with no carbs has the time of its after-meal reading. */
export interface Meal extends Moment {
  entryIds: string[];
  part: DayPart;
  /** Null for a meal that is known only from an after-meal reading. */
  carbsGrams: number | null;
  notes: string[];
  /** The starting value. */
  start: Reading | null;
  /** The carbs were taken while glucose was low. */
  treatsLow: boolean;
  /** When more carbs followed, if any did within the four hours. */
  nextMs: number | null;
  /** Readings later than this belong to the next meal. */
  untilMs: number;
}

function isCheckBefore({ glucoseMgdl, context }: Entry): boolean {
  return glucoseMgdl !== null && (context === 'beforeMeal' || context === 'fasting');
}

function readingOf({ atMs, offsetMin, glucoseMgdl }: Entry): Reading {
  return { atMs, offsetMin, mgdl: glucoseMgdl! };
}

/** `check` is the last fasting or before-meal entry since the previous meal. */
function startingValue(mealMs: number, readings: ReadingSeries, check: Entry | null): Reading | null {
  const next = bisectRight(readings.atMs, mealMs);
  if (mealMs - readings.atMs[next - 1]! <= BEFORE_MEAL_MS) return readingAt(readings, next - 1);
  if (check && mealMs - check.atMs <= MARKED_START_MS) return readingOf(check);
  return readings.atMs[next]! - mealMs <= LATE_START_MS ? readingAt(readings, next) : null;
}

function newMeal(entry: Entry, start: Reading | null): Meal {
  const { atMs, offsetMin } = entry;
  const values = { carbsGrams: null, treatsLow: false, nextMs: null, untilMs: Infinity };
  return { ...values, atMs, offsetMin, start, part: dayPartOf(entry), entryIds: [], notes: [] };
}

function addTo(meal: Meal, { id, note }: Entry): void {
  meal.entryIds.push(id);
  if (note && !meal.notes.includes(note)) meal.notes.push(note);
}

/**
 * Whether an after-meal reading followed this meal, and not a later one whose carbs were not logged.
 * `check` is the last fasting or before-meal entry between the two, which may have started such a meal.
 */
function isOutcomeOf(meal: Meal, reading: Entry, check: Entry | null): boolean {
  const elapsedMs = reading.atMs - meal.atMs;
  if (meal.carbsGrams === null)
    return !check && elapsedMs <= USUAL_CHECK_MS && dayPartOf(reading) === meal.part;
  if (elapsedMs > AFTER_MEAL_MS) return false;
  if (!check) return true;
  const hasRecovered = meal.treatsLow && !isLow(check.glucoseMgdl!);
  return check.atMs - meal.atMs <= ONE_MEAL_MS && !hasRecovered;
}

/** The meals among these entries, both oldest first. `readings` holds all readings of the same time. */
export function mealsOf(entries: Entry[], readings: ReadingSeries): Meal[] {
  const meals: Meal[] = [];
  let check: Entry | null = null;

  function addCarbs(entry: Entry, grams: number): void {
    const { atMs } = entry;
    const start = startingValue(atMs, readings, check);
    const treatsLow = start !== null && isLow(start.mgdl) && atMs - start.atMs <= BEFORE_MEAL_MS;
    let meal = meals.at(-1);
    if (!meal?.carbsGrams || atMs - meal.atMs > ONE_MEAL_MS || meal.treatsLow !== treatsLow) {
      if (meal) meal.untilMs = atMs;
      if (meal?.carbsGrams && atMs - meal.atMs <= AFTER_MEAL_MS) meal.nextMs = atMs;
      meals.push((meal = { ...newMeal(entry, start), treatsLow }));
    }
    meal.carbsGrams = (meal.carbsGrams ?? 0) + grams;
    addTo(meal, entry);
    check = null;
  }

  function addOutcome(entry: Entry): void {
    const last = meals.at(-1);
    if (last && isOutcomeOf(last, entry, check)) return addTo(last, entry);
    const before = check && entry.atMs - check.atMs <= AFTER_MEAL_MS ? check : null;
    const meal = newMeal(entry, before && readingOf(before));
    if (before) addTo(meal, before);
    addTo(meal, entry);
    if (last) last.untilMs = before?.atMs ?? entry.atMs - 1;
    meals.push(meal);
    check = null;
  }

  for (const entry of entries) {
    if (entry.carbsGrams) addCarbs(entry, entry.carbsGrams);
    else if (isCheckBefore(entry)) check = entry;
    else if (entry.glucoseMgdl !== null && entry.context === 'afterMeal') addOutcome(entry);
  }
  return meals;
}
