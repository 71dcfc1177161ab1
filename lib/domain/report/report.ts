import type { Review } from '../charts/review';
import type { EntryWording } from '../diary/words';
import type { Entry } from '../entry';
import type { Settings } from '../settings';
import type { Moment } from '../time';
import { type Paper, PAPERS, type ReportOptions } from './options';

/** Everything that a report is made from. */
export interface Report extends EntryWording {
  review: Review;
  /** Every entry but the bare readings of sensor days, oldest first. */
  entries: Entry[];
  settings: Pick<Settings, 'diabetesType' | 'targetSet' | 'individualA1c'>;
  options: ReportOptions;
  paper: Paper;
  madeAt: Moment;
  timeZone: string;
}

/** In CSS pixels, of which a point holds 4/3. */
export const MARGINS = { side: 45, top: 36, bottom: 36 } as const;

export function sheetSize(paper: Paper): { width: number; height: number } {
  const { width, height } = PAPERS[paper];
  return { width: Math.floor((width * 4) / 3), height: Math.floor((height * 4) / 3) };
}

/** What a part of the report has to fill: the page inside its margins and beneath its running head. */
export interface Room {
  width: number;
  height: number;
}
