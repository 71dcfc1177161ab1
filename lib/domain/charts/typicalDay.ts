import { greatest, least } from 'd3-array';
import { RANGE_LIMITS_MGDL } from '../glucose';
import { cappedPlotBox, CEILING_MGDL, footAxis, glucoseAxis, hourLabels } from './axes';
import { type Canvas, type Chart, type KeyItem, type Shape, SWATCH_PATHS } from './drawing';
import { across, type Scale, tenth } from './plot';
import type { Review } from './review';
import { scatter } from './scatter';
import type { HourSpread, Spread } from './spread';
import { BLANK, glucoseSpan, readingCount, titleWithSource } from './wording';

const MIN_BIN_READINGS = 2;
/** A band over fewer hours than this is too narrow to read, so each hour gets a box and whiskers. */
const MIN_BAND_HOURS = 5;
const OUTER = { ink: 'median', opacity: 0.14 } as const;
const INNER = { ink: 'median', opacity: 0.28 } as const;
const BOTH = { ink: 'median', opacity: 0.38 } as const;
const WHISKER = { ink: 'median', stroke: 1.2 } as const;
const MEDIAN = { ink: 'median', stroke: 2.5 } as const;
const [MIDDLE, WIDE] = ['25–75%', '5–95%'];

/** Unbroken runs of hours that each have enough readings. */
function runsOf(hours: HourSpread[]): HourSpread[][] {
  const runs: HourSpread[][] = [];
  for (const bin of hours.filter(({ count }) => count >= MIN_BIN_READINGS)) {
    if (runs.at(-1)?.at(-1)?.hour === bin.hour - 1) runs.at(-1)!.push(bin);
    else runs.push([bin]);
  }
  return runs;
}

/** Each run goes out to the edges of its first and last hour. */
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

/** A box from 25% to 75%, whiskers out to 5% and 95%, and a stroke at the median. */
function whiskers(bins: HourSpread[], x: Scale, y: Scale): Record<'outer' | 'inner' | 'median', Shape> {
  const half = tenth((x(1) - x(0)) * 0.46);
  const paths = { outer: '', inner: '', median: '' };
  for (const { hour, p5, p25, median, p75, p95 } of bins) {
    const middle = x(hour + 0.5);
    const bar = (mgdl: number, width: number): string => `M${tenth(middle - width / 2)} ${y(mgdl)}h${width}`;
    paths.outer += `${bar(p5, half)}${bar(p95, half)}M${middle} ${y(p5)}V${y(p25)}M${middle} ${y(p75)}V${y(p95)}`;
    paths.inner += `${bar(p25, half * 2)}V${y(p75)}h${-half * 2}z`;
    paths.median += bar(median, half * 2);
  }
  return {
    outer: { path: paths.outer, ...WHISKER },
    inner: { path: paths.inner, ...BOTH },
    median: { path: paths.median, ...MEDIAN },
  };
}

function keyOf({ t }: Canvas, hasBands: boolean, hasWhiskers: boolean): KeyItem[] {
  if (!hasBands && !hasWhiskers) {
    return [{ text: t('charts.reading'), shape: { path: SWATCH_PATHS.dot, ink: 'inRange', stroke: 6 } }];
  }
  return [
    { text: t('charts.median'), shape: { path: SWATCH_PATHS.line, ...MEDIAN } },
    { text: MIDDLE, shape: { path: SWATCH_PATHS.block, ...BOTH } },
    {
      text: WIDE,
      shape: hasBands ? { path: SWATCH_PATHS.block, ...OUTER } : { path: 'M5 1h6M8 1v10M5 11h6', ...WHISKER },
    },
  ];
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
export function typicalDayChart(review: Review, canvas: Canvas): Chart | null {
  const { statistics, hours } = review;
  if (!statistics) return null;
  const { t, format, width, fontSize } = canvas;
  const box = cappedPlotBox(canvas, statistics.maxMgdl);
  const x = across(box, 0, 24);
  const axis = glucoseAxis(canvas, box, statistics.minMgdl, statistics.maxMgdl, CEILING_MGDL);
  const ticks = Array.from(hourLabels(canvas, box), ([hour, text]) => ({ x: x(hour), text }));
  const foot = footAxis(canvas, box.top + box.height, ticks);
  const runs = runsOf(hours);
  const long = runs.filter((run) => run.length >= MIN_BAND_HOURS);
  const lone = runs.filter((run) => run.length < MIN_BAND_HOURS).flat();
  const [band, boxes] = [bands(long, x, axis.y), whiskers(lone, x, axis.y)];
  const dots = scatter(review, canvas, box, axis.y);
  // The bands hide the in-range strip, so its edges are drawn again over them.
  const edges = [RANGE_LIMITS_MGDL.low, RANGE_LIMITS_MGDL.high].map(
    (mgdl) => `M${box.left} ${axis.y(mgdl)}h${box.width}`,
  );
  const limits: Shape = { path: edges.join(''), ink: 'text', stroke: 1, dashes: [3, 3], opacity: 0.55 };
  const spread = [band.outer, band.inner, boxes.inner, limits, boxes.outer, boxes.median, band.median];

  return {
    title: titleWithSource(canvas, t('charts.typicalDay.title'), review),
    summary: summaryOf(runs.flat(), statistics.count, canvas),
    key: keyOf(canvas, long.length > 0, lone.length > 0),
    width,
    fontSize,
    height: foot.bottom,
    plotBottom: box.top + box.height,
    shapes: [
      ...axis.shapes,
      ...foot.shapes,
      // A sensor's dots are a texture behind the spread. A meter's are the data, and nothing may hide them.
      ...(review.source === 'sensor' ? [...dots, ...spread] : [...spread, ...dots]),
    ],
    labels: [...axis.labels, ...foot.labels],
    columns: [t('charts.hour'), t('charts.median'), MIDDLE, WIDE, t('charts.count')],
    stops: hours.map((bin) => ({
      x: x(bin.hour + 0.5),
      opens: { hour: bin.hour },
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
