import { type Clock, DAY_MS, type Moment, MINUTE_MS } from './time';

// Hermes's Date keeps the old zone after a flight and its Intl has no offset names,
// so the offset is read from the wall time that Intl prints.
const wallFormats = new Map<string, Intl.DateTimeFormat>();

function wallFormat(timeZone: string): Intl.DateTimeFormat {
  let format = wallFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    wallFormats.set(timeZone, format);
  }
  return format;
}

/** Android can name its zone by an offset, as in GMT+03:00, which Intl refuses. */
const FIXED_OFFSET = /^(?:GMT|UTC)?([+-])(\d{1,2}):?(\d\d)?$/;

function printedOffset(timeZone: string, atMs: number): number {
  const [, sign, hours, minutes = 0] = FIXED_OFFSET.exec(timeZone) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) || 0;

  const fields = wallFormat(timeZone).format(atMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(atMs / MINUTE_MS);
}

const offsetsAtMidnight = new Map<string, number>();

function offsetAtUtcMidnight(timeZone: string, utcDay: number): number {
  const key = `${utcDay} ${timeZone}`;
  let offset = offsetsAtMidnight.get(key);
  if (offset === undefined) {
    offset = printedOffset(timeZone, utcDay * DAY_MS);
    offsetsAtMidnight.set(key, offset);
  }
  return offset;
}

/** Cheap enough to call per row: Intl is asked once a day, and more only on the day of a clock change. */
export function momentIn(timeZone: string, atMs: number): Moment {
  const utcDay = Math.floor(atMs / DAY_MS);
  const offsetMin = offsetAtUtcMidnight(timeZone, utcDay);
  const isSteady = offsetMin === offsetAtUtcMidnight(timeZone, utcDay + 1);
  return { atMs, offsetMin: isSteady ? offsetMin : printedOffset(timeZone, atMs) };
}

/** If a clock change repeats this local time, gives the first. If it skips the time, gives one later by the gap. */
export function momentOfWallTime(timeZone: string, wallMs: number): Moment {
  const assuming = (nearMs: number): Moment =>
    momentIn(timeZone, wallMs - momentIn(timeZone, nearMs).offsetMin * MINUTE_MS);
  const fits = ({ atMs, offsetMin }: Moment): boolean => atMs + offsetMin * MINUTE_MS === wallMs;
  const earlier = assuming(wallMs - DAY_MS);
  if (fits(earlier)) return earlier;
  const later = assuming(wallMs + DAY_MS);
  return fits(later) ? later : earlier;
}

export function momentNow(clock: Clock): Moment {
  return momentIn(clock.timeZone(), clock.nowMs());
}
