import type { Context, Entry } from '../entry';
import { foldText } from '../folding';
import { type Day, dayOf, HOUR_MS, type InstantSpan, MINUTE_MS, type Span } from '../time';

/** An entry must meet all that are on. */
export interface SearchFilters {
  /** With its #. */
  tag: string | null;
  level: 'lows' | 'highs' | null;
  context: Context | null;
  hasCarbs: boolean;
  hasInsulin: boolean;
  hasNote: boolean;
  span: Span | null;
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

export interface Found {
  /** What was looked for, which lags behind the field while the user types. */
  search: Search;
  /** Newest first. */
  entries: Entry[];
  /** Anything above `MOST_COUNTED` means "at least". */
  count: number;
}

/** The folded words of the text. Each must be in the note or in the medication's name. */
export function termsOf(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}

/** What a result highlights. */
export function markedTerms({ text, tag }: Search): string[] {
  return termsOf(`${text} ${tag ?? ''}`);
}

/** Whether it asks for something that a bare sensor reading cannot have. */
export function asksForLogged({ text, tag, context, hasCarbs, hasInsulin, hasNote }: Search): boolean {
  return termsOf(text).length > 0 || tag !== null || context !== null || hasCarbs || hasInsulin || hasNote;
}

/** A span only narrows a search, and does not make one. */
export function isBlank(search: Search): boolean {
  return search.level === null && !asksForLogged(search);
}

/** From just before a meal to five hours after it, since fat and protein act late. */
export function mealSpan(mealMs: number): InstantSpan {
  return { fromMs: mealMs - 30 * MINUTE_MS, toMs: mealMs + 5 * HOUR_MS };
}

export type ResultItem = { key: string; day: Day } & (
  { kind: 'day' } | { kind: 'entry' | 'meal'; entry: Entry; isFirst: boolean; isLast: boolean }
);

/**
 * Results under their days. A meal shows what followed it and never its dose, since the two side by side
 * would read as advice. A search for insulin shows the doses instead.
 */
export function resultItems({ entries, search }: Found): ResultItem[] {
  const days = entries.map(dayOf);
  return entries.flatMap((entry, index) => {
    const day = days[index]!;
    const [isFirst, isLast] = [days[index - 1] !== day, days[index + 1] !== day];
    const kind = entry.carbsGrams && !search.hasInsulin ? 'meal' : 'entry';
    const row: ResultItem = { kind, key: entry.id, day, entry, isFirst, isLast };
    return isFirst ? [{ kind: 'day', key: `day of ${entry.id}`, day }, row] : row;
  });
}
