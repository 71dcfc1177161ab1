import { GLUCOSE_RANGES, type GlucoseRange, rangeOf, VALID_MGDL } from '../glucose';
import type { ReadingSeries } from '../readings';
import { DAY_MS, MINUTE_MS } from '../time';
import type { Canvas, Shape } from './drawing';
import { across, type Box, dot, marksByRange, type Scale } from './plot';

/** The more readings, the finer their dots, until they are only a texture around the bands. */
const DOT_LOOKS = [
  { upTo: 40, cell: 1, stroke: 6, opacity: 0.9 },
  { upTo: 150, cell: 1, stroke: 4, opacity: 0.75 },
  { upTo: 600, cell: 1, stroke: 3, opacity: 0.55 },
  { upTo: Infinity, cell: 3.5, stroke: 1.6, opacity: 0.5 },
];

/** Readings by time of day, in one path per range. Those of a range that share a cell share a dot. */
export function scatter(
  { atMs, offsetMin, mgdl }: ReadingSeries,
  { format }: Canvas,
  box: Box,
  y: Scale,
): Shape[] {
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
  return marksByRange(paths).map(({ range, path }) => {
    const isLowRange = range === 'low' || range === 'veryLow';
    return { path, ink: range, stroke, opacity: isLowRange ? 1 : opacity };
  });
}
