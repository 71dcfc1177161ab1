import type { ReadingSource } from '../charts/sensor';
import { joinWords } from '../diary/words';
import type { Context } from '../entry';
import type { Wording } from '../format';
import { isLow } from '../glucose';
import { startOfMinute } from '../time';
import { excerpt } from './logged';
import { type MealOutcome, type MealsSummary, SENSOR_HOURS } from './mealOutcomes';

export interface MealFigure {
  label: string;
  mgdl: number;
  context?: Context | null;
}

export interface MealWords {
  /** "Pancakes · 108 g". */
  title: string;
  /** "at the meal 101" and "highest 378", or a meter's before and after. */
  figures: MealFigure[];
  /** What else affected the readings. */
  remarks: string;
}

export function mealCount({ t, format }: Wording, count: number): string {
  return t('review.meals.count', { count, shown: format.count(count) });
}

/** The name of each median: "Before" and "After" for a meter, and "At the meal", "+1 h" and so on for a sensor. */
export function medianNames({ t }: Wording, source: ReadingSource): string[] {
  if (source === 'meter') return [t('review.meals.medianBefore'), t('review.meals.medianAfter')];
  return [t('review.meals.atMeal'), ...SENSOR_HOURS.map((hours) => t('review.meals.hoursAfter', { hours }))];
}

/** Says which meals the chart and the medians leave out, a line for each reason. */
export function summaryRemarks(wording: Wording, summary: MealsSummary): string[] {
  const { t } = wording;
  const { medians, withoutReadings, treatments, hasBothSources } = summary;
  return [
    medians.some(({ mgdl }) => mgdl === null) && t('review.meals.medianNeeds'),
    withoutReadings > 0 && t('review.meals.notDrawn', { meals: mealCount(wording, withoutReadings) }),
    treatments > 0 && t('review.meals.treatments', { meals: mealCount(wording, treatments) }),
    hasBothSources && t('review.meals.bothSources'),
  ].filter((remark) => remark !== false);
}

/** Doses are left out: beside a meal's outcome, one would read as advice. */
export function mealWords({ t, format }: Wording, outcome: MealOutcome): MealWords {
  const { meal, series, source, extremes, before, after } = outcome;
  const since = (atMs: number): string => format.duration(startOfMinute(atMs) - startOfMinute(meal.atMs));
  const figures: MealFigure[] = [];
  if (before) {
    const { mgdl, context } = before;
    figures.push({
      label: t(source === 'sensor' ? 'review.meals.start' : 'review.meals.before'),
      mgdl,
      context,
    });
  }
  if (after) {
    const { atMs, mgdl, context } = after;
    const label =
      meal.carbsGrams === null
        ? t('review.logbook.after')
        : t('review.meals.after', { duration: since(atMs) });
    figures.push({ label, mgdl, context });
  }
  if (extremes) {
    const { highest, lowest } = extremes;
    const shown = figures.map(({ mgdl }) => mgdl);
    if (source === 'sensor' || !shown.includes(highest))
      figures.push({
        label: t('review.meals.highest'),
        mgdl: highest,
        context: series.context[series.mgdl.lastIndexOf(highest)],
      });
    if (isLow(lowest) && !shown.includes(lowest))
      figures.push({ label: t('review.meals.lowest'), mgdl: lowest });
  }

  const names = meal.notes.map((note) => excerpt(note)).join(', ');
  return {
    title: joinWords([
      names || t('review.meals.meal'),
      meal.carbsGrams !== null && format.carbsWithUnit(meal.carbsGrams),
    ]),
    figures,
    remarks: joinWords([
      !extremes && t('review.meals.noReadings'),
      meal.treatsLow && t('review.meals.withLow'),
      meal.nextMs !== null && t('review.meals.followed', { duration: since(meal.nextMs) }),
    ]),
  };
}
