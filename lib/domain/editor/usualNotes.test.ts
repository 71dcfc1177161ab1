import { expect, test } from 'vitest';
import { formatIn, typedDraft } from '@/tests/support/editor';
import { draftOfNote } from './draft';
import { withMealToggled } from './usualMeals';
import { withLineToggled } from './usualNotes';

const TABLET = 'Metformin 500';

test.each([
  ['', false, TABLET],
  ['felt fine ', false, `felt fine\n${TABLET}`],
  ['met', false, `met\n${TABLET}`],
  ['met', true, TABLET],
  ['Walk\n500', true, `Walk\n${TABLET}`],
  ['tired', true, `tired\n${TABLET}`],
  ['Walk\n metformin 500\nRain', false, 'Walk\nRain'],
])('a tap on the chip turns %j (being typed: %s) into %j', (note, isTyping, after) => {
  expect(withLineToggled(typedDraft({ note }), TABLET, isTyping).note).toBe(after);
});

test('a line from a chip is never taken for the start of another, and a second tap removes it', () => {
  const notesAfter = (...lines) =>
    lines.reduce((draft, line) => withLineToggled(draft, line, true), typedDraft()).note;
  expect([
    notesAfter('Metformin', TABLET),
    notesAfter(TABLET, 'Walk', TABLET),
    notesAfter(TABLET, TABLET),
  ]).toEqual([`Metformin\n${TABLET}`, 'Walk', '']);
});

test('one tap takes a line out of a stored diary note', () => {
  const draft = draftOfNote({ note: `Walk\n${TABLET}` }, formatIn());
  expect(withLineToggled(draft, TABLET, true).note).toBe('Walk');
});

test('a meal’s name never joins a tablet’s line, in a new entry or a stored one', () => {
  const toggle = (draft) => withMealToggled(draft, { note: 'Porridge', carbsGrams: 45 }, formatIn());
  const original = { glucoseMgdl: 99, carbsGrams: null, insulinUnits: null, note: TABLET };
  for (const draft of [withLineToggled(typedDraft(), TABLET, false), typedDraft({ original })])
    expect([toggle(draft).note, toggle(toggle(draft)).note]).toEqual([`Porridge\n${TABLET}`, TABLET]);
});
