import { bisectLeft, bisectRight, greatest, range, sort } from 'd3-array';
import type { PeriodReadings } from '../charts/periodReadings';
import { type ReadingSource, sourceMix } from '../charts/sensor';
import type { DiaryNoteValues } from '../diaryNote';
import { foldText } from '../folding';
import { isolate, type Wording } from '../format';
import { type Low, lowsOf } from '../lows';
import { memoize } from '../memoize';
import { tagsIn } from '../note';
import { type Day, DAY_MS, dayOf, MINUTE_MS, type Moment, wallMsOf } from '../time';
import { LEAD_UP_MS } from './leadUp';
import { hourOf } from './lows';

const MOST_LINES = 3;
const LEAST_DAYS = 3;
const WINDOW_HOURS = 3;
/** The chance of showing any tag by luck. It is divided among the tags that are compared. */
const SIGNIFICANCE = 0.05;
/** A tag from just before a low until soon after it describes that low or its treatment. */
const WITH_LOW_MS = { before: 15 * MINUTE_MS, after: 30 * MINUTE_MS };

interface DayCount {
  withLow: number;
  total: number;
}

interface TimeRepeat {
  /** The first of the three hours. */
  hour: number;
  days: DayCount;
  /** Oldest first. */
  lows: Low[];
}

interface TagRepeat extends Omit<TimeRepeat, 'hour'> {
  tag: string;
  otherDays: DayCount;
  /** Set if only this source's days were counted. */
  source: ReadingSource | null;
}

export type Repeat = TimeRepeat | TagRepeat;

type Readings = Pick<PeriodReadings, 'lows' | 'around' | 'dayKinds'>;

function timeRepeat({ lows, dayKinds }: Readings): TimeRepeat | null {
  const byHour = range(24).map((): Low[] => []);
  for (const low of lows) byHour[hourOf(low.start)]!.push(low);
  const windows = range(24).map((hour) => {
    const hours = range(hour, hour + WINDOW_HOURS).map((later) => byHour[later % 24]!);
    const withLow = new Set(hours.flat().map(({ day }) => day)).size;
    return { hour, hours, days: { withLow, total: dayKinds.size } };
  });
  // A tie goes to the window with its lows in the middle hour.
  const { hour, hours, days } = greatest(
    windows,
    (a, b) => a.days.withLow - b.days.withLow || a.hours[1]!.length - b.hours[1]!.length,
  )!;
  if (days.withLow < LEAST_DAYS || days.withLow * 10 < days.total) return null;
  return { hour, days, lows: sort(hours.flat(), ({ start }) => start.atMs) };
}

/** The logarithm of n! at index n. `fisherP` extends it as needed. */
const logFactorials = [0];

/** One-sided Fisher's exact test: the chance that `days` would have this many with a low, or more, by luck. */
export function fisherP(days: DayCount, otherDays: DayCount): number {
  const [total, withLow] = [days.total + otherDays.total, days.withLow + otherDays.withLow];
  for (let n = logFactorials.length; n <= total; n++) logFactorials.push(logFactorials[n - 1]! + Math.log(n));
  const logChoose = (n: number, k: number): number =>
    logFactorials[n]! - logFactorials[k]! - logFactorials[n - k]!;
  let p = 0;
  for (let k = days.withLow; k <= Math.min(days.total, withLow); k++) {
    p += Math.exp(
      logChoose(days.total, k) + logChoose(otherDays.total, withLow - k) - logChoose(total, withLow),
    );
  }
  return p;
}

interface TagUses {
  /** As last spelled. */
  tag: string;
  byDay: Map<Day, Moment[]>;
}

function tagUses(logged: DiaryNoteValues[], isCounted: (moment: Moment) => boolean): TagUses[] {
  const uses = new Map<string, TagUses>();
  const [tagsOf, fold] = [memoize(tagsIn), memoize(foldText)];
  for (const item of logged) {
    const tags = tagsOf(item.note);
    if (tags.length === 0 || !isCounted(item)) continue;
    const day = dayOf(item);
    for (const { tag } of tags) {
      const key = fold(tag);
      const byDay = uses.get(key)?.byDay ?? new Map<Day, Moment[]>();
      uses.set(key, { tag, byDay: byDay.set(day, [...(byDay.get(day) ?? []), item]) });
    }
  }
  return [...uses.values()];
}

