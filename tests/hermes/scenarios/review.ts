import { todaySpan } from '@/lib/domain/charts/period';
import { listedItems, timelineChart } from '@/lib/domain/charts/timeline';
import { DAY_PARTS } from '@/lib/domain/dayParts';
import { lowsContinuedOn } from '@/lib/domain/lows';
import {
  leadUpLines,
  leadUpLineText,
  momentParam,
  notesWithLow,
  overnightStart,
} from '@/lib/domain/review/leadUp';
import { logbookOf, startingMinute } from '@/lib/domain/review/logbook';
import { cellText, cellValues, repeatedLinesText } from '@/lib/domain/review/logbookWords';
import {
  durationsText,
  LOW_ORDERS,
  lowsByHourChart,
  lowTimes,
  lowWindow,
  sortedLows,
  veryLowCount,
} from '@/lib/domain/review/lows';
import {
  chosenMeals,
  daysAroundMeal,
  firstChoice,
  mealChips,
  mealChoiceOf,
  mealChoiceParam,
  mealsInPeriod,
  withChoices,
} from '@/lib/domain/review/mealChoice';
import { outcomeOf, summaryOf } from '@/lib/domain/review/mealOutcomes';
import { mealsChart } from '@/lib/domain/review/mealsChart';
import { mealWords, summaryRemarks } from '@/lib/domain/review/mealWords';
import { repeatKey, repeatsOf, repeatWords } from '@/lib/domain/review/repeats';
import { readingsInWindow, smallTrace } from '@/lib/domain/review/smallTrace';
import { missesText, readingsOfRow, targetRowParam } from '@/lib/domain/review/targetReadings';
import { daysInSlot, slotDayWords, slotName, slotParam, slotWindow } from '@/lib/domain/review/timeSlot';
import { BLANK_SEARCH, firstFoundMeal, resultItems } from '@/lib/domain/search/search';
import { targetsFor } from '@/lib/domain/targets';
import { readDayRecords } from '@/lib/storage/periodRecords';
import { findEntries, readMealOf } from '@/lib/storage/search';
import { findSensorLows } from '@/lib/storage/searchLows';
import { dayNumber, everyMinutes, MEDICATIONS, reading, testCanvas } from '@/tests/support/charts';
import { NOW, openTestDiary, valuesAt, ZONE } from '@/tests/support/diary';
import { addAll, dose, meal, readRecords } from '@/tests/support/periodRecords';

const FIRST_MS = Date.parse('2026-11-28T00:00:00+01:00');
const on = (day, hour) => FIRST_MS + Math.round((day * 24 + hour) * 60) * 60_000;
const DAYS = Array.from({ length: 39 }, (_, day) => day);
const GYM_DAYS = [20, 23, 26, 29];
const targets = targetsFor({ targetSet: 'ada' }, {});
const CANVASES = [testCanvas({ targets }), testCanvas({ targets, language: 'ru', glucoseUnit: 'mmol' })];

/** Meter days with night lows after #gym, then four days with a sensor. The period is the last 20 days. */
async function openDiary() {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  const sensor = Array.from({ length: 384 }, (_, index) => Math.round(130 + 75 * Math.sin(index / 9)));
  await addAll(diary, {
    entries: [
      ...DAYS.flatMap((day) => [
        reading(on(day, 7.3), 90 + day * 2, { context: 'fasting' }),
        meal(on(day, 7.5), 45, day % 2 ? 'Завтрак: каша' : 'Завтрак: Café #home'),
        dose(on(day, 7.5), 'rapid', 4.5),
        reading(on(day, 9.5), 140 + day, { context: 'afterMeal' }),
        reading(on(day, 12), 100, { context: 'beforeMeal' }),
        reading(on(day, 14), 200 - day, { context: 'afterMeal', note: 'Soup' }),
      ]),
      ...GYM_DAYS.flatMap((day) => [
        meal(on(day + 1, 3), 15, 'Juice', { glucoseMgdl: 52 }),
        reading(on(day + 1, 3.3), 66, { context: 'other' }),
      ]),
    ],
    imported: everyMinutes(15, on(35, 0.1), sensor),
    notes: GYM_DAYS.map((day) => [on(day, 18), 'Legs #gym']),
  });
  return { diary, records: await readRecords(diary, { length: 20 }) };
}

let opened;
const inBothLanguages = (work) => async () => {
  const { diary, records } = await (opened ??= openDiary());
  const results = [];
  for (const canvas of CANVASES) results.push(await work(records, canvas, diary));
  return results;
};

const drawn = ({ stops, ...chart }) => ({ chart, stops: stops.map((stop) => stop.text?.() ?? stop.cells()) });

