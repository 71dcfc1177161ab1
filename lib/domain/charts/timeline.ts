import { entryWords, joinWords } from '../diary/words';
import type { Entry } from '../entry';
import { RANGE_LIMITS_MGDL } from '../glucose';
import type { Medication } from '../medication';
import { loggedAmounts, totalText } from './amounts';
import { footAxis, glucoseAxis, hourLabels, plotBox } from './axes';
import { hourTicks, instantsOf } from './dayAxis';
import { type Canvas, type Chart, type KeyItem, type Stop, SWATCH_PATHS } from './drawing';
import { drawLanes, lanesOf } from './lanes';
import type { Review } from './review';
import { traceOf } from './trace';
import { BLANK, glucoseSpan, readingCount } from './wording';

/** Lane names may take this much of the width. */
const MAX_GUTTER_SHARE = 0.22;

function cellsOf(entry: Entry, medications: Medication[], { t, format }: Canvas): string[] {
  const { range, context, carbs, insulin } = entryWords(entry, { t, format, medications });
  return [
    format.time(entry),
    entry.glucoseMgdl === null ? BLANK : `${format.glucose(entry.glucoseMgdl)} ${range}`,
    joinWords([context, carbs, insulin, entry.note]) || BLANK,
  ];
}

/** The day's totals, which also give each lane's unit. */
function keyOf({ totals }: Review, canvas: Canvas): KeyItem[] {
  return loggedAmounts(totals).map((amount) => ({
    text: totalText(canvas, totals, amount),
    shape: { path: SWATCH_PATHS.dot, ink: amount, stroke: 8 },
  }));
}

function summaryOf({ statistics }: Review, key: KeyItem[], canvas: Canvas): string {
  const { t, format } = canvas;
  const glucose =
    statistics &&
    t('charts.timeline.summary', {
      readings: readingCount(canvas, statistics.count),
      span: `${glucoseSpan(format, statistics.minMgdl, statistics.maxMgdl)} ${format.glucoseUnitName}`,
      lows: statistics.lowEpisodes,
    });
  return joinWords([t('charts.timeline.title'), glucose, ...key.map(({ text }) => text)], '. ');
}

/** One day's glucose over lanes for carbs, doses and notes. Null for longer periods, or without entries. */
export function timelineChart(review: Review, medications: Medication[], canvas: Canvas): Chart | null {
  const { entries, series, statistics } = review;
  if (!entries?.length) return null;
  const { t, format, width, fontSize } = canvas;
  const lanes = lanesOf(entries, medications, canvas);
  const named = plotBox(
    canvas,
    lanes.map(({ name }) => name),
  );
  const box = named.left <= width * MAX_GUTTER_SHARE ? named : plotBox(canvas);
  const span = instantsOf(review.span, entries);
  const { minMgdl = RANGE_LIMITS_MGDL.low, maxMgdl = RANGE_LIMITS_MGDL.high } = statistics ?? {};
  const { y, ...axis } = glucoseAxis(canvas, box, minMgdl, maxMgdl);
  const { x, line, marks, isDense } = traceOf(series, { span, box, y, unit: format.glucoseUnit });
  const drawn = drawLanes(lanes, box, x, canvas);
  const ticks = hourTicks(span, hourLabels(canvas, box), entries).map(({ atMs, text }) => ({
    x: x(atMs),
    text,
  }));
  const foot = footAxis(canvas, drawn.bottom, ticks);
  const key = keyOf(review, canvas);

  const stopOf = (entry: Entry): Stop => {
    const laneYs = drawn.markYs.get(entry.id) ?? [];
    const cells = (): string[] => cellsOf(entry, medications, canvas);
    return {
      x: x(entry.atMs),
      cells,
      text: () => joinWords(cells().filter((cell) => cell !== BLANK)),
      opens: { entryId: entry.id },
      markYs: entry.glucoseMgdl === null ? laneYs : [y(entry.glucoseMgdl), ...laneYs],
      isMagnet: laneYs.length > 0,
    };
  };

  return {
    title: t('charts.timeline.title'),
    summary: summaryOf(review, key, canvas),
    key,
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: box.top + box.height,
    shapes: [
      ...axis.shapes,
      ...drawn.shapes,
      ...foot.shapes,
      { path: line, ink: 'line', stroke: 1.3 },
      ...marks.map(({ range, path }) => ({ path, ink: range, stroke: isDense ? 3.2 : 9 })),
    ],
    labels: [...axis.labels, ...drawn.labels, ...foot.labels],
    columns: [t('charts.time'), t('common.glucose'), t('charts.timeline.logged')],
    stops: entries.map(stopOf),
  };
}
