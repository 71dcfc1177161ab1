import { foldText } from '../folding';
import { type Day, DAY_MS } from '../time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a date names under each order, or null where it names none. */
export interface DateReadings extends Record<DateOrder, Day | null> {
  isDotted: boolean;
}

/** How each month's name begins, without accents: in Latin letters, then Cyrillic, Greek and Hebrew. */
const MONTHS = [
  'jaa?n|ian|ene|gen|sty|oca|янв|јан|січ|ιαν|בינו',
  'fe[bv]|veeb|lut|sub|фе[вб]|лют|φεβ|בפבר',
  'mar(?!r)|mr[tz]|ma[ac]|мар|бер|μαρ|במרץ',
  'a[pvb]r|kwi|nis|апр|кві|απρ|באפר',
  'ma[yijg]|mei|ма[ияј]|тра|μαι|במאי',
  '[ji]u[iu]?n|giu|cze|haz|июн|јун|чер|ιουν|ביוני',
  '[ji]u[iu]?l|lug|lip|tem|июл|јул|лип|ιουλ|ביולי',
  'a[uv]g|aou|ag(?:[ou]|$)|ogo|sie|авг|сер|αυγ|באוג',
  'sz?e[pt]|wrz|eyl|се[нп]|вер|σεπ|בספט',
  'o[cktu]t|paz|eki|окт|жов|οκτ|באוק',
  'nov|marr|lis|kas|но[яев]|лис|νοε|בנוב',
  'd[ei][czs]|dets|gru|ara|де[кц]|гру|δεκ|בדצמ',
].map((stems) => new RegExp(`^(?:${stems})`));
/** A Croatian date is told by its final dot. Polish uses two of its month names for other months. */
const CROATIAN = /^(\d\d?)\. (\p{L}{3})\p{L}* (\d{4})\.$/u;
const CROATIAN_MONTHS = 'sij vel ozu tra svi lip srp kol ruj lis stu pro'.split(' ');
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|пн|пон|вт|ср|че?т|пя?т|сб|суб|вс|вос)\p{L}*\.?,? /u;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/;
// With dashes and a short year, 24-01-06 could begin with its year.
const YEAR_LAST = /^(\d\d?)(?:[/.](\d\d?)[/.](\d\d)|[-/. ](\d\d?)[-/. ](\d{4}))$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(\p{L}{2,})[-/., ׳]*(\d\d|\d{4})$/u;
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
  // "lip" and "lis" are different months in Croatian and Polish, so they are not guessed.
  parts = /\.\s?li[ps]/.test(date) ? null : DAY_THEN_NAME.exec(date);
  if (parts) return realDay(parts[3]!, monthNamed(parts[2]!), Number(parts[1]));
  parts = NAME_THEN_DAY.exec(date);
  return parts && realDay(parts[3]!, monthNamed(parts[1]!), Number(parts[2]));
}

export function readDate(text: string): DateReadings {
  const date = foldText(text)
    .replace(/[\u200e\u200f]/g, '')
    .replace(/^(\d{4})年(\d\d?)月(\d\d?)日$/, '$1-$2-$3')
    .replace(/\s+(?:de |d')?/g, ' ')
    .replace(WEEKDAY, '')
    .replace(CROATIAN, (whole, day, name, year) =>
      CROATIAN_MONTHS.includes(name) ? `${year}-${CROATIAN_MONTHS.indexOf(name) + 1}-${day}` : whole,
    )
    // Hungarian and Latvian begin with the year, and Vietnamese numbers its months.
    .replace(/^(\d{4})\. (?:gada )?(.*\p{L}.*?)\.?$/u, '$2 $1')
    .replace(/^(\d\d?) thg (\d\d?), (\d{4})$/, '$3-$2-$1')
    .replace(/(\d\.) (?=\d)/g, '$1')
    .replace(/(\d)(?: ?[гр])?\.?$/, '$1');
  const isDotted = date.includes('.');
  const parts = YEAR_LAST.exec(date);
  if (!parts) {
    const day = dayInPlainOrder(date);
    return { dayFirst: day, monthFirst: day, isDotted };
  }
  const [first, second, year] = [Number(parts[1]), Number(parts[2] ?? parts[4]), parts[3] ?? parts[5]!];
  return { dayFirst: realDay(year, second, first), monthFirst: realDay(year, first, second), isDotted };
}
