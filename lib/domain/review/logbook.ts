import { group, mean, min, rollups } from 'd3-array';
import { type Amount, AMOUNTS } from '../charts/amounts';
import { daysOf, includesMoment, type PeriodSpan } from '../charts/period';
import { DAY_PART_HOURS, DAY_PARTS, type DayPart, dayPartAtMinute, dayPartOf } from '../dayParts';
import type { DiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import { isLow } from '../glucose';
import type { Medication } from '../medication';
import { memoize } from '../memoize';
import { lineKey, linesOf } from '../note';
import { dayRuns, type Reading, readingAt } from '../readings';
import { type Day, DAY_MS, dayOf, HOUR_MS, MINUTE_MS, type Moment, wallMsOf } from '../time';
import { totalOf } from './logged';
import { indexesBy, type PeriodRecords } from './records';

export interface CellLow {
  /** The cell's own lowest reading. The low may go lower in the next cell. */
  lowestMgdl: number;
  /** How many lows start in the cell. Zero if an earlier one only continues into it. */
  count: number;
}

export interface LogbookCell extends Record<Amount, number | null> {
  day: Day;
  part: DayPart;
  /** In time order. Empty in a cell with sensor readings, which shows their mean. */
  readings: (Reading & { context: Context | null })[];
  /** Only where there are sensor readings. */
  meanMgdl: number | null;
  /** Only beside a mean: a finger stick shows its own low. */
  low: CellLow | null;
  /** `outside` is an empty cell in the future, or before the period's start. */
  state: 'filled' | 'empty' | 'outside';
}

export interface LogbookRow {
  day: Day;
  /** In the order of `DAY_PARTS`. */
  cells: LogbookCell[];
  /** The day's diary notes, without those that hold only repeated lines. */
  notes: DiaryNote[];
  /** The lines of the notes left out, such as a daily tablet, and how often the day has each. */
  repeatedLines: { text: string; count: number }[];
}

export interface Logbook {
  /** Every day of the period, newest first. */
  days: Day[];
  /** Computed on demand, so only the rows on screen cost anything. */
  rowOf(day: Day): LogbookRow;
}

/** A line that is logged on this many days of the period counts as repeated. */
export const REPEATED_DAYS = 3;

/** Tells whether every line of a note is a repeated one. */
function repeatedNoteTest(notes: DiaryNote[]): (note: DiaryNote) => boolean {
  const keysOf = memoize((text: string) => linesOf(text).map(lineKey));
  const days = new Map<string, Set<Day>>();
  for (const note of notes) {
    for (const key of keysOf(note.note)) days.set(key, (days.get(key) ?? new Set<Day>()).add(dayOf(note)));
  }
  return ({ note }) => keysOf(note).every((key) => days.get(key)!.size >= REPEATED_DAYS);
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
  const isRepeated = repeatedNoteTest(records.notes);
  const lows = group(records.lows, ({ day }) => day);
  const fromWallMs = 'fromMs' in span ? wallMsOf({ ...now, atMs: span.fromMs }) : 0;

  function lowIn(day: Day, part: DayPart, values: number[]): CellLow | null {
    const started = lows.get(day)?.filter((low) => low.part === part) ?? [];
    const lowestMgdl = min(values)!;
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
      const indexes = indexesBy(series, runs.get(day) ?? [], dayPartAtMinute);
      const logged = group(entries.get(day) ?? [], dayPartOf);
      const dayNotes = notes.get(day) ?? [];
      const lines = dayNotes.filter(isRepeated).flatMap(({ note }) => linesOf(note));
      return {
        day,
        cells: DAY_PARTS.map((part) => cellOf(day, part, indexes.get(part) ?? [], logged.get(part) ?? [])),
        notes: dayNotes.filter((note) => !isRepeated(note)),
        repeatedLines: rollups(lines, (same) => ({ text: same[0]!, count: same.length }), lineKey).map(
          ([, line]) => line,
        ),
      };
    },
  };
}

const USUAL_HOURS: Record<DayPart, number> = { night: 3, morning: 8, midday: 13, evening: 18, bedtime: 22 };

/** The minute of the day at which an empty cell starts an entry. It is never ahead of the clock. */
export function startingMinute({ day, part }: LogbookCell, now: Moment): number {
  return Math.min(USUAL_HOURS[part] * 60, Math.floor((wallMsOf(now) - day * DAY_MS) / MINUTE_MS));
}
