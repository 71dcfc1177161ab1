import type { EntryValues } from '../domain/entry';
import type { EntryToInsert } from '../storage/entries';

/** An import's id is the last group of a UUID. A whole UUID would take over half of each stored reading. */
const PREFIX_LENGTH = 12;

export const newImportId = (newId: () => string): string => newId().slice(-PREFIX_LENGTH);

/**
 * Gives one import's entries their ids, in place. One random id and a counter cost far less than a random
 * id each, and ids that ascend sit side by side in their index, which keeps a long import linear.
 */
export function idsUnder(importId: string): (entries: EntryValues[]) => EntryToInsert[] {
  let count = 0;
  return (entries) =>
    entries.map((entry) =>
      Object.assign(entry, { id: `${importId}.${(count++).toString(36).padStart(5, '0')}` }),
    );
}
