export const REMINDERS = '';
