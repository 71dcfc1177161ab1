import type { Context } from '../../domain/entry';
import type { Target } from '../../domain/targets';
import { writeCustomTarget } from '../../storage/targets';
import type { Diary } from '../diary';

export function setCustomTarget({ db }: Diary, context: Context, target: Target | null): Promise<void> {
  return db.write(['settings'], (sql) => writeCustomTarget(sql, context, target));
}
