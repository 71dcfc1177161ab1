import type { Entry } from './entry';
import type { Moment } from './time';

/** A time and a text, with no glucose, carbs or insulin. It is in no figure and no count of entries. */
export interface DiaryNoteValues extends Moment {
  note: string;
}

export interface DiaryNote extends DiaryNoteValues {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** Only an entry has a source, which is how `isDiaryNote` tells them apart. */
  source?: never;
}

/** What a row of the Diary or of Search shows. */
export type EntryOrNote = Entry | DiaryNote;

export function isDiaryNote(row: EntryOrNote): row is DiaryNote {
  return row.source === undefined;
}
