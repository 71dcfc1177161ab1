import { linesOf } from '../note';
import { BOLD_WIDTH, emsOf } from '../textWidth';

export interface TextBox {
  width: number;
  fontSize: number;
  isBold?: boolean;
}

/** Breaks at spaces, and within a word that is wider than a line. Joined, the lines are the text again. */
export function wrap(text: string, { width, fontSize, isBold }: TextBox): string[] {
  const room = width / fontSize / (isBold ? BOLD_WIDTH : 1);
  const lines: string[] = [];
  let [lineStart, wordStart, index, lineEms, wordEms] = [0, 0, 0, 0, 0];
  const breakAt = (place: number, carriedEms: number): void => {
    lines.push(text.slice(lineStart, place));
    lineStart = wordStart = place;
    lineEms = wordEms = carriedEms;
  };

  for (const character of text) {
    const ems = emsOf(character);
    if (character === ' ') {
      wordStart = index + 1;
      wordEms = 0;
    } else {
      if (lineEms + ems > room && wordStart > lineStart) breakAt(wordStart, wordEms);
      if (lineEms + ems > room && index > lineStart) breakAt(index, 0);
      wordEms += ems;
    }
    lineEms += ems;
    index += character.length;
  }
  return [...lines, text.slice(lineStart)];
}

/** A line that ends within a word counts twice: an engine may break it much sooner, at a hyphen or a slash. */
export function lineCount(text: string, box: TextBox): number {
  const lines = wrap(text, box);
  return lines.length + lines.slice(0, -1).filter((line) => !line.endsWith(' ')).length;
}

/**
 * Users' text as one paragraph: 500 characters could otherwise be 500 lines. A dot stands for each line break,
 * so that "Glipizide 5" and "10 km" do not read as "Glipizide 5 10 km".
 */
export function oneParagraph(text: string): string {
  return linesOf(text)
    .join(' · ')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
