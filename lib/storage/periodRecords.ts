import type { PeriodSpan } from '../domain/charts/period';
import type { Review } from '../domain/charts/review';
import type { DayRecords } from '../domain/charts/timeline';
import { type EntryOrNote, isDiaryNote } from '../domain/diaryNote';
import type { Entry } from '../domain/entry';
import type { LowRecords, MealRecords, ReviewedRecords } from '../domain/review/records';
import { DAY_MS } from '../domain/time';
import type { Sql } from './database';
import { diaryNotesIn } from './diaryNotes';
import { dailyTotals, loggedEntries } from './logged';
import { periodReadings } from './readings';
import { everyEntry } from './review';

/** What came before a low, or followed a meal, may lie outside the period. */
export function withDayEachSide(span: PeriodSpan): PeriodSpan {
  if ('fromMs' in span) return { fromMs: span.fromMs - DAY_MS, toMs: span.toMs + DAY_MS };
  return { firstDay: span.firstDay - 1, lastDay: span.lastDay + (span.untilMs === undefined ? 1 : 2) };
}

/** Entries and diary notes, oldest first, with a day more on each side. Plain imported readings are left out. */
export async function loggedAround(sql: Sql, span: PeriodSpan): Promise<EntryOrNote[]> {
  const wider = withDayEachSide(span);
  const [entries, notes] = await Promise.all([loggedEntries(sql, wider), diaryNotesIn(sql, wider)]);
  return [...entries, ...notes].sort((a, b) => a.atMs - b.atMs);
}

function withEntries(review: Review, entriesAround: Entry[]): ReviewedRecords {
  return { ...review, series: review.allReadings, entriesAround, review };
}

export async function readPeriodRecords(sql: Sql, review: Review): Promise<ReviewedRecords> {
  return withEntries(review, await loggedEntries(sql, withDayEachSide(review.span)));
}

export async function readLowRecords(sql: Sql, review: Review): Promise<LowRecords> {
  const logged = await loggedAround(sql, review.span);
  const entries = logged.flatMap((item) => (isDiaryNote(item) ? [] : item));
  return { ...withEntries(review, entries), loggedAround: logged };
}

export async function readMealRecords(sql: Sql, review: Review): Promise<MealRecords> {
  const [records, earlierEntries] = await Promise.all([
    readPeriodRecords(sql, review),
    loggedEntries(sql, withDayEachSide(review.before.span)),
  ]);
  return { ...records, earlierEntries };
}

/** Only for a span of about a day, since it reads a row for each sensor reading. */
export async function readDayRecords(sql: Sql, span: PeriodSpan): Promise<DayRecords> {
  const [readings, entries, notes, totals] = await Promise.all([
    periodReadings(sql, span),
    everyEntry(sql, span),
    diaryNotesIn(sql, span),
    dailyTotals(sql, span),
  ]);
  return { ...readings, span, entries, notes, totals };
}
