import { useState } from 'react';
import { type ReportRequest, sendReport } from '../../actions/sendReport';
import type { Period } from '../../domain/charts/period';
import { printer } from '../../platform/print/printer';
import { WindowBlockedError } from '../../platform/print/printer.types';
import { useDiary, useWording } from '../core/contexts';
import { dismissNotice, showNotice } from '../core/notices';

export interface ReportSender {
  /** Android refuses a second share sheet while one is open. */
  isBusy: boolean;
  send(delivery: ReportRequest['delivery']): void;
}

export function useReport(period: Period): ReportSender {
  const diary = useDiary();
  const { t, format } = useWording();
  const [isBusy, setIsBusy] = useState(false);

  function tell(error: unknown): void {
    const cause = error instanceof WindowBlockedError ? t('report.windowBlocked') : format.failure(error);
    showNotice({ text: t('report.failed', { cause }), isFailure: true });
  }

  function send(delivery: ReportRequest['delivery']): void {
    const progress = { text: t('report.making') };
    setIsBusy(true);
    showNotice(progress);
    void sendReport(diary, printer, { t, format, period, delivery })
      .catch(tell)
      .finally(() => {
        dismissNotice(progress);
        setIsBusy(false);
      });
  }

  return { isBusy, send };
}
