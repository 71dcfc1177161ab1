import { doseWithParts, type WholeDose } from '../doses';
import { dayAndTime, isolate, type Wording } from '../format';
import { dayOf, HOUR_MS, type Moment } from '../time';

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
  { t, format }: Wording,
): LastLoggedRow[] {
  const today = dayOf(now);
  return [
    ...doses.map((dose) => ({
      what: `${isolate(dose.name)} ${doseWithParts(dose.parts, format)}`,
      when:
        now.atMs - dose.atMs < SHOWS_AGE_MS
          ? format.age(dose.atMs, now.atMs)
          : dayAndTime(format, dose, today),
    })),
    ...lines.map(({ text, loggedAt, searchedDays }) => ({
      what: isolate(text),
      when: loggedAt ? dayAndTime(format, loggedAt, today) : t('diary.notLogged', { days: searchedDays }),
    })),
  ];
}
