import { describe, expect, test } from 'vitest';
import { testFormat } from '@/tests/support/format';
import { A1C_TARGETS, lacksA1c, placeAgainst, targetsFor } from './targets';

const setOf = (targetSet, individualA1c = null, custom = {}) =>
  targetsFor({ targetSet, individualA1c }, custom);

function written(targets, glucoseUnit = 'mgdl') {
  const { format } = testFormat({ glucoseUnit });
  return Object.fromEntries(
    Object.entries(targets).map(([context, target]) => [context, format.target(target)]),
  );
}

test('ADA has the guideline’s targets, and a bedtime that is the app’s own', () => {
  const ada = setOf('ada');
  expect(written(ada)).toEqual({
    fasting: '80–130',
    beforeMeal: '80–130',
    afterMeal: 'under 180',
    bedtime: '90–150',
  });
  expect(Object.keys(ada).filter((context) => ada[context].isAppDefault)).toEqual(['bedtime']);
  expect(testFormat().format.target(ada.night)).toBe('No guideline target');
});

test('for older adults, before a meal shares the fasting target', () => {
  expect(written(setOf('older'))).toEqual({ fasting: '90–150', beforeMeal: '90–150', bedtime: '100–180' });
});

test('custom targets apply only when that set is chosen', () => {
  const custom = { night: { lowMgdl: 100, highMgdl: 140 } };
  expect(setOf('custom', null, custom)).toEqual(custom);
  expect(setOf('ada', null, custom).night).toBeUndefined();
});

describe('the Russian set', () => {
  const TABLE = [
    [6.5, '6.5', '8.0'],
    [7, '7.0', '9.0'],
    [7.5, '7.5', '10.0'],
    [8, '8.0', '11.0'],
    [8.5, '8.5', '12.0'],
  ];

  test('has five choices and no default', () => {
    expect(A1C_TARGETS).toEqual(TABLE.map(([a1c]) => a1c));
    expect(setOf('ru')).toEqual({});
    expect(lacksA1c({ targetSet: 'ru', individualA1c: null })).toBe(true);
    expect(lacksA1c({ targetSet: 'ru', individualA1c: 7 })).toBe(false);
    expect(lacksA1c({ targetSet: 'ada', individualA1c: null })).toBe(false);
  });

  test.each(TABLE)('for an A1c under %s is under %s, and under %s after a meal', (a1c, atRest, afterMeal) => {
    const rest = `under ${atRest}`;
    expect(written(setOf('ru', a1c), 'mmol')).toEqual({
      fasting: rest,
      beforeMeal: rest,
      afterMeal: `under ${afterMeal}`,
      bedtime: rest,
      night: rest,
    });
  });
});

test.each([
  ['ada', 'fasting', 'mgdl', { 79: 'under', 80: 'within', 130: 'within', 131: 'over' }],
  ['ada', 'fasting', 'mmol', { 78: 'under', 79: 'within', 130: 'within', 131: 'over' }],
  ['ada', 'afterMeal', 'mgdl', { 69: 'under', 70: 'within', 179: 'within', 180: 'over' }],
  ['ru', 'fasting', 'mmol', { 69: 'under', 70: 'within', 125: 'within', 126: 'over' }],
])('%s %s compares the numbers shown in %s', (set, context, unit, places) => {
  for (const [mgdl, place] of Object.entries(places)) {
    expect(placeAgainst(setOf(set, 7)[context], Number(mgdl), unit), mgdl).toBe(place);
  }
});
