import { foldText } from './folding';

export const NOTE_MAX = 500;

/** Code points, as SQLite counts them: a plain emoji is one character. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Cuts a text to at most this many characters, the last of which is an ellipsis. */
export function shortened(text: string, most: number): string {
  const characters = Array.from(text);
  if (characters.length <= most) return text;
  return `${characters
    .slice(0, most - 1)
    .join('')
    .trim()}…`;
}

/** A note's lines, trimmed, without the empty ones. */
export function linesOf(note: string): string[] {
  return note.split(/[\r\n]/).flatMap((line) => line.trim() || []);
}

/** Two lines with the same key are the same line, whatever their case, accents and outer spaces. */
export function lineKey(line: string): string {
  return foldText(line.trim());
}

/** Whether the text is a whole line of the note: "Metformin 500" is not a line of "forgot Metformin 500". */
export function hasLine(note: string, text: string): boolean {
  const key = lineKey(text);
  return linesOf(note).some((line) => lineKey(line) === key);
}

/** Adds the text as the last line, unless the note has that line already. */
export function withLine(note: string, text: string): string {
  return hasLine(note, text) ? note : `${note.trimEnd()}\n${text}`.trimStart();
}

export interface TagPlace {
  /** With its #. */
  tag: string;
  start: number;
  end: number;
}

// A hyphen joins two words into one tag.
const TAG = /#(?:[\p{L}\p{M}\p{N}_]+(?:-[\p{L}\p{M}\p{N}_]+)*)?/gu;
const ENDS_IN_WORD = /[\p{L}\p{N}#]$/u;

/** A # inside a word, as in C#7, starts no tag. One straight after a tag does, as in #sport#morning. */
function tagPlaces(note: string): TagPlace[] {
  const places: TagPlace[] = [];
  if (!note.includes('#')) return places;
  for (const { 0: tag, index: start } of note.matchAll(TAG)) {
    const last = places.at(-1);
    const followsTag = last?.end === start && last.tag.length > 1;
    if (followsTag || !ENDS_IN_WORD.test(note.slice(0, start)))
      places.push({ tag, start, end: start + tag.length });
  }
  return places;
}

export function tagsIn(note: string): TagPlace[] {
  return tagPlaces(note).filter(({ tag }) => tag.length > 1);
}

/** The tag that the note ends in, which may so far be a bare #. */
export function tagBeingTyped(note: string): TagPlace | null {
  return tagPlaces(note).find(({ end }) => end === note.length) ?? null;
}
