import { SENSOR_GAP_MS } from '../charts/sensor';
import { BLANK, daysName } from '../charts/wording';
import type { EntryValues } from '../entry';
import { dayAndTime, type Formatter, isolate, type Wording } from '../format';
import { GLUCOSE_DECIMALS } from '../glucose';
import type { Medication } from '../medication';
import { readingAt } from '../readings';
import { type Day, HOUR_MS, type Moment, startOfMinute } from '../time';
import { momentIn } from '../zone';
import type { DayFigures, SensorFold } from './day';
import { deltaOf } from './latest';
import { type ContextHistory, HISTORY_DAYS, type Summary, WEEK_DAYS } from './summary';

export interface EntryWording extends Wording {
  medications: Medication[];
}

/** Each is empty where the entry has no such value. */
export interface EntryWords {
  /** "142 mg/dL". */
  glucose: string;
  /** "In range", or "Over target". */
  range: string;
  /** "Over target, in range 70–180". */
  spokenRange: string;
  context: string;
  /** "45 g". */
  carbs: string;
  /** "Fiasp". */
  medication: string;
  /** "Fiasp 6 units". */
  insulin: string;
}

export function entryWords(entry: EntryValues, { format, medications }: EntryWording): EntryWords {
  const { glucoseMgdl, context, carbsGrams, insulinUnits, medicationId } = entry;
  const medication = isolate(medications.find(({ id }) => id === medicationId)?.name ?? '');
  return {
    glucose: glucoseMgdl === null ? '' : format.glucoseWithUnit(glucoseMgdl),
    range: glucoseMgdl === null ? '' : format.status(glucoseMgdl, context),
    spokenRange: glucoseMgdl === null ? '' : format.spokenStatus(glucoseMgdl, context),
    context: context === null ? '' : format.contextName(context),
    carbs: carbsGrams === null ? '' : format.carbsWithUnit(carbsGrams),
    medication,
    insulin: insulinUnits === null ? '' : `${medication} ${format.dose(insulinUnits)}`,
  };
}

/** "UTC+9" or "UTC−3:30" where the phone's zone had another offset at that instant, and otherwise empty. */
export function foreignOffset({ atMs, offsetMin }: Moment, timeZone: string): string {
  if (momentIn(timeZone, atMs).offsetMin === offsetMin) return '';
  const [hours, minutes] = [Math.floor(Math.abs(offsetMin) / 60), Math.abs(offsetMin) % 60];
  const shift = minutes === 0 ? hours : `${hours}:${String(minutes).padStart(2, '0')}`;
  return offsetMin === 0 ? 'UTC' : `UTC${offsetMin < 0 ? '−' : '+'}${shift}`;
}

/** "Yesterday, 22:00", or "Yesterday, 22:00 UTC+9" for a time on another zone's clock. */
export function loggedWhen(format: Formatter, moment: Moment, today: Day, timeZone: string): string {
  return joinWords([dayAndTime(format, moment, today), foreignOffset(moment, timeZone)], ' ');
}

export function joinWords(words: (string | false | null)[], separator = ' · '): string {
  return words.filter(Boolean).join(separator);
}

/** "Average 128 · 105 g · 24 units". */
export function dayWords(day: DayFigures, { t, format }: Wording): string {
  const units = (day.rapidUnits ?? 0) + (day.basalUnits ?? 0);
  return joinWords([
    day.meanMgdl !== null && t('diary.dayAverage', { glucose: format.glucose(day.meanMgdl) }),
    day.carbsGrams !== null && format.carbsWithUnit(day.carbsGrams),
    units > 0 && format.dose(units),
  ]);
}

export interface HistoryWords {
  /** "Fasting, last 14 days". */
  title: string;
  /** "Last 7 days:". */
  week: string;
  /** "137", or empty. */
  mean: string;
  /** "was 151", or empty. */
  was: string;
  spoken: string;
}

export function historyWords(history: ContextHistory, today: Day, { t, format }: Wording): HistoryWords {
  const { context, readings, meanMgdl, previousMeanMgdl } = history;
  const title = t('diary.history.title', { name: format.contextName(context) });
  const was = previousMeanMgdl === null ? '' : t('charts.was', { value: format.glucose(previousMeanMgdl) });
  const weekBefore = { firstDay: today - HISTORY_DAYS + 1, lastDay: today - WEEK_DAYS };
  const spoken = [
    `${title}: ${readings.map(({ mgdl }) => format.glucose(mgdl)).join('; ')}`,
    meanMgdl !== null && t('diary.history.spokenMean', { mean: format.glucoseWithUnit(meanMgdl) }),
    was && `${daysName(format, weekBefore)}: ${was}`,
  ];
  const mean = meanMgdl === null ? '' : format.glucose(meanMgdl);
  return { title, week: t('diary.history.week'), mean, was, spoken: joinWords(spoken, '. ') };
}

export interface ChangeWords {
  /** "−12.1", or "—" with no reading in the 24 hours before. */
  amount: string;
  /** "in 11 h". Empty for two readings in one minute. */
  time: string;
  /** Only for readings as close as a sensor's. Over hours, an arrow would be mistaken for a trend. */
  arrow: 'up' | 'flat' | 'down' | null;
  spoken: string;
}

export function changeWords([latest, previous]: Summary['latest'], { t, format }: Wording): ChangeWords {
  const delta = deltaOf(latest!, previous, format.glucoseUnit);
  if (delta === null) return { amount: BLANK, time: '', arrow: null, spoken: t('diary.hero.noDelta') };

  const direction = delta > 0 ? 'up' : delta < 0 ? 'down' : 'flat';
  const amount = format.number(Math.abs(delta), GLUCOSE_DECIMALS[format.glucoseUnit]);
  const gapMs = startOfMinute(latest!.atMs) - startOfMinute(previous!.atMs);
  const roundedMs = gapMs < 2 * HOUR_MS ? gapMs : Math.round(gapMs / HOUR_MS) * HOUR_MS;
  const time = gapMs > 0 ? t('diary.hero.within', { duration: format.duration(roundedMs) }) : '';
  return {
    amount: { up: '+', flat: '', down: '−' }[direction] + amount,
    time,
    arrow: gapMs <= SENSOR_GAP_MS ? direction : null,
    spoken: t(`diary.hero.${direction}`, { amount, time: time || t('diary.hero.sincePrevious') }),
  };
}

export interface SensorWords {
  /** "288 sensor readings". */
  count: string;
  /** "00:02–23:57". */
  span: string;
  /** "2 lows, down to 54", or empty. */
  lows: string;
  /** "Low continued until 00:35", or empty. */
  continued: string;
}

export function sensorWords(sensor: SensorFold, { t, format }: Wording): SensorWords {
  const {
    count,
    lows,
    continuedLows: [continued],
  } = sensor;
  const lowest = Math.min(...lows.map((low) => low.lowest.mgdl));
  return {
    count: t('diary.sensor.count', { count }),
    span: `${format.time(readingAt(sensor, 0))}–${format.time(readingAt(sensor, sensor.atMs.length - 1))}`,
    lows:
      lows.length > 0 ? t('diary.sensor.lows', { count: lows.length, glucose: format.glucose(lowest) }) : '',
    continued: continued ? t('diary.sensor.continued', { time: format.time(continued.end) }) : '',
  };
}
