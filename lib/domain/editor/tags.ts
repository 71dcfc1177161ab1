import { groupSort } from 'd3-array';
import { foldText } from '../folding';
import { tagBeingTyped, tagsIn } from '../note';

const MOST_TAGS_OFFERED = 8;

/** The user's tags that fit what is being typed, the most used first. `pastNotes` are newest first, and give the spelling. */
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
