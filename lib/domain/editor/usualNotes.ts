import { hasLine, lineKey, withLine } from '../note';
import type { Draft } from './draft';

export function withNoteLine(draft: Draft, line: string): Draft {
  return { ...draft, note: withLine(draft.note, line), addedLines: [...draft.addedLines, line] };
}

/** Whether a word of the text starts with what was typed. */
export function hasWordStarting(text: string, typed: string): boolean {
  return ` ${lineKey(text)}`.includes(` ${lineKey(typed)}`);
}

/** The note's last line, which may be the start of a usual note. Empty if it is one of `addedLines`. */
export function lineBeingTyped({ note, addedLines }: Pick<Draft, 'note' | 'addedLines'>): string {
  const line = note.slice(note.lastIndexOf('\n') + 1);
  return addedLines.some((added) => hasLine(line, added)) ? '' : line;
}

/** Adds a usual note as a line of its own, or takes it out again. While `isTyping`, it completes the last line. */
export function withLineToggled(draft: Draft, line: string, isTyping: boolean): Draft {
  const { note } = draft;
  const typed = isTyping ? lineBeingTyped(draft) : '';
  if (typed !== '' && hasWordStarting(line, typed))
    return withNoteLine({ ...draft, note: note.slice(0, -typed.length) }, line);
  if (!hasLine(note, line)) return withNoteLine(draft, line);
  const others = note.split('\n').filter((other) => !hasLine(other, line));
  return { ...draft, note: others.join('\n') };
}
