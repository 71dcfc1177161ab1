import { sum } from 'd3-array';
import { rectangle, type Shape } from '../charts/drawing';
import { keyFigures, lowsAWeek } from '../charts/figures';
import { labResultText } from '../charts/labResult';
import { tenth } from '../charts/plot';
import { MIN_READINGS, type Review, withSource } from '../charts/review';
import { READING_SOURCES } from '../charts/sensor';
import { targetFigures, type TargetRow } from '../charts/targetFigures';
import { typicalDayChart } from '../charts/typicalDay';
import { BLANK, partHours, partName, titleWithSource } from '../charts/wording';
import { joinWords } from '../diary/words';
import { GLUCOSE_RANGES, RANGE_LIMITS_MGDL } from '../glucose';
import { linesOf } from '../note';
import { rangeShares, type ValueStatistics } from '../statistics';
import { type Block, columnWidth, heading, heightOf, paragraph, piecesOf, sideBySide } from './blocks';
import { barCell, chartBlocks, pageCanvas } from './figure';
import { goalGroupOf, keyTiles, rangeTable } from './keyNumbers';
import type { Report } from './report';
import { type Cell, tableOf } from './table';

const PLOT_HEIGHT = { min: 110, max: 300 };
/** More questions than this run on in one paragraph. */
const MAX_QUESTION_LINES = 8;
const INDENT = '\u00a0'.repeat(4);

/** The sensor first, if the period is split. */
function sourcesOf(review: Review): Review[] {
  return review.other ? READING_SOURCES.map((source) => withSource(review, source)) : [review];
}

/** Gives the sensor's and the meter's chart the same axis, so that they can be compared. */
function onSharedScale(review: Review): Review {
  const [own, other] = [review.statistics, review.other?.statistics];
  if (!own || !other) return review;
  const [minMgdl, maxMgdl] = [Math.min(own.minMgdl, other.minMgdl), Math.max(own.maxMgdl, other.maxMgdl)];
  return { ...review, statistics: { ...own, minMgdl, maxMgdl } };
}

function keyNotes(report: Report): Block[] {
  const { t, format, review, width } = report;
  const sources = sourcesOf(review).filter(({ statistics }) => (statistics?.count ?? 0) >= MIN_READINGS);
  if (sources.length === 0) return [];
  const wasNote = sources.map((own) => keyFigures(own, report)!.wasNote).find(Boolean) ?? null;
  const goals = sources.some(({ source }) => source === 'sensor') && t(`report.goals.${goalGroupOf(report)}`);
  const text = joinWords([t('report.readingsNotTime'), goals, wasNote && `${wasNote}.`], ' ');
  const notes = paragraph(text, width, 'aside');
  if (!review.other) return [notes];
  const limit = format.glucoseWithUnit(RANGE_LIMITS_MGDL.low);
  const lows = t('report.lowsOfBoth', { limit, lows: format.count(review.lows.length) });
  return [paragraph(joinWords([lows, lowsAWeek(review, report)?.text ?? null]), width, 'subheading'), notes];
}

/** In range is pale, so that what lies below and above it stands out in black and white too. */
function rangeBar({ rangeWeights }: ValueStatistics, width: number): Cell {
  const total = sum(Object.values(rangeWeights));
  let left = 0;
  const shapes = GLUCOSE_RANGES.flatMap((ink): Shape | [] => {
    const [start, length] = [left, (width * rangeWeights[ink]) / total];
    left += length;
    const path = rectangle(tenth(start), 2, tenth(Math.max(1, length - 1)), 9);
    return length > 0 ? { path, ink, opacity: ink === 'inRange' ? 0.35 : 1 } : [];
  });
  return barCell(width, shapes);
}

