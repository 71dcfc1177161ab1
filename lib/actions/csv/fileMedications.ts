import type { EntryValues } from '../../domain/entry';
import type { InsulinKind, Medication } from '../../domain/medication';
import { nameKey } from '../../domain/profile/medicationForm';
import type { Sql } from '../../storage/database';
import { allMedications, putMedication } from '../../storage/medications';

export interface FileMedications {
  idOf(name: string, kind: InsulinKind | null): string | null;
  /** An insulin that the diary lacks may be one whose name or kind has changed, and its doses must not double. */
  mayBeSame(fileId: string, heldId: string): boolean;
  /** Adds to the diary the new medications that these entries use. */
  saveUsedBy(entries: EntryValues[]): Promise<void>;
}

/** Matches a file's medication names, ignoring case and accents, with the diary's, and makes up the rest. */
export async function fileMedications(sql: Sql, newId: () => string): Promise<FileMedications> {
  const byName = new Map<string, Medication[]>();
  const added = new Map<string, Medication>();
  const saved = new Set<string>();

  function namesakes(name: string): Medication[] {
    const key = nameKey(name);
    if (!byName.has(key)) byName.set(key, []);
    return byName.get(key)!;
  }
  const held = await allMedications(sql);
  for (const medication of held) {
    namesakes(medication.name)[medication.archived ? 'push' : 'unshift'](medication);
  }

  return {
    idOf(name, kind) {
      const known = namesakes(name);
      if (kind === null) return new Set(known.map((other) => other.kind)).size === 1 ? known[0]!.id : null;
      const match = known.find((other) => other.kind === kind);
      if (match) return match.id;
      const medication = { id: newId(), name, kind, rxcui: null, archived: false };
      known.push(medication);
      added.set(medication.id, medication);
      return medication.id;
    },
    mayBeSame(fileId, heldId) {
      const unknown = added.get(fileId);
      if (!unknown) return fileId === heldId;
      const { name, kind } = held.find(({ id }) => id === heldId)!;
      return kind === unknown.kind || nameKey(name) === nameKey(unknown.name);
    },
    async saveUsedBy(entries) {
      for (const { medicationId } of entries) {
        const medication = medicationId !== null && added.get(medicationId);
        if (!medication || saved.has(medication.id)) continue;
        saved.add(medication.id);
        await putMedication(sql, medication);
      }
    },
  };
}
