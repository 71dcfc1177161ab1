import { extent, group, range } from 'd3-array';
import { CEILING_MGDL, glucoseAxis, hourLabels, plotBox } from '../charts/axes';
import { hourTicks, instantsOf } from '../charts/dayAxis';
import type { Canvas, Drawing, Label } from '../charts/drawing';
import { keptBetween, overlap, withoutOverlaps } from '../charts/labels';
import { across, type Box, type Scale } from '../charts/plot';
import { traceOf } from '../charts/trace';
import { joinWords } from '../diary/words';
import type { Entry } from '../entry';
import { INSULIN_KINDS } from '../medication';
import { dayRuns, readingAt, type ReadingSeries, seriesOfRuns } from '../readings';
import { amountOf } from '../review/logged';
import { lowCount } from '../review/lows';
import { valueStatistics } from '../statistics';
import { textWidth } from '../textWidth';
import { type Day, DAY_MS, dayOf } from '../time';
import { type Block, columnWidth, paragraph, sideBySide } from './blocks';
import { pageCanvas, picture, svg } from './figure';
import type { Report } from './report';
import { amountsKey, dayWithPart, meanAndShare, moreInLogbook, signedAmount } from './wording';

const COLUMNS = 2;
const FONT_SIZE = 9;
/** Fourteen days then fit on a page of either paper. */
const PLOT_HEIGHT = 66;
const AMOUNT_ROW = 10;
/** Amounts that would touch go on further rows. */
const AMOUNT_ROWS = 3;
/** The height that a day takes beyond its plot: margins and the rows of amounts. */
const AROUND_PLOT = 6 + AMOUNT_ROWS * AMOUNT_ROW + 4;

interface DayCurve extends Drawing {
  /** The carbs and doses that had no room. */
  leftOut: number;
}

/** Labels for carbs and doses, each starting at its time. One that has no room is undefined. */
function amountLabels(
  entries: Entry[],
  report: Report,
  canvas: Canvas,
  x: Scale,
  top: number,
): (Label | undefined)[] {
  const placed: Label[] = [];
  // Doses come first, so they are the last to be left out.
  return [...INSULIN_KINDS, 'carbs' as const].flatMap((ink) =>
    entries.flatMap((entry) => {
      const value = amountOf(entry, ink, report.medications);
      if (value === null) return [];
      const text = signedAmount(report, ink, value);
      const middle = x(entry.atMs) + textWidth(text.slice(1), FONT_SIZE) / 2;
      const free = range(AMOUNT_ROWS)
        .map((row) => ({ text, ink, x: middle, y: top + (row + 1) * AMOUNT_ROW }))
        .map((label) => keptBetween(0, canvas.width, label, FONT_SIZE))
        .find((label) => !placed.some((other) => overlap(label, other, FONT_SIZE)));
      if (free) placed.push(free);
      return [free];
    }),
  );
}

function boxOf(canvas: Canvas): Box {
  return plotBox(canvas, [`${canvas.format.glucose(CEILING_MGDL)}+`]);
}

