export type FailureCause = 'storageFull' | 'damaged' | 'newerVersion' | 'unknown';

export class NewerDiaryError extends Error {}

const FULL = /disk is full|no space left|enough space|quota/i;
const DAMAGED = /image is malformed|malformed database|not a database|unsupported file format|corrupt/i;

/** SQLite's errors cross the native and worker bridges as text alone. */
export function failureCause(error: unknown): FailureCause {
  if (error instanceof NewerDiaryError) return 'newerVersion';
  const text = String(error);
  if (FULL.test(text)) return 'storageFull';
  return DAMAGED.test(text) ? 'damaged' : 'unknown';
}
