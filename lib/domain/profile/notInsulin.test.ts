import { expect, test } from 'vitest';
import insulins from './insulins.json';
import { isNotInsulin } from './notInsulin';

test.each([
  'Ozempic',
  'ozempic 0.5',
  'Metformin500',
  'Metfor',
  'Metformina',
  'my MOUNJARO pen',
  'Оземпик',
  'Глюкофаж Лонг',
])('%s is not an insulin', (name) => expect(isNotInsulin(name)).toBe(true));

test.each(['', 'Met', 'Blue pen', 'Xultophy', 'Insulin degludec + liraglutide', 'Деглудек/лираглутид'])(
  'nothing is said about %j',
  (name) => expect(isNotInsulin(name)).toBe(false),
);

test('no bundled insulin is called not an insulin, at any point while it is typed', () => {
  const names = insulins.flatMap(({ spellings }) => spellings);
  const starts = names.flatMap((name) => Array.from(name, (_, index) => name.slice(0, index + 1)));
  expect(starts.filter(isNotInsulin)).toEqual([]);
});
