import { group, sort } from 'd3-array';
import { type Amount, amountName, AMOUNTS, dailyAverageText, totalText } from '../charts/amounts';
import { isSeveralDays } from '../charts/period';
import { BLANK } from '../charts/wording';
import { joinWords } from '../diary/words';
import type { Entry } from '../entry';
import { isolate } from '../format';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Low } from '../lows';
import { totalOf } from '../review/logged';
import { lastedMs, lowCount, lowsByHourChart, veryLowCount } from '../review/lows';
import { dayOf } from '../time';
import type { DayTotals } from '../totals';
import {
  type Block,
  columnWidth,
  cutToFit,
  heading,
  heightOf,
  paragraph,
  piecesOf,
  sideBySide,
  tableOf,
} from './blocks';
import { pageCanvas, picture } from './figure';
import type { Report, Room } from './report';
import { dayAndTimeOf, moreInLogbook, timeOf } from './wording';

/** The length of each of the two lists. They are shorter on a page that page one has spilled onto. */
const LISTED_LOWS = { roomy: 10, tight: 4 };
const ROOMY_HEIGHT = 760;
/** What the list of insulins leaves for diary notes, if there are any. */
const NOTES_ROOM = 90;

function lowTable(title: string, lows: Low[], report: Report, width: number): Block[] {
  const { t, format } = report;
  const hasDurations = lows.some((low) => lastedMs(low) > 0);
  const table = tableOf(
    width,
    hasDurations
      ? [
          [t('report.lows.start'), 134],
          [t('report.lows.end'), 58],
          [t('report.lows.duration'), 82],
          [t('report.lows.lowest'), 67],
        ]
      : [
          [t('charts.time'), 1],
          [t('common.glucose'), 1],
        ],
  );
  const rows = lows.map((low) => {
    const lasted =
      lastedMs(low) > 0 ? [timeOf(report, low.end), format.duration(lastedMs(low))] : [BLANK, BLANK];
    const lowest = { text: format.glucose(low.lowest.mgdl), isBold: true, className: 'low' };
    return table.row([dayAndTimeOf(report, low.start), ...(hasDurations ? lasted : []), lowest]);
  });
  return [heading(title, width, 'subheading'), table.head, ...rows];
}

/** Finger sticks have no duration, so with a meter the latest stand in for the longest. */
function listsOf({ t, review }: Report, most: number): [title: string, lows: Low[]][] {
  const newestFirst = [...review.lows].reverse();
  if (newestFirst.length <= most) return [[t('report.lows.every'), review.lows]];
  const lasting = newestFirst.filter((low) => lastedMs(low) > 0);
  const longest = sort(lasting, (low) => -lastedMs(low));
  const lowest = sort(
    newestFirst,
    (low) => low.lowest.mgdl,
    (low) => -lastedMs(low),
  );
  return [
    lasting.length > 0
      ? [t('report.lows.longest'), longest.slice(0, most)]
      : [t('report.lows.latest'), newestFirst.slice(0, most)],
    [t('report.lows.lowestList'), lowest.slice(0, most)],
  ];
}

function lowsSection(report: Report, { width, height }: Room): Block[] {
  const { t, format, review } = report;
  const { lows, continuedLows } = review;
  if (review.days.length === 0) return [];
  const title = heading(t('review.lows.title'), width);
  const limit = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);
  const continued = continuedLows.length > 0 && t('report.lows.continued', { count: continuedLows.length });
  if (lows.length === 0) {
    return [title, paragraph(joinWords([t('report.lows.none', { limit }), continued], ' '), width)];
  }

  const total = t('report.lows.total', { lows: lowCount(report, lows.length), limit });
  const count = `${joinWords([total, veryLowCount(report, lows)], ', ')}.`;
  const chart = lowsByHourChart(lows, pageCanvas(report, width, 70));
  const lists = listsOf(report, LISTED_LOWS[height >= ROOMY_HEIGHT ? 'roomy' : 'tight']);
  const column = columnWidth(width, lists.length);
  const unlisted = lows.length - new Set(lists.flatMap(([, listed]) => listed)).size;
  const notes = joinWords(
    [
      unlisted > 0 && moreInLogbook(report, unlisted),
      lists.some(([, listed]) => listed.some((low) => lastedMs(low) === 0)) && t('report.lows.single'),
      continued,
    ],
    ' ',
  );
  return [
    title,
    paragraph(count, width),
    heading(chart.title, width, 'subheading'),
    picture(chart, chart.summary),
    sideBySide(
      lists.map(([name, listed]) => lowTable(name, listed, report, column)),
      column,
    ),
    ...(notes ? [paragraph(notes, width, 'aside')] : []),
  ];
}

