import { useEffect } from 'react';
import { checkSmallDiary, keepDailyCopy, removeLeftovers } from '../../actions/backup/copies';
import { countChanges, keepFolderCurrent } from '../../actions/backup/folder';
import { finishRestore, restoreUnderWay } from '../../actions/backup/restore';
import type { Diary } from '../../actions/diary';
import { backupFiles } from '../../platform/backup/backupFiles';
import { onReturnToApp } from '../../platform/foreground';
import { emptyLog } from '../../storage/open';
import { useSettings } from '../core/contexts';
import type { OpenedDiary } from '../core/startup';
import { causeOf, runJob, showProgress, useLongJob } from '../longJobs';
import { askToRing } from '../reminders/permission';
import { announceRestored } from './restore';
import { noteDamage, useBackupStatus } from './status';

/** Upkeep waits until the diary has been left alone for this long. */
const QUIET_MS = 3000;

/** A step that fails is tried again next time. Only damage and a missed daily backup are shown. */
async function keepUp(diary: Diary, isFirst: boolean): Promise<void> {
  // The write-ahead log still holds whatever was deleted.
  await diary.db.read(emptyLog).catch(noteDamage);
  if (isFirst) await checkSmallDiary(diary.db).catch(noteDamage);
  if (useBackupStatus.getState().isDamaged || useLongJob.getState().isRunning) return;
  if (isFirst) await removeLeftovers(diary.db, backupFiles).catch(noteDamage);
  await keepDailyCopy(diary, backupFiles).catch(noteDamage);
  if (!backupFiles.keepsFolders) return;
  const folderProblem = await keepFolderCurrent(diary, backupFiles).then(
    () => null,
    (error: unknown) => causeOf(error, 'backUp'),
  );
  useBackupStatus.setState({ folderProblem });
}

/** Runs after the start, a return to the app or a write, once things are quiet. Returns how to stop. */
function scheduleUpkeep(diary: Diary): () => void {
  let timer: ReturnType<typeof setTimeout>;
  let runs: Promise<void> | undefined;
  function putOff(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      runs = runs ? runs.then(() => keepUp(diary, false)) : keepUp(diary, true);
    }, QUIET_MS);
  }
  putOff();
  const stops = [diary.db.onChange(putOff), onReturnToApp(putOff), () => clearTimeout(timer)];
  return () => stops.forEach((stop) => stop());
}

async function resumeRestore(diary: Diary): Promise<void> {
  if (!(await restoreUnderWay(backupFiles))) return;
  await runJob('restore', async () => {
    const report = await finishRestore(diary.db, backupFiles, showProgress('restore'));
    if (report) announceRestored(diary, report);
  });
}

/** Makes the automatic copies and backups, and finishes a restore that was cut short. */
export function useBackupUpkeep({ diary, gotReminders }: OpenedDiary): void {
  const { onboarded } = useSettings();
  useEffect(() => (onboarded ? scheduleUpkeep(diary) : undefined), [diary, onboarded]);
  useEffect(() => (backupFiles.keepsFolders ? countChanges(diary) : undefined), [diary]);
  useEffect(() => (gotReminders ? askToRing(diary) : undefined), [diary, gotReminders]);
  useEffect(() => void resumeRestore(diary).catch(() => {}), [diary]);
}
