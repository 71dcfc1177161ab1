import { max, nice } from 'd3-array';
import { shownCarbs } from '../carbs';
import type { DaySpan } from '../time';
import type { DayTotals } from '../totals';
import { type Amount, amountCell, amountIn, amountName, averageText, loggedAmounts } from './amounts';
import { type Axis, daySlots, dayTicks, footAxis, plotBox, rowHeight, valueAxis } from './axes';
import { type Canvas, type Chart, type KeyItem, type Shape, SWATCH_PATHS } from './drawing';
import { isSeveralDays } from './period';
import { type Box, tenth, upwards } from './plot';
import type { Review } from './review';

/** Stripes tell basal from rapid without colour, however thin the bars. */
const STRIPES: Shape['dashes'] = [3, 1.5];
/** So that a logged 0 g differs from a day with nothing logged. */
const MIN_BAR = 1;

interface Panel {
  name: string;
  /** From the bottom of the stack upwards. */
  amounts: Amount[];
}

function bar(amount: Amount, x: number, bottom: number, top: number, width: number): string {
  if (amount === 'basal') return `M${x} ${bottom}V${top}`;
  const radius = tenth(Math.min(3, width / 4, bottom - top));
  const [left, right] = [tenth(x - width / 2), tenth(x + width / 2)];
  const corner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return `M${left} ${bottom}V${top + radius}${corner(radius, -radius)}H${right - radius}${corner(radius, radius)}V${bottom}z`;
}

function look(amount: Amount, width: number): Omit<Shape, 'path'> {
  return amount === 'basal' ? { ink: amount, stroke: width, dashes: STRIPES } : { ink: amount };
}

/** Stacked bars on a scale of their own. */
function panelIn(
  box: Box,
  { name, amounts }: Panel,
  totals: DayTotals[],
  span: DaySpan,
  canvas: Canvas,
): Axis {
  const { format, fontSize } = canvas;
  const shown = (day: DayTotals, amount: Amount): number => {
    const value = amountIn(day, amount) ?? 0;
    return amount === 'carbs' ? shownCarbs(value, format) : value;
  };
  const stacked = (day: DayTotals, count: number): number =>
    amounts.slice(0, count).reduce((height, amount) => height + shown(day, amount), 0);
  const [, top] = nice(
    0,
    Math.max(
      1,
      max(totals, (day) => stacked(day, amounts.length))!,
    ),
    4,
  );
  const y = upwards(box, 0, top);
  const { x, slot } = daySlots(box, span);
  const width = tenth(Math.min(24, slot * 0.72));

  const bars = amounts.map((amount, level) => {
    const paths = totals.map((day) => {
      if (amountIn(day, amount) === null) return '';
      const bottom = y(stacked(day, level));
      return bar(amount, x(day.day), bottom, Math.min(y(stacked(day, level + 1)), bottom - MIN_BAR), width);
    });
    return { path: paths.join(''), ...look(amount, width) };
  });
  const axis = valueAxis(
    canvas,
    box,
    [top, 0].map((value) => ({ y: y(value), text: format.number(value) })),
  );
  const heading = {
    text: name,
    x: 0,
    y: box.top - fontSize * 0.9,
    anchor: 'start',
    ink: 'text',
    bold: true,
  } as const;
  return { shapes: [...axis.shapes, ...bars], labels: [heading, ...axis.labels] };
}

/** Null for a single day, or where no carbs or insulin were logged. */
export function dailyBarsChart({ span, totals }: Review, canvas: Canvas): Chart | null {
  if (totals.length === 0 || !isSeveralDays(span)) return null;
  const { t, format, width, fontSize } = canvas;
  const logged = loggedAmounts(totals);
  const panels = (
    [
      { name: t('charts.daily.insulinAxis'), amounts: ['basal', 'rapid'] },
      { name: `${t('common.carbs')}, ${format.carbUnitName}`, amounts: ['carbs'] },
    ] satisfies Panel[]
  ).filter(({ amounts }) => amounts.some((amount) => logged.includes(amount)));

  const plot = plotBox(canvas);
  const [above, height] = [rowHeight(canvas) * 2, Math.round(plot.height / 2)];
  const boxes = panels.map((_, index) => ({
    ...plot,
    height,
    top: above - fontSize / 2 + index * (above + height + 4),
  }));
  const parts = panels.map((panel, index) => panelIn(boxes[index]!, panel, totals, span, canvas));
  const foot = footAxis(canvas, boxes.at(-1)!.top + height, dayTicks(canvas, plot, span));
  const key = logged.map((amount): KeyItem => ({
    text: averageText(canvas, totals, amount),
    shape: { path: amount === 'basal' ? SWATCH_PATHS.bar : SWATCH_PATHS.block, ...look(amount, 14) },
  }));
  const { x } = daySlots(plot, span);

  return {
    title: t('charts.daily.title'),
    summary: t('charts.daily.summary', { averages: key.map(({ text }) => text).join('; ') }),
    key,
    width,
    fontSize,
    height: foot.bottom,
    shapes: [...parts, foot].flatMap(({ shapes }) => shapes),
    labels: [...parts, foot].flatMap(({ labels }) => labels),
    columns: [t('charts.day'), ...logged.map((amount) => amountName(canvas, amount))],
    stops: totals.map((day) => ({
      x: x(day.day),
      opens: { day: day.day },
      cells: () => [
        format.date(day.day, 'weekdayDayMonth'),
        ...logged.map((amount) => amountCell(canvas, day, amount)),
      ],
    })),
  };
}
