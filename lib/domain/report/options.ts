import { characterCount } from '../note';

export interface ReportOptions {
  /** Printed on every page. Without one, each page has a line to write it on. */
  name: string;
  /** For the doctor, one to a line. */
  questions: string;
  /** Leaves out the daily totals and the logbook. */
  isSummaryOnly: boolean;
}

export const MAX_CHARACTERS = { name: 80, questions: 500 } as const;
export type TextOption = keyof typeof MAX_CHARACTERS;

export function isTooLong(options: ReportOptions, field: TextOption): boolean {
  return characterCount(options[field].trim()) > MAX_CHARACTERS[field];
}

/** In points. */
export const PAPERS = { A4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } } as const;
export type Paper = keyof typeof PAPERS;

export function paperIn(regionCode: string | null): Paper {
  return regionCode === 'US' || regionCode === 'CA' ? 'letter' : 'A4';
}
