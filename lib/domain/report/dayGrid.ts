import { sort } from 'd3-array';
import { AMOUNTS } from '../charts/amounts';
import { partHours, partName } from '../charts/wording';
import { DAY_PARTS } from '../dayParts';
import { joinWords } from '../diary/words';
import { GLUCOSE_RANGES } from '../glucose';
import { type LogbookCell, logbookOf } from '../review/logbook';
import { type CellValue, cellValues } from '../review/logbookWords';
import type { Day } from '../time';
import { type Block, paragraph } from './blocks';
import { markup } from './html';
import type { Report } from './report';
import { type RichCell, tableOf } from './table';
import { amountsKey, dayWithPart, signedAmount } from './wording';

const MAX_VALUES_IN_CELL = 6;
const KEY_RANGES = ['high', 'low'] as const;

type Marked = Pick<CellValue, 'text' | 'range'> & { missWord?: string | null };

/** Lows are filled and highs are outlined, as in the app. The extra spaces allow for a mark's padding. */
function markedLine(values: Marked[], label = ''): RichCell {
  const marks = values.map(({ text, range, missWord }) =>
    missWord ? markup`<u><b>${text}</b>&nbsp;${missWord}</u> ` : markup`<b class="${range}">${text}</b> `,
  );
  const texts = values.map(({ text, missWord }) => `\u00a0${text}\u00a0${missWord ?? ''}`);
  return { text: joinWords([label, ...texts], ' '), html: [label && `${label} `, marks], isBold: !label };
}

function cellLines(cell: LogbookCell, report: Report): RichCell[] {
  const { t, format } = report;
  const values = cellValues(format, cell);
  // The lowest are the last to be left out.
  const kept = sort(values, ({ range }) => GLUCOSE_RANGES.indexOf(range)).slice(0, MAX_VALUES_IN_CELL);
  const shown = (isAfterMeal: boolean): Marked[] =>
    values
      .filter((value) => value.isAfterMeal === isAfterMeal && kept.includes(value))
      .map((value) => ({ ...value, missWord: value.miss && t(`review.logbook.miss.${value.miss}`) }));
  const [before, after] = [shown(false), shown(true)];
  const amounts = AMOUNTS.filter((amount) => cell[amount] !== null);
  const texts = amounts.map((amount) => signedAmount(report, amount, cell[amount]!));
  const html = amounts.map((amount, index) => markup`<span class="${amount}">${texts[index]}</span> `);
  const more = values.length - kept.length;
  const lines: (RichCell | false)[] = [
    before.length > 0 && markedLine(before),
    amounts.length > 0 && { text: texts.join(' '), html },
    after.length > 0 && markedLine(after, t('review.logbook.after')),
    more > 0 && { text: t('report.moreShort', { more }), className: 'muted' },
  ];
  return lines.filter((line) => line !== false);
}

/** The logbook grid: days down, and parts of the day across. */
export function dayGrid(days: Day[], report: Report): Block[] {
  const { t, format, review, entries, medications, madeAt, width } = report;
  const records = { ...review, series: review.allReadings, entriesAround: entries };
  const rows = days.map(logbookOf(records, medications, madeAt).rowOf);
  const table = tableOf(width, [
    [t('charts.day'), 5],
    ...DAY_PARTS.map((part): [string, number] => [`${partName(report, part)} ${partHours(report, part)}`, 6]),
  ]);
  const hasMeans = rows.some(({ cells }) => cells.some(({ meanMgdl }) => meanMgdl !== null));
  const marks = markedLine(KEY_RANGES.map((range) => ({ text: format.rangeName(range), range })));
  const signs = joinWords([
    t('review.logbook.key.very'),
    t('review.logbook.key.miss'),
    hasMeans && t('review.logbook.key.mean'),
    hasMeans && t('review.logbook.key.continued'),
    review.totals.length > 0 && amountsKey(report),
  ]);
  const { height } = paragraph(`${marks.text} ${signs}`, width, 'flag');
  const dayRows = rows.map(({ day, cells }) =>
    table.row([dayWithPart(report, day, 'weekdayDayMonth'), ...cells.map((cell) => cellLines(cell, report))]),
  );
  return [table.head, ...dayRows, { html: markup`<p class="aside">${marks.html} ${signs}</p>`, height }];
}
