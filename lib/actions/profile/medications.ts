import type { InsulinKind, Medication } from '../../domain/medication';
import { type MedicationForm, tidyName, twinsOf } from '../../domain/profile/medicationForm';
import { allMedications, dropOrArchiveMedication, putMedication } from '../../storage/medications';
import type { Diary } from '../diary';

/** Adding one that is there already reuses it, so an archived insulin comes back with its history. */
export function saveMedication(
  { db, newId }: Diary,
  form: MedicationForm & { kind: InsulinKind },
): Promise<Medication> {
  return db.write(['medications'], async (sql) => {
    const id = form.id ?? twinsOf(form, await allMedications(sql))[0]?.id ?? newId();
    const medication = { id, name: tidyName(form.name), kind: form.kind, rxcui: form.rxcui, archived: false };
    await putMedication(sql, medication);
    return medication;
  });
}

export function removeMedication({ db }: Diary, id: string): Promise<void> {
  return db.write(['medications', 'reminders'], (sql) => dropOrArchiveMedication(sql, id));
}
