import { parseDecimal } from '../decimal';
import { foldText } from '../folding';
import type { GlucoseUnit } from '../glucose';

/** What spreadsheets and statistics programs write in place of nothing. */
const NO_VALUE = /^(?:[-–—]|#?n\/?a|null|nan|none)$/i;
const NUMBER_PARTS = /^\+?([\d.,]+)(?:e([-+]?\d\d?))?\s*(\D*)$/i;
/** A cell may repeat its column's own unit, and no other. */
const UNITS = {
  mgdl: /^(?:mg\/dl|мг\/дл)?$/i,
  mmol: /^(?:mmol(?:\/l)?|ммоль(?:\/л)?)?$/i,
  grams: /^(?:g|grams?|гр?)?$/i,
  breadUnits: /^(?:b[ue]|хе)?$/i,
  insulin: /^(?:i?u|ie|units?|ед\.?)?$/i,
};
const LONGEST_NUMBER = 40;

/** A name without case, spaces or punctuation: "Glucose (mg/dL)" and "glucose_mgdl" are the same. */
export function bareName(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** The words of a name or a label, without case or accents, between single spaces. */
export function wordsOf(text: string): string {
  return ` ${foldText(text.replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2'))} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

export function textIn(cell: string | undefined): string {
  const text = cell ? cell.trim() : '';
  return text && NO_VALUE.test(text) ? '' : text;
}

/** Null for an empty cell, and NaN for one that holds no number. */
export function numberIn(cell: string | undefined, unit: keyof typeof UNITS): number | null {
  if (!cell) return null;
  const plain = parseDecimal(cell);
  if (plain !== null) return plain;
  const text = textIn(cell);
  if (!text) return null;
  if (text.length > LONGEST_NUMBER) return NaN;
  const [, digits = '', exponent = 0, written = ''] = NUMBER_PARTS.exec(text.normalize('NFKC')) ?? [];
  return UNITS[unit].test(written) && parseDecimal(digits) !== null
    ? Number(`${digits.replace(',', '.')}e${exponent}`)
    : NaN;
}

/** Like `numberIn`, for a column where 0 stands for nothing. */
export function amountIn(cell: string | undefined, unit: keyof typeof UNITS): number | null {
  const amount = numberIn(cell, unit);
  return amount === 0 ? null : amount;
}

export function glucoseUnitIn(text = ''): GlucoseUnit | null {
  if (/mg[ /_.]*d ?l|мг[ /_.]*дл/i.test(text)) return 'mgdl';
  return /mmol|ммоль/i.test(text) ? 'mmol' : null;
}

export const mostly = <Value>(values: Value[], test: (value: Value) => unknown): boolean =>
  values.filter(test).length * 2 > values.length;

export const isText = (cell: string): boolean => !/^[-+]?[\d.,]/.test(cell);

export const numbersIn = (values: string[], unit?: keyof typeof UNITS): number[] =>
  values.map((cell) => numberIn(cell, unit ?? glucoseUnitIn(cell) ?? 'mgdl')!).filter(Boolean);
