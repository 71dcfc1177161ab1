import { expect, test } from 'vitest';
import { BLANK_SEARCH } from '../search/search';
import {
  chosenMeals,
  daysAroundMeal,
  firstChoice,
  mealChips,
  mealChoiceOf,
  mealChoiceParam,
  mealsInPeriod,
  withChoices,
} from './mealChoice';
import { outcomeOf, summaryOf } from './mealOutcomes';
import { mealsChart } from './mealsChart';
import { mealWords, summaryRemarks } from './mealWords';
import { everyMinutes, reading, testCanvas } from '@/tests/support/charts';
import { at, dose, meal, plain, recordsOf } from '@/tests/support/periodRecords';

const canvas = testCanvas();

function withOutcomes(records) {
  return { ...records, outcomes: mealsInPeriod(records).map((found) => outcomeOf(found, records.around)) };
}

const outcomesOf = async (rows, period) => withOutcomes(await recordsOf(rows, period)).outcomes;

async function summaryFor(rows, chosen = null, period = undefined) {
  const records = await recordsOf(rows, period);
  const earlier = withOutcomes({ ...records.review.before, entriesAround: records.earlierEntries });
  return summaryOf(withOutcomes(records), earlier, chosen);
}

const mediansOf = ({ medians }) => medians.map(({ mgdl }) => mgdl);
const pathOf = (summary, ink) =>
  mealsChart(summary, canvas).shapes.findLast((shape) => shape.ink === ink).path;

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
  const medians = async (starts) => mediansOf(await summaryFor(rows(starts)));
  expect(await medians([100, 200, 110])).toEqual([110, 122, 134, 158]);
  expect(await medians([100, 200, 110, 120])).toEqual([115, 127, 139, 163]);
  expect(await medians([100, 200])).toEqual([null, null, null, null]);

  const medianOf = async (starts) => pathOf(await summaryFor(rows(starts)), 'median');
  expect((await medianOf([100, 200, 110])).match(/[ML]/g).join('')).toBe(`M${'L'.repeat(18)}`);
  expect(await medianOf([100, 200])).toBe('');
});

test('a sensor’s meals and a meter’s are never in one median', async () => {
  const rows = {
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
  };
  const [unchosen, sensor] = [await summaryFor(rows), await summaryFor(rows, 'sensor')];
  expect([unchosen.source, ...mediansOf(unchosen)]).toEqual(['meter', 200, 260]);
  expect([sensor.source, ...mediansOf(sensor)]).toEqual(['sensor', 100, 112, 124, 148]);
  expect(summaryRemarks(canvas, sensor).map(plain)).toEqual([
    'Not drawn: 1 meal with no readings after.',
    'The list has both the sensor’s and the meter’s meals.',
  ]);
  const later = await summaryFor(rows, 'meter', { length: 3, last: '2027-01-05' });
  expect(later).toMatchObject({ source: 'sensor', hasBothSources: false });
});

test('a meter’s meal stays a meter’s through a low and its rechecks, and is drawn with the low', async () => {
  const summary = await summaryFor({
    entries: [
      meal(at(4, '12:00'), 60, 'Lunch', { glucoseMgdl: 110 }),
      reading(at(4, '13:50'), 120, { context: 'afterMeal' }),
      ...everyMinutes(15, at(4, '14:20'), [48, 52, 61, 68, 85]),
    ],
  });
  expect(summary.counted.map(lineOf)).toEqual([
    ['Lunch · 60 g', 'before: 110', 'after 1 h 50 min: 120', 'lowest: 48'],
  ]);
  expect(pathOf(summary, 'low').match(/M/g)).toHaveLength(4);
});

test.each([null, 'beforeMeal', 'other'])(
  'juice for a low is no part of the meal after it (%s)',
  async (context) => {
    const rows = {
      entries: [
        meal(at(4, '11:40'), 15, 'Juice', { glucoseMgdl: 55 }),
        meal(at(4, '12:08'), 60, 'Sandwich', { glucoseMgdl: 90, context }),
        reading(at(4, '14:15'), 190, { context: 'afterMeal' }),
      ],
    };
    expect((await outcomesOf(rows)).map(lineOf)).toEqual([
      [
        'Juice · 15 g',
        'before: 55',
        'after 28 min: 90',
        'highest: 190',
        'Logged with a low · Another meal after 28 min',
      ],
      ['Sandwich · 60 g', 'before: 90', 'after 2 h 7 min: 190'],
    ]);
    expect(await summaryFor(rows)).toMatchObject({ counted: [{ values: [90, 190] }], treatments: 1 });
  },
);

