import { type Context, createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diary } from '../../actions/diary';
import type { Formatter, Wording } from '../../domain/format';
import type { Medication } from '../../domain/medication';
import type { Settings } from '../../domain/settings';

export const DiaryContext = createContext<Diary | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const MedicationsContext = createContext<Medication[] | null>(null);
export const FormatContext = createContext<Formatter | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook needs a DiaryProvider above it');
  return value;
}

/** The database and clock that hooks pass to actions. */
export function useDiary(): Diary {
  return useProvided(DiaryContext);
}

export function useSettings(): Settings {
  return useProvided(SettingsContext);
}

/** Includes archived medications. */
export function useMedications(): Medication[] {
  return useProvided(MedicationsContext);
}

export function useFormat(): Formatter {
  return useProvided(FormatContext);
}

export function useWording(): Wording {
  return { t: useTranslation().t, format: useFormat() };
}
