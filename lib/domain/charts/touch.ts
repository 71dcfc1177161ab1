import { least } from 'd3-array';
import type { Chart, Stop } from './drawing';
import { rowText } from './wording';

/** Half of the smallest target that a thumb can hit. */
const TAP_RADIUS = 22;
const MAGNET_PULL = 3;

export interface Point {
  x: number;
  y: number;
}

function distanceToMark({ x, markYs }: Stop, finger: Point): number {
  const rise = markYs ? Math.min(...markYs.map((y) => Math.abs(y - finger.y))) : 0;
  return Math.hypot(x - finger.x, rise);
}

/** The stop nearest in time. Among entries of the same moment, the finger's height decides. */
export function stopUnder(stops: Stop[], finger: Point): Stop | undefined {
  return least(stops, (stop) => {
    const pull = stop.isMagnet ? MAGNET_PULL : 0;
    return Math.abs(stop.x - finger.x) - pull + distanceToMark(stop, finger) / 100;
  });
}

/** The stop that a tap was aimed at, if any is near enough. */
export function stopTapped(stops: Stop[], finger: Point): Stop | undefined {
  const nearest = least(stops, (stop) => distanceToMark(stop, finger));
  return nearest && distanceToMark(nearest, finger) <= TAP_RADIUS ? nearest : undefined;
}

export function stopText({ columns }: Chart, stop: Stop): string {
  return stop.text?.() ?? rowText(columns, stop.cells());
}
