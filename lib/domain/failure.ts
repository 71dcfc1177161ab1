export type FailureCause = 'storageFull' | 'damaged' | 'newerVersion' | 'unknown';

export class NewerDiaryError extends Error {}

/** SQLite's errors cross the native and worker bridges as text alone. */
export function failureCause(error: unknown): FailureCause {
  if (error instanceof NewerDiaryError) return 'newerVersion';
  const text = String(error);
  if (/disk is full|no space left|not enough space|quota/i.test(text)) return 'storageFull';
  return /malformed|not a database|corrupt/i.test(text) ? 'damaged' : 'unknown';
}
