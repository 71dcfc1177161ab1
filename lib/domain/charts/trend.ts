import { extent, median, sum } from 'd3-array';
import { isolate } from '../format';
import type { GlucoseRange } from '../glucose';
import { tagsIn } from '../note';
import { type Day, dayOf } from '../time';
import { cappedPlotBox, CEILING_MGDL, footAxis, glucoseAxis, rowHeight } from './axes';
import { type Canvas, type Chart, type KeyItem, type Label, SWATCH_PATHS } from './drawing';
import { keptBetween, withoutOverlaps } from './labels';
import { isSeveralDays } from './period';
import { dot, marksByRange, tenth } from './plot';
import { daysCovered, type Review } from './review';
import { bySlot, type Slot, slotName, slotsOf, slotTicks } from './slots';
import type { DaySpread } from './spread';
import { BLANK, glucoseSpan } from './wording';

const SPAN = { ink: 'line', opacity: 0.4 } as const;
const NOTE_LINE = { ink: 'text', stroke: 1.2, dashes: [2, 3] as [number, number] } as const;
/** The height of the row of marks for lows. */
const LOW_ROW = 14;
const MAX_TAG_LETTERS = 10;

/** Whatever the chart shows of one day. */
interface DayItem {
  day: Day;
  spread?: DaySpread;
  startsLow?: boolean;
  note?: string;
}

interface Point extends Slot<DayItem> {
  glucose: Pick<DaySpread, 'count' | 'min' | 'median' | 'max'> | null;
  lowCount: number;
  notes: string[];
}

/** A week is told by its days' medians, so that one sensor day cannot outweigh six with a meter. */
function pointOf(slot: Slot<DayItem>, isWeek: boolean): Point {
  const spreads = slot.items.flatMap(({ spread }) => spread ?? []);
  const medians = spreads.map((spread) => spread.median);
  const [min = 0, max = 0] = extent(medians);
  const week = { min, max, median: median(medians)!, count: sum(spreads, ({ count }) => count) };
  return {
    ...slot,
    glucose: spreads[0] ? (isWeek ? week : spreads[0]) : null,
    lowCount: slot.items.filter(({ startsLow }) => startsLow).length,
    notes: slot.items.flatMap(({ note }) => note ?? []),
  };
}

function downTriangle(x: number, top: number, width: number): string {
  return `M${tenth(x - width / 2)} ${top}h${width}L${x} ${top + 8}z`;
}

/** The first tag of each marked slot. Where labels would touch, the later note keeps its own. */
function tagLabels(noted: Point[], left: number, { width, fontSize }: Canvas): Label[] {
  const labels = noted.map(({ x, notes }) => {
    const letters = Array.from(tagsIn(notes[0]!)[0]!.tag);
    const fitting = Math.min(MAX_TAG_LETTERS, Math.floor((width - left) / fontSize) - 2);
    const text = letters.length > fitting + 1 ? `${letters.slice(0, fitting).join('')}…` : letters.join('');
    return keptBetween(left, width, { text, x, y: fontSize, ink: 'text' }, fontSize);
  });
  return withoutOverlaps(labels.reverse(), fontSize);
}

