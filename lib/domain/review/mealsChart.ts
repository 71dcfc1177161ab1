import { max, min, range } from 'd3-array';
import { footAxis, glucoseAxis, plotBox } from '../charts/axes';
import { type Canvas, type Chart, type KeyItem, type Shape, SWATCH_PATHS } from '../charts/drawing';
import { across, type Box, dot, type Scale } from '../charts/plot';
import { SENSOR_GAP_MS } from '../charts/sensor';
import { BLANK } from '../charts/wording';
import { isLow } from '../glucose';
import { memoize } from '../memoize';
import { median } from '../quantile';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  glucoseNear,
  type MealOutcome,
  mealSpan,
  type MealsSummary,
  medianOf,
  SENSOR_HOURS,
} from './mealOutcomes';
import { AFTER_MEAL_MS, BEFORE_MEAL_MS } from './meals';
import { medianNames } from './mealWords';

const MEDIAN_STEP_MS = 15 * MINUTE_MS;

/** The more meals, the fainter each is, and the fewer of its readings it needs to keep its shape. */
const LOOKS = [
  { upTo: 5, stepMs: 4 * MINUTE_MS, stroke: 1.6, opacity: 1, dotSize: 7 },
  { upTo: 30, stepMs: 4 * MINUTE_MS, stroke: 1.1, opacity: 0.75, dotSize: 6 },
  { upTo: Infinity, stepMs: 14 * MINUTE_MS, stroke: 0.7, opacity: 0.45, dotSize: 4 },
];

/** Where the meals and their medians lie across the chart. */
interface Layout {
  /** The lines up to the next meal, the lines after it, and single readings. */
  paths: Record<'own' | 'followed' | 'dots' | 'lows', string>;
  ticks: { x: number; text: string }[];
  /** One for each median. */
  medianXs: number[];
  medianLine: string;
  /** The upright line at the meal's time. */
  mealLine: string;
}

function mealPaths(outcomes: MealOutcome[], x: Scale, y: Scale, stepMs: number): Layout['paths'] {
  const paths = { own: '', followed: '', dots: '', lows: '' };
  const gapMs = SENSOR_GAP_MS;
  for (const { meal, series, source } of outcomes) {
    const isSensor = source === 'sensor';
    const { atMs, mgdl } = series;
    let lastMs = -Infinity;
    let lastPoint = '';
    let lastPath = '';
    for (let index = 0; index < atMs.length; index++) {
      const timeMs = atMs[index]!;
      const hasGapAfter = !(atMs[index + 1]! - timeMs <= gapMs);
      const startsLine = index === 0 || (isSensor && timeMs - atMs[index - 1]! > gapMs);
      if (isSensor && !startsLine && !hasGapAfter && timeMs - lastMs < stepMs) continue;
      const left = x(timeMs - meal.atMs);
      const top = y(mgdl[index]!);
      const point = `${left} ${top}`;
      const path = timeMs > (meal.nextMs ?? Infinity) ? 'followed' : 'own';
      if (!isSensor || (startsLine && hasGapAfter))
        paths[isLow(mgdl[index]!) ? 'lows' : 'dots'] += dot(left, top);
      paths[path] += startsLine ? `M${point}` : path === lastPath ? `L${point}` : `M${lastPoint}L${point}`;
      lastMs = timeMs;
      lastPoint = point;
      lastPath = path;
    }
  }
  return paths;
}

function medianCurve(outcomes: MealOutcome[], x: Scale, y: Scale): string {
  let isDrawing = false;
  const points = range(-BEFORE_MEAL_MS, AFTER_MEAL_MS + 1, MEDIAN_STEP_MS).map((afterMs) => {
    const { mgdl } = medianOf(
      outcomes.map(({ meal, series }) => glucoseNear(series, meal.atMs + afterMs, SENSOR_GAP_MS / 2)),
    );
    const point = mgdl === null ? '' : `${isDrawing ? 'L' : 'M'}${x(afterMs)} ${y(mgdl)}`;
    isDrawing = mgdl !== null;
    return point;
  });
  return points.join('');
}

/** Meals on an axis of the time since each. */
function timeLayout(
  { counted, source }: MealsSummary,
  canvas: Canvas,
  box: Box,
  y: Scale,
  stepMs: number,
): Layout {
  const { t } = canvas;
  const x = across(
    box,
    min(counted, ({ meal }) => mealSpan(meal).fromMs - meal.atMs)!,
    AFTER_MEAL_MS,
  );
  const afterMs =
    source === 'sensor'
      ? SENSOR_HOURS.map((hours) => hours * HOUR_MS)
      : [median(counted.map(({ meal, after }) => after!.atMs - meal.atMs))!];
  return {
    paths: mealPaths(counted, x, y, stepMs),
    // The ends come first, so that they keep their labels where there is no room for all.
    ticks: [0, 4, 2, 1, 3].map((hours) => ({
      x: x(hours * HOUR_MS),
      text: hours === 0 ? t('review.meals.meal') : t('review.meals.hoursAfter', { hours }),
    })),
    medianXs: [0, ...afterMs].map((ms) => x(ms)),
    medianLine: source === 'sensor' ? medianCurve(counted, x, y) : '',
    mealLine: `M${x(0)} ${box.top}v${box.height}`,
  };
}

