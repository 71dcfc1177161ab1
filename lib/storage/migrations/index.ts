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

/** The script at index N takes a file from version N to N + 1. A released script never changes: add one. */
export const MIGRATIONS: string[] = [
  [PROFILE_TABLES, ENTRY_TABLES, EARLIER_VALUES, REMINDER_TABLES, HEALTH_TABLES, SEARCH_INDEXES].join('\n'),
  [DIARY_NOTES, IMPORTS, READINGS, REPORT, BACKUP].join('\n'),
];
