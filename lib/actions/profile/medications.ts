import type { InsulinKind, Medication } from '../../domain/medication';
import { type MedicationForm, tidyName, twinsOf } from '../../domain/profile/medicationForm';
import type { Handover } from '../../domain/reminders/insulins';
import { allMedications, dropOrArchiveMedication, putMedication } from '../../storage/medications';
import type { Diary } from '../diary';
import { handOverReminders } from '../reminders/edit';

/**
 * Adding one that is there already reuses it, so an archived insulin comes back with its history.
 * `onHandover` hears what became of the reminders of an insulin that is no longer basal.
 */
export async function saveMedication(
  { db, newId }: Diary,
  form: MedicationForm & { kind: InsulinKind },
  onHandover?: (handover: Handover) => void,
): Promise<Medication> {
  let handover: Handover | undefined;
  const saved = await db.write(['medications', 'reminders'], async (sql) => {
    const id = form.id ?? twinsOf(form, await allMedications(sql))[0]?.id ?? newId();
    const medication = { id, name: tidyName(form.name), kind: form.kind, rxcui: form.rxcui, archived: false };
    if (form.kind !== 'basal') handover = await handOverReminders(sql, id);
    await putMedication(sql, medication);
    return medication;
  });
  if (handover) onHandover?.(handover);
  return saved;
}

export function removeMedication({ db }: Diary, id: string): Promise<void> {
  return db.write(['medications', 'reminders'], async (sql) => {
    await handOverReminders(sql, id);
    await dropOrArchiveMedication(sql, id);
  });
}
