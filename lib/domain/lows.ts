import { type DayPart, dayPartOf } from './dayParts';
import { RANGE_LIMITS_MGDL } from './glucose';
import { type Reading, readingAt, type SourcedSeries } from './readings';
import { SENSOR_GAP_MS } from './charts/sensor';
import { type Day, dayOf, MINUTE_MS } from './time';

export const LOW_GAP_MS = 15 * MINUTE_MS;
/** A recheck is answered with the context Other, and often a little late. */
const RECHECK_GAP_MS = 30 * MINUTE_MS;

/** A low runs from its first low reading to its last, and belongs to the day and the part in which it starts. */
export interface Low {
  start: Reading;
  end: Reading;
  /** The earliest, if several readings are equally low. */
  lowest: Reading;
  day: Day;
  part: DayPart;
}

/** How long after a low's last reading the one at `index` may come, and still belong to it. */
function longestGapMs({ context, isSensor }: SourcedSeries, last: number, index: number): number {
  if (context[index] === 'other') return RECHECK_GAP_MS;
  return isSensor[last] && isSensor[index] ? SENSOR_GAP_MS : LOW_GAP_MS;
}

/** Oldest first. Readings of 70 or more in between do not end a low, so a sensor hovering at 68 and 70 gives one. */
export function lowsOf(series: SourcedSeries): Low[] {
  const { atMs, mgdl, context } = series;
  const limit = RANGE_LIMITS_MGDL.low;
  const lows: Low[] = [];
  for (let index = 0, last = 0; index < mgdl.length; index++) {
    if (mgdl[index]! >= limit) continue;
    const reading = readingAt(series, index);
    const low = lows.at(-1);
    if (low && atMs[index]! - atMs[last]! <= longestGapMs(series, last, index)) {
      low.end = reading;
      if (reading.mgdl < low.lowest.mgdl) low.lowest = reading;
    } else {
      const part = dayPartOf({ ...reading, context: context[index] });
      lows.push({ start: reading, end: reading, lowest: reading, day: dayOf(reading), part });
    }
    last = index;
  }
  return lows;
}

/** The lows that started on an earlier day and run on into this one. The day shows them, but does not count them. */
export function lowsContinuedOn(lows: Low[], day: Day): Low[] {
  return lows.filter((low) => low.day < day && dayOf(low.end) >= day);
}
