import type { StoredInsulin } from '../../domain/sameEntry';
import type { SqlValue } from '../../platform/sqlConnection';
import type { Database, Sql } from '../database';
import type { AnyPage } from './addPages';
import { type PageRead, pageReader } from './readPages';
import { CARRIED_TABLES } from './tables';

export async function areEmpty(sql: Sql, ...tables: string[]): Promise<boolean> {
  const queries = tables.map((table) => `SELECT 1 FROM ${table}`);
  return (await sql.all(`${queries.join(' UNION ALL ')} LIMIT 1`)).length === 0;
}

/** Reads a table of a temporary diary, or the rows that meet `where`, as the pages that a backup would have. */
export async function forEachTablePage(
  db: Database,
  name: string,
  take: (page: AnyPage) => Promise<unknown>,
  where?: string,
): Promise<void> {
  const table = CARRIED_TABLES.find((one) => one.name === name)!;
  const readPage = (await db.read((sql) => pageReader(sql, { ...table, where: where ?? table.where })))!;
  let after: SqlValue = null;
  do {
    const page: PageRead = await db.read((sql) => readPage(sql, after));
    if (page.heading.count > 0) await take({ ...page.heading, rows: page.rows });
    after = page.last;
  } while (after !== null);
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

export async function saveInsulin(
  sql: Sql,
  { id, name, kind, rxcui, archived, editedAt }: StoredInsulin,
): Promise<void> {
  await sql.run(
    `INSERT INTO medications (id, name, kind, rxcui, archived, edited_at) VALUES (?1, ?2, ?3, ?4, ?5, ?6)
     ON CONFLICT (id) DO UPDATE SET name = ?2, kind = ?3, rxcui = ?4, archived = ?5, edited_at = ?6`,
    [id, name, kind, rxcui, archived, editedAt],
  );
}

export async function dropRemindersOfFormerInsulins(sql: Sql): Promise<void> {
  await sql.run(
    "DELETE FROM reminders WHERE medication_id IN (SELECT id FROM medications WHERE archived OR kind <> 'basal')",
  );
}

/** For a temporary diary that is only read day by day. Each index makes it slower to fill. */
export async function dropScreenIndexes(sql: Sql): Promise<void> {
  const indexes = await sql.all<{ name: string; type: string }>(
    `SELECT name, type FROM sqlite_schema WHERE tbl_name = 'entries' AND type IN ('index', 'trigger')
       AND sql IS NOT NULL AND name NOT IN ('entries_by_day', 'doses_by_medication')`,
  );
  await sql.exec(indexes.map(({ name, type }) => `DROP ${type} ${name};`).join(''));
}
