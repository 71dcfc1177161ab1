import { type Amount, AMOUNTS } from '../charts/amounts';
import { type Canvas, type Drawing, type Label, rectangle, type Shape } from '../charts/drawing';
import { glucoseScale, tenth } from '../charts/plot';
import { traceOf } from '../charts/trace';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Medication } from '../medication';
import { seriesWithin, type SourcedSeries } from '../readings';
import { textWidth } from '../textWidth';
import type { InstantSpan, Moment } from '../time';
import { amountOf, momentsWithin } from './logged';
import type { PeriodRecords } from './records';

const PLOT_HEIGHT = 56;
const MARGIN = 5;
const LANE_HEIGHT = 11;
const LOWEST_MGDL = 40;

/** The signs for amounts in text. Their shapes tell them apart without colour. */
export const AMOUNT_SIGNS: Record<Amount, string> = { carbs: '◆', rapid: '●', basal: '■' };

const AMOUNT_MARKS: Record<Amount, (x: number, y: number) => string> = {
  carbs: (x, y) => `M${x} ${y - 5}l5 5-5 5-5-5z`,
  rapid: (x, y) => `M${x} ${y - 4}a4 4 0 0 0 0 8a4 4 0 0 0 0-8z`,
  basal: (x, y) => rectangle(tenth(x - 4), y - 4, 8, 8),
};

export interface TraceWindow {
  from: Moment;
  to: Moment;
  /** The part that the row is about. */
  marked: InstantSpan;
}

export function readingsInWindow(series: SourcedSeries, { from, to }: TraceWindow): SourcedSeries {
  return seriesWithin(series, { fromMs: from.atMs, toMs: to.atMs });
}

/** A few hours of readings over the in-range band, with carbs and doses marked beneath. */
export function smallTrace(
  { around, entriesAround }: Pick<PeriodRecords, 'around' | 'entriesAround'>,
  { from, to, marked }: TraceWindow,
  medications: Medication[],
  { format, width, fontSize }: Canvas,
): Drawing {
  const span = { fromMs: from.atMs, toMs: to.atMs };
  const series = seriesWithin(around, span);
  const entries = momentsWithin(entriesAround, span);
  const box = { left: MARGIN, top: MARGIN, width: width - 2 * MARGIN, height: PLOT_HEIGHT };
  // Most rows get the same scale, so that they can be compared down the list.
  const y = glucoseScale(
    box,
    Math.min(LOWEST_MGDL, ...series.mgdl),
    Math.max(RANGE_LIMITS_MGDL.veryHigh, ...series.mgdl),
  );
  const isDense = series.isSensor.includes(1);
  const { x, band, line, marks, meterMarks } = traceOf(series, {
    span,
    box,
    y,
    isDense,
    unit: format.glucoseUnit,
  });

  let bottom = PLOT_HEIGHT + 2 * MARGIN;
  const lanes = AMOUNTS.flatMap((amount): Shape | [] => {
    const logged = entries.filter((entry) => amountOf(entry, amount, medications));
    if (logged.length === 0) return [];
    const middle = (bottom += LANE_HEIGHT) - MARGIN;
    return { ink: amount, path: logged.map(({ atMs }) => AMOUNT_MARKS[amount](x(atMs), middle)).join('') };
  });
  const edges = [...new Set([marked.fromMs, marked.toMs])].map((atMs) => `M${x(atMs)} 0V${bottom}`);
  const first: Label = { text: format.time(from), x: 0, y: bottom + fontSize, anchor: 'start' };
  const last: Label = { ...first, text: format.time(to), x: width, anchor: 'end' };

  return {
    width,
    fontSize,
    height: Math.ceil(bottom + fontSize * 1.2),
    shapes: [
      { path: rectangle(0, band.top, width, band.height), ink: 'band' },
      { path: edges.join(''), ink: 'line', stroke: 1, dashes: [3, 3] },
      { path: line, ink: 'line', stroke: 1 },
      ...marks.map(({ range, path }) => ({ path, ink: range, stroke: isDense ? 3.2 : 8 })),
      ...meterMarks.map(({ range, path }) => ({ path, ink: range, stroke: 8 })),
      { path: lanes.length > 0 ? `M0 ${PLOT_HEIGHT + 2 * MARGIN - 1}h${width}` : '', ink: 'grid', stroke: 1 },
      ...lanes,
    ],
    labels: textWidth(`${first.text} ${last.text}`, fontSize) <= width ? [first, last] : [first],
  };
}
