import { GLUCOSE_RANGES, type GlucoseRange, VALID_MGDL } from '../glucose';
import type { Canvas, Shape } from './drawing';
import { type Box, dot, marksByRange, type Scale, tenth } from './plot';
import type { GlucoseFigures } from './review';

/** The more readings, the finer their dots. A sensor's are only a faint texture behind the bands. */
const DOT_LOOKS = {
  meter: [
    { upTo: 40, cell: 1, stroke: 6, opacity: 0.9, lowOpacity: 1 },
    { upTo: 150, cell: 1, stroke: 4, opacity: 0.75, lowOpacity: 1 },
    { upTo: Infinity, cell: 2, stroke: 3, opacity: 0.5, lowOpacity: 1 },
  ],
  sensor: [
    { upTo: 600, cell: 1, stroke: 3, opacity: 0.35, lowOpacity: 0.8 },
    { upTo: Infinity, cell: 4, stroke: 1.6, opacity: 0.25, lowOpacity: 0.6 },
  ],
};

const DAY_MINUTES = 24 * 60;

interface Place {
  range: GlucoseRange;
  /** The range's bit in a cell's record of which ranges already have a dot there. */
  bit: number;
  top: number;
  firstCell: number;
}

/** Readings by time of day, in one path per range. Those of a range that share a cell share a dot. */
export function scatter(
  { series, minutes, source }: GlucoseFigures,
  { format }: Canvas,
  box: Box,
  y: Scale,
): Shape[] {
  const { mgdl } = series;
  const { cell, stroke, opacity, lowOpacity } = DOT_LOOKS[source].find(({ upTo }) => mgdl.length <= upTo)!;
  const columns = Math.ceil(box.width / cell);
  const taken = new Uint8Array(columns * Math.ceil(box.height / cell + 1));
  const places = new Array<Place>(VALID_MGDL.max + 1);
  const placeOf = (value: number): Place => {
    const [range, top] = [format.range(value), y(value)];
    const firstCell = Math.floor((top - box.top) / cell) * columns;
    return { range, top, firstCell, bit: 1 << GLUCOSE_RANGES.indexOf(range) };
  };

  const paths: Partial<Record<GlucoseRange, string>> = {};
  for (let index = 0; index < mgdl.length; index++) {
    const place = (places[mgdl[index]!] ??= placeOf(mgdl[index]!));
    const shareOfDay = minutes[index]! / DAY_MINUTES;
    const at = place.firstCell + ((shareOfDay * columns) | 0);
    if (taken[at]! & place.bit) continue;
    taken[at]! |= place.bit;
    paths[place.range] =
      (paths[place.range] ?? '') + dot(tenth(box.left + shareOfDay * box.width), place.top);
  }
  return marksByRange(paths).map(({ range, path }) => {
    const isLowRange = range === 'low' || range === 'veryLow';
    return { path, ink: range, stroke, opacity: isLowRange ? lowOpacity : opacity };
  });
}
