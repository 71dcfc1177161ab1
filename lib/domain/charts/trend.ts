import { extent, least, sort, sum } from 'd3-array';
import { joinWords } from '../diary/words';
import type { Context } from '../entry';
import { isolate } from '../format';
import { type GlucoseRange, isLow } from '../glucose';
import { median } from '../quantile';
import { seriesWithin } from '../readings';
import { type Day, dayOf } from '../time';
import { cappedPlotBox, CEILING_MGDL, footAxis, glucoseAxis, rowHeight } from './axes';
import { type Canvas, type Chart, type KeyItem, type Label, type Shape, SWATCH_PATHS } from './drawing';
import { keptBetween, overlap } from './labels';
import { daysOf, isSeveralDays } from './period';
import { dot, marksByRange, ring, tenth } from './plot';
import { rarelyTagged, type TaggedNote } from './rareTags';
import { daysCovered, type Review } from './review';
import { bySlot, type Slot, slotName, slotsOf, slotTicks } from './slots';
import { type DaySpread, daySpreads } from './spread';
import { BLANK, glucoseSpan } from './wording';

const SPAN = { ink: 'line', opacity: 0.4 } as const;
const NOTE_LINE = { ink: 'text', stroke: 1.2, dashes: [2, 3] as [number, number] } as const;
const MISS = { ink: 'text', stroke: 1.3 } as const;
/** The height of the row of marks for lows. */
const LOW_ROW = 14;
const MAX_TAG_LETTERS = 10;
const TREND_CONTEXTS: Context[] = ['fasting', 'beforeMeal', 'afterMeal'];

/** Whatever the chart shows of one day. */
interface DayItem {
  day: Day;
  spread?: DaySpread;
  startsLow?: boolean;
  note?: TaggedNote;
}

interface Point extends Slot<DayItem> {
  glucose: Pick<DaySpread, 'count' | 'min' | 'median' | 'max'> | null;
  lowCount: number;
  notes: TaggedNote[];
}

/** A week is drawn from its days' medians, so that one sensor day cannot outweigh six with a meter. */
function weekOf(spreads: DaySpread[]): Point['glucose'] {
  const medians = spreads.map((spread) => spread.median);
  const [min = 0, max = 0] = extent(medians);
  return { min, max, median: median(medians)!, count: sum(spreads, ({ count }) => count) };
}

function pointOf(slot: Slot<DayItem>, isWeek: boolean): Point {
  const spreads = slot.items.flatMap(({ spread }) => spread ?? []);
  return {
    ...slot,
    glucose: spreads[0] ? (isWeek ? weekOf(spreads) : spreads[0]) : null,
    lowCount: slot.items.filter(({ startsLow }) => startsLow).length,
    notes: slot.items.flatMap(({ note }) => note ?? []),
  };
}

function downTriangle(x: number, top: number, width: number): string {
  return `M${tenth(x - width / 2)} ${top}h${width}L${x} ${top + 8}z`;
}

/** The rarest tag of each marked slot, on a second row where the first is taken. Rarer tags choose first. */
function tagLabels(noted: Point[], left: number, canvas: Canvas): Label[] {
  const { width, fontSize } = canvas;
  const fitting = Math.min(MAX_TAG_LETTERS, Math.floor((width - left) / fontSize) - 2);
  const marks = noted.map(({ x, notes }) => ({ x, ...least(notes, ({ tagDays }) => tagDays)! }));
  const labels: Label[] = [];
  for (const { x, tag } of sort(marks, (a, b) => a.tagDays - b.tagDays || b.x - a.x)) {
    const letters = Array.from(tag);
    const text = letters.length > fitting + 1 ? `${letters.slice(0, fitting).join('')}…` : tag;
    const places = [fontSize, fontSize + rowHeight(canvas)].map((y) => {
      const label = keptBetween(left, width, { text, x, y, ink: 'text' }, fontSize);
      return { label, touched: labels.filter((other) => overlap(label, other, fontSize)) };
    });
    const isNamed = places.some(({ touched }) => touched.some((other) => other.text === text));
    const free = places.find(({ touched }) => touched.length === 0);
    if (free && !isNamed) labels.push(free.label);
  }
  return labels;
}

/** The contexts that Trend can show alone. A sensor's Trend has no such choice. */
export function trendContexts({ source, byContext }: Review): Context[] {
  return source === 'meter' ? TREND_CONTEXTS.filter((context) => byContext[context]) : [];
}

/**
 * Each day's or week's median and span, with lows and rare tags. With a context, only its readings, over its target.
 * Null for one day, or without readings.
 */
