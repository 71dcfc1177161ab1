import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { planImport, startComparison, withoutSecondApp } from './sameEntry';
import { MINUTE_MS } from './time';

const NOW_MS = Date.parse(NOW);
const INSULINS = [
  RAPID,
  BASAL,
  { ...RAPID, id: 'other', name: 'Humalog' },
  { ...BASAL, id: 'namesake', name: 'FIASP' },
];

const at = (seconds, values) => valuesAt(NOW_MS + seconds * 1000, values);
const stored = (values, id) => ({
  ...values,
  id,
  source: 'manual',
  state: 'live',
  createdAt: 0,
  updatedAt: 0,
  former: [],
});
const addedOf = (incoming, existing) =>
  planImport(incoming, existing.map(stored), startComparison(INSULINS)).added;

const reading = (glucoseMgdl) => ({ glucoseMgdl });
const dose = (insulinUnits, medicationId = RAPID.id) => ({ insulinUnits, medicationId });

test.each([
  [reading(120), 59.999, reading(122), true],
  [reading(120), 60, reading(120), false],
  [reading(120), 0, reading(123), false],
  [reading(70), 0, reading(69), false],
  [reading(54), 0, reading(53), false],
  [reading(67), 0, reading(69), true],
  [{ carbsGrams: 45 }, 300, { carbsGrams: 45 }, true],
  [{ carbsGrams: 45 }, 301, { carbsGrams: 45 }, false],
  [{ carbsGrams: 45 }, 0, { carbsGrams: 45.5 }, false],
  [dose(4), 300, dose(4, 'other'), true],
  [dose(4), 0, dose(4, 'namesake'), true],
  [dose(4), 0, dose(4, BASAL.id), false],
  [dose(4), 301, dose(4), false],
  [dose(4), 0, dose(4.5), false],
  [{ note: 'Walk' }, 59, { note: 'Walk' }, true],
  [{ note: 'Walk' }, 60, { note: 'Walk' }, false],
  [{ note: 'Walk' }, 0, { note: 'Swim' }, false],
])('%j and, %d s later, %j are the same: %s', (one, seconds, other, isSame) => {
  expect(addedOf([at(seconds, other)], [at(0, one)])).toHaveLength(isSame ? 0 : 1);
  expect(addedOf([at(0, one)], [at(seconds, other)])).toHaveLength(isSame ? 0 : 1);
});

test('as many doses as possible find a partner', () => {
  function mostPairs([first, ...rest], others) {
    if (first === undefined) return 0;
    const counts = others.map((other, place) =>
      Math.abs(first - other) <= 5 ? 1 + mostPairs(rest, others.toSpliced(place, 1)) : 0,
    );
    return Math.max(mostPairs(rest, others), ...counts);
  }
  const minutes = fc.array(fc.nat(25), { maxLength: 6 });
  const dosesAt = (list) => list.map((minute) => at((minute * MINUTE_MS) / 1000, dose(2)));
  fc.assert(
    fc.property(minutes, minutes, (incoming, existing) => {
      expect(addedOf(dosesAt(incoming), dosesAt(existing))).toHaveLength(
        incoming.length - mostPairs(incoming, existing),
      );
    }),
    { numRuns: 500 },
  );
});

test('doses that agree to the second stay partners, so the next in a run is not lost', () => {
  const [first, second, third] = [7, 247, 487].map((seconds) => at(seconds, dose(1)));
  expect(addedOf([{ ...second }, third], [first, second])).toEqual([third]);
});

test('a second app’s copy is left out, but not a low beside a reading of 70', () => {
  const readings = [at(0, reading(71)), at(3, reading(69)), at(6, reading(70)), at(59, reading(71))];
  expect(withoutSecondApp(readings)).toEqual(readings.toSpliced(2, 1));
});
