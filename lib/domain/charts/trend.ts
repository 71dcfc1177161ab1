import { extent } from 'd3-array';
import { type GlucoseRange, isLow } from '../glucose';
import { daySlots, dayTicks, footAxis, glucoseAxis, plotBox } from './axes';
import { type Canvas, type Chart, SWATCH_PATHS } from './drawing';
import { isSeveralDays } from './period';
import { dot, marksByRange, tenth } from './plot';
import type { Review } from './review';
import { BLANK, glucoseSpan } from './wording';

const SPAN = { ink: 'line', opacity: 0.4 } as const;
/** The height of the row of marks for days with a low. */
const LOW_ROW = 14;

function downTriangle(x: number, top: number, width: number): string {
  return `M${tenth(x - width / 2)} ${top}h${width}L${x} ${top + 8}z`;
}

/** Each day's median and span. Null for a single day, or without readings. */
export function trendChart({ span, statistics, days }: Review, canvas: Canvas): Chart | null {
  if (!statistics || !isSeveralDays(span)) return null;
  const { t, format, width, fontSize } = canvas;
  const box = plotBox(canvas);
  const { x, slot } = daySlots(box, span);
  const { y, ...axis } = glucoseAxis(canvas, box, statistics.minMgdl, statistics.maxMgdl);
  const bottom = box.top + box.height;
  const foot = footAxis(canvas, bottom + LOW_ROW, dayTicks(canvas, box, span));
  const thickness = tenth(Math.min(8, slot * 0.6));

  const medians: Partial<Record<GlucoseRange, string>> = {};
  for (const { day, median } of days) {
    const range = format.range(median);
    medians[range] = (medians[range] ?? '') + dot(x(day), y(median));
  }
  const line = days
    .map(({ day, median }, index) => `${days[index - 1]?.day === day - 1 ? 'L' : 'M'}${x(day)} ${y(median)}`)
    .join('');
  const spans = days.map(({ day, min, max }) => `M${x(day)} ${y(min)}V${y(max)}`).join('');
  const lowDays = days.filter(({ min }) => isLow(min));
  const lows = lowDays
    .map(({ day }) => downTriangle(x(day), bottom + 7, tenth(Math.min(9, slot + 1))))
    .join('');
  const [lowest = 0, highest = 0] = extent(days, ({ median }) => median);

  return {
    title: t('charts.trend.title'),
    summary: t('charts.trend.summary', {
      medians: `${glucoseSpan(format, lowest, highest)} ${format.glucoseUnitName}`,
      days: days.length,
      lowDays: lowDays.length,
    }),
    key: [
      { text: t('charts.median'), shape: { path: SWATCH_PATHS.dot, ink: 'inRange', stroke: 8 } },
      { text: t('charts.trend.span'), shape: { path: 'M8 3v6', ...SPAN, stroke: 6 } },
      { text: t('charts.trend.hadLow'), shape: { path: downTriangle(8, 2, 9), ink: 'low' } },
    ],
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
    shapes: [
      ...axis.shapes,
      ...foot.shapes,
      { path: spans, ...SPAN, stroke: thickness },
      { path: line, ink: 'median', stroke: 1.2 },
      ...marksByRange(medians).map(({ range, path }) => ({ path, ink: range, stroke: thickness + 2.5 })),
      { path: lows, ink: 'low' },
    ],
    labels: [...axis.labels, ...foot.labels],
    columns: [t('charts.day'), t('charts.median'), t('charts.trend.span'), t('charts.count')],
    stops: days.map(({ day, median, min, max, count }) => ({
      x: x(day),
      opens: { day },
      cells: () => [
        format.date(day, 'weekdayDayMonth'),
        format.glucose(median),
        count === 1 && !isLow(min)
          ? BLANK
          : `${glucoseSpan(format, min, max)}${isLow(min) ? `, ${t('charts.trend.withLow')}` : ''}`,
        format.count(count),
      ],
    })),
  };
}
