import { nice, sum } from 'd3-array';
import { shownCarbs } from '../carbs';
import type { Day, DaySpan } from '../time';
import type { DayTotals } from '../totals';
import { type Amount, amountIn } from './amounts';
import { type Axis, daySlots, valueAxis } from './axes';
import type { Canvas, Label, Shape } from './drawing';
import { type Box, tenth, upwards } from './plot';

/** Stripes tell basal from rapid without colour, however thin the bars. */
const STRIPES: Shape['dashes'] = [3, 1.5];
/** So that a logged 0 g differs from a day with nothing logged. */
const MIN_BAR = 1;

export interface Panel {
  name: string;
  /** From the bottom of the stack upwards. */
  amounts: Amount[];
  days: { day: Day; heights: (number | null)[] }[];
  /** A round number that no stack passes. */
  top: number;
}

/** Null if none of these amounts was logged. Heights are in the user's unit. */
export function panelOf(
  name: string,
  amounts: Amount[],
  totals: DayTotals[],
  { format }: Canvas,
): Panel | null {
  const shown = (day: DayTotals, amount: Amount): number | null => {
    const value = amountIn(day, amount);
    return value !== null && amount === 'carbs' ? shownCarbs(value, format) : value;
  };
  const days = totals.map((day) => ({ day: day.day, heights: amounts.map((amount) => shown(day, amount)) }));
  if (days.every(({ heights }) => heights.every((height) => height === null))) return null;
  const tallest = Math.max(1, ...days.map(({ heights }) => sum(heights)));
  return { name, amounts, days, top: nice(0, tallest, 4)[1] };
}

function bar(amount: Amount, x: number, bottom: number, top: number, width: number): string {
  if (amount === 'basal') return `M${x} ${bottom}V${top}`;
  const radius = tenth(Math.min(3, width / 4, bottom - top));
  const [left, right] = [tenth(x - width / 2), tenth(x + width / 2)];
  const corner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return `M${left} ${bottom}V${top + radius}${corner(radius, -radius)}H${right - radius}${corner(radius, radius)}V${bottom}z`;
}

export function barLook(amount: Amount, width: number): Omit<Shape, 'path'> {
  return amount === 'basal' ? { ink: amount, stroke: width, dashes: STRIPES } : { ink: amount };
}

/** Stacked bars on a scale of their own. */
export function drawPanel(
  { name, amounts, days, top }: Panel,
  box: Box,
  span: DaySpan,
  canvas: Canvas,
): Axis {
  const y = upwards(box, 0, top);
  const { x, slot } = daySlots(box, span);
  const width = tenth(Math.min(24, slot * 0.72));
  const bars = amounts.map((amount, level) => {
    const paths = days.map(({ day, heights }) => {
      if (heights[level] === null) return '';
      const [bottom, peak] = [y(sum(heights.slice(0, level))), y(sum(heights.slice(0, level + 1)))];
      return bar(amount, x(day), bottom, Math.min(peak, bottom - MIN_BAR), width);
    });
    return { path: paths.join(''), ...barLook(amount, width) };
  });
  const ticks = [top, 0].map((value) => ({ y: y(value), text: canvas.format.number(value) }));
  const axis = valueAxis(canvas, box, ticks);
  const nameY = box.top - canvas.fontSize * 0.9;
  const heading: Label = { text: name, x: 0, y: nameY, anchor: 'start', ink: 'text', bold: true };
  return { shapes: [...axis.shapes, ...bars], labels: [heading, ...axis.labels] };
}
