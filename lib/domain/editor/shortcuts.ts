import { groupSort } from 'd3-array';
import { foldText } from '../folding';
import type { Formatter } from '../format';
import { tagBeingTyped, tagsIn } from '../note';
import type { Draft } from './draft';

const MOST_TAGS_OFFERED = 8;

export interface UsualMeal {
  note: string;
  carbsGrams: number;
}

/** Fills carbs and note, never a dose. Another meal's note is replaced, but the user's own words are kept. */
export function withMeal(draft: Draft, meal: UsualMeal, offered: UsualMeal[], format: Formatter): Draft {
  const mealNotes = offered.map(({ note }) => note).sort((a, b) => b.length - a.length);
  const filled = mealNotes.find((note) => draft.note === note || draft.note.startsWith(`${note}\n`)) ?? '';
  const own = draft.note.slice(filled.length).trim();
  return {
    ...draft,
    carbs: { text: format.carbs(meal.carbsGrams), exact: meal.carbsGrams },
    note: own ? `${meal.note}\n${own}` : meal.note,
  };
}

/** The user's own tags that fit what is being typed, the most used first, as last spelled in `pastNotes`, which is newest first. */
export function tagsToOffer(note: string, pastNotes: string[]): string[] {
  const typing = tagBeingTyped(note);
  const start = foldText(typing?.tag ?? '#');
  const present = new Set(tagsIn(note).map(({ tag }) => foldText(tag)));
  const past = pastNotes.flatMap((pastNote) =>
    tagsIn(pastNote).map(({ tag }) => ({ tag, folded: foldText(tag) })),
  );
  return groupSort(
    past,
    (uses) => -uses.length,
    ({ folded }) => folded,
  )
    .filter((folded) => folded.startsWith(start) && !present.has(folded))
    .slice(0, MOST_TAGS_OFFERED)
    .map((folded) => past.find((use) => use.folded === folded)!.tag);
}

export function withTag(note: string, tag: string): string {
  const before = note.slice(0, tagBeingTyped(note)?.start);
  return `${before}${/\S$/.test(before) ? ' ' : ''}${tag} `;
}
