export const NOTE_MAX = 500;

/** Code points, as SQLite counts them: a plain emoji is one character. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

export interface TagPlace {
  /** With its #. */
  tag: string;
  start: number;
  end: number;
}

// A # inside a word, as in C#7, starts no tag.
const TAG = /(^|[^\p{L}\p{N}#])(#[\p{L}\p{M}\p{N}_]*)/gu;

function tagPlaces(note: string): TagPlace[] {
  if (!note.includes('#')) return [];
  return Array.from(note.matchAll(TAG), ({ 1: before = '', 2: tag = '', index }) => {
    const start = index + before.length;
    return { tag, start, end: start + tag.length };
  });
}

export function tagsIn(note: string): TagPlace[] {
  return tagPlaces(note).filter(({ tag }) => tag.length > 1);
}

/** The tag that the note ends in, which may so far be a bare #. */
export function tagBeingTyped(note: string): TagPlace | null {
  return tagPlaces(note).find(({ end }) => end === note.length) ?? null;
}
