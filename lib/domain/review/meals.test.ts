import { expect, test } from 'vitest';
import { chosenMeals, firstChoice, mealChoiceParam, mealsInPeriod, namedChoices } from './mealChoice';
import { checkpointMedians, mealsToDraw, outcomeOf, pairMedians } from './meals';
import { mealsChart } from './mealsChart';
import { mealWords } from './mealWords';
import { everyMinutes, reading, testCanvas } from '@/tests/support/charts';
import { at, dose, meal, plain, recordsOf } from '@/tests/support/periodRecords';

const canvas = testCanvas();

async function outcomesOf(rows, period) {
  const records = await recordsOf(rows, period);
  return mealsInPeriod(records).map((found) => outcomeOf(found, records.around));
}

function lineOf(outcome) {
  const { title, figures, remarks } = mealWords(canvas, outcome);
  return [title, ...figures.map(({ label, mgdl }) => `${label}: ${mgdl}`), remarks]
    .filter(Boolean)
    .map(plain);
}

/** Every five minutes from 07:30 to 12:00, rising by 1 each time from `atMeal` at 08:00. */
const rising = (date, atMeal) =>
  everyMinutes(
    5,
    at(date, '07:30'),
    Array.from({ length: 55 }, (_, index) => atMeal - 6 + index),
  );

test('medians are taken at the meal and after 1, 2 and 4 hours, from three meals on', async () => {
  const rows = (starts) => ({
    entries: starts.map((_, index) => meal(at(index + 1, '08:00'), 45)),
    imported: starts.flatMap((mgdl, index) => rising(index + 1, mgdl)),
  });
  const medians = async (starts) => checkpointMedians(await outcomesOf(rows(starts))).map(({ mgdl }) => mgdl);
  expect(await medians([100, 200, 110])).toEqual([110, 122, 134, 158]);
  expect(await medians([100, 200, 110, 120])).toEqual([115, 127, 139, 163]);
  expect(await medians([100, 200])).toEqual([null, null, null, null]);

  const medianOf = async (starts) =>
    mealsChart(await outcomesOf(rows(starts)), canvas).shapes.find(({ ink }) => ink === 'median').path;
  expect((await medianOf([100, 200, 110])).match(/[ML]/g).join('')).toBe(`M${'L'.repeat(18)}`);
  expect(await medianOf([100, 200])).toBe('');
});

test('a sensor’s meals and a meter’s are never in one median', async () => {
  const outcomes = await outcomesOf({
    entries: [
      ...[1, 2].flatMap((date) => [
        meal(at(date, '08:00'), 45, '', { glucoseMgdl: 200 }),
        reading(at(date, '10:00'), 260),
        meal(at(date, '18:00'), 45, '', { glucoseMgdl: 200 }),
        reading(at(date, '20:00'), 260),
      ]),
      ...[3, 4, 5].map((date) => meal(at(date, '08:00'), 45)),
      meal(at(5, '20:00'), 45),
    ],
    imported: [3, 4, 5].flatMap((date) => rising(date, 100)),
  });
  const shown = (meals, chosen) => {
    const { drawn, source } = mealsToDraw(meals, chosen);
    return [source, ...checkpointMedians(drawn).map(({ mgdl }) => mgdl)];
  };
  expect(shown(outcomes, null)).toEqual(['meter', 200, null, 260, null]);
  expect(shown(outcomes, 'sensor')).toEqual(['sensor', 100, 112, 124, 148]);
  expect(shown(outcomes.slice(4), 'meter')).toEqual([null, 100, 112, 124, 148]);
});

test('readings before a meal are drawn, and are in none of its figures', async () => {
  const [sensor] = await outcomesOf({
    entries: [meal(at(4, '08:00'), 15, 'Juice')],
    imported: everyMinutes(5, at(4, '07:34'), [300, 200, 100, 60, 55, 50, 80, 140, 160, 150]),
  });
  expect(sensor.series.mgdl[0]).toBe(300);
  expect(lineOf(sensor)).toEqual(['Juice · 15 g', 'at the meal: 80', 'highest: 160', 'Logged with a low']);

  const [meter] = await outcomesOf({
    entries: [
      reading(at(4, '07:40'), 50),
      meal(at(4, '08:00'), 40),
      reading(at(4, '09:00'), 140),
      reading(at(4, '10:00'), 160),
    ],
  });
  expect(meter.checkpoints).toEqual([null, 140, 160, null]);
});

