import type { Dose } from '../domain/doses';
import type { Entry } from '../domain/entry';
import { ALL_TIME, type InstantSpan } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';

const DOSE_COLUMNS = `entries.id AS entryId, at_ms AS atMs, offset_min AS offsetMin, insulin_units AS units,
  medication_id AS medicationId, name, kind`;

/** The newest dose of each medication up to `untilMs`, newest first. One logged on a wrong clock may lie beyond. */
export function newestDoses(sql: Sql, untilMs = ALL_TIME.toMs): Promise<Dose[]> {
  return sql.all(
    `SELECT ${DOSE_COLUMNS} FROM medications CROSS JOIN entries ON entries.seq = (
       SELECT seq FROM entries WHERE medication_id = medications.id AND at_ms <= ? AND deleted_at IS NULL
       ORDER BY at_ms DESC, seq DESC LIMIT 1
     ) ORDER BY at_ms DESC, seq DESC`,
    [untilMs],
  );
}

/** Oldest first. */
export function dosesOf(sql: Sql, medicationId: string, { fromMs, toMs }: InstantSpan): Promise<Dose[]> {
  return sql.all(
    `SELECT ${DOSE_COLUMNS} FROM entries JOIN medications ON medications.id = medication_id
     WHERE medication_id = ? AND at_ms BETWEEN ? AND ? AND deleted_at IS NULL ORDER BY at_ms`,
    [medicationId, fromMs, toMs],
  );
}

/** The entries with insulin at this very instant, oldest first. */
export function dosesAt(sql: Sql, atMs: number): Promise<Entry[]> {
  return sql.all(
    `SELECT ${ENTRY_COLUMNS} FROM entries INDEXED BY logged_by_time
     WHERE deleted_at IS NULL AND is_bare = 0 AND at_ms = ? AND medication_id IS NOT NULL ORDER BY seq`,
    [atMs],
  );
}
