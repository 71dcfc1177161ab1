import { max, sort } from 'd3-array';
import { hourLabels, footAxis, rowHeight } from '../charts/axes';
import { type Canvas, type Chart, type Label, rectangle } from '../charts/drawing';
import { keptBetween, withoutOverlaps } from '../charts/labels';
import { across, tenth } from '../charts/plot';
import { dayPartAtMinute, type DayPart } from '../dayParts';
import type { Wording } from '../format';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Low } from '../lows';
import { median } from '../quantile';
import { textWidth } from '../textWidth';
import { HOUR_MS, minuteOfDay, type Moment, startOfMinute } from '../time';
import { withOffset } from './logged';
import type { TraceWindow } from './smallTrace';

const TRACE_BEFORE_MS = 4 * HOUR_MS;
const TRACE_AFTER_MS = 2 * HOUR_MS;
const LEAST_FOR_USUAL = 3;

export function hourOf(moment: Moment): number {
  return Math.floor(minuteOfDay(moment) / 60);
}

/** "03:00–04:00". */
export function hourName({ format }: Wording, hour: number): string {
  return `${format.timeOfDay(hour * 60)}–${format.timeOfDay((hour + 1) * 60)}`;
}

export function lowCount({ t, format }: Wording, count: number): string {
  return t('review.lows.count', { count, shown: format.count(count) });
}

/** "3 of them under 54", or nothing where there are none. */
export function veryLowCount({ t, format }: Wording, lows: Low[]): string {
  const count = lows.filter(({ lowest }) => format.range(lowest.mgdl) === 'veryLow').length;
  const limit = format.glucose(RANGE_LIMITS_MGDL.veryLow);
  return count === 0 ? '' : t('review.lows.veryLow', { shown: format.count(count), limit });
}

/** In whole minutes, so that it agrees with the times on screen. */
export function lastedMs({ start, end }: Low): number {
  return startOfMinute(end.atMs) - startOfMinute(start.atMs);
}

/** "04:07–05:52 · 1 h 45 min". A single reading has no duration. */
export function lowTimes({ format }: Wording, low: Low, timeZone: string): string {
  const { start, end } = low;
  if (lastedMs(low) === 0) return withOffset(format.time(start), start, timeZone);
  const times = `${format.time(start)}–${format.time(end)}`;
  return `${withOffset(times, start, timeZone)} · ${format.duration(lastedMs(low))}`;
}

export function lowWindow({ start, end }: Low): TraceWindow {
  return {
    from: { ...start, atMs: start.atMs - TRACE_BEFORE_MS },
    to: { ...end, atMs: end.atMs + TRACE_AFTER_MS },
    marked: { fromMs: start.atMs, toMs: end.atMs },
  };
}

/** "Usually 25 min, longest 3 h", of the lows with more than one reading. Empty if there are none. */
export function durationsText({ t, format }: Wording, lows: Low[]): string {
  const durations = lows.map(lastedMs).filter((ms) => ms > 0);
  if (durations.length === 0) return '';
  return t(durations.length >= LEAST_FOR_USUAL ? 'review.lows.durations' : 'review.lows.longestOnly', {
    usual: format.duration(median(durations)!),
    longest: format.duration(max(durations)!),
  });
}

export const LOW_ORDERS = ['newest', 'lowest', 'longest'] as const;
export type LowOrder = (typeof LOW_ORDERS)[number];

const RANKS: Record<LowOrder, (low: Low) => number> = {
  newest: ({ start }) => -start.atMs,
  lowest: ({ lowest }) => lowest.mgdl,
  longest: (low) => -lastedMs(low),
};

/** `lows` must be oldest first. Ties are sorted newest first. */
export function sortedLows(lows: Low[], order: LowOrder): Low[] {
  return order === 'newest' ? [...lows].reverse() : sort(lows, RANKS[order], RANKS.newest);
}

/** How many lows started in each hour. With `part`, the other hours are faint. */
export function lowsByHourChart(lows: Low[], canvas: Canvas, part: DayPart | null = null): Chart {
  const { t, format, width, fontSize, plotHeight } = canvas;
  const counts = new Array<number>(24).fill(0);
  for (const { start } of lows) counts[hourOf(start)]!++;
  const hours = [...counts.keys()].filter((hour) => counts[hour]);
  const busiestFirst = [...hours].sort((a, b) => counts[b]! - counts[a]!);

  const box = { left: 0, top: rowHeight(canvas), width, height: plotHeight };
  const bottom = box.top + box.height;
  const x = across(box, 0, 24);
  const barWidth = tenth((width / 24) * 0.78);
  const topOf = (hour: number): number => tenth(bottom - (counts[hour]! / Math.max(...counts)) * box.height);
  const bars = (isChosen: boolean): string =>
    hours
      .filter((hour) => (part === null || dayPartAtMinute(hour * 60) === part) === isChosen)
      .map((hour) => rectangle(x(hour + 0.11), topOf(hour), barWidth, tenth(bottom - topOf(hour))))
      .join('');
  const numbers = busiestFirst.flatMap((hour) => {
    const label: Label = { text: format.count(counts[hour]!), x: x(hour + 0.5), y: topOf(hour) - 4 };
    // A number wider than its bar would run into a taller neighbour.
    const isPeak = Math.max(...counts.slice(Math.max(hour - 1, 0), hour + 2)) === counts[hour];
    return isPeak || textWidth(label.text, fontSize) <= x(1) ? keptBetween(0, width, label, fontSize) : [];
  });
  // Midnight's label is pushed inwards, and needs more room than the others.
  const ticks = Array.from(hourLabels(canvas, { ...box, width: width * 0.72 }), ([hour, text]) => ({
    x: x(hour),
    text,
  }));
  const foot = footAxis(canvas, bottom - 5, ticks);
  const title = t('review.lows.byHour');

  return {
    title,
    summary: `${title}. ${hours.map((hour) => `${hourName(canvas, hour)}: ${counts[hour]}`).join(', ')}`,
    key: [],
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
    shapes: [
      { path: `M0 ${bottom}H${width}`, ink: 'grid', stroke: 1 },
      ...foot.shapes,
      { path: bars(false), ink: 'line', opacity: 0.4 },
      { path: bars(true), ink: 'low' },
    ],
    // Digits may stand closer than words, or no two neighbouring bars would both have a number.
    labels: [...withoutOverlaps(numbers, fontSize * 0.8), ...foot.labels],
    columns: [t('charts.hour'), t('review.lows.title')],
    stops: hours.map((hour) => ({
      x: x(hour + 0.5),
      cells: () => [hourName(canvas, hour), format.count(counts[hour]!)],
    })),
  };
}
