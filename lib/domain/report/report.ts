import type { Review } from '../charts/review';
import type { EntryWording } from '../diary/words';
import type { EntryOrNote } from '../diaryNote';
import type { Entry } from '../entry';
import type { Settings } from '../settings';
import type { Moment } from '../time';
import { type Paper, PAPERS, type ReportOptions } from './options';

/** Everything that a report is made from. */
export interface Report extends EntryWording {
  review: Review;
  /** Every entry except a sensor day's plain readings, oldest first. */
  entries: Entry[];
  /** Entries and diary notes, with a day more on each side, for what came before a low. */
  logged: EntryOrNote[];
  settings: Pick<Settings, 'diabetesType' | 'targetSet' | 'individualA1c'>;
  options: ReportOptions;
  paper: Paper;
  /** Between the margins. */
  width: number;
  madeAt: Moment;
  timeZone: string;
}

/** In CSS pixels. A point is 4/3 of a pixel. */
export const MARGINS = { side: 45, top: 36, bottom: 36 } as const;

export function sheetSize(paper: Paper): { width: number; height: number } {
  const { width, height } = PAPERS[paper];
  return { width: Math.floor((width * 4) / 3), height: Math.floor((height * 4) / 3) };
}
