import type { Sql } from '../database';
import { EARLIER_VALUES } from './v1/earlierValues';
import { ENTRY_TABLES } from './v1/entries';
import { HEALTH_TABLES } from './v1/health';
import { PROFILE_TABLES } from './v1/profile';
import { REMINDER_TABLES } from './v1/reminders';
import { SEARCH_INDEXES } from './v1/search';
import { BACKUP } from './v2/backup';
import { DIARY_NOTES } from './v2/diaryNotes';
import { IMPORTS } from './v2/imports';
import { READINGS } from './v2/readings';
import { REPORT } from './v2/report';
import { REMINDERS } from './v3/reminders';
import { SAME_ENTRY } from './v3/sameEntry';
import { readTagsAgain } from './v3/tags';
import { TARGETS } from './v3/targets';

/** An SQL script, or a function where a step needs the app's own rules. */
export type Migration = string | ((sql: Sql) => Promise<void>);

/** The migration at index N takes a file from format N to N + 1. A released one never changes: add one. */
export const MIGRATIONS: Migration[] = [
  [PROFILE_TABLES, ENTRY_TABLES, EARLIER_VALUES, REMINDER_TABLES, HEALTH_TABLES, SEARCH_INDEXES].join('\n'),
  [DIARY_NOTES, IMPORTS, READINGS, REPORT, BACKUP].join('\n'),
  async (sql: Sql): Promise<void> => {
    await sql.exec([SAME_ENTRY, TARGETS, REMINDERS].join('\n'));
    await readTagsAgain(sql);
  },
];
