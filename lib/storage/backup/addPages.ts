import { BackupRefusal, type PageHeading } from '../../domain/backup/format';
import type { Sql } from '../database';
import { CARRIED_TABLES } from './tables';

/** From a backup's file, or from a temporary diary. */
export type AnyPage = PageHeading & { rows: Uint8Array | string };

/**
 * Adds a page to a diary of the backup's own format, and resolves to how many rows were valid and new.
 * `insulinIds` has the diary's id for each of the backup's insulins that it knows under another.
 */
export function addPage(
  sql: Sql,
  { table, same, columns, rows }: AnyPage,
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
  if (!carried.isSingle)
    return sql.run(
      `${incoming} INSERT OR IGNORE INTO ${table} (${names.join()}) SELECT * FROM incoming`,
      params,
    );

  // What has been accepted and set up on this phone stays so.
  const values = names.map((name) =>
    name === 'disclaimer_accepted' || name === 'onboarded'
      ? `${name} = max(${table}.${name}, incoming.${name})`
      : `${name} = incoming.${name}`,
  );
  return sql.run(`${incoming} UPDATE ${table} SET ${values.join()} FROM incoming`, params);
}
