import { useTranslation } from 'react-i18next';
import { importCsv } from '../../actions/csv/importCsv';
import { CsvRefusal } from '../../domain/csv/refusal';
import { describeImport, describeRefusal } from '../../domain/csv/report';
import { csvFiles } from '../../platform/files/csvFiles';
import { useDiary, useFormat } from '../core/contexts';
import { type CsvStatus, showProgress, transfer, useCsvStatus } from './status';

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
