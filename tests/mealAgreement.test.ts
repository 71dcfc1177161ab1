import { expect, test } from 'vitest';
import { dayPartOf } from '@/lib/domain/dayParts';
import { chosenMeals, mealsInPeriod } from '@/lib/domain/review/mealChoice';
import { mealExtremes, outcomeOf, summaryOf } from '@/lib/domain/review/mealOutcomes';
import { BLANK_SEARCH } from '@/lib/domain/search/search';
import { findEntries, readMealOf } from '@/lib/storage/search';
import { findSensorLows } from '@/lib/storage/searchLows';
import { importPublicDiary } from './support/csv';
import { addEntries, openTestDiary, valuesAt } from './support/diary';
import { readRecords } from './support/periodRecords';
import { hasPublicData } from './support/publicData';
import { seededRandom } from './support/random';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const START_MS = Date.parse('2026-12-20T00:00:00+01:00');
const DAYS = 12;

/** Twelve days of irregular meals, lows and snacks. The first `sensorDays` have a sensor, with gaps. */
function randomDiary(seed) {
  const random = seededRandom(seed);
  const sensorDays = random.pick([0, 0, 6, DAYS]);
  const glucose = () => (random() < 0.15 ? random.between(45, 69) : random.between(70, 300));
  const logged = [];
  for (let atMs = START_MS; atMs < START_MS + DAYS * DAY;) {
    const values =
      random() < 0.45
        ? { carbsGrams: random.between(5, 90), glucoseMgdl: random() < 0.3 ? glucose() : null }
        : { glucoseMgdl: glucose(), context: random.pick([null, null, 'fasting', 'beforeMeal', 'other']) };
    logged.push(valuesAt(atMs, values));
    atMs += random.pick([10, 15, 16, 30, 31, 45, 60, 61, 120, 200, 300]) * MINUTE;
  }
  const imported = [];
  const stepMs = random.pick([5, 17]) * MINUTE;
  for (let atMs = START_MS + 7000; atMs < START_MS + sensorDays * DAY; atMs += stepMs) {
    if (random() < 0.01) atMs += HOUR;
    else imported.push(valuesAt(atMs, { glucoseMgdl: glucose() }));
  }
  return { logged, imported };
}

/** The rules again, written the slow and obvious way. */
function plainMeals({ logged, imported }) {
  const readings = [...logged, ...imported].filter((row) => row.glucoseMgdl).sort((a, b) => a.atMs - b.atMs);
  const between = (fromMs, toMs) => readings.filter(({ atMs }) => atMs >= fromMs && atMs <= toMs);
  const carbs = logged.filter((row) => row.carbsGrams);
  const meals = [];
  carbs.forEach((entry, index) => {
    const { atMs } = entry;
    const isMarked = (row) =>
      ['fasting', 'beforeMeal'].includes(row.context) && row.atMs > (carbs[index - 1]?.atMs ?? 0);
    const start =
      between(atMs - 30 * MINUTE, atMs).at(-1) ??
      between(atMs - HOUR, atMs).findLast(isMarked) ??
      between(atMs, atMs + 15 * MINUTE)[0];
    const treatsLow = start?.glucoseMgdl < 70 && atMs - start.atMs <= 30 * MINUTE;
    const last = meals.at(-1);
    if (last && atMs - last.atMs <= 30 * MINUTE && last.treatsLow === treatsLow)
      last.grams += entry.carbsGrams;
    else meals.push({ atMs, start, treatsLow, grams: entry.carbsGrams, part: dayPartOf(entry) });
  });
  return meals.map(({ start, ...meal }, index) => {
    const { atMs } = meal;
    const shown = between(Math.min(atMs - 30 * MINUTE, start?.atMs ?? atMs), atMs + 4 * HOUR);
    const values = between(atMs, atMs + 4 * HOUR).map((row) => row.glucoseMgdl);
    const later = shown.filter((row) => row.atMs > atMs && row !== start);
    const nearest = (rows, hours) =>
      rows.toSorted(
        (a, b) => Math.abs(a.atMs - atMs - hours * HOUR) - Math.abs(b.atMs - atMs - hours * HOUR),
      )[0];
    const atHour = (hours) =>
      nearest(
        shown.filter((row) => Math.abs(row.atMs - atMs - hours * HOUR) <= 30 * MINUTE),
        hours,
      );
    const own = later.filter((row) => row.atMs <= (meals[index + 1]?.atMs ?? Infinity));
    const isSensor = shown.filter((row) => imported.includes(row)).length * 2 > shown.length;
    const figures = isSensor ? [1, 2, 4].map(atHour) : [nearest(own.length > 0 ? own : later, 2)];
    return {
      ...meal,
      source: isSensor ? 'sensor' : 'meter',
      extremes: later.length > 0 ? { highest: Math.max(...values), lowest: Math.min(...values) } : null,
      values: [start, ...figures].map((row) => row?.glucoseMgdl ?? null),
    };
  });
}

