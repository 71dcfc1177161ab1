import type { RawRow } from '../../domain/backup/sqliteFile';
import { failureCause } from '../../domain/failure';
import type { Sql } from '../database';
import { type Column, columnsOf } from './tables';

/** The same connection, but it reports each statement that meets damage, whoever catches the error. */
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

/**
 * Queries that between them visit every page of every table and index, and reject where one is damaged.
 * SQLite's own check is one statement, which would keep a Save waiting for seconds in a long diary.
 */
export async function soundnessQueries(sql: Sql): Promise<string[]> {
  const trees = await sql.all<{ name: string; owner: string; definition: string | null }>(
    'SELECT name, tbl_name AS owner, sql AS definition FROM sqlite_schema WHERE rootpage > 0',
  );
  return trees.map(({ name, owner, definition }) => {
    if (name === owner) return `SELECT count(*) FROM "${name}" NOT INDEXED`;
    const condition = /\sWHERE\s[^]*/.exec(definition ?? '')?.[0] ?? '';
    return `SELECT count(1) FROM "${owner}" INDEXED BY "${name}" ${condition}`;
  });
}

/** All of `soundnessQueries` in one statement, for a diary so small that no Save would wait long behind it. */
export async function checkAtOnce(sql: Sql): Promise<void> {
  const counts = (await soundnessQueries(sql)).map((query) => `(${query})`);
  await sql.all(`SELECT ${counts.join(' + ')}`);
}

export async function diaryBytes(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return row!.bytes;
}

/** Every Save clears the draft, so its table must work. A damaged table cannot be dropped, only forgotten. */
export async function renewDraftTable(sql: Sql): Promise<void> {
  const [table] = await sql.all<{ definition: string }>(
    "SELECT sql AS definition FROM sqlite_schema WHERE name = 'editor_draft'",
  );
  await sql.exec(
    `PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE tbl_name = 'editor_draft';
     PRAGMA writable_schema = RESET; ${table!.definition}`,
  );
}

/** How many entries a damaged diary had, by its index. Null if that cannot be read either. */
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

interface Table {
  name: string;
  columns: Column[];
}

/** Such a column is stored as null, beside the row's rowid. */
const isRowid = ({ isKey, type }: Column): boolean => isKey === 1 && type === 'INTEGER';

function fits({ cells }: RawRow, { columns }: Table): boolean {
  if (cells.length > columns.length) return false;
  return columns.every((column, index) => {
    const cell = cells[index];
    // A row that is older than a column ends before it.
    if (cell === undefined) return column.hasDefault || !column.isRequired;
    if (cell === null || isRowid(column)) return cell === null && (isRowid(column) || !column.isRequired);
    if (column.type === 'TEXT') return typeof cell === 'string';
    return column.type === 'REAL' ? typeof cell === 'number' : Number.isSafeInteger(cell);
  });
}

export interface RawRowSink {
  add(rows: RawRow[]): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Fills a new diary with a damaged file's rows. Each goes to the table whose columns it fits, where the
 * table's own checks have the last word. Doses may be left naming an insulin that was lost.
 */
export async function rawRowSink(sql: Sql): Promise<RawRowSink> {
  await sql.exec('PRAGMA foreign_keys = OFF');
  const tables: Table[] = [];
  const singles: string[] = [];
  const names = await sql.all<{ name: string }>(
    "SELECT name FROM pragma_table_list WHERE schema = 'main' AND strict AND NOT wr",
  );
  for (const { name } of names) {
    tables.push({ name, columns: await columnsOf(sql, name) });
    if (await sql.run(`DELETE FROM ${name}`)) singles.push(name);
  }
  // Shortest first, so that a row goes to a table that it fills before one that it would only start.
  tables.sort((one, other) => one.columns.length - other.columns.length);

  return {
    async add(rows) {
      const groups = new Map<string, { table: Table; rows: RawRow[] }>();
      for (const row of rows) {
        const table = tables.find((candidate) => fits(row, candidate));
        if (!table) continue;
        const key = `${table.name} ${row.cells.length}`;
        if (!groups.has(key)) groups.set(key, { table, rows: [] });
        groups.get(key)!.rows.push(row);
      }
      for (const { table, rows } of groups.values()) {
        const stored = table.columns
          .slice(0, rows[0]!.cells.length)
          .flatMap((column, index) => (column.isGenerated ? [] : [{ column, index }]));
        const cells = rows.map((row) =>
          stored.map(({ column, index }) => (isRowid(column) ? row.rowid : row.cells[index])),
        );
        await sql.run(
          `WITH page (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
           INSERT OR IGNORE INTO ${table.name} (${stored.map(({ column }) => column.name).join()})
           SELECT ${stored.map((_, index) => `cells ->> ${index}`).join()} FROM page`,
          [JSON.stringify(cells)],
        );
      }
    },
    async finish() {
      for (const name of singles) await sql.run(`INSERT OR IGNORE INTO ${name} (id) VALUES (1)`);
    },
  };
}

/** Keeps the doses of insulins that were lost, under this name and a number. Resolves to how many insulins. */
export async function nameLostInsulins(sql: Sql, name: string): Promise<number> {
  await sql.run(
    'UPDATE reminders SET medication_id = NULL WHERE medication_id NOT IN (SELECT id FROM medications)',
  );
  return sql.run(
    `INSERT INTO medications (id, name, kind)
     SELECT medication_id, ? || ' ' || row_number() OVER (), 'rapid' FROM entries
     WHERE medication_id IS NOT NULL AND medication_id NOT IN (SELECT id FROM medications) GROUP BY medication_id`,
    [name],
  );
}
