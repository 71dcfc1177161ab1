import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { type Reading, readingAt, type ReadingSeries } from '../readings';
import { lowEpisodeStarts } from '../statistics';
import type { DayTotals } from '../totals';

/** One local day as the list and the report's logbook show it. */
export interface DiaryDay extends DayTotals {
  /** Of all the day's readings, the sensor's too. */
  meanMgdl: number | null;
  /** Those that keep a row of their own, oldest first. */
  entries: Entry[];
  /** The readings that fold into one row, on a day that has enough of them. */
  sensor: ReadingSeries | null;
}

/** The lowest reading of each low, oldest first. */
export function lowestOfEachLow(series: ReadingSeries): Reading[] {
  const { mgdl } = series;
  return lowEpisodeStarts(series).map((start, position, starts) => {
    const end = starts[position + 1] ?? mgdl.length;
    let lowest = start;
    for (let index = start; index < end && isLow(mgdl[index]!); index++) {
      if (mgdl[index]! < mgdl[lowest]!) lowest = index;
    }
    return readingAt(series, lowest);
  });
}
