import { doseHistorySpan, type Slip, slipsIn } from '../domain/editor/slips';
import type { Entry, EntryValues } from '../domain/entry';
import type { Medication } from '../domain/medication';
import { dosesOf } from '../storage/doses';
import { type KeptDraft, writeDraft } from '../storage/draft';
import { insertEntries, setDeletedAt, updateEntry } from '../storage/entries';
import type { Diary } from './diary';
import { countUse } from './sideEffects';

export async function findSlips(
  { db }: Diary,
  entries: EntryValues[],
  original: Entry | null,
  medications: Medication[],
): Promise<Slip[]> {
  const timeOfEach = new Map(
    entries.flatMap(({ medicationId, atMs }) => (medicationId ? [[medicationId, atMs]] : [])),
  );
  const histories = await db.read((sql) =>
    Promise.all(Array.from(timeOfEach, ([id, atMs]) => dosesOf(sql, id, doseHistorySpan(atMs)))),
  );
  return slipsIn(entries, original, histories.flat(), medications);
}

/**
 * Stores the entries and clears the draft, all or nothing. The first replaces `original`, and brings it back
 * if it was deleted while the editor was open.
 */
export async function saveEntries(
  diary: Diary,
  entries: EntryValues[],
  original: Entry | null,
): Promise<void> {
  const nowMs = diary.clock.nowMs();
  await diary.db.write(['entries'], async (sql) => {
    const isEdit = original !== null && (await setDeletedAt(sql, original.id, null));
    if (isEdit) await updateEntry(sql, original.id, entries[0]!, nowMs);
    const added = entries.slice(isEdit ? 1 : 0).map((values) => ({ ...values, id: diary.newId() }));
    if (added.length > 0) await insertEntries(sql, added, 'manual', nowMs);
    await writeDraft(sql, null);
  });
  countUse(diary, 'entrySaved');
}

/** Null forgets the draft. */
export function keepDraft({ db }: Diary, kept: KeptDraft | null): Promise<void> {
  return db.write([], (sql) => writeDraft(sql, kept));
}
