import { group } from 'd3-array';
import type { RawFile, RawRow } from '../../domain/backup/sqliteFile';
import { failureCause } from '../../domain/failure';
import type { Sql } from '../database';
import { type Column, columnsOf } from './tables';

/** Wraps a connection so that `onDamage` hears of every statement that meets damage, even if its error is caught. */
export function watchForDamage(sql: Sql, onDamage: () => void): Sql {
  function report(error: unknown): never {
    if (failureCause(error) === 'damaged') onDamage();
    throw error;
  }
  return {
    all: <Row>(...query: Parameters<Sql['all']>) => sql.all<Row>(...query).catch(report),
    run: (...query) => sql.run(...query).catch(report),
    exec: (script) => sql.exec(script).catch(report),
  };
}

/** SQLite's own check of every table and index. It is one statement, which takes a second for a million entries. */
export const QUICK_CHECK = `SELECT 1 FROM sqlite_schema AS tree, pragma_quick_check(tree.name)
  WHERE type = 'table' AND quick_check <> 'ok' LIMIT 1`;

/** Shorter statements, which find wiped rows: a table's row with no key, or an index that lacks some of its rows. */
export async function keyChecks(sql: Sql): Promise<string[]> {
  const trees = await sql.all<{ name: string; owner: string; definition: string | null; hasNoRowid: 0 | 1 }>(
    `SELECT tree.name, tbl_name AS owner, sql AS definition, wr AS hasNoRowid
     FROM sqlite_schema AS tree, pragma_table_list(tbl_name) WHERE rootpage > 0`,
  );
  return trees.map(({ name, owner, definition, hasNoRowid }) => {
    if (hasNoRowid) return `SELECT 1 FROM pragma_quick_check('${owner}') WHERE quick_check <> 'ok'`;
    if (name === owner) return `SELECT 1 FROM "${owner}" NOT INDEXED WHERE +rowid < 1 LIMIT 1`;
    const condition = /\sWHERE\s([^]*)/.exec(definition ?? '')?.[1] ?? 'true';
    const count = (index: string): string =>
      `(SELECT count(*) FROM "${owner}" ${index} WHERE (${condition}) AND +rowid > 0)`;
    return `SELECT 1 WHERE ${count(`INDEXED BY "${name}"`)} <> ${count('NOT INDEXED')}`;
  });
}

/** Runs one of the checks above, and rejects as SQLite does if it finds damage. */
export async function runCheck(sql: Sql, check: string): Promise<void> {
  if ((await sql.all(check)).length > 0) throw new Error('database disk image is malformed');
}

export async function diaryBytes(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return row!.bytes;
}

/** Replaces a damaged draft table, which every Save writes to. DROP TABLE would fail, so it is struck from the schema. */
export async function renewDraftTable(sql: Sql): Promise<void> {
  const [table] = await sql.all<{ definition: string }>(
    "SELECT sql AS definition FROM sqlite_schema WHERE name = 'editor_draft'",
  );
  await sql.exec(
    `PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE tbl_name = 'editor_draft';
     PRAGMA writable_schema = RESET; ${table!.definition}`,
  );
}

/** How many entries a damaged diary's index lists. Null if the index cannot be read either. */
export async function entriesListed(sql: Sql): Promise<number | null> {
  try {
    // With this on, SQLite reads a file that is shorter than its header says.
    await sql.exec('PRAGMA writable_schema = ON');
    return await entriesStored(sql);
  } catch {
    return null;
  } finally {
    await sql.exec('PRAGMA writable_schema = OFF').catch(() => {});
  }
}

export async function entriesStored(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    'SELECT count(*) AS count FROM entries INDEXED BY entries_by_day WHERE deleted_at IS NULL',
  );
  return row!.count;
}

/** An INTEGER PRIMARY KEY column is stored as null, because its value is the rowid. */
const isRowid = ({ isKey, type }: Column): boolean => isKey === 1 && type === 'INTEGER';

function fits({ cells }: RawRow, columns: Column[]): boolean {
  if (cells.length > columns.length) return false;
  return columns.every((column, index) => {
    const cell = cells[index];
    // A row written before the column was added has no cell for it.
    if (cell === undefined) return column.hasDefault || !column.isRequired;
    if (cell === null || isRowid(column)) return cell === null && (isRowid(column) || !column.isRequired);
    if (column.type === 'TEXT') return typeof cell === 'string';
    return column.type === 'REAL' ? typeof cell === 'number' : Number.isSafeInteger(cell);
  });
}

/** `rows` all have the same number of cells. */
async function insertRaw(sql: Sql, table: string, columns: Column[], rows: RawRow[]): Promise<void> {
  const stored = columns.filter(({ isGenerated }, index) => !isGenerated && index < rows[0]!.cells.length);
  const places = stored.map((column) => (isRowid(column) ? null : columns.indexOf(column)));
  await sql.run(
    `WITH page (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
     INSERT OR IGNORE INTO ${table} (${stored.map(({ name }) => name)})
     SELECT ${stored.map((_, index) => `cells ->> ${index}`)} FROM page`,
    [
      JSON.stringify(
        rows.map(({ rowid, cells }) => places.map((place) => (place === null ? rowid : cells[place]))),
      ),
    ],
  );
}

/**
 * Fills a new diary with a damaged file's rows. Each is offered to every table whose columns it fits,
 * and the tables' constraints decide. Doses may be left naming an insulin that was lost.
 */
export async function addRawRows(
  sql: Sql,
  file: RawFile,
  onProgress: (progress: number) => void,
): Promise<void> {
  await sql.exec('PRAGMA foreign_keys = OFF');
  const query = `SELECT name FROM sqlite_schema JOIN pragma_table_list USING (name)
    WHERE strict AND NOT wr ORDER BY rootpage`;
  const tables: { name: string; columns: Column[]; hadRow: boolean }[] = [];
  for (const { name } of await sql.all<{ name: string }>(query))
    tables.push({
      name,
      columns: await columnsOf(sql, name),
      hadRow: (await sql.run(`DELETE FROM ${name}`)) > 0,
    });

  await file.forEachRows(async (rows, progress) => {
    for (const { name, columns } of tables) {
      const fitting = rows.filter((row) => fits(row, columns));
      for (const [, alike] of group(fitting, ({ cells }) => cells.length))
        await insertRaw(sql, name, columns, alike);
    }
    onProgress(progress);
  });
  // A table of one row, such as the settings, gets its defaults if that row was lost.
  for (const { name, hadRow } of tables)
    if (hadRow) await sql.run(`INSERT OR IGNORE INTO ${name} (id) VALUES (1)`);
}

/** Adds an insulin, with this name and a number, for each lost one that doses refer to. Resolves to how many. */
export async function nameLostInsulins(sql: Sql, name: string): Promise<number> {
  await sql.run(
    'UPDATE reminders SET medication_id = NULL WHERE medication_id NOT IN (SELECT id FROM medications)',
  );
  // An `edited_at` of -1 lets any backup's name and kind replace these.
  return sql.run(
    `INSERT INTO medications (id, name, kind, edited_at)
     SELECT medication_id, ? || ' ' || row_number() OVER (), 'rapid', -1 FROM entries
     WHERE medication_id IS NOT NULL AND medication_id NOT IN (SELECT id FROM medications) GROUP BY medication_id`,
    [name],
  );
}
