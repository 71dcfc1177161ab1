import { useEffect, useEffectEvent } from 'react';
import { checkSmallDiary, eraseDeleted, keepDailyCopy, removeLeftovers } from '../../actions/backup/copies';
import { countChanges, keepFolderCurrent } from '../../actions/backup/folder';
import { finishRestore, hasRestoreUnderWay } from '../../actions/backup/restore';
import type { Diary } from '../../actions/diary';
import { backupFiles } from '../../platform/backup/backupFiles';
import { onReturnToApp } from '../../platform/foreground';
import { useSettings } from '../core/contexts';
import type { OpenedDiary } from '../core/startup';
import { useAskToRing } from '../reminders/permission';
import { announceRestored } from './restore';
import { explainFailure, runJob, useBackupStatus } from './status';

/** Upkeep waits until the diary has been left alone for this long. */
const QUIET_MS = 3000;

/** Each step that fails is tried again next time. Damage is reported where it is met. */
async function keepUp(diary: Diary, isFirst: boolean): Promise<void> {
  const ignore = (): void => {};
  await eraseDeleted(diary.db).catch(ignore);
  if (isFirst) await checkSmallDiary(diary.db).catch(ignore);
  if (useBackupStatus.getState().isDamaged || useBackupStatus.getState().running) return;
  if (isFirst) await removeLeftovers(diary.db, backupFiles).catch(ignore);
  await keepDailyCopy(diary, backupFiles).catch(ignore);
  if (!backupFiles.keepsFolders) return;
  const folderProblem = await keepFolderCurrent(diary, backupFiles).then(
    () => null,
    (error: unknown) => explainFailure(error, 'backUp'),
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

/** Makes the backups that nobody asks for, and finishes a restore that was cut short. */
export function useBackupUpkeep({ diary, gotReminders }: OpenedDiary): void {
  const { onboarded } = useSettings();
  const askToRing = useEffectEvent(useAskToRing());

  useEffect(() => (onboarded ? scheduleUpkeep(diary) : undefined), [diary, onboarded]);
  useEffect(() => (backupFiles.keepsFolders ? countChanges(diary) : undefined), [diary]);
  useEffect(() => {
    async function resume(): Promise<void> {
      if (gotReminders) askToRing();
      if (!(await hasRestoreUnderWay(backupFiles))) return;
      await runJob('restore', async (show) => {
        const report = await finishRestore(diary.db, backupFiles, show);
        if (report) announceRestored(report);
        if (report?.setsReminders) askToRing();
      });
    }
    resume().catch(() => {});
  }, [diary, gotReminders]);
}
