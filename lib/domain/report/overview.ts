import { max, range } from 'd3-array';
import { contextAverages, meanWithArrow, targetName, withoutContextNote } from '../charts/contexts';
import { rectangle, type Shape } from '../charts/drawing';
import { keyFigures } from '../charts/figures';
import { tenth } from '../charts/plot';
import { MIN_READINGS, type Review, withSource } from '../charts/review';
import { READING_SOURCES } from '../charts/sensor';
import { typicalDayChart } from '../charts/typicalDay';
import { BLANK, partHours, partLows, partName, titleWithSource } from '../charts/wording';
import { joinWords } from '../diary/words';
import { GLUCOSE_RANGES, RANGE_LIMITS_MGDL } from '../glucose';
import { rangeShares, type ValueStatistics } from '../statistics';
import {
  type Block,
  type Cell,
  columnWidth,
  heading,
  heightOf,
  paragraph,
  piecesOf,
  sideBySide,
  tableOf,
} from './blocks';
import { chartBlocks, pageCanvas, svg } from './figure';
import { keyNumbers } from './keyNumbers';
import type { Report, Room } from './report';

const PLOT_HEIGHT = { min: 110, max: 300 };
/** More questions than this run on in one paragraph. */
const MAX_QUESTION_LINES = 8;

/** The sensor first, if the period is split. */
function sourcesOf(review: Review): Review[] {
  return review.other ? READING_SOURCES.map((source) => withSource(review, source)) : [review];
}

/** Two charts side by side are read against each other, so the axis of each holds both sources' readings. */
function onSharedScale(review: Review): Review {
  const [own, other] = [review.statistics, review.other?.statistics];
  if (!own || !other) return review;
  const [minMgdl, maxMgdl] = [Math.min(own.minMgdl, other.minMgdl), Math.max(own.maxMgdl, other.maxMgdl)];
  return { ...review, statistics: { ...own, minMgdl, maxMgdl } };
}

function keyNotes(report: Report, width: number): Block[] {
  const { t, format, review, settings } = report;
  const sources = sourcesOf(review).filter(({ statistics }) => (statistics?.count ?? 0) >= MIN_READINGS);
  if (sources.length === 0) return [];
  const wasNote = sources.map((own) => keyFigures(own, report)!.wasNote).find(Boolean) ?? null;
  const notes = joinWords(
    [
      t('report.readingsNotTime'),
      sources.some(({ source }) => source === 'sensor') &&
        t(`report.goals.${settings.targetSet === 'older' ? 'older' : 'adults'}`),
      wasNote && `${wasNote}.`,
    ],
    ' ',
  );
  const lows = t('report.lowsOfBoth', {
    limit: format.glucoseWithUnit(RANGE_LIMITS_MGDL.low),
    lows: format.count(review.lows.length),
  });
  return [...(review.other ? [paragraph(lows, width, 'subheading')] : []), paragraph(notes, width, 'aside')];
}

/** In range is pale, so that what lies below and above it stands out in black and white too. */
function rangeBar({ rangeCounts, count }: ValueStatistics, width: number): Cell {
  let left = 0;
  const shapes = GLUCOSE_RANGES.flatMap((ink): Shape | [] => {
    const [start, length] = [left, (width * rangeCounts[ink]) / count];
    left += length;
    const path = rectangle(tenth(start), 2, tenth(Math.max(1, length - 1)), 9);
    return length > 0 ? { path, ink, opacity: ink === 'inRange' ? 0.35 : 1 } : [];
  });
  return { text: '', html: svg({ width, height: 12, fontSize: 0, shapes, labels: [] }) };
}

