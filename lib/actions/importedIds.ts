import type { EntryValues } from '../domain/entry';
import type { EntryToInsert } from '../storage/entries';

/**
 * Gives one import's entries their ids, in place. One random id and a counter cost far less than a random
 * id each, and ids that ascend sit side by side in their index, which keeps a long import linear.
 */
export function importedIds(newId: () => string): (entries: EntryValues[]) => EntryToInsert[] {
  const prefix = newId();
  let count = 0;
  return (entries) =>
    entries.map((entry) =>
      Object.assign(entry, { id: `${prefix}.${(count++).toString(36).padStart(5, '0')}` }),
    );
}
