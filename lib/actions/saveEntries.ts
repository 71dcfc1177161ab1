import type { DiaryNote, DiaryNoteValues } from '../domain/diaryNote';
import type { UnsavedWork } from '../domain/editor/reducer';
import { doseHistorySpan, type Slip, slipsIn } from '../domain/editor/slips';
import type { Entry, EntryValues } from '../domain/entry';
import type { Medication } from '../domain/medication';
import type { Sql } from '../storage/database';
import { putDiaryNote } from '../storage/diaryNotes';
import { dosesOf } from '../storage/doses';
import { writeDraft } from '../storage/draft';
import { insertEntries, setDeletedAt, updateEntry } from '../storage/entries';
import type { Diary } from './diary';
import { countUse } from './sideEffects';

export async function findSlips(
  { db }: Diary,
  entries: EntryValues[],
  originals: Entry[],
  medications: Medication[],
): Promise<Slip[]> {
  const timeOfEach = new Map(
    entries.flatMap(({ medicationId, atMs }) => (medicationId ? [[medicationId, atMs]] : [])),
  );
  if (timeOfEach.size === 0) return slipsIn(entries, originals, [], medications);
  const histories = await db.read((sql) =>
    Promise.all(Array.from(timeOfEach, ([id, atMs]) => dosesOf(sql, id, doseHistorySpan(atMs)))),
  );
  return slipsIn(entries, originals, histories.flat(), medications);
}

/** Stores each entry under the id at its index, or a new one, and deletes the ids left over. Resolves to the ids used. */
async function replaceEntries(
  sql: Sql,
  diary: Diary,
  entries: EntryValues[],
  ids: string[],
): Promise<string[]> {
  const nowMs = diary.clock.nowMs();
  const used: string[] = [];
  for (const [index, values] of entries.entries()) {
    const id = ids[index] ?? diary.newId();
    if (index < ids.length && (await setDeletedAt(sql, id, null))) await updateEntry(sql, id, values, nowMs);
    else await insertEntries(sql, [{ ...values, id }], 'manual', nowMs);
    used.push(id);
  }
  for (const id of ids.slice(entries.length)) await setDeletedAt(sql, id, nowMs);
  return used;
}

/** Stores the entries in place of the originals and clears the draft, all or nothing. Resolves to their ids. */
export async function saveEntries(
  diary: Diary,
  entries: EntryValues[],
  ...originals: (Entry | null)[]
): Promise<string[]> {
  const ids = await diary.db.write(['entries'], async (sql) => {
    await writeDraft(sql, null);
    return replaceEntries(
      sql,
      diary,
      entries,
      originals.flatMap((entry) => entry?.id ?? []),
    );
  });
  countUse(diary, 'entrySaved');
  return ids;
}

/** Puts back what an edit replaced, and takes away a dose that it added. */
export async function undoEdit(diary: Diary, originals: Entry[], savedIds: string[]): Promise<void> {
  const ids = [...originals.map(({ id }) => id), ...savedIds.slice(originals.length)];
  await diary.db.write(['entries'], (sql) => replaceEntries(sql, diary, originals, ids));
}

/** Stores a diary note and clears the draft, all or nothing. */
export async function saveDiaryNote({ db, clock }: Diary, id: string, note: DiaryNoteValues): Promise<void> {
  await db.write(['entries'], async (sql) => {
    await writeDraft(sql, null);
    await putDiaryNote(sql, id, note, clock.nowMs());
  });
}

export function undoNoteEdit({ db, clock }: Diary, original: DiaryNote): Promise<void> {
  return db.write(['entries'], (sql) => putDiaryNote(sql, original.id, original, clock.nowMs()));
}

/** Null removes the stored draft. */
export function keepDraft({ db }: Diary, work: UnsavedWork | null): Promise<void> {
  return db.write([], (sql) => writeDraft(sql, work));
}
