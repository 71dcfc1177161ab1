import { spanOf } from '@/lib/domain/charts/period';
import { countByTarget } from '@/lib/domain/charts/targetFigures';
import { targetsFor } from '@/lib/domain/targets';
import { momentNow } from '@/lib/domain/zone';
import { readReview } from '@/lib/storage/review';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from './diary';
import { testFormat } from './format';

export const MEDICATIONS = [RAPID, BASAL];

export const dayNumber = (date) => Date.parse(date) / 86_400_000;
export const reading = (time, glucoseMgdl, values) => valuesAt(time, { glucoseMgdl, ...values });
export const hoursAgo = (hours) => Date.parse(NOW) - hours * 3_600_000;

/** Readings at even steps from an ISO time, all at its offset. */
export function everyMinutes(minutes, start, values) {
  const first = valuesAt(start);
  return values.map((glucoseMgdl, index) => ({
    ...first,
    glucoseMgdl,
    atMs: first.atMs + Math.round(index * minutes * 60_000),
  }));
}

/** What Charts would show of these entries and `imported` ones: the last `length` days, or those up to `last`. */
export async function reviewOf(
  entries,
  { length = 7, last, days, unit = 'mgdl', imported = [], fill, now, zone } = {},
) {
  const diary = await openTestDiary({ medications: MEDICATIONS, now, zone });
  await addEntries(diary, entries);
  await addEntries(diary, imported, 'csv');
  await fill?.(diary);
  const span = spanOf({ length, lastDay: last ? dayNumber(last) : null, days }, momentNow(diary.clock));
  return readReview(diary.sql, span, unit, diary.clock.nowMs());
}

/**
 * The same checks on each of the last `days` days. Each check is [time of day, context, glucose], where
 * glucose is a function of how many days ago it is.
 */
export function meterDays(days, checks) {
  return Array.from({ length: days }, (_, index) => days - 1 - index).flatMap((daysAgo) => {
    const date = new Date(hoursAgo(daysAgo * 24)).toISOString().slice(0, 10);
    return checks.map(([time, context, mgdl]) =>
      reading(`${date}T${time}:00+01:00`, mgdl(daysAgo), { context }),
    );
  });
}

export function testCanvas({ width = 330, fontSize = 14, ...conventions } = {}) {
  return { ...testFormat(conventions), width, fontSize, plotHeight: 180 };
}

export const ADA = targetsFor({ targetSet: 'ada', individualA1c: null }, {});

/** Adds each source's counts against the ADA's targets, as the plain reference gives them. */
export function withTargetCounts(review) {
  const counted = (own) => ({
    ...own,
    targets: countByTarget(own.byContext, ADA, 'mgdl'),
    previousTargets: countByTarget(own.previousByContext, ADA, 'mgdl'),
  });
  return { ...counted(review), other: review.other && counted(review.other) };
}

/** A matcher for the same figures that allows for rounding in sums. It takes the test runner's `expect`. */
export function nearly(expect, value) {
  if (typeof value === 'number') return expect.closeTo(value, 7);
  if (Array.isArray(value)) return value.map((part) => nearly(expect, part));
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, nearly(expect, part)]));
}
