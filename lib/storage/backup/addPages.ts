import { BackupRefusal, type Page } from '../../domain/backup/format';
import type { Reminder } from '../../domain/reminders/reminder';
import type { SqlParams } from '../../platform/sqlConnection';
import type { Sql } from '../database';
import { allReminders } from '../reminders';
import { CARRIED_TABLES } from './tables';

/** A page with what the diary that takes it has to say about it. */
export interface IncomingPage extends Page {
  /** The diary's id for each of the backup's insulins that it has under another. */
  medicationIds?: Record<string, string>;
  /** The places in the page of rows to leave out. */
  skipped?: number[];
}

interface Incoming {
  names: string[];
  /** A WITH clause that makes the page a table named `incoming`, with each row's `place`. */
  table: string;
  params: SqlParams;
}

export function incoming({
  table,
  same,
  columns,
  rows,
  medicationIds = {},
  skipped = [],
}: IncomingPage): Incoming {
  const names = [...columns, ...Object.keys(same)];
  // These go into the query's text.
  if (
    !CARRIED_TABLES.some(({ name }) => name === table) ||
    names.some((name) => !/^[a-z][a-z\d_]*$/.test(name))
  ) {
    throw new BackupRefusal('altered');
  }
  const cells = names.map((name, index) => {
    const cell = index < columns.length ? `cells ->> ${index}` : `?2 ->> ${index - columns.length}`;
    if (name === 'entry_seq') return `(SELECT seq FROM entries WHERE id = ${cell})`;
    if (name !== 'medication_id') return cell;
    return `coalesce((SELECT value FROM json_each(?3) WHERE key = ${cell}), ${cell})`;
  });
  return {
    names,
    table: `WITH page (place, cells) AS MATERIALIZED (SELECT key, jsonb(value) FROM json_each(CAST(?1 AS TEXT))),
      incoming (place, ${names.join()}) AS (
        SELECT place, ${cells.join()} FROM page WHERE place NOT IN (SELECT value FROM json_each(?4))
      )`,
    params: [rows, ...[Object.values(same), medicationIds, skipped].map((value) => JSON.stringify(value))],
  };
}

/** Adds the rows whose keys are free, and resolves to how many. Works on a file of the backup's own format. */
export function addPage(sql: Sql, page: IncomingPage): Promise<number> {
  const { names, table, params } = incoming(page);
  const { isSingle, isKeyless } = CARRIED_TABLES.find(({ name }) => name === page.table)!;
  if (isSingle) {
    // What has been accepted and set up on this phone stays so.
    const values = names.map((name) =>
      name === 'disclaimer_accepted' || name === 'onboarded'
        ? `${name} = max(held.${name}, incoming.${name})`
        : `${name} = incoming.${name}`,
    );
    return sql.run(`${table} UPDATE ${page.table} AS held SET ${values.join()} FROM incoming`, params);
  }
  return sql.run(
    `${table} INSERT OR IGNORE INTO ${page.table} (${names.join()}) SELECT ${names.join()} FROM incoming
     ${isKeyless ? `EXCEPT SELECT ${names.join()} FROM ${page.table}` : ''}`,
    params,
  );
}

/** The restored entries were sent to the health store when they were logged, so they must not queue for it. */
export async function withoutHealthQueue(sql: Sql, work: () => Promise<void>): Promise<void> {
  const wasOn = await sql.run('UPDATE settings SET health_write = 0 WHERE health_write = 1');
  await work();
  if (wasOn) await sql.run('UPDATE settings SET health_write = 1');
}

/** For entries and diary notes. Resolves to how many the backup had in a later version. */
export function takeLaterEdits(sql: Sql, page: IncomingPage): Promise<number> {
  const { names, table, params } = incoming(page);
  const values = names
    .filter((name) => name !== 'id' && name !== 'external_id')
    .map((name) => `${name} = incoming.${name}`);
  return sql.run(
    `${table} UPDATE ${page.table} AS held SET ${values.join()} FROM incoming
     WHERE held.id = incoming.id AND incoming.updated_at > held.updated_at`,
    params,
  );
}

/** The page's rows as objects, for the small tables. */
export function rowsOf<Row>(sql: Sql, page: IncomingPage): Promise<(Row & { place: number })[]> {
  const { table, params } = incoming(page);
  return sql.all(`${table} SELECT * FROM incoming`, params);
}

/** Inside a write, which it leaves as it was: the page stands in for the table while it is read. */
export async function remindersIn(sql: Sql, page: IncomingPage): Promise<Reminder[]> {
  await sql.exec('SAVEPOINT reading; DELETE FROM reminders');
  await addPage(sql, page);
  const reminders = await allReminders(sql);
  await sql.exec('ROLLBACK TO reading; RELEASE reading');
  return reminders;
}