test.each([
  ['12:08', 90, ['Juice', 'Sandwich']],
  ['11:45', 55, ['Juice, Sandwich']],
])(
  'after carbs for a low, a before-meal reading at %s of %i and an after-meal one give the meals %j',
  async (time, mgdl, names) => {
    const outcomes = await outcomesOf({
      entries: [
        meal(at(4, '11:40'), 15, 'Juice', { glucoseMgdl: 55 }),
        reading(at(4, time), mgdl, { context: 'beforeMeal' }),
        reading(at(4, '14:15'), 190, { context: 'afterMeal', note: 'Sandwich' }),
      ],
    });
    expect(outcomes.map((outcome) => outcome.meal.notes.join(', '))).toEqual(names);
  },
);

test.each([
  ['07:00', null, 100],
  ['06:59', null, null],
  ['06:30', 'fasting', 100],
  ['06:30', 'beforeMeal', 100],
  ['06:29', 'fasting', null],
  ['07:45', null, 100],
  ['07:46', null, null],
])('a reading at %s (%s) gives a meal at 07:30 the starting value %s', async (time, context, start) => {
  const [outcome] = await outcomesOf({
    entries: [reading(at(4, time), 100, { context }), meal(at(4, '07:30'), 40), reading(at(4, '09:30'), 160)],
  });
  expect(outcome.values).toEqual([start, 160]);
});

test('a meter has one median before and one after, each with what it was in the span before', async () => {
  const day = (date, before, after) => [
    reading(at(date, '07:20'), before),
    meal(at(date, '07:30'), 40),
    reading(at(date, '09:00'), after),
  ];
  const entries = [1, 2, 3, 4, 5, 6].flatMap((date) => day(date, 100 + date, 200 - date));
  const figures = async (rows) => (await summaryFor({ entries: rows }, null, { length: 3 })).medians;
  expect(await figures(entries)).toEqual([
    { mgdl: 105, count: 3, was: 102 },
    { mgdl: 195, count: 3, was: 198 },
  ]);
  expect(await figures(entries.slice(3))).toMatchObject([{ was: null }, { was: null }]);
});

test('readings before a meal are drawn, and only the last is in its figures', async () => {
  const [sensor] = await outcomesOf({
    entries: [meal(at(4, '08:00'), 15, 'Juice')],
    imported: everyMinutes(5, at(4, '07:34'), [300, 200, 100, 60, 45, 50, 80, 140, 160, 150]),
  });
  expect(sensor.series.mgdl[0]).toBe(300);
  expect(sensor.extremes).toEqual({ highest: 160, lowest: 80 });
  expect(lineOf(sensor)).toEqual(['Juice · 15 g', 'at the meal: 50', 'highest: 160', 'Logged with a low']);
});

test('an after-meal reading with no carbs is a meal’s outcome, with its note and no meal time', async () => {
  const after = (time, mgdl, note = '') => reading(time, mgdl, { context: 'afterMeal', note });
  const rows = {
    entries: [
      reading(at(1, '12:00'), 100, { context: 'beforeMeal' }),
      dose(at(1, '12:05'), 'rapid', 6),
      after(at(1, '13:40'), 150),
      after(at(2, '11:30'), 210, 'Pancakes'),
      after(at(2, '11:55'), 220),
      after(at(2, '13:25'), 140, 'Soup'),
      meal(at(3, '08:30'), 30, 'Toast'),
      after(at(3, '10:00'), 130),
      reading(at(3, '11:00'), 90, { context: 'beforeMeal', note: 'Rice' }),
      after(at(3, '12:20'), 170),
      reading(at(4, '08:00'), 100, { context: 'fasting' }),
    ],
  };
  const outcomes = await outcomesOf(rows);
  expect(outcomes.map((outcome) => [outcome.meal.part, ...lineOf(outcome)])).toEqual([
    ['midday', 'Meal', 'before: 100', 'after: 150'],
    ['morning', 'Pancakes', 'after: 210', 'highest: 220'],
    ['midday', 'Soup', 'after: 140'],
    ['morning', 'Toast · 30 g', 'after 1 h 30 min: 130', 'highest: 170'],
    ['midday', 'Rice', 'before: 90', 'after: 170'],
  ]);
  const summary = await summaryFor(rows);
  expect(mediansOf(summary)).toEqual([null, 150]);
  expect(
    mealsChart(summary, canvas)
      .labels.map(({ text }) => text)
      .slice(-2),
  ).toEqual(['Before', 'After']);
});

