import { readFileSync } from 'node:fs';
import { mean, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { textWidth } from '../domain/textWidth';
import { timelineChart } from '../domain/charts/timeline';
import { DAY_PARTS } from '../domain/dayParts';
import { logbookOf } from '../domain/review/logbook';
import { lowsByHourChart, lowWindow } from '../domain/review/lows';
import { mealsInPeriod } from '../domain/review/mealChoice';
import { outcomeOf, summaryOf } from '../domain/review/mealOutcomes';
import { mealsChart } from '../domain/review/mealsChart';
import { smallTrace } from '../domain/review/smallTrace';
import { daysInSlot, lowsInSlot, valuesOf } from '../domain/review/timeSlot';
import { momentNow } from '../domain/zone';
import { readDayRecords } from './periodRecords';
import { dayNumber, hoursAgo, MEDICATIONS, testCanvas } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { entryScans } from '@/tests/support/queryPlans';
import { addAll, readRecords } from '@/tests/support/periodRecords';

function cellsOf(records, part) {
  const { days, rowOf } = logbookOf(records, MEDICATIONS, valuesAt(NOW));
  return days.flatMap((day) => rowOf(day).cells.filter((cell) => cell.part === part));
}

const barTotal = ({ lows }) => sum(lowsByHourChart(lows, testCanvas()).stops, (stop) => stop.cells()[1]);

/** The night's low runs on to 52 at 07:12, and the pizza's 277 comes after its fourth hour. */
function expectOwnExtremes(records) {
  const { cells } = logbookOf(records, MEDICATIONS, valuesAt(NOW)).rowOf(dayNumber('2024-01-17'));
  expect(cells.slice(0, 2).map(({ low }) => low.lowestMgdl)).toEqual([68, 52]);
  const pizza = mealsInPeriod(records).findLast(({ notes }) => notes.includes('Dinner: Pizza'));
  expect(outcomeOf(pizza, records.around).extremes.highest).toBe(250);
}

describe.skipIf(!hasPublicData)('the public diaries', () => {
  test.each(['t1d-sensor.csv', 'meter-diary.csv'])(
    '%s has the expected figures on every screen',
    { timeout: 60_000 },
    async (name) => {
      const diary = await openTestDiary();
      await importPublicDiary(diary, name);
      const periods = JSON.parse(readFileSync(publicDataPath('expected-periods.json'), 'utf8'));
      const own = periods.filter(({ file }) => file === name);
      expect(own.length).toBeGreaterThan(1);
      if (name === 't1d-sensor.csv')
        expectOwnExtremes(await readRecords(diary, { length: 10, last: '2024-01-20' }));
      for (const { from, to, days, ...expected } of own) {
        const records = await readRecords(diary, {
          length: dayNumber(to) - dayNumber(from) + 1,
          last: to,
          days,
        });
        expect(barTotal(records)).toBe(expected.low_episodes);
        if (expected.lows) {
          expect(records.lows.map(({ start, end, lowest }) => [start.atMs, end.atMs, lowest.mgdl])).toEqual(
            expected.lows.map(({ start, end, lowest_mgdl }) => [
              Date.parse(start),
              Date.parse(end),
              lowest_mgdl,
            ]),
          );
        }
        for (const part of DAY_PARTS) {
          const { reading_count, mean_mgdl, low_episodes } = expected.parts_of_day[part];
          const values = valuesOf(records.series.mgdl, daysInSlot(records.series, { part }));
          const head = records.review.parts.find((figures) => figures.part === part);
          const marked = sum(
            cellsOf(records, part),
            ({ low, readings }) => low?.count ?? readings.filter(({ mgdl }) => mgdl < 70).length,
          );
          expect(values).toHaveLength(reading_count);
          expect(mean(values) ?? 0).toBeCloseTo(mean_mgdl ?? 0, 2);
          expect(head.statistics?.meanMgdl ?? 0).toBeCloseTo(mean_mgdl ?? 0, 2);
          expect([lowsInSlot(records, { part }).length, head.lowCount, marked]).toEqual(
            new Array(3).fill(low_episodes),
          );
        }
      }
    },
  );
});

const anyEntries = fc.array(
  fc.record({
    hours: fc.oneof(fc.double({ min: 13, max: 36, noNaN: true }), fc.integer({ min: 0, max: 200 })),
    offsetMin: fc.constantFrom(60, 60, 60, 540, -600),
    glucoseMgdl: fc.oneof(fc.integer({ min: 20, max: 600 }), fc.integer({ min: 40, max: 80 })),
    context: fc.constantFrom(null, 'fasting', 'beforeMeal', 'afterMeal'),
    carbsGrams: fc.option(fc.integer({ min: 0, max: 500 }), { freq: 2 }),
    insulinUnits: fc.integer({ min: 1, max: 200 }).map((halves) => halves / 2),
    medicationId: fc.constantFrom('rapid', 'basal'),
  }),
  { minLength: 1, maxLength: 60, size: 'max' },
);

async function diaryWith(drawn) {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  await addAll(diary, {
    entries: drawn.map(({ hours, ...values }) => valuesAt(Math.round(hoursAgo(hours)), values)),
  });
  return diary;
}

test('the logbook, the days and the lows agree with Charts, across flights and filters', async () => {
  const period = fc.record({
    length: fc.constantFrom(1, 7),
    days: fc.constantFrom('all', 'weekdays', 'weekends'),
  });
  const property = fc.asyncProperty(anyEntries, period, async (drawn, chosen) => {
    const records = await readRecords(await diaryWith(drawn), chosen);
    const { parts, totals, lows } = records.review;
    for (const { part, statistics, lowCount } of parts) {
      const inCells = cellsOf(records, part).flatMap(({ readings }) => readings.map(({ mgdl }) => mgdl));
      const inDays = valuesOf(records.series.mgdl, daysInSlot(records.series, { part }));
      expect(inCells).toEqual(inDays);
      expect(mean(inCells) ?? 0).toBeCloseTo(statistics?.meanMgdl ?? 0, 7);
      expect(lowsInSlot(records, { part })).toHaveLength(lowCount);
    }
    const cells = DAY_PARTS.flatMap((part) => cellsOf(records, part));
    expect(['carbs', 'rapid', 'basal'].map((amount) => sum(cells, (cell) => cell[amount]))).toEqual(
      ['carbsGrams', 'rapidUnits', 'basalUnits'].map((field) => sum(totals, (day) => day[field])),
    );
    expect(barTotal(records)).toBe(lows.length);
  });
  await fc.assert(property, { numRuns: process.env.EXHAUSTIVE ? 400 : 20 });
});

test('labels stay on their chart, at any size and in either language', async () => {
  const setting = fc.record({
    width: fc.integer({ min: 240, max: 680 }),
    fontSize: fc.constantFrom(14, 18, 28),
    language: fc.constantFrom('en', 'ru'),
    glucoseUnit: fc.constantFrom('mgdl', 'mmol'),
    uses24Hours: fc.boolean(),
  });
  const property = fc.asyncProperty(anyEntries, setting, async (drawn, options) => {
    const diary = await diaryWith(drawn);
    const canvas = testCanvas(options);
    const records = await readRecords(diary);
    const day = dayNumber('2027-01-05');
    const outcomes = mealsInPeriod(records).map((meal) => outcomeOf(meal, records.around));
    const meals = summaryOf({ ...records, outcomes }, { ...records, outcomes: [] }, null);
    const apart = [
      timelineChart(await readDayRecords(diary.sql, { firstDay: day, lastDay: day }), MEDICATIONS, canvas),
      meals && mealsChart(meals, canvas),
      ...records.lows.map((low) => smallTrace(records, lowWindow(low), MEDICATIONS, canvas)),
    ].filter(Boolean);
    for (const drawing of [...apart, lowsByHourChart(records.lows, canvas)]) {
      const { labels, shapes, width, height, fontSize } = drawing;
      const boxes = labels.map(({ text, x, y, anchor }) => {
        const length = textWidth(text, fontSize);
        const left = x - length * ({ start: 0, end: 1 }[anchor] ?? 0.5);
        return { text, left, right: left + length, top: y - fontSize * 0.8, bottom: y + fontSize * 0.1 };
      });
      const overlaps = (a) =>
        boxes.some(
          (b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
        );
      const isOff = ({ left, right, top, bottom }) =>
        left < -0.1 || right > width + 0.1 || top < 0 || bottom > height;
      expect(boxes.filter((box) => isOff(box) || overlaps(box))).toEqual([]);
      expect(shapes.map(({ path }) => path).join()).not.toMatch(/NaN|Infinity|undefined/);
    }
  });
  await fc.assert(property, { numRuns: process.env.EXHAUSTIVE ? 500 : 25 });
});

test('no query walks the whole diary', async () => {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  await fillDiary(diary, { count: 2000, sensor: true });
  const { atMs } = momentNow(diary.clock);
  const scans = await entryScans(diary.sql, async (sql) => {
    await readRecords({ ...diary, sql }, { length: 90 });
    await readDayRecords(sql, { fromMs: hoursAgo(24), toMs: atMs });
  });
  expect(scans).toEqual([]);
});
