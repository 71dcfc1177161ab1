import { expect, test } from 'vitest';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { aheadAfterMs, isAhead } from '../domain/diary/latest';
import { readSummary } from './diarySummary';
import { newestDoses } from './doses';

const dose = (insulinUnits) => ({ insulinUnits, medicationId: RAPID.id });

test('what was saved with the clock a year ahead is not the hero, the last dose or part of today', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  const now = valuesAt(NOW);
  await addEntries(diary, [
    valuesAt('2027-01-06T08:00:00+01:00', { glucoseMgdl: 110, ...dose(4) }),
    valuesAt('2028-01-06T12:20:00+01:00', { glucoseMgdl: 250, ...dose(8) }),
    valuesAt(NOW, { glucoseMgdl: 48 }),
  ]);
  expect(await readSummary(diary.sql, now)).toMatchObject({
    latest: [{ glucoseMgdl: 48 }, { glucoseMgdl: 110 }],
    last24Hours: { mgdl: [110, 48] },
    today: { mgdl: [110, 48], carbsGrams: null, rapidUnits: 4, basalUnits: null },
  });
  expect(await newestDoses(diary.sql, aheadAfterMs(now.atMs))).toMatchObject([{ units: 4 }]);
  expect(await entryScans(diary.sql, (sql) => readSummary(sql, now))).toEqual([]);
});

test.each([
  ['12:34:59', false],
  ['12:35:00', true],
])(
  'at 12:29, the hero, its trace and the row agree on whether %s is ahead of the clock',
  async (time, expected) => {
    const diary = await openTestDiary();
    const entry = valuesAt(`2027-01-06T${time}+01:00`, { glucoseMgdl: 99 });
    await addEntries(diary, [entry]);
    const { latest, last24Hours } = await readSummary(diary.sql, valuesAt(NOW));
    expect([isAhead(entry, Date.parse(NOW)), latest.length === 0, last24Hours.mgdl.length === 0]).toEqual(
      Array(3).fill(expected),
    );
  },
);

test('in Honolulu, today takes in what Tokyo dated tomorrow', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  await addEntries(diary, [
    valuesAt('2027-01-05T23:00:00+09:00', { glucoseMgdl: 90, carbsGrams: 10 }),
    valuesAt('2027-01-06T00:30:00+09:00', { glucoseMgdl: 100, ...dose(2) }),
    valuesAt('2027-01-07T08:00:00+09:00', { glucoseMgdl: 120, carbsGrams: 40, ...dose(4) }),
    valuesAt('2027-01-06T21:00:00-10:00', { glucoseMgdl: 140, carbsGrams: 20 }),
  ]);
  const { today } = await readSummary(diary.sql, valuesAt('2027-01-06T22:00:00-10:00'));
  expect(today).toEqual({ mgdl: [100, 120, 140], carbsGrams: 60, rapidUnits: 6, basalUnits: null });
});
