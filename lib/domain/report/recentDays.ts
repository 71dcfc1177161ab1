import { extent } from 'd3-array';
import { daysOf, isSeveralDays } from '../charts/period';
import { sourceMix } from '../charts/sensor';
import { timelineChart } from '../charts/timeline';
import { periodName } from '../charts/wording';
import { type Block, heading } from './blocks';
import { dayCurves } from './dayCurves';
import { dayGrid } from './dayGrid';
import { chartBlocks, pageCanvas } from './figure';
import type { Report } from './report';

const RECENT_DAYS = 14;

/** The period's last 14 days up to its last entry, or the timeline of a single day. */
export function recentDays(report: Report): Block[] {
  const { t, review, entries, medications, width } = report;
  const { span, dayKinds } = review;
  if (!isSeveralDays(span)) {
    const input = { ...review, series: review.allReadings, entries };
    return chartBlocks(timelineChart(input, medications, pageCanvas(report, 170), report.timeZone));
  }

  const [firstDay, lastDay] = extent([...review.days, ...review.totals], ({ day }) => day);
  if (firstDay === undefined) return [];
  const days = daysOf({ firstDay, lastDay, days: span.days }).slice(-RECENT_DAYS);
  const dates = periodName(report, { firstDay: days[0]!, lastDay, days: span.days });
  const title = heading(t('report.lastDays', { count: days.length, dates }), width);
  const kinds = days.flatMap((day) => dayKinds.get(day) ?? []);
  const isSensor = kinds.length > 0 && sourceMix(kinds).main === 'sensor';
  return [title, ...(isSensor ? dayCurves : dayGrid)(days, report)];
}
