import type { PeriodDays } from '../charts/period';
import { listedDay } from '../diary/day';
import { type EntryOrNote, isDiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import { foldText } from '../folding';
import type { Low } from '../lows';
import type { Medication } from '../medication';
import { tagsIn } from '../note';
import { momentsWithin } from '../review/logged';
import { type Day, type DaySpan, MINUTE_MS, type Moment } from '../time';

/** An entry must meet every filter that is on. */
export interface SearchFilters {
  /** The tag, including its #. */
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
  /** How many entries were found. Anything above `MOST_COUNTED` means "at least". */
  count: number;
  noteCount: number;
  /** The days that the counted meals cover. */
  mealDays: DaySpan | null;
  /** In a search for insulin: the doses that were logged apart from the meals found, oldest first. */
  mealDoses: Entry[];
}

/** What the Lows filter finds where a sensor has many readings for each low. */
export interface FoundLows {
  search: Search;
  /** Newest first. */
  lows: Low[];
  /** There are older ones. */
  hasMore: boolean;
}

/** The text's words, without case or accents. Each must be in the note or in the medication's name. */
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

/** Whether the search asks for something that a diary note cannot have. */
export function asksForValues({ level, context, hasCarbs, hasInsulin }: Search): boolean {
  return level !== null || context !== null || hasCarbs || hasInsulin;
}

/** Whether the search asks for something that a plain sensor reading cannot have. */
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

export function isMeal(row: EntryOrNote): row is Entry {
  return !isDiaryNote(row) && Boolean(row.carbsGrams);
}

/**
 * A meal's result shows either what followed it or its dose, since the two side by side would read as advice.
 * It shows the dose if it was found by its insulin, or by a period alone, which lists the diary.
 */
function showsOutcome(search: Search, row: EntryOrNote): boolean {
  if (!isMeal(row) || search.hasInsulin || isBlank({ ...search, span: null })) return false;
  return notesHave([row.note], allTerms(search));
}

/** The newest result that Meals would list for the same words. Meals knows notes, but not insulins. */
export function firstFoundMeal({ search, entries }: Found): Entry | undefined {
  const terms = allTerms(search);
  return entries.find(
    (row): row is Entry =>
      terms.length > 0 &&
      !isDiaryNote(row) &&
      (row.context === 'afterMeal' || isMeal(row)) &&
      notesHave([row.note], terms),
  );
}

type ResultRow =
  | { kind: 'entry' | 'meal'; entry: EntryOrNote; doses: Entry[]; hidesDose: boolean }
  | { kind: 'low'; low: Low };

export type ResultItem = { key: string; day: Day } & (
  { kind: 'day' } | (ResultRow & { isFirst: boolean; isLast: boolean })
);

type PlacedRow = [key: string, moment: Moment, row: ResultRow];

function entryRows({ search, entries, mealDoses }: Found): PlacedRow[] {
  const tracedMeals = entries.filter((entry) => showsOutcome(search, entry)).reverse();
  return entries.map((entry) => {
    const near = { fromMs: entry.atMs - MEAL_DOSE_MS, toMs: entry.atMs + MEAL_DOSE_MS };
    const tracedNear = momentsWithin(tracedMeals, near);
    const kind = tracedNear.includes(entry) ? 'meal' : 'entry';
    const doses = isMeal(entry) ? momentsWithin(mealDoses, near) : [];
    return [entry.id, entry, { kind, entry, doses, hidesDose: tracedNear.length > 0 }];
  });
}

/** Results under their days, as in the Diary. */
export function resultItems(found: Found | FoundLows, today: PeriodDays): ResultItem[] {
  const placed =
    'lows' in found
      ? found.lows.map((low): PlacedRow => [`low ${low.start.atMs}`, low.start, { kind: 'low', low }])
      : entryRows(found);
  // After a flight west a date comes round again, so the order of instants is not that of the days.
  const rows = placed
    .map(([key, moment, row]) => ({ ...row, key, day: listedDay(moment, today) }))
    .sort((a, b) => b.day - a.day);
  return rows.flatMap((row, index): ResultItem[] => {
    const { day } = row;
    const item = { ...row, isFirst: rows[index - 1]?.day !== day, isLast: rows[index + 1]?.day !== day };
    return item.isFirst ? [{ kind: 'day', key: `day ${day}`, day }, item] : [item];
  });
}
