import { extent, group, range, sort } from 'd3-array';
import { cappedPlotBox, CEILING_MGDL, glucoseAxis, hourLabels } from '../charts/axes';
import { hourTicks, instantsOf } from '../charts/dayAxis';
import type { Drawing, Label, Shape } from '../charts/drawing';
import { keptBetween, placeLabel } from '../charts/labels';
import { traceOf } from '../charts/trace';
import { joinWords } from '../diary/words';
import { INSULIN_KINDS } from '../medication';
import { dayRuns, readingAt, type ReadingSeries, seriesOfRuns } from '../readings';
import { amountOf } from '../review/logged';
import { lowCount } from '../review/lows';
import { valueStatistics } from '../statistics';
import { textWidth } from '../textWidth';
import { type Day, dayOf } from '../time';
import { type Block, columnWidth, paragraph, sideBySide } from './blocks';
import { pageCanvas, picture } from './figure';
import type { Report } from './report';
import { amountsKey, dayWithPart, meanAndShare, moreInLogbook, signedAmount } from './wording';

const FONT_SIZE = 9;
/** Fourteen days then fit on a page of either paper. */
const PLOT_HEIGHT = 60;
/** How far beneath a plot its rows of text are. Amounts that would touch go on further rows. */
const ROWS = { hours: [10], amounts: [20, 30, 40] };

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

/** A small curve for each day, in two columns and all on one scale, with its carbs and doses beneath. */
export function dayCurves(days: Day[], report: Report): Block[] {
  const { review, format, medications } = report;
  const width = columnWidth(report.width, 2);
  const canvas = { ...pageCanvas(report, PLOT_HEIGHT, width), fontSize: FONT_SIZE };
  const [runs, entriesByDay] = [dayRuns(review.allReadings), group(report.entries, dayOf)];
  const shown = review.days.filter(({ day }) => days.includes(day));
  const [lowest = 0, highest = 0] = extent(shown.flatMap(({ min, max }) => [min, max]));
  const box = cappedPlotBox(canvas, highest);
  const bottom = box.top + box.height;
  const { y, ...axis } = glucoseAxis(canvas, box, lowest, highest, CEILING_MGDL);
  const empty = { ...axis, width, height: bottom + ROWS.amounts.at(-1)! + 3, fontSize: FONT_SIZE };
  let leftOut = 0;

  function curveOf(day: Day, series: ReadingSeries): Drawing {
    const entries = entriesByDay.get(day) ?? [];
    const ends = series.atMs.length > 0 ? [0, series.atMs.length - 1] : [];
    const moments = sort([...ends.map((index) => readingAt(series, index)), ...entries], ({ atMs }) => atMs);
    if (moments.length === 0) return empty;
    const span = instantsOf({ firstDay: day, lastDay: day }, moments);
    const frame = { span, box, y, unit: format.glucoseUnit };
    const { x, line, marks, isDense, meterMarks } = traceOf(series, frame);
    const hours = hourTicks(span, hourLabels(canvas, box), moments);

    const labels: Label[] = [];
    function place(label: Omit<Label, 'y'>, rows: number[]): boolean {
      const places = rows.map((row) => keptBetween(0, width, { ...label, y: bottom + row }, FONT_SIZE));
      return placeLabel(labels, places, FONT_SIZE);
    }
    for (const { atMs, text } of hours) place({ text, x: x(atMs) }, ROWS.hours);
    // Doses come first, so they are the last to be left out. Each label starts at its time.
    for (const ink of [...INSULIN_KINDS, 'carbs' as const]) {
      for (const entry of entries.filter((one) => amountOf(one, ink, medications) !== null)) {
        const text = signedAmount(report, ink, amountOf(entry, ink, medications)!);
        const middle = x(entry.atMs) + textWidth(text.slice(1), FONT_SIZE) / 2;
        if (!place({ text, ink, x: middle }, ROWS.amounts)) leftOut++;
      }
    }
    const dotSize = (ink: string): number => (!isDense ? 5 : ink === 'low' || ink === 'veryLow' ? 3.4 : 1.8);
    const shapes: Shape[] = [
      { path: hours.map(({ atMs }) => `M${x(atMs)} ${box.top}V${bottom}`).join(''), ink: 'grid', stroke: 1 },
      { path: line, ink: 'median', stroke: 1 },
      ...marks.map(({ range: ink, path }) => ({ path, ink, stroke: dotSize(ink) })),
      ...meterMarks.map(({ range: ink, path }) => ({ path, ink, stroke: 5 })),
    ];
    return { ...empty, shapes: [...axis.shapes, ...shapes], labels: [...axis.labels, ...labels] };
  }

  const curves = days.map((day) => {
    const series = seriesOfRuns(review.allReadings, runs.get(day) ?? []);
    const caption = captionOf(day, series, report);
    return [paragraph(caption, width, 'flag'), picture(curveOf(day, series), caption)];
  });
  const rows = range(0, days.length, 2).map((start) => sideBySide(curves.slice(start, start + 2), width));
  const key = joinWords([amountsKey(report), leftOut > 0 && moreInLogbook(report, leftOut)], '. ');
  return [...rows, paragraph(key, report.width, 'aside')];
}
