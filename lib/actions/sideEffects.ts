import type { UsageEvent } from '../domain/usage';
import type { Topic } from '../storage/database';
import { incrementCounter } from '../storage/usage';
import type { Diary } from './diary';

/** Long enough for the screen to show a write's result before anything else takes the queue. */
const SCREEN_FIRST_MS = 250;

/** Runs a side effect soon after writes on these topics, once for a burst of them. Returns how to stop. */
export function afterChanges({ db }: Diary, topics: Topic[], effect: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = db.onChange((changed) => {
    if (!changed.some((topic) => topics.includes(topic))) return;
    clearTimeout(timer);
    timer = setTimeout(effect, SCREEN_FIRST_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

export function countUse({ db }: Diary, event: UsageEvent): void {
  // A lost count harms nobody, so it is never reported.
  setTimeout(
    () => db.write(['usage'], (sql) => incrementCounter(sql, event)).catch(() => {}),
    SCREEN_FIRST_MS,
  );
}
