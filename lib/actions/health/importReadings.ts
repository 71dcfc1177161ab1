import { entriesOfReadings, importedUntil, importStart } from '../../domain/health';
import type { HealthStore } from '../../platform/health/healthStore.types';
import { insertEntries } from '../../storage/entries';
import { unseenReadings } from '../../storage/health';
import { readSettings } from '../../storage/settings';
import type { Diary } from '../diary';
import { importedIds } from '../importedIds';
import { changeSettings } from '../settings';

/** Each page is a transaction of its own, so a Save never waits for more than one. */
export async function importReadings(diary: Diary, store: HealthStore): Promise<void> {
  const { db, clock, newId } = diary;
  const { lastHealthImport } = await db.read(readSettings);
  const sinceMs = importStart(lastHealthImport, clock.nowMs());
  let untilMs: number | null = null;
  const withIds = importedIds(newId);
  let page: string | null = null;
  do {
    const { readings, nextPage } = await store.readGlucose(sinceMs, page);
    const entries = entriesOfReadings(readings, clock);
    const newest = entries.at(-1);
    if (newest) untilMs = Math.max(untilMs ?? 0, importedUntil(sinceMs, newest.atMs));
    // Most pages hold nothing new, and a write would make every screen read again.
    const unseen = await db.read((sql) => unseenReadings(sql, entries));
    if (unseen.length > 0) {
      await db.write(['entries'], async (sql) =>
        insertEntries(sql, withIds(await unseenReadings(sql, unseen)), 'health', clock.nowMs()),
      );
    }
    page = nextPage;
  } while (page !== null);
  if (untilMs !== null && untilMs !== lastHealthImport)
    await changeSettings(diary, { lastHealthImport: untilMs });
}
