import type { HealthAccess } from '../../domain/health';
import { MINUTE_MS } from '../../domain/time';
import type { HealthStore } from '../../platform/health/healthStore.types';
import type { Diary } from '../diary';
import { afterChanges } from '../sideEffects';
import { type HealthProblem, syncHealth } from './access';

/** Lets the first screen load first. */
const START_DELAY_MS = 1500;
const FIRST_RETRY_MS = MINUTE_MS;

interface Listeners {
  onReturnToApp(listener: () => void): () => void;
  onSynced(access: HealthAccess, problem: HealthProblem | null): void;
}

// Two runs at once could write a sample twice, and a stopped sync may still be finishing its last.
let lastRun: Promise<void> = Promise.resolve();

/** Syncs one way: at the start, on each return to the app, and after a failure. Returns how to stop. */
export function keepInSync(
  diary: Diary,
  store: HealthStore,
  access: HealthAccess,
  listeners: Listeners,
): () => void {
  let timer = setTimeout(sync, START_DELAY_MS);
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  function sync(): void {
    lastRun = lastRun.then(async () => {
      const outcome = await syncHealth(diary, store, access);
      if (outcome !== 'off') listeners.onSynced(access, outcome);
      clearTimeout(timer);
      if (outcome === 'failed' && !isStopped) timer = setTimeout(sync, retryMs);
      retryMs = outcome === 'failed' ? Math.min(retryMs * 2, 60 * FIRST_RETRY_MS) : FIRST_RETRY_MS;
    });
  }

  const stops = [listeners.onReturnToApp(sync)];
  if (access === 'write') stops.push(afterChanges(diary, ['entries', 'medications', 'health'], sync));
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
