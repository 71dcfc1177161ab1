import type { Context } from '../domain/entry';
import type { Target, Targets } from '../domain/targets';
import type { Sql } from './database';

export async function readCustomTargets(sql: Sql): Promise<Targets> {
  const rows = await sql.all<Target & { context: Context }>(
    'SELECT context, low_mgdl AS lowMgdl, high_mgdl AS highMgdl FROM target_ranges',
  );
  return Object.fromEntries(rows.map(({ context, ...target }) => [context, target]));
}
