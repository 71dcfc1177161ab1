import type { UsageCounter, UsageEvent } from '../domain/usage';
import type { Sql } from './database';

/** Counts nothing while the analytics switch is off. */
export async function incrementCounter(sql: Sql, event: UsageEvent): Promise<void> {
  await sql.run(
    `INSERT INTO usage_counters (name, count) SELECT ?, 1 FROM settings WHERE analytics_on = 1
     ON CONFLICT (name) DO UPDATE SET count = count + 1`,
    [event],
  );
}

export function readCounters(sql: Sql): Promise<UsageCounter[]> {
  return sql.all('SELECT name, count FROM usage_counters ORDER BY count DESC, name');
}