test('carbs within 30 minutes are one meal, and a later meal within 4 hours is marked', async () => {
  const rows = {
    entries: [
      meal(at(4, '08:00'), 45, 'Porridge', { insulinUnits: 6, medicationId: 'rapid' }),
      meal(at(4, '08:30'), 10, 'Coffee'),
      meal(at(4, '09:00'), 0, 'Eggs'),
      meal(at(4, '11:00'), 20, 'Apple'),
      meal(at(4, '15:01'), 30, 'Scone'),
    ],
    imported: rising(4, 100),
  };
  expect((await outcomesOf(rows)).map(lineOf)).toEqual([
    ['Porridge, Coffee · 55 g', 'at the meal: 100', 'highest: 148', 'Another meal after 3 h'],
    ['Apple · 20 g', 'at the meal: 136', 'highest: 148'],
    ['Scone · 30 g', 'No readings in the 4 h after'],
  ]);
  const { key, shapes } = mealsChart(await summaryFor(rows), canvas);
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
  const { shapes } = mealsChart(await summaryFor({ entries: [meal(at(4, '08:00'), 45)], imported }), canvas);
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
  const named = (kind, name) => ({ kind, name });
  expect(grams({ part: 'evening' })).toEqual([3, 4, 5]);
  expect(grams(named('note', 'Café'))).toEqual([1, 2]);
  expect(grams(named('word', 'cafe'))).toEqual([1, 2, 5]);
  expect(grams(named('tag', '#pizza'))).toEqual([3]);
  expect(grams(named('text', 'latte CAF'))).toEqual([5]);
  expect(grams(named('text', 'pi #pizza'))).toEqual([3]);
  const chips = withChoices(mealChips(meals), named('text', 'latte'), named('tag', '#pizza'));
  expect(chips.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
    'text latte',
    'word Cafe',
    'tag #Pizza',
    'tag #pizzahut',
  ]);
  expect(firstChoice(meals, mealChips(meals))).toMatchObject({ part: 'evening' });
  const links = [{ part: 'x' }, { note: ['a', 'b'] }, { text: ' ' }, { word: 'Tea' }];
  expect(links.map(mealChoiceParam)).toEqual([null, null, null, named('word', 'Tea')]);
});

test('a frequent first word is a chip, and Meals opens on it if it has the most meals', async () => {
  const meals = mealsInPeriod(
    await recordsOf({
      entries: [
        ...['07:00', '09:00', '11:30', '12:00'].map((time, day) =>
          meal(at(day + 1, time), 40, `Breakfast: ${day}`),
        ),
        ...[1, 2, 3].map((date) => meal(at(date, '19:00'), 40, 'Lentil soup')),
      ],
    }),
  );
  const chips = mealChips(meals);
  expect(chips).toEqual([
    { kind: 'word', name: 'Breakfast', count: 4 },
    { kind: 'note', name: 'Lentil soup', count: 3 },
  ]);
  expect(firstChoice(meals, chips)).toBe(chips[0]);
});

test('a reminder’s text that was logged with meals is no chip', async () => {
  const meals = mealsInPeriod(
    await recordsOf({
      entries: [1, 2, 3].flatMap((date) => [
        meal(at(date, '08:00'), 40, 'Porridge\nMetformin 500'),
        reading(at(date, '21:00'), 150, { context: 'afterMeal', note: 'metformin 500' }),
      ]),
    }),
  );
  const chips = mealChips(meals, ['Metformin 500']);
  expect(chips.map(({ name }) => name)).toEqual(['Porridge']);
  expect(firstChoice(meals, chips)).toMatchObject({ part: 'morning' });
});

test.each([
  [{ text: 'lasagne ' }, ['Dinner'], { kind: 'text', name: 'lasagne' }],
  [{ text: '#Pizza' }, ['Dinner'], { kind: 'tag', name: '#Pizza' }],
  [{ tag: '#pizza', text: 'late' }, ['Dinner'], { kind: 'text', name: 'late #pizza' }],
  [{ hasCarbs: true }, ['Dinner\nTea'], { kind: 'note', name: 'Dinner' }],
  [{ hasCarbs: true }, [], { part: 'evening' }],
])('the search %j leads from a meal noted %j to the meals %j', (search, notes, choice) => {
  expect(mealChoiceOf({ ...BLANK_SEARCH, ...search }, { notes, part: 'evening' })).toEqual(choice);
});

test('the dates from Search include the tapped meal, however old', () => {
  const found = { firstDay: 1000, lastDay: 2000 };
  expect([2000, 1200, 500].map((day) => daysAroundMeal(found, day))).toEqual([
    { firstDay: 1635, lastDay: 2000 },
    { firstDay: 1200, lastDay: 1565 },
    { firstDay: 500, lastDay: 865 },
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
