import { extent } from 'd3-array';
import { type Period, spanOf } from '../domain/charts/period';
import type { Review } from '../domain/charts/review';
import type { DiaryDay } from '../domain/diary/day';
import type { Wording } from '../domain/format';
import { reportHtml } from '../domain/report/document';
import { daysWithin } from '../domain/report/logbook';
import type { Paper } from '../domain/report/options';
import type { Report } from '../domain/report/report';
import { targetsFor } from '../domain/targets';
import { dayOf, isoDate, type Moment, startOfMinute } from '../domain/time';
import { momentIn } from '../domain/zone';
import type { Printer } from '../platform/print/printer.types';
import type { Sql } from '../storage/database';
import { diaryDays } from '../storage/diaryDays';
import { allMedications } from '../storage/medications';
import { readReview } from '../storage/review';
import { readSettings } from '../storage/settings';
import { readCustomTargets } from '../storage/targets';
import type { Diary } from './diary';
import { countUse } from './sideEffects';

export type Delivery = 'share' | 'print';

export type ReportProgress = { step: 'reading' } | { step: 'rendering'; count: number };

export interface ReportRequest extends Wording {
  period: Period;
  paper: Paper;
  delivery: Delivery;
  /** Asked when the whole report would be very long. Null calls it off. */
  chooseLength(pages: { full: number; summary: number }): Promise<'full' | 'summary' | null>;
  /** Null while nothing is being made. */
  onProgress(progress: ReportProgress | null): void;
}

async function readLogbook(sql: Sql, { span, entries }: Review): Promise<DiaryDay[]> {
  if ('firstDay' in span) return diaryDays(sql, span);
  const [firstDay, lastDay] = extent(entries ?? [], dayOf);
  return firstDay === undefined ? [] : daysWithin(await diaryDays(sql, { firstDay, lastDay }), span);
}

async function readReport(sql: Sql, { t, format, period }: ReportRequest, madeAt: Moment): Promise<Report> {
  const [review, settings, medications, custom] = await Promise.all([
    readReview(sql, spanOf(period, madeAt), format.glucoseUnit),
    readSettings(sql),
    allMedications(sql),
    readCustomTargets(sql),
  ]);
  const logbook = await readLogbook(sql, review);
  return { t, format, review, logbook, settings, medications, targets: targetsFor(settings, custom), madeAt };
}

/** Builds the report from the diary as it stands at one moment, then shares or prints it. */
export async function sendReport(diary: Diary, printer: Printer, request: ReportRequest): Promise<void> {
  const { period, delivery } = request;
  const now = momentIn(diary.clock.timeZone(), startOfMinute(diary.clock.nowMs()));
  const report = await diary.db.read((sql) => readReport(sql, request, now));
  const fileName = `glucose-report-${isoDate(period.lastDay ?? dayOf(now))}-${period.length}d.pdf`;
  await printer[delivery](await printer.render(reportHtml(report), request.paper), fileName);
  countUse(diary, 'reportShared');
}
