import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PeriodSpan } from '../../domain/charts/period';
import type { DayRecords } from '../../domain/charts/timeline';
import type { PeriodRecords } from '../../domain/review/records';
import { readDayRecords, readPeriodRecords } from '../../storage/periodRecords';
import { usePeriodQuery } from '../charts/period';
import { useDevice } from '../core/device';
import { type Live, useLiveQuery } from '../core/live';

export function usePeriodRecords(): Live<PeriodRecords> {
  return usePeriodQuery(['periodRecords'], readPeriodRecords);
}

/** Behind another screen it keeps its last answer, and holds up no Save. */
export function useDayRecords(span: PeriodSpan): Live<DayRecords> {
  return useLiveQuery({
    key: ['dayRecords', span],
    topics: ['entries', 'medications'],
    read: (sql) => readDayRecords(sql, span),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function useTimeZone(): string {
  return useDevice(({ timeZone }) => timeZone);
}
