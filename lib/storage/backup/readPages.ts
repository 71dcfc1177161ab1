import type { PageHeading } from '../../domain/backup/format';
import type { SqlValue } from '../../platform/sqlConnection';
import type { Sql } from '../database';
import { type CarriedTable, type Column, columnsOf } from './tables';

/** Few enough that a Save behind one page waits a fraction of a second. */
const PAGE_ROWS = 3000;

export interface PageRead {
  heading: PageHeading;
  /** In JSON, which SQLite writes. */
  rows: string;
  /** What to read the next page after. Null at the table's end. */
  last: SqlValue;
}

function valueOf({ name }: Column): string {
  // A seq means nothing in another diary, so the entry's id travels in its place.
  return name === 'entry_seq' ? '(SELECT id FROM entries WHERE seq = entry_seq)' : name;
}

function jsonOf(column: Column): string {
  // SQLite's JSON keeps 15 digits of a number, and `quote` keeps them all.
  const value = valueOf(column);
  return column.type === 'REAL' ? `iif(${value} IS NULL, NULL, json(quote(${value})))` : value;
}

/** Resolves to a reader of the table's pages, or to null if the file's format has no such table. */
export async function pageReader(
  sql: Sql,
  { name: table, omitted = [], where = 'true', key: [key, lowest] = ['rowid', '0'] }: CarriedTable,
): Promise<((sql: Sql, after: SqlValue) => Promise<PageRead>) | null> {
  const columns = (await columnsOf(sql, table)).filter(
    ({ name, isGenerated }) => !isGenerated && !omitted.includes(name),
  );
  if (columns.length === 0) return null;
  // Never through an index, so that a damaged one leaves the rows readable.
  const from = `${table} NOT INDEXED WHERE ${key} > ?1`;
  const page = `${from} AND ${key} <= ?2 AND ${where}`;

  return async (sql, after) => {
    after ??= lowest;
    const [end] = await sql.all<{ last: SqlValue; highest: SqlValue }>(
      `SELECT (SELECT ${key} FROM ${from} ORDER BY ${key} LIMIT 1 OFFSET ${PAGE_ROWS - 1}) AS last,
         (SELECT max(${key}) FROM ${table}) AS highest`,
      [after],
    );
    const range = [after, end!.last ?? end!.highest];
    const [survey] = await sql.all<{ count: number; first: string | null; varies: string }>(
      `WITH first AS MATERIALIZED (
         SELECT json_array(${columns.map(jsonOf).join()}) AS cells,
           ${columns.map((column, index) => `${valueOf(column)} AS cell${index}`).join()}
         FROM ${page} LIMIT 1
       )
       SELECT count(*) AS count, (SELECT cells FROM first) AS first, json_array(${columns
         .map(
           (column, index) =>
             `count(*) FILTER (WHERE ${valueOf(column)} IS NOT (SELECT cell${index} FROM first))`,
         )
         .join()}) AS varies
       FROM ${page}`,
      range,
    );
    const [first, varies] = [JSON.parse(survey!.first ?? '[]'), JSON.parse(survey!.varies)];
    const varying = columns.filter((_, index) => varies[index]);
    const [read] = await sql.all<{ rows: string }>(
      `SELECT json_group_array(json_array(${varying.map(jsonOf).join()})) AS rows FROM ${page}`,
      range,
    );
    const same = columns.flatMap(({ name }, index) => (varies[index] ? [] : [[name, first[index]]]));
    return {
      heading: {
        table,
        count: survey!.count,
        same: Object.fromEntries(same),
        columns: varying.map(({ name }) => name),
      },
      rows: read!.rows,
      last: end!.last,
    };
  };
}

export async function lastEntrySeq(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM entries');
  return row!.seq ?? 0;
}
