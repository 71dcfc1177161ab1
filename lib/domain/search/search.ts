import type { PeriodDays } from '../charts/period';
import { dayPartOf } from '../dayParts';
import { listedDay } from '../diary/day';
import { type EntryOrNote, isDiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import { foldText } from '../folding';
import type { Medication } from '../medication';
import { tagsIn } from '../note';
import { momentsWithin } from '../review/logged';
import type { MealChoice } from '../review/mealChoice';
import { type Day, type DaySpan, HOUR_MS, type InstantSpan, MINUTE_MS } from '../time';

/** An entry must meet all that are on. */
export interface SearchFilters {
  /** With its #. */
  tag: string | null;
  level: 'lows' | 'highs' | null;
  context: Context | null;
  hasCarbs: boolean;
  hasInsulin: boolean;
  hasNote: boolean;
  span: PeriodDays | null;
}

export interface Search extends SearchFilters {
  text: string;
}

export const NO_FILTERS: SearchFilters = {
  tag: null,
  level: null,
  context: null,
  hasCarbs: false,
  hasInsulin: false,
  hasNote: false,
  span: null,
};

export const BLANK_SEARCH: Search = { ...NO_FILTERS, text: '' };

/** Counting stops past this. */
export const MOST_COUNTED = 1000;
/** A pasted page of text would otherwise outgrow a query. */
export const SEARCH_TEXT_MAX = 100;
/** A rapid dose that is an entry of its own belongs to a meal this close to it. */
export const MEAL_DOSE_MS = 45 * MINUTE_MS;

export interface Found {
  /** What was looked for, which lags behind the field while the user types. */
  search: Search;
  /** Entries and diary notes, newest first. */
  entries: EntryOrNote[];
  /** Of the entries. Anything above `MOST_COUNTED` means "at least". */
  count: number;
  noteCount: number;
  /** The days that the counted entries with carbs cover. */
  mealDays: DaySpan | null;
  /** In a search for insulin: the doses that were logged apart from the meals found, oldest first. */
  mealDoses: Entry[];
  showsOutcomes: boolean;
}

/** The folded words of the text. Each must be in the note or in the medication's name. */
export function termsOf(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}

/** A word that is a tag finds exactly that tag: #pizza does not find #pizzahut. */
export function isTag(term: string): boolean {
  return tagsIn(term)[0]?.tag === term;
}

/** Whether each term is in one of these notes. */
export function notesHave(notes: string[], terms: string[]): boolean {
  const folded = foldText(notes.join('\n'));
  return terms.every((term) =>
    isTag(term) ? tagsIn(folded).some(({ tag }) => tag === term) : folded.includes(term),
  );
}

export function medicationsNamed(medications: Medication[], term: string): Medication[] {
  return medications.filter(({ name }) => foldText(name).includes(term));
}

/** The words and the chosen tag, which is also what a result highlights. */
export function allTerms({ text, tag }: Search): string[] {
  return termsOf(`${text} ${tag ?? ''}`);
}

/** Whether it asks for something that a diary note cannot have. */
export function asksForValues({ level, context, hasCarbs, hasInsulin }: Search): boolean {
  return level !== null || context !== null || hasCarbs || hasInsulin;
}

/** Whether it asks for something that a bare sensor reading cannot have. */
export function asksForLogged(search: Search): boolean {
  return allTerms(search).length > 0 || search.hasNote || asksForValues({ ...search, level: null });
}

export function isBlank(search: Search): boolean {
  return search.level === null && search.span === null && !asksForLogged(search);
}

/** Whether a meal counts as "with insulin" by a dose near it. On its own, that filter lists each dose once. */
export function joinsMealDoses(search: Search): boolean {
  return search.hasInsulin && !isBlank({ ...search, hasInsulin: false, span: null });
}

/**
 * Results show either what followed each meal or the doses, since the two side by side would read as advice.
 * A search for insulin shows the doses, and so does a period by itself, which lists the diary.
 */
export function showsOutcomes(search: Search, medications: Medication[]): boolean {
  const namesInsulin = allTerms(search).some((term) => medicationsNamed(medications, term).length > 0);
  return !search.hasInsulin && !namesInsulin && !isBlank({ ...search, span: null });
}

/** From just before a meal to five hours after it, since fat and protein act late. */
export function mealSpan(mealMs: number): InstantSpan {
  return { fromMs: mealMs - 30 * MINUTE_MS, toMs: mealMs + 5 * HOUR_MS };
}

/** The meals to compare with this one: those that the words or the tag find, or else its like. */
export function mealChoiceOf(search: Search, meal: Entry): MealChoice {
  const terms = allTerms(search);
  if (terms.length === 0) return meal.note ? { note: meal.note } : { part: dayPartOf(meal) };
  const text = `${search.text} ${search.tag ?? ''}`.trim();
  return terms.length === 1 && isTag(terms[0]!) ? { tag: text } : { text };
}

export function isMeal(row: EntryOrNote): row is Entry {
  return !isDiaryNote(row) && Boolean(row.carbsGrams);
}

export type ResultItem = { key: string; day: Day } & (
  | { kind: 'day' }
  | {
      kind: 'entry' | 'meal';
      entry: EntryOrNote;
      doses: Entry[];
      hidesDose: boolean;
      isFirst: boolean;
      isLast: boolean;
    }
);

/** Results under their days, as in the Diary. */
export function resultItems({ entries, mealDoses, showsOutcomes }: Found, today: PeriodDays): ResultItem[] {
  const tracedMeals = showsOutcomes ? entries.filter(isMeal).reverse() : [];
  // After a flight west a date comes round again, so the order of instants is not that of the days.
  const rows = entries
    .map((entry) => ({ entry, day: listedDay(entry, today) }))
    .sort((a, b) => b.day - a.day);
  return rows.flatMap(({ entry, day }, index) => {
    const [isFirst, isLast] = [rows[index - 1]?.day !== day, rows[index + 1]?.day !== day];
    const kind = isMeal(entry) && showsOutcomes ? 'meal' : 'entry';
    const near = { fromMs: entry.atMs - MEAL_DOSE_MS, toMs: entry.atMs + MEAL_DOSE_MS };
    const doses = isMeal(entry) ? momentsWithin(mealDoses, near) : [];
    const hidesDose = momentsWithin(tracedMeals, near).length > 0;
    const row: ResultItem = { kind, key: entry.id, day, entry, doses, hidesDose, isFirst, isLast };
    return isFirst ? [{ kind: 'day', key: `day ${day}`, day }, row] : row;
  });
}
