import type { Context, Entry } from '../entry';
import type { ReadingSeries } from '../readings';
import type { GlucoseStatistics } from '../statistics';
import type { Day, Span } from '../time';
import type { DayTotals } from '../totals';
import type { DaySpread, HourSpread } from './spread';

export type ContextReadings = Partial<Record<Context, number[]>>;

/** All that Charts and the report show of one period. */
export interface Review {
  span: Span;
  series: ReadingSeries;
  /** Null without readings. */
  statistics: GlucoseStatistics | null;
  /** Of the period of the same length just before. */
  previous: GlucoseStatistics | null;
  hours: HourSpread[];
  days: DaySpread[];
  byContext: ContextReadings;
  totals: DayTotals[];
  /** For the timeline, so only where the period is one day long. */
  entries: Entry[] | null;
  /** The last day of the whole diary with an entry. */
  latestDay: Day | null;
}

export function isEmpty({ statistics, totals }: Review): boolean {
  return statistics === null && totals.length === 0;
}
