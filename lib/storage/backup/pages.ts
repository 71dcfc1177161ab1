import { BackupRefusal, type Page } from '../../domain/backup/format';
import type { SqlValue } from '../../platform/sqlConnection';
import type { Database, Sql } from '../database';
import { exactJson, ROWS_PER_WRITE, withoutHealthQueue } from '../storedRows';
import { CARRIED_TABLES, type Column, columnsOf } from './tables';

/** A seq means nothing in another diary, so the entry's id travels in its place. */
const valueOf = ({ name }: Column): string =>
  name === 'entry_seq' ? '(SELECT id FROM entries WHERE seq = entry_seq)' : name;

const jsonOf = (column: Column): string =>
  column.type === 'REAL' ? exactJson(column.name) : valueOf(column);

/** `range` has the parameters of `fromWhere`, which picks one page's rows. */
async function readPage(
  sql: Sql,
  columns: Column[],
  fromWhere: string,
  range: SqlValue[],
): Promise<Omit<Page<string>, 'table'>> {
  const firstValues = columns.map((column, index) => `${valueOf(column)} AS cell${index}`);
  const others = columns.map(
    (column, index) => `count(*) FILTER (WHERE ${valueOf(column)} IS NOT (SELECT cell${index} FROM first))`,
  );
  const [survey] = await sql.all<{ count: number; first: string | null; varies: string }>(
    `WITH first AS MATERIALIZED (SELECT json_array(${columns.map(jsonOf)}) AS cells, ${firstValues} ${fromWhere} LIMIT 1)
     SELECT count(*) AS count, (SELECT cells FROM first) AS first, json_array(${others}) AS varies ${fromWhere}`,
    range,
  );
  const [first, varies] = [JSON.parse(survey!.first ?? '[]'), JSON.parse(survey!.varies)];
  const varying = columns.filter((_, index) => varies[index]);
  const same = Object.fromEntries(columns.flatMap(({ name }, at) => (varies[at] ? [] : [[name, first[at]]])));
  const query = `SELECT json_group_array(json_array(${varying.map(jsonOf)})) AS rows ${fromWhere}`;
  const [read] = await sql.all<{ rows: string }>(query, range);
  return { count: survey!.count, same, columns: varying.map(({ name }) => name), rows: read!.rows };
}

/**
 * Passes a table's rows, or those that meet `only`, to `take`, with the progress from 0 to 1. Each page is a read
 * of its own, so that a Save passes between them. A table that the file's format lacks has none.
 */
export async function forEachTablePage(
  db: Database,
  table: string,
  take: (page: Page<string>, progress: number) => Promise<unknown>,
  only = 'true',
): Promise<void> {
  const { omitted = [], where = 'true', key = 'rowid' } = CARRIED_TABLES.find(({ name }) => name === table)!;
  const all = await db.read((sql) => columnsOf(sql, table));
  const columns = all.filter(({ name, isGenerated }) => !isGenerated && !omitted.includes(name));
  // Never through an index, so that a damaged one leaves the rows readable.
  const from = `FROM ${table} NOT INDEXED WHERE ${key} > ?1`;
  const ends = `SELECT (SELECT ${key} ${from} ORDER BY ${key} LIMIT 1 OFFSET ${ROWS_PER_WRITE - 1}) AS last,
    (SELECT max(${key}) FROM ${table}) AS highest`;
  const fromWhere = `${from} AND ${key} <= ?2 AND ${where} AND ${only}`;

  for (let after: SqlValue = key === 'rowid' ? 0 : ''; after !== null && columns.length > 0;) {
    const { last, highest, page } = await db.read(async (sql) => {
      const [end] = await sql.all<Record<'last' | 'highest', SqlValue>>(ends, [after]);
      return { ...end!, page: await readPage(sql, columns, fromWhere, [after, end!.last ?? end!.highest]) };
    });
    if (page.count > 0) await take({ table, ...page }, Number(last ?? highest) / Number(highest));
    after = last;
  }
}

/**
 * Adds a page to a diary of the backup's own format, and resolves to how many rows were valid and new.
 * `insulinIds` has the diary's id for each of the backup's insulins that it knows under another.
 */
export function addPage(
  sql: Sql,
  { table, same, columns, rows }: Page,
  insulinIds: Record<string, string> = {},
): Promise<number> {
  const names = [...columns, ...Object.keys(same)];
  const carried = CARRIED_TABLES.find(({ name }) => name === table);
  // These names go into the query's text.
  if (!carried || names.some((name) => !/^[a-z][a-z\d_]*$/.test(name))) throw new BackupRefusal('altered');

  const cells = names.map((name, index) => {
    const cell = index < columns.length ? `cells ->> ${index}` : `?2 ->> ${index - columns.length}`;
    if (name === 'entry_seq') return `(SELECT seq FROM entries WHERE id = ${cell})`;
    if (name !== 'medication_id') return cell;
    return `coalesce((SELECT value FROM json_each(?3) WHERE key = ${cell}), ${cell})`;
  });
  const incoming = `WITH page (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(CAST(?1 AS TEXT))),
    incoming (${names.join()}) AS (SELECT ${cells.join()} FROM page WHERE ?3 IS NOT NULL)`;
  const params = [rows, JSON.stringify(Object.values(same)), JSON.stringify(insulinIds)];
  const insert = `INSERT OR IGNORE INTO ${table} (${names.join()}) SELECT * FROM incoming`;
  if (!carried.isSingle) return withoutHealthQueue(sql, () => sql.run(`${incoming} ${insert}`, params));

  // What has been accepted and set up on this phone stays so.
  const values = names.map((name) =>
    name === 'disclaimer_accepted' || name === 'onboarded'
      ? `${name} = max(${table}.${name}, incoming.${name})`
      : `${name} = incoming.${name}`,
  );
  return sql.run(`${incoming} UPDATE ${table} SET ${values.join()} FROM incoming`, params);
}