function dayCurve(
  day: Day,
  series: ReadingSeries,
  entries: Entry[],
  limits: [number, number],
  report: Report,
  canvas: Canvas,
): DayCurve {
  const { width, format } = canvas;
  const box = boxOf(canvas);
  const { y, shapes, labels } = glucoseAxis(canvas, box, ...limits, CEILING_MGDL);
  const bottom = box.top + box.height;
  const frame = { width, height: box.height + AROUND_PLOT, fontSize: FONT_SIZE };
  const ends =
    series.atMs.length > 0 ? [readingAt(series, 0), readingAt(series, series.atMs.length - 1)] : [];
  const moments = [...ends, ...entries].sort((a, b) => a.atMs - b.atMs);
  if (moments.length === 0) return { ...frame, shapes, labels, leftOut: 0 };

  const span = instantsOf({ firstDay: day, lastDay: day }, moments);
  const { x, line, marks, isDense, meterMarks } = traceOf(series, { span, box, y, unit: format.glucoseUnit });
  const hours = hourTicks(span, hourLabels(canvas, box), moments);
  // After a flight or a clock change the column's hours do not fit this day, so it gets its own.
  const ownHours =
    span.toMs - span.fromMs === DAY_MS
      ? []
      : hours.map(({ atMs, text }) =>
          keptBetween(box.left, width, { text, x: x(atMs), y: box.top + FONT_SIZE }, FONT_SIZE),
        );
  const amounts = amountLabels(entries, report, canvas, x, bottom + 1);
  return {
    ...frame,
    shapes: [
      ...shapes,
      { path: hours.map(({ atMs }) => `M${x(atMs)} ${box.top}V${bottom}`).join(''), ink: 'grid', stroke: 1 },
      { path: line, ink: 'median', stroke: 1 },
      ...marks.map(({ range: ink, path }) => {
        const isLow = ink === 'low' || ink === 'veryLow';
        return { path, ink, stroke: isDense ? (isLow ? 3.4 : 1.8) : 5 };
      }),
      ...meterMarks.map(({ range: ink, path }) => ({ path, ink, stroke: 5 })),
    ],
    labels: [
      ...labels,
      ...withoutOverlaps(ownHours, FONT_SIZE),
      ...amounts.filter((label) => label !== undefined),
    ],
    leftOut: amounts.filter((label) => !label).length,
  };
}

/** The hours, once above and once beneath a column of days. */
function hourStrip(canvas: Canvas): Block {
  const box = boxOf(canvas);
  const x = across(box, 0, 24);
  const labels = Array.from(hourLabels(canvas, box), ([hour, text]) => ({ text, x: x(hour), y: 10 }));
  const strip = { width: canvas.width, height: 12, fontSize: FONT_SIZE, shapes: [], labels };
  return { html: svg(strip), height: strip.height };
}

function captionOf(day: Day, series: ReadingSeries, report: Report): string {
  const { t, format, review } = report;
  const statistics = valueStatistics(series.mgdl, format.glucoseUnit);
  const lows = review.lows.filter((low) => low.day === day).length;
  return joinWords([
    dayWithPart(report, day, 'weekdayDayMonth'),
    statistics ? t('report.dayFigures', meanAndShare(report, statistics)) : t('review.logbook.noReadings'),
    lows > 0 && lowCount(report, lows),
  ]);
}

/** A small curve for each day, all on one scale, with its carbs and doses beneath. */
export function dayCurves(days: Day[], report: Report, width: number): Block[] {
  const { review } = report;
  const column = columnWidth(width, COLUMNS);
  const canvas = { ...pageCanvas(report, column, PLOT_HEIGHT), fontSize: FONT_SIZE };
  const runs = dayRuns(review.allReadings);
  const entries = group(report.entries, dayOf);
  const shown = review.days.filter(({ day }) => days.includes(day));
  const limits = extent(shown.flatMap(({ min, max }) => [min, max])) as [number, number];

  let leftOut = 0;
  const curves = days.map((day) => {
    const series = seriesOfRuns(review.allReadings, runs.get(day) ?? []);
    const caption = captionOf(day, series, report);
    const curve = dayCurve(day, series, entries.get(day) ?? [], limits, report, canvas);
    leftOut += curve.leftOut;
    return [paragraph(caption, column, 'flag'), picture(curve, caption)];
  });
  const strip = sideBySide(Array(COLUMNS).fill([hourStrip(canvas)]), column);
  const rows = range(0, days.length, COLUMNS).map((start) => ({
    ...sideBySide(curves.slice(start, start + COLUMNS), column),
    repeats: [strip],
  }));
  const key = joinWords([amountsKey(report), leftOut > 0 && moreInLogbook(report, leftOut)], '. ');
  return [{ ...strip, keepsWithNext: true }, ...rows, strip, paragraph(key, width, 'aside')];
}
