import { create } from 'zustand';
import { FolderGoneError } from '../actions/backup/folder';
import type { Diary } from '../actions/diary';
import { BackupRefusal } from '../domain/backup/format';
import { CsvRefusal } from '../domain/csv/refusal';
import { failureCause } from '../domain/failure';
import { noteDamage } from './backup/status';
import { translator } from './core/device';
import { currentDiary } from './core/startup';

/** `read` is the part of an import that comes before its preview. */
export type Job = 'read' | 'import' | 'undo' | 'export' | 'backUp' | 'restore' | 'repair';

/** Stays beside the job's button until the next job starts. */
export interface Outcome {
  summary: string;
  details?: string[];
  isFailure?: boolean;
  /** An import added something, so Undo import would take back this one and not an earlier one. */
  hasImported?: boolean;
}

interface LongJob {
  /** The one that is running, or else the last one. */
  job: Job | null;
  isRunning: boolean;
  /** Null unless the job is at work. It may be waiting for a picker or an answer. */
  percent: number | null;
  isCancelled: boolean;
  outcome: Outcome | null;
}

const IDLE: LongJob = { job: null, isRunning: false, percent: null, isCancelled: false, outcome: null };

/** One job runs at a time, and goes on when its screen is left. */
export const useLongJob = create<LongJob>(() => IDLE);

export const useIsBusy = (): boolean => useLongJob(({ percent }) => percent !== null);

const { t } = translator;

class Cancelled extends Error {}

/** The job stops at its next report of progress. */
export const cancelJob = (): void => useLongJob.setState({ isCancelled: true });

export const waitForUser = (): void => useLongJob.setState({ percent: null });

/** Shows that the running job is now `job`. Returns a reporter that fills the bar from `from` to `to`. */
export function showProgress(job: Job, from = 0, to = 1): (progress: number) => void {
  function show(progress: number): void {
    const shown = useLongJob.getState();
    if (shown.isCancelled) throw new Cancelled();
    const percent = Math.floor((from + (to - from) * progress) * 100);
    if (percent !== shown.percent || job !== shown.job) useLongJob.setState({ job, percent });
  }
  show(0);
  return show;
}

export function causeOf(error: unknown, job: Job): string {
  if (error instanceof CsvRefusal) return t(`csv.refused.${error.reason}`, { replace: error.details });
  if (error instanceof FolderGoneError) return t('backup.folder.gone');
  if (error instanceof BackupRefusal)
    return t(job === 'restore' ? `backup.refused.${error.reason}` : 'backup.notReadBack');
  noteDamage(error);
  return t(`common.failure.${failureCause(error)}`);
}

/** Does nothing while another job runs, and never rejects. */
export async function runJob(first: Job, work: (diary: Diary) => Promise<Outcome | void>): Promise<void> {
  if (useLongJob.getState().isRunning) return;
  useLongJob.setState({ ...IDLE, job: first, isRunning: true });
  const outcome = await work(currentDiary()).catch((error: unknown): Outcome => {
    if (error instanceof Cancelled) return { summary: t('csv.cancelled') };
    const job = useLongJob.getState().job!;
    return { summary: t(`backup.failed.${job}`, { cause: causeOf(error, job) }), isFailure: true };
  });
  useLongJob.setState(({ job }) => ({ ...IDLE, job, outcome: outcome ?? null }));
}
