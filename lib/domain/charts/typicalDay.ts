import { greatest, least } from 'd3-array';
import { RANGE_LIMITS_MGDL } from '../glucose';
import { footAxis, glucoseAxis, hourLabels, plotBox } from './axes';
import { type Canvas, type Chart, type Shape, SWATCH_PATHS } from './drawing';
import { across, type Scale } from './plot';
import type { Review } from './review';
import { scatter } from './scatter';
import type { HourSpread, Spread } from './spread';
import { BLANK, glucoseSpan, readingCount } from './wording';

const MIN_BIN_READINGS = 2;
const OUTER = { ink: 'median', opacity: 0.14 } as const;
const INNER = { ink: 'median', opacity: 0.28 } as const;
const MEDIAN = { ink: 'median', stroke: 2.5 } as const;

/** Unbroken stretches of hours that each have enough readings. */
function runsOf(hours: HourSpread[]): HourSpread[][] {
  const runs: HourSpread[][] = [];
  for (const bin of hours.filter(({ count }) => count >= MIN_BIN_READINGS)) {
    if (runs.at(-1)?.at(-1)?.hour === bin.hour - 1) runs.at(-1)!.push(bin);
    else runs.push([bin]);
  }
  return runs;
}

/** Each run reaches the outer edges of its first and last hour, so that a lone hour shows too. */
function bands(runs: HourSpread[][], x: Scale, y: Scale): Record<'outer' | 'inner' | 'median', Shape> {
  const points = (run: HourSpread[], level: keyof Spread): string[] => [
    `${x(run[0]!.hour)} ${y(run[0]![level])}`,
    ...run.map((bin) => `${x(bin.hour + 0.5)} ${y(bin[level])}`),
    `${x(run.at(-1)!.hour + 1)} ${y(run.at(-1)![level])}`,
  ];
  const area = (lower: keyof Spread, upper: keyof Spread): string =>
    runs.map((run) => `M${[...points(run, upper), ...points(run, lower).reverse()].join('L')}z`).join('');
  return {
    outer: { path: area('p5', 'p95'), ...OUTER },
    inner: { path: area('p25', 'p75'), ...INNER },
    median: { path: runs.map((run) => `M${points(run, 'median').join('L')}`).join(''), ...MEDIAN },
  };
}

function summaryOf(bins: HourSpread[], count: number, canvas: Canvas): string {
  const { t, format } = canvas;
  const readings = readingCount(canvas, count);
  const [lowest, highest] = [least(bins, (bin) => bin.median), greatest(bins, (bin) => bin.median)];
  if (!lowest || !highest) return t('charts.typicalDay.summaryDots', { readings });
  return t('charts.typicalDay.summary', {
    readings,
    lowest: format.glucoseWithUnit(lowest.median),
    lowestAt: format.timeOfDay(lowest.hour * 60),
    highest: format.glucoseWithUnit(highest.median),
    highestAt: format.timeOfDay(highest.hour * 60),
  });
}

/** Every reading on one 24-hour axis, with the hourly median and spread. Null without readings. */
export function typicalDayChart({ series, statistics, hours }: Review, canvas: Canvas): Chart | null {
  if (!statistics) return null;
  const { t, format, width, fontSize } = canvas;
  const box = plotBox(canvas);
  const x = across(box, 0, 24);
  const axis = glucoseAxis(canvas, box, statistics.minMgdl, statistics.maxMgdl);
  const ticks = Array.from(hourLabels(canvas, box), ([hour, text]) => ({ x: x(hour), text }));
  const foot = footAxis(canvas, box.top + box.height, ticks);
  const runs = runsOf(hours);
  const { outer, inner, median } = bands(runs, x, axis.y);
  // The bands hide the in-range strip, so its edges are drawn again over them.
  const edges = [RANGE_LIMITS_MGDL.low, RANGE_LIMITS_MGDL.high].map(
    (mgdl) => `M${box.left} ${axis.y(mgdl)}h${box.width}`,
  );
  const limits: Shape = { path: edges.join(''), ink: 'text', stroke: 1, dashes: [3, 3], opacity: 0.55 };
  const [middle, wide] = ['25–75%', '5–95%'];
  const bandKey = [
    { text: t('charts.median'), shape: { path: SWATCH_PATHS.line, ...MEDIAN } },
    { text: middle, shape: { path: SWATCH_PATHS.block, ...INNER, opacity: INNER.opacity + OUTER.opacity } },
    { text: wide, shape: { path: SWATCH_PATHS.block, ...OUTER } },
  ];
  const dotKey = {
    text: t('charts.reading'),
    shape: { path: SWATCH_PATHS.dot, ink: 'inRange', stroke: 6 },
  } as const;

  return {
    title: t('charts.typicalDay.title'),
    summary: summaryOf(runs.flat(), statistics.count, canvas),
    key: runs.length > 0 ? bandKey : [dotKey],
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: box.top + box.height,
    shapes: [
      ...axis.shapes,
      ...foot.shapes,
      outer,
      inner,
      ...scatter(series, canvas, box, axis.y),
      limits,
      median,
    ],
    labels: [...axis.labels, ...foot.labels],
    columns: [t('charts.hour'), t('charts.median'), middle, wide, t('charts.count')],
    stops: hours.map((bin) => ({
      x: x(bin.hour + 0.5),
      cells: () => [
        format.timeOfDay(bin.hour * 60),
        format.glucose(bin.median),
        bin.count < MIN_BIN_READINGS ? BLANK : glucoseSpan(format, bin.p25, bin.p75),
        bin.count < MIN_BIN_READINGS ? BLANK : glucoseSpan(format, bin.p5, bin.p95),
        format.count(bin.count),
      ],
    })),
  };
}
