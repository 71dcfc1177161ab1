import { group, mean, min } from 'd3-array';
import { type Amount, AMOUNTS } from '../charts/amounts';
import { daysOf, includesMoment, type PeriodSpan } from '../charts/period';
import { DAY_PART_HOURS, DAY_PARTS, type DayPart, dayPartAt, dayPartOf } from '../dayParts';
import type { DiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import { isLow } from '../glucose';
import type { Medication } from '../medication';
import { dayRuns, type Reading, readingAt } from '../readings';
import { type Day, DAY_MS, dayOf, HOUR_MS, MINUTE_MS, type Moment, wallMsOf } from '../time';
import { totalOf } from './logged';
import { indexesBy, type PeriodRecords } from './records';

export interface CellLow {
  lowestMgdl: number;
  /** Of the lows that start here. None if an earlier one only runs on into the cell. */
  count: number;
}

export interface LogbookCell extends Record<Amount, number | null> {
  day: Day;
  part: DayPart;
  /** In time order. Empty where a sensor's mean stands for them. */
  readings: (Reading & { context: Context | null })[];
  /** Only where there are sensor readings. */
  meanMgdl: number | null;
  /** Only beside a mean: a finger stick shows its own low. */
  low: CellLow | null;
  /** `outside` is an empty cell that is yet to come, or over before the period began. */
  state: 'filled' | 'empty' | 'outside';
}

export interface LogbookRow {
  day: Day;
  /** In the order of `DAY_PARTS`. */
  cells: LogbookCell[];
  notes: DiaryNote[];
}

export interface Logbook {
  /** Every day of the period, newest first. */
  days: Day[];
  /** Worked out when asked for, so that a year opens for the price of the rows on screen. */
  rowOf(day: Day): LogbookRow;
}

function periodDays(span: PeriodSpan, { offsetMin }: Moment): Day[] {
  if ('firstDay' in span) return daysOf(span);
  const first = dayOf({ atMs: span.fromMs, offsetMin });
  return [first, first + 1];
}

/** Days down and parts of the day across. */
export function logbookOf(records: PeriodRecords, medications: Medication[], now: Moment): Logbook {
  const { span, series } = records;
  const runs = dayRuns(series);
  const entries = group(
    records.entriesAround.filter((entry) => includesMoment(span, entry)),
    dayOf,
  );
  const notes = group(records.notes, dayOf);
  const lows = group(records.lows, ({ day }) => day);
  const fromWallMs = 'fromMs' in span ? wallMsOf({ ...now, atMs: span.fromMs }) : 0;

  function lowIn(day: Day, part: DayPart, values: number[]): CellLow | null {
    const started = lows.get(day)?.filter((low) => low.part === part) ?? [];
    const lowestMgdl = min([...values, ...started.map(({ lowest }) => lowest.mgdl)])!;
    return isLow(lowestMgdl) ? { lowestMgdl, count: started.length } : null;
  }

  function cellOf(day: Day, part: DayPart, indexes: number[], logged: Entry[]): LogbookCell {
    const values = indexes.map((index) => series.mgdl[index]!);
    const isSensor = indexes.some((index) => series.isSensor[index]);
    const [carbs = null, rapid = null, basal = null] = AMOUNTS.map((amount) =>
      totalOf(logged, amount, medications),
    );
    const [startMs = 0, endMs = 0] = DAY_PART_HOURS[part].map((hour) => day * DAY_MS + hour * HOUR_MS);
    const isOutside = startMs > wallMsOf(now) || endMs <= fromWallMs;
    return {
      day,
      part,
      carbs,
      rapid,
      basal,
      readings: isSensor
        ? []
        : indexes.map((index) => ({ ...readingAt(series, index), context: series.context[index]! })),
      meanMgdl: isSensor ? mean(values)! : null,
      low: isSensor ? lowIn(day, part, values) : null,
      state: values.length + logged.length > 0 ? 'filled' : isOutside ? 'outside' : 'empty',
    };
  }

  return {
    // A zone further east can date an entry after the period's last day.
    days: [...new Set([...periodDays(span, now), ...runs.keys(), ...entries.keys(), ...notes.keys()])].sort(
      (a, b) => b - a,
    ),
    rowOf(day) {
      const indexes = indexesBy(series, runs.get(day) ?? [], dayPartAt);
      const logged = group(entries.get(day) ?? [], dayPartOf);
      return {
        day,
        cells: DAY_PARTS.map((part) => cellOf(day, part, indexes.get(part) ?? [], logged.get(part) ?? [])),
        notes: notes.get(day) ?? [],
      };
    },
  };
}

const USUAL_HOURS: Record<DayPart, number> = { night: 3, morning: 8, midday: 13, evening: 18, bedtime: 22 };

/** The minute of the day at which an empty cell starts an entry. It is never ahead of the clock. */
export function startingMinute({ day, part }: LogbookCell, now: Moment): number {
  return Math.min(USUAL_HOURS[part] * 60, Math.floor((wallMsOf(now) - day * DAY_MS) / MINUTE_MS));
}
