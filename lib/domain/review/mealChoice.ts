import { groups, sort } from 'd3-array';
import { includesMoment } from '../charts/period';
import type { DayPart } from '../dayParts';
import { foldText } from '../folding';
import { memoize } from '../memoize';
import { tagsIn } from '../note';
import { notesHave, termsOf } from '../search/search';
import { type Meal, mealsOf } from './meals';
import type { PeriodRecords } from './records';
import { partParam } from './timeSlot';

const MOST_OFFERED = 8;
const FIRST_SHOWN: DayPart[] = ['morning', 'midday', 'evening', 'bedtime', 'night'];

/** A usual meal's note, a tag with its #, or words as typed in Search. */
export type NamedChoice = { note: string } | { tag: string } | { text: string };
export type MealChoice = { part: DayPart } | NamedChoice;

/** A link can carry anything. */
export function mealChoiceParam({ part, note, tag, text }: Record<string, unknown>): MealChoice | null {
  const isText = (param: unknown): param is string => typeof param === 'string' && param.trim() !== '';
  if (isText(note)) return { note };
  if (isText(tag)) return { tag };
  if (isText(text)) return { text };
  const known = partParam(part);
  return known && { part: known };
}

export function choiceName(choice: NamedChoice): string {
  return 'note' in choice ? choice.note : 'tag' in choice ? choice.tag : choice.text;
}

/** Oldest first. */
export function mealsInPeriod({ span, entriesAround }: PeriodRecords): Meal[] {
  return mealsOf(entriesAround).filter((meal) => includesMoment(span, meal));
}

/** The editor joins the notes of several usual meals, a line for each. */
function namesIn({ notes }: Meal): string[] {
  return notes.flatMap((note) => note.split('\n').map((line) => line.trim())).filter(Boolean);
}

function tagsOf({ notes }: Meal): string[] {
  return notes.flatMap(tagsIn).map(({ tag }) => tag);
}

export function chosenMeals(meals: Meal[], choice: MealChoice): Meal[] {
  if ('part' in choice) return meals.filter((meal) => meal.part === choice.part);
  if ('text' in choice) {
    const terms = termsOf(choice.text);
    return meals.filter(({ notes }) => notesHave(notes, terms));
  }
  const fold = memoize(foldText);
  const wanted = foldText(choiceName(choice).trim());
  const textsOf = 'tag' in choice ? tagsOf : (meal: Meal) => [...meal.notes, ...namesIn(meal)];
  return meals.filter((meal) => textsOf(meal).some((text) => fold(text.trim()) === wanted));
}

/** The most used first, as last spelled. */
function commonest(texts: string[], leastTimes: number): string[] {
  const uses = groups(texts, memoize(foldText)).filter(([, same]) => same.length >= leastTimes);
  return sort(uses, ([, same]) => -same.length)
    .slice(0, MOST_OFFERED)
    .map(([, same]) => same.at(-1)!);
}

export function isSameChoice(a: MealChoice, b: MealChoice): boolean {
  return foldText(JSON.stringify(a)) === foldText(JSON.stringify(b));
}

/** The meals that the period has at least twice, then its tags. What the screen opened on, or shows, stays. */
export function namedChoices(meals: Meal[], start?: MealChoice | null, chosen?: MealChoice): NamedChoice[] {
  const tags = commonest(meals.flatMap(tagsOf), 1);
  const notes = commonest(meals.flatMap(namesIn), 2).filter((note) => !tags.includes(note));
  const all = [start, ...notes.map((note) => ({ note })), ...tags.map((tag) => ({ tag })), chosen];
  return all
    .flatMap((choice) => (choice && !('part' in choice) ? choice : []))
    .filter((choice, index, named) => named.findIndex((other) => isSameChoice(choice, other)) === index);
}

/** The first part of the day that has a meal. */
export function firstChoice(meals: Meal[]): MealChoice {
  return { part: FIRST_SHOWN.find((part) => meals.some((meal) => meal.part === part)) ?? 'morning' };
}
