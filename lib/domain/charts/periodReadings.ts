import { bisectRight } from 'd3-array';
import { type Low, lowsOf } from '../lows';
import { dayRuns, type Run, seriesOfRuns, seriesWithin, type SourcedSeries } from '../readings';
import { type DayKind, findSensorReadings, type StoredSeries } from './sensor';
import type { Day } from '../time';
import { allowsDay, includesMoment, type PeriodSpan } from './period';

export interface PeriodReadings {
  /** Every reading of the period. */
  series: SourcedSeries;
  /** All that was read, for traces that cross the period's edges: a day more on each side, and no filter. */
  around: SourcedSeries;
  /** Where each day's readings lie in `around`. */
  aroundRuns: Map<Day, Run[]>;
  /** Only the days with a reading in the period. */
  dayKinds: Map<Day, DayKind>;
  /** The lows that start in the period, oldest first. They may end after it. */
  lows: Low[];
  /** The lows that start outside the period and run on into it. They are not counted. */
  continuedLows: Low[];
}

/** `stored` holds the period's days whole, and a day on each side. */
export function readingsIn(span: PeriodSpan, stored: StoredSeries): PeriodReadings {
  const { series: around, runs, dayKinds } = findSensorReadings(stored);
  const [lows, continuedLows]: [Low[], Low[]] = [[], []];
  for (const low of lowsOf(around)) {
    if (includesMoment(span, low.start)) lows.push(low);
    else if (includesMoment(span, low.end)) continuedLows.push(low);
  }

  if ('fromMs' in span) {
    const series = seriesWithin(around, span);
    // A sensor day is a meter day here if all of its sensor readings lie outside the span.
    const hasSensor = ({ start, end }: Run): boolean => series.isSensor.slice(start, end).includes(1);
    const kinds = Array.from(dayRuns(series), ([day, own]): [Day, DayKind] => [
      day,
      own.some(hasSensor) ? dayKinds.get(day)! : 'meter',
    ]);
    return { series, around, aroundRuns: runs, lows, continuedLows, dayKinds: new Map(kinds) };
  }

  const { firstDay, lastDay, untilMs } = span;
  const stop = bisectRight(around.atMs, untilMs ?? Infinity);
  const days = [...runs].filter(
    ([day, [first]]) =>
      day >= firstDay &&
      (untilMs !== undefined || day <= lastDay) &&
      allowsDay(span, day) &&
      first!.start < stop,
  );
  const kept = days.flatMap(([, own]) => own.map(({ start, end }) => ({ start, end: Math.min(end, stop) })));
  return {
    series: seriesOfRuns(around, kept),
    around,
    aroundRuns: runs,
    dayKinds: new Map(days.map(([day]) => [day, dayKinds.get(day)!])),
    lows,
    continuedLows,
  };
}
