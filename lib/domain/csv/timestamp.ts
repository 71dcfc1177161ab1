import { memoize } from '../memoize';
import { type Day, DAY_MS, MINUTE_MS, type Moment } from '../time';
import { momentIn, momentOfWallTime } from '../zone';
import { type DateReadings, readDate } from './dates';

const LONGEST_TEXT = 64;
const LARGEST_OFFSET_MIN = 18 * 60;

// A date ends in a digit or a mark, except in two Latvian months.
const DATE = /^(.*?(?:[\dг日.]|marts|maijs))(?:t|,?\s+(?:(?:at|в)\s+)?)/;
const TIME = /(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,9}))?)?(?:\s?([ap])\.?\s?m\.?)?/;
const ZONE = /\s?(z|utc|gmt)?(?:([-+−])(\d\d?)(?::?([0-5]\d))?)?$/;
const TIMESTAMP = new RegExp(DATE.source + TIME.source + ZONE.source, 'i');

/** AM and PM in other languages, before or after the time, less dots and spaces. */
const HALVES = Object.entries({
  am: /(?:오전|上午|凌晨|早上|午前)$|^(?:am|πμ|öö|de|dop|ap|fm|vorm|pg|дп|ص)$/i,
  pm: /(?:오후|下午|晚上|午後)$|^(?:pm|μμ|ös|du|odp|pop|ip|em|nachm|ptg|пп|م)$/i,
});

export interface WrittenTime {
  /** The same object for neighbouring rows of one date. */
  date: DateReadings;
  msOfDay: number;
  /** Null where the text names no zone. */
  offsetMin: number | null;
}

// Neighbouring rows share their date, and reading it is most of the work.
let lastDate = { text: '', readings: readDate('') };

/** Null unless the text holds a real time of day. Its date may still be no real day. */
export function readTimestamp(text: string): WrittenTime | null {
  const parts = text.length <= LONGEST_TEXT ? TIMESTAMP.exec(text) : null;
  if (!parts) return null;
  const { 1: date = '', 2: hours, 3: minutes, 4: seconds = 0, 5: fraction, 6: half } = parts;
  const { 7: utc, 8: sign, 9: offsetHours, 10: offsetMinutes = 0 } = parts;

  const written = Number(hours);
  const offset = sign ? Number(offsetHours) * 60 + Number(offsetMinutes) : 0;
  if (written > (half ? 12 : 23) || offset > LARGEST_OFFSET_MIN) return null;
  const hour = half ? (written % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : written;
  const milliseconds = fraction ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0;

  if (date !== lastDate.text) lastDate = { text: date, readings: readDate(date) };
  return {
    date: lastDate.readings,
    msOfDay: (hour * 60 + Number(minutes)) * MINUTE_MS + Number(seconds) * 1000 + milliseconds,
    offsetMin: sign === '+' ? offset : sign || utc ? 0 - offset : null,
  };
}

/** Respells a cell's time of day for `readTimestamp`, and drops any date in front of it. */
export function clockText(cell: string): string {
  const text = cell
    .trim()
    .replace(/^(\d\d?)\sh\s(\d\d)(?:\smin\s(\d\d)\ss)?$/, (_, h, m, s = '00') => `${h}:${m}:${s}`);
  // "8:00-9:00" is a span of time, not a time with its offset.
  if (/^\d\d?:\d\d ?-\d\d?(?::\d\d)?$/.test(text)) return '';
  const word = text.replace(/\P{L}/gu, '');
  const [half] = (word && HALVES.find(([, words]) => words.test(word))) || [];
  const time = half ? text.replace(/\p{L}[\p{L}.\s]*/gu, '').trim() : text;
  const withHalf = (clock: string): string => (half ? clock.replace(/^[\d:.,]+/, `$&${half}`) : clock);
  const colon = time.search(/\d\d?:/);
  if (colon >= 0) return withHalf(time.slice(colon));
  if (half && /^\d\d?$/.test(time)) return `${time}:00${half}`;
  // A lone 0 starts a spreadsheet's fraction of a day.
  return withHalf(
    time.replace(/^(\d\d|[1-9])[.h-]?(\d\d)(?:[.-](\d\d))?(?!\d)/, (_, h, m, s = '00') => `${h}:${m}:${s}`),
  );
}

/** Null unless the cell holds a time of day. The result's date is a placeholder. */
export const readClock = (cell: string): WrittenTime | null => readTimestamp(`2000-01-01 ${clockText(cell)}`);

/** A cell's date, without any time of day after it. */
export function dateText(cell: string): string {
  const text = cell.trim();
  return (text.includes(':') && text.length <= LONGEST_TEXT && TIMESTAMP.exec(text)?.[1]) || text;
}

export function dayIn(cell: string): number | null {
  const { dayFirst, monthFirst } = readDate(dateText(cell));
  return dayFirst ?? monthFirst;
}

export const isDate = (cell: string): boolean => cell.length < 64 && dayIn(cell) !== null;
export const isClock = (cell: string): boolean => /^\s*\d\d?:/.test(cell) && readClock(cell) !== null;

/** A zone's offset on each day, or null around a clock change. */
const steadyOffsets = memoize((timeZone: string) =>
  memoize((day: Day) => {
    const { offsetMin } = momentIn(timeZone, (day - 1) * DAY_MS);
    return offsetMin === momentIn(timeZone, (day + 2) * DAY_MS).offsetMin ? offsetMin : null;
  }),
);

/** A time with no offset is in the given zone. It keeps its wall time, even one that a clock change skipped. */
export function momentOn(day: Day, time: WrittenTime, timeZone: string): Moment {
  const wallMs = day * DAY_MS + time.msOfDay;
  const offsetMin =
    time.offsetMin ??
    steadyOffsets(timeZone)(day) ??
    (wallMs - momentOfWallTime(timeZone, wallMs).atMs) / MINUTE_MS;
  return { atMs: wallMs - offsetMin * MINUTE_MS, offsetMin };
}
