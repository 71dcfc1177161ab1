import { create } from 'zustand';
import { copiesAmong, type Copy } from '../../domain/backup/copies';
import { failureCause } from '../../domain/failure';
import { createFormatter, dayAndTime, type Formatter } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentIn, momentNow } from '../../domain/zone';
import { backupFiles } from '../../platform/backup/backupFiles';
import { deviceClock, translator, useDevice } from '../core/device';

interface BackupStatus {
  /** Whether damage has been found since the diary was opened. */
  isDamaged: boolean;
  /** Why the daily backup was not made. */
  folderProblem: string | null;
  copies: Copy[];
}

export const useBackupStatus = create<BackupStatus>(() => ({
  isDamaged: false,
  folderProblem: null,
  copies: [],
}));

const { t } = translator;

export function noteDamage(error: unknown): void {
  if (failureCause(error) === 'damaged') useBackupStatus.setState({ isDamaged: true });
}

export async function refreshCopies(): Promise<void> {
  useBackupStatus.setState({ copies: copiesAmong(await backupFiles.list().catch(() => [])) });
}

/** Works with no open diary, because backups are worded without units. */
function plainFormat(): Formatter {
  return createFormatter(t, useDevice.getState(), { glucoseUnit: 'mgdl', carbUnit: 'g', gramsPerBU: 12 });
}

export function counted(count: number): { count: number; number: string } {
  return { count, number: plainFormat().count(count) };
}

export function when(atMs: number): string {
  return dayAndTime(plainFormat(), momentIn(deviceClock.timeZone(), atMs), dayOf(momentNow(deviceClock)));
}
