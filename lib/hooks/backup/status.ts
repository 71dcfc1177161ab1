import { create } from 'zustand';
import { copiesAmong, type Copy } from '../../domain/backup/copies';
import { failureCause } from '../../domain/failure';
import { createFormatter, dayAndTime, type Formatter } from '../../domain/format';
import { dayOf } from '../../domain/time';
import { momentIn, momentNow } from '../../domain/zone';
import { backupFiles } from '../../platform/backup/backupFiles';
import { deviceClock, translator, useDevice } from '../core/device';
import { useToday } from '../core/now';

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
export const plainFormat = (device = useDevice.getState()): Formatter =>
  createFormatter(translator.t, device, { glucoseUnit: 'mgdl', carbUnit: 'g', gramsPerBU: 12 });

export function counted(count: number): { count: number; number: string } {
  return { count, number: plainFormat().count(count) };
}

/** "Today, 12:29". */
export const whenText = (
  atMs: number,
  device = useDevice.getState(),
  today = dayOf(momentNow(deviceClock)),
): string => dayAndTime(plainFormat(device), momentIn(device.timeZone, atMs), today);

/** For text that stays on screen through midnight or a flight. */
export function useWhenText(): (atMs: number) => string {
  const [device, today] = [useDevice(), useToday()];
  return (atMs) => whenText(atMs, device, today);
}