function totalsOf(entries: Entry[], { medications }: Report): DayTotals[] {
  return Array.from(group(entries, dayOf), ([day, own]) => {
    const [carbsGrams = null, rapidUnits = null, basalUnits = null] = AMOUNTS.map((amount) =>
      totalOf(own, amount, medications),
    );
    return { day, carbsGrams, rapidUnits, basalUnits };
  });
}

/** "Fiasp, rapid: 16 units a day, over 5 days" for each insulin, the most used first, and then the carbs. */
function amountLines(report: Report): string[] {
  const { t, review, entries, medications } = report;
  const { span } = review;
  const describe = (totals: DayTotals[], amount: Amount, name: string): string =>
    isSeveralDays(span)
      ? dailyAverageText(report, { span, totals }, amount, name)
      : totalText(report, totals, amount, name);
  const doses = group(entries, ({ medicationId }) => medicationId);
  const used = medications.filter(({ id }) => doses.has(id));
  const insulins = sort(used, ({ id }) => -doses.get(id)!.length).map(({ id, name, kind }) => {
    const label = t('report.insulinName', {
      name: isolate(name),
      kind: amountName(report, kind).toLowerCase(),
    });
    return describe(totalsOf(doses.get(id)!, report), kind, label);
  });
  const hasCarbs = review.totals.some(({ carbsGrams }) => carbsGrams !== null);
  return hasCarbs ? [...insulins, describe(review.totals, 'carbs', `${t('common.carbs')}:`)] : insulins;
}

function amountsSection(report: Report, { width, height }: Room): Block[] {
  const { t, review } = report;
  const lines = amountLines(report).map((line) => [paragraph(line, width)]);
  const title = heading(t('report.amounts'), width);
  if (lines.length === 0) return [title, paragraph(t('report.noAmounts'), width)];
  const note = isSeveralDays(review.span) ? [paragraph(t('charts.daily.loggedDays'), width, 'aside')] : [];
  const more = (count: number): Block => paragraph(moreInLogbook(report, count), width, 'aside');
  return [title, ...cutToFit(lines, height - heightOf([title, ...note]), more), ...note];
}

/** The newest, where there is no room for all. */
function notesSection(report: Report, { width, height }: Room): Block[] {
  const { t, review } = report;
  if (review.notes.length === 0) return [];
  const title = heading(t('report.diaryNotes'), width);
  const table = tableOf(width, [
    [t('charts.time'), 1],
    [t('common.note'), 4],
  ]);
  const rows = [...review.notes]
    .reverse()
    .map((note) =>
      piecesOf(note.note, table.roomAt(1)).map((piece, index) =>
        table.row([index === 0 ? dayAndTimeOf(report, note) : '', piece]),
      ),
    );
  const more = (count: number): Block => paragraph(moreInLogbook(report, count), width, 'aside');
  return [title, ...cutToFit(rows, height - title.height, more)];
}

/** Page two. Its lists are cut short where they would spill. */
export function lowsAndDoses(report: Report, { width, height }: Room): Block[] {
  const lows = lowsSection(report, { width, height });
  const kept = report.review.notes.length > 0 ? NOTES_ROOM : 0;
  const amounts = amountsSection(report, { width, height: height - heightOf(lows) - kept });
  return [
    ...lows,
    ...amounts,
    ...notesSection(report, { width, height: height - heightOf([...lows, ...amounts]) }),
  ];
}
