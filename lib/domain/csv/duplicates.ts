import type { EntryValues } from '../entry';

export type HeldValues = [
  second: number,
  glucoseMgdl: number | null,
  carbsGrams: number | null,
  insulinUnits: number | null,
  medicationId: string | null,
];

export function secondOf({ atMs }: EntryValues): number {
  return Math.floor(atMs / 1000);
}

/** To the second and to six places, because spreadsheets drop what is finer. */
function keyOf(second: number, glucose: number | null, carbs: number | null, units: number | null): string {
  return `${second} ${glucose} ${carbs?.toFixed(6)} ${units?.toFixed(6)}`;
}

/** Leaves out the entries whose time and values are held already. Notes and contexts do not count. */
export function withoutHeld(
  entries: EntryValues[],
  held: HeldValues[],
  mayBeSameInsulin: (fileId: string, heldId: string) => boolean,
): EntryValues[] {
  if (held.length === 0) return entries;
  const medicationsByKey = new Map<string, (string | null)[]>();
  for (const row of held) {
    const key = keyOf(row[0], row[1], row[2], row[3]);
    const medications = medicationsByKey.get(key) ?? [];
    if (!medications.includes(row[4])) medications.push(row[4]);
    medicationsByKey.set(key, medications);
  }
  return entries.filter((entry) => {
    const { glucoseMgdl, carbsGrams, insulinUnits, medicationId } = entry;
    const medications = medicationsByKey.get(keyOf(secondOf(entry), glucoseMgdl, carbsGrams, insulinUnits));
    return !medications?.some((heldId) => !medicationId || !heldId || mayBeSameInsulin(medicationId, heldId));
  });
}
