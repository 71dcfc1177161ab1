import { mean, sum } from 'd3-array';
import type { DayTotals } from '../totals';
import { tenth } from './plot';
import type { Wording } from './wording';

/** What is logged beside glucose, in the order it is shown. */
export const AMOUNTS = ['carbs', 'rapid', 'basal'] as const;
export type Amount = (typeof AMOUNTS)[number];

const FIELDS = { carbs: 'carbsGrams', rapid: 'rapidUnits', basal: 'basalUnits' } as const;

export function amountIn(totals: DayTotals, amount: Amount): number | null {
  return totals[FIELDS[amount]];
}

export function amountName({ t }: Wording, amount: Amount): string {
  return t(amount === 'carbs' ? 'common.carbs' : `common.kind.${amount}`);
}

export function amountText({ format }: Wording, amount: Amount, value: number): string {
  return amount === 'carbs' ? format.carbsWithUnit(value) : format.dose(value);
}

/** Over the days on which that amount was logged, since any other day is a gap. Null if there are none. */
export function dailyAverage(totals: DayTotals[], amount: Amount): number | null {
  const average = mean(totals, (day) => amountIn(day, amount));
  return average === undefined ? null : tenth(average);
}

/** Null if none was logged. */
export function amountTotal(totals: DayTotals[], amount: Amount): number | null {
  const values = totals.flatMap((day) => amountIn(day, amount) ?? []);
  return values.length > 0 ? sum(values) : null;
}
