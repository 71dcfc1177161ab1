import { expect, test } from 'vitest';
import { targetsFor } from '../targets';
import { logbookOf, startingMinute } from './logbook';
import { cellText, cellValues, repeatedLinesText } from './logbookWords';
import { dayNumber, everyMinutes, MEDICATIONS, reading, testCanvas } from '@/tests/support/charts';
import { NOW, valuesAt } from '@/tests/support/diary';
import { at, dose, meal, plain, recordsOf } from '@/tests/support/periodRecords';

const wording = testCanvas();
const now = valuesAt(NOW);
const january = (date) => dayNumber(`2027-01-0${date}`);
const logbook = async (rows, period) => logbookOf(await recordsOf(rows, period), MEDICATIONS, now);
const shown = ({ cells }, { format } = wording) =>
  cells.map((cell) =>
    cellValues(format, cell)
      .map(({ text, isAfterMeal }) => (isAfterMeal ? `after ${text}` : text))
      .join(' '),
  );
const states = ({ cells }) => cells.map(({ state }) => state).join(' ');

test('a cell holds its readings, told apart before and after a meal, with carbs and doses', async () => {
  const { rowOf } = await logbook({
    entries: [
      reading(at(5, '05:30'), 110, { context: 'fasting', insulinUnits: 4, medicationId: 'rapid' }),
      meal(at(5, '07:00'), 45),
      dose(at(5, '07:00'), 'basal', 14),
      reading(at(5, '09:00'), 251, { context: 'afterMeal', insulinUnits: 0.5, medicationId: 'rapid' }),
      reading(at(5, '16:00'), 53),
      dose(at(5, '21:00'), 'rapid', 2.35),
    ],
  });
  const row = rowOf(january(5));
  expect(shown(row)).toEqual(['', '110 after 251!', '', '53!', '']);
  expect(shown(row, testCanvas({ glucoseUnit: 'mmol' }))).toEqual(['', '6.1 after 13.9', '', '2.9!', '']);
  expect(row.cells.map((cell) => plain(cellText(wording, cell)))).toEqual([
    '',
    'Fasting 110 mg/dL, In range. After meal 251 mg/dL, Very high. 45 g. Rapid 4.5 units. Basal 14 units',
    '',
    '53 mg/dL, Very low',
    'Rapid 2.35 units',
  ]);
  expect(states(row)).toBe('empty filled empty filled filled');
});

test('a sensor’s cell gives its mean and its own lowest, and a low over midnight is counted once', async () => {
  const values = [...new Array(94).fill(120), 65, 60, 58, 50, 62, ...new Array(93).fill(200)];
  const { rowOf } = await logbook({ imported: everyMinutes(15, at(1, '00:00'), values) });
  expect(shown(rowOf(january(1)))).toEqual(['≈120', '≈120', '≈120', '≈120', '≈110 60']);
  expect(shown(rowOf(january(2)))).toEqual(['≈182 …50!', '≈200', '≈200', '≈200', '≈200']);
  expect(
    [rowOf(january(1)).cells[4], rowOf(january(2)).cells[0]].map((cell) => plain(cellText(wording, cell))),
  ).toEqual([
    'sensor mean 110 mg/dL, In range. 1 low, down to 60 mg/dL',
    'sensor mean 182 mg/dL, High. low continued, down to 50 mg/dL',
  ]);
});

test('every day of the period has a row, with its diary notes, and time to come takes no entry', async () => {
  const rows = {
    notes: [
      [at(3, '14:00'), 'Fever'],
      [at(4, '09:00'), 'Run'],
    ],
  };
  const { days, rowOf } = await logbook(rows);
  expect(days).toEqual([6, 5, 4, 3, 2, 1, 0].map((date) => january(1) + date - 1));
  expect(rowOf(january(3)).notes.map(({ note }) => note)).toEqual(['Fever']);
  expect(states(rowOf(january(3)))).toBe('empty empty empty empty empty');
  const today = rowOf(january(6));
  expect(states(today)).toBe('empty empty empty outside outside');
  expect(today.cells.slice(0, 3).map((cell) => startingMinute(cell, now))).toEqual([180, 480, 12 * 60 + 29]);
  expect((await logbook(rows, { days: 'weekends' })).days).toEqual([january(3), january(2)]);
});

test('late meals stay in their columns, and a reading in range says that it missed its target', async () => {
  const { rowOf } = await logbook({
    entries: [
      reading(at(5, '06:30'), 162, { context: 'fasting' }),
      reading(at(5, '11:45'), 150, { context: 'afterMeal' }),
      reading(at(5, '15:29'), 75, { context: 'beforeMeal' }),
      reading(at(5, '15:30'), 100, { context: 'beforeMeal' }),
      reading(at(5, '15:45'), 101),
      reading(at(5, '22:30'), 200, { context: 'afterMeal' }),
    ],
  });
  const row = rowOf(january(5));
  const ada = testCanvas({ targets: targetsFor({ targetSet: 'ada' }, {}) });
  expect(shown(row)).toEqual(['', '162 after 150', '75 101', '100 after 200', '']);
  const misses = row.cells.flatMap((cell) => cellValues(ada.format, cell).map(({ miss }) => miss));
  expect(misses).toEqual(['over', null, 'under', null, null, null]);
  expect(plain(cellText(ada, row.cells[1]))).toMatch(/^Fasting 162 mg\/dL, Over target, in range 70–180\. /);
});

test('a day’s repeated notes make one short line, and a rare note keeps its row', async () => {
  const tablets = [1, 2, 3].flatMap((date) => [
    [at(date, '08:00'), 'Metformin 500\nVitamin D'],
    [at(date, '20:00'), 'metformin 500'],
  ]);
  const { rowOf } = await logbook({ notes: [...tablets, [at(3, '21:00'), 'Vitamin D\nFever']] });
  const { notes, repeatedLines } = rowOf(january(3));
  expect(notes.map(({ note }) => note)).toEqual(['Vitamin D\nFever']);
  expect(plain(repeatedLinesText(repeatedLines))).toBe('Metformin 500 ×2 · Vitamin D');
});

test('the last 24 hours offer no entry in a part of yesterday that they do not cover', async () => {
  const { days, rowOf } = await logbook(
    { entries: [reading(at(5, '08:00'), 100), reading(at(5, '18:00'), 130)] },
    { length: 1 },
  );
  expect(days).toEqual([january(6), january(5)]);
  expect(states(rowOf(january(5)))).toBe('outside outside empty filled empty');
});

test('an entry stays in the day and the part in which it was lived', async () => {
  const { days, rowOf } = await logbook({
    entries: [reading('2027-01-07T00:30:00+14:00', 99), reading('2027-01-04T07:00:00-10:00', 88)],
  });
  expect(days[0]).toBe(january(7));
  expect(shown(rowOf(january(7)))[0]).toBe('99');
  expect(shown(rowOf(january(4)))[1]).toBe('88');
});