function tagRepeats({ around, dayKinds }: Readings, logged: DiaryNoteValues[]): TagRepeat[] {
  if (!logged.some(({ note }) => note.includes('#'))) return [];
  // A tag on the period's last evening can be followed by a low just outside it.
  const lows = lowsOf(around);
  const starts = lows.map(({ start }) => start.atMs);
  const wallStarts = sort(lows.map(({ start }) => wallMsOf(start)));
  // Finding each day's first low once saves a search for every tag on every day.
  const firstLowOn = memoize((day: Day) => bisectLeft(wallStarts, day * DAY_MS));
  const [dayMs, leadUpMs] = [DAY_MS, LEAD_UP_MS];
  function hasLowOn(day: Day, timesOfDay: number[]): boolean {
    let next = firstLowOn(day);
    for (const time of timesOfDay) {
      const wallMs = day * dayMs + time;
      while (wallStarts[next]! <= wallMs) next++;
      if (wallStarts[next]! <= wallMs + leadUpMs) return true;
    }
    return false;
  }
  const isFollowedByLow = ({ atMs }: Moment): boolean =>
    starts[bisectRight(starts, atMs)]! <= atMs + leadUpMs;
  const isWithLow = ({ atMs }: Moment): boolean =>
    atMs <= (lows[bisectRight(starts, atMs + WITH_LOW_MS.before) - 1]?.end.atMs ?? 0) + WITH_LOW_MS.after;
  const { isSplit } = sourceMix([...dayKinds.values()]);
  const sourceOf = (day: Day): ReadingSource | null =>
    isSplit ? (dayKinds.get(day) === 'meter' ? 'meter' : 'sensor') : null;
  const daysOf = memoize((source: ReadingSource | null) =>
    [...dayKinds.keys()].filter((day) => sourceOf(day) === source),
  );

  const compared = tagUses(logged, (item) => dayKinds.has(dayOf(item)) && !isWithLow(item))
    .map(({ tag, byDay }) => {
      // A sensor finds more lows than a meter, so a tag from the sensor's weeks would stand out by that alone.
      const source = isSplit ? sourceMix(Array.from(byDay.keys(), (day) => dayKinds.get(day)!)).main : null;
      const tagged = [...byDay].flatMap(([day, uses]) => (sourceOf(day) === source ? [uses] : []));
      return { tag, byDay, source, tagged };
    })
    .filter(({ tagged, source }) => tagged.length >= LEAST_DAYS && tagged.length < daysOf(source).length);

  const found = compared.flatMap(({ tag, byDay, source, tagged }) => {
    const followed = tagged.filter((uses) => uses.some(isFollowedByLow));
    if (followed.length < LEAST_DAYS) return [];
    // Each other day is checked at the times of one of the tag's days, in turn, so both have the same mix of hours.
    const timesOfDay = tagged.map((uses) => uses.map((use) => wallMsOf(use) % dayMs).sort((a, b) => a - b));
    const others = daysOf(source).filter((day) => !byDay.has(day));
    const othersWithLow = others.filter((day, index) => hasLowOn(day, timesOfDay[index % tagged.length]!));
    const days = { withLow: followed.length, total: tagged.length };
    const otherDays = { withLow: othersWithLow.length, total: others.length };
    const p = fisherP(days, otherDays);
    if (p >= SIGNIFICANCE / compared.length) return [];
    const ownLows = followed
      .flat()
      .flatMap(({ atMs }) => lows.slice(bisectRight(starts, atMs), bisectRight(starts, atMs + LEAD_UP_MS)));
    return { p, repeat: { tag, days, otherDays, source, lows: [...new Set(ownLows)] } };
  });
  return sort(found, ({ p }) => p).map(({ repeat }) => repeat);
}

/** A time of day, then the tags that stand out most. `logged` is the entries and diary notes, oldest first. */
export function repeatsOf(readings: Readings, logged: DiaryNoteValues[]): Repeat[] {
  if (readings.lows.length === 0) return [];
  const time = timeRepeat(readings);
  return [...(time ? [time] : []), ...tagRepeats(readings, logged)].slice(0, MOST_LINES);
}

/** Identifies a line of What repeats in a route. */
export function repeatKey(repeat: Repeat): string {
  return 'tag' in repeat ? foldText(repeat.tag) : 'time';
}

export interface RepeatWords {
  /** "A low within 12 h of #gym on 17 of 24 days". */
  text: string;
  /** The hours or the tag, as they stand in the text. */
  subject: string;
  /** "On other days, at those hours: 2 of 66". Empty for a time of day. */
  comparison: string;
}

export function repeatWords({ t, format }: Wording, repeat: Repeat): RepeatWords {
  const counts = ({ withLow, total }: DayCount): { withLow: number; count: number } => ({
    withLow,
    count: total,
  });
  if ('hour' in repeat) {
    const [from, to] = [repeat.hour, repeat.hour + WINDOW_HOURS].map((hour) => format.timeOfDay(hour * 60));
    const subject = t('review.repeats.hours', { from, to });
    return { subject, text: t('review.repeats.time', { subject, ...counts(repeat.days) }), comparison: '' };
  }
  const subject = isolate(repeat.tag);
  return {
    subject,
    text: t('review.repeats.tag', { subject, ...counts(repeat.days) }),
    comparison: t(`review.repeats.otherDays.${repeat.source ?? 'all'}`, {
      withLow: repeat.otherDays.withLow,
      total: repeat.otherDays.total,
    }),
  };
}
