import { expect, test } from 'vitest';
import { valuesAt } from '@/tests/support/diary';
import { typedDraft } from '@/tests/support/editor';
import { contextByTime, suggestedContext } from './context';

const at = (time) => valuesAt(`2027-01-06T${time}:00+01:00`);

test.each([
  ['00:00', [], 'night'],
  ['03:59', [], 'night'],
  ['04:00', [], 'fasting'],
  ['09:59', ['03:59'], 'fasting'],
  ['09:59', ['04:00'], 'beforeMeal'],
  ['07:29', ['07:00'], 'beforeMeal'],
  ['07:30', ['07:00'], 'afterMeal'],
  ['07:00', ['08:00'], 'fasting'],
  ['10:00', [], 'beforeMeal'],
  ['15:00', ['12:00'], 'afterMeal'],
  ['15:01', ['12:00'], 'beforeMeal'],
  ['21:29', [], 'beforeMeal'],
  ['21:30', [], 'bedtime'],
  ['22:00', ['20:00'], 'afterMeal'],
])('at %s with meals at %j it is %s', (time, meals, context) => {
  expect(
    contextByTime(
      at(time),
      meals.map((meal) => at(meal).atMs),
    ),
  ).toBe(context);
});

test('a reminder’s context comes first, and a stored reading gets no suggestion', () => {
  const suggest = (fields) => suggestedContext(typedDraft(fields), at('07:00'), []);
  expect(suggest({ reminderContext: 'afterMeal' })).toBe('afterMeal');
  expect(suggest({ original: { ...at('07:00'), glucoseMgdl: 100 } })).toBeNull();
});

test('carbs that treat a low end a fast, but make nothing after meal', () => {
  const suggest = (time, treatsLow) =>
    suggestedContext(typedDraft(), at(time), [{ atMs: at(time).atMs - 3_600_000, treatsLow }], false);
  expect([suggest('03:30', true), suggest('07:00', true), suggest('03:30', false)]).toEqual([
    'night',
    'beforeMeal',
    'afterMeal',
  ]);
});

test('an unanswered post-meal ring makes it after meal, unless a reminder brought another context', () => {
  const suggest = (fields) => suggestedContext(typedDraft(fields), at('15:00'), [], true);
  expect([suggest({}), suggest({ reminderContext: 'bedtime' })]).toEqual(['afterMeal', 'bedtime']);
});
