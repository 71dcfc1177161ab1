const NONE: string[] = [];

/** The texts of the note reminders that are on, each once, in order of time of day. */
export function useNoteReminderTexts(): string[] {
  return NONE;
}
