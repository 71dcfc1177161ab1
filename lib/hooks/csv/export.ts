import { exportCsv } from '../../actions/csv/exportCsv';
import { failureCause } from '../../domain/failure';
import { csvFiles } from '../../platform/files/csvFiles';
import { exportReadable } from '../backup/repair';
import { counted, noteDamage } from '../backup/status';
import { useDiary, useWording } from '../core/contexts';
import { type Outcome, runJob, showProgress } from '../longJobs';

/** A damaged diary exports what can still be read. */
export function useExportCsv(): () => void {
  const { t } = useWording();
  const diary = useDiary();

  async function writeAndShare(): Promise<Outcome> {
    try {
      const { entries, notes, parts } = await exportCsv(diary, csvFiles, showProgress('export'));
      const details = [
        ...(notes > 0 ? [t('backup.csv.notes', counted(notes))] : []),
        ...(parts.length > 1 ? [t('backup.csv.parts', counted(parts.length))] : []),
      ];
      return { summary: t('csv.exported', counted(entries)), details };
    } catch (error) {
      if (failureCause(error) !== 'damaged') throw error;
      noteDamage(error);
      return exportReadable(diary.db);
    }
  }

  return () => void runJob('export', writeAndShare);
}
