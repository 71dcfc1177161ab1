import type { Context } from '../domain/entry';
import type { Target, Targets } from '../domain/targets';
import type { Sql } from './database';

export async function readCustomTargets(sql: Sql): Promise<Targets> {
  const rows = await sql.all<Target & { context: Context }>(
    'SELECT context, low_mgdl AS lowMgdl, high_mgdl AS highMgdl FROM target_ranges',
  );
  return Object.fromEntries(rows.map(({ context, ...target }) => [context, target]));
}

/** Null leaves the context without a target. */
export async function writeCustomTarget(sql: Sql, context: Context, target: Target | null): Promise<void> {
  await sql.run('DELETE FROM target_ranges WHERE context = ?', [context]);
  if (!target) return;
  await sql.run('INSERT INTO target_ranges (context, low_mgdl, high_mgdl) VALUES (?, ?, ?)', [
    context,
    target.lowMgdl,
    target.highMgdl,
  ]);
}
