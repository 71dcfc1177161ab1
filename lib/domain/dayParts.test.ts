import { expect, test } from 'vitest';
import { valuesAt } from '@/tests/support/diary';
import { dayPartOf, mealtimeOf } from './dayParts';

test.each([
  ['beforeMeal', '03:59', 'dinner', 'night'],
  ['beforeMeal', '04:00', 'breakfast', 'morning'],
  ['beforeMeal', '09:59', 'breakfast', 'morning'],
  ['beforeMeal', '10:00', 'lunch', 'midday'],
  ['beforeMeal', '15:29', 'lunch', 'midday'],
  ['beforeMeal', '15:30', 'dinner', 'evening'],
  ['afterMeal', '00:30', 'dinner', 'night'],
  ['afterMeal', '04:00', 'breakfast', 'morning'],
  ['afterMeal', '11:59', 'breakfast', 'morning'],
  ['afterMeal', '12:00', 'lunch', 'midday'],
  ['afterMeal', '16:59', 'lunch', 'midday'],
  ['afterMeal', '17:00', 'dinner', 'evening'],
  ['afterMeal', '23:10', 'dinner', 'evening'],
  ['fasting', '03:00', null, 'morning'],
  ['fasting', '11:59', null, 'morning'],
  ['fasting', '12:00', null, 'midday'],
  [null, '05:59', null, 'night'],
  [null, '11:00', null, 'midday'],
  [null, '15:45', null, 'midday'],
  ['bedtime', '21:00', null, 'bedtime'],
])('%s at %s belongs to the meal %s and the part %s', (context, time, mealtime, part) => {
  const reading = valuesAt(`2027-01-05T${time}:00+05:45`, { context });
  expect([mealtimeOf(reading), dayPartOf(reading)]).toEqual([mealtime, part]);
});
