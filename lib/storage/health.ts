import type { HealthEntry, HealthSample, SampleKind } from '../domain/health';
import type { Sql } from './database';

/** `value` is null once the entry has lost it, or has been purged. */
export interface PendingSample extends Omit<HealthSample, 'value'> {
  value: number | null;
  pending: number;
  isWritten: 0 | 1;
}

/** Samples that have failed least come first. Those of a deleted entry wait until Undo has passed. */
export function pendingSamples(sql: Sql): Promise<PendingSample[]> {
  return sql.all(
    `SELECT entry_id AS entryId, health_samples.kind, pending, is_written AS isWritten, at_ms AS atMs, context,
       medications.kind AS insulinKind, updated_at AS updatedAt,
       CASE health_samples.kind WHEN 'glucose' THEN glucose_mgdl WHEN 'carbs' THEN carbs_g ELSE insulin_units END
         AS value
     FROM health_samples INDEXED BY pending_samples
       LEFT JOIN entries ON entries.id = entry_id LEFT JOIN medications ON medications.id = medication_id
     WHERE pending > 0 AND deleted_at IS NULL ORDER BY failures`,
  );
}

const THE_SAMPLE = 'entry_id = ?1 AND kind = ?2';
const keyOf = ({ entryId, kind }: PendingSample): [string, SampleKind] => [entryId, kind];

/** Records that the store is up to date. A change made since the sample was read stays pending. */
export async function settleSample(sql: Sql, sample: PendingSample, isWritten: boolean): Promise<void> {
  await sql.run(
    `UPDATE health_samples SET pending = pending - ?3, failures = 0, is_written = ?4 WHERE ${THE_SAMPLE}`,
    [...keyOf(sample), sample.pending, Number(isWritten)],
  );
  await sql.run(
    `DELETE FROM health_samples WHERE ${THE_SAMPLE} AND pending = 0 AND is_written = 0`,
    keyOf(sample),
  );
}

export async function countFailure(sql: Sql, sample: PendingSample): Promise<void> {
  await sql.run(`UPDATE health_samples SET failures = failures + 1 WHERE ${THE_SAMPLE}`, keyOf(sample));
}

/** Leaves out the readings that the diary has under the store's own id. */
export async function withoutKnownIds(sql: Sql, entries: HealthEntry[]): Promise<HealthEntry[]> {
  const unknown = await sql.all<{ place: number }>(
    'SELECT key AS place FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM entries WHERE external_id = value)',
    [JSON.stringify(entries.map(({ externalId }) => externalId))],
  );
  return unknown.map(({ place }) => entries[place]!);
}
