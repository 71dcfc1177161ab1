import type { DiaryNoteValues } from '../diaryNote';
import { isolate, type Wording } from '../format';
import { dayOf } from '../time';

/** A note with this tag holds a laboratory A1c. The app shows it as written, and reads no number from it. */
export const LAB_RESULT_TAG = '#a1c';

/** "Lab result, 5 Jan 2027: #a1c 7.2%". */
export function labResultText({ t, format }: Wording, result: DiaryNoteValues): string {
  return t('charts.lab.result', {
    date: format.date(dayOf(result), 'dayMonthYear'),
    note: isolate(result.note),
  });
}
