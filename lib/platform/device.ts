import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Conventions, Language } from '../domain/format';

export interface Device extends Conventions {
  timeZone: string;
  regionCode: string | null;
  /** 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

function isLanguage(code: string | null): code is Language {
  return code === 'en' || code === 'ru';
}

function firstWeekdayOf(languageTag: string, countedFromSunday: number | null): number {
  if (Platform.OS !== 'web') return (countedFromSunday ?? 2) - 1 || 7;
  // eslint-disable-next-line no-restricted-properties -- expo-localization reads `weekInfo`, which browsers have dropped.
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(languageTag);
  return locale.getWeekInfo?.().firstDay ?? 1;
}

/** The phone's settings as they are now. */
export function readDevice(): Device {
  const locales = getLocales();
  const [{ languageTag, decimalSeparator, regionCode }] = locales;
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    language: locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en',
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    // A browser has no 12/24-hour setting to report, so its language decides.
    uses24Hours:
      uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    timeZone: timeZone ?? 'UTC',
    regionCode,
    firstWeekday: firstWeekdayOf(languageTag, firstWeekday),
  };
}
