import type { PeriodDays } from '../charts/period';
import { type DayPart, dayPartOf } from '../dayParts';
import type { DiaryNote } from '../diaryNote';
import type { Entry } from '../entry';
import type { Low } from '../lows';
import { type ReadingSeries, seriesWithin } from '../readings';
import { type Day, dayOf, type Moment } from '../time';
import type { DayTotals } from '../totals';

/** A day's sensor row. Its series is every reading from the first folded one to the last. */
export interface SensorFold extends ReadingSeries {
  /** How many readings are folded into the row. */
  count: number;
  /** Every low that starts on this day, including those in readings that have their own row. */
  lows: Low[];
  continuedLows: Low[];
}

/** What a day's header shows. */
export interface DayFigures extends Omit<DayTotals, 'day'> {
  /** The mean of all the day's readings, the sensor's too. Null with fewer than two. */
  meanMgdl: number | null;
}

/** One day as the list shows it. */
export interface DiaryDay extends DayFigures {
  day: Day;
  /** The entries that are not folded into the sensor row, oldest first. */
  entries: Entry[];
  /** Oldest first. */
  notes: DiaryNote[];
  /** Only on a day with enough sensor readings to fold. */
  sensor: SensorFold | null;
}

/** A row is listed under its own day. A past row that a zone further east dated tomorrow is listed under today. */
export function listedDay(moment: Moment, today?: PeriodDays): Day {
  const day = dayOf(moment);
  return today?.untilMs !== undefined && moment.atMs <= today.untilMs ? Math.min(day, today.lastDay) : day;
}

/** Keeps the rows of one part of the day. `folded` is the day's sensor readings that lie in that part. */
export function partOfDay(day: DiaryDay, part: DayPart, folded: Entry[]): DiaryDay {
  const isInPart = (row: Moment): boolean => dayPartOf(row) === part;
  const rows = { ...day, entries: day.entries.filter(isInPart), notes: day.notes.filter(isInPart) };
  if (!day.sensor || folded.length === 0) return { ...rows, sensor: null };

  const { count, lows, continuedLows, ...series } = day.sensor;
  const span = { fromMs: folded[0]!.atMs, toMs: folded.at(-1)!.atMs };
  const others = [...continuedLows, ...lows.filter((low) => low.part !== part)];
  const sensor = {
    ...seriesWithin(series, span),
    count: folded.length,
    lows: lows.filter((low) => low.part === part),
    continuedLows: others.filter(({ start, end }) => start.atMs < span.fromMs && end.atMs >= span.fromMs),
  };
  return { ...rows, sensor };
}