export const scenarios = {
  'lows, what repeats and what came before': inBothLanguages((records, canvas) => ({
    repeats: repeatsOf(records, records.loggedAround).map((line) => [
      repeatKey(line),
      repeatWords(canvas, line),
      line,
    ]),
    words: [durationsText(canvas, records.lows), veryLowCount(canvas, records.lows)],
    orders: LOW_ORDERS.map((order) =>
      sortedLows(records.lows, order).map((low) => lowTimes(canvas, low, ZONE)),
    ),
    chart: drawn(lowsByHourChart(records.lows, canvas, 'night')),
    continued: lowsContinuedOn(records.lows, dayNumber('2027-01-04')),
    rows: records.lows.map((low) => [
      leadUpLines(canvas, low, records.loggedAround, MEDICATIONS).map((line) => leadUpLineText(canvas, line)),
      notesWithLow(low, records.loggedAround),
      momentParam({ ...overnightStart(low) }),
      readingsInWindow(records.around, lowWindow(low)),
      smallTrace(records, lowWindow(low), MEDICATIONS, canvas),
    ]),
  })),

  'meals with a meter, with a sensor and with no carbs': inBothLanguages((records, canvas) => {
    const meals = mealsInPeriod(records);
    const chips = mealChips(meals, ['Metformin 500']);
    const start = mealChoiceParam({ text: 'КАША' });
    const choices = [{ part: 'midday' }, ...withChoices(chips, start, firstChoice(meals, chips))];
    const earlier = { ...records.review.before, entriesAround: records.earlierEntries };
    return choices.map((choice) => {
      const [current, before] = [records, earlier].map((period) => ({
        dayKinds: period.dayKinds,
        outcomes: chosenMeals(mealsInPeriod(period), choice).map((one) => outcomeOf(one, period.around)),
      }));
      const summaries = ['meter', 'sensor'].map((source) => summaryOf(current, before, source));
      return [
        choice,
        current.outcomes.map((outcome) => mealWords(canvas, outcome)),
        summaries.map((one) => [one.medians, summaryRemarks(canvas, one), drawn(mealsChart(one, canvas))]),
      ];
    });
  }),

  'the logbook, the days of a time and a target’s readings': inBothLanguages((records, canvas) => {
    const now = valuesAt(NOW);
    const { days, rowOf } = logbookOf(records, MEDICATIONS, now);
    const row = targetRowParam({ context: 'afterMeal', meal: 'lunch' });
    return [
      days
        .map(rowOf)
        .map(({ cells, repeatedLines }) => [
          repeatedLinesText(repeatedLines),
          cells.map((cell) => [
            cellValues(canvas.format, cell),
            cellText(canvas, cell),
            startingMinute(cell, now),
          ]),
        ]),
      [{ hour: '3' }, { part: DAY_PARTS[1] }]
        .map(slotParam)
        .map((slot) => [
          slotName(canvas, slot),
          daysInSlot(records.series, slot).map((day) => [
            slotDayWords(canvas, records, slot, day, MEDICATIONS, ZONE),
            slotWindow(records.series, slot, day),
          ]),
        ]),
      missesText(canvas, readingsOfRow(records, row), row.context),
    ];
  }),

  'a day’s timeline and a night’s': inBothLanguages(async ({ lows }, canvas, { sql }) => {
    const day = dayNumber('2027-01-04');
    const fromMs = overnightStart(lows[0]).atMs;
    const results = [];
    for (const span of [
      { firstDay: day, lastDay: day },
      { fromMs, toMs: fromMs + 86_400_000 },
    ]) {
      const records = await readDayRecords(sql, span);
      results.push(listedItems(records), drawn(timelineChart(records, MEDICATIONS, canvas, ZONE)));
    }
    return results;
  }),

  'search results, and the way from them to Meals': async () => {
    const { sql } = (await (opened ??= openDiary())).diary;
    const today = todaySpan(valuesAt(NOW));
    const results = [resultItems(await findSensorLows(sql, { ...BLANK_SEARCH, level: 'lows' }, 500), today)];
    for (const filters of [{ text: 'CAFE' }, { tag: '#home' }, { hasCarbs: true, hasInsulin: true }]) {
      const search = { ...BLANK_SEARCH, ...filters };
      const found = await findEntries(sql, search, { medications: MEDICATIONS, unit: 'mgdl', limit: 5 });
      const { meal: first } = await readMealOf(sql, firstFoundMeal(found) ?? found.entries[0]);
      results.push(
        resultItems(found, today),
        mealChoiceOf(search, first),
        daysAroundMeal(found.mealDays, today.lastDay),
      );
    }
    return results;
  },
};