function plainMedian(values) {
  const sorted = values.filter((value) => value !== null).sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length < 3 ? null : (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

async function expectSearchToAgree({ sql }, records, outcomes) {
  const search = { ...BLANK_SEARCH, span: records.span, hasCarbs: true };
  const { entries } = await findEntries(sql, search, { medications: [], unit: 'mgdl', limit: 10_000 });
  let compared = 0;
  for (const entry of entries) {
    const inMeals = outcomes.find(({ meal }) => meal.entryIds.includes(entry.id));
    if (!inMeals) continue;
    const { meal, series } = await readMealOf(sql, entry);
    expect([meal.atMs, meal.start, series.mgdl, mealExtremes(meal, series)]).toEqual([
      inMeals.meal.atMs,
      inMeals.meal.start,
      inMeals.series.mgdl,
      inMeals.extremes,
    ]);
    compared++;
  }
  expect(compared).toBeGreaterThanOrEqual(outcomes.length);

  const found = await findSensorLows(sql, { ...BLANK_SEARCH, span: records.span }, 100_000);
  if ([...records.dayKinds.values()].includes('sensor'))
    expect(found.lows.toReversed()).toEqual(records.lows);
}

const outcomesIn = (records, meals) => meals.map((meal) => outcomeOf(meal, records.around));
const SEEDS = Array.from({ length: process.env.EXHAUSTIVE ? 300 : 8 }, (_, index) => index + 1);

test.each(SEEDS)('Meals and Search agree with a plain reference on random diary %i', async (seed) => {
  const rows = randomDiary(seed);
  const diary = await openTestDiary();
  await addEntries(diary, rows.logged);
  await addEntries(diary, rows.imported, 'csv');
  const records = await readRecords(diary, { length: DAYS - 2, last: '2026-12-30' });
  const meals = mealsInPeriod(records);
  const outcomes = outcomesIn(records, meals);
  const expected = plainMeals(rows).filter(
    ({ atMs }) => atMs >= START_MS + DAY && atMs < START_MS + 11 * DAY,
  );
  expect(
    outcomes.map(({ meal: { atMs, carbsGrams, part, treatsLow }, source, extremes, values }) => ({
      atMs,
      grams: carbsGrams,
      part,
      treatsLow,
      source,
      extremes,
      values,
    })),
  ).toEqual(expected);

  for (const part of ['morning', 'evening']) {
    const chosen = { ...records, outcomes: outcomesIn(records, chosenMeals(meals, { part })) };
    for (const choice of ['sensor', 'meter']) {
      const summary = summaryOf(chosen, { dayKinds: new Map(), outcomes: [] }, choice);
      const measured = expected.filter((meal) => meal.part === part && meal.extremes);
      const ordinary = measured.filter(({ treatsLow }) => !treatsLow);
      const alike = (ordinary.length > 0 ? ordinary : measured).filter(({ source }) => source === choice);
      if (alike.length === 0) expect(summary?.source).not.toBe(choice);
      else
        expect(summary.medians.map(({ mgdl }) => mgdl)).toEqual(
          alike[0].values.map((_, index) => plainMedian(alike.map(({ values }) => values[index]))),
        );
    }
  }
  await expectSearchToAgree(diary, records, outcomes);
});

test.skipIf(!hasPublicData)(
  'Meals and Search agree on every meal and low of the public sensor diary',
  { timeout: 60_000 },
  async () => {
    const diary = await openTestDiary();
    await importPublicDiary(diary, 't1d-sensor.csv');
    const records = await readRecords(diary, { length: 140, last: '2024-02-20' });
    const meals = mealsInPeriod(records);
    expect(records.lows).toHaveLength(102);
    expect(chosenMeals(meals, { kind: 'word', name: 'Breakfast' }).length).toBeGreaterThanOrEqual(10);
    await expectSearchToAgree(diary, records, outcomesIn(records, meals));
  },
);
