import type { EntryValues } from '../entry';
import { isolate, type Wording } from '../format';
import type { Medication } from '../medication';
import { readingAt, type ReadingSeries } from '../readings';
import type { Moment } from '../time';
import { momentIn } from '../zone';
import { type DiaryDay, lowestOfEachLow } from './day';

export interface EntryWording extends Wording {
  medications: Medication[];
}

/** Each is empty where the entry has no such value. */
export interface EntryWords {
  /** "142 mg/dL". */
  glucose: string;
  /** "In range". */
  range: string;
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
    range: glucoseMgdl === null ? '' : format.rangeName(format.range(glucoseMgdl)),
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

export function joinWords(words: (string | false | null)[], separator = ' · '): string {
  return words.filter(Boolean).join(separator);
}

/** "Average 128 · 105 g · 24 units". */
export function dayWords(day: DiaryDay, { t, format }: Wording): string {
  const units = (day.rapidUnits ?? 0) + (day.basalUnits ?? 0);
  return joinWords([
    day.meanMgdl !== null && t('diary.dayAverage', { glucose: format.glucose(day.meanMgdl) }),
    day.carbsGrams !== null && format.carbsWithUnit(day.carbsGrams),
    units > 0 && format.dose(units),
  ]);
}

export interface SensorWords {
  /** "288 sensor readings". */
  count: string;
  /** "00:02–23:57". */
  span: string;
  /** "2 lows, down to 54", or empty. */
  lows: string;
}

export function sensorWords(series: ReadingSeries, { t, format }: Wording): SensorWords {
  const count = series.mgdl.length;
  const lows = lowestOfEachLow(series).map(({ mgdl }) => mgdl);
  return {
    count: t('diary.sensor.count', { count }),
    span: `${format.time(readingAt(series, 0))}–${format.time(readingAt(series, count - 1))}`,
    lows:
      lows.length === 0
        ? ''
        : t('diary.sensor.lows', { count: lows.length, glucose: format.glucose(Math.min(...lows)) }),
  };
}
