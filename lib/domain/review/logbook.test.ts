import { expect, test } from 'vitest';
import { logbookOf, startingMinute } from './logbook';
import { cellText, cellValues } from './logbookWords';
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

test('a sensor day gives means, and a low over midnight is counted once and shown as continued', async () => {
  const values = [...new Array(94).fill(120), 65, 60, 58, 50, 62, ...new Array(93).fill(200)];
  const { rowOf } = await logbook({ imported: everyMinutes(15, at(1, '00:00'), values) });
  expect(shown(rowOf(january(1)))).toEqual(['≈120', '≈120', '≈120', '≈120', '≈110 50!']);
  expect(shown(rowOf(january(2)))).toEqual(['≈182 …50!', '≈200', '≈200', '≈200', '≈200']);
  expect(
    [rowOf(january(1)).cells[4], rowOf(january(2)).cells[0]].map((cell) => plain(cellText(wording, cell))),
  ).toEqual([
    'sensor mean 110 mg/dL, In range. 1 low, down to 50 mg/dL',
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
