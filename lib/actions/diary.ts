import type { Clock } from '../domain/time';
import type { Database } from '../storage/database';

/** What every action works with. One that needs a native service takes its adapter as well. */
export interface Diary {
  db: Database;
  clock: Clock;
  newId(): string;
}
