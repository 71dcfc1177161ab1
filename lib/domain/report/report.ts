import type { Review } from '../charts/review';
import type { DiaryDay } from '../diary/day';
import type { EntryWording } from '../diary/words';
import type { Settings } from '../settings';
import type { Targets } from '../targets';
import type { Moment } from '../time';

/** Everything that a report is made from. */
export interface Report extends EntryWording {
  review: Review;
  logbook: DiaryDay[];
  settings: Pick<Settings, 'diabetesType' | 'targetSet' | 'individualA1c'>;
  targets: Targets;
  madeAt: Moment;
}
