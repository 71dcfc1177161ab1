import { range } from 'd3-array';
import { RANGE_LIMITS_MGDL, shownGlucose, toMgdl } from '../glucose';
import type { DaySpan } from '../time';
import { type Canvas, type Label, rectangle, type Shape } from './drawing';
import { keptBetween, textWidth, withoutOverlaps } from './labels';
import { dayCount } from './period';
import { across, type Box, glucoseScale, inRangeStrip, type Scale } from './plot';

/** Room for a dot on the edge of a plot. */
const MARGIN = 5;
const LABEL_GAP = 8;
const ROUND_STEP = { mgdl: 50, mmol: 2 };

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

/** The in-range band and the limits, on a scale that holds every reading. */
export function glucoseAxis(canvas: Canvas, box: Box, minMgdl: number, maxMgdl: number): Axis & { y: Scale } {
  const { format } = canvas;
  const { low, high, veryHigh, veryLow } = RANGE_LIMITS_MGDL;
  const step = ROUND_STEP[format.glucoseUnit];
  const roundedMax = toMgdl(
    Math.ceil(shownGlucose(maxMgdl, format.glucoseUnit) / step) * step,
    format.glucoseUnit,
  );
  const top = maxMgdl > veryHigh ? roundedMax : veryHigh;
  const y = glucoseScale(box, Math.min(minMgdl, veryLow), Math.max(top, maxMgdl));
  const ticks = [...new Set([low, high, top, veryHigh])].map((mgdl) => ({
    y: y(mgdl),
    text: format.glucose(mgdl),
  }));
  const { shapes, labels } = valueAxis(canvas, box, ticks);
  const band = inRangeStrip(y);
  return {
    y,
    labels,
    shapes: [{ path: rectangle(box.left, band.top, box.width, band.height), ink: 'band' }, ...shapes],
  };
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

/** Gives each day a slot of equal width. The scale gives a slot's middle. */
export function daySlots(box: Box, span: DaySpan): { x: Scale; slot: number } {
  return { x: across(box, span.firstDay - 0.5, span.lastDay + 0.5), slot: box.width / dayCount(span) };
}

/** Every weekday of a week if they fit, or else dates at even steps back from the last day. */
export function dayTicks(
  { format, fontSize }: Canvas,
  box: Box,
  span: DaySpan,
): { x: number; text: string }[] {
  const { x, slot } = daySlots(box, span);
  const every = (step: number, style: 'weekday' | 'dayMonth'): { x: number; text: string }[] =>
    range(span.lastDay, span.firstDay - 1, -step).map((day) => ({
      x: x(day),
      text: format.date(day, style),
    }));
  if (dayCount(span) <= 7 && slot >= fontSize * 2.7) return every(1, 'weekday');
  // The last label is pushed inwards by up to half its width.
  const room = textWidth(`0${format.date(span.lastDay, 'dayMonth')}`, fontSize) * 1.5;
  return every(Math.ceil(room / slot), 'dayMonth');
}
