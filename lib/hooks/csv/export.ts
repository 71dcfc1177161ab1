import { salvageToCsv } from '../../actions/backup/repair';
import { exportCsv } from '../../actions/csv/exportCsv';
import type { Diary } from '../../actions/diary';
import { failureCause } from '../../domain/failure';
import { csvFiles } from '../../platform/files/csvFiles';
import { asDamaged, lossesOf } from '../backup/repair';
import { counted, noteDamage } from '../backup/status';
import { translator } from '../core/device';
import { useStartup } from '../core/startup';
import { type Outcome, runJob, showProgress } from '../longJobs';

const { t } = translator;

async function exportReadable(diary: Diary): Promise<Outcome> {
  const written = await salvageToCsv(asDamaged(diary), csvFiles, showProgress('export'));
  for (const part of written.parts) await part.share();
  return { summary: t('csv.exported', counted(written.entries)), details: lossesOf(written) };
}

/** A diary that is damaged, or did not open, exports what can still be read. */
export function exportDiary(): void {
  void runJob('export', async (diary) => {
    if (useStartup.getState().phase === 'failed') return exportReadable(diary);
    try {
      const { entries, notes, parts } = await exportCsv(diary, csvFiles, showProgress('export'));
      const details = notes > 0 ? [t('backup.csv.notes', counted(notes))] : [];
      if (parts.length > 1) details.push(t('backup.csv.parts', counted(parts.length)));
      return { summary: t('csv.exported', counted(entries)), details };
    } catch (error) {
      if (failureCause(error) !== 'damaged') throw error;
      noteDamage(error);
      return exportReadable(diary);
    }
  });
}
