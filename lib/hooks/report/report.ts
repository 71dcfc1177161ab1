import { create } from 'zustand';
import { type Delivery, type ReportProgress, sendReport } from '../../actions/sendReport';
import { paperIn } from '../../domain/report/options';
import { printer } from '../../platform/print/printer';
import { WindowBlockedError } from '../../platform/print/printer.types';
import { usePeriod } from '../charts/period';
import { useDiary, useWording } from '../core/contexts';
import { useDevice } from '../core/device';
import { dismissNotice, type Notice, showNotice } from '../core/notices';
import { ask } from '../core/questions';

/** Share and Print make only one report at a time, since Android refuses a second share sheet. */
const useIsBusy = create(() => false);

export interface ReportSender {
  isBusy: boolean;
  send(delivery: Delivery): void;
}

/** For the period that Charts shows. */
export function useReport(): ReportSender {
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
    if (useIsBusy.getState()) return;
    useIsBusy.setState(true);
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
      useIsBusy.setState(false);
    }
  }

  return { isBusy: useIsBusy(), send: (delivery) => void send(delivery) };
}
