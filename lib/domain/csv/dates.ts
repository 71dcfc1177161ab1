import { type Day, DAY_MS } from '../time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a date names under each order, or null where it names none. */
export interface DateReadings extends Record<DateOrder, Day | null> {
  isDotted: boolean;
}

/** How each month's name begins in the languages of western Europe, and in Polish, Turkish and Russian. */
const MONTHS = [
  'jan|ene|gen|sty|oca|янв',
  'f[eé][bv]|lut|şub|фев',
  'm[aä]r(?!r)|mr[tz]|maa|мар',
  'a[pvb]r|kwi|nis|апр',
  'ma[yijg]|mei|ма[йя]',
  'jui?n|giu|cze|haz|июн',
  'jui?l|lug|lip|tem|июл',
  'aug|ao[uû]|ago|sie|ağu|авг',
  'se[pt]|wrz|eyl|сен',
  'o[cktu]t|paź|eki|окт',
  'nov|marr|lis|kas|ноя',
  'd[eéi][czs]|gru|ara|дек',
].map((stems) => new RegExp(`^(?:${stems})`));
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|пн|пон|вт|ср|че?т|пя?т|сб|суб|вс|вос)\p{L}*\.?,? /u;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/;
// With dashes and a short year, 24-01-06 could begin with its year.
const YEAR_LAST = /^(\d\d?)(?:[/.](\d\d?)[/.](\d\d)|[-/. ](\d\d?)[-/. ](\d{4}))$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(\p{L}{3,})[-/., ]*(\d\d|\d{4})$/u;
const NAME_THEN_DAY = /^(\p{L}{3,})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d\d|\d{4})$/u;

const monthNamed = (name: string): number => MONTHS.findIndex((month) => month.test(name)) + 1;

function realDay(yearText: string, month: number, day: number): Day | null {
  const written = Number(yearText);
  const year = yearText.length > 2 ? written : written + (written < 70 ? 2000 : 1900);
  const start = Date.UTC(year, month - 1, day);
  const isReal = year >= 1900 && month >= 1 && month <= 12 && day >= 1 && start < Date.UTC(year, month, 1);
  return isReal ? start / DAY_MS : null;
}

function dayInPlainOrder(date: string): Day | null {
  let parts = YEAR_FIRST.exec(date);
  if (parts) return realDay(parts[1]!, Number(parts[2]), Number(parts[3]));
  // Croatian, which dots the day, has these two of the Polish names for other months.
  parts = /\.\s?li[ps]/.test(date) ? null : DAY_THEN_NAME.exec(date);
  if (parts) return realDay(parts[3]!, monthNamed(parts[2]!), Number(parts[1]));
  parts = NAME_THEN_DAY.exec(date);
  return parts && realDay(parts[3]!, monthNamed(parts[1]!), Number(parts[2]));
}

export function readDate(text: string): DateReadings {
  const date = text
    .toLowerCase()
    .replace(/^(\d{4})年(\d\d?)月(\d\d?)日$/, '$1-$2-$3')
    .replace(/\s+(?:de )?/g, ' ')
    .replace(WEEKDAY, '')
    .replace(/(\d\.) (?=\d)/g, '$1')
    .replace(/(\d)(?: ?г)?\.?$/, '$1');
  const isDotted = date.includes('.');
  const parts = YEAR_LAST.exec(date);
  if (!parts) {
    const day = dayInPlainOrder(date);
    return { dayFirst: day, monthFirst: day, isDotted };
  }
  const [first, second, year] = [Number(parts[1]), Number(parts[2] ?? parts[4]), parts[3] ?? parts[5]!];
  return { dayFirst: realDay(year, second, first), monthFirst: realDay(year, first, second), isDotted };
}
