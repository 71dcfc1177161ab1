import { expect, test } from 'vitest';
import { tagsToOffer, withTag } from './tags';

test('tags are offered by use, narrowed by what is typed, and not twice', () => {
  const past = ['#Café', '#run #pizza', '#pizza', '#cafe #pizza #party'];
  expect(tagsToOffer('', past)).toEqual(['#pizza', '#Café', '#party', '#run']);
  expect(tagsToOffer('out #P', past)).toEqual(['#pizza', '#party']);
  expect(tagsToOffer('#pizza #cafe ', past)).toEqual(['#party', '#run']);
});

test('a chosen tag completes the one being typed, or follows the note', () => {
  expect(['', 'out', 'out #pi'].map((note) => withTag({ note, addedLines: [] }, '#pizza'))).toEqual([
    '#pizza ',
    'out #pizza ',
    'out #pizza ',
  ]);
});

test('a tag never joins a tablet’s line', () => {
  const addedLines = ['Metformin 500'];
  const note = withTag({ note: 'Metformin 500', addedLines }, '#sick');
  expect(withTag({ note, addedLines }, '#fever')).toBe('Metformin 500\n#sick #fever ');
});
