import { range } from 'd3-array';
import { RANGE_LIMITS_MGDL, shownGlucose, toMgdl } from '../glucose';
import type { Target } from '../targets';
import { textWidth } from '../textWidth';
import { type Canvas, type Label, rectangle, type Shape } from './drawing';
import { keptBetween, withoutOverlaps } from './labels';
import { type Box, glucoseScale, type Scale, tenth } from './plot';

/** Room for a dot on the edge of a plot. */
const MARGIN = 5;
const LABEL_GAP = 8;
const ROUND_STEP = { mgdl: 50, mmol: 2 };
/** Labelled where the limits leave room, in the user's unit. */
const ROUND_VALUES = { mgdl: [120, 300, 350, 500], mmol: [7, 18, 26] };
/** The least distance from one of those to another label, in ems. */
const ROUND_VALUE_GAP = 1.4;

/** A few very high readings would otherwise squeeze the part of a chart that is read most. */
export const CEILING_MGDL = 400;

export interface Axis {
  shapes: Shape[];
  labels: Label[];
}

/** The height of one row of labels. */
export function rowHeight({ fontSize }: Canvas): number {
  return Math.round(fontSize * 1.35);
}

/** Leaves a gutter that holds any glucose value, and these texts. */
export function plotBox(canvas: Canvas, others: string[] = []): Box {
  const { width, plotHeight, fontSize, format } = canvas;
  const texts = [format.glucose(RANGE_LIMITS_MGDL.veryHigh), ...others];
  const left = Math.max(...texts.map((text) => textWidth(text, fontSize))) + LABEL_GAP;
  return { left, top: Math.ceil(fontSize * 0.6), width: width - left - MARGIN, height: plotHeight };
}

/** A grid line and a label for each tick. Where labels would touch, the earlier tick is kept. */
export function valueAxis({ fontSize }: Canvas, box: Box, ticks: { y: number; text: string }[]): Axis {
  const drop = fontSize * 0.36;
  const labels = withoutOverlaps(
    ticks.map(({ y, text }) => ({ text, x: box.left - LABEL_GAP, y: y + drop, anchor: 'end' })),
    fontSize,
  );
  const path = ticks.map(({ y }) => `M${box.left} ${y}h${box.width}`).join('');
  return { labels, shapes: [{ path, ink: 'grid', stroke: 1 }] };
}

/**
 * The band and its limits: 70–180, or a target. The scale holds every reading, or puts those past `ceilingMgdl` on
 * its edge.
 */
export function glucoseAxis(
  canvas: Canvas,
  box: Box,
  minMgdl: number,
  maxMgdl: number,
  ceilingMgdl = Infinity,
  target?: Target,
): Axis & { y: Scale } {
  const { format, fontSize } = canvas;
  const { veryHigh, veryLow } = RANGE_LIMITS_MGDL;
  const [low, high] = [target?.lowMgdl ?? RANGE_LIMITS_MGDL.low, target?.highMgdl ?? RANGE_LIMITS_MGDL.high];
  const unit = format.glucoseUnit;
  const roundedMax = toMgdl(
    Math.ceil(shownGlucose(maxMgdl, unit) / ROUND_STEP[unit]) * ROUND_STEP[unit],
    unit,
  );
  // A target's band is narrow, so its chart keeps no empty room up to 250.
  const leastTop = target ? Math.max(high, RANGE_LIMITS_MGDL.high) : veryHigh;
  const top = Math.min(maxMgdl > leastTop ? roundedMax : leastTop, ceilingMgdl);
  const scale = glucoseScale(box, Math.min(minMgdl, veryLow), Math.min(Math.max(top, maxMgdl), ceilingMgdl));
  const y: Scale = (mgdl) => scale(Math.min(mgdl, ceilingMgdl));

  const values = [...new Set([low, high, top])];
  for (const mgdl of [veryHigh, ...ROUND_VALUES[unit].map((value) => toMgdl(value, unit))]) {
    const gap = fontSize * (mgdl === veryHigh ? 1 : ROUND_VALUE_GAP);
    if (mgdl < top && values.every((other) => Math.abs(y(other) - y(mgdl)) >= gap)) values.push(mgdl);
  }
  const ticks = values.map((mgdl) => ({
    y: y(mgdl),
    text: mgdl === top && maxMgdl > ceilingMgdl ? andAbove(canvas, mgdl) : format.glucose(mgdl),
  }));
  const { shapes, labels } = valueAxis(canvas, box, ticks);
  return {
    y,
    labels,
    shapes: [
      { path: rectangle(box.left, y(high), box.width, tenth(y(low) - y(high))), ink: 'band' },
      ...shapes,
    ],
  };
}

function andAbove({ format }: Canvas, mgdl: number): string {
  return `${format.glucose(mgdl)}+`;
}

/** For an axis that stops at `CEILING_MGDL`, whose top label is wider when readings pass it. */
export function cappedPlotBox(canvas: Canvas, maxMgdl: number): Box {
  return plotBox(canvas, maxMgdl > CEILING_MGDL ? [andAbove(canvas, CEILING_MGDL)] : []);
}

/** A row of labels whose top is at `top`, each under a small tick. */
export function footAxis(
  canvas: Canvas,
  top: number,
  ticks: { x: number; text: string }[],
): Axis & { bottom: number } {
  const { width, fontSize } = canvas;
  const y = top + MARGIN + 4 + fontSize;
  const labels = ticks.map((tick) => keptBetween(0, width, { ...tick, y }, fontSize));
  const path = ticks.map(({ x }) => `M${x} ${top + MARGIN}v3`).join('');
  return {
    labels: withoutOverlaps(labels, fontSize),
    shapes: [{ path, ink: 'line', stroke: 1 }],
    bottom: y + Math.ceil(fontSize * 0.3),
  };
}

/** The hours of the day that there is room to label, by hour: "06:00", or "06" when cramped, or "6 AM". */
export function hourLabels({ format, fontSize }: Canvas, box: Box): Map<number, string> {
  const long = (hour: number): string => format.timeOfDay(hour * 60);
  const short = (hour: number): string => long(hour).replace(':00', '');
  const stepFor = (name: typeof long): number | undefined =>
    [3, 6, 12].find((hours) => (box.width * hours) / 24 >= textWidth(name(0), fontSize) + fontSize / 2);
  const name = format.uses24Hours && (stepFor(long) ?? 24) <= 6 ? long : short;
  return new Map(range(0, 24, stepFor(name) ?? 18).map((hour) => [hour, name(hour)]));
}
