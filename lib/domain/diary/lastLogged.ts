import { doseWithParts, type WholeDose } from '../doses';
import { isolate, type Wording } from '../format';
import { dayOf, HOUR_MS, type Moment } from '../time';
import { loggedWhen } from './words';

/** For a dose this recent, its age is easier to read than its time. */
const SHOWS_AGE_MS = 12 * HOUR_MS;

/** A note reminder's text, and when a note last had it as a line. */
export interface LastLine {
  text: string;
  /** Null if it was not found in the last `searchedDays`. */
  loggedAt: Moment | null;
  searchedDays: number;
}

export interface LastLoggedRow {
  /** "Fiasp 4 units", or "Metformin 500". */
  what: string;
  /** "57 min ago", or "Yesterday, 22:00". */
  when: string;
}

export function lastLoggedRows(
  doses: WholeDose[],
  lines: LastLine[],
  now: Moment,
  timeZone: string,
  { t, format }: Wording,
): LastLoggedRow[] {
  const whenOf = (moment: Moment): string => loggedWhen(format, moment, dayOf(now), timeZone);
  return [
    ...doses.map((dose) => ({
      what: `${isolate(dose.name)} ${doseWithParts(dose.parts, format)}`,
      when: now.atMs - dose.atMs < SHOWS_AGE_MS ? format.age(dose.atMs, now.atMs) : whenOf(dose),
    })),
    ...lines.map(({ text, loggedAt, searchedDays }) => ({
      what: isolate(text),
      when: loggedAt ? whenOf(loggedAt) : t('diary.notLogged', { days: searchedDays }),
    })),
  ];
}
