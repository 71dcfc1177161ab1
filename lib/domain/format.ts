import { format as formatDate } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import type { TFunction } from 'i18next';
import { type CarbScale, shownCarbs } from './carbs';
import type { Context } from './entry';
import { failureCause } from './failure';
import {
  GLUCOSE_DECIMALS,
  type GlucoseRange,
  type GlucoseUnit,
  RANGE_LIMITS_MGDL,
  rangeOf,
  shownGlucose,
} from './glucose';
import { memoize } from './memoize';
import type { Share } from './statistics';
import { type Target, type TargetMiss, targetMissOf, type Targets } from './targets';
import { type Day, DAY_MS, dayOf, MINUTE_MS, minuteOfDay, type Moment, startOfMinute } from './time';

// Functions, so that only the language in use is loaded.
const DATE_LOCALES = { en: () => enUS, ru: () => ru };
export type Language = keyof typeof DATE_LOCALES;

export interface Conventions {
  language: Language;
  decimalMark: string;
  uses24Hours: boolean;
}

export interface Units extends CarbScale {
  glucoseUnit: GlucoseUnit;
}

export type DateStyle = 'dayMonth' | 'dayMonthYear' | 'weekdayDayMonth' | 'full' | 'monthYear' | 'weekday';

/** Writes every number, unit, date and time, for the screens and the report. */
export interface Formatter extends Conventions, Units {
  /** With exactly `decimals` places, or else with as many as it has: 4, 0.5, 2.35. */
  number(value: number, decimals?: number): string;
  /** A whole number with its thousands grouped. */
  count(value: number): string;
  /** 0% and 100% only where they are exact. */
  share(share: Share): string;
  glucose(mgdl: number): string;
  glucoseWithUnit(mgdl: number): string;
  glucoseUnitName: string;
  range(mgdl: number): GlucoseRange;
  rangeName(range: GlucoseRange): string;
  /** "70–180", for wherever a share "in range" is shown. */
  inRangeLimits: string;
  contextName(context: Context): string;
  /** Today's targets, which judge past readings too. */
  targets: Targets;
  /** "80–130", or "under 180". */
  target(target: Target | undefined): string;
  /** "Your target, 80–130". Null where the context has none. */
  yourTarget(context: Context | null): string | null;
  /** Null unless the reading is in range and misses its context's target. */
  targetMiss(mgdl: number, context: Context | null): TargetMiss | null;
  /** The word beside a reading: its range, or "Over target" or "Under target" in place of "In range". */
  status(mgdl: number, context: Context | null): string;
  /** The same for a screen reader, which cannot see the range's colour: "Over target, in range 70–180". */
  spokenStatus(mgdl: number, context: Context | null): string;
  carbs(grams: number): string;
  carbsWithUnit(grams: number): string;
  carbUnitName: string;
  /** "4 units", never "4U" or "4.0". */
  dose(units: number): string;
  timeOfDay(minuteOfDay: number): string;
  time(moment: Moment): string;
  date(day: Day, style: DateStyle): string;
  /** "Today", "Yesterday", or the date, with its year unless it is this year's. */
  dayName(day: Day, today: Day): string;
  /** "40 min", "2 h", "1 h 45 min". */
  duration(ms: number): string;
  /** "12 min ago", "4 h 48 min ago", "3 days ago". */
  age(atMs: number, nowMs: number): string;
  /** The cause of a failed read or write, and what to do about it. */
  failure(error: unknown): string;
}

/** The translator and the formatter, which most text needs together. */
export interface Wording {
  t: TFunction;
  format: Formatter;
}

const NO_BREAK = '\u00a0';

