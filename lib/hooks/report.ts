import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { type Delivery, type ReportProgress, sendReport } from '../actions/sendReport';
import { paperIn, type ReportOptions } from '../domain/report/options';
import { printer } from '../platform/print/printer';
import { WindowBlockedError } from '../platform/print/printer.types';
import { readReportOptions, writeReportOptions } from '../storage/report';
import { usePeriod } from './charts/period';
import { useDiary, useWording } from './core/contexts';
import { useDevice } from './core/device';
import { type Live, useLiveQuery } from './core/live';
import { dismissNotice, type Notice, showNotice } from './core/notices';
import { ask } from './core/questions';

/** Kept outside the screen, which mounts again when a phone unfolds. */
export const useReport = create(() => ({
  /** Share and Print make only one report at a time, since Android refuses a second share sheet. */
  isBusy: false,
  /** The options being edited. */
  draft: null as ReportOptions | null,
}));

export const setOptionsDraft = (draft: ReportOptions | null): void => useReport.setState({ draft });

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

/** For the period that Charts shows. */
export function useSendReport(): (delivery: Delivery) => void {
  const diary = useDiary();
  const period = usePeriod();
  const { t, format } = useWording();

  function chooseLength(pages: { full: number; summary: number }): Promise<'full' | 'summary' | null> {
    return ask({
      title: t('report.long.title', { count: pages.full }),
      message: t('report.long.message'),
      choices: [
        { answer: 'summary', label: t('report.long.summary', { count: pages.summary }), look: 'primary' },
        { answer: 'full', label: t('report.long.full', { count: pages.full }) },
      ],
    });
  }

  async function send(delivery: Delivery): Promise<void> {
    if (useReport.getState().isBusy) return;
    useReport.setState({ isBusy: true });
    let notice: Notice | null = null;
    const onProgress = (progress: ReportProgress | null): void => {
      if (notice) dismissNotice(notice);
      notice = progress && { text: t(`report.progress.${progress.step}`, progress), isLasting: true };
      if (notice) showNotice(notice);
    };
    const paper = paperIn(useDevice.getState().regionCode);
    try {
      await sendReport(diary, printer, { t, format, period, paper, delivery, chooseLength, onProgress });
    } catch (error) {
      const cause = error instanceof WindowBlockedError ? t('report.windowBlocked') : format.failure(error);
      onProgress(null);
      showNotice({ text: t('report.failed', { cause }), isFailure: true });
    } finally {
      useReport.setState({ isBusy: false });
    }
  }
  return (delivery) => void send(delivery);
}
