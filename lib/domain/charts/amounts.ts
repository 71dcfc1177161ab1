import { mean, sum } from 'd3-array';
import type { Wording } from '../format';
import type { DayTotals } from '../totals';
import { isWholeDay } from './period';
import { tenth } from './plot';
import type { Review } from './review';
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

export function amountText({ format }: Wording, amount: Amount, value: number): string {
  return amount === 'carbs' ? format.carbsWithUnit(value) : format.dose(value);
}

/** An average day among these. Each amount counts only the days on which it was logged: any other is a gap. */
export function averageTotals(totals: DayTotals[]): DayTotals {
  const average = (amount: Amount, round: (value: number) => number): number | null => {
    const value = mean(totals, (day) => amountIn(day, amount));
    return value === undefined ? null : round(value);
  };
  return {
    day: totals[0]!.day,
    carbsGrams: average('carbs', Math.round),
    rapidUnits: average('rapid', tenth),
    basalUnits: average('basal', tenth),
  };
}

/** A table's cell for one day. */
export function amountCell(wording: Wording, day: DayTotals | undefined, amount: Amount): string {
  const value = day ? amountIn(day, amount) : null;
  return value === null ? BLANK : amountText(wording, amount, value);
}

export function loggedAmounts(totals: DayTotals[]): Amount[] {
  return AMOUNTS.filter((amount) => totals.some((day) => amountIn(day, amount) !== null));
}

/** "Rapid 16 units a day, over 5 days", of the whole days on which it was logged. With none, today's total so far. */
export function dailyAverageText(
  wording: Wording,
  { span, totals }: Pick<Review, 'span' | 'totals'>,
  amount: Amount,
  name = amountName(wording, amount),
): string {
  const whole = totals.filter((day) => amountIn(day, amount) !== null && isWholeDay(span, day.day));
  // After a flight west, today's entries can lie on two dates.
  const value =
    whole.length > 0 ? amountIn(averageTotals(whole), amount)! : sum(totals, (day) => amountIn(day, amount));
  const words = { name, amount: amountText(wording, amount, value), count: whole.length };
  return wording.t(whole.length > 0 ? 'charts.daily.average' : 'charts.daily.onlyToday', words);
}

/** "Carbs 115 g". */
export function totalText(
  wording: Wording,
  totals: DayTotals[],
  amount: Amount,
  name = amountName(wording, amount),
): string {
  const total = sum(totals, (day) => amountIn(day, amount));
  return `${name} ${amountText(wording, amount, total)}`;
}
