import { describe, expect, test } from 'vitest';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { aheadAfterMs, isAhead } from '../domain/diary/latest';
import { DAY_MS, HOUR_MS } from '../domain/time';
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

const daysAgo = (days, values) => valuesAt(Date.parse('2027-01-06T07:30:00+01:00') - days * DAY_MS, values);
const fasting = (days, glucoseMgdl = 120) => daysAgo(days, { glucoseMgdl, context: 'fasting' });

async function summaryOf(entries) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await addEntries(diary, entries);
  expect(await entryScans(diary.sql, (sql) => readSummary(sql, valuesAt(NOW)))).toEqual([]);
  return readSummary(diary.sql, valuesAt(NOW));
}

test('an entry later today, saved while the clock was wrong, is in none of today’s figures', async () => {
  const ahead = valuesAt('2027-01-06T20:00:00+01:00', { glucoseMgdl: 300, carbsGrams: 50, ...dose(8) });
  const { today } = await summaryOf([fasting(0), ahead]);
  expect(today).toEqual({ mgdl: [120], carbsGrams: null, rapidUnits: null, basalUnits: null });
});

describe('the hero’s two weeks', () => {
  const fourDays = [3, 2, 1, 0].map((days) => fasting(days));
  const lastNight = (hours) => valuesAt(fasting(0).atMs - hours * HOUR_MS, { glucoseMgdl: 99 });

  test('hold the latest reading’s context, with each week’s mean', async () => {
    const weeks = [fasting(14, 400), fasting(13, 150), fasting(7, 152), fasting(6, 140), fasting(0, 134)];
    const { history } = await summaryOf([...weeks, daysAgo(2, { glucoseMgdl: 200, context: 'afterMeal' })]);
    expect(history).toMatchObject({ context: 'fasting', meanMgdl: 137, previousMeanMgdl: 151 });
    expect(history.readings.map(({ mgdl }) => mgdl)).toEqual([150, 152, 140, 134]);
  });

  test.each([
    ['4 readings of the context', fourDays, true],
    ['only 3', fourDays.slice(1), false],
    ['2 readings in 24 hours', [...fourDays, lastNight(9)], true],
    ['3 readings in 24 hours', [...fourDays, lastNight(9), lastNight(12)], false],
    ['a latest reading with no context', [...fourDays, lastNight(-1)], false],
    ['no reading in 24 hours', [5, 4, 3, 2].map((days) => fasting(days)), true],
  ])('with %s', async (_, entries, isDrawn) => {
    expect((await summaryOf(entries)).history !== null).toBe(isDrawn);
  });

  test.each([
    [[8, 2, 1, 0], 120, null],
    [[9, 8, 3, 2, 1, 0], 120, 120],
    [[11, 10, 9, 8], null, null],
  ])('with readings %j days ago have the mean %s, was %s', async (days, meanMgdl, previousMeanMgdl) => {
    const { history } = await summaryOf(days.map((ago) => fasting(ago)));
    expect(history).toMatchObject({ meanMgdl, previousMeanMgdl });
  });
});

test.each([
  ['an empty diary', [], ['carbs', 'rapid', 'basal']],
  ['the seventh day', [fasting(6)], ['carbs', 'rapid', 'basal']],
  ['the eighth day', [fasting(7)], []],
  [
    'carbs 29 days ago and a dose 30 days ago',
    [daysAgo(29, { carbsGrams: 0 }), daysAgo(30, dose(4))],
    ['carbs'],
  ],
  ['basal insulin alone', [daysAgo(9, { insulinUnits: 14, medicationId: BASAL.id })], ['basal']],
])('the tiles of %s', async (_, entries, amounts) => {
  expect((await summaryOf(entries)).amounts).toEqual(amounts);
});
