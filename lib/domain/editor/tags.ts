import { groupSort } from 'd3-array';
import { foldText } from '../folding';
import { tagBeingTyped, tagsIn, withLine } from '../note';
import type { Draft } from './draft';
import { lineBeingTyped } from './usualNotes';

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

/** The note with the tag at its end. A tablet's line is left whole, or it would no longer count as logged. */
export function withTag(draft: Pick<Draft, 'note' | 'addedLines'>, tag: string): string {
  const typing = tagBeingTyped(draft.note);
  if (!typing && lineBeingTyped(draft) === '') return `${withLine(draft.note, tag)} `;
  const before = draft.note.slice(0, typing?.start);
  return `${before}${/\S$/.test(before) ? ' ' : ''}${tag} `;
}
