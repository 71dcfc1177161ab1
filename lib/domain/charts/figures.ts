import type { Wording } from '../format';
import {
  GLUCOSE_RANGES,
  GLUCOSE_DECIMALS,
  glucoseOfSteps,
  type GlucoseRange,
  glucoseSteps,
  RANGE_LIMITS_MGDL,
} from '../glucose';
import { readingAt } from '../readings';
import { type GlucoseStatistics, rangeShares, type Share } from '../statistics';
import { dayOf } from '../time';
import { daysOf, isSeveralDays } from './period';
import { tenth } from './plot';
import { daysCovered, MIN_READINGS, type Review } from './review';
import { sourceMix } from './sensor';
import { BLANK, daysName, readingCount } from './wording';

const EA1C_MIN_DAYS = 14;
const STABLE_CV_PERCENT = 36;

export type FigureName = 'inRange' | 'mean' | 'ea1c' | 'cv' | 'lows' | 'readings';

export interface KeyFigure {
  name: FigureName;
  label: string;
  value: string;
  /** Its unit, or a word about it. */
  remark?: string;
  isFlagged?: boolean;
  /** "was 68%", where the span before has enough data. For lows, "8.9 a week, was 6.1". */
  before?: string;
  /** The dates of its readings, where a sensor and a meter each have their own. */
  dates?: string;
}

export interface RangeRow extends Share {
  range: GlucoseRange;
  /** "54–69", in the user's unit. */
  limits: string;
  readings: number;
}

export interface KeyFigures {
  figures: Record<FigureName, KeyFigure>;
  ranges: RangeRow[];
  /** Names the dates that "was" stands for, if any figure has one. */
  wasNote: string | null;
}

function estimatedA1c({ meanMgdl, daysWithReadings }: GlucoseStatistics): number | null {
  return daysWithReadings >= EA1C_MIN_DAYS ? (meanMgdl + 46.7) / 28.7 : null;
}

function hasEnough(statistics: GlucoseStatistics | null): statistics is GlucoseStatistics {
  return statistics !== null && statistics.count >= MIN_READINGS;
}

function valuesOf(
  statistics: GlucoseStatistics,
  { format }: Wording,
): Record<'inRange' | 'mean' | 'ea1c' | 'cv', string> {
  const ea1c = estimatedA1c(statistics);
  return {
    inRange: format.share(rangeShares(statistics).inRange),
    mean: format.glucose(statistics.meanMgdl),
    ea1c: ea1c === null ? BLANK : `${format.number(ea1c, 1)}%`,
    cv: `${format.number(tenth(statistics.cvPercent!))}%`,
  };
}

/** Made from the limits that `rangeOf` uses, so that the legend always matches it. */
function rangeLimits({ format }: Wording): Record<GlucoseRange, string> {
  const unit = format.glucoseUnit;
  const shown = (limit: keyof typeof RANGE_LIMITS_MGDL, steps = 0): string =>
    format.number(
      glucoseOfSteps(glucoseSteps(RANGE_LIMITS_MGDL[limit], unit) + steps, unit),
      GLUCOSE_DECIMALS[unit],
    );
  return {
    veryLow: `<${shown('veryLow')}`,
    low: `${shown('veryLow')}–${shown('low', -1)}`,
    inRange: `${shown('low')}–${shown('high')}`,
    high: `${shown('high', 1)}–${shown('veryHigh')}`,
    veryHigh: `>${shown('veryHigh')}`,
  };
}

/** "“Was” is 25 Dec – 31 Dec 2026". */
export function wasNote({ before: { span } }: Review, { t, format }: Wording): string {
  return 'fromMs' in span ? t('charts.wasHours') : t('charts.wasDates', { dates: daysName(format, span) });
}

export interface LowsAWeek {
  /** "8.9 a week, was 6.1", or "8.9 a week". */
  text: string;
  /** Names the dates of its "was", if it has one. */
  wasNote: string | null;
}

/**
 * Lows over the days with readings, so that spans with different amounts of data can be compared. Null where a rate
 * would say nothing: for one day, with no lows in either span, or with less than a week and nothing to compare.
 */
