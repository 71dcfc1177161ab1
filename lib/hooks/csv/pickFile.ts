import { isDiaryTable } from '../../actions/csv/readFile';
import { BackupRefusal } from '../../domain/backup/format';
import { otherKindOf } from '../../domain/csv/table';
import { csvFiles } from '../../platform/files/csvFiles';
import { readSettings } from '../../storage/settings';
import { restoreFile } from '../backup/restore';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { runJob } from '../longJobs';
import { importFile } from './import';

// A file picked under the wrong button goes to the right job, which then always asks first.

/** A file in the app's own format needs no question, and opens the import screen only if `showsScreen`. */
export function pickCsv(showsScreen: boolean): void {
  void runJob('read', async (diary) => {
    const file = await csvFiles.pick();
    if (!file) return;
    if ((await otherKindOf(file)) === 'backup') return restoreFile(diary, file);
    return importFile(diary, file, { showsScreen, asksFirst: false });
  });
}

export function pickBackup(): void {
  void runJob('restore', async (diary) => {
    const file = await csvFiles.pick();
    if (!file) return;
    if ((await otherKindOf(file)) === 'photo') throw new BackupRefusal('photo');
    if (!(await isDiaryTable(diary, file))) return restoreFile(diary, file, { asksFirst: false });
    if (!(await diary.db.read(readSettings)).onboarded) throw new BackupRefusal('csv');
    showNotice({ text: translator.t('backup.isCsv') });
    return importFile(diary, file);
  });
}
