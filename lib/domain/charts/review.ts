import { DAY_PARTS, type DayPart, dayPartAtMinute } from '../dayParts';
import type { DiaryNote } from '../diaryNote';
import { type Context, CONTEXTS } from '../entry';
import type { GlucoseUnit } from '../glucose';
import type { Low } from '../lows';
import { minutesOfDay, seriesFrom, type SourcedSeries } from '../readings';
import { type ReadingSource, sourceMix } from './sensor';
import {
  type GlucoseStatistics,
  glucoseStatistics,
  type ValueStatistics,
  valueStatistics,
} from '../statistics';
import type { DayTotals } from '../totals';
import type { PeriodDays, PeriodSpan } from './period';
import type { PeriodReadings } from './periodReadings';
import { type DaySpread, daySpreads, type HourSpread, hourSpreads } from './spread';

/** Fewer readings than this have no statistics. */
export const MIN_READINGS = 3;

export interface PartFigures {
  part: DayPart;
  /** Null without readings. */
  statistics: ValueStatistics | null;
  /** Lows cover every reading, whatever the source. */
  lowCount: number;
}

/** The figures that are given apart for a sensor and a meter, where a period has much of both. */
export interface GlucoseFigures {
  /** What these figures describe. Unless the period is split, they hold its few other readings too. */
  source: ReadingSource;
  series: SourcedSeries;
  /** Null without readings. */
  statistics: GlucoseStatistics | null;
  /** Of the span just before. Null unless that has readings of this kind on at least half as many days. */
  previous: GlucoseStatistics | null;
  hours: HourSpread[];
  parts: PartFigures[];
}

/** All that Charts and the report show of one period. It starts on the source with more days. */
export interface Review extends GlucoseFigures, Omit<PeriodReadings, 'series'> {
  span: PeriodSpan;
  /** The other source's figures, if the period is split. The fields below cover both. */
  other: GlucoseFigures | null;
  allReadings: SourcedSeries;
  /** Null where the span before cannot be compared. */
  previousLowCount: number | null;
  days: DaySpread[];
  byContext: Partial<Record<Context, number[]>>;
  totals: DayTotals[];
  notes: DiaryNote[];
}

/** What a review is worked out from. */
export interface ReviewInput extends Pick<Review, 'span' | 'totals' | 'notes'> {
  current: PeriodReadings;
  before: PeriodReadings;
}

/** The readings that stand for one source in a period, or null if it has no figures for that source. */
function seriesFor(
  { series, dayKinds }: Pick<PeriodReadings, 'series' | 'dayKinds'>,
  source: ReadingSource,
): SourcedSeries | null {
  const { main, isSplit } = sourceMix([...dayKinds.values()]);
  if (isSplit) return seriesFrom(series, source);
  return main === source ? series : null;
}

export function byTimeOfDay(
  series: SourcedSeries,
  lows: Low[],
  unit: GlucoseUnit,
): Pick<Review, 'hours' | 'parts'> {
  const { mgdl, context } = series;
  const minutes = minutesOfDay(series);
  const byHour = Array.from({ length: 24 }, (): number[] => []);
  const byPart = Object.fromEntries(DAY_PARTS.map((part) => [part, [] as number[]]));
  const partByHour = byHour.map((_, hour) => byPart[dayPartAtMinute(hour * 60)]!);
  for (let index = 0; index < mgdl.length; index++) {
    const hour = (minutes[index]! / 60) | 0;
    byHour[hour]!.push(mgdl[index]!);
    (context[index] ? byPart[dayPartAtMinute(minutes[index]!, context[index])]! : partByHour[hour]!).push(
      mgdl[index]!,
    );
  }
  return {
    hours: hourSpreads(byHour),
    parts: DAY_PARTS.map((part) => ({
      part,
      statistics: valueStatistics(byPart[part]!, unit),
      lowCount: lows.filter((low) => low.part === part).length,
    })),
  };
}

function figuresFor(
  source: ReadingSource,
  { current, before }: ReviewInput,
  unit: GlucoseUnit,
): GlucoseFigures {
  const series = seriesFor(current, source)!;
  const statistics = glucoseStatistics(series, unit);
  const earlierSeries = seriesFor(before, source);
  const earlier = earlierSeries && glucoseStatistics(earlierSeries, unit);
  const isComparable =
    statistics &&
    earlier &&
    earlier.count >= MIN_READINGS &&
    earlier.daysWithReadings * 2 >= statistics.daysWithReadings;
  return {
    source,
    series,
    statistics,
    previous: isComparable ? earlier : null,
    ...byTimeOfDay(series, current.lows, unit),
  };
}

function valuesByContext({ context, mgdl }: SourcedSeries): Review['byContext'] {
  const byContext: Review['byContext'] = {};
  for (const name of CONTEXTS) {
    for (let index = context.indexOf(name); index >= 0; index = context.indexOf(name, index + 1)) {
      (byContext[name] ??= []).push(mgdl[index]!);
    }
  }
  return byContext;
}

export function reviewOf(input: ReviewInput, unit: GlucoseUnit): Review {
  const { current, before, ...logged } = input;
  const { main, isSplit } = sourceMix([...current.dayKinds.values()]);
  const figures = figuresFor(main, input, unit);
  // A sensor finds lows that a meter misses, so a count is compared only between spans of one kind.
  const isLowCountComparable =
    figures.previous && !isSplit && !sourceMix([...before.dayKinds.values()]).isSplit;
  return {
    ...logged,
    ...current,
    ...figures,
    other: isSplit ? figuresFor(main === 'sensor' ? 'meter' : 'sensor', input, unit) : null,
    allReadings: current.series,
    previousLowCount: isLowCountComparable ? before.lows.length : null,
    days: daySpreads(current.series),
    byContext: valuesByContext(current.series),
  };
}

/** The same review with its glucose figures for this source, if the period is split. */
export function withSource(review: Review, source: ReadingSource | null): Review {
  return review.other?.source === source ? { ...review, ...review.other, other: review } : review;
}

/** The span's dates, running on to tomorrow if a zone further east has dated an entry so. */
export function daysCovered(span: PeriodDays, { days, totals }: Pick<Review, 'days' | 'totals'>): PeriodDays {
  return { ...span, lastDay: Math.max(span.lastDay, days.at(-1)?.day ?? 0, totals.at(-1)?.day ?? 0) };
}

export function isEmpty({ days, totals }: Review): boolean {
  return days.length === 0 && totals.length === 0;
}