/** Each day's or week's median and span, with lows and tagged notes. Null for one day, or without readings. */
export function trendChart(review: Review, canvas: Canvas): Chart | null {
  const { span, days, lows } = review;
  if (days.length === 0 || !isSeveralDays(span)) return null;
  const { t, format, width, fontSize } = canvas;
  const { lastDay } = daysCovered(span, review);
  const notes = review.notes.filter((note) => dayOf(note) <= lastDay && tagsIn(note.note).length > 0);
  const plot = cappedPlotBox(canvas, Math.max(...days.map(({ max }) => max)));
  const box = { ...plot, top: plot.top + (notes.length > 0 ? rowHeight(canvas) + 2 : 0) };
  const bottom = box.top + box.height;
  const slots = slotsOf(box, span, lastDay);
  const unit = slots.days > 1 ? 'week' : 'day';
  const points = bySlot<DayItem>(slots, [
    ...days.map((spread) => ({ day: spread.day, spread })),
    ...lows.map(({ day }) => ({ day, startsLow: true })),
    ...notes.map((note) => ({ day: dayOf(note), note: note.note })),
  ]).map((slot) => pointOf(slot, unit === 'week'));

  const measured = points.flatMap(({ glucose, x, lastDay: day }) => (glucose ? { ...glucose, x, day } : []));
  const [lowest = 0, highest = 0] = extent(measured.flatMap(({ min, max }) => [min, max]));
  const { y, ...axis } = glucoseAxis(canvas, box, lowest, highest, CEILING_MGDL);
  const foot = footAxis(canvas, bottom + LOW_ROW, slotTicks(canvas, slots));
  const thickness = tenth(Math.min(8, slots.width * 0.6));

  const medians: Partial<Record<GlucoseRange, string>> = {};
  let [line, spans] = ['', ''];
  for (const [index, { day, x, min, median: middle, max }] of measured.entries()) {
    const range = format.range(middle);
    medians[range] = (medians[range] ?? '') + dot(x, y(middle));
    line += `${measured[index - 1]?.day === day - slots.days ? 'L' : 'M'}${x} ${y(middle)}`;
    spans += `M${x} ${y(min)}V${y(max)}`;
  }
  const withLow = points.filter(({ lowCount }) => lowCount > 0);
  const lowMarks = withLow.map(({ x }) => downTriangle(x, bottom + 7, tenth(Math.min(9, slots.width + 1))));
  const noted = points.filter((point) => point.notes.length > 0);
  const noteLines = noted.map(({ x }) => `M${x} ${rowHeight(canvas)}V${bottom}`);
  const [lowestMedian = 0, highestMedian = 0] = extent(measured, (point) => point.median);
  const medianName = t(unit === 'week' ? 'charts.trend.week.median' : 'charts.median');
  const spanName = t(unit === 'week' ? 'charts.trend.week.span' : 'charts.trend.span');
  const noteKey: KeyItem = { text: t('charts.trend.note'), shape: { path: SWATCH_PATHS.bar, ...NOTE_LINE } };
  const summary = t(`charts.trend.${unit}.summary`, {
    medians: `${glucoseSpan(format, lowestMedian, highestMedian)} ${format.glucoseUnitName}`,
    measured: measured.length,
    withLow: withLow.length,
  });

  return {
    title: t(`charts.trend.${unit}.title`),
    summary:
      notes.length > 0 ? `${summary} ${t('charts.trend.noteCount', { notes: notes.length })}` : summary,
    key: [
      { text: medianName, shape: { path: SWATCH_PATHS.dot, ink: 'inRange', stroke: 8 } },
      { text: spanName, shape: { path: 'M8 3v6', ...SPAN, stroke: 6 } },
      ...(withLow.length > 0
        ? [
            {
              text: t(`charts.trend.${unit}.hadLow`),
              shape: { path: downTriangle(8, 2, 9), ink: 'low' },
            } as const,
          ]
        : []),
      ...(notes.length > 0 ? [noteKey] : []),
    ],
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
    shapes: [
      ...axis.shapes,
      ...foot.shapes,
      { path: noteLines.join(''), ...NOTE_LINE },
      { path: spans, ...SPAN, stroke: thickness },
      { path: line, ink: 'median', stroke: 1.2 },
      ...marksByRange(medians).map(({ range, path }) => ({ path, ink: range, stroke: thickness + 2.5 })),
      { path: lowMarks.join(''), ink: 'low' },
    ],
    labels: [...axis.labels, ...foot.labels, ...tagLabels(noted, box.left, canvas)],
    columns: [
      t(`charts.${unit}`),
      medianName,
      spanName,
      t('charts.figure.lows.label'),
      t('charts.count'),
      ...(notes.length > 0 ? [t('common.note')] : []),
    ],
    stops: points.map(({ glucose, ...point }) => ({
      x: point.x,
      opens: unit === 'day' ? { day: point.lastDay } : undefined,
      cells: () => [
        slotName(format, point),
        glucose ? format.glucose(glucose.median) : BLANK,
        glucose && glucose.min < glucose.max ? glucoseSpan(format, glucose.min, glucose.max) : BLANK,
        point.lowCount > 0 ? format.count(point.lowCount) : BLANK,
        glucose ? format.count(glucose.count) : BLANK,
        ...(notes.length > 0 ? [point.notes.map(isolate).join('; ') || BLANK] : []),
      ],
    })),
  };
}
