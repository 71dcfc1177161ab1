export const REMINDER_TABLES = '';
