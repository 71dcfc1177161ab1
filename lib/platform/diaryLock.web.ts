import { completePool } from './sqlitePool';

const LOCK = 'diary-file';
/** A page that is reloading lets go sooner than this, so it never flashes the waiting message. */
const PATIENCE_MS = 1000;

/** Only one tab can hold the file, and a failed open cannot be tried again, so tabs take turns. */
export async function holdDiaryLock(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  await new Promise<void>((resolve, reject) => {
    const holdUntilTabCloses = (): Promise<never> => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdUntilTabCloses).catch(reject);
  });
  await completePool();
}
