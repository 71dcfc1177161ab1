import { readFileSync } from 'node:fs';
import { findSlips, saveEntries } from '@/lib/actions/saveEntries';
import { spanOf } from '@/lib/domain/charts/period';
import { trendChart } from '@/lib/domain/charts/trend';
import { typicalDayChart } from '@/lib/domain/charts/typicalDay';
import { momentNow } from '@/lib/domain/zone';
import { allMedications } from '@/lib/storage/medications';
import { readReview } from '@/lib/storage/review';
import { diaryFigures } from '@/scripts/diaryFigures';
import { testCanvas } from '@/tests/support/charts';
import { importText } from '@/tests/support/csv';
import { openTestDiary, valuesAt } from '@/tests/support/diary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';

const DIARIES = [
  ['meter-diary.csv', '1990-11-09T08:00:00-06:00', 'America/Chicago'],
  ['meter-diary-dirty.csv', '1991-09-24T08:00:00-05:00', 'America/Chicago'],
  ['meter-diary-meals.csv', '1990-08-13T08:00:00-05:00', 'America/Chicago'],
  ['iglu-1.csv', '2015-06-20T08:00:00-05:00', 'EST'],
  ['iglu-2.csv', '2015-03-14T08:00:00-05:00', 'EST'],
  ['t1d-sensor.csv', '2024-02-21T08:00:00+00:00', 'Europe/London'],
];

async function importLogAndReview(name, now, zone) {
  const diary = await openTestDiary({ now, zone });
  const report = await importText(diary, readFileSync(publicDataPath(name)));
  const medications = await allMedications(diary.sql);
  const dose = medications[0] && { insulinUnits: 90, medicationId: medications[0].id };
  const entries = [valuesAt(now, { glucoseMgdl: 62, context: 'fasting', ...dose })];
  const slips = await findSlips(diary, entries, [], medications);
  await saveEntries(diary, entries);

  const span = spanOf({ length: 365, lastDay: null }, momentNow(diary.clock));
  const review = await readReview(diary.sql, span, 'mgdl');
  const charts = [typicalDayChart, trendChart].map((draw) => draw(review, testCanvas()));
  return { slips, figures: await diaryFigures(diary, report), lows: review.lows, charts };
}

export const scenarios = Object.fromEntries(
  (hasPublicData ? DIARIES : []).map((diary) => [
    `${diary[0]} is imported, logged to and reviewed`,
    () => importLogAndReview(...diary),
  ]),
);
