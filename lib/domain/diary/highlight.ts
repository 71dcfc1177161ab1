import { foldText } from '../folding';
import { tagsIn } from '../note';
import { memoize } from '../memoize';

export interface TextPart {
  text: string;
  isTag: boolean;
  isMatch: boolean;
}

const foldLetter = memoize(foldText);

/** Which of the text's UTF-16 units belong to a match. Folding changes lengths, so each is traced back. */
function matchedUnits(text: string, foldedTerms: string[]): boolean[] {
  const matched: boolean[] = [];
  if (foldedTerms.length === 0) return matched;
  const whole = foldText(text);
  if (!foldedTerms.some((term) => whole.includes(term))) return matched;
  let folded = '';
  const sources: { start: number; end: number }[] = [];
  for (const { 0: letter, index } of text.matchAll(/\P{M}\p{M}*/gu)) {
    folded += foldLetter(letter);
    while (sources.length < folded.length) sources.push({ start: index, end: index + letter.length });
  }
  for (const term of foldedTerms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      for (let unit = sources[at]!.start; unit < sources[at + term.length - 1]!.end; unit++)
        matched[unit] = true;
    }
  }
  return matched;
}

/** The whole text, cut wherever a tag or a match starts or ends. */
export function textParts(text: string, foldedTerms: string[]): TextPart[] {
  const tags = tagsIn(text);
  const matched = matchedUnits(text, foldedTerms);
  if (tags.length === 0 && matched.length === 0) return [{ text, isTag: false, isMatch: false }];

  const parts: TextPart[] = [];
  for (let unit = 0; unit < text.length; unit++) {
    const isTag = tags.some(({ start, end }) => start <= unit && unit < end);
    const isMatch = matched[unit] === true;
    const last = parts.at(-1);
    if (last?.isTag === isTag && last.isMatch === isMatch) last.text += text[unit];
    else parts.push({ text: text[unit]!, isTag, isMatch });
  }
  return parts;
}
