import { keepPreviousData } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { periodSince, type Period, type PeriodSpan, spanOf } from '../../domain/charts/period';
import type { ReadingSource } from '../../domain/charts/sensor';
import type { PeriodLength } from '../../domain/settings';
import { type Day, dayOf } from '../../domain/time';
import type { Sql, Topic } from '../../storage/database';
import { useSettings } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useChangeSettings } from '../profile/settings';

interface Choice {
  /** Null until one is chosen. The period is then the remembered length, ending now. */
  period: Period | null;
  /** Null until one is chosen. The source with more days is then shown. */
  source: ReadingSource | null;
}

/** Charts, the screens under it and the report all show this one period. */
const useChoice = create<Choice>(() => ({ period: null, source: null }));

export function usePeriod(): Period {
  const { chartPeriod } = useSettings();
  return useChoice((choice) => choice.period) ?? { length: chartPeriod, lastDay: null };
}

export function setPeriod(period: Period): void {
  useChoice.setState({ period });
}

/** Sets one of the fixed lengths, keeps the period's end, and remembers the length for the next start. */
export function useChooseLength(): (length: PeriodLength) => void {
  const { lastDay, days } = usePeriod();
  const changeSettings = useChangeSettings();
  return (length) => {
    setPeriod({ length, lastDay, days });
    void changeSettings({ chartPeriod: length });
  };
}

export function useChosenSource(): ReadingSource | null {
  return useChoice((choice) => choice.source);
}

export function setSource(source: ReadingSource): void {
  useChoice.setState({ source });
}

/** The period's dates. They change at midnight, or each minute for the last 24 hours. */
export function usePeriodSpan(ownPeriod?: Period): PeriodSpan {
  const shared = usePeriod();
  return useNow(useShallow((now) => spanOf(ownPeriod ?? shared, now)));
}

const TOPICS: Topic[] = ['entries', 'medications'];

/**
 * Reads something about the shared period, or `ownSpan`, while the calling screen is in front. `key` is a name, then
 * whatever else `read` depends on. The last answer stays on screen until the next one arrives.
 */
export function usePeriodQuery<Data>(
  key: [string, ...unknown[]],
  read: (sql: Sql, span: PeriodSpan) => Promise<Data>,
  ownSpan?: PeriodSpan,
): Live<Data> {
  const shared = usePeriodSpan();
  const span = ownSpan ?? shared;
  return useLiveQuery({
    key: [...key, span],
    topics: TOPICS,
    read: (sql) => read(sql, span),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    // Comparing tens of thousands of readings with the last answer costs more than drawing them.
    structuralSharing: false,
  });
}

export function showChartsSince(day: Day): void {
  setPeriod(periodSince(day, dayOf(useNow.getState())));
  // Going to a tab from a screen above the tabs would otherwise stack a second set of them.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/charts');
}
