import { type Dose, type WholeDose, wholeDoses } from '../domain/doses';
import type { Entry } from '../domain/entry';
import { ALL_TIME, type InstantSpan } from '../domain/time';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';

const DOSE_COLUMNS = `entries.id AS entryId, at_ms AS atMs, offset_min AS offsetMin, insulin_units AS units,
  medication_id AS medicationId, name, kind`;

/** The newest dose of each insulin up to `untilMs`, newest first. */
export async function newestDoses(sql: Sql, untilMs = ALL_TIME.toMs): Promise<WholeDose[]> {
  const parts = await sql.all<Dose>(
    `SELECT ${DOSE_COLUMNS} FROM medications CROSS JOIN entries INDEXED BY doses_by_medication
     WHERE medication_id = medications.id AND deleted_at IS NULL AND at_ms = (
       SELECT at_ms FROM entries WHERE medication_id = medications.id AND at_ms <= ? AND deleted_at IS NULL
       ORDER BY at_ms DESC LIMIT 1
     ) ORDER BY at_ms, seq`,
    [untilMs],
  );
  return wholeDoses(parts).reverse();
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
