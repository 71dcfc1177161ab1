import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  dayNumber,
  hoursAgo,
  MEDICATIONS,
  nearly,
  reading,
  reviewOf,
  withTargetCounts,
} from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { plainReview } from '@/tests/support/plainReview';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { entryScans } from '@/tests/support/queryPlans';
import { last24Hours } from '../domain/charts/period';
import { putDiaryNote } from './diaryNotes';
import { setDeletedAt } from './entries';
import { newestReadings } from './readings';
import { everyEntry, latestDay, readReview } from './review';

const dateOf = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);
async function expectPlainFigures(sql, rows, lastDay, length) {
  const firstDay = lastDay - length + 1;
  const review = await readReview(sql, { firstDay, lastDay }, 'mgdl');
  expect(withTargetCounts(review)).toMatchObject(
    nearly(expect, plainReview(rows, dateOf(firstDay), dateOf(lastDay))),
  );
}

const OFFSETS = { '-11:00': -660, '-03:30': -210, '+01:00': 60, '+02:00': 120, '+05:45': 345, '+13:00': 780 };
const stamp = (atMs, offset) => new Date(atMs + OFFSETS[offset] * 60_000).toISOString().slice(0, 19) + offset;

describe.each([
  ['a 23-hour day', '2026-03-29', (hasChanged) => (hasChanged ? '+02:00' : '+01:00')],
  ['a 25-hour day', '2026-10-25', (hasChanged) => (hasChanged ? '+01:00' : '+02:00')],
  ['changing offsets', '2026-06-10', (_, anywhere) => anywhere],
])('around %s', (_, date, offsetAt) => {
  const changeMs = Date.parse(`${date}T01:00Z`);
  const row = fc.record({
    // Some crowd around the change, so that lows follow each other and times tie.
    minutes: fc.oneof(fc.integer({ min: -90, max: 90 }), fc.integer({ min: -20_000, max: 3000 })),
    anywhere: fc.constantFrom(...Object.keys(OFFSETS)),
    mgdl: fc.option(
      fc.oneof(fc.integer({ min: 20, max: 600 }), fc.constantFrom(53, 54, 69, 70, 180, 181, 250, 251)),
    ),
    carbs: fc.option(
      fc.integer({ min: 0, max: 5000 }).map((tenths) => tenths / 10),
      { freq: 2 },
    ),
    units: fc.integer({ min: 50, max: 10_000 }).map((hundredths) => hundredths / 100),
    context: fc.constantFrom(null, 'fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'other'),
    kind: fc.constantFrom(null, 'rapid', 'basal'),
  });
  const rows = fc.array(
    row.filter(({ mgdl, carbs, kind }) => (mgdl ?? carbs ?? kind) !== null),
    { maxLength: 150, size: 'max' },
  );

  test('statistics, percentiles and totals equal the plain reference', async () => {
    const property = fc.asyncProperty(rows, fc.integer({ min: -1, max: 1 }), async (drawn, shift) => {
      const plain = drawn.map(({ minutes, anywhere, kind, units, ...rest }) => ({
        ...rest,
        time: stamp(changeMs + minutes * 60_000, offsetAt(minutes >= 0, anywhere)),
        rapid: kind === 'rapid' ? units : null,
        basal: kind === 'basal' ? units : null,
      }));
      const diary = await openTestDiary({ medications: MEDICATIONS });
      await addEntries(
        diary,
        plain.map(({ time, mgdl, context, carbs, rapid, basal }, index) =>
          reading(time, mgdl, {
            context,
            carbsGrams: carbs,
            insulinUnits: rapid ?? basal,
            medicationId: drawn[index].kind,
          }),
        ),
      );
      for (const length of [1, 7])
        await expectPlainFigures(diary.sql, plain, dayNumber(date) + shift, length);
    });
    await fc.assert(property, { numRuns: process.env.EXHAUSTIVE ? 30 : 8 });
  });
});

describe.skipIf(!hasPublicData)('every public diary', () => {
  const number = (cell) => (cell === '' ? null : Number(cell));

  test('equals the plain reference, whole and in each period', async () => {
    const { files } = JSON.parse(readFileSync(publicDataPath('expected.json'), 'utf8'));
    expect(Object.keys(files)).toContain('t1d-sensor.csv');
    for (const [
      name,
      { invalid_rows: invalid, last_timestamp: last, reading_count: count },
    ] of Object.entries(files)) {
      const rows = Papa.parse(readFileSync(publicDataPath(name), 'utf8'), {
        header: true,
        skipEmptyLines: true,
      })
        .data.filter((_, index) => !invalid.includes(index + 2))
        .map((cells) => ({
          time: cells.timestamp,
          context: cells.context || null,
          note: cells.note,
          isImported: true,
          mgdl: number(cells.glucose_mgdl),
          carbs: number(cells.carbs_g),
          rapid: cells.medication_kind === 'rapid' ? number(cells.insulin_units) : null,
          basal: cells.medication_kind === 'basal' ? number(cells.insulin_units) : null,
        }));
      expect(rows.filter(({ mgdl }) => mgdl !== null)).toHaveLength(count);
      const diary = await openTestDiary();
      await importPublicDiary(diary, name);
      for (const length of process.env.EXHAUSTIVE ? [1, 7, 14, 30, 90, 365] : [7, 30]) {
        await expectPlainFigures(diary.sql, rows, dayNumber(last.slice(0, 10)), length);
      }
    }
  });
});

test('a reading from Auckland stays on its date and in its hour', async () => {
  const review = await reviewOf([reading('2026-06-10T07:00:00+12:00', 120)], {
    length: 1,
    last: '2026-06-10',
  });
  expect(review).toMatchObject({ hours: [{ hour: 7 }] });
});

test('24 h holds the last 24 hours, and an entry timed a little ahead', async () => {
  const entries = [24.1, 23.9, 0, -0.08].map((hours, index) => reading(hoursAgo(hours), 100 + index));
  const { series } = await reviewOf(entries, { length: 1 });
  expect(series.mgdl).toEqual([101, 102, 103]);
});

test('24 h in Los Angeles holds last night’s entries, however numbers are bound', async () => {
  const diary = await openTestDiary({ now: '2027-01-06T17:30:00-08:00', zone: 'America/Los_Angeles' });
  await addEntries(diary, [
    reading('2027-01-05T23:00:00-08:00', 55),
    reading('2027-01-06T17:00:00-08:00', 120),
  ]);
  const entries = await everyEntry(diary.sql, last24Hours(diary.clock.now));
  expect(entries.map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([55, 120]);
});

test('an entry ahead of the clock is neither the latest reading nor the latest day', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, [
    reading(hoursAgo(-8760), 250),
    reading(hoursAgo(-1), 200),
    reading(hoursAgo(-0.08), 48),
  ]);
  expect(await newestReadings(diary.sql, 2, diary.clock.now)).toMatchObject([{ glucoseMgdl: 48 }]);
  expect(await latestDay(diary.sql, diary.clock.now)).toBe(dayNumber('2027-01-06'));
});