export function trendChart(review: Review, canvas: Canvas, context?: Context): Chart | null {
  const { span } = review;
  const { t, format, width, fontSize } = canvas;
  const [series, target] = context ? [review.byContext[context], format.targets[context]] : [];
  const days = series ? daySpreads(series) : review.days;
  if (days.length === 0 || !isSeveralDays(span)) return null;
  const lows = review.lows.filter(
    ({ start, end }) =>
      !series || seriesWithin(series, { fromMs: start.atMs, toMs: end.atMs }).mgdl.some(isLow),
  );
  const covered = daysCovered(span, review);
  const { lastDay } = covered;
  const notes = rarelyTagged(
    review.notes.filter((note) => dayOf(note) <= lastDay),
    daysOf(covered).length,
  );
  const plot = cappedPlotBox(canvas, Math.max(...days.map(({ max }) => max)));
  const slots = slotsOf(plot, span, lastDay);
  const unit = slots.days > 1 ? 'week' : 'day';
  const points = bySlot<DayItem>(slots, [
    ...days.map((spread) => ({ day: spread.day, spread })),
    ...lows.map(({ day }) => ({ day, startsLow: true })),
    ...notes.map((note) => ({ day: note.day, note })),
  ]).map((slot) => pointOf(slot, unit === 'week'));
  const noted = points.filter((point) => point.notes.length > 0);
  const tags = tagLabels(noted, plot.left, canvas);
  const tagsHeight = new Set(tags.map((label) => label.y)).size * rowHeight(canvas);
  const box = { ...plot, top: plot.top + tagsHeight };
  const bottom = box.top + box.height;

  const measured = points.flatMap(({ glucose, x, lastDay: day }) => (glucose ? { ...glucose, x, day } : []));
  const [lowest = 0, highest = 0] = extent(measured.flatMap(({ min, max }) => [min, max]));
  const { y, ...axis } = glucoseAxis(canvas, box, lowest, highest, CEILING_MGDL, target);
  const foot = footAxis(canvas, bottom + LOW_ROW, slotTicks(canvas, slots));
  const thickness = tenth(Math.min(8, slots.width * 0.6));

  const medians: Partial<Record<GlucoseRange, string>> = {};
  let [line, spans, misses] = ['', '', ''];
  for (const [index, { day, x, min, median: middle, max }] of measured.entries()) {
    const range = format.range(middle);
    if (format.targetMiss(middle, context ?? null)) misses += ring(x, y(middle), tenth(thickness / 2 + 0.6));
    else medians[range] = (medians[range] ?? '') + dot(x, y(middle));
    line += `${measured[index - 1]?.day === day - slots.days ? 'L' : 'M'}${x} ${y(middle)}`;
    spans += `M${x} ${y(min)}V${y(max)}`;
  }
  const withLow = points.filter(({ lowCount }) => lowCount > 0);
  const lowMarks = withLow.map(({ x }) => downTriangle(x, bottom + 7, tenth(Math.min(9, slots.width + 1))));
  const noteLines = noted.map(({ x }) => `M${x} ${tagsHeight}V${bottom}`);
  const [lowestMedian = 0, highestMedian = 0] = extent(measured, (point) => point.median);
  const medianName = t(unit === 'week' ? 'charts.trend.week.median' : 'charts.median');
  const spanName = t(unit === 'week' ? 'charts.trend.week.span' : 'charts.trend.span');
  const targetName = format.yourTarget(context ?? null);
  const keyItem = (text: string, shape: Shape): KeyItem => ({ text, shape });
  const key = [
    keyItem(medianName, { path: SWATCH_PATHS.dot, ink: 'inRange', stroke: 8 }),
    measured.some(({ min, max }) => min < max) && keyItem(spanName, { path: 'M8 3v6', ...SPAN, stroke: 6 }),
    targetName !== null && keyItem(targetName, { path: SWATCH_PATHS.block, ink: 'band' }),
    misses !== '' && keyItem(t('charts.trend.missed'), { path: ring(8, 6, 4), ...MISS }),
    withLow.length > 0 &&
      keyItem(t(`charts.trend.${unit}.hadLow`), { path: downTriangle(8, 2, 9), ink: 'low' }),
    notes.length > 0 && keyItem(t('charts.trend.note'), { path: SWATCH_PATHS.bar, ...NOTE_LINE }),
  ];
  const summary = t(`charts.trend.${unit}.summary`, {
    medians: `${glucoseSpan(format, lowestMedian, highestMedian)} ${format.glucoseUnitName}`,
    measured: measured.length,
    withLow: withLow.length,
  });

  return {
    title: t(`charts.trend.${unit}.title`),
    summary: joinWords(
      [
        summary,
        !!context && `${joinWords([format.contextName(context), targetName], '. ')}.`,
        notes.length > 0 && t('charts.trend.noteCount', { notes: notes.length }),
      ],
      ' ',
    ),
    key: key.filter((item) => !!item),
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
      { path: misses, ink: 'band' },
      { path: misses, ...MISS },
      { path: lowMarks.join(''), ink: 'low' },
    ],
    labels: [...axis.labels, ...foot.labels, ...tags],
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
        ...(notes.length > 0 ? [point.notes.map(({ note }) => isolate(note)).join('; ') || BLANK] : []),
      ],
    })),
  };
}
