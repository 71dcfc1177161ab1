import type { Medication } from '../domain/medication';
import type { Sql } from './database';

/** Includes archived medications, since entries name them. Rapid first, then in the order they were added. */
export async function allMedications(sql: Sql): Promise<Medication[]> {
  const rows = await sql.all<Omit<Medication, 'archived'> & { archived: number }>(
    "SELECT id, name, kind, rxcui, archived FROM medications ORDER BY kind = 'basal', rowid",
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

export async function putMedication(
  sql: Sql,
  { id, name, kind, rxcui, archived }: Medication,
): Promise<void> {
  await sql.run(
    `INSERT INTO medications (id, name, kind, rxcui, archived) VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT (id) DO UPDATE SET name = ?2, kind = ?3, rxcui = ?4, archived = ?5`,
    [id, name, kind, rxcui, Number(archived)],
  );
}

/** Deletes a medication, or archives it if an entry names it, even a deleted entry that Undo could bring back. */
export async function dropOrArchiveMedication(sql: Sql, id: string): Promise<void> {
  await sql.run(
    'DELETE FROM medications WHERE id = ?1 AND NOT EXISTS (SELECT 1 FROM entries WHERE medication_id = ?1)',
    [id],
  );
  await sql.run('UPDATE medications SET archived = 1 WHERE id = ?', [id]);
}

/** Gives all of one medication's doses to another. That counts as an edit, so that a restore keeps it. */
export async function moveDoses(sql: Sql, fromId: string, toId: string, nowMs: number): Promise<void> {
  await sql.run(
    'UPDATE entries SET medication_id = ?2, updated_at = max(?3, updated_at + 1) WHERE medication_id = ?1',
    [fromId, toId, nowMs],
  );
}
