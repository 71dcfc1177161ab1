import type { Context } from '../domain/entry';
import { type Target, type Targets, under } from '../domain/targets';
import type { Sql } from './database';

/** A subquery, so that the settings bring the custom targets along in their one row. */
export const CUSTOM_TARGETS_JSON =
  '(SELECT json_group_array(json_array(context, low_mgdl, high_mgdl, is_under)) FROM target_ranges)';

export function parseCustomTargets(json: string): Targets {
  const rows: [Context, number, number, 0 | 1][] = JSON.parse(json);
  return Object.fromEntries(
    rows.map(([context, lowMgdl, highMgdl, isUnder]) => [
      context,
      isUnder ? under(highMgdl) : { lowMgdl, highMgdl },
    ]),
  );
}

/** Null leaves the context without a target. */
export async function writeCustomTarget(sql: Sql, context: Context, target: Target | null): Promise<void> {
  await sql.run('DELETE FROM target_ranges WHERE context = ?', [context]);
  if (!target) return;
  await sql.run('INSERT INTO target_ranges (context, low_mgdl, high_mgdl, is_under) VALUES (?, ?, ?, ?)', [
    context,
    target.lowMgdl,
    target.highMgdl,
    target.isUnder ? 1 : 0,
  ]);
}
