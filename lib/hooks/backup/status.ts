import { create } from 'zustand';
import { FolderGoneError } from '../../actions/backup/folder';
import { copiesAmong, type Copy } from '../../domain/backup/copies';
import { BackupRefusal } from '../../domain/backup/format';
import { failureCause } from '../../domain/failure';
import { createFormatter, dayAndTime, type Formatter } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentIn, momentNow } from '../../domain/zone';
import { backupFiles } from '../../platform/backup/backupFiles';
import { deviceClock, translator, useDevice } from '../core/device';

export type BackupJob = 'backUp' | 'restore' | 'repair' | 'export';

interface BackupStatus {
  /** One runs at a time, and goes on when its screen is left. `percent` is null while it waits for the user. */
  running: { job: BackupJob; percent: number | null } | null;
  /** How the last one ended, unless a notice has said so. */
  outcome: { job: BackupJob; text: string; isFailure: boolean } | null;
  /** Whether a statement has met damage since the diary was opened. */
  isDamaged: boolean;
  /** Why the daily folder has not got its backup. */
  folderProblem: string | null;
  copies: Copy[];
}

export const useBackupStatus = create<BackupStatus>(() => ({
  running: null,
  outcome: null,
  isDamaged: false,
  folderProblem: null,
  copies: [],
}));

const { t } = translator;

export async function refreshCopies(): Promise<void> {
  useBackupStatus.setState({ copies: copiesAmong(await backupFiles.list().catch(() => [])) });
}

export function explainFailure(error: unknown, job: BackupJob): string {
  if (error instanceof FolderGoneError) return t('backup.folder.gone');
  if (!(error instanceof BackupRefusal)) return t(`common.failure.${failureCause(error)}`);
  return t(job === 'restore' ? `backup.refused.${error.reason}` : 'backup.notReadBack');
}

/** Null shows that the job waits for the user. */
export type ShowProgress = (progress: number | null) => void;

/** Never rejects. `work` may resolve to a text that stays beside its button. */
export async function runJob(
  job: BackupJob,
  work: (show: ShowProgress) => Promise<string | void>,
): Promise<void> {
  if (useBackupStatus.getState().running) return;
  useBackupStatus.setState({ running: { job, percent: null }, outcome: null });
  function show(progress: number | null): void {
    const percent = progress && Math.floor(progress * 100);
    if (percent !== useBackupStatus.getState().running?.percent)
      useBackupStatus.setState({ running: { job, percent } });
  }
  const outcome = await work(show).then(
    (text) => (text ? { job, text, isFailure: false } : null),
    (error: unknown) => ({
      job,
      text: t(`backup.failed.${job}`, { cause: explainFailure(error, job) }),
      isFailure: true,
    }),
  );
  useBackupStatus.setState({ running: null, outcome });
}

/** Needs no open diary, since nothing about backups has a unit. */
function plainFormat(): Formatter {
  return createFormatter(t, useDevice.getState(), { glucoseUnit: 'mgdl', carbUnit: 'g', gramsPerBU: 12 });
}

export function counted(count: number): { count: number; number: string } {
  return { count, number: plainFormat().count(count) };
}

export function when(atMs: number): string {
  return dayAndTime(plainFormat(), momentIn(deviceClock.timeZone(), atMs), dayOf(momentNow(deviceClock)));
}
