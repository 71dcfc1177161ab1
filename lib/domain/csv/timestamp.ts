import { type Day, DAY_MS, MINUTE_MS, type Moment } from '../time';
import { momentOfWallTime } from '../zone';
import { type DateReadings, readDate } from './dates';

const LONGEST_TEXT = 64;
const LARGEST_OFFSET_MIN = 18 * 60;

const DATE = /^(.*?[\dг.])(?:t|,?\s+(?:(?:at|в)\s+)?)/;
const TIME = /(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d{1,9}))?)?(?:\s?([ap])\.?m\.?)?/;
const ZONE = /\s?(z|utc|gmt)?(?:([-+−])(\d\d?)(?::?([0-5]\d))?)?$/;
const TIMESTAMP = new RegExp(DATE.source + TIME.source + ZONE.source, 'i');

export interface WrittenTime extends DateReadings {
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
    dayFirst: lastDate.readings.dayFirst,
    monthFirst: lastDate.readings.monthFirst,
    msOfDay: (hour * 60 + Number(minutes)) * MINUTE_MS + Number(seconds) * 1000 + milliseconds,
    offsetMin: sign === '+' ? offset : sign || utc ? 0 - offset : null,
  };
}

/** A time with no offset is in the given zone. */
export function momentOn(day: Day, { msOfDay, offsetMin }: WrittenTime, timeZone: string): Moment {
  const wallMs = day * DAY_MS + msOfDay;
  if (offsetMin === null) return momentOfWallTime(timeZone, wallMs);
  return { atMs: wallMs - offsetMin * MINUTE_MS, offsetMin };
}
