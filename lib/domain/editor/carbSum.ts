import type { CarbUnit } from '../carbs';
import type { Formatter, Units } from '../format';
import {
  amountValue,
  BACKSPACE,
  type CarbTerm,
  carbTerms,
  type Draft,
  NO_AMOUNT,
  PLUS,
  withKey,
} from './draft';

export function withTerms(draft: Draft, terms: CarbTerm[]): Draft {
  return { ...draft, addedCarbs: terms.slice(0, -1), carbs: terms.at(-1) ?? NO_AMOUNT };
}

/** As in "65 + 13 + 18". */
export function sumText(draft: Draft): string {
  return carbTerms(draft)
    .map(({ text }) => text)
    .join(` ${PLUS} `);
}

export function withCarbKey(draft: Draft, key: string): Draft {
  const { addedCarbs, carbs } = draft;
  if (key === PLUS) return carbs.text === '' ? draft : withTerms(draft, [...addedCarbs, carbs, NO_AMOUNT]);
  if (key === BACKSPACE && carbs.text === '') return withTerms(draft, addedCarbs);
  return { ...draft, carbs: withKey(carbs, key) };
}

/** For a hardware keyboard and paste. An unchanged term keeps its exact grams and its meal. */
export function withSumText(draft: Draft, text: string): Draft {
  // Deleting the space after a + is meant for the + itself.
  if (`${text} ` === sumText(draft) && text.endsWith(PLUS)) return withCarbKey(draft, BACKSPACE);
  const before = carbTerms(draft);
  const terms = text.split(/\s*\+\s*/).map((typed, index) => {
    const term = before[index];
    return term?.text === typed ? term : { text: typed, exact: null };
  });
  return withTerms(draft, terms);
}

/** Keeps the quantity: 36 g becomes 3.0 BU, never 36 BU. */
export function withCarbUnit(draft: Draft, carbUnit: CarbUnit, formatIn: (units: Units) => Formatter): Draft {
  const units = { ...draft.units, carbUnit };
  const terms = carbTerms(draft).map((term) => {
    const exact = amountValue(term, 'carbs', draft.units);
    return exact === null || Number.isNaN(exact)
      ? term
      : { ...term, text: formatIn(units).carbs(exact), exact };
  });
  return withTerms({ ...draft, units }, terms);
}