export function createFormatter(
  t: TFunction,
  conventions: Conventions,
  units: Units,
  targets: Targets = {},
): Formatter {
  const { language, decimalMark, uses24Hours } = conventions;
  const { glucoseUnit, carbUnit, gramsPerBU } = units;
  const glucoseUnitName = t(`common.glucoseUnit.${glucoseUnit}`);
  const carbUnitName = t(`common.carbUnit.${carbUnit}`);

  // Twelve digits keep every logged value as it is and drop the rounding errors of sums.
  const number = (value: number, decimals?: number): string =>
    (decimals === undefined ? String(Number(value.toPrecision(12))) : value.toFixed(decimals)).replace(
      '.',
      decimalMark,
    );
  const glucose = (mgdl: number): string =>
    number(shownGlucose(mgdl, glucoseUnit), GLUCOSE_DECIMALS[glucoseUnit]);
  const carbs = (grams: number): string =>
    number(shownCarbs(grams, units), carbUnit === 'bu' ? 1 : undefined);
  // Every row of a list asks for these words again, and a translation is slow to look up.
  const datePattern = memoize((style: DateStyle) => t(`common.datePattern.${style}`));
  // date-fns reads a Date's local fields, so it gets one built from them. No zone moves a noon to another day.
  const date = (day: Day, style: DateStyle): string =>
    formatDate(new Date(1970, 0, 1 + day, 12), datePattern(style), { locale: DATE_LOCALES[language]() });
  const yearOf = (day: Day): number => new Date(day * DAY_MS).getUTCFullYear();

  const rangeName = memoize((range: GlucoseRange) => t(`common.range.${range}`));
  const missName = memoize((miss: TargetMiss) => t(`charts.target.${miss}`));
  const inRangeLimits = `${glucose(RANGE_LIMITS_MGDL.low)}–${glucose(RANGE_LIMITS_MGDL.high)}`;
  const spokenMiss = memoize((miss: TargetMiss) =>
    t('charts.target.spoken', { miss: missName(miss), limits: inRangeLimits }),
  );
  const targetMiss = (mgdl: number, context: Context | null): TargetMiss | null =>
    context && targetMissOf(targets[context], mgdl, glucoseUnit);
  const statusBy =
    (nameOf: (miss: TargetMiss) => string) =>
    (mgdl: number, context: Context | null): string => {
      const miss = targetMiss(mgdl, context);
      return miss ? nameOf(miss) : rangeName(rangeOf(mgdl, glucoseUnit));
    };

  function target(limits: Target | undefined): string {
    if (!limits) return t('common.target.none');
    const high = glucose(limits.highMgdl);
    return limits.isUnder ? t('common.target.under', { high }) : `${glucose(limits.lowMgdl)}–${high}`;
  }

  function timeOfDay(minutes: number): string {
    const hour = Math.floor(minutes / 60) % 24;
    const minute = String(minutes % 60).padStart(2, '0');
    if (uses24Hours) return `${String(hour).padStart(2, '0')}:${minute}`;
    return `${hour % 12 || 12}:${minute}${NO_BREAK}${hour < 12 ? 'AM' : 'PM'}`;
  }

  function duration(ms: number): string {
    const total = Math.round(ms / MINUTE_MS);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('common.duration.minutes', { minutes });
    return t(`common.duration.${minutes === 0 ? 'hours' : 'hoursMinutes'}`, { hours, minutes });
  }

  return {
    language,
    decimalMark,
    uses24Hours,
    glucoseUnit,
    carbUnit,
    gramsPerBU,
    glucoseUnitName,
    carbUnitName,
    number,
    glucose,
    carbs,
    date,
    timeOfDay,
    // A comma would read as a decimal mark wherever it is one.
    count: (value) => String(value).replace(/\B(?=(\d{3})+$)/g, decimalMark === ',' ? NO_BREAK : ','),
    share({ count, total, percent }) {
      if (percent === 0 && count > 0) return '<1%';
      return percent === 100 && count < total ? '>99%' : `${percent}%`;
    },
    glucoseWithUnit: (mgdl) => `${glucose(mgdl)}${NO_BREAK}${glucoseUnitName}`,
    range: (mgdl) => rangeOf(mgdl, glucoseUnit),
    rangeName,
    inRangeLimits,
    contextName: memoize((context) => t(`common.context.${context}`)),
    targets,
    target,
    yourTarget: (context) =>
      context && targets[context] ? t('charts.target.yours', { target: target(targets[context]) }) : null,
    targetMiss,
    status: statusBy(missName),
    spokenStatus: statusBy(spokenMiss),
    carbsWithUnit: (grams) => `${carbs(grams)}${NO_BREAK}${carbUnitName}`,
    dose: memoize((count) => `${number(count)}${NO_BREAK}${t('common.insulinUnits', { count })}`),
    time: (moment) => timeOfDay(minuteOfDay(moment)),
    dayName(day, today) {
      if (day === today) return t('common.today');
      if (day === today - 1) return t('common.yesterday');
      return date(day, yearOf(day) === yearOf(today) ? 'weekdayDayMonth' : 'full');
    },
    duration,
    age(atMs, nowMs) {
      const elapsedMs = startOfMinute(nowMs) - startOfMinute(atMs);
      if (elapsedMs < MINUTE_MS) return t('common.age.now');
      if (elapsedMs < 2 * DAY_MS) return t('common.age.ago', { duration: duration(elapsedMs) });
      return t('common.age.days', { count: Math.floor(elapsedMs / DAY_MS) });
    },
    failure: (error) => t(`common.failure.${failureCause(error)}`),
  };
}

/** "Today, 12:29". */
export function dayAndTime(format: Formatter, moment: Moment, today: Day): string {
  return `${format.dayName(dayOf(moment), today)}, ${format.time(moment)}`;
}

const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Wraps users' text so that a name in Arabic, or a stray control character, cannot reorder the numbers beside it. */
export function isolate(text: string): string {
  const plain = text.replace(DIRECTION_CONTROLS, '');
  // The leading mark keeps a line that starts with the text running left to right.
  return RIGHT_TO_LEFT.test(plain) ? `\u200e\u2068${plain}\u2069` : plain;
}
