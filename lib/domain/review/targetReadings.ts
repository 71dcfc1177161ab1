import { MEALTIMES, type Mealtime, mealtimeOf } from '../dayParts';
import { includesMoment } from '../charts/period';
import { joinWords } from '../diary/words';
import { type Context, CONTEXTS, type Entry } from '../entry';
import type { Wording } from '../format';
import { placeAgainst } from '../targets';
import type { PeriodRecords } from './records';

/** A row of Your targets: a context, and perhaps one of its meals. */
export interface TargetRow {
  context: Context;
  mealtime: Mealtime | null;
}

export type ReadingEntry = Entry & { glucoseMgdl: number };

/** Route parameters that name no context open the fasting readings. */
export function targetRowParam(params: Record<string, unknown>): TargetRow {
  const context = CONTEXTS.find((name) => name === params.context) ?? 'fasting';
  const hasMeals = context === 'beforeMeal' || context === 'afterMeal';
  return { context, mealtime: MEALTIMES.find((name) => hasMeals && name === params.meal) ?? null };
}

/** Newest first. */
export function readingsOfRow({ span, entriesAround }: PeriodRecords, row: TargetRow): ReadingEntry[] {
  return entriesAround
    .filter((entry): entry is ReadingEntry => entry.glucoseMgdl !== null && entry.context === row.context)
    .filter((entry) => includesMoment(span, entry) && (!row.mealtime || mealtimeOf(entry) === row.mealtime))
    .reverse();
}

/** "6 over · 1 within". Empty where the context has no target. */
export function missesText({ t, format }: Wording, readings: ReadingEntry[], context: Context): string {
  const target = format.targets[context];
  if (!target) return '';
  const places = readings.map(({ glucoseMgdl }) => placeAgainst(target, glucoseMgdl, format.glucoseUnit));
  return joinWords(
    (['over', 'under', 'within'] as const).map((place) => {
      const count = places.filter((other) => other === place).length;
      return count > 0 && t(`review.readings.${place}`, { shown: format.count(count) });
    }),
  );
}
