import { DAY_PART_HOURS, type DayPart } from '../dayParts';
import type { Formatter, Wording } from '../format';
import { type DaySpan, isoDate } from '../time';
import type { PeriodSpan } from './period';
import type { PartFigures, Review } from './review';

/** "3 Jan – 6 Jan 2027", with both years if they differ, or one day with its weekday. */
export function daysName(format: Formatter, { firstDay, lastDay }: DaySpan): string {
  if (firstDay === lastDay) return format.date(lastDay, 'full');
  const isOneYear = isoDate(firstDay).slice(0, 4) === isoDate(lastDay).slice(0, 4);
  const first = format.date(firstDay, isOneYear ? 'dayMonth' : 'dayMonthYear');
  return `${first} – ${format.date(lastDay, 'dayMonthYear')}`;
}

/** "Last 24 hours", or the dates and any filter: "3 Jan – 30 Jan 2027, weekends". */
export function periodName({ t, format }: Wording, span: PeriodSpan): string {
  if ('fromMs' in span) return t('charts.period.last24');
  const dates = daysName(format, span);
  return span.days && span.days !== 'all' ? t(`charts.period.only.${span.days}`, { dates }) : dates;
}

/** "Typical day", or "Typical day · Sensor" where the period is split. */
export function titleWithSource({ t }: Wording, title: string, { source, other }: Review): string {
  return other ? `${title} · ${t(`charts.sources.${source}`)}` : title;
}

export function partName({ t }: Wording, part: DayPart): string {
  return t(`charts.part.${part}`);
}

/** "06–11", or "6–11 AM". */
export function partHours({ format }: Wording, part: DayPart): string {
  const [from = '', to = ''] = DAY_PART_HOURS[part].map((hour) =>
    format.uses24Hours ? String(hour).padStart(2, '0') : format.timeOfDay(hour * 60).replace(':00', ''),
  );
  return `${!format.uses24Hours && from.slice(-2) === to.slice(-2) ? from.slice(0, -3) : from}–${to}`;
}

export function readingCount({ t, format }: Wording, count: number): string {
  return t('charts.readings', { count, shown: format.count(count) });
}

export function glucoseSpan(format: Formatter, fromMgdl: number, toMgdl: number): string {
  const [from, to] = [format.glucose(fromMgdl), format.glucose(toMgdl)];
  return from === to ? from : `${from}–${to}`;
}

/** Shown where there is no value. */
export const BLANK = '—';

/** A part of the day with no readings has no count: 0 would say that it was free of lows. */
export function partLows(format: Formatter, { statistics, lowCount }: PartFigures): string {
  return statistics || lowCount > 0 ? format.count(lowCount) : BLANK;
}

/** A table's row as one line: its first cell, then each other cell that has a value, after its column's name. */
export function rowText(columns: string[], cells: string[]): string {
  return cells
    .flatMap((cell, index) => (cell === BLANK ? [] : index === 0 ? cell : `${columns[index]} ${cell}`))
    .join(' · ');
}
