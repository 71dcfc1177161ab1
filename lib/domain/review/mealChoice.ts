import { greatest, sort } from 'd3-array';
import { includesMoment, MAX_PERIOD_DAYS } from '../charts/period';
import type { DayPart } from '../dayParts';
import { foldText } from '../folding';
import { memoize } from '../memoize';
import { lineKey, linesOf, tagsIn } from '../note';
import { allTerms, isTag, notesHave, type Search, termsOf } from '../search/search';
import type { Day, DaySpan } from '../time';
import { type Meal, mealsOf } from './meals';
import type { PeriodRecords } from './records';
import { partParam } from './timeSlot';

const PARTS_IN_ORDER: DayPart[] = ['morning', 'midday', 'evening', 'bedtime', 'night'];
const FIRST_WORD = /^\p{L}[\p{L}\p{M}]{2,}/u;

/** For each kind of chip: the names that a note has, how many meals must share one, and how many are offered. */
const CHIPS = {
  word: {
    namesIn: (note: string) => linesOf(note).flatMap((line) => FIRST_WORD.exec(line)?.[0] ?? []),
    least: 3,
    most: 4,
  },
  note: { namesIn: linesOf, least: 2, most: 8 },
  tag: { namesIn: (note: string) => tagsIn(note).map(({ tag }) => tag), least: 1, most: 8 },
};
type ChipKind = keyof typeof CHIPS;

/** The first word of a note's line, a whole line, a tag with its #, or words as typed in Search. */
export interface NamedChoice {
  kind: ChipKind | 'text';
  name: string;
}
export type MealChoice = { part: DayPart } | NamedChoice;

/** Null unless the route parameters name a choice. */
export function mealChoiceParam(params: Record<string, unknown>): MealChoice | null {
  for (const kind of ['word', 'note', 'tag', 'text'] as const) {
    const name = params[kind];
    if (typeof name === 'string' && name.trim() !== '') return { kind, name };
  }
  const part = partParam(params.part);
  return part && { part };
}

/** Oldest first. */
export function mealsInPeriod(records: Pick<PeriodRecords, 'span' | 'entriesAround' | 'around'>): Meal[] {
  return mealsOf(records.entriesAround, records.around).filter((meal) => includesMoment(records.span, meal));
}

export function chosenMeals(meals: Meal[], choice: MealChoice): Meal[] {
  if ('part' in choice) return meals.filter((meal) => meal.part === choice.part);
  const { kind, name } = choice;
  if (kind === 'text') {
    const terms = termsOf(name);
    return meals.filter(({ notes }) => notesHave(notes, terms));
  }
  const wanted = lineKey(name);
  const hasName = memoize((note: string) => CHIPS[kind].namesIn(note).some((one) => lineKey(one) === wanted));
  return meals.filter(({ notes }) => notes.some(hasName));
}

export interface Chip extends NamedChoice {
  count: number;
}

/** The names of one kind that enough meals share, the most frequent first, as last spelled. */
function frequentNames(meals: Meal[], kind: ChipKind, foodIn: (note: string) => string): Chip[] {
  const [namesIn, keyOf] = [memoize((note: string) => CHIPS[kind].namesIn(foodIn(note))), memoize(lineKey)];
  const chips = new Map<string, Chip>();
  for (const { notes } of meals) {
    const names = new Map(notes.flatMap(namesIn).map((name) => [keyOf(name), name]));
    for (const [key, name] of names) chips.set(key, { kind, name, count: (chips.get(key)?.count ?? 0) + 1 });
  }
  const frequent = [...chips.values()].filter(({ count }) => count >= CHIPS[kind].least);
  return sort(frequent, ({ count }) => -count);
}

/**
 * Frequent first words, usual meals and tags, the most frequent first. A reminder's text, such as a tablet that is
 * taken with every meal, names no meal.
 */
export function mealChips(meals: Meal[], reminderTexts: string[] = []): Chip[] {
  const skipped = reminderTexts.map(lineKey);
  const withoutReminders = memoize((note: string) =>
    linesOf(note)
      .filter((line) => !skipped.includes(lineKey(line)))
      .join('\n'),
  );
  const foodIn = skipped.length > 0 ? withoutReminders : (note: string) => note;
  const lines = frequentNames(meals, 'note', foodIn);
  // "Lentil" adds nothing where all its meals are "Lentil soup".
  const words = frequentNames(meals, 'word', foodIn).filter(
    (word) =>
      !lines.some(({ name, count }) => count === word.count && lineKey(name).startsWith(lineKey(word.name))),
  );
  const others = [
    ...words.slice(0, CHIPS.word.most),
    ...frequentNames(meals, 'tag', foodIn).slice(0, CHIPS.tag.most),
  ];
  const taken = others.map(({ name }) => lineKey(name));
  const notes = lines.filter(({ name }) => !taken.includes(lineKey(name))).slice(0, CHIPS.note.most);
  return sort([...notes, ...others], ({ count }) => -count);
}

export function isSameChoice(a: MealChoice, b: MealChoice): boolean {
  if ('part' in a || 'part' in b) return 'part' in a && 'part' in b && a.part === b.part;
  return foldText(a.name) === foldText(b.name);
}

/** The chips, with the choice that the screen opened on and the current one, which other dates may not offer. */
export function withChoices(
  chips: NamedChoice[],
  start: MealChoice | null,
  chosen: MealChoice,
): NamedChoice[] {
  return [start, ...chips, chosen]
    .flatMap((choice) => (choice && 'name' in choice ? choice : []))
    .filter((choice, index, all) => all.findIndex((other) => isSameChoice(choice, other)) === index);
}

/** The part of the day or the chip with the most meals. A tie goes to a part of the day. */
export function firstChoice(meals: Meal[], chips: Chip[]): MealChoice {
  const parts = PARTS_IN_ORDER.map((part) => ({ part, count: chosenMeals(meals, { part }).length }));
  return greatest([...parts, ...chips], ({ count }) => count)!;
}

/** The meals that a search's words and tag find. It must have some. */
export function wordsChoice(search: Search): NamedChoice {
  const terms = allTerms(search);
  const kind = terms.length === 1 && isTag(terms[0]!) ? 'tag' : 'text';
  return { kind, name: `${search.text} ${search.tag ?? ''}`.trim() };
}

/** The meals to compare with one that Search found: those that its words find, or else those like it. */
export function mealChoiceOf(search: Search, { notes, part }: Meal): MealChoice {
  if (allTerms(search).length > 0) return wordsChoice(search);
  const [name] = notes.flatMap(linesOf);
  return name ? { kind: 'note', name } : { part };
}

/** The days of the meals found, cut down to the longest period. They always include `day`. */
export function daysAroundMeal(found: DaySpan | null, day: Day): DaySpan {
  const lastDay = Math.min(Math.max(found?.lastDay ?? day, day), day + MAX_PERIOD_DAYS - 1);
  return {
    firstDay: Math.max(Math.min(found?.firstDay ?? day, day), lastDay - MAX_PERIOD_DAYS + 1),
    lastDay,
  };
}
