import { useTranslation } from 'react-i18next';
import { exportCsv } from '../../actions/csv/exportCsv';
import { failureCause } from '../../domain/failure';
import { csvFiles } from '../../platform/files/csvFiles';
import { exportReadable } from '../backup/repair';
import { counted } from '../backup/status';
import { useDiary, useFormat } from '../core/contexts';
import { type CsvStatus, showProgress, transfer } from './status';

/** Never rejects: progress and the outcome go to `useCsvStatus`. A damaged diary gives what can be read of it. */
export function useExportCsv(): () => Promise<void> {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();

  async function exportWhole(): Promise<string[]> {
    const { entries, notes, parts } = await exportCsv(diary, csvFiles, showProgress('exporting'));
    return [
      t('csv.exported', counted(entries)),
      ...(notes > 0 ? [t('backup.csv.notes', counted(notes))] : []),
      ...(parts.length > 1 ? [t('backup.csv.parts', counted(parts.length))] : []),
    ];
  }

  async function writeAndShare(): Promise<CsvStatus> {
    const [summary, ...details] = await exportWhole().catch((error: unknown) => {
      if (failureCause(error) !== 'damaged') throw error;
      return exportReadable(diary.db, showProgress('exporting'));
    });
    return { phase: 'done', summary: summary!, details };
  }

  return () => transfer(writeAndShare, (error) => t('csv.notExported', { cause: format.failure(error) }));
}
