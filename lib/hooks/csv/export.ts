import { useTranslation } from 'react-i18next';
import { exportCsv } from '../../actions/csv/exportCsv';
import { csvFiles } from '../../platform/files/csvFiles';
import { useDiary, useFormat } from '../core/contexts';
import { type CsvStatus, showProgress, transfer } from './status';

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
