import type { HealthAccess, HealthReading, HealthSample, SampleKind } from '../../domain/health';

export type HealthAvailability = 'ready' | 'needsInstall' | 'absent';

export interface HealthStore {
  name: 'appleHealth' | 'healthConnect';
  availability(): Promise<HealthAvailability>;
  /** Shows the system's permission sheet, if the system is still willing to. */
  requestAccess(access: HealthAccess): Promise<void>;
  /** Apple Health never tells that reading was refused, so there `mayRead` is always true. */
  granted(): Promise<{ mayRead: boolean; writable: SampleKind[] }>;
  /** Replaces any sample of the same entry and kind, so it is safe to repeat. */
  put(sample: HealthSample): Promise<void>;
  /** A sample that is gone already is no failure. */
  remove(entryId: string, kind: SampleKind): Promise<void>;
  /** Other apps' readings only. `page` is null at first, then each answer's `nextPage`. */
  readGlucose(
    sinceMs: number,
    page: string | null,
  ): Promise<{ readings: HealthReading[]; nextPage: string | null }>;
  openSettings(): Promise<void>;
}
