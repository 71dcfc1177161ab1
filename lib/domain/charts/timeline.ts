import { extent, sort } from 'd3-array';
import { entryWords, joinWords } from '../diary/words';
import type { DiaryNote } from '../diaryNote';
import type { Entry } from '../entry';
import { isolate, type Wording } from '../format';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Medication } from '../medication';
import { readingAt, type ReadingSeries } from '../readings';
import { withOffset } from '../review/logged';
import { dayOf, type Moment } from '../time';
import type { DayTotals } from '../totals';
import { loggedAmounts, totalText } from './amounts';
import { footAxis, glucoseAxis, hourLabels, plotBox } from './axes';
import { hourTicks, instantsOf } from './dayAxis';
import { type Canvas, type Chart, type Drawing, type KeyItem, type Stop, SWATCH_PATHS } from './drawing';
import { amountLanes, drawLanes, type Lane, noteLanes } from './lanes';
import type { PeriodSpan } from './period';
import type { PeriodReadings } from './periodReadings';
import type { Scale } from './plot';
import { traceOf } from './trace';
import { BLANK, glucoseSpan, readingCount } from './wording';

/** Lane names may take this much of the width. */
const MAX_GUTTER_SHARE = 0.22;

export interface TimelineInput extends Pick<PeriodReadings, 'lows'> {
  /** One day, or any 24 hours. */
  span: PeriodSpan;
  series: ReadingSeries;
  /** Oldest first. A sensor reading can be selected by touch only if it is among them. */
  entries: Entry[];
  notes: DiaryNote[];
  totals: DayTotals[];
}

export interface DayRecords extends Omit<TimelineInput, 'series' | 'entries'>, PeriodReadings {
  /** Every entry, including sensor readings. */
  entries: Entry[];
}

interface Curve extends Drawing {
  x: Scale;
  y: Scale;
  plotBottom: number;
  markYs: Map<string, number[]>;
}

/** The moments that the hour axis is built from: each lane's marks, and the first and last reading at each UTC offset. */
function offsetChanges(series: ReadingSeries, lanes: Lane[]): Moment[] {
  const { offsetMin } = series;
  const readings = [...offsetMin.keys()]
    .filter((index) => offsetMin[index] !== offsetMin[index - 1] || offsetMin[index] !== offsetMin[index + 1])
    .map((index) => readingAt(series, index));
  return sort([...readings, ...lanes.flatMap(({ marks }) => marks.map(({ entry }) => entry))], (m) => m.atMs);
}

function curveOf(input: TimelineInput, lanes: Lane[], canvas: Canvas): Curve | null {
  const { series } = input;
  const moments = offsetChanges(series, lanes);
  if (moments.length === 0) return null;
  const { format, width, fontSize } = canvas;
  const named = plotBox(
    canvas,
    lanes.map(({ name }) => name),
  );
  const box = named.left <= width * MAX_GUTTER_SHARE ? named : plotBox(canvas);
  const span = instantsOf(input.span, moments);
  const [minMgdl = RANGE_LIMITS_MGDL.low, maxMgdl = RANGE_LIMITS_MGDL.high] = extent(series.mgdl);
  const { y, ...axis } = glucoseAxis(canvas, box, minMgdl, maxMgdl);
  const { x, line, marks, isDense, meterMarks } = traceOf(series, { span, box, y, unit: format.glucoseUnit });
  const drawn = drawLanes(lanes, box, x, canvas);
  const ticks = hourTicks(span, hourLabels(canvas, box), moments).map(({ atMs, text }) => ({
    x: x(atMs),
    text,
  }));
  const foot = footAxis(canvas, drawn.bottom, ticks);
  return {
    x,
    y,
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: box.top + box.height,
    markYs: drawn.markYs,
    shapes: [
      ...axis.shapes,
      ...drawn.shapes,
      ...foot.shapes,
      { path: line, ink: 'line', stroke: 1.3 },
      ...marks.map(({ range, path }) => ({ path, ink: range, stroke: isDense ? 3.2 : 9 })),
      ...meterMarks.map(({ range, path }) => ({ path, ink: range, stroke: 9 })),
    ],
    labels: [...axis.labels, ...drawn.labels, ...foot.labels],
  };
}

