import { type Day, DAY_MS } from '../time';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day that a date names under each order, or null where it names none. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTH_STEMS = [
  ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'],
  ['янв', 'фев', 'мар', 'апр', 'мая', 'июн', 'июл', 'авг', 'сен', 'окт', 'ноя', 'дек'],
];
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|пн|пон|вт|ср|че?т|пя?т|сб|суб|вс|вос)\p{L}*\.?,? /u;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/;
// With dashes and a short year, 24-01-06 could begin with its year.
const YEAR_LAST = /^(\d\d?)(?:[/.](\d\d?)[/.](\d\d)|[-/. ](\d\d?)[-/. ](\d{4}))$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(\p{L}{3,})[-/., ]*(\d\d|\d{4})(?: ?г\.?)?$/u;
const NAME_THEN_DAY = /^(\p{L}{3,})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d\d|\d{4})$/u;

function monthNamed(name: string): number {
  const stem = name.slice(0, 3).replace('май', 'мая');
  return Math.max(...MONTH_STEMS.map((stems) => stems.indexOf(stem))) + 1;
}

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
  parts = DAY_THEN_NAME.exec(date);
  if (parts) return realDay(parts[3]!, monthNamed(parts[2]!), Number(parts[1]));
  parts = NAME_THEN_DAY.exec(date);
  return parts && realDay(parts[3]!, monthNamed(parts[1]!), Number(parts[2]));
}

export function readDate(text: string): DateReadings {
  const date = text.toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY, '');
  const parts = YEAR_LAST.exec(date);
  if (!parts) {
    const day = dayInPlainOrder(date);
    return { dayFirst: day, monthFirst: day };
  }
  const [first, second, year] = [Number(parts[1]), Number(parts[2] ?? parts[4]), parts[3] ?? parts[5]!];
  return { dayFirst: realDay(year, second, first), monthFirst: realDay(year, first, second) };
}
