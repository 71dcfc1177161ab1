import { mean, sum } from 'd3-array';
import type { Wording } from '../format';
import type { DayTotals } from '../totals';
import { tenth } from './plot';
import { BLANK } from './wording';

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

function amountText({ format }: Wording, amount: Amount, value: number): string {
  return amount === 'carbs' ? format.carbsWithUnit(value) : format.dose(value);
}

/** Over the days on which that amount was logged, since any other day is a gap. Null if there are none. */
function dailyAverage(totals: DayTotals[], amount: Amount): number | null {
  const average = mean(totals, (day) => amountIn(day, amount));
  if (average === undefined) return null;
  return amount === 'carbs' ? Math.round(average) : tenth(average);
}

/** A table's cell for one day. */
export function amountCell(wording: Wording, day: DayTotals | undefined, amount: Amount): string {
  const value = day ? amountIn(day, amount) : null;
  return value === null ? BLANK : amountText(wording, amount, value);
}

export function loggedAmounts(totals: DayTotals[]): Amount[] {
  return AMOUNTS.filter((amount) => totals.some((day) => amountIn(day, amount) !== null));
}

/** "Rapid 16 units a day". */
export function averageText(wording: Wording, totals: DayTotals[], amount: Amount): string {
  return wording.t('charts.daily.average', {
    name: amountName(wording, amount),
    amount: amountText(wording, amount, dailyAverage(totals, amount)!),
  });
}

/** "Carbs 115 g". */
export function totalText(wording: Wording, totals: DayTotals[], amount: Amount): string {
  const total = sum(totals, (day) => amountIn(day, amount));
  return `${amountName(wording, amount)} ${amountText(wording, amount, total)}`;
}
