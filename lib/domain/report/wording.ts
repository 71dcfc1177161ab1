import type { Amount } from '../charts/amounts';
import { isWholeDay } from '../charts/period';
import { joinWords } from '../diary/words';
import { withOffset } from '../review/logged';
import { AMOUNT_SIGNS } from '../review/smallTrace';
import { rangeShares, type ValueStatistics } from '../statistics';
import { type Day, dayOf, type Moment } from '../time';
import { momentIn } from '../zone';
import type { Report } from './report';

/** "08:00", or "08:00 UTC+9" for a time on another zone's clock. */
export function timeOf({ format, timeZone }: Report, moment: Moment): string {
  return withOffset(format.time(moment), moment, timeZone);
}

/** "Wed 6 Jan, 08:00". */
export function dayAndTimeOf(report: Report, moment: Moment): string {
  return `${report.format.date(dayOf(moment), 'weekdayDayMonth')}, ${timeOf(report, moment)}`;
}

/** "from 08:00" or "until 08:00" for a day that the report holds only a part of. Empty for a whole day. */
function partDayNote({ t, format, review, madeAt, timeZone }: Report, day: Day): string {
  const { span } = review;
  if (isWholeDay(span, day)) return '';
  const today = dayOf(madeAt);
  if (day === today) return t('report.until', { time: format.time(madeAt) });
  const start = 'fromMs' in span && momentIn(timeZone, span.fromMs);
  // Otherwise the day is partial because its entries were logged in another time zone.
  return start && day === dayOf(start) ? t('report.from', { time: format.time(start) }) : t('report.partDay');
}

/** "Wed 6 Jan", or "Wed 6 Jan, until 08:00". */
export function dayWithPart(report: Report, day: Day, style: 'weekdayDayMonth' | 'full'): string {
  return joinWords([report.format.date(day, style), partDayNote(report, day)], ', ');
}

/** Ends a list that was cut short. */
export function moreInLogbook({ t, options }: Report, count: number): string {
  return t(options.isSummaryOnly ? 'report.moreInFull' : 'report.more', { count });
}

/** The diamond is hollow here, since in print a small filled one looks like a rapid dose's dot. */
const SIGNS = { ...AMOUNT_SIGNS, carbs: '◇' };

/** "◇45 g", "●6" or "■14". */
export function signedAmount({ format }: Report, amount: Amount, value: number): string {
  return SIGNS[amount] + (amount === 'carbs' ? format.carbsWithUnit(value) : format.number(value));
}

export const amountsKey = ({ t }: Report): string => t('report.signs', SIGNS);

type MeanAndShare = Record<'mean' | 'share' | 'limits', string>;

/** The values for "mean 128 · 83% in 70–180". */
export function meanAndShare({ format }: Report, statistics: ValueStatistics): MeanAndShare {
  const share = format.share(rangeShares(statistics).inRange);
  return { mean: format.glucose(statistics.meanMgdl), share, limits: format.inRangeLimits };
}
