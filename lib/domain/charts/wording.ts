import type { Formatter, Wording } from '../format';
import type { DaySpan } from '../time';

/** "24 Dec – 6 Jan 2027", or one day with its weekday. */
export function daysName(format: Formatter, { firstDay, lastDay }: DaySpan): string {
  if (firstDay === lastDay) return format.date(lastDay, 'full');
  return `${format.date(firstDay, 'dayMonth')} – ${format.date(lastDay, 'dayMonthYear')}`;
}

export function readingCount({ t, format }: Wording, count: number): string {
  return t('charts.readings', { count, shown: format.count(count) });
}

export function glucoseSpan(format: Formatter, fromMgdl: number, toMgdl: number): string {
  const [from, to] = [format.glucose(fromMgdl), format.glucose(toMgdl)];
  return from === to ? from : `${from}–${to}`;
}

/** Stands where there is no value. */
export const BLANK = '—';

/** A table's row as one line: its first cell, then each other cell that has a value, after its column's name. */
export function rowText(columns: string[], cells: string[]): string {
  return cells
    .flatMap((cell, index) => (cell === BLANK ? [] : index === 0 ? cell : `${columns[index]} ${cell}`))
    .join(' · ');
}
