import { lowsAWeek } from '../charts/figures';
import { joinWords } from '../diary/words';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Low } from '../lows';
import { leadUpLines, leadUpLineText } from '../review/leadUp';
import { durationsText, lastedMs, lowCount, lowsByHourChart, sortedLows, veryLowCount } from '../review/lows';
import { repeatsOf, repeatWords } from '../review/repeats';
import { type Block, heading, paragraph } from './blocks';
import { pageCanvas, picture } from './figure';
import type { Report } from './report';
import { tableOf } from './table';
import { dayAndTimeOf, moreInLogbook } from './wording';

const MAX_LISTED = 10;

/** The longest five, and the lowest of the rest, oldest first. Single readings have no length to go by. */
function worstLows(lows: Low[]): Low[] {
  const longest = sortedLows(lows, 'longest').filter((low) => lastedMs(low) > 0);
  const ranked = [...new Set([...longest.slice(0, MAX_LISTED / 2), ...sortedLows(lows, 'lowest')])];
  return ranked.slice(0, MAX_LISTED).sort((one, other) => one.start.atMs - other.start.atMs);
}

function lowTable(report: Report): Block[] {
  const { t, format, review, logged, medications, width } = report;
  const listed = worstLows(review.lows);
  const unlisted = review.lows.length - listed.length;
  const table = tableOf(width, [
    [t('report.lows.start'), 134],
    [t('report.lows.lowest'), 67],
    listed.some(lastedMs) ? [t('report.lows.duration'), 82] : ['', 7],
    [t('review.lows.before'), 420],
  ]);
  const rows = listed.flatMap((low) => {
    const lowest = { text: format.glucose(low.lowest.mgdl), isBold: true, className: 'low' };
    const duration = lastedMs(low) > 0 ? format.duration(lastedMs(low)) : '';
    const before = leadUpLines(report, low, logged, medications).map((line) => leadUpLineText(report, line));
    const cells = [dayAndTimeOf(report, low.start), lowest, duration];
    return table.textRows(cells, before.join('; ') || t('review.lows.nothingBefore'));
  });
  return [
    heading(t(unlisted > 0 ? 'report.lows.worst' : 'report.lows.every'), width, 'subheading'),
    table.head,
    ...rows,
    ...(unlisted > 0 ? [paragraph(moreInLogbook(report, unlisted), width, 'aside')] : []),
  ];
}

function whatRepeats(report: Report): Block[] {
  const { t, review, logged, width } = report;
  const lines = repeatsOf(review, logged).map((repeat) => repeatWords(report, repeat));
  if (lines.length === 0) return [];
  return [
    heading(t('review.repeats.title'), width, 'subheading'),
    ...lines.map(({ text, comparison }) => paragraph(joinWords([text, comparison], '. '), width)),
    paragraph(t('review.repeats.caution'), width, 'aside'),
  ];
}

export function lowsSection(report: Report): Block[] {
  const { t, format, review, width } = report;
  const { lows, continuedLows } = review;
  if (lows.length === 0) return [];
  const limit = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);
  const total = t('report.lows.total', { lows: lowCount(report, lows.length), limit });
  const { text: weekly = '', wasNote = '' } = lowsAWeek(review, report) ?? {};
  const facts = [
    joinWords([total, veryLowCount(report, lows)], ', '),
    weekly,
    wasNote,
    durationsText(report, lows),
    continuedLows.length > 0 && t('report.lows.continued', { count: continuedLows.length }),
  ];
  const chart = lowsByHourChart(lows, pageCanvas(report, 60));
  return [
    heading(t('review.lows.title'), width),
    paragraph(`${joinWords(facts, '. ')}.`, width),
    ...(lows.length > 1 ? [heading(chart.title, width, 'subheading'), picture(chart, chart.summary)] : []),
    ...whatRepeats(report),
    ...lowTable(report),
  ];
}
