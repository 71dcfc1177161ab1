import type { RestorePlan, StoredInsulin } from '../../domain/sameEntry';
import type { Day } from '../../domain/time';
import type { Sql } from '../database';
import { saveRows } from '../storedRows';

export async function areEmpty(sql: Sql, ...tables: string[]): Promise<boolean> {
  const queries = tables.map((table) => `SELECT 1 FROM ${table}`);
  return (await sql.all(`${queries.join(' UNION ALL ')} LIMIT 1`)).length === 0;
}

export function storedInsulins(sql: Sql): Promise<StoredInsulin[]> {
  return sql.all(
    `SELECT id, name, kind, rxcui, archived, edited_at AS editedAt,
       EXISTS (SELECT 1 FROM reminders WHERE medication_id = medications.id) AS hasReminder,
       instr(id, '.') AND NOT EXISTS (
         SELECT 1 FROM entries WHERE medication_id = medications.id AND source = 'manual'
       ) AS isImported
     FROM medications ORDER BY rowid`,
  );
}

export async function saveInsulin(sql: Sql, insulin: StoredInsulin): Promise<void> {
  await sql.run(
    `INSERT INTO medications (id, name, kind, rxcui, archived, edited_at) VALUES (?1, ?2, ?3, ?4, ?5, ?6)
     ON CONFLICT (id) DO UPDATE SET name = ?2, kind = ?3, rxcui = ?4, archived = ?5, edited_at = ?6`,
    [insulin.id, insulin.name, insulin.kind, insulin.rxcui, insulin.archived, insulin.editedAt],
  );
}

/** Deletes reminders whose insulin is archived or no longer basal. */
export async function dropStaleReminders(sql: Sql): Promise<void> {
  const former = "SELECT id FROM medications WHERE archived OR kind <> 'basal'";
  await sql.run(`DELETE FROM reminders WHERE medication_id IN (${former})`);
}

/** How many rows and former values each day has, oldest first, and whether a row there was edited, moved or deleted. */
export function rowsPerDay(sql: Sql): Promise<{ day: Day; count: number; isEdited: 0 | 1 }[]> {
  const tables = [
    'entries WHERE deleted_at IS NULL',
    'diary_notes WHERE deleted_at IS NULL',
    'former_values',
  ];
  const counts = tables.map((rows) => `SELECT local_day, count(*) AS count FROM ${rows} GROUP BY 1`);
  const edited = (table: string): string =>
    `SELECT local_day FROM ${table} WHERE id IN (SELECT entry_id FROM former_values)`;
  return sql.all(
    `SELECT local_day AS day, sum(count) AS count, local_day IN (
       SELECT local_day FROM former_values UNION ${edited('entries')} UNION ${edited('diary_notes')}
     ) AS isEdited FROM (${counts.join(' UNION ALL ')}) GROUP BY 1 ORDER BY 1`,
  );
}

export async function saveRestorePlan(sql: Sql, { saved, renamed }: RestorePlan): Promise<void> {
  await saveRows(sql, saved);
  // Undo import will leave these rows as they are.
  const ids = JSON.stringify(saved.map(({ id }) => id));
  await sql.run('DELETE FROM import_changes WHERE entry_id IN (SELECT value FROM json_each(?))', [ids]);
  // A reading that cannot take its new id, because a hidden or a deleted row has it, keeps the old one.
  const rename =
    'UPDATE OR IGNORE entries SET id = value ->> 1 FROM json_each(?) WHERE entries.id = value ->> 0';
  await sql.run(rename, [JSON.stringify(renamed)]);
}

/** For a temporary diary that is only read day by day. Each index makes it slower to fill. */
export async function dropScreenIndexes(sql: Sql): Promise<void> {
  const indexes = await sql.all<{ name: string; type: string }>(
    `SELECT name, type FROM sqlite_schema WHERE tbl_name = 'entries' AND type IN ('index', 'trigger')
       AND sql IS NOT NULL AND name NOT IN ('entries_by_day', 'doses_by_medication')`,
  );
  await sql.exec(indexes.map(({ name, type }) => `DROP ${type} ${name};`).join(''));
}
