import { type DayPart, dayPartOf } from './dayParts';
import { RANGE_LIMITS_MGDL } from './glucose';
import { type Reading, readingAt, type SourcedSeries } from './readings';
import { SENSOR_GAP_MS } from './charts/sensor';
import { type Day, dayOf, MINUTE_MS } from './time';

const LOW_GAP_MS = 15 * MINUTE_MS;

/** It runs from its first low reading to its last, and belongs to the day and the part in which it starts. */
export interface Low {
  start: Reading;
  end: Reading;
  /** The first of them, if several are equal. */
  lowest: Reading;
  day: Day;
  part: DayPart;
}

/** Oldest first. A low goes on while readings stay under 70, at most 15 min apart, or 20 for a sensor. */
export function lowsOf(series: SourcedSeries): Low[] {
  const { atMs, mgdl, context, isSensor } = series;
  const limit = RANGE_LIMITS_MGDL.low;
  const goesOn = (index: number): boolean =>
    mgdl[index]! < limit &&
    atMs[index]! - atMs[index - 1]! <= (isSensor[index] && isSensor[index - 1] ? SENSOR_GAP_MS : LOW_GAP_MS);

  const lows: Low[] = [];
  for (let index = 0; index < mgdl.length; index++) {
    if (mgdl[index]! >= limit) continue;
    const start = readingAt(series, index);
    const part = dayPartOf({ ...start, context: context[index] });
    let lowest = index;
    while (goesOn(index + 1)) if (mgdl[++index]! < mgdl[lowest]!) lowest = index;
    lows.push({
      start,
      end: readingAt(series, index),
      lowest: readingAt(series, lowest),
      day: dayOf(start),
      part,
    });
  }
  return lows;
}

/** The lows that started on an earlier day and run on into this one. It shows them, but does not count them. */
export function lowsContinuedOn(lows: Low[], day: Day): Low[] {
  return lows.filter((low) => low.day < day && dayOf(low.end) >= day);
}