function partsOfDay(report: Report, width: number): Block[] {
  const { t, format, review } = report;
  if (!review.statistics) return [];
  const sources = sourcesOf(review);
  const table = tableOf(width, [
    [t('review.partOfDay'), 19],
    ...sources.flatMap((own): [string, number][] => [
      [titleWithSource(report, t('charts.figure.mean.label'), own), own.other ? 15 : 11],
      [t('charts.figure.inRange.label'), 12],
      ['', own.other ? 10 : 36],
      ...(own.other ? [] : [[t('charts.count'), 11] as [string, number]]),
    ]),
    [t('charts.figure.lows.label'), 9],
  ]);
  const lowsAt = (index: number): string =>
    partLows(format, (sources.find(({ parts }) => parts[index]!.statistics) ?? review).parts[index]!);
  const rows = review.parts.map(({ part, lowCount }, index) =>
    table.row([
      `${partName(report, part)} ${partHours(report, part)}`,
      ...sources.flatMap(({ parts, other }): Cell[] => {
        const { statistics } = parts[index]!;
        const count = other ? [] : [format.count(statistics?.count ?? 0)];
        if (!statistics) return [BLANK, BLANK, '', ...count];
        return [
          { text: format.glucose(statistics.meanMgdl), isBold: true },
          format.share(rangeShares(statistics).inRange),
          rangeBar(statistics, table.roomAt(3) - 10),
          ...count,
        ];
      }),
      { text: lowsAt(index), isBold: lowCount > 0, className: lowCount > 0 ? 'low' : '' },
    ]),
  );
  return [heading(t('charts.byPart.title'), width), table.head, ...rows];
}

function contexts(report: Report, width: number): Block[] {
  const { t, format, review, settings } = report;
  const averages = contextAverages(review, format.targets, format.glucoseUnit).filter(
    ({ count }) => count >= MIN_READINGS,
  );
  if (averages.length === 0) return [];
  const targetSet = joinWords(
    [
      t(`profile.targets.sets.${settings.targetSet}`),
      settings.targetSet === 'ru' && `A1c <${format.number(settings.individualA1c ?? 0, 1)}%`,
    ],
    ', ',
  );
  const table = tableOf(width, [
    [t('report.context'), 19],
    [t('charts.figure.mean.label'), 11],
    [t('report.target'), 34],
    [t('report.withinTarget'), 14],
    [t('charts.count'), 20],
  ]);
  const rows = averages.map((average) =>
    table.row([
      format.contextName(average.context),
      { text: meanWithArrow(average, report), isBold: true },
      targetName(average, report, settings.targetSet),
      average.against ? format.share(average.against.within) : BLANK,
      format.count(average.count),
    ]),
  );
  const notes = joinWords([t('report.targetSet', { targetSet }), withoutContextNote(review, report)], ' ');
  return [heading(t('charts.contexts.title'), width), table.head, ...rows, paragraph(notes, width, 'aside')];
}

function questions({ t, options }: Report, width: number): Block[] {
  const lines = options.questions.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  if (lines.length === 0) return [];
  const texts = lines.length > MAX_QUESTION_LINES ? [lines.join(' • ')] : lines;
  const pieces = texts.flatMap((text) => piecesOf(text, width));
  return [heading(t('report.options.questions'), width), ...pieces.map((piece) => paragraph(piece, width))];
}

/** Page one, which must be enough for a doctor who reads no further, and what it has no room for. */
export function overview(report: Report, { width, height }: Room): { blocks: Block[]; leftOver: Block[] } {
  const { t, review } = report;
  const sources = sourcesOf(review);
  const column = columnWidth(width, sources.length);
  const keys = sources.map((own) => [
    [heading(titleWithSource(report, t('report.keyNumbers'), own), column)],
    ...keyNumbers(own, report, column),
  ]);
  const top = [
    ...range(max(keys, (bands) => bands.length)!).map((band) =>
      sideBySide(
        keys.map((bands) => bands[band] ?? []),
        column,
      ),
    ),
    ...keyNotes(report, width),
  ];
  const typicalDays = (plotHeight: number): Block =>
    sideBySide(
      sources.map((own) =>
        chartBlocks(typicalDayChart(onSharedScale(own), pageCanvas(report, column, plotHeight))),
      ),
      column,
    );

  const [bottom, leftOver] = [partsOfDay(report, width), [] as Block[]];
  let spare = height - heightOf([...top, typicalDays(PLOT_HEIGHT.min), ...bottom]);
  for (const blocks of [contexts(report, width), questions(report, width)]) {
    const fits = heightOf(blocks) <= spare;
    (fits ? bottom : leftOver).push(...blocks);
    if (fits) spare -= heightOf(blocks);
  }
  const plotHeight = Math.min(PLOT_HEIGHT.min + Math.max(0, spare), PLOT_HEIGHT.max);
  return { blocks: [...top, typicalDays(plotHeight), ...bottom], leftOver };
}
