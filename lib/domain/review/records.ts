import type { PeriodSpan } from '../charts/period';
import type { PeriodReadings } from '../charts/periodReadings';
import type { Review } from '../charts/review';
import type { DiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import type { Run, SourcedSeries } from '../readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** What Lows, Meals, the Logbook and the days of a part of the day are all worked out from. */
export interface PeriodRecords extends PeriodReadings {
  span: PeriodSpan;
  /** Every entry but the bare imported readings, oldest first, with a day more on each side. */
  entriesAround: Entry[];
  notes: DiaryNote[];
}

export interface ReviewedRecords extends PeriodRecords {
  /** The figures of Charts, so that no screen under it can disagree with them. */
  review: Review;
}

/** Sorts the readings in these runs by something that their hour and context decide. */
export function indexesBy<Key>(
  { atMs, offsetMin, context }: SourcedSeries,
  runs: Run[],
  keyOf: (hour: number, context: Context | null) => Key,
): Map<Key, number[]> {
  const groups = new Map<Key, number[]>();
  let [lastHour, lastContext, indexes] = [-1, null as Context | null, [] as number[]];
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) {
      const hour = (((atMs[index]! + offsetMin[index]! * MINUTE_MS) % DAY_MS) / HOUR_MS) | 0;
      if (hour !== lastHour || context[index] !== lastContext) {
        const key = keyOf((lastHour = hour), (lastContext = context[index]!));
        groups.set(key, (indexes = groups.get(key) ?? []));
      }
      indexes.push(index);
    }
  }
  return groups;
}
