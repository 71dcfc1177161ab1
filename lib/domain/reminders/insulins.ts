import type { Medication } from '../medication';
import type { Reminder, TimedReminder } from './reminder';

export function basalInsulins(medications: Medication[]): Medication[] {
  return medications.filter(({ kind, archived }) => kind === 'basal' && !archived);
}

/** A basal reminder's insulin: the only one, or the chosen one among several. With neither, it always rings. */
export function insulinOf(reminder: Reminder | undefined, medications: Medication[]): Medication | undefined {
  if (reminder?.type !== 'basal') return undefined;
  const insulins = basalInsulins(medications);
  return insulins.length === 1 ? insulins[0] : insulins.find(({ id }) => id === reminder.medicationId);
}

/** What becomes of an insulin's reminders when it is deleted, or is no longer basal. */
export interface Handover {
  /** As they will be stored. */
  reminders: TimedReminder[];
  /** Those that were on. */
  ringing: TimedReminder[];
  outcome: 'switchedOff' | 'movedToOther' | 'alwaysRings';
  /** The insulin that takes them over. */
  other?: Medication;
}

/** They go off only if every other basal insulin has a reminder already, so none is left without one. */
export function handoverOf(insulinId: string, all: Reminder[], medications: Medication[]): Handover {
  const remindersOf = (id: string): TimedReminder[] =>
    all.filter((reminder): reminder is TimedReminder => insulinOf(reminder, medications)?.id === id);
  const others = basalInsulins(medications).filter(({ id }) => id !== insulinId);
  const areCovered = others.length > 0 && others.every(({ id }) => remindersOf(id).some((r) => r.enabled));
  const other = !areCovered && others.length === 1 ? others[0] : undefined;
  const own = remindersOf(insulinId);
  return {
    reminders: own.map((reminder) => ({
      ...reminder,
      medicationId: other?.id ?? null,
      enabled: reminder.enabled && !areCovered,
    })),
    ringing: own.filter(({ enabled }) => enabled),
    outcome: areCovered ? 'switchedOff' : other ? 'movedToOther' : 'alwaysRings',
    other,
  };
}
