import { expect, test } from 'vitest';
import { characterCount, hasLine, shortened, tagBeingTyped, tagsIn, withLine } from './note';

test.each([
  ['#pizza with #friends!', ['#pizza', '#friends']],
  ['(#run)\n#5k_race', ['#run', '#5k_race']],
  ['#чай и #ёж', ['#чай', '#ёж']],
  ['#寿司 #दाल #cafe\u0301', ['#寿司', '#दाल', '#cafe\u0301']],
  ['🍕#late', ['#late']],
  ['#sport#morning', ['#sport', '#morning']],
  ['#low-carb - #gym-', ['#low-carb', '#gym']],
  ['C#7, a lone # and ##twice', []],
])('the tags of "%s" are %j', (note, tags) => {
  expect(tagsIn(note).map(({ tag }) => tag)).toEqual(tags);
  expect(tagsIn(note).map(({ start, end }) => note.slice(start, end))).toEqual(tags);
});

test.each([
  ['Lunch #pi', '#pi'],
  ['Lunch #', '#'],
  ['Lunch #pizza ', undefined],
  ['C#', undefined],
])('in "%s" the tag being typed is %s', (note, tag) => {
  expect(tagBeingTyped(note)?.tag).toBe(tag);
});

test('a plain emoji and a line break are one character each', () => {
  expect(characterCount('🍕\nё')).toBe(3);
});

test.each([
  ['Metformin 500', true],
  ['Porridge\r\n  METFORMÍN 500 \n', true],
  ['forgot Metformin 500', false],
  ['Metformin 5000', false],
  ['Porridge, Metformin 500', false],
])('%j has the line Metformin 500: %s', (note, has) => {
  expect(hasLine(note, 'Metformin 500')).toBe(has);
});

test('a line is added once, and a long text is cut between characters', () => {
  expect(['', 'Run \n', 'walk'].map((note) => withLine(note, 'Walk'))).toEqual(['Walk', 'Run\nWalk', 'walk']);
  expect([shortened('🍎🍎🍎🍎', 3), shortened('🍎🍎🍎', 3)]).toEqual(['🍎🍎…', '🍎🍎🍎']);
});
