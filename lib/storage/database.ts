import type { SqlConnection } from '../platform/sqlConnection';

export type Sql = SqlConnection;

/** What a write changed, and so which live queries must run again. */
export type Topic =
  'entries' | 'medications' | 'settings' | 'reminders' | 'health' | 'usage' | 'backup' | 'imports';

export interface Database {
  /** Sees only whole, committed writes. `work` must not call `read` or `write` itself. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction, after all that was queued before it. `work` must not call `read` or `write` itself. */
  write<Result>(topics: Topic[], work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /**
   * For an import, a backup and the like, which run one at a time and so never see half of another. `work`
   * makes many short reads and writes, and a Save goes between two of them. It must not call `longJob` itself.
   */
  longJob<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Called after each commit. */
  onChange(listener: (topics: Topic[]) => void): () => void;
}

export async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has rolled back already and refuses to again.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Everything shares one connection, so reads run side by side and each write runs alone. */
export function queuedDatabase(sql: Sql): Database {
  const listeners = new Set<(topics: Topic[]) => void>();
  let writesDone: Promise<unknown> = Promise.resolve();
  let everythingDone: Promise<unknown> = writesDone;
  let jobsDone: Promise<unknown> = writesDone;
  const settled = (promise: Promise<unknown>): Promise<void> => promise.then(ignore, ignore);

  return {
    read(work) {
      const result = writesDone.then(() => work(sql));
      everythingDone = settled(Promise.all([everythingDone, settled(result)]));
      return result;
    },
    write(topics, work) {
      const result = everythingDone.then(() => inTransaction(sql, work));
      everythingDone = writesDone = settled(result);
      // Each listener is on a chain of its own, so none can make a committed write look failed.
      for (const listener of listeners) result.then(() => listener(topics), ignore);
      return result;
    },
    longJob(work) {
      const result = jobsDone.then(work);
      jobsDone = settled(result);
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function ignore(): void {}
