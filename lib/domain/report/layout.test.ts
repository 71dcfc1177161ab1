import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heightOf, paginate } from './blocks';
import { COLOURS } from './figure';
import { paperIn } from './options';
import { lineCount, wrap } from './text';

const block = (height, more) => ({ html: { source: '' }, height, ...more });
const box = { width: 100, fontSize: 10 };

test('wrapping loses no character of any text, and splits none', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      const lines = wrap(text, box);
      expect(lines.join('')).toBe(text);
      expect(lines.every((line) => line.isWellFormed())).toBe(true);
    }),
  );
});

test('wide scripts take more lines', () => {
  const lines = (character) => lineCount(`${character.repeat(4)} `.repeat(12).trim(), box);
  expect([lines('i'), lines('o'), lines('W'), lines('🍕')]).toEqual([2, 4, 6, 12]);
});

test('pages hold every block in order, within their height, and end on no heading', () => {
  const rows = fc.array(fc.tuple(fc.integer({ min: 1, max: 30 }), fc.boolean()), {
    minLength: 1,
    maxLength: 40,
  });
  fc.assert(
    fc.property(fc.array(rows, { maxLength: 4 }), (shapes) => {
      const head = block(10);
      const sections = shapes.map((heights) =>
        heights.flatMap(([height, hasHeading]) => [
          ...(hasHeading ? [block(20, { keepsWithNext: true })] : []),
          block(height, { repeats: [head] }),
        ]),
      );
      const pages = paginate(sections, 100);
      const placed = pages.flat().filter((other) => other !== head);
      const given = sections.flat();
      expect(placed.map((other) => given.indexOf(other))).toEqual([...given.keys()]);
      for (const page of pages) {
        expect(heightOf(page)).toBeLessThanOrEqual(100);
        expect(page.at(-1).keepsWithNext).toBeUndefined();
        expect(page[0].repeats).toBeUndefined();
      }
    }),
  );
});

test.each([
  ['moves whole to the next page', 50, 2, [50, 60]],
  ['is split where moving it would leave a page mostly blank', 20, 3, [80, 30]],
  ['is split where it is longer than a page', 50, 4, [80, 90]],
])('a section that does not fit %s', (_, used, rows, heights) => {
  const pages = paginate([[block(used)], Array(rows).fill(block(30))], 100);
  expect(pages.map(heightOf)).toEqual(heights);
});

test('paper is Letter in the US and Canada, and A4 elsewhere', () => {
  expect(['US', 'CA', 'GB', 'RU', null].map(paperIn)).toEqual(['letter', 'letter', 'A4', 'A4', 'A4']);
});

test('every colour is one of the light theme’s', () => {
  const [light] = readFileSync('theme.css', 'utf8').split('@variant dark');
  for (const colour of Object.values(COLOURS)) expect(light).toContain(colour);
});
