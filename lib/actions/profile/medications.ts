import type { InsulinKind, Medication } from '../../domain/medication';
import { duplicatesOf, type MedicationForm, tidyName } from '../../domain/profile/medicationForm';
import type { ReminderChoice } from '../../domain/reminders/insulins';
import { allMedications, dropOrArchiveMedication, moveDoses, putMedication } from '../../storage/medications';
import type { Diary } from '../diary';
import { releaseReminders } from '../reminders/edit';

/** When in doubt, a reminder goes on ringing. */
const KEEP: ReminderChoice = { moveTo: null };

/**
 * One name and kind is one insulin: adding an archived one brings it back, and renaming another to it merges the two.
 * `choice` is for the reminders of an insulin that stops being basal.
 */
export function saveMedication(
  { db, clock, newId }: Diary,
  form: MedicationForm & { kind: InsulinKind },
  choice = KEEP,
): Promise<Medication> {
  return db.write(['medications', 'reminders', 'entries'], async (sql) => {
    const [duplicate] = duplicatesOf(form, await allMedications(sql));
    const id = duplicate?.id ?? form.id ?? newId();
    const medication = { id, name: tidyName(form.name), kind: form.kind, rxcui: form.rxcui, archived: false };
    if (form.id && form.kind !== 'basal') await releaseReminders(sql, form.id, choice);
    await putMedication(sql, medication);
    if (form.id && duplicate) {
      await moveDoses(sql, form.id, id, clock.nowMs());
      await releaseReminders(sql, form.id, { moveTo: id });
      await dropOrArchiveMedication(sql, form.id);
    }
    return medication;
  });
}

export function removeMedication({ db }: Diary, id: string, choice = KEEP): Promise<void> {
  return db.write(['medications', 'reminders'], async (sql) => {
    await releaseReminders(sql, id, choice);
    await dropOrArchiveMedication(sql, id);
  });
}
