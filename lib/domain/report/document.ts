import { isEmpty } from '../charts/review';
import { periodName } from '../charts/wording';
import { joinWords } from '../diary/words';
import { isolate } from '../format';
import { RANGE_LIMITS_MGDL } from '../glucose';
import { SOURCES } from '../sources';
import { dayOf } from '../time';
import { amountsSection } from './amounts';
import { type Block, heading, heightOf, htmlOf, paginate, paragraph, withSpaceBelow } from './blocks';
import { dailyTotals } from './dailyTotals';
import { markup } from './html';
import { logbook } from './logbook';
import { lowsSection } from './lows';
import { notesSection } from './notes';
import { overview } from './overview';
import { recentDays } from './recentDays';
import { MARGINS, type Report, sheetSize } from './report';
import { styles } from './styles';
import { tableOf } from './table';
import { oneParagraph } from './text';

/** Printed where no name was given, to write one by hand. */
const BLANK_LINE = '_'.repeat(32);
/** Wider than any real page number, so that the running head is measured once. */
const WIDEST_NUMBER = 99_999;

const stamp = ({ format, madeAt }: Report): string =>
  `${format.date(dayOf(madeAt), 'dayMonthYear')}, ${format.time(madeAt)}`;

function periodOf(report: Report): string {
  const { span } = report.review;
  return 'fromMs' in span ? report.t('report.hoursTo', { time: stamp(report) }) : periodName(report, span);
}

/** The line at the top of each page. */
function runningHead(report: Report, page: number, pages: number): Block {
  const { t, options, width } = report;
  const columns = [42, 38, 20].map((share): [string, number] => ['', share]);
  const name = `${t('report.name')}: ${isolate(oneParagraph(options.name)) || BLANK_LINE}`;
  const cells = [name, { text: periodOf(report), isBold: true }, t('report.page', { page, pages })];
  return withSpaceBelow(tableOf(width, columns).row(cells, 'running'), 5);
}

function titleBlocks(report: Report): Block[] {
  const { t, format, settings, width } = report;
  const facts = joinWords([
    settings.diabetesType &&
      `${t('profile.diabetesType')}: ${t(`profile.diabetesTypes.${settings.diabetesType}`)}`,
    t('report.glucoseIn', { unit: format.glucoseUnitName }),
    format.carbUnit === 'bu' && t('report.breadUnit', { grams: format.number(format.gramsPerBU) }),
    t('report.made', { time: stamp(report) }),
  ]);
  const disclaimer = paragraph(t('report.disclaimer'), width, 'aside');
  return [heading(t('report.title'), width, 'title'), paragraph(facts, width), disclaimer];
}

/** Addresses are printed in full, since a link in a PDF may not be clickable. */
function sources({ t, format, width }: Report): Block[] {
  const references = SOURCES.flatMap(({ id, title, year, url }) => [
    heading(t(`profile.sourceUse.${id}`), width, 'subheading'),
    paragraph(`${title}, ${year}`, width),
    { ...paragraph(url, width), html: markup`<p class="body"><a href="${url}">${url}</a></p>` },
  ]);
  const low = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);
  const method = (['figures', 'lows', 'sources', 'charts', 'notes', 'times'] as const).map((topic) =>
    paragraph(t(`report.method.${topic}`, { low, limits: format.inRangeLimits }), width, 'note'),
  );
  const methodHeading = heading(t('report.method.title'), width);
  return [heading(t('common.sources'), width), ...references, methodHeading, ...method];
}

/**
 * Pages are laid out here, since a phone's print engine cannot number them, may not repeat a table's head,
 * and on Android runs no script.
 */
export function layOutPages(report: Report): Block[][] {
  const { t, review, options, width } = report;
  const head = runningHead(report, WIDEST_NUMBER, WIDEST_NUMBER);
  const height = sheetSize(report.paper).height - MARGINS.top - MARGINS.bottom - head.height;
  const title = titleBlocks(report);
  const sections = [
    title,
    ...overview(report, height - heightOf(title)),
    ...[lowsSection, amountsSection, notesSection, recentDays].map((section) => section(report)),
    options.isSummaryOnly ? [] : [...dailyTotals(report), ...logbook(report)],
    isEmpty(review) && review.notes.length === 0 ? [paragraph(t('report.nothingLogged'), width)] : [],
  ];
  return [...paginate(sections, height), ...paginate([sources(report)], height)];
}

/** One static document, with nothing to fetch. */
export function reportHtml(report: Report, pages: Block[][]): string {
  const sheets = pages.map(
    (page, index) =>
      markup`<section>${htmlOf([runningHead(report, index + 1, pages.length), ...page])}</section>`,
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
