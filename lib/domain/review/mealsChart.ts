import { range } from 'd3-array';
import { footAxis, glucoseAxis, plotBox } from '../charts/axes';
import { type Canvas, type Chart, type KeyItem, type Shape, SWATCH_PATHS } from '../charts/drawing';
import { across, dot, type Scale } from '../charts/plot';
import { SENSOR_GAP_MS } from '../charts/sensor';
import { BLANK } from '../charts/wording';
import type { Wording } from '../format';
import { memoize } from '../memoize';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  AFTER_MEAL_MS,
  BEFORE_MEAL_MS,
  checkpointMedians,
  CHECKPOINTS,
  glucoseNear,
  type MealOutcome,
  medianOf,
} from './meals';

const MEDIAN_STEP_MS = 15 * MINUTE_MS;

/** The more meals, the fainter each is, and the fewer of its readings it needs to keep its shape. */
const LOOKS = [
  { upTo: 5, stepMs: 4 * MINUTE_MS, stroke: 1.6, opacity: 1, dotSize: 7 },
  { upTo: 30, stepMs: 4 * MINUTE_MS, stroke: 1.1, opacity: 0.75, dotSize: 6 },
  { upTo: Infinity, stepMs: 14 * MINUTE_MS, stroke: 0.7, opacity: 0.45, dotSize: 4 },
];

/** "At the meal", "+1 h". */
export function checkpointName({ t }: Wording, hours: number): string {
  return hours === 0 ? t('review.meals.atMeal') : t('review.meals.hoursAfter', { hours });
}

/** What came after another meal goes in a path of its own. */
function mealPaths(
  outcomes: MealOutcome[],
  x: Scale,
  y: Scale,
  stepMs: number,
): Record<'own' | 'followed' | 'dots', string> {
  const paths = { own: '', followed: '', dots: '' };
  for (const { meal, series, isSensor } of outcomes) {
    const { atMs, mgdl } = series;
    let [lastMs, lastPoint, lastPath] = [-Infinity, '', ''];
    for (let index = 0; index < atMs.length; index++) {
      const timeMs = atMs[index]!;
      const hasGapAfter = !(atMs[index + 1]! - timeMs <= SENSOR_GAP_MS);
      const startsLine = index === 0 || (isSensor && timeMs - atMs[index - 1]! > SENSOR_GAP_MS);
      if (isSensor && !startsLine && !hasGapAfter && timeMs - lastMs < stepMs) continue;
      const [left, top] = [x(timeMs - meal.atMs), y(mgdl[index]!)];
      const point = `${left} ${top}`;
      const path = timeMs > (meal.nextMs ?? Infinity) ? 'followed' : 'own';
      if (!isSensor || (startsLine && hasGapAfter)) paths.dots += dot(left, top);
      paths[path] += startsLine ? `M${point}` : path === lastPath ? `L${point}` : `M${lastPoint}L${point}`;
      [lastMs, lastPoint, lastPath] = [timeMs, point, path];
    }
  }
  return paths;
}

/** Finger sticks are too few to make a curve, so only a sensor's meals are in it. */
function medianLine(outcomes: MealOutcome[], x: Scale, y: Scale): string {
  const traced = outcomes.filter(({ isSensor }) => isSensor);
  let isDrawing = false;
  const points = range(-BEFORE_MEAL_MS, AFTER_MEAL_MS + 1, MEDIAN_STEP_MS).map((afterMs) => {
    const { mgdl } = medianOf(
      traced.map(({ meal, series }) => glucoseNear(series, meal.atMs + afterMs, SENSOR_GAP_MS / 2)),
    );
    const point = mgdl === null ? '' : `${isDrawing ? 'L' : 'M'}${x(afterMs)} ${y(mgdl)}`;
    isDrawing = mgdl !== null;
    return point;
  });
  return points.join('');
}

/** Meals on one scale. There must be at least one, and each must have readings. */
export function mealsChart(drawn: MealOutcome[], canvas: Canvas): Chart {
  const { t, format, width, fontSize } = canvas;
  const { stepMs, stroke, opacity, dotSize } = LOOKS.find(({ upTo }) => drawn.length <= upTo)!;
  const box = plotBox(canvas);
  const bottom = box.top + box.height;
  const x = across(box, -BEFORE_MEAL_MS, AFTER_MEAL_MS);
  const { y: scale, ...axis } = glucoseAxis(
    canvas,
    box,
    Math.min(...drawn.map(({ series }) => Math.min(...series.mgdl))),
    Math.max(...drawn.map(({ series }) => Math.max(...series.mgdl))),
  );
  const y = memoize(scale);
  // The ends come first, so that they keep their labels where there is no room for all.
  const ticks = [0, 4, 2, 1, 3].map((hours) => ({
    x: x(hours * HOUR_MS),
    text: hours === 0 ? t('review.meals.meal') : checkpointName(canvas, hours),
  }));
  const foot = footAxis(canvas, bottom, ticks);

  const { own, followed, dots } = mealPaths(drawn, x, y, stepMs);
  const medians = checkpointMedians(drawn).map((median, index) => ({ ...median, ...CHECKPOINTS[index]! }));
  const line = medianLine(drawn, x, y);
  const median: Shape = line
    ? { path: line, ink: 'median', stroke: 3 }
    : {
        path: medians.map(({ mgdl, hours }) => (mgdl ? dot(x(hours * HOUR_MS), y(mgdl)) : '')).join(''),
        ink: 'median',
        stroke: 11,
      };
  const each = { ink: 'line', stroke, opacity } as const;
  const afterNext: Omit<Shape, 'path'> = { ...each, ink: 'carbs', dashes: [3, 3] };
  const swatch = { path: SWATCH_PATHS.line, stroke: 1.6, opacity: 1 };
  const key: (KeyItem | '')[] = [
    median.path && {
      text: t('charts.median'),
      shape: { ...median, path: SWATCH_PATHS[line ? 'line' : 'dot'] },
    },
    { text: t('review.meals.each'), shape: { ...each, ...swatch } },
    followed && { text: t('review.meals.afterNext'), shape: { ...afterNext, ...swatch } },
  ];
  const title = t('review.meals.drawn', { count: drawn.length, shown: format.count(drawn.length) });
  const spoken = medians.flatMap(({ mgdl, hours }) =>
    mgdl === null ? [] : `${checkpointName(canvas, hours)} ${format.glucoseWithUnit(mgdl)}`,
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
      { path: `M${x(0)} ${box.top}V${bottom}`, ink: 'carbs', stroke: 1.2 },
      { ...each, path: own },
      { ...afterNext, path: followed },
      { ...each, path: dots, stroke: dotSize },
      median,
    ],
    labels: [...axis.labels, ...foot.labels],
    columns: [t('charts.time'), t('charts.median'), t('review.meals.title')],
    stops: medians.map(({ hours, mgdl, count }) => ({
      x: x(hours * HOUR_MS),
      cells: () => [
        checkpointName(canvas, hours),
        mgdl === null ? BLANK : format.glucose(mgdl),
        format.count(count),
      ],
    })),
  };
}
