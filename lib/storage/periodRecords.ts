import { includesMoment, type PeriodSpan } from '../domain/charts/period';
import type { DayRecords } from '../domain/charts/timeline';
import type { PeriodRecords } from '../domain/review/records';
import { DAY_MS } from '../domain/time';
import type { Sql } from './database';
import { diaryNotesIn } from './diaryNotes';
import { dailyTotals, loggedEntries } from './logged';
import { periodReadings } from './readings';
import { everyEntry } from './review';

/** What came before a low, or followed a meal, may lie outside the period. */
function withDayEachSide(span: PeriodSpan): PeriodSpan {
  if ('fromMs' in span) return { fromMs: span.fromMs - DAY_MS, toMs: span.toMs + DAY_MS };
  return { firstDay: span.firstDay - 1, lastDay: span.lastDay + (span.untilMs === undefined ? 1 : 2) };
}

export async function readPeriodRecords(sql: Sql, span: PeriodSpan): Promise<PeriodRecords> {
  const [readings, entriesAround, notes] = await Promise.all([
    periodReadings(sql, span),
    loggedEntries(sql, withDayEachSide(span)),
    diaryNotesIn(sql, span),
  ]);
  return { ...readings, span, entriesAround, notes: notes.filter((note) => includesMoment(span, note)) };
}

/** For a span of about a day: it reads a row for each sensor reading. */
export async function readDayRecords(sql: Sql, span: PeriodSpan): Promise<DayRecords> {
  const [readings, entries, notes, totals] = await Promise.all([
    periodReadings(sql, span),
    everyEntry(sql, span),
    diaryNotesIn(sql, span),
    dailyTotals(sql, span),
  ]);
  return { ...readings, span, entries, notes, totals };
}