function partsOfDay(report: Report): Block[] {
  const { t, format, review, width } = report;
  if ((review.statistics?.count ?? 0) < MIN_READINGS && !review.other) return [];
  const sources = sourcesOf(review);
  const table = tableOf(width, [
    [t('review.partOfDay'), 19],
    ...sources.flatMap((own): [string, number][] => [
      [titleWithSource(report, t('charts.figure.mean.label'), own), own.other ? 15 : 11],
      [t('charts.inLimits', { limits: format.inRangeLimits }), 12],
      ['', own.other ? 10 : 36],
      ...(own.other ? [] : [[t('charts.count'), 11] as [string, number]]),
    ]),
    [t('charts.figure.lows.label'), 9],
  ]);
  const rows = review.parts.flatMap(({ part, lowCount }, index) => {
    if (!sources.some(({ parts }) => parts[index]!.statistics)) return [];
    return table.row([
      `${partName(report, part)} ${partHours(report, part)}`,
      ...sources.flatMap(({ parts, other }): Cell[] => {
        const { statistics } = parts[index]!;
        if (!statistics) return [BLANK, BLANK, ''];
        return [
          { text: format.glucose(statistics.meanMgdl), isBold: true },
          format.share(rangeShares(statistics).inRange),
          rangeBar(statistics, table.roomAt(3) - 10),
          ...(other ? [] : [format.count(statistics.count)]),
        ];
      }),
      { text: format.count(lowCount), isBold: lowCount > 0, className: lowCount > 0 ? 'low' : '' },
    ]);
  });
  return [heading(t('charts.byPart.title'), width), table.head, ...rows];
}

function yourTargets(report: Report): Block[] {
  const { t, format, review, settings, width } = report;
  const figures = targetFigures(withSource(review, 'meter'), report, settings.targetSet);
  if (!figures) return [];
  const { headline, rows, leftOut } = figures;
  const a1c = settings.targetSet === 'ru' && `A1c <${format.number(settings.individualA1c ?? 0, 1)}%`;
  const targetSet = joinWords([t(`profile.targets.sets.${settings.targetSet}`), a1c], ', ');
  const table = tableOf(width, [
    [t('report.context'), 19],
    [t('report.target'), 26],
    [t('charts.figure.mean.label'), 10],
    [t('charts.count'), 22],
    ['', 23],
  ]);
  const row = (name: Cell, target: string, { mean, counts, before }: TargetRow): Block =>
    table.row([name, target, mean, counts.join(', '), { text: before.join(', '), className: 'muted' }]);
  const summary = headline && joinWords([`${headline.value} ${headline.label}`, headline.before], ', ');
  return [
    heading(joinWords([t('charts.targets.title'), summary], ': '), width),
    table.head,
    ...rows.flatMap((context) => [
      row({ text: context.name, isBold: true }, context.targetName, context),
      ...context.meals.map((meal) => row(`${INDENT}${meal.name}`, '', meal)),
    ]),
    paragraph(joinWords([t('report.targetSet', { targetSet }), leftOut], ' '), width, 'aside'),
  ];
}

function questions({ t, options, width }: Report): Block[] {
  const lines = linesOf(options.questions);
  if (lines.length === 0) return [];
  const texts = lines.length > MAX_QUESTION_LINES ? [options.questions] : lines;
  const pieces = texts.flatMap((text) => piecesOf(text, width));
  return [heading(t('report.options.questions'), width), ...pieces.map((piece) => paragraph(piece, width))];
}

/** The sections of page one, which must be enough for a doctor who reads no further. */
export function overview(report: Report, height: number): Block[][] {
  const { t, review, width } = report;
  const sources = sourcesOf(review);
  const column = columnWidth(width, sources.length);
  const bySource = (blocksOf: (own: Review) => Block[]): Block => sideBySide(sources.map(blocksOf), column);
  const lab = review.labResult ? piecesOf(labResultText(report, review.labResult), width) : [];
  const top = [
    bySource((own) => [
      heading(titleWithSource(report, t('report.keyNumbers'), own), column),
      ...keyTiles(own, report, column),
    ]),
    ...lab.map((piece) => paragraph(piece, width, 'note')),
    bySource((own) => rangeTable(own, report, column)),
    ...keyNotes(report),
    ...yourTargets(report),
  ];
  const typicalDays = (plotHeight: number): Block =>
    bySource((own) =>
      chartBlocks(typicalDayChart(onSharedScale(own), pageCanvas(report, plotHeight, column))),
    );
  const bottom = [partsOfDay(report), questions(report)];
  const spare = height - heightOf([...top, typicalDays(PLOT_HEIGHT.min), ...bottom.flat()]);
  const plotHeight = Math.min(PLOT_HEIGHT.min + Math.max(0, spare), PLOT_HEIGHT.max);
  return [[...top, typicalDays(plotHeight)], ...bottom];
}
