import type { PeriodSpan } from '../charts/period';
import type { PeriodReadings } from '../charts/periodReadings';
import type { Review } from '../charts/review';
import type { DiaryNote, EntryOrNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import type { Run, SourcedSeries } from '../readings';
import { DAY_MS, MINUTE_MS } from '../time';

/** The readings, entries and notes of a period, for Lows, Meals, the Logbook and Day by day. */
export interface PeriodRecords extends PeriodReadings {
  span: PeriodSpan;
  /** Every entry except imported readings with nothing else logged, oldest first, with a day more on each side. */
  entriesAround: Entry[];
  notes: DiaryNote[];
}

export interface ReviewedRecords extends PeriodRecords {
  /** The figures of Charts, so that no screen under it can disagree with them. */
  review: Review;
}

export interface LowRecords extends ReviewedRecords {
  /** `entriesAround` and the diary notes of the same days, oldest first. */
  loggedAround: EntryOrNote[];
}

export interface MealRecords extends ReviewedRecords {
  /** The same as `entriesAround`, for the span before. */
  earlierEntries: Entry[];
}

/** Groups the readings in these runs by a key. Without a context, the key must be the same for a whole hour. */
export function indexesBy<Key>(
  { atMs, offsetMin, context }: SourcedSeries,
  runs: Run[],
  keyOf: (minuteOfDay: number, context: Context | null) => Key,
): Map<Key, number[]> {
  const [minuteMs, dayMs] = [MINUTE_MS, DAY_MS];
  const groups = new Map<Key, number[]>();
  let [lastHour, indexes] = [-1, [] as number[]];
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) {
      const minute = (((atMs[index]! + offsetMin[index]! * minuteMs) % dayMs) / minuteMs) | 0;
      const hour = (minute / 60) | 0;
      if (context[index] || hour !== lastHour) {
        const key = keyOf(minute, context[index]!);
        groups.set(key, (indexes = groups.get(key) ?? []));
        lastHour = context[index] ? -1 : hour;
      }
      indexes.push(index);
    }
  }
  return groups;
}
