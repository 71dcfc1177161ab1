import fc from 'fast-check';
import { expect, test } from 'vitest';
import insulins from './insulins.json';
import { MedicationNames } from './medicationNames';

const namesLike = async (text) => (await MedicationNames.search(text)).map(({ name }) => name);

test('every bundled spelling finds itself first, with its kind', async () => {
  for (const { spellings, kind, rxcui } of insulins) {
    for (const name of spellings) {
      expect((await MedicationNames.search(name))[0]).toEqual({ name, kind, rxcui });
    }
  }
});

test.each([
  ['lan', 'Lantus'],
  ['lantos', 'Lantus'],
  ['  TRESIBA ', 'Tresiba'],
  ['glargine', 'Insulin glargine'],
  ['туд', 'Туджео'],
])('%s finds %s', async (typed, name) => {
  expect((await namesLike(typed))[0]).toBe(name);
});

test.each([
  ['Humalog', /Humulin/],
  ['Humulin', /Humalog/],
  ['Novolog', /Novolin/],
  ['Novoli', /NovoLog/],
  ['Хумалог', /Хумулин/],
])('%s offers no look-alike drug', async (typed, lookAlike) => {
  const names = (await namesLike(typed)).join();
  expect(names).not.toBe('');
  expect(names).not.toMatch(lookAlike);
});

test('an insulin is offered under one spelling only', async () => {
  expect(await namesLike('humalog')).toEqual(['Humalog', 'Humalog Mix 25', 'Humalog Mix 50']);
});

test('a premixed insulin has no kind', async () => {
  expect(await MedicationNames.search('novomix')).toEqual([{ name: 'NovoMix 30', kind: null, rxcui: null }]);
});

test.each(['', 'h', 'My blue pen'])('"%s" finds nothing', async (typed) => {
  expect(await namesLike(typed)).toEqual([]);
});

test('any text gives a short list', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 80 }), async (typed) => {
      expect((await namesLike(typed)).length).toBeLessThanOrEqual(5);
    }),
  ));
