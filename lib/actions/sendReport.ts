import { includesMoment, lengthOf, type Period, spanOf } from '../domain/charts/period';
import { isDiaryNote } from '../domain/diaryNote';
import type { Wording } from '../domain/format';
import { layOutPages, reportHtml } from '../domain/report/document';
import type { Paper } from '../domain/report/options';
import { MARGINS, type Report, sheetSize } from '../domain/report/report';
import { dayOf, isoDate, startOfMinute } from '../domain/time';
import { momentIn } from '../domain/zone';
import type { Printer } from '../platform/print/printer.types';
import type { Sql } from '../storage/database';
import { allMedications } from '../storage/medications';
import { loggedAround } from '../storage/periodRecords';
import { plainReadings, readReportOptions } from '../storage/report';
import { readReview } from '../storage/review';
import { readSettings } from '../storage/settings';
import type { Diary } from './diary';
import { countUse } from './sideEffects';

/** A longer report first offers its summary. */
const MANY_PAGES = 40;

export type Delivery = 'share' | 'print';

export type ReportProgress = { step: 'reading' } | { step: 'rendering'; count: number };

export interface ReportRequest extends Wording {
  period: Period;
  paper: Paper;
  delivery: Delivery;
  /** Asked when the whole report would be very long. Null cancels it. */
  chooseLength(pages: { full: number; summary: number }): Promise<'full' | 'summary' | null>;
  /** Null while nothing is being made. */
  onProgress(progress: ReportProgress | null): void;
}

async function readReport(sql: Sql, { clock }: Diary, request: ReportRequest): Promise<Report> {
  const { t, format, period, paper } = request;
  const timeZone = clock.timeZone();
  const madeAt = momentIn(timeZone, startOfMinute(clock.nowMs()));
  const [review, settings, medications, options] = await Promise.all([
    readReview(sql, spanOf(period, madeAt), format.glucoseUnit, clock.nowMs()),
    readSettings(sql),
    allMedications(sql),
    readReportOptions(sql),
  ]);
  const { span, dayKinds } = review;
  const meterDays = [...dayKinds].flatMap(([day, kind]) => (kind === 'sensor' ? [] : day));
  const [plain, logged] = await Promise.all([plainReadings(sql, span, meterDays), loggedAround(sql, span)]);
  const own = logged.flatMap((row) => (!isDiaryNote(row) && includesMoment(span, row) ? row : []));
  const entries = [...plain, ...own].sort((a, b) => a.atMs - b.atMs);
  const page = { paper, width: sheetSize(paper).width - 2 * MARGINS.side };
  return { t, format, review, entries, logged, settings, medications, options, ...page, madeAt, timeZone };
}

function fileNameOf(period: Period, { review, madeAt }: Report): string {
  const today = dayOf(madeAt);
  const filter = 'days' in review.span ? `-${review.span.days}` : '';
  return `glucose-report-${isoDate(period.lastDay ?? today)}-${lengthOf(period, today)}d${filter}.pdf`;
}

/** Builds the report from the diary as it stands at one moment, then shares or prints it. */
export async function sendReport(diary: Diary, printer: Printer, request: ReportRequest): Promise<void> {
  const { period, paper, delivery, chooseLength, onProgress } = request;
  onProgress({ step: 'reading' });
  const report = await diary.db.read((sql) => readReport(sql, diary, request));
  let pages = layOutPages(report);
  if (pages.length > MANY_PAGES) {
    const summary = layOutPages({ ...report, options: { ...report.options, isSummaryOnly: true } });
    onProgress(null);
    const length = await chooseLength({ full: pages.length, summary: summary.length });
    if (!length) return;
    if (length === 'summary') pages = summary;
  }

  onProgress({ step: 'rendering', count: pages.length });
  const uri = await printer.render(reportHtml(report, pages), paper);
  onProgress(null);
  await printer[delivery](uri, fileNameOf(period, report));
  countUse(diary, 'reportShared');
}
