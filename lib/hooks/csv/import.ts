import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { exportCsv } from '../../actions/csv/exportCsv';
import { importCsv } from '../../actions/csv/importCsv';
import { CsvRefusal } from '../../domain/csv/refusal';
import { describeImport, describeRefusal } from '../../domain/csv/report';
import { csvFiles } from '../../platform/files/csvFiles';
import { useDiary, useFormat } from '../core/contexts';

export type CsvStatus =
  | { phase: 'idle' | 'picking' }
  | { phase: 'importing' | 'exporting'; percent: number }
  | { phase: 'done'; summary: string; details: string[] }
  | { phase: 'failed'; message: string };

/** One transfer runs at a time, and goes on when its screen is left. */
export const useCsvStatus = create<CsvStatus>(() => ({ phase: 'idle' }));

function showProgress(phase: 'importing' | 'exporting'): (progress: number) => void {
  let shown = -1;
  function show(progress: number): void {
    const percent = Math.floor(progress * 100);
    if (percent !== shown) useCsvStatus.setState({ phase, percent: (shown = percent) }, true);
  }
  show(0);
  return show;
}

async function transfer(work: () => Promise<CsvStatus>, explain: (error: unknown) => string): Promise<void> {
  if (['picking', 'importing', 'exporting'].includes(useCsvStatus.getState().phase)) return;
  const failed = (error: unknown): CsvStatus => ({ phase: 'failed', message: explain(error) });
  useCsvStatus.setState(await work().catch(failed), true);
}

/** Never rejects: progress and the outcome go to `useCsvStatus`. */
export function useImportCsv(): () => Promise<void> {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();

  async function pickAndImport(): Promise<CsvStatus> {
    useCsvStatus.setState({ phase: 'picking' }, true);
    const file = await csvFiles.pick();
    if (!file) return { phase: 'idle' };
    const report = await importCsv(diary, file, showProgress('importing'));
    return { phase: 'done', ...describeImport(t, format, report) };
  }

  return () =>
    transfer(pickAndImport, (error) =>
      error instanceof CsvRefusal
        ? describeRefusal(t, error)
        : t('csv.notImported', { cause: format.failure(error) }),
    );
}

/** Never rejects: progress and the outcome go to `useCsvStatus`. */
export function useExportCsv(): () => Promise<void> {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();

  async function writeAndShare(): Promise<CsvStatus> {
    const count = await exportCsv(diary, csvFiles, showProgress('exporting'));
    return { phase: 'done', summary: t('csv.exported', { count, number: format.count(count) }), details: [] };
  }

  return () => transfer(writeAndShare, (error) => t('csv.notExported', { cause: format.failure(error) }));
}
