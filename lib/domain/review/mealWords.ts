import { joinWords } from '../diary/words';
import type { Wording } from '../format';
import { startOfMinute } from '../time';
import { excerpt } from './logged';
import { cameWithLow, mealExtremes, type MealOutcome, pairOf } from './meals';

export interface MealWords {
  /** "Pancakes · 108 g". */
  title: string;
  /** "at the meal 101" and "highest 378", or a meter's before and after. */
  figures: { label: string; mgdl: number }[];
  /** What else shaped the readings. */
  remarks: string;
}

export function mealCount({ t, format }: Wording, count: number): string {
  return t('review.meals.count', { count, shown: format.count(count) });
}

/** Never a dose: beside a meal's outcome it would read as advice. */
export function mealWords({ t, format }: Wording, outcome: MealOutcome): MealWords {
  const { meal, isSensor, hasReadings, checkpoints } = outcome;
  const since = (atMs: number): string => format.duration(startOfMinute(atMs) - startOfMinute(meal.atMs));
  const figure = (label: string, mgdl?: number | null): MealWords['figures'] =>
    mgdl ? [{ label, mgdl }] : [];

  function figures(): MealWords['figures'] {
    if (isSensor) {
      const highest = mealExtremes(outcome.series, meal.atMs)?.highest;
      return [
        ...figure(t('review.meals.start'), checkpoints[0]),
        ...figure(t('review.meals.highest'), highest),
      ];
    }
    const { before, after } = pairOf(outcome);
    return [
      ...figure(t('review.meals.before'), before?.mgdl),
      ...(after ? figure(t('review.meals.after', { duration: since(after.atMs) }), after.mgdl) : []),
    ];
  }

  const names = meal.notes.map((note) => excerpt(note)).join(', ');
  return {
    title: joinWords([
      names || t('review.meals.meal'),
      meal.carbsGrams !== null && format.carbsWithUnit(meal.carbsGrams),
    ]),
    figures: figures(),
    remarks: joinWords([
      !hasReadings && t('review.meals.noReadings'),
      cameWithLow(outcome) && t('review.meals.withLow'),
      meal.nextMs !== null && t('review.meals.followed', { duration: since(meal.nextMs) }),
    ]),
  };
}
