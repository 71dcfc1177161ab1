import { DAY_PART_HOURS, DAY_PARTS, type DayPart, dayPartAtMinute } from '../dayParts';
import type { DiaryNote, DiaryNoteValues } from '../diaryNote';
import { type Context, CONTEXTS } from '../entry';
import type { GlucoseUnit } from '../glucose';
import type { Low } from '../lows';
import { minutesOfDay, type ReadingSeries, seriesFrom, type SourcedSeries } from '../readings';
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
import { weighted } from './weights';

/** Fewer readings than this have no statistics. */
export const MIN_READINGS = 3;

export interface PartFigures {
  part: DayPart;
  /** Null without readings. */
  statistics: ValueStatistics | null;
  /** Lows cover every reading, whatever the source. */
  lowCount: number;
}

/** Only the contexts that have readings. */
export type ByContext = Partial<Record<Context, ReadingSeries>>;

/** The glucose figures of one source. A period with many days of both is split: each source gets its own. */
export interface GlucoseFigures {
  /** Unless the period is split, the figures include its few readings from the other source. */
  source: ReadingSource;
  series: SourcedSeries;
  /** Null without readings. */
  statistics: GlucoseStatistics | null;
  /** Of the span just before. Null unless both have enough readings, and it has this source on half as many days. */
  previous: GlucoseStatistics | null;
  byContext: ByContext;
  /** Empty where `previous` is null. */
  previousByContext: ByContext;
  /** The minute of the day of each reading in `series`. */
  minutes: Uint16Array;
  hours: HourSpread[];
  parts: PartFigures[];
}

/** All that Charts and the report show of one period. Its glucose figures are of the source with more days. */
export interface Review extends GlucoseFigures, Omit<PeriodReadings, 'series'> {
  span: PeriodSpan;
  /** The other source's figures, if the period is split. The fields below cover both. */
  other: GlucoseFigures | null;
  allReadings: SourcedSeries;
  /** The span of the same length just before, which "was" stands for. */
  before: PeriodReadings & { span: PeriodSpan };
  days: DaySpread[];
  totals: DayTotals[];
  notes: DiaryNote[];
  /** The diary's latest, whatever the period. */
  labResult: DiaryNoteValues | null;
}

export interface ReviewInput extends Pick<Review, 'span' | 'before' | 'totals' | 'notes' | 'labResult'> {
  current: PeriodReadings;
}

type SourceReadings = Pick<GlucoseFigures, 'series' | 'statistics'>;

/** A source's readings in a period, or null if the period has no figures for that source. */
function readingsOf(
  readings: PeriodReadings,
  source: ReadingSource,
  unit: GlucoseUnit,
): SourceReadings | null {
  const { main, isSplit } = sourceMix([...readings.dayKinds.values()]);
  if (!isSplit && main !== source) return null;
  const own = isSplit ? seriesFrom(readings.series, source) : readings.series;
  const series = source === 'sensor' ? weighted(own, readings) : own;
  return {
    series,
    statistics: glucoseStatistics(series, unit, isSplit ? undefined : readings.dayKinds.size),
  };
}

export function byTimeOfDay(
  series: SourcedSeries,
  lows: Low[],
  unit: GlucoseUnit,
): Pick<Review, 'minutes' | 'hours' | 'parts'> {
  const { mgdl, context, weight } = series;
  const minutes = minutesOfDay(series);
  const perHour = (): number[][] => Array.from({ length: 24 }, () => []);
  // A reading with no context is in the part that its hour is in, so those are sorted into parts an hour at a time.
  const [byHour, weightsByHour] = [perHour(), perHour()];
  const withContext: number[] = [];
  for (let index = 0; index < mgdl.length; index++) {
    const hour = (minutes[index]! / 60) | 0;
    if (context[index]) withContext.push(index);
    else {
      byHour[hour]!.push(mgdl[index]!);
      if (weight) weightsByHour[hour]!.push(weight[index]!);
    }
  }
  const inPart = (hours: number[][], part: DayPart): number[] =>
    ([] as number[]).concat(...hours.slice(...DAY_PART_HOURS[part]));
  const byPart = Object.fromEntries(
    DAY_PARTS.map((part) => [part, { values: inPart(byHour, part), weights: inPart(weightsByHour, part) }]),
  );
  for (const index of withContext) {
    const part = byPart[dayPartAtMinute(minutes[index]!, context[index])]!;
    byHour[(minutes[index]! / 60) | 0]!.push(mgdl[index]!);
    part.values.push(mgdl[index]!);
    if (weight) part.weights.push(weight[index]!);
  }
  return {
    minutes,
    hours: hourSpreads(byHour),
    parts: DAY_PARTS.map((part) => ({
      part,
      statistics: valueStatistics(byPart[part]!.values, unit, weight && byPart[part]!.weights),
      lowCount: lows.filter((low) => low.part === part).length,
    })),
  };
}

export function byContextOf({ atMs, offsetMin, mgdl, context }: SourcedSeries): ByContext {
  const byContext: ByContext = {};
  for (const name of CONTEXTS) {
    // indexOf steps over a sensor's readings, which have no context, in native code.
    for (let index = context.indexOf(name); index >= 0; index = context.indexOf(name, index + 1)) {
      const own = (byContext[name] ??= { atMs: [], offsetMin: [], mgdl: [] });
      own.atMs.push(atMs[index]!);
      own.offsetMin.push(offsetMin[index]!);
      own.mgdl.push(mgdl[index]!);
    }
  }
  return byContext;
}

function figuresFor(
  source: ReadingSource,
  { current, before }: ReviewInput,
  unit: GlucoseUnit,
): GlucoseFigures {
  const { series, statistics } = readingsOf(current, source, unit)!;
  const earlier = readingsOf(before, source, unit);
  const isComparable =
    statistics &&
    statistics.count >= MIN_READINGS &&
    earlier?.statistics &&
    earlier.statistics.count >= MIN_READINGS &&
    earlier.statistics.daysWithReadings * 2 >= statistics.daysWithReadings;
  const byContext = byContextOf(series);
  return {
    source,
    series,
    statistics,
    previous: isComparable ? earlier.statistics : null,
    byContext,
    previousByContext: isComparable && Object.keys(byContext).length > 0 ? byContextOf(earlier.series) : {},
    ...byTimeOfDay(series, current.lows, unit),
  };
}

export function reviewOf(input: ReviewInput, unit: GlucoseUnit): Review {
  const { current, ...logged } = input;
  const { main, isSplit } = sourceMix([...current.dayKinds.values()]);
  const figures = figuresFor(main, input, unit);
  return {
    ...logged,
    ...current,
    ...figures,
    other: isSplit ? figuresFor(main === 'sensor' ? 'meter' : 'sensor', input, unit) : null,
    allReadings: current.series,
    days: daySpreads(current.series),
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
