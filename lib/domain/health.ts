import { type Context, entryProblems, type EntryValues } from './entry';
import type { InsulinKind } from './medication';
import { DAY_MS, type Clock } from './time';
import { momentIn } from './zone';

export type HealthAccess = 'write' | 'read';
export type SampleKind = 'glucose' | 'carbs' | 'insulin';

/** One of an entry's values, as the health store holds it. */
export interface HealthSample {
  entryId: string;
  kind: SampleKind;
  /** In mg/dL, grams or units. */
  value: number;
  atMs: number;
  context: Context | null;
  insulinKind: InsulinKind | null;
  updatedAt: number;
}

/** A reading that another app put in the health store. */
export interface HealthReading {
  externalId: string;
  atMs: number;
  /** Null where the store does not say. */
  offsetMin: number | null;
  mgdl: number;
}

export type HealthEntry = EntryValues & { externalId: string };

/** Health Connect lets an app read no further back than this from when it was first allowed. */
const FIRST_IMPORT_MS = 30 * DAY_MS;
/** Sensor apps write hours late, and later still after a spell without signal. */
const OVERLAP_MS = 3 * DAY_MS;

export function importStart(lastImportMs: number | null, nowMs: number): number {
  if (lastImportMs === null) return nowMs - FIRST_IMPORT_MS;
  return Math.min(lastImportMs, nowMs) - OVERLAP_MS;
}

/** Leaves out invalid readings, and the second of two that different apps wrote for one measurement. */
export function entriesOfReadings(readings: HealthReading[], clock: Clock): HealthEntry[] {
  const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
  const entries = new Map<string, HealthEntry>();
  for (const { externalId, atMs, offsetMin, mgdl } of readings) {
    const entry = {
      externalId,
      atMs,
      offsetMin: offsetMin ?? momentIn(timeZone, atMs).offsetMin,
      glucoseMgdl: Math.round(mgdl),
      context: null,
      carbsGrams: null,
      insulinUnits: null,
      medicationId: null,
      note: '',
    };
    const key = `${Math.floor(atMs / 1000)} ${entry.glucoseMgdl}`;
    if (!entries.has(key) && entryProblems(entry, nowMs).length === 0) entries.set(key, entry);
  }
  return [...entries.values()];
}
