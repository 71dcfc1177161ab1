import { spanOf } from '@/lib/domain/charts/period';
import { momentNow } from '@/lib/domain/zone';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { readDayRecords, readLowRecords, readMealRecords } from '@/lib/storage/periodRecords';
import { readReview } from '@/lib/storage/review';
import { dayNumber, MEDICATIONS } from '@/tests/support/charts';
import { addEntries, openTestDiary, valuesAt } from '@/tests/support/diary';

/** A time in the first days of January 2027, in Berlin. The 2nd is a Saturday. */
export const at = (date, time) => `2027-01-0${date}T${time}:00+01:00`;
export const dose = (time, medicationId, insulinUnits) => valuesAt(time, { medicationId, insulinUnits });
export const meal = (time, carbsGrams, note = '', values) => valuesAt(time, { carbsGrams, note, ...values });
export const plain = (text) => text.replaceAll('\u00a0', ' ');

export async function addAll(diary, { entries = [], imported = [], notes = [] }) {
  await addEntries(diary, entries);
  await addEntries(diary, imported, 'csv');
  for (const [time, note] of notes)
    await putDiaryNote(diary.sql, `${time} ${note}`, { ...valuesAt(time), note }, 1);
}

export async function readRecords({ sql, clock }, { length = 7, last, days } = {}) {
  const span = spanOf({ length, lastDay: last ? dayNumber(last) : null, days }, momentNow(clock));
  const review = await readReview(sql, span, 'mgdl', clock.nowMs());
  return { ...(await readLowRecords(sql, review)), ...(await readMealRecords(sql, review)) };
}

/** What the screens under Charts are given for these rows: the last `length` days, or those up to `last`. */
export async function recordsOf({ medications = MEDICATIONS, ...rows }, period) {
  const diary = await openTestDiary({ medications });
  await addAll(diary, rows);
  return readRecords(diary, period);
}

export async function dayRecordsOf(rows, date) {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  await addAll(diary, rows);
  return readDayRecords(diary.sql, { firstDay: dayNumber(date), lastDay: dayNumber(date) });
}
