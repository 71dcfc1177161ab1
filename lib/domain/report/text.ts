// Android prints without running scripts, so text cannot be measured. These widths, in ems, are upper bounds
// for fonts like Helvetica, Roboto and Noto, so that a line count made from them errs on the high side.
const WIDTHS: [RegExp, number][] = [
  [/[ \u00a0.,'ijl]/, 0.29],
  [/[ftrI:;!()/-]/, 0.42],
  [/[mwжмфшщъыю]/, 0.9],
  [/[a-zа-яёà-åç-ö\d·"?$*_]/, 0.6],
  [/[MWЖМФШЩЫЮ@%—]/, 1.05],
  [/[ -~А-ЯЁ–]/, 0.78],
  [/[\u200b-\u200f\u2066-\u2069\ufe0f]|[\u0300-\u036f]/, 0],
  [/[\u0370-\u06ff\u0900-\u0aff\u0e00-\u0eff\u1e00-\u1eff\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.25],
  [/[\u00a1-\u02ff\u2010-\u27bf\u{1f000}-\u{1faff}]/u, 1.5],
  [/[\ufdfd\u{12000}-\u{1254f}]/u, 12],
];
const OTHER_WIDTH = 3;
const BOLD = 1.1;

const widths = new Map<string, number>();

function emsOf(character: string): number {
  let ems = widths.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_WIDTH;
    widths.set(character, ems);
  }
  return ems;
}

export interface TextBox {
  width: number;
  fontSize: number;
  isBold?: boolean;
}

/** Breaks at spaces, and within a word that is wider than a line. Joined, the lines are the text again. */
export function wrap(text: string, { width, fontSize, isBold }: TextBox): string[] {
  const room = width / fontSize / (isBold ? BOLD : 1);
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

/** Users' text as one paragraph: 500 characters could otherwise be 500 lines. */
export function oneParagraph(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