test('7 d is today and the six days before it', async () => {
  const entries = [reading('2026-12-30T23:59:00+01:00', 100), reading('2026-12-31T00:00:00+01:00', 101)];
  expect((await reviewOf(entries)).series.mgdl).toEqual([101]);
});

test('a deleted entry leaves every figure at once', async () => {
  const diary = await openTestDiary();
  const [id] = await addEntries(diary, [
    valuesAt(NOW, { glucoseMgdl: 50, context: 'fasting', carbsGrams: 15 }),
  ]);
  await setDeletedAt(diary.sql, id, 1);
  const today = dayNumber('2027-01-06');
  const review = await readReview(diary.sql, { firstDay: today, lastDay: today }, 'mgdl');
  expect(review).toMatchObject({ statistics: null, lows: [], hours: [], days: [], totals: [] });
  expect(review.byContext).toEqual({});
  expect(await latestDay(diary.sql, diary.clock.now)).toBeNull();
});

test('the lab result is the latest note with #a1c, on an entry or by itself, whatever the period', async () => {
  const diary = await openTestDiary();
  const note = (id, hours, text) =>
    putDiaryNote(diary.sql, id, { ...valuesAt(hoursAgo(hours)), note: text }, 1);
  const latest = async () =>
    (await readReview(diary.sql, { firstDay: 9, lastDay: 9 }, 'mgdl', diary.clock.now)).labResult?.note;
  await note('other tag', 1, '#a1c-due next week');
  await note('ahead of the clock', -48, '#a1c 5%');
  expect(await latest()).toBeUndefined();
  await note('old', 9000, '#a1c 8.1%');
  await note('new', 3000, 'Clinic: #A1C 7,2');
  expect(await latest()).toBe('Clinic: #A1C 7,2');
  const [id] = await addEntries(diary, [reading(hoursAgo(5), 100, { note: '#a1c 48 mmol/mol' })]);
  expect(await latest()).toBe('#a1c 48 mmol/mol');
  await setDeletedAt(diary.sql, id, 1);
  expect(await latest()).toBe('Clinic: #A1C 7,2');
});

test.each([
  { firstDay: 20_000, lastDay: 20_089 },
  { firstDay: 20_000, lastDay: 20_000 },
  { fromMs: hoursAgo(24), toMs: hoursAgo(0) },
])('no query scans the diary for %o', async (span) => {
  const { sql } = await openTestDiary();
  expect(await entryScans(sql, (watched) => readReview(watched, span, 'mgdl'))).toEqual([]);
});
