import { describe, expect, test } from 'vitest';
import { valuesAt } from '@/tests/support/diary';
import { DAY_MS } from '../time';
import { suggestedContext } from './context';

function at(time, daysAgo = 0) {
  const { atMs, offsetMin } = valuesAt(`2027-01-06T${time}:00+01:00`);
  return { atMs: atMs - daysAgo * DAY_MS, offsetMin };
}

function suggest(
  time,
  { meals = [], treatments = [], eating = [], fasting = [], readings = [], ...clues } = {},
) {
  return suggestedContext(at(time), {
    isRecheckDue: false,
    isPostMealDue: false,
    reminderContext: null,
    eatingTimes: eating.map((when) => at(when).atMs),
    carbs: [...meals, ...treatments].map((when) => ({ ...at(when), treatsLow: treatments.includes(when) })),
    readings: [...readings, ...fasting.map((when) => ({ ...at(when), context: 'fasting' }))],
    ...clues,
  });
}

test.each([
  ['00:00', {}, 'night'],
  ['03:59', {}, 'night'],
  ['04:00', {}, 'fasting'],
  ['09:59', { meals: ['03:59'] }, 'fasting'],
  ['09:59', { meals: ['04:00'] }, 'beforeMeal'],
  ['07:29', { meals: ['07:00'] }, 'beforeMeal'],
  ['07:30', { meals: ['07:00'] }, 'afterMeal'],
  ['07:00', { meals: ['08:00'] }, 'fasting'],
  ['10:00', {}, 'beforeMeal'],
  ['15:00', { meals: ['12:00'] }, 'afterMeal'],
  ['15:01', { meals: ['12:00'] }, 'beforeMeal'],
  ['21:29', {}, 'beforeMeal'],
  ['21:30', {}, 'bedtime'],
  ['22:00', { meals: ['20:00'] }, 'afterMeal'],
  ['03:30', { treatments: ['02:30'] }, 'night'],
  ['07:00', { treatments: ['06:00'] }, 'beforeMeal'],
  ['13:00', { eating: ['12:00'] }, 'afterMeal'],
  ['07:10', { eating: ['07:00'] }, 'beforeMeal'],
  ['07:29', { fasting: ['07:00'] }, 'fasting'],
  ['07:30', { fasting: ['07:00'] }, 'afterMeal'],
  ['08:40', { fasting: ['07:00'] }, 'afterMeal'],
  ['06:00', { fasting: ['07:00'] }, 'fasting'],
  ['12:00', { fasting: ['07:00'] }, 'beforeMeal'],
  ['08:00', { fasting: ['07:00'], meals: ['07:50'] }, 'beforeMeal'],
])('at %s with %j it is %s', (time, clues, context) => {
  expect(suggest(time, clues)).toBe(context);
});

test.each([
  ['15:00', { reminderContext: 'bedtime' }, 'bedtime'],
  ['22:00', { reminderContext: 'bedtime', meals: ['20:30'] }, 'bedtime'],
  ['08:00', { reminderContext: 'fasting', meals: ['07:00'] }, 'afterMeal'],
  ['08:00', { reminderContext: 'fasting', meals: ['07:50'] }, 'beforeMeal'],
  ['08:00', { reminderContext: 'fasting', fasting: ['07:00'] }, 'afterMeal'],
  ['20:00', { reminderContext: 'beforeMeal', meals: ['18:40'] }, 'afterMeal'],
  ['08:00', { reminderContext: 'fasting', isPostMealDue: true }, 'afterMeal'],
  ['22:00', { reminderContext: 'bedtime', isPostMealDue: true }, 'afterMeal'],
  ['15:00', { isRecheckDue: true }, 'other'],
  ['15:00', { isRecheckDue: true, isPostMealDue: true, reminderContext: 'bedtime' }, 'other'],
])('at %s with the reminders %j it is %s', (time, clues, context) => {
  expect(suggest(time, clues)).toBe(context);
});

describe('a habit', () => {
  /** One reading a day, oldest first, ending `lastDaysAgo` days ago. */
  const daily = (time, contexts, lastDaysAgo = 1) =>
    contexts.map((context, index) => ({ ...at(time, lastDaysAgo + contexts.length - 1 - index), context }));
  const times = (count, context) => Array(count).fill(context);
  const three = times(3, 'afterMeal');

  test.each([
    ['of three readings counts', daily('14:00', three), 'afterMeal'],
    ['of two does not', daily('14:00', times(2, 'afterMeal')), 'beforeMeal'],
    ['reaches an hour', daily('15:00', three), 'afterMeal'],
    ['reaches no further', daily('12:59', three), 'beforeMeal'],
    ['needs more than half', daily('14:00', [...three, ...times(3, 'other')]), 'beforeMeal'],
    ['follows the last ten', daily('14:00', [...times(14, 'other'), ...times(6, 'afterMeal')]), 'afterMeal'],
    ['lasts 30 days', daily('14:00', three, 28), 'afterMeal'],
    ['lasts no longer', daily('14:00', three, 29), 'beforeMeal'],
    ['leaves out today', daily('13:30', three, 0), 'beforeMeal'],
  ])('%s', (_, readings, context) => {
    expect(suggest('14:00', { readings })).toBe(context);
  });

  test('reaches across midnight', () => {
    expect(suggest('00:20', { readings: daily('23:40', times(3, 'bedtime')) })).toBe('bedtime');
  });

  test('gives way to a reminder and to a meal, and is never Fasting after breakfast', () => {
    const readings = daily('10:30', times(5, 'fasting'));
    expect(
      [
        {},
        { reminderContext: 'other' },
        { meals: ['09:00'] },
        { meals: ['05:00'] },
        { fasting: ['07:00'] },
      ].map((clues) => suggest('10:30', { readings, ...clues })),
    ).toEqual(['fasting', 'other', 'afterMeal', 'beforeMeal', 'beforeMeal']);
  });
});
