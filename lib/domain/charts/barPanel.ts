import { nice, sum } from 'd3-array';
import { shownCarbs } from '../carbs';
import type { Day } from '../time';
import type { DayTotals } from '../totals';
import { type Amount, amountIn } from './amounts';
import { type Axis, valueAxis } from './axes';
import type { Canvas, Label, Shape } from './drawing';
import { type Box, tenth, upwards } from './plot';
import type { Slots } from './slots';

/** Stripes tell basal from rapid without colour, however thin the bars. */
const STRIPES: Shape['dashes'] = [3, 1.5];
/** So that a logged 0 g differs from a day with nothing logged. */
const MIN_BAR = 1;
/** Today's bars are paler, since the day is not over. */
const PART_DAY_OPACITY = 0.4;

export interface Panel {
  name: string;
  /** From the bottom of the stack upwards. */
  amounts: Amount[];
  days: { day: Day; isWhole: boolean; heights: (number | null)[] }[];
  /** The top of the scale: a round number at or above the tallest stack. */
  top: number;
}

/** Null if none of these amounts was logged. Heights are in the user's unit. */
export function panelOf(
  name: string,
  amounts: Amount[],
  columns: { totals: DayTotals; isWhole: boolean }[],
  { format }: Canvas,
): Panel | null {
  const shown = (day: DayTotals, amount: Amount): number | null => {
    const value = amountIn(day, amount);
    return value !== null && amount === 'carbs' ? shownCarbs(value, format) : value;
  };
  const days = columns.map(({ totals, isWhole }) => ({
    day: totals.day,
    isWhole,
    heights: amounts.map((amount) => shown(totals, amount)),
  }));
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

export function barLook(amount: Amount, width: number, isWhole = true): Omit<Shape, 'path'> {
  const look = { ink: amount, opacity: isWhole ? undefined : PART_DAY_OPACITY };
  return amount === 'basal' ? { ...look, stroke: width, dashes: STRIPES } : look;
}

/** Stacked bars on a scale of their own. */
export function drawPanel({ name, amounts, days, top }: Panel, box: Box, slots: Slots, canvas: Canvas): Axis {
  const y = upwards(box, 0, top);
  const width = tenth(Math.min(24, slots.width * 0.72));
  const bars = amounts.flatMap((amount, level) => {
    const paths = { whole: '', part: '' };
    for (const { day, isWhole, heights } of days) {
      const height = heights[level] ?? null;
      if (height === null) continue;
      const base = level === 0 ? 0 : sum(heights.slice(0, level));
      const [bottom, peak] = [y(base), y(base + height)];
      paths[isWhole ? 'whole' : 'part'] += bar(
        amount,
        slots.x(day),
        bottom,
        Math.min(peak, bottom - MIN_BAR),
        width,
      );
    }
    return [
      { path: paths.whole, ...barLook(amount, width) },
      { path: paths.part, ...barLook(amount, width, false) },
    ];
  });
  const ticks = [top, 0].map((value) => ({ y: y(value), text: canvas.format.number(value) }));
  const axis = valueAxis(canvas, box, ticks);
  const nameY = box.top - canvas.fontSize * 0.9;
  const heading: Label = { text: name, x: 0, y: nameY, anchor: 'start', ink: 'text', bold: true };
  return { shapes: [...axis.shapes, ...bars], labels: [heading, ...axis.labels] };
}
