import type { TFunction } from 'i18next';
import type { Column } from '@/lib/domain/csv/meanings';
import { type Check, CHECKS, having, type MarkedColumn, TIMES, type Timing } from '@/lib/domain/csv/timings';
import { type Formatter, isolate } from '@/lib/domain/format';

const LONGEST_TEXT = 40;

export const shortened = (text: string): string =>
  isolate(text.length > LONGEST_TEXT ? `${text.slice(0, LONGEST_TEXT)}…` : text).replace(/\s+/g, ' ');

export const titleOf = (t: TFunction, { title, place }: Column): string =>
  shortened(title) || t('csv.columns.unnamed', { number: place + 1 });

const checkLabel = (t: TFunction, format: Formatter, check: Check): string =>
  `${t(`csv.checks.${check}`)}, ${format.timeOfDay(CHECKS[check].hour * 60)}`;

export function timingLabel(
  t: TFunction,
  format: Formatter,
  timing: Timing,
  column: Column,
  columns: MarkedColumn[],
): string {
  if (typeof timing === 'string') return checkLabel(t, format, timing);
  const [place, minutes] = timing;
  const source = columns[place]!;
  if (place === column.place) return titleOf(t, source);
  // Several columns may be titled just "Time".
  const isRepeated = columns.some((other) => other !== source && other.title === source.title);
  const name = isRepeated ? `${titleOf(t, source)} (${place + 1})` : titleOf(t, source);
  return t(minutes ? 'csv.columns.later' : 'csv.columns.from', { name, minutes });
}

/** Whether a column's time is anything but the table's only column of times. */
export const isAssumed = ({ timing }: MarkedColumn, columns: MarkedColumn[]): boolean =>
  timing !== null && `${timing}` !== `${having(columns, ...TIMES).map(({ place }) => place)},0`;

/** A line for each column whose time is assumed. */
export function describeTimings(t: TFunction, format: Formatter, columns: MarkedColumn[]): string[] {
  const assumed = columns.filter((column) => isAssumed(column, columns));
  const usesTags = assumed.some(({ timing }) => columns[timing![0] as number]?.meaning === 'context');
  return [
    ...assumed.map(
      (column) => `${titleOf(t, column)}: ${timingLabel(t, format, column.timing!, column, columns)}`,
    ),
    ...(usesTags ? (Object.keys(CHECKS) as Check[]).map((check) => checkLabel(t, format, check)) : []),
  ];
}
