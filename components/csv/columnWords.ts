import type { TFunction } from 'i18next';
import { type Column, TIMES } from '@/lib/domain/csv/columns';
import { type Check, CHECKS, having, type MarkedColumn, type Timing } from '@/lib/domain/csv/timings';
import type { Wording } from '@/lib/domain/format';
import { excerpt } from '@/lib/domain/review/logged';

const shortened = (text: string): string => excerpt(text.replace(/\s+/g, ' '), 40);

export const titleOf = (t: TFunction, { title, place }: Column): string =>
  title ? shortened(title) : t('csv.columns.unnamed', { number: place + 1 });

export const firstValues = (t: TFunction, { values }: Column): string =>
  [...new Set(values)].slice(0, 3).map(shortened).join(' · ') || t('csv.columns.empty');

const checkLabel = ({ t, format }: Wording, check: Check): string =>
  `${t(`csv.checks.${check}`)}, ${format.timeOfDay(CHECKS[check].hour * 60)}`;

export function timingLabel(wording: Wording, timing: Timing, column: Column, columns: Column[]): string {
  if (typeof timing === 'string') return checkLabel(wording, timing);
  const [place, minutes] = timing;
  const title = titleOf(wording.t, columns[place]!);
  if (place === column.place) return title;
  // Several columns may be titled just "Time".
  const isRepeated = columns.filter((other) => other.title === columns[place]!.title).length > 1;
  const name = isRepeated ? `${title} (${place + 1})` : title;
  return wording.t(minutes ? 'csv.columns.later' : 'csv.columns.from', { name, minutes });
}

/** Whether a column's time is anything but the table's only column of times. */
export const isAssumed = ({ timing }: MarkedColumn, columns: MarkedColumn[]): boolean =>
  timing !== null && `${timing}` !== `${having(columns, ...TIMES).map(({ place }) => place)},0`;

/** A line for each column whose time is assumed. */
export function describeTimings(wording: Wording, columns: MarkedColumn[]): string[] {
  const assumed = columns.filter((column) => isAssumed(column, columns));
  const usesTags = assumed.some(({ timing }) => columns[timing![0] as number]?.meaning === 'context');
  return [
    ...assumed.map((one) => `${titleOf(wording.t, one)}: ${timingLabel(wording, one.timing!, one, columns)}`),
    ...(usesTags ? (Object.keys(CHECKS) as Check[]).map((check) => checkLabel(wording, check)) : []),
  ];
}
