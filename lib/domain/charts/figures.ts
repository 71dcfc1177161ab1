import type { Wording } from '../format';
import {
  GLUCOSE_RANGES,
  GLUCOSE_DECIMALS,
  glucoseOfSteps,
  type GlucoseRange,
  glucoseSteps,
  RANGE_LIMITS_MGDL,
} from '../glucose';
import { type GlucoseStatistics, rangeShares, type Share } from '../statistics';
import { daysOf, isSeveralDays, spanBefore } from './period';
import { tenth } from './plot';
import { daysCovered, MIN_READINGS, type Review } from './review';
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
  /** "was 68%": the previous period's, where that has enough data. */
  before?: string;
}

export interface RangeRow extends Share {
  range: GlucoseRange;
  /** "54–69", in the user's unit. */
  limits: string;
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
  lowCount: number | null,
  { format }: Wording,
): Record<FigureName, string> {
  const ea1c = estimatedA1c(statistics);
  return {
    inRange: format.share(rangeShares(statistics).inRange),
    mean: format.glucose(statistics.meanMgdl),
    ea1c: ea1c === null ? BLANK : `${format.number(ea1c, 1)}%`,
    cv: `${format.number(tenth(statistics.cvPercent!))}%`,
    lows: lowCount === null ? BLANK : format.count(lowCount),
    readings: format.count(statistics.count),
  };
}

/** From the classifier's own limits, so the legend cannot drift from it. */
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

/** Null where there are too few readings to describe. */
export function keyFigures(review: Review, wording: Wording): KeyFigures | null {
  const { span, statistics, previous } = review;
  if (!hasEnough(statistics)) return null;
  const { t, format } = wording;
  const values = valuesOf(statistics, review.lows.length, wording);
  const earlier = previous && valuesOf(previous, review.previousLowCount, wording);
  const figure = (name: FigureName, remark?: string): KeyFigure => ({
    name,
    label: t(`charts.figure.${name}.label`),
    value: values[name],
    remark,
    before: earlier && earlier[name] !== BLANK ? t('charts.was', { value: earlier[name] }) : undefined,
  });
  // The number on screen is judged, so that it and its flag never disagree.
  const isUnstable = tenth(statistics.cvPercent!) > STABLE_CV_PERCENT;
  const coverage = isSeveralDays(span)
    ? t('charts.daysWithReadings', {
        days: statistics.daysWithReadings,
        count: daysOf(daysCovered(span, review)).length,
      })
    : undefined;
  const before = spanBefore(span);
  const [shares, limits] = [rangeShares(statistics), rangeLimits(wording)];

  return {
    figures: {
      inRange: figure('inRange'),
      mean: figure('mean', format.glucoseUnitName),
      ea1c: figure('ea1c', t(values.ea1c === BLANK ? 'charts.needsDays' : 'charts.estimate')),
      cv: { ...figure('cv', t(isUnstable ? 'charts.unstable' : 'charts.steady')), isFlagged: isUnstable },
      lows: figure('lows', t('common.target.under', { high: format.glucose(RANGE_LIMITS_MGDL.low) })),
      readings: figure('readings', coverage),
    },
    wasNote:
      earlier &&
      ('fromMs' in before ? t('charts.wasHours') : t('charts.wasDates', { dates: daysName(format, before) })),
    ranges: GLUCOSE_RANGES.map((range) => ({ range, limits: limits[range], ...shares[range] })),
  };
}

/** "Low, 54–69 mg/dL: 6%, 12 readings". */
export function rangeText(wording: Wording, row: RangeRow): string {
  const { format } = wording;
  const name = `${format.rangeName(row.range)}, ${row.limits}\u00a0${format.glucoseUnitName}`;
  return `${name}: ${format.share(row)}, ${readingCount(wording, row.count)}`;
}
