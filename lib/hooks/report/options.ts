import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';
import type { ReportOptions } from '../../domain/report/options';
import { readReportOptions, writeReportOptions } from '../../storage/reportOptions';
import { useDiary } from '../core/contexts';
import { type Live, useLiveQuery } from '../core/live';

/** The options being edited. They are kept outside the screen, which mounts again when a phone unfolds. */
export const useOptionsDraft = create<{ draft: ReportOptions | null }>(() => ({ draft: null }));

export function setOptionsDraft(draft: ReportOptions | null): void {
  useOptionsDraft.setState({ draft });
}

export function useReportOptions(): Live<ReportOptions> {
  return useLiveQuery({ key: ['reportOptions'], topics: ['settings'], read: readReportOptions });
}

export function useSaveReportOptions(): UseMutationResult<void, Error, ReportOptions> {
  const { db } = useDiary();
  return useMutation({
    networkMode: 'always',
    mutationFn: (options) => db.write(['settings'], (sql) => writeReportOptions(sql, options)),
  });
}
