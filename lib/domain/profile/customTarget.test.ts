import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedTarget } from './customTarget';

const read = (lowMgdl, highMgdl, unit, stored) => readTypedTarget({ lowMgdl, highMgdl }, unit, stored);

test.each([
  ['70', '600', 'mgdl', 70, 600],
  ['3,9', '33.3', 'mmol', 70, 600],
  [' 100 ', '101', 'mgdl', 100, 101],
])('%s to %s %s is taken', (low, high, unit, lowMgdl, highMgdl) => {
  expect(read(low, high, unit)).toEqual({ target: { lowMgdl, highMgdl }, problems: {} });
});

test.each([
  ['69', '601', 'mgdl', { lowMgdl: 'outOfLimits', highMgdl: 'outOfLimits' }],
  ['3.8', '7', 'mmol', { lowMgdl: 'outOfLimits' }],
  ['', '70', 'mgdl', { highMgdl: 'notAboveFloor' }],
  ['', '', 'mgdl', { highMgdl: 'notANumber' }],
  ['x', '99abc', 'mgdl', { lowMgdl: 'notANumber', highMgdl: 'notANumber' }],
  ['120', '120', 'mgdl', { highMgdl: 'notAboveLow' }],
  ['130', '80', 'mgdl', { highMgdl: 'notAboveLow' }],
])('"%s" to "%s" %s is refused', (low, high, unit, problems) => {
  expect(read(low, high, unit)).toEqual({ problems });
});

test('with no lower end, the target is an upper limit alone', () => {
  expect(read(' ', '95', 'mgdl').target).toEqual({ lowMgdl: 70, highMgdl: 95, isUnder: true });
});

test('an end that is left as shown keeps its stored value', () => {
  expect(read('4.4', '8', 'mmol', { lowMgdl: 80, highMgdl: 130 }).target).toEqual({
    lowMgdl: 80,
    highMgdl: 144,
  });
});

test('any text gives a problem or a target within the limits', () => {
  const text = fc.oneof(
    fc.string(),
    fc.nat(700).map(String),
    fc.nat(400).map((tenths) => `${tenths / 10}`),
  );
  fc.assert(
    fc.property(text, text, fc.constantFrom('mgdl', 'mmol'), (low, high, unit) => {
      const { target, problems } = read(low, high, unit);
      if (!target) return Boolean(problems.lowMgdl ?? problems.highMgdl);
      return 70 <= target.lowMgdl && target.lowMgdl < target.highMgdl && target.highMgdl <= 600;
    }),
  );
});
