export function ReminderList(): null {
  return null;
}