export function lowsAWeek(review: Review, wording: Wording): LowsAWeek | null {
  const { span, before, previous, other } = review;
  const { t, format } = wording;
  // A sensor finds lows that a meter misses, so both spans must be all of one kind.
  const hasWas = previous !== null && !other && !sourceMix([...before.dayKinds.values()]).isSplit;
  const hasLows = review.lows.length > 0 || (hasWas && before.lows.length > 0);
  if (!isSeveralDays(span) || !hasLows || (!hasWas && review.dayKinds.size < 7)) return null;
  const rateOf = ({ lows, dayKinds }: Pick<Review, 'lows' | 'dayKinds'>): string => {
    const rate = tenth((lows.length * 7) / dayKinds.size);
    return rate === 0 && lows.length > 0 ? `<${format.number(0.1)}` : format.number(rate);
  };
  const text = t('charts.aWeek', { rate: rateOf(review) });
  if (!hasWas) return { text, wasNote: null };
  return {
    text: `${text}, ${t('charts.was', { value: rateOf(before) })}`,
    wasNote: wasNote(review, wording),
  };
}

function datesOfReadings({ series }: Review, { format }: Wording): string {
  const dayAt = (index: number): number => dayOf(readingAt(series, index));
  return daysName(format, { firstDay: dayAt(0), lastDay: dayAt(series.mgdl.length - 1) });
}

/** Null where there are too few readings to describe. */
export function keyFigures(review: Review, wording: Wording): KeyFigures | null {
  const { span, statistics, previous } = review;
  if (!hasEnough(statistics)) return null;
  const { t, format } = wording;
  const values = {
    ...valuesOf(statistics, wording),
    lows: format.count(review.lows.length),
    readings: format.count(statistics.count),
  };
  // Counts have no "was": the two spans may hold different amounts of data.
  const earlier: Partial<typeof values> = previous ? valuesOf(previous, wording) : {};
  const figure = (name: FigureName, remark?: string): KeyFigure => ({
    name,
    label:
      name === 'inRange'
        ? t('charts.inLimits', { limits: format.inRangeLimits })
        : t(`charts.figure.${name}.label`),
    value: values[name],
    remark,
    before: earlier[name] && earlier[name] !== BLANK ? t('charts.was', { value: earlier[name] }) : undefined,
  });
  // The number on screen is judged, so that it and its flag never disagree.
  const isUnstable = tenth(statistics.cvPercent!) > STABLE_CV_PERCENT;
  const coverage = isSeveralDays(span)
    ? t('charts.daysWithReadings', {
        days: statistics.daysWithReadings,
        count: daysOf(daysCovered(span, review)).length,
      })
    : undefined;
  const [shares, limits] = [rangeShares(statistics), rangeLimits(wording)];

  return {
    figures: {
      inRange: figure('inRange'),
      mean: figure('mean', format.glucoseUnitName),
      ea1c: {
        ...figure('ea1c', t(values.ea1c === BLANK ? 'charts.needsDays' : 'charts.estimate')),
        dates: review.other ? datesOfReadings(review, wording) : undefined,
      },
      cv: { ...figure('cv', t(isUnstable ? 'charts.unstable' : 'charts.steady')), isFlagged: isUnstable },
      lows: {
        ...figure('lows', t('common.target.under', { high: format.glucose(RANGE_LIMITS_MGDL.low) })),
        before: lowsAWeek(review, wording)?.text,
      },
      readings: figure('readings', coverage),
    },
    wasNote: previous && wasNote(review, wording),
    ranges: GLUCOSE_RANGES.map((range) => ({
      range,
      limits: limits[range],
      readings: statistics.rangeCounts[range],
      ...shares[range],
    })),
  };
}

/** "Low, 54–69 mg/dL: 6%, 12 readings". */
export function rangeText(wording: Wording, row: RangeRow): string {
  const { format } = wording;
  const name = `${format.rangeName(row.range)}, ${row.limits}\u00a0${format.glucoseUnitName}`;
  return `${name}: ${format.share(row)}, ${readingCount(wording, row.readings)}`;
}
