import { greatest, least } from 'd3-array';
import { GLUCOSE_RANGES, type GlucoseRange, rangeOf, VALID_MGDL } from '../glucose';
import type { ReadingSeries } from '../readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { footAxis, glucoseAxis, labelledHours, plotBox } from './axes';
import { type Canvas, type Chart, type Shape, SWATCH_PATHS } from './drawing';
import { across, type Box, dot, marksByRange, type Scale } from './plot';
import type { Review } from './review';
import type { HourSpread, Spread } from './spread';
import { BLANK, glucoseSpan, readingCount } from './wording';

const MIN_BIN_READINGS = 2;
/** The more readings, the finer their dots, until they are only a texture around the bands. */
const DOT_LOOKS = [
  { upTo: 40, cell: 1, stroke: 6, opacity: 0.9 },
  { upTo: 150, cell: 1, stroke: 4, opacity: 0.75 },
  { upTo: 600, cell: 1, stroke: 3, opacity: 0.55 },
  { upTo: Infinity, cell: 3.5, stroke: 1.6, opacity: 0.5 },
];

const OUTER = { ink: 'median', opacity: 0.14 } as const;
const INNER = { ink: 'median', opacity: 0.28 } as const;
const MEDIAN = { ink: 'median', stroke: 2.5 } as const;

/** One path per range. Readings of a range that share a cell of the plot share a dot. */
function dots({ atMs, offsetMin, mgdl }: ReadingSeries, { format }: Canvas, box: Box, y: Scale): Shape[] {
  const { cell, stroke, opacity } = DOT_LOOKS.find(({ upTo }) => mgdl.length <= upTo)!;
  const x = across(box, 0, DAY_MS);
  const columns = Math.ceil(box.width / cell);
  const taken = new Uint8Array(columns * Math.ceil(box.height / cell + 1));
  const places = new Array<{ range: GlucoseRange; bit: number; top: number; row: number }>(
    VALID_MGDL.max + 1,
  );
  const placeOf = (value: number): (typeof places)[number] => {
    const [range, top] = [rangeOf(value, format.glucoseUnit), y(value)];
    return { range, top, bit: 1 << GLUCOSE_RANGES.indexOf(range), row: Math.floor((top - box.top) / cell) };
  };

  const paths: Partial<Record<GlucoseRange, string>> = {};
  for (let index = 0; index < mgdl.length; index++) {
    const place = (places[mgdl[index]!] ??= placeOf(mgdl[index]!));
    const timeOfDay = (atMs[index]! + offsetMin[index]! * MINUTE_MS) % DAY_MS;
    const at = place.row * columns + Math.floor((timeOfDay / DAY_MS) * columns);
    if (taken[at]! & place.bit) continue;
    taken[at]! |= place.bit;
    paths[place.range] = (paths[place.range] ?? '') + dot(x(timeOfDay), place.top);
  }
  return marksByRange(paths).map(({ range, path }) => ({ path, ink: range, stroke, opacity }));
}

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
  const x = across(box, 0, DAY_MS / HOUR_MS);
  const axis = glucoseAxis(canvas, box, statistics.minMgdl, statistics.maxMgdl);
  const ticks = labelledHours(canvas, box).map((hour) => ({ x: x(hour), text: format.timeOfDay(hour * 60) }));
  const foot = footAxis(canvas, box.top + box.height, ticks);
  const runs = runsOf(hours);
  const { outer, inner, median } = bands(runs, x, axis.y);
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
    shapes: [...axis.shapes, ...foot.shapes, outer, inner, ...dots(series, canvas, box, axis.y), median],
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
