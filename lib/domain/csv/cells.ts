import { parseDecimal } from '../decimal';
import { bareName } from './columns';

/** What spreadsheets and statistics programs write in place of nothing. */
const NO_VALUE = /^(?:[-–—]|n\/?a|null)$/i;
const NUMBER_PARTS = /^([\d.,]+)(?:e([-+]?\d\d?))?\s*(\D*)$/i;
/** A cell may repeat its column's own unit, and no other. */
export const UNITS = {
  glucose: /^(?:mg\/dl|мг\/дл)?$/i,
  carbs: /^(?:g|grams?|г)?$/i,
  insulin: /^(?:i?u|units?|ед\.?)?$/i,
};
const LONGEST_NUMBER = 40;

function valueText(cell = ''): string {
  const text = cell.trim();
  return text && NO_VALUE.test(text) ? '' : text;
}

/** Null for an empty cell, and NaN for one that holds no number. */
export function numberIn(cell: string | undefined, ownUnit: RegExp): number | null {
  const text = valueText(cell);
  if (!text) return null;
  const plain = parseDecimal(text);
  if (plain !== null) return plain;
  if (text.length > LONGEST_NUMBER) return NaN;
  const [, digits = '', exponent = 0, unit = ''] = NUMBER_PARTS.exec(text) ?? [];
  return ownUnit.test(unit) && parseDecimal(digits) !== null
    ? Number(`${digits.replace(',', '.')}e${exponent}`)
    : NaN;
}

/** Null for an empty cell, and undefined for one that holds none of the choices. */
export function choiceIn<Choice extends string>(
  cell: string | undefined,
  choices: readonly Choice[],
): Choice | null | undefined {
  const text = valueText(cell);
  if (!text) return null;
  const name = bareName(text);
  return choices.find((choice) => choice.toLowerCase() === name);
}
