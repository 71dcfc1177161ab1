import type { CarbUnit } from '../carbs';
import { foldText } from '../folding';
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

export interface UsualMeal {
  /** Empty for carbs that were logged with a low and no note. */
  note: string;
  carbsGrams: number;
}

const NOTE_JOIN = ', ';

function withTerms(draft: Draft, terms: CarbTerm[]): Draft {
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

/** For a hardware keyboard and paste. A term whose text is as it was keeps its exact grams and its meal. */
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

export function chosenMeals(draft: Pick<Draft, 'addedCarbs' | 'carbs'>): UsualMeal[] {
  return carbTerms(draft).flatMap(({ meal, exact }) =>
    meal && exact !== null ? { note: meal.note, carbsGrams: exact } : [],
  );
}

export function isSameMeal(one: UsualMeal, other: UsualMeal): boolean {
  return one.carbsGrams === other.carbsGrams && one.note === other.note;
}

/** Leaves a note in which the user has since written around the meal's name. */
function withoutName(note: string, name: string): string {
  const padded = NOTE_JOIN + note + NOTE_JOIN;
  const start = padded.lastIndexOf(NOTE_JOIN + name + NOTE_JOIN);
  if (name === '' || start < 0) return note;
  const rest = padded.slice(0, start) + padded.slice(start + NOTE_JOIN.length + name.length);
  return rest.slice(NOTE_JOIN.length, -NOTE_JOIN.length);
}

/** Adds a meal's carbs to the sum and its name to the note, or takes both out again. It never fills a dose. */
export function withMealToggled(
  draft: Draft,
  { note: name, carbsGrams }: UsualMeal,
  format: Formatter,
): Draft {
  const terms = carbTerms(draft).filter(({ text }) => text !== '');
  const chosen = terms.find(({ meal, exact }) => meal?.note === name && exact === carbsGrams);
  if (chosen) {
    const note = chosen.meal?.wroteNote ? withoutName(draft.note, name) : draft.note;
    return withTerms(
      { ...draft, note },
      terms.filter((term) => term !== chosen),
    );
  }
  const wroteNote = name !== '' && withoutName(draft.note.trim(), name) === draft.note.trim();
  const before = draft.note.replace(/[\s,]+$/, '');
  const note = wroteNote ? (before && before + NOTE_JOIN) + name : draft.note;
  const term = { text: format.carbs(carbsGrams), exact: carbsGrams, meal: { note: name, wroteNote } };
  return withTerms({ ...draft, note }, [...terms, term]);
}

/** What follows the note's last comma or line break, which may be the start of a meal's name. */
export function nameBeingTyped(note: string): string {
  return note.split(/[,\n]/).at(-1)!.trimStart();
}

/** Adds a meal that was found by typing: its whole name takes the place of the part that found it. */
export function withFoundMeal(draft: Draft, meal: UsualMeal, format: Formatter): Draft {
  const typed = nameBeingTyped(draft.note);
  const isPart = foldText(meal.note).includes(foldText(typed.trim()));
  const note = draft.note.slice(0, draft.note.length - (isPart ? typed.length : 0));
  return withMealToggled({ ...draft, note }, meal, format);
}
