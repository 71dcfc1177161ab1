import { amountCell, amountName, averageText, loggedAmounts } from './amounts';
import { daySlots, dayTicks, footAxis, plotBox, rowHeight } from './axes';
import { barLook, drawPanel, panelOf } from './barPanel';
import { type Canvas, type Chart, type KeyItem, SWATCH_PATHS } from './drawing';
import { isSeveralDays } from './period';
import type { Review } from './review';

/** Null for a single day, or where no carbs or insulin were logged. */
export function dailyBarsChart({ span, totals }: Review, canvas: Canvas): Chart | null {
  if (totals.length === 0 || !isSeveralDays(span)) return null;
  const { t, format, width, fontSize } = canvas;
  const logged = loggedAmounts(totals);
  const panels = [
    panelOf(t('charts.daily.insulinAxis'), ['basal', 'rapid'], totals, canvas),
    panelOf(`${t('common.carbs')}, ${format.carbUnitName}`, ['carbs'], totals, canvas),
  ].filter((panel) => panel !== null);

  const tops = panels.map(({ top }) => format.number(top));
  const plot = plotBox(canvas, tops);
  const [above, height] = [rowHeight(canvas) * 2, Math.round(plot.height / 2)];
  const boxes = panels.map((_, index) => ({
    ...plot,
    height,
    top: above - fontSize / 2 + index * (above + height + 4),
  }));
  const parts = panels.map((panel, index) => drawPanel(panel, boxes[index]!, span, canvas));
  const bottom = boxes.at(-1)!.top + height;
  const foot = footAxis(canvas, bottom, dayTicks(canvas, plot, span));
  const key = logged.map((amount): KeyItem => ({
    text: averageText(canvas, totals, amount),
    shape: { path: amount === 'basal' ? SWATCH_PATHS.bar : SWATCH_PATHS.block, ...barLook(amount, 14) },
  }));
  const { x } = daySlots(plot, span);

  return {
    title: t('charts.daily.title'),
    summary: t('charts.daily.summary', { averages: key.map(({ text }) => text).join('; ') }),
    key,
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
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
