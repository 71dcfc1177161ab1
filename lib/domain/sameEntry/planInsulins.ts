import { insulinKey } from '../csv/insulins';
import type { Medication } from '../medication';

export interface StoredInsulin extends Omit<Medication, 'archived'> {
  archived: 0 | 1;
  editedAt: number;
  hasReminder: 0 | 1;
  /** An import made it, and no hand-logged dose names it. */
  isImported: 0 | 1;
}

/** Returns the backup's insulins to save, and the diary's id for each that it has under another. */
export function planInsulins(
  backup: StoredInsulin[],
  existing: StoredInsulin[],
): { saved: StoredInsulin[]; ids: Record<string, string> } {
  const others = existing.filter(({ id }) => !backup.some((one) => one.id === id));
  const ids: Record<string, string> = {};
  const saved = backup.flatMap((theirs) => {
    const ours =
      existing.find(({ id }) => id === theirs.id) ??
      others.find((one) => insulinKey(one) === insulinKey(theirs));
    if (!ours) return [theirs];
    if (ours.id !== theirs.id) {
      ids[theirs.id] = ours.id;
      // A CSV file does not say that an insulin was archived.
      if (!ours.isImported || backup.some((one) => insulinKey(one) === insulinKey(ours) && !one.archived))
        return [];
    }
    const breaksReminder = ours.hasReminder && (theirs.archived || theirs.kind !== ours.kind);
    const isLater = theirs.editedAt > ours.editedAt || (ours.id !== theirs.id && ours.editedAt === 0);
    return isLater && !breaksReminder ? [{ ...theirs, id: ours.id }] : [];
  });
  return { saved, ids };
}
