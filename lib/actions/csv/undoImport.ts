import { importStart } from '../../domain/health';
import type { Database, Topic } from '../../storage/database';
import { allImports, forgetImport, markUndone, takeBackSome } from '../../storage/imports';
import { readSettings, writeSettings } from '../../storage/settings';
import { ROWS_PER_WRITE } from '../../storage/storedRows';
import type { Diary } from '../diary';

export const IMPORT_TOPICS: Topic[] = ['entries', 'medications', 'imports'];

/** Reverts an import, inside a long job. Resolves to how many of its rows stay because the user edited them. */
export async function takeBack(db: Database, id: string, onTaken?: (count: number) => void): Promise<number> {
  let total = 0;
  for (;;) {
    const count = await db.write([], (sql) => takeBackSome(sql, id, ROWS_PER_WRITE));
    if (count === 0) return db.write(IMPORT_TOPICS, (sql) => forgetImport(sql, id));
    onTaken?.((total += count));
  }
}

/** For use inside a long job. */
export async function takeBackUnfinished(db: Database): Promise<void> {
  for (const { id, isWhole } of await db.read(allImports)) if (!isWhole) await takeBack(db, id);
}

/** Clears up after an import or an undo that a kill cut short. The diary must not be shown before it resolves. */
export function takeBackUnfinishedImports(db: Database): Promise<void> {
  return db.longJob(() => takeBackUnfinished(db));
}

/** Takes back the last import. Resolves to how many of its rows stay because the user edited them. */
export function undoImport({ db, clock }: Diary, onProgress?: (progress: number) => void): Promise<number> {
  return db.longJob(async () => {
    const [last] = await db.read(allImports);
    if (!last) return 0;
    await db.write([], (sql) => markUndone(sql, last.id));
    const kept = await takeBack(db, last.id, (count) => onProgress?.(count / Math.max(count, last.added)));
    // The health import skipped the readings that the file had brought, so it must read its first 30 days again.
    const { lastHealthImport } = await db.read(readSettings);
    if (lastHealthImport !== null && lastHealthImport > importStart(null, clock.nowMs())) {
      await db.write(['settings'], (sql) => writeSettings(sql, { lastHealthImport: null }));
    }
    return kept;
  });
}
