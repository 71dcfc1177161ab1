import { isEmpty } from '../charts/review';
import { periodName } from '../charts/wording';
import { joinWords } from '../diary/words';
import { isolate } from '../format';
import { RANGE_LIMITS_MGDL } from '../glucose';
import { SOURCES } from '../sources';
import { dayOf, type Moment } from '../time';
import { amountsSection } from './amounts';
import {
  type Block,
  heading,
  heightOf,
  htmlOf,
  paginate,
  paragraph,
  tableOf,
  withSpaceBelow,
} from './blocks';
import { dailyTotals } from './dailyTotals';
import { markup } from './html';
import { logbook } from './logbook';
import { lowsSection } from './lows';
import { notesSection } from './notes';
import { overview } from './overview';
import { recentDays } from './recentDays';
import { MARGINS, type Report, sheetSize } from './report';
import { styles } from './styles';
import { oneParagraph } from './text';

/** Printed where no name was given, to write one by hand. */
const BLANK_LINE = '_'.repeat(32);
/** Wider than any real page number, so that the running head is measured once. */
const WIDEST_NUMBER = 99_999;

type Page = Block[];

function stamp({ format }: Report, moment: Moment): string {
  return `${format.date(dayOf(moment), 'dayMonthYear')}, ${format.time(moment)}`;
}

function periodOf(report: Report): string {
  const { span } = report.review;
  return 'fromMs' in span
    ? report.t('report.hoursTo', { time: stamp(report, report.madeAt) })
    : periodName(report, span);
}

function contentWidth({ paper }: Report): number {
  return sheetSize(paper).width - 2 * MARGINS.side;
}

/** Makes the line at the top of each page. */
function runningHead(report: Report): (page: number, pages: number) => Block {
  const { t, options } = report;
  const table = tableOf(contentWidth(report), [
    ['', 42],
    ['', 38],
    ['', 20],
  ]);
  const name = `${t('report.name')}: ${isolate(oneParagraph(options.name)) || BLANK_LINE}`;
  const period = { text: periodOf(report), isBold: true };
  return (page, pages) =>
    withSpaceBelow(table.row([name, period, t('report.page', { page, pages })], 'running'), 5);
}

function titleBlocks(report: Report, width: number): Block[] {
  const { t, format, settings, madeAt } = report;
  const facts = joinWords([
    settings.diabetesType &&
      `${t('profile.diabetesType')}: ${t(`profile.diabetesTypes.${settings.diabetesType}`)}`,
    t('report.glucoseIn', { unit: format.glucoseUnitName }),
    format.carbUnit === 'bu' && t('report.breadUnit', { grams: format.number(format.gramsPerBU) }),
    t('report.made', { time: stamp(report, madeAt) }),
  ]);
  const title = t('report.title');
  return [
    { ...paragraph(title, width, 'title'), html: markup`<h1 class="title">${title}</h1>` },
    paragraph(facts, width),
    paragraph(t('report.disclaimer'), width, 'aside'),
  ];
}

/** Addresses are printed in full, since a link in a PDF may not be clickable. */
function sources({ t, format }: Report, width: number): Block[] {
  const references = SOURCES.flatMap(({ id, title, year, url }) => [
    heading(t(`profile.sourceUse.${id}`), width, 'subheading'),
    paragraph(`${title}, ${year}`, width),
    { ...paragraph(url, width), html: markup`<p class="body"><a href="${url}">${url}</a></p>` },
  ]);
  const low = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);
  const method = (['figures', 'lows', 'sources', 'charts', 'notes', 'times'] as const).map((topic) =>
    paragraph(t(`report.method.${topic}`, { low, limits: format.inRangeLimits }), width, 'note'),
  );
  return [
    heading(t('common.sources'), width),
    ...references,
    heading(t('report.method.title'), width),
    ...method,
  ];
}

/**
 * Pages are laid out here, since a phone's print engine cannot number them, may not repeat a table's head,
 * and on Android runs no script.
 */
export function layOutPages(report: Report): Page[] {
  const width = contentWidth(report);
  const head = runningHead(report)(WIDEST_NUMBER, WIDEST_NUMBER);
  const height = sheetSize(report.paper).height - MARGINS.top - MARGINS.bottom - head.height;
  const title = titleBlocks(report, width);
  const { review, options } = report;
  const sections = [
    title,
    ...overview(report, width, height - heightOf(title)),
    lowsSection(report, width),
    amountsSection(report, width),
    notesSection(report, width),
    recentDays(report, width),
    options.isSummaryOnly ? [] : [...dailyTotals(report, width), ...logbook(report, width)],
  ];
  if (isEmpty(review) && review.notes.length === 0)
    sections.push([paragraph(report.t('report.nothingLogged'), width)]);
  return [...paginate(sections, height), ...paginate([sources(report, width)], height)];
}

/** One static document, with nothing to fetch. */
export function reportHtml(report: Report, pages: Page[]): string {
  const head = runningHead(report);
  const sheets = pages.map(
    (page, index) => markup`<section>${htmlOf([head(index + 1, pages.length), ...page])}</section>`,
  );
  return markup`<!doctype html>
    <html lang="${report.format.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${sheetSize(report.paper).width}" />
        <title>${report.t('report.title')}, ${periodOf(report)}</title>
        ${styles(report.paper)}
      </head>
      <body>${sheets}</body>
    </html>`.source;
}