test('a meter gives pairs, also where no carbs are counted', async () => {
  const checks = (date, before, after) => [
    reading(at(date, '12:00'), before, { context: 'beforeMeal' }),
    dose(at(date, '12:05'), 'rapid', 6),
    reading(at(date, '13:40'), after, { context: 'afterMeal' }),
  ];
  const outcomes = await outcomesOf({
    entries: [
      ...checks(1, 100, 150),
      ...checks(2, 120, 210),
      ...checks(3, 90, 170),
      reading(at(4, '08:00'), 100, { context: 'fasting' }),
      reading(at(4, '11:30'), 100, { context: 'beforeMeal' }),
      meal(at(4, '12:45'), 60),
      reading(at(4, '14:45'), 190, { context: 'afterMeal' }),
    ],
  });
  expect(outcomes.map(lineOf)).toEqual([
    ['Meal', 'before: 100', 'after 1 h 40 min: 150'],
    ['Meal', 'before: 120', 'after 1 h 40 min: 210'],
    ['Meal', 'before: 90', 'after 1 h 40 min: 170'],
    ['Meal · 60 g', 'after 2 h: 190'],
  ]);
  expect(pairMedians(outcomes)).toEqual({ before: { mgdl: 100, count: 3 }, after: { mgdl: 170, count: 3 } });
});

test('carbs within 30 minutes are one meal, and a later meal within 4 hours is marked', async () => {
  const outcomes = await outcomesOf({
    entries: [
      meal(at(4, '08:00'), 45, 'Porridge', { insulinUnits: 6, medicationId: 'rapid' }),
      meal(at(4, '08:30'), 10, 'Coffee'),
      meal(at(4, '09:00'), 0, 'Eggs'),
      meal(at(4, '11:00'), 20, 'Apple'),
      meal(at(4, '15:01'), 30, 'Scone'),
    ],
    imported: rising(4, 100),
  });
  expect(outcomes.map(lineOf)).toEqual([
    ['Porridge, Coffee · 55 g', 'at the meal: 100', 'highest: 148', 'Another meal after 3 h'],
    ['Apple · 20 g', 'at the meal: 136', 'highest: 148'],
    ['Scone · 30 g', 'No readings in the 4 h after'],
  ]);
  const { key, shapes } = mealsChart(outcomes.slice(0, 1), canvas);
  expect(key.map(({ text }) => text)).toEqual(['Each meal', 'After another meal']);
  expect(shapes.find(({ dashes }) => dashes).path.match(/L/g)).toHaveLength(12);
});

test('a meal at the end of a period keeps the readings and the meal that followed it', async () => {
  const outcomes = await outcomesOf(
    { entries: [meal(at(3, '23:00'), 80, 'Pizza'), reading(at(4, '01:00'), 240), meal(at(4, '02:00'), 20)] },
    { days: 'weekends' },
  );
  expect(outcomes.map(lineOf)).toEqual([['Pizza · 80 g', 'after 2 h: 240', 'Another meal after 3 h']]);
});

test('a line does not cross a gap in a sensor’s readings', async () => {
  const imported = rising(4, 100).filter((_, index) => index < 20 || index > 30);
  const { shapes } = mealsChart(await outcomesOf({ entries: [meal(at(4, '08:00'), 45)], imported }), canvas);
  expect(shapes.find(({ ink, opacity }) => ink === 'line' && opacity).path.match(/M/g)).toHaveLength(2);
});

test('meals are chosen by part of the day, usual meal, exact tag or words', async () => {
  const meals = mealsInPeriod(
    await recordsOf({
      entries: [
        meal(at(1, '05:30'), 1, 'Café', { glucoseMgdl: 100, context: 'fasting' }),
        meal(at(2, '12:00'), 2, 'cafe\nToast'),
        meal(at(3, '19:00'), 3, '#Pizza with friends'),
        meal(at(4, '19:00'), 4, '#pizzahut'),
        meal(at(5, '19:00'), 5, 'Cafe latte'),
      ],
    }),
  );
  const grams = (choice) => chosenMeals(meals, choice).map(({ carbsGrams }) => carbsGrams);
  expect(grams(firstChoice(meals))).toEqual([1]);
  expect(grams({ part: 'evening' })).toEqual([3, 4, 5]);
  expect(grams({ note: 'Café' })).toEqual([1, 2]);
  expect(grams({ note: 'cafe\nToast' })).toEqual([2]);
  expect(grams({ tag: '#pizza' })).toEqual([3]);
  expect(grams({ text: 'latte CAF' })).toEqual([5]);
  expect(grams({ text: 'pi #pizza' })).toEqual([3]);
  expect(namedChoices(meals, { text: 'latte' }, { tag: '#pizza' })).toEqual([
    { text: 'latte' },
    { note: 'cafe' },
    { tag: '#Pizza' },
    { tag: '#pizzahut' },
  ]);
  expect([{ part: 'x' }, { note: ['a', 'b'] }, { text: ' ' }].map(mealChoiceParam)).toEqual([
    null,
    null,
    null,
  ]);
});

test('a note in Arabic or with a direction control cannot reorder the grams', async () => {
  const outcomes = await outcomesOf({
    entries: [meal(at(3, '08:00'), 45, 'خبز'), meal(at(4, '08:00'), 45, 'a\u202eb')],
  });
  expect(outcomes.map((outcome) => lineOf(outcome)[0])).toEqual([
    '\u200e\u2068خبز\u2069 · 45 g',
    'ab · 45 g',
  ]);
});
