import { expect, test } from 'vitest';
import { en } from './en';
import { ru } from './ru';

const PLURAL = /_(one|few|many|other)$/;

function texts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : texts(value, `${prefix}${key}.`),
  );
}

const placeholders = (text) => [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort();
const shape = (tree) =>
  Object.fromEntries(texts(tree).map(([key, text]) => [key.replace(PLURAL, ''), placeholders(text)]));

test('Russian has every English text, with the same placeholders', () => {
  expect(shape(ru)).toEqual(shape(en));
});

test.each([
  ['en', en, ['one', 'other']],
  ['ru', ru, ['one', 'few', 'many', 'other']],
])('every plural in %s has all its forms', (_, tree, forms) => {
  const keys = texts(tree).map(([key]) => key);
  const wanted = keys
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
  expect(keys).toEqual(expect.arrayContaining(wanted));
});