/** The time, the glucose with its range, and all else that was logged. */
export function timelineCells(
  item: Entry | DiaryNote,
  medications: Medication[],
  { t, format }: Wording,
  timeZone?: string,
): [string, string, string] {
  const [time, note] = [withOffset(format.time(item), item, timeZone), isolate(item.note)];
  if (!('glucoseMgdl' in item)) return [time, BLANK, joinWords([t('review.diaryNote'), note])];
  const { range, context, carbs, insulin } = entryWords(item, { t, format, medications });
  return [
    time,
    item.glucoseMgdl === null ? BLANK : `${format.glucose(item.glucoseMgdl)} ${range}`,
    joinWords([context, carbs, insulin, note]) || BLANK,
  ];
}

/** Oldest first, without a sensor's plain readings. */
export function listedItems({ entries, notes, dayKinds }: DayRecords): (Entry | DiaryNote)[] {
  const isPlain = ({ source, context, carbsGrams, insulinUnits, note }: Entry): boolean =>
    source !== 'manual' && (context ?? carbsGrams ?? insulinUnits ?? note) === '';
  const listed = entries.filter((entry) => !isPlain(entry) || dayKinds.get(dayOf(entry)) === 'meter');
  return sort([...listed, ...notes], ({ atMs }) => atMs);
}

/** The day's totals, which also give each lane's unit. */
function keyOf(totals: DayTotals[], canvas: Canvas): KeyItem[] {
  return loggedAmounts(totals).map((amount) => ({
    text: totalText(canvas, totals, amount),
    shape: { path: SWATCH_PATHS.dot, ink: amount, stroke: 8 },
  }));
}

function summaryOf({ series, lows }: TimelineInput, key: KeyItem[], canvas: Canvas): string {
  const { t, format } = canvas;
  const [minMgdl, maxMgdl] = extent(series.mgdl);
  const glucose =
    minMgdl !== undefined &&
    t('review.timeline.summary', {
      readings: readingCount(canvas, series.mgdl.length),
      span: `${glucoseSpan(format, minMgdl, maxMgdl)} ${format.glucoseUnitName}`,
      lows: lows.length,
    });
  return joinWords([t('review.timeline.title'), glucose, ...key.map(({ text }) => text)], '. ');
}

/** One day's glucose over lanes for carbs, doses and notes. Null if nothing was logged. */
export function timelineChart(
  input: TimelineInput,
  medications: Medication[],
  canvas: Canvas,
  timeZone?: string,
): Chart | null {
  const { entries, notes, totals } = input;
  const { t } = canvas;
  const items = sort([...entries, ...notes], ({ atMs }) => atMs);
  const curve = curveOf(
    input,
    [...amountLanes(entries, medications, canvas), ...noteLanes(items, canvas)],
    canvas,
  );
  if (!curve) return null;
  const { x, y, markYs, ...drawing } = curve;
  const key = keyOf(totals, canvas);

  const stopOf = (item: Entry | DiaryNote): Stop => {
    const laneYs = markYs.get(item.id) ?? [];
    const cells = (): string[] => timelineCells(item, medications, canvas, timeZone);
    const isEntry = 'glucoseMgdl' in item;
    return {
      x: x(item.atMs),
      cells,
      text: () => joinWords(cells().filter((cell) => cell !== BLANK)),
      opens: isEntry ? { entryId: item.id } : { noteId: item.id },
      markYs: isEntry && item.glucoseMgdl !== null ? [y(item.glucoseMgdl), ...laneYs] : laneYs,
      isMagnet: laneYs.length > 0,
    };
  };

  return {
    ...drawing,
    title: t('review.timeline.title'),
    summary: summaryOf(input, key, canvas),
    key,
    columns: [t('charts.time'), t('common.glucose'), t('review.timeline.logged')],
    stops: items.map(stopOf),
  };
}
