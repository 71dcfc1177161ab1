import { expect, test } from 'vitest';
import { characterCount, tagBeingTyped, tagsIn } from './note';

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
