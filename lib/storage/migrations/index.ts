import { EARLIER_VALUES } from './v1/earlierValues';
import { ENTRY_TABLES } from './v1/entries';
import { HEALTH_TABLES } from './v1/health';
import { PROFILE_TABLES } from './v1/profile';
import { REMINDER_TABLES } from './v1/reminders';
import { SEARCH_INDEXES } from './v1/search';

/** The script at index N takes a file from version N to N + 1. A released script never changes: add one. */
export const MIGRATIONS: string[] = [
  [PROFILE_TABLES, ENTRY_TABLES, EARLIER_VALUES, REMINDER_TABLES, HEALTH_TABLES, SEARCH_INDEXES].join('\n'),
];
