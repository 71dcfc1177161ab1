import type { SampleKind } from '../../domain/health';
import type { HealthStore } from '../../platform/health/healthStore.types';
import { countFailure, type PendingSample, pendingSamples, settleSample } from '../../storage/health';
import type { Diary } from '../diary';

/** After this many failures the store itself is likely at fault, and more calls would only use up its quota. */
const FAILURES_PER_RUN = 3;

/** Brings the store up to date with the diary's changes. Rejects if any is left to be tried again. */
export async function sendSamples({ db }: Diary, store: HealthStore, writable: SampleKind[]): Promise<void> {
  /** Resolves to whether the store now holds the sample. */
  async function send({ value, pending, isWritten, ...sample }: PendingSample): Promise<boolean> {
    if (!writable.includes(sample.kind)) return false;
    if (value !== null) await store.put({ ...sample, value });
    // Removed even if it is not marked as written, since the app may have stopped before marking it.
    else await store.remove(sample.entryId, sample.kind);
    return value !== null;
  }

  // These writes name no topic: no screen shows them, and a failure must not set off its own retry.
  const errors: unknown[] = [];
  for (const sample of await db.read(pendingSamples)) {
    // A change to a written sample stays pending until its kind is allowed again.
    if (sample.isWritten && !writable.includes(sample.kind)) continue;
    try {
      const isWritten = await send(sample);
      await db.write([], (sql) => settleSample(sql, sample, isWritten));
    } catch (error) {
      await db.write([], (sql) => countFailure(sql, sample));
      if (errors.push(error) === FAILURES_PER_RUN) break;
    }
  }
  if (errors.length > 0) throw errors[0];
}
