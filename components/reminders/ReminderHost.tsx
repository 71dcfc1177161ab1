export function ReminderHost(): null {
  return null;
}
