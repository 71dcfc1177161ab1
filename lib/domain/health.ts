import { type Context, entryProblems, type EntryValues, FUTURE_ALLOWANCE_MS } from './entry';
import type { InsulinKind } from './medication';
import { withoutSecondApp } from './sameEntry';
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

export type HealthEntry = EntryValues & { externalId: string; source: 'health'; isLocalTime: false };

/** Health Connect lets an app read no further back than this from when it was first allowed. */
const FIRST_IMPORT_MS = 30 * DAY_MS;
/** Sensor apps write hours late, and later still after a time without signal. */
const OVERLAP_MS = 3 * DAY_MS;

/** When to read from. A `lastImportMs` in the future was stored while the clock was wrong, and is ignored. */
export function importStart(lastImportMs: number | null, nowMs: number): number {
  const isKnown = lastImportMs !== null && lastImportMs <= nowMs + FUTURE_ALLOWANCE_MS;
  return isKnown ? lastImportMs - OVERLAP_MS : nowMs - FIRST_IMPORT_MS;
}

/**
 * How far an import that began at `sinceMs` has come. That is its newest reading and not the clock, which may
 * be wrong. The next import never begins earlier than this one did.
 */
export function importedUntil(sinceMs: number, newestMs: number): number {
  return Math.max(newestMs, sinceMs + OVERLAP_MS);
}

/** Oldest first. Leaves out invalid readings, and the second of two that different apps wrote for one measurement. */
export function entriesOfReadings(readings: HealthReading[], clock: Clock): HealthEntry[] {
  const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
  const entries = readings.map(({ externalId, atMs, offsetMin, mgdl }): HealthEntry => ({
    externalId,
    source: 'health',
    isLocalTime: false,
    atMs,
    offsetMin: offsetMin ?? momentIn(timeZone, atMs).offsetMin,
    glucoseMgdl: Math.round(mgdl),
    context: null,
    carbsGrams: null,
    insulinUnits: null,
    medicationId: null,
    note: '',
  }));
  const valid = entries.filter((entry) => entryProblems(entry, nowMs).length === 0);
  return withoutSecondApp(valid.sort((one, other) => one.atMs - other.atMs));
}
