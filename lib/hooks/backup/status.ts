import { create } from 'zustand';
import { copiesAmong, type Copy } from '../../domain/backup/copies';
import { failureCause } from '../../domain/failure';
import { createFormatter, dayAndTime, type Formatter } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentIn, momentNow } from '../../domain/zone';
import { backupFiles } from '../../platform/backup/backupFiles';
import { deviceClock, translator, useDevice } from '../core/device';

export const useBackupStatus = create(() => ({
  /** Whether damage has been found since the diary was opened. */
  isDamaged: false,
  /** Why the daily backup was not made. */
  folderProblem: null as string | null,
  copies: [] as Copy[],
}));

export function noteDamage(error: unknown): void {
  if (failureCause(error) === 'damaged') useBackupStatus.setState({ isDamaged: true });
}

export async function refreshCopies(): Promise<void> {
  useBackupStatus.setState({ copies: copiesAmong(await backupFiles.list().catch(() => [])) });
}

/** For counts and dates, which need no open diary: its units are never shown. */
export const plainFormat = (): Formatter =>
  createFormatter(translator.t, useDevice.getState(), { glucoseUnit: 'mgdl', carbUnit: 'g', gramsPerBU: 12 });

export function counted(count: number): { count: number; number: string } {
  return { count, number: plainFormat().count(count) };
}

export function when(atMs: number): string {
  return dayAndTime(plainFormat(), momentIn(deviceClock.timeZone(), atMs), dayOf(momentNow(deviceClock)));
}