/** A column before and a column after, for meals whose time is unknown. */
function pairLayout({ counted }: MealsSummary, canvas: Canvas, box: Box, y: Scale): Layout {
  const x = across(box, 0, 4);
  const medianXs = [x(1), x(3)];
  const paths = { own: '', followed: '', dots: '', lows: '' };
  const addDot = (left: number, mgdl: number): string =>
    (paths[isLow(mgdl) ? 'lows' : 'dots'] += dot(left, y(mgdl)));
  for (const { before, after, extremes } of counted) {
    addDot(x(3), after!.mgdl);
    if (isLow(extremes!.lowest) && extremes!.lowest !== before?.mgdl) addDot(x(3), extremes!.lowest);
    if (!before) continue;
    addDot(x(1), before.mgdl);
    paths.own += `M${x(1)} ${y(before.mgdl)}L${x(3)} ${y(after!.mgdl)}`;
  }
  const ticks = medianNames(canvas, 'meter').map((text, index) => ({ x: medianXs[index]!, text }));
  return { paths, ticks, medianXs, medianLine: '', mealLine: '' };
}

/** The counted meals on one scale, with their medians. */
export function mealsChart(summary: MealsSummary, canvas: Canvas): Chart {
  const { counted, medians, source } = summary;
  const { t, format, width, fontSize } = canvas;
  const { stepMs, stroke, opacity, dotSize } = LOOKS.find(({ upTo }) => counted.length <= upTo)!;
  const box = plotBox(canvas);
  const bottom = box.top + box.height;
  const { y: scale, ...axis } = glucoseAxis(
    canvas,
    box,
    min(counted, ({ series, before }) => Math.min(before?.mgdl ?? Infinity, ...series.mgdl))!,
    max(counted, ({ series, before }) => Math.max(before?.mgdl ?? 0, ...series.mgdl))!,
  );
  const y = memoize(scale);
  const hasTimes = counted.every(({ meal }) => meal.carbsGrams !== null);
  const { paths, ticks, medianXs, medianLine, mealLine } = (hasTimes ? timeLayout : pairLayout)(
    summary,
    canvas,
    box,
    y,
    stepMs,
  );
  const foot = footAxis(canvas, bottom, ticks);

  const medianShape: Shape = medianLine
    ? { path: medianLine, ink: 'median', stroke: 3 }
    : {
        path: medians.map(({ mgdl }, index) => (mgdl ? dot(medianXs[index]!, y(mgdl)) : '')).join(''),
        ink: 'median',
        stroke: 13,
      };
  const each = { ink: 'line', stroke, opacity } as const;
  const afterNext: Omit<Shape, 'path'> = { ...each, ink: 'carbs', dashes: [3, 3] };
  const swatch = { path: SWATCH_PATHS.line, stroke: 1.6, opacity: 1 };
  const key: (KeyItem | '')[] = [
    medianShape.path && {
      text: t('charts.median'),
      shape: {
        ...medianShape,
        ...(medianLine ? { path: SWATCH_PATHS.line } : { path: SWATCH_PATHS.dot, stroke: 11 }),
      },
    },
    {
      text: t('review.meals.each'),
      shape: { ...each, ...swatch, ...(!paths.own && { path: SWATCH_PATHS.dot, stroke: 6 }) },
    },
    paths.followed && { text: t('review.meals.afterNext'), shape: { ...afterNext, ...swatch } },
  ];
  const title = t('review.meals.drawn', { count: counted.length, shown: format.count(counted.length) });
  const names = medianNames(canvas, source);
  const spoken = medians.flatMap(({ mgdl }, index) =>
    mgdl === null ? [] : `${names[index]} ${format.glucoseWithUnit(mgdl)}`,
  );

  return {
    title,
    summary: spoken.length > 0 ? `${title}. ${t('charts.median')}: ${spoken.join(', ')}` : title,
    key: key.filter((item) => item !== ''),
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: bottom,
    shapes: [
      ...axis.shapes,
      ...foot.shapes,
      { path: mealLine, ink: 'carbs', stroke: 1.2 },
      { ...each, path: paths.own },
      { ...afterNext, path: paths.followed },
      { ...each, path: paths.dots, stroke: dotSize },
      { path: paths.lows, ink: 'low', stroke: dotSize },
      medianShape,
    ],
    labels: [...axis.labels, ...foot.labels],
    columns: [t('charts.time'), t('charts.median'), t('review.meals.title')],
    stops: medians.map(({ mgdl, count }, index) => ({
      x: medianXs[index]!,
      cells: () => [names[index]!, mgdl === null ? BLANK : format.glucose(mgdl), format.count(count)],
    })),
  };
}
