// Accents, Hebrew and Arabic vowel points, and emoji style selectors. Indic vowel signs are letters and stay.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\ufe0f/g;
const UNDECOMPOSED: Record<string, string> = { ς: 'σ', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'" };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(UNDECOMPOSED).join('')}]`, 'g');

/**
 * Text without case or accents, for matching. SQLite folds only ASCII, so folded notes are stored:
 * a change here needs a migration that folds them again.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => UNDECOMPOSED[letter] ?? letter);
}
