import type { Settings } from '../domain/settings';
import { writeSettings } from '../storage/settings';
import type { Diary } from './diary';

export function changeSettings({ db }: Diary, changes: Partial<Settings>): Promise<void> {
  return db.write(['settings'], (sql) => writeSettings(sql, changes));
}
