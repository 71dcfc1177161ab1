import { entriesOfReadings, type HealthEntry, importedUntil, importStart } from '../../domain/health';
import { planImport, startComparison } from '../../domain/sameEntry';
import { dayOf } from '../../domain/time';
import type { HealthStore } from '../../platform/health/healthStore.types';
import type { Sql } from '../../storage/database';
import { insertEntries } from '../../storage/entries';
import { withoutKnownIds } from '../../storage/health';
import { readSettings } from '../../storage/settings';
import { readRows, withNeighbours } from '../../storage/storedRows';
import type { Diary } from '../diary';
import { idsUnder, newImportId } from '../importedIds';
import { changeSettings } from '../settings';

async function newReadings(sql: Sql, entries: HealthEntry[]): Promise<HealthEntry[]> {
  const unknown = await withoutKnownIds(sql, entries);
  const existing = await readRows(sql, { days: withNeighbours(unknown.map(dayOf)) });
  return planImport(unknown, existing, startComparison([])).added;
}

/** Each page is a transaction of its own, so a Save never waits for more than one. */
export async function importReadings(diary: Diary, store: HealthStore): Promise<void> {
  const { db, clock, newId } = diary;
  const { lastHealthImport } = await db.read(readSettings);
  const sinceMs = importStart(lastHealthImport, clock.nowMs());
  let untilMs: number | null = null;
  const withIds = idsUnder(newImportId(newId));
  let page: string | null = null;
  do {
    const { readings, nextPage } = await store.readGlucose(sinceMs, page);
    const entries = entriesOfReadings(readings, clock);
    const newest = entries.at(-1);
    if (newest) untilMs = Math.max(untilMs ?? 0, importedUntil(sinceMs, newest.atMs));
    // Most pages hold nothing new, and a write would make every screen read again.
    const added = withIds(await db.read((sql) => newReadings(sql, entries)));
    if (added.length > 0)
      await db.write(['entries'], (sql) => insertEntries(sql, added, 'health', clock.nowMs()));
    page = nextPage;
  } while (page !== null);
  if (untilMs !== null && untilMs !== lastHealthImport)
    await changeSettings(diary, { lastHealthImport: untilMs });
}
