import type { Entry } from './entry';
import type { Moment } from './time';

/** A time and a text with no number to it. It is in no figure and no count of entries. */
export interface DiaryNoteValues extends Moment {
  note: string;
}

export interface DiaryNote extends DiaryNoteValues {
  id: string;
  createdAt: number;
  updatedAt: number;
  /** Tells it from an entry, which has all of the above too. */
  source?: never;
}

/** What a row of the Diary or of Search shows. */
export type EntryOrNote = Entry | DiaryNote;

export function isDiaryNote(row: EntryOrNote): row is DiaryNote {
  return row.source === undefined;
}
