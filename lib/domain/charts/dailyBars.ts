import type { DayTotals } from '../totals';
import { amountCell, amountName, averageTotals, dailyAverageText, loggedAmounts } from './amounts';
import { footAxis, plotBox, rowHeight } from './axes';
import { barLook, drawPanel, panelOf } from './barPanel';
import { type Canvas, type Chart, type KeyItem, SWATCH_PATHS } from './drawing';
import { isSeveralDays, isWholeDay } from './period';
import { daysCovered, type Review } from './review';
import { bySlot, isByWeek, slotName, slotsOf, slotTicks } from './slots';

/** Each day's totals, or each week's average day. Null for one day, or without carbs and insulin. */
export function dailyBarsChart(review: Review, canvas: Canvas): Chart | null {
  const { span, totals } = review;
  if (totals.length === 0 || !isSeveralDays(span)) return null;
  const { t, format, width, fontSize } = canvas;
  const unit = isByWeek(span) ? 'week' : 'day';
  const { lastDay } = daysCovered(span, review);
  const logged = loggedAmounts(totals);
  const columns = bySlot(slotsOf(plotBox(canvas), span, lastDay), totals).map(({ items, ...dates }) => {
    const whole = items.filter(({ day }) => isWholeDay(span, day));
    const shown: DayTotals = unit === 'day' ? items[0]! : averageTotals(whole.length > 0 ? whole : items);
    return { dates, totals: shown, isWhole: whole.length > 0 };
  });
  const panels = [
    panelOf(t('charts.daily.insulinAxis'), ['basal', 'rapid'], columns, canvas),
    panelOf(`${t('common.carbs')}, ${format.carbUnitName}`, ['carbs'], columns, canvas),
  ].filter((panel) => panel !== null);

  const tops = panels.map(({ top }) => format.number(top));
  const plot = plotBox(canvas, tops);
  const slots = slotsOf(plot, span, lastDay);
  const [above, height] = [rowHeight(canvas) * 2, Math.round(plot.height / 2)];
  const boxes = panels.map((_, index) => ({
    ...plot,
    height,
    top: above - fontSize / 2 + index * (above + height + 4),
  }));
  const parts = panels.map((panel, index) => drawPanel(panel, boxes[index]!, slots, canvas));
  const bottom = boxes.at(-1)!.top + height;
  const foot = footAxis(canvas, bottom, slotTicks(canvas, slots));
  const averages = logged.map((amount): KeyItem => ({
    text: dailyAverageText(canvas, review, amount),
    shape: { path: amount === 'basal' ? SWATCH_PATHS.bar : SWATCH_PATHS.block, ...barLook(amount, 14) },
  }));
  const todayKey: KeyItem = {
    text: t('charts.daily.today'),
    shape: { path: SWATCH_PATHS.block, ...barLook(logged.at(0) === 'carbs' ? 'carbs' : 'rapid', 14, false) },
  };
  const title = t(`charts.daily.title.${unit}`);

  return {
    title,
    summary: t('charts.daily.summary', { title, averages: averages.map(({ text }) => text).join('; ') }),
    key: columns.every(({ isWhole }) => isWhole) ? averages : [...averages, todayKey],
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
    shapes: [...parts, foot].flatMap(({ shapes }) => shapes),
    labels: [...parts, foot].flatMap(({ labels }) => labels),
    columns: [t(`charts.${unit}`), ...logged.map((amount) => amountName(canvas, amount))],
    stops: columns.map(({ dates, totals: shown, isWhole }) => ({
      x: slots.x(shown.day),
      opens: unit === 'day' ? { day: shown.day } : undefined,
      cells: () => [
        isWhole
          ? slotName(format, dates)
          : t('charts.daily.soFar', { text: format.date(shown.day, 'weekdayDayMonth') }),
        ...logged.map((amount) => amountCell(canvas, shown, amount)),
      ],
    })),
  };
}
