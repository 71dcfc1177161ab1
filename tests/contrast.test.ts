import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const RANGES = ['very-low', 'low', 'in-range', 'high', 'very-high'];
const GROUNDS = ['page', 'card', 'well'];
const pairs = (colours, grounds) => colours.flatMap((colour) => grounds.map((ground) => [colour, ground]));

const TEXT = [
  ...pairs(['ink', 'muted', 'accent', 'accent-deep'], GROUNDS),
  ...pairs(RANGES, GROUNDS),
  ...RANGES.flatMap((range) => pairs([range, 'ink'], [`${range}-tint`])),
  ...pairs(['carbs', 'rapid', 'basal'], ['card']),
  ['on-accent', 'accent'],
  ['page', 'ink'],
];
const MARKS = [...RANGES.map((range) => [`${range}-mark`, 'card']), ...pairs(['edge'], GROUNDS)];

function palette(variant) {
  const [, block] = new RegExp(`@variant ${variant} {([^}]+)}`).exec(readFileSync('theme.css', 'utf8'));
  return Object.fromEntries(
    [...block.matchAll(/--color-([\w-]+): #(\w+);/g)].map(([, name, hex]) => [name, hex]),
  );
}

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex, 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2's ratio, from 1 to 21. */
function contrast(...hexes) {
  const levels = hexes.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test('the ratio agrees with known values', () => {
  expect(contrast('000000', 'ffffff')).toBeCloseTo(21);
  expect(contrast('ffffff', '767676')).toBeCloseTo(4.54);
});

test('both palettes name the same colours', () => {
  expect(Object.keys(palette('dark'))).toEqual(Object.keys(palette('light')));
});

describe.each(['light', 'dark'])('the %s palette', (variant) => {
  const colours = palette(variant);
  const under = (least, list) => list.filter(([a, b]) => !(contrast(colours[a], colours[b]) >= least));

  test('gives text a contrast of 4.5', () => expect(under(4.5, TEXT)).toEqual([]));
  test('gives marks and control edges a contrast of 3', () => expect(under(3, MARKS)).toEqual([]));
});
