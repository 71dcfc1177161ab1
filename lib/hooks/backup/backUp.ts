import { backUpTo, putOffReminder, stopDailyBackups } from '../../actions/backup/folder';
import { type BackupState, isReminderDue } from '../../domain/backup/state';
import { backupFiles } from '../../platform/backup/backupFiles';
import { countEntriesSince, readBackupState } from '../../storage/backup/state';
import { attempt } from '../core/attempt';
import { translator } from '../core/device';
import { useLiveQuery } from '../core/live';
import { showNotice } from '../core/notices';
import { useNow, useToday } from '../core/now';
import { currentDiary } from '../core/startup';
import { runJob, showProgress } from '../longJobs';
import { counted, useBackupStatus } from './status';

export function useBackupState(): BackupState | undefined {
  // Keyed by day, so that a new diary's first entry is noticed without a query after every Save.
  return useLiveQuery({ key: ['backupState', useToday()], topics: ['backup'], read: readBackupState }).data;
}

/** How many entries no backup has yet, or 0 while no reminder is due. */
export function useEntriesAtRisk(): number {
  const state = useBackupState();
  const isDue = useNow(({ atMs }) => state !== undefined && isReminderDue(state, atMs));
  const since = state?.lastBackupAt ?? null;
  const { data = 0 } = useLiveQuery({
    key: ['entriesAtRisk', since],
    topics: ['entries'],
    read: (sql) => countEntriesSince(sql, since),
    enabled: isDue,
  });
  return isDue ? data : 0;
}

/** To the daily folder if there is one, unless the user `picksFolder`. */
export function backUp({ picksFolder = false } = {}): void {
  void runJob('backUp', async (diary) => {
    const daily = picksFolder ? null : (await diary.db.read(readBackupState)).folder;
    const folder = daily && (await backupFiles.hasFolder(daily)) ? daily : await backupFiles.pickFolder();
    if (folder === null) return;
    const { entries } = await backUpTo(diary, backupFiles, folder, showProgress('backUp'));
    useBackupStatus.setState({ folderProblem: null });
    showNotice({ text: translator.t('backup.backedUp', counted(entries)) });
  });
}

export async function forgetFolder(): Promise<void> {
  if (await attempt(stopDailyBackups(currentDiary()))) useBackupStatus.setState({ folderProblem: null });
}

export const remindLater = (): void => void attempt(putOffReminder(currentDiary()));
