import { DAY_MS } from '../time';

/** What the diary knows of its backups outside the phone. */
export interface BackupState {
  lastBackupAt: number | null;
  /** When the user last answered the reminder with Later. */
  putOffAt: number | null;
  /** The address of the folder that gets a backup each day. */
  folder: string | null;
  /** The addresses of the app's own backups there, oldest first. */
  sent: string[];
  /** Counted only while there is a folder. */
  changesSinceBackup: number;
  /** When the oldest entry was stored, or null for an empty diary. */
  startedAt: number | null;
}

export const BACKUPS_IN_FOLDER = 7;

/** Counting stops here, so that it costs the same in any diary. */
export const MOST_COUNTED = 10_000;

const WEEK_MS = 7 * DAY_MS;

export function isReminderDue(state: BackupState, nowMs: number): boolean {
  const { folder, startedAt, lastBackupAt, putOffAt } = state;
  const hasPassed = (ms: number, since: number): boolean => Math.abs(nowMs - since) >= ms;
  if (folder !== null || startedAt === null) return false;
  if (putOffAt !== null && !hasPassed(WEEK_MS, putOffAt)) return false;
  return lastBackupAt === null ? nowMs - startedAt >= WEEK_MS : hasPassed(2 * WEEK_MS, lastBackupAt);
}
