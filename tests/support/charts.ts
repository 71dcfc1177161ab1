import { spanOf } from '@/lib/domain/charts/period';
import { momentNow } from '@/lib/domain/zone';
import { readReview } from '@/lib/storage/review';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from './diary';
import { testFormat } from './format';

export const MEDICATIONS = [RAPID, BASAL];

export const dayNumber = (date) => Date.parse(date) / 86_400_000;
export const reading = (time, glucoseMgdl, values) => valuesAt(time, { glucoseMgdl, ...values });
export const hoursAgo = (hours) => Date.parse(NOW) - hours * 3_600_000;

/** What Charts would show of these entries: the last `length` days, or those up to the date `last`. */
export async function reviewOf(entries, { length = 7, last, unit = 'mgdl' } = {}) {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  await addEntries(diary, entries);
  const span = spanOf({ length, lastDay: last ? dayNumber(last) : null }, momentNow(diary.clock));
  return readReview(diary.sql, span, unit);
}

export function testCanvas({ width = 330, fontSize = 14, ...conventions } = {}) {
  return { ...testFormat(conventions), width, fontSize, plotHeight: 180 };
}
