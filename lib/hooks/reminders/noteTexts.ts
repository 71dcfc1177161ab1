import { useMemo } from 'react';
import { lineKey } from '../../domain/note';
import { useReminderSetup } from './setup';

/** The texts of the note reminders that are on, each once, in order of time of day. */
export function useNoteReminderTexts(): string[] {
  const reminders = useReminderSetup()?.reminders;
  return useMemo(
    () =>
      (reminders ?? [])
        .flatMap((reminder) => (reminder.type === 'note' && reminder.enabled ? reminder.text : []))
        .filter((text, index, all) => all.findIndex((other) => lineKey(other) === lineKey(text)) === index),
    [reminders],
  );
}
