import { memoize } from './memoize';

// Text in a chart or in the report cannot be measured before it is drawn. These widths, in ems, are upper
// bounds for fonts like Helvetica, Roboto and Noto.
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
/** Bold text, and the app's Inter, are up to this much wider. */
export const BOLD_WIDTH = 1.1;

export const emsOf = memoize(
  (character: string): number =>
    WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? OTHER_WIDTH,
);

/** A little over the true width of a chart's label, so that labels never overlap. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return Math.ceil(ems * BOLD_WIDTH * fontSize);
}
