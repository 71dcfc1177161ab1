import { isDiaryTable } from '../../actions/csv/readFile';
import { BackupRefusal } from '../../domain/backup/format';
import { otherKindOf } from '../../domain/csv/table';
import { csvFiles } from '../../platform/files/csvFiles';
import { useRestore } from '../backup/restore';
import { useDiary, useSettings } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { runJob } from '../longJobs';
import { useImportCsv } from './import';

interface PickActions {
  /** A file in the app's own format needs no question, and opens the import screen only if `showsScreen`. */
  pickCsv(showsScreen: boolean): void;
  pickBackup(): void;
}

/** A file picked under the wrong button goes to the right job, which then always asks first. */
export function usePickFile(): PickActions {
  const diary = useDiary();
  const { onboarded } = useSettings();
  const { importFile } = useImportCsv();
  const { restoreFile } = useRestore();

  return {
    pickCsv: (showsScreen) =>
      void runJob('read', async () => {
        const file = await csvFiles.pick();
        if (!file) return;
        if ((await otherKindOf(file)) === 'backup') return restoreFile(file, { asksFirst: true });
        return importFile(file, { showsScreen, asksFirst: false });
      }),
    pickBackup: () =>
      void runJob('restore', async () => {
        const file = await csvFiles.pick();
        if (!file) return;
        if ((await otherKindOf(file)) === 'photo') throw new BackupRefusal('photo');
        if (!(await isDiaryTable(diary, file))) return restoreFile(file, { asksFirst: false });
        if (!onboarded) throw new BackupRefusal('csv');
        showNotice({ text: translator.t('backup.isCsv') });
        return importFile(file, { showsScreen: true, asksFirst: true });
      }),
  };
}
